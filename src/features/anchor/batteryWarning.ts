import { ANCHOR_NOTIFICATION_PREFIX } from './alarmChannels';
import { t } from '../../i18n/translate';
import type { Services } from '../../services/services';

const LOW_BATTERY_LEVEL = 0.2;

export async function isBatteryLow({ battery }: Services): Promise<boolean> {
  const { level, isCharging } = await battery.getState();
  return level !== null && level <= LOW_BATTERY_LEVEL && !isCharging;
}

export function notifyLowBattery({ notifications }: Services): Promise<void> {
  return notifications.schedule({
    id: `${ANCHOR_NOTIFICATION_PREFIX}battery`,
    channel: 'alarm',
    title: t('anchor.limits.lowBatteryTitle'),
    body: t('anchor.limits.lowBatteryMessage'),
    triggerAtMs: null,
  });
}
