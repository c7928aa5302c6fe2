import { useEffect } from 'react';

import { useServices } from '../services/services';

/** Handles Android's back button while the calling component is mounted. */
export function useBackButton(onPress: () => void): void {
  const { system } = useServices();
  useEffect(() => system.captureBackButton(onPress), [system, onPress]);
}
