import type { AppStateService } from '../../src/services/system';

export interface FakeAppState extends AppStateService {
  setForeground: (isForeground: boolean) => void;
  removeListeners: () => void;
}

export function createFakeAppState(): FakeAppState {
  const listeners: (() => void)[] = [];
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    addChangeListener: (listener) => void listeners.push(listener),
    removeListeners: () => void listeners.splice(0),
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      for (const listener of listeners) listener();
    },
  };
}
