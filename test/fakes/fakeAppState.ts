import type { AppStateService } from '../../src/services/system';

export interface FakeAppState extends AppStateService {
  setForeground: (isForeground: boolean) => void;
  removeListeners: () => void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<() => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    removeListeners: () => listeners.clear(),
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      for (const listener of listeners) listener();
    },
  };
}
