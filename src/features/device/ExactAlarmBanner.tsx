import type { ReactElement } from 'react';

import { useCreateSettingsAction } from './useSettingsAction';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { Banner } from '../../ui/Banner';
import { useSetting, useSettingsStore } from '../settings/settingsStore';

/** Leads to Android's exact-alarm access. It cannot be queried, so the user dismisses the banner. */
export function ExactAlarmBanner({ message }: { message: string }): ReactElement | null {
  const { openExactAlarmSettings } = useServices().notifications;
  const { updateSettings } = useSettingsStore();
  const isDismissed = useSetting('isExactAlarmHintDismissed');
  const createSettingsAction = useCreateSettingsAction();
  if (!openExactAlarmSettings || isDismissed) return null;
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title={t('notifications.exactAlarmTitle')}
      message={message}
      action={{ ...createSettingsAction(openExactAlarmSettings), label: t('common.allow') }}
      onDismiss={() => void updateSettings({ isExactAlarmHintDismissed: true })}
    />
  );
}
