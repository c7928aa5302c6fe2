import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatTideHeight } from '../../../i18n/formatQuantity';
import { formatZoneName } from '../../../i18n/formatTime';
import { joinDetails, t } from '../../../i18n/translate';
import { HOUR_MS } from '../../../lib/time';
import { useCurrentMinuteMs } from '../../../services/useClock';
import { useColors } from '../../../theme/theme';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Figure } from '../../../ui/Instrument';
import { Column, Row, useContentWidth } from '../../../ui/Layout';
import { StatusChip } from '../../../ui/StatusChip';
import { Caption, Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useSetting } from '../../settings/settingsStore';
import { createTidePlot } from '../chart/tidePlot';
import { getStationTitle } from '../stationName';
import { getCacheStatus, getTide } from '../tide';
import { CACHE_TONES, describeCacheAge, describeEvent, TREND_ICONS } from '../tideText';
import type { StationTides } from '../tideTypes';
import { useStationTides, useTodayStationId } from '../useTides';

function Sparkline({ tides, nowMs }: { tides: StationTides; nowMs: number }): ReactElement {
  const colors = useColors();
  const range = { startMs: nowMs - 4 * HOUR_MS, endMs: nowMs + 11 * HOUR_MS };
  const plot = createTidePlot(tides, range, nowMs, {
    width: useContentWidth() * 0.34,
    height: 46,
    curveTop: 5,
    curveBottom: 36,
  });
  return (
    <Svg width={plot.width} height={plot.height}>
      <Path d={plot.areaPath} fill={colors.primaryContainer} />
      <Path d={plot.linePath} fill="none" stroke={colors.primary} strokeWidth={2} />
      {plot.now && (
        <Circle
          cx={plot.scaleTime(nowMs)}
          cy={plot.scaleHeight(plot.now.heightM)}
          r={4}
          fill={colors.primary}
        />
      )}
    </Svg>
  );
}

export function FavouriteCard({
  stationId,
  onPress,
}: {
  stationId: string;
  onPress: () => void;
}): ReactElement | null {
  const tides = useStationTides(stationId);
  const isOnToday = useTodayStationId() === stationId;
  const lengthUnit = useSetting('lengthUnit');
  const nowMs = useCurrentMinuteMs();
  if (!tides) return null;
  const { timeZone } = tides.station;
  const tide = getTide(tides, nowMs);
  const status = getCacheStatus(tides, nowMs);
  const title = getStationTitle(tides.station);

  return (
    <Touchable label={`${title}, ${t(`tides.cache.${status}`)}`} onPress={onPress}>
      <Card>
        <Row gap="sm" align="flex-start">
          <Column fill>
            <Text variant="section">{title}</Text>
            <Caption>
              {joinDetails(isOnToday && t('tides.onToday'), describeCacheAge(tides, nowMs))}
            </Caption>
          </Column>
          <StatusChip label={t(`tides.cache.${status}`)} tone={CACHE_TONES[status]} />
        </Row>
        {tide && (
          <Row gap="sm">
            <Column fill>
              <Row gap="xs" wrap>
                <Icon name={TREND_ICONS[tide.trend]} color="primary" size={20} />
                <Figure quantity={formatTideHeight(tide.heightM, lengthUnit)} />
                {tide.isEstimated && <Caption color="warning">{t('tides.estimated')}</Caption>}
              </Row>
              <Caption>
                {joinDetails(
                  describeEvent(tide.nextEvent, timeZone, lengthUnit),
                  formatZoneName(tide.nextEvent.timeMs, timeZone),
                )}
              </Caption>
            </Column>
            <Sparkline tides={tides} nowMs={nowMs} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
