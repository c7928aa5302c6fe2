import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTideHeight } from '../../../i18n/formatQuantity';
import { formatDate, formatTime } from '../../../i18n/formatTime';
import { joinDetails, t } from '../../../i18n/translate';
import { isInRange, type TimeRange } from '../../../lib/time';
import { getDayRange } from '../../../lib/timeZone';
import { useColors } from '../../../theme/theme';
import { HERO_SHADE_COLOR, radius, spacing } from '../../../theme/tokens';
import { HeroCard } from '../../../ui/HeroCard';
import { Instrument } from '../../../ui/Instrument';
import { Column, Row } from '../../../ui/Layout';
import { Caption } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import { DayChart } from '../chart/DayChart';
import type { FishingWindow } from '../fishingWindows';
import type { Tide } from '../tide';
import type { StationTides, TideEvent } from '../tideTypes';
import { CurrentTide } from './CurrentTide';

interface UpcomingEventProps {
  event: TideEvent;
  timeZone: string;
  nowMs: number;
}

function UpcomingEvent({ event, timeZone, nowMs }: UpcomingEventProps): ReactElement {
  const height = formatTideHeight(event.heightM, useSetting('lengthUnit'));
  const isToday = isInRange(event.timeMs, getDayRange(nowMs, timeZone));
  return (
    <Column>
      <Instrument
        isOnHero
        label={t(`tides.next.${event.kind}`)}
        quantity={formatTime(event.timeMs, timeZone)}
      />
      <Caption color="onHeroVariant">
        {joinDetails(height.text, !isToday && formatDate(event.timeMs, 'weekday', timeZone))}
      </Caption>
    </Column>
  );
}

function LegendItem({ kind }: Pick<FishingWindow, 'kind'>): ReactElement {
  const { fishingBand } = useColors();
  return (
    <Row gap="xs">
      <View
        style={[
          styles.swatch,
          { borderColor: fishingBand },
          kind === 'turn' && { backgroundColor: fishingBand },
        ]}
      />
      <Caption color="onHeroVariant">{t(`tides.windowKinds.${kind}`)}</Caption>
    </Row>
  );
}

interface StationHeroProps {
  tides: StationTides;
  tide: Tide;
  day: TimeRange;
  nowMs: number;
}

export function StationHero({ tides, tide, day, nowMs }: StationHeroProps): ReactElement {
  const { timeZone } = tides.station;
  return (
    <HeroCard isEdgeToEdge>
      <Row justify="space-between" align="flex-start" gap="sm" wrap style={styles.header}>
        <Column>
          <Caption variant="overline" color="onHeroVariant">
            {t('tides.now')}
          </Caption>
          <CurrentTide tide={tide} />
        </Column>
        <Row gap="md" align="flex-start">
          <UpcomingEvent event={tide.nextEvent} timeZone={timeZone} nowMs={nowMs} />
          {tide.laterEvent && (
            <UpcomingEvent event={tide.laterEvent} timeZone={timeZone} nowMs={nowMs} />
          )}
        </Row>
      </Row>
      <DayChart tides={tides} day={day} nowMs={nowMs} />
      <Row justify="space-between" gap="xs" wrap style={styles.legend}>
        <Caption color="onHeroVariant">{t('tides.fishingLegend')}</Caption>
        <Row gap="sm">
          <LegendItem kind="turn" />
          <LegendItem kind="flow" />
        </Row>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.inset, paddingVertical: spacing.md },
  legend: {
    paddingHorizontal: spacing.inset,
    paddingVertical: 10,
    backgroundColor: HERO_SHADE_COLOR,
  },
  swatch: { width: 16, height: 8, borderWidth: 1.5, borderRadius: radius.pill },
});
