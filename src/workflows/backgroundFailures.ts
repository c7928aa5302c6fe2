import type { Runtime } from './runtime';
import type { Failure } from '../features/errors/failureStore';

function hasTitle(failures: Failure[], title: string): boolean {
  return failures.some((failure) => failure.title === title);
}

/**
 * Saves the first failure that occurs in the background, where the process can end before it is
 * seen, until its operation succeeds.
 */
export function trackBackgroundFailures({ services, failures, settings }: Runtime): void {
  failures.subscribe((state, previousState) => {
    const { lastError } = settings.getState();
    const newFailure = state.failures.find(({ title }) => !hasTitle(previousState.failures, title));
    if (lastError !== null) {
      const isResolved =
        hasTitle(previousState.failures, lastError.title) &&
        !hasTitle(state.failures, lastError.title);
      if (isResolved) void settings.updateSettings({ lastError: null });
    } else if (newFailure && !services.appState.isForeground()) {
      const { title, reason } = newFailure;
      void settings.updateSettings({ lastError: { title, reason } });
    }
  });
}

/** Moves the saved failure to the banner. */
export function showBackgroundFailure({ failures, settings }: Runtime): void {
  const { lastError } = settings.getState();
  if (lastError === null) return;
  if (!hasTitle(failures.getState().failures, lastError.title)) {
    failures.getState().addFailure({ id: 'lastError', ...lastError });
  }
  void settings.updateSettings({ lastError: null });
}
