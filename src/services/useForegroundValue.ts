import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useServices } from './services';

/**
 * Like useSyncExternalStore, but re-renders only in the foreground. Android queues every commit
 * made with the screen off, and would apply a whole night of them when the phone is unlocked.
 */
export function useForegroundValue<Value>(
  subscribe: (listener: () => void) => () => void,
  getValue: () => Value,
): Value {
  const { appState } = useServices();
  const subscribeInForeground = useCallback(
    (listener: () => void) => {
      function notifyInForeground(): void {
        if (appState.isForeground()) listener();
      }
      const removeValueListener = subscribe(notifyInForeground);
      const removeAppStateListener = appState.addChangeListener(notifyInForeground);
      return () => {
        removeValueListener();
        removeAppStateListener();
      };
    },
    [appState, subscribe],
  );
  return useSyncExternalStore(subscribeInForeground, getValue);
}

/** Selects from a store that changes with every fix. */
export function useForegroundStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  return useForegroundValue(store.subscribe, () => selectValue(store.getState()));
}
