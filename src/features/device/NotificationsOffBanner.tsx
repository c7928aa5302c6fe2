import type { ReactElement } from 'react';

import { useNotificationAccess } from './useDeviceQuery';
import { useCreateSettingsAction } from './useSettingsAction';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { Banner } from '../../ui/Banner';

/** Shows `message`, which says what does not work, while notifications are not allowed. */
export function NotificationsOffBanner({ message }: { message: string }): ReactElement | null {
  const action = useCreateSettingsAction()(useServices().system.openAppSettings);
  if (useNotificationAccess()?.isGranted !== false) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('notifications.deniedTitle')}
      message={message}
      action={action}
    />
  );
}
