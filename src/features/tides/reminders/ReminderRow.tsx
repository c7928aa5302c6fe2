import type { ReactElement } from 'react';

import { formatDateTime, formatDuration } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { useCurrentMinuteMs } from '../../../services/useClock';
import { IconTile } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Caption } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import { useSetting } from '../../settings/settingsStore';
import type { StationTides } from '../tideTypes';
import type { TideReminder } from './reminderRepository';
import { listTideNotifications } from './tideNotifications';

interface ReminderRowProps {
  reminder: TideReminder;
  tides: StationTides;
  onPress: () => void;
  onToggle: (isEnabled: boolean) => void;
}

export function ReminderRow({
  reminder,
  tides,
  onPress,
  onToggle,
}: ReminderRowProps): ReactElement {
  const { eventType, leadMin, isEnabled } = reminder;
  const nowMs = useCurrentMinuteMs();
  const next = listTideNotifications(reminder, tides, useSetting('lengthUnit'), nowMs).find(
    ({ triggerAtMs }) => triggerAtMs > nowMs,
  );
  const title = t(`reminders.events.${eventType}`);
  return (
    <ListRow
      title={title}
      subtitle={
        leadMin === 0
          ? t('reminders.atTheTurn')
          : t('reminders.before', { lead: formatDuration(leadMin * 60).text })
      }
      leading={
        <IconTile
          name={isEnabled ? 'bell-ring' : 'bell-off-outline'}
          tone={isEnabled ? 'primary' : 'neutral'}
        />
      }
      control={
        <Toggle
          label={t('reminders.toggle', { event: title })}
          isOn={isEnabled}
          onChange={onToggle}
        />
      }
      onPress={onPress}
    >
      {isEnabled && (
        <Caption color={next ? 'onSurfaceVariant' : 'warning'}>
          {next
            ? t('reminders.next', { time: formatDateTime(next.triggerAtMs) })
            : t('reminders.needsRefresh')}
        </Caption>
      )}
    </ListRow>
  );
}
