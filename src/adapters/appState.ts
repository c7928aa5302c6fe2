import { AppState } from 'react-native';

import type { AppStateService } from '../services/system';

export const appState: AppStateService = {
  isForeground: () => AppState.currentState === 'active',
  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
