import type { Runtime } from './runtime';

/** Saves a failure that occurs in the background, where the process can end before it is seen. */
export function saveBackgroundFailure({ services, failures, settings }: Runtime): void {
  const failure = failures.getState().failures.at(-1);
  if (!failure || services.appState.isForeground()) return;
  // The first failure is kept. This also ends the recursion when saving the settings fails.
  if (settings.getState().lastError !== null) return;
  void settings.updateSettings({ lastError: { title: failure.title, reason: failure.reason } });
}

/** Moves the saved failure to the banner. */
export function showBackgroundFailure({ failures, settings }: Runtime): void {
  const { lastError } = settings.getState();
  if (lastError === null) return;
  if (!failures.getState().failures.some(({ title }) => title === lastError.title)) {
    failures.getState().addFailure({ id: 'lastError', ...lastError });
  }
  void settings.updateSettings({ lastError: null });
}
