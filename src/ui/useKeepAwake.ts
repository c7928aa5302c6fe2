import { useEffect } from 'react';

import { useServices } from '../services/services';

export function useKeepAwake(isEnabled: boolean): void {
  const { system } = useServices();
  useEffect(() => (isEnabled ? system.keepScreenAwake() : undefined), [isEnabled, system]);
}
