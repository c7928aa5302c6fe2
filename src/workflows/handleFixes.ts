import type { Runtime } from './runtime';
import { runWithBanner } from '../features/errors/failureStore';
import { t } from '../i18n/translate';
import type { LocationFix } from '../services/location';

/** The one path for fixes from the watcher and from the background task. It needs no React. */
export async function handleFixes(runtime: Runtime, batch: LocationFix[]): Promise<void> {
  // A watch that was restored before a later startup step failed still gets its fixes.
  await runWithBanner(runtime.failures, t('errors.startupTitle'), runtime.ensureStarted);
  const fixes = runtime.locationTracker.acceptFixes(batch);
  const isSampleTrip = runtime.tripRecorder.getState().trip?.isDemo;
  // Both apply the fixes before their first await, so neither waits for the other's write.
  await Promise.all([
    runtime.anchorMonitor.recordFixes(fixes),
    runtime.tripRecorder.recordFixes(isSampleTrip ? [] : fixes),
  ]);
}
