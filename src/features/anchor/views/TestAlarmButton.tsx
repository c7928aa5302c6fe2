import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { t } from '../../../i18n/translate';
import { SECOND_MS } from '../../../lib/time';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { useAnchorMonitor } from '../anchorMonitor';

const TEST_DURATION_MS = 8 * SECOND_MS;

export function TestAlarmButton(): ReactElement {
  const { appState, notifications } = useServices();
  const monitor = useAnchorMonitor();
  const isTesting = useStore(monitor, (state) => state.isTestingAlarm);

  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    meta: { failureTitle: t('anchor.failures.permissions') },
  });

  useEffect(() => {
    if (!isTesting) return;
    function stopTest(): void {
      void monitor.setTestingAlarm(false);
    }
    const timeoutId = setTimeout(stopTest, TEST_DURATION_MS);
    // Android pauses the timer when the screen locks.
    const removeListener = appState.addChangeListener(() => {
      if (!appState.isForeground()) stopTest();
    });
    return () => {
      clearTimeout(timeoutId);
      removeListener();
      stopTest();
    };
  }, [appState, isTesting, monitor]);

  function toggleTest(): void {
    if (isTesting) void monitor.setTestingAlarm(false);
    else requestPermission(undefined, { onSettled: () => void monitor.setTestingAlarm(true) });
  }

  return (
    <Button
      fill
      variant="outlined"
      icon={isTesting ? 'volume-off' : 'volume-high'}
      label={t(isTesting ? 'anchor.stopTest' : 'anchor.test')}
      onPress={toggleTest}
    />
  );
}
