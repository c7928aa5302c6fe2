import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { t } from '../../../i18n/translate';
import { useServices } from '../../../services/services';
import { Banner } from '../../../ui/Banner';
import { ExactAlarmBanner } from '../../device/ExactAlarmBanner';
import { NotificationsOffBanner } from '../../device/NotificationsOffBanner';
import { useDeviceQuery, useNotificationAccess } from '../../device/useDeviceQuery';
import { useCreateSettingsAction } from '../../device/useSettingsAction';
import { useLocationTracker } from '../../location/locationTracker';
import { useAnchorWatch } from '../anchorMonitor';
import { useIsForegroundOnly } from '../useWatchStatus';

/** One line for each condition that weakens the active watch, with the action that fixes it. */
export function WatchLimits(): ReactElement {
  const { system, battery } = useServices();
  const createSettingsAction = useCreateSettingsAction();
  const isForegroundOnly = useIsForegroundOnly();
  const hasLowBattery = useAnchorWatch((watch) => watch.hasLowBattery);
  const isBackgroundGranted = useStore(
    useLocationTracker(),
    ({ access }) => access?.isBackgroundGranted,
  );
  const { isDoNotDisturbOn, isAlarmChannelMuted } = useNotificationAccess() ?? {};
  const isOptimized = useDeviceQuery('batteryOptimization', battery.isOptimizationEnabled);
  return (
    <>
      {isForegroundOnly && (
        <Banner
          tone="warning"
          icon="cellphone"
          title={t('anchor.limits.foregroundOnlyTitle')}
          message={t(
            isBackgroundGranted
              ? 'anchor.limits.taskFailedMessage'
              : 'anchor.limits.foregroundOnlyMessage',
          )}
          action={isBackgroundGranted ? undefined : createSettingsAction(system.openAppSettings)}
        />
      )}
      <NotificationsOffBanner message={t('anchor.limits.notificationsMessage')} />
      {isAlarmChannelMuted && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title={t('anchor.limits.channelMutedTitle')}
          message={t('anchor.limits.notificationsMessage')}
          action={createSettingsAction(system.openAppSettings)}
        />
      )}
      {isOptimized && (
        <Banner
          tone="warning"
          icon="battery-clock-outline"
          title={t('anchor.limits.optimizationTitle')}
          message={t('anchor.limits.optimizationMessage')}
          action={createSettingsAction(battery.openOptimizationSettings)}
        />
      )}
      {/* An exemption from battery optimisation also permits exact alarms. */}
      {isOptimized && <ExactAlarmBanner message={t('anchor.limits.exactAlarmMessage')} />}
      {isDoNotDisturbOn && (
        <Banner
          tone="warning"
          icon="minus-circle-outline"
          title={t('anchor.limits.doNotDisturbTitle')}
          message={t('anchor.limits.doNotDisturbMessage')}
        />
      )}
      {hasLowBattery && (
        <Banner
          tone="warning"
          icon="battery-alert-variant-outline"
          title={t('anchor.limits.lowBatteryTitle')}
          message={t('anchor.limits.lowBatteryMessage')}
        />
      )}
    </>
  );
}
