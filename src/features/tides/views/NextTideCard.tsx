import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { CurrentTide } from './CurrentTide';
import { TidePromptCard } from './TidePromptCard';
import { formatTideHeight } from '../../../i18n/formatQuantity';
import { formatDuration, formatTime, formatZoneName } from '../../../i18n/formatTime';
import { joinDetails, t } from '../../../i18n/translate';
import { HOUR_MS, SECOND_MS } from '../../../lib/time';
import { useCurrentMinuteMs } from '../../../services/useClock';
import { HERO_SHADE_COLOR, spacing } from '../../../theme/tokens';
import { HeroCard } from '../../../ui/HeroCard';
import { Icon } from '../../../ui/Icon';
import { Column, Row, useContentWidth } from '../../../ui/Layout';
import { Caption, Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useSetting } from '../../settings/settingsStore';
import { TideCurve } from '../chart/TideCurve';
import { createTidePlot } from '../chart/tidePlot';
import { listFishingWindows } from '../fishingWindows';
import { getStationTitle } from '../stationName';
import { getTide } from '../tide';
import { describeEvent } from '../tideText';
import type { StationTides } from '../tideTypes';

const PLOT_AREA = { height: 100, curveTop: 28, curveBottom: 70 };

export function NextTideCard({
  tides,
  onPress,
}: {
  tides: StationTides;
  onPress: () => void;
}): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const lengthUnit = useSetting('lengthUnit');
  const width = useContentWidth();
  const { timeZone } = tides.station;
  const title = getStationTitle(tides.station);
  const tide = getTide(tides, nowMs);
  if (!tide)
    return <TidePromptCard title={title} message={t('tides.noDataMessage')} onPress={onPress} />;

  const { nextEvent } = tide;
  const range = { startMs: nowMs - 7 * HOUR_MS, endMs: nowMs + 11 * HOUR_MS };
  const [fishingWindow] = listFishingWindows(tides, { ...range, startMs: nowMs });
  return (
    <Touchable
      label={`${title}, ${describeEvent(nextEvent, timeZone, lengthUnit)}`}
      onPress={onPress}
    >
      <HeroCard isEdgeToEdge>
        <Column style={styles.header}>
          <Row justify="space-between">
            <Text variant="overline" color="onHeroVariant" numberOfLines={1}>
              {title}
            </Text>
            <Icon name="chevron-right" color="onHeroVariant" />
          </Row>
          <Row justify="space-between" align="flex-end" wrap>
            <CurrentTide tide={tide} />
            <Column align="flex-end">
              <Caption color="onHeroVariant">
                {t('tides.eventIn', {
                  event: t(`tides.kinds.${nextEvent.kind}`),
                  duration: formatDuration((nextEvent.timeMs - nowMs) / SECOND_MS).text,
                })}
              </Caption>
              <Text variant="figure" color="onHero">
                {formatTime(nextEvent.timeMs, timeZone).text}
              </Text>
              <Caption color="onHeroVariant">
                {joinDetails(
                  formatZoneName(nextEvent.timeMs, timeZone),
                  formatTideHeight(nextEvent.heightM, lengthUnit).text,
                )}
              </Caption>
            </Column>
          </Row>
        </Column>
        <Column>
          <Svg width={width} height={PLOT_AREA.height}>
            <TideCurve
              plot={createTidePlot(tides, range, nowMs, { ...PLOT_AREA, width })}
              timeZone={timeZone}
            />
          </Svg>
        </Column>
        {fishingWindow && (
          <Row gap="sm" style={styles.footer}>
            <Icon name="fish" color="fishingBand" size={18} />
            <Text variant="captionStrong" color="fishingBand" style={styles.fill}>
              {t('tides.fishingWindow', {
                start: formatTime(fishingWindow.startMs, timeZone).text,
                end: formatTime(fishingWindow.endMs, timeZone).text,
              })}
            </Text>
            <Caption color="onHeroVariant">{t('tides.heuristic')}</Caption>
          </Row>
        )}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: HERO_SHADE_COLOR,
  },
  fill: { flex: 1 },
});
