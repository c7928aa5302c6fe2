import { useEffect } from 'react';

import { getNotificationStationId } from '../features/tides/reminders/tideNotifications';
import { useStackNavigation } from '../screens/routes';
import { useServices } from '../services/services';

/** Opens the screen that a tapped notification is about, also after a cold start. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useStackNavigation();
  useEffect(
    () =>
      notifications.addTapListener((id) => {
        const stationId = getNotificationStationId(id);
        if (stationId !== null) navigation.navigate('Station', { stationId });
      }),
    [navigation, notifications],
  );
}
