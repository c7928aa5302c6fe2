import { useSetting } from '../../features/settings/settingsStore';
import { useClock } from '../../lib/clock';
import { DAY_MS } from '../../lib/time';
import { DATA_SET_QUERY_KEYS } from '../export/dataSets';
import type { Runtime } from '../runtime';

const REMINDER_DELAY_MS = 30 * DAY_MS;
const LOG_KEYS = Object.values(DATA_SET_QUERY_KEYS);

export function noteLogChange({ settings }: Runtime): void {
  if (settings.getState().firstChangeSinceBackupMs !== null) return;
  void settings.updateSettings({ firstChangeSinceBackupMs: Date.now() });
}

/** Uses the time of the change, because a record's own time can be years earlier. */
export function trackLogChanges(runtime: Runtime): void {
  runtime.queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.mutation.meta?.invalidates?.some((key) => LOG_KEYS.includes(key)))
      noteLogChange(runtime);
  });
}

export function useIsBackupDue(): boolean {
  const changedAtMs = useSetting('firstChangeSinceBackupMs');
  return useClock((nowMs) => changedAtMs !== null && nowMs - changedAtMs >= REMINDER_DELAY_MS);
}
