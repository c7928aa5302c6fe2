import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { t } from '../../../i18n/translate';
import { SECOND_MS } from '../../../lib/time';
import { Button } from '../../../ui/Button';
import { useAnchorMonitor } from '../anchorMonitor';

const TEST_DURATION_MS = 8 * SECOND_MS;

export function TestAlarmButton(): ReactElement {
  const monitor = useAnchorMonitor();
  const isTesting = useStore(monitor, (state) => state.isTestingAlarm);

  useEffect(() => {
    if (!isTesting) return;
    const timeoutId = setTimeout(() => void monitor.setTestingAlarm(false), TEST_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      void monitor.setTestingAlarm(false);
    };
  }, [isTesting, monitor]);

  return (
    <Button
      fill
      variant="outlined"
      icon={isTesting ? 'volume-off' : 'volume-high'}
      label={t(isTesting ? 'anchor.stopTest' : 'anchor.test')}
      onPress={() => void monitor.setTestingAlarm(!isTesting)}
    />
  );
}
