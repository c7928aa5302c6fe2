import { useQuery } from '@tanstack/react-query';

import { t } from '../../i18n/translate';
import type { NotificationAccess } from '../../services/notifications';
import { useServices } from '../../services/services';

/** Queries under this key are invalidated whenever the app enters the foreground. */
export const DEVICE_KEY = 'device';

/** Reads a state of the phone that the user can change outside the app. */
export function useDeviceQuery<Data>(
  name: string,
  readState: () => Promise<Data>,
): Data | undefined {
  return useQuery({
    queryKey: [DEVICE_KEY, name],
    queryFn: () => readState(),
    staleTime: 0,
    meta: { failureTitle: t('errors.readDevice') },
  }).data;
}

export function useNotificationAccess(): NotificationAccess | undefined {
  return useDeviceQuery('notifications', useServices().notifications.getAccess);
}
