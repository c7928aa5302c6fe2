import { useEffect } from 'react';

import { ANCHOR_NOTIFICATION_PREFIX } from '../features/anchor/alarmChannels';
import { useAnchorMonitor } from '../features/anchor/anchorMonitor';
import { loadCatchDraft } from '../features/catches/form/draftStorage';
import { runWithBanner, useFailureStore } from '../features/errors/failureStore';
import { MAINTENANCE_NOTIFICATION_PREFIX } from '../features/maintenance/maintenanceNotifications';
import { getNotificationStationId } from '../features/tides/reminders/tideNotifications';
import { t } from '../i18n/translate';
import { useStackNavigation } from '../screens/routes';
import { useServices } from '../services/services';

/** Opens screens for events that arise outside the navigator. */
export function useEventNavigation(): void {
  const { keyValue, notifications } = useServices();
  const failures = useFailureStore();
  const anchorMonitor = useAnchorMonitor();
  const navigation = useStackNavigation();

  useEffect(() => {
    void runWithBanner(failures, t('errors.read'), async () => {
      const draft = await loadCatchDraft(keyValue);
      if (draft) navigation.navigate('CatchForm', { draft, isRestored: true });
    });
  }, [failures, keyValue, navigation]);

  useEffect(
    () =>
      notifications.addTapListener((id) => {
        const stationId = getNotificationStationId(id);
        if (stationId !== null) navigation.navigate('Station', { stationId });
        if (id.startsWith(MAINTENANCE_NOTIFICATION_PREFIX)) navigation.navigate('Maintenance');
        if (id.startsWith(ANCHOR_NOTIFICATION_PREFIX)) navigation.navigate('AnchorWatch');
      }),
    [navigation, notifications],
  );

  useEffect(
    () =>
      anchorMonitor.subscribe(({ watch }, { watch: previousWatch }) => {
        const isAcknowledged = previousWatch?.alarm && watch?.alarm === null;
        if (isAcknowledged) navigation.navigate('AnchorWatch');
      }),
    [anchorMonitor, navigation],
  );
}
