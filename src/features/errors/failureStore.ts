import { createStore, type StoreApi } from 'zustand';

import { describeError } from './describeError';
import { createRequiredContext } from '../../lib/requiredContext';

export interface Failure {
  /** Identifies the operation: a repeated failure replaces this one, and a success clears it. */
  id: string;
  title: string;
  reason: string;
  retry?: () => Promise<unknown>;
  /** Hides Dismiss, which would leave a screen loading forever. */
  requiresRetry?: boolean;
}

interface FailureState {
  /** Oldest first. */
  failures: Failure[];
  addFailure: (failure: Failure) => void;
  removeFailure: (id: string) => void;
}

export type FailureStore = StoreApi<FailureState>;

export function createFailureStore(): FailureStore {
  return createStore<FailureState>((setState, getState) => ({
    failures: [],
    addFailure(failure) {
      const { failures } = getState();
      // A repeated failure keeps its index, so that one on every fix does not hide newer ones.
      setState({
        failures: failures.some(({ id }) => id === failure.id)
          ? failures.map((existing) => (existing.id === failure.id ? failure : existing))
          : [...failures, failure],
      });
    },
    removeFailure(id) {
      const failures = getState().failures.filter((failure) => failure.id !== id);
      if (failures.length < getState().failures.length) setState({ failures });
    },
  }));
}

/** Runs `operation` and never rejects: a failure goes to the banner, whose Retry runs it again. */
export async function runWithBanner(
  store: FailureStore,
  title: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
    store.getState().removeFailure(title);
  } catch (error) {
    store.getState().addFailure({
      id: title,
      title,
      reason: describeError(error),
      retry: () => runWithBanner(store, title, operation),
    });
  }
}

export const [FailureStoreContext, useFailureStore] =
  createRequiredContext<FailureStore>('FailureStoreContext');
