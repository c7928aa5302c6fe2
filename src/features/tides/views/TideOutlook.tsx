import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTideHeight } from '../../../i18n/formatQuantity';
import { formatDate, formatTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { isInRange, type TimeRange } from '../../../lib/time';
import { spacing } from '../../../theme/tokens';
import { ListCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row, useIsCompactLayout } from '../../../ui/Layout';
import { Caption, Text } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import { isEventEstimated, listTideEvents } from '../tide';
import { describeEvent } from '../tideText';
import type { StationTides, TideEvent } from '../tideTypes';

function EventCell({ event, timeZone }: { event: TideEvent; timeZone: string }): ReactElement {
  const lengthUnit = useSetting('lengthUnit');
  const timeVariant = useIsCompactLayout() ? 'label' : 'captionStrong';
  const isHigh = event.kind === 'high';
  return (
    <Column
      accessible
      role="group"
      aria-label={describeEvent(event, timeZone, lengthUnit)}
      style={styles.event}
    >
      <Text variant={timeVariant}>{formatTime(event.timeMs, timeZone).text}</Text>
      <Row>
        <Icon
          name={isHigh ? 'arrow-up-bold' : 'arrow-down-bold'}
          color={isHigh ? 'primary' : 'onSurfaceVariant'}
          size={14}
        />
        <Caption>{` ${formatTideHeight(event.heightM, lengthUnit).text}`}</Caption>
      </Row>
    </Column>
  );
}

/** Lists the highs and lows of `days`, the first of which is today. */
export function TideOutlook({
  tides,
  days,
}: {
  tides: StationTides;
  days: TimeRange[];
}): ReactElement {
  const { timeZone } = tides.station;
  const events = listTideEvents(tides, {
    startMs: days[0]?.startMs ?? 0,
    endMs: days.at(-1)?.endMs ?? 0,
  });
  return (
    <ListCard>
      {days.map((day, index) => {
        const dayEvents = events.filter(({ timeMs }) => isInRange(timeMs, day));
        return (
          <Column key={day.startMs} gap="xs" style={styles.day}>
            <Row justify="space-between" gap="sm">
              <Text variant="bodyStrong">
                {index === 0 ? t('time.today') : formatDate(day.startMs, 'long', timeZone)}
              </Text>
              {dayEvents.some((event) => isEventEstimated(tides, event)) && (
                <Caption color="warning">{t('tides.estimated')}</Caption>
              )}
            </Row>
            <Row wrap style={styles.events}>
              {dayEvents.map((event) => (
                <EventCell key={event.timeMs} event={event} timeZone={timeZone} />
              ))}
              {dayEvents.length === 0 && <Caption>{t('tides.noEvents')}</Caption>}
            </Row>
          </Column>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.inset, paddingVertical: spacing.md },
  events: { rowGap: spacing.sm },
  event: { minWidth: '25%' },
});
