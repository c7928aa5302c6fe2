import { ticks } from 'd3-array';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { formatHour } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import type { TimeRange } from '../../../lib/time';
import { fromWallClock, toWallClock } from '../../../lib/timeZone';
import { convertFromSi, convertToSi } from '../../../lib/units';
import { useColors } from '../../../theme/theme';
import { fontFamily, HERO_SHADE_COLOR } from '../../../theme/tokens';
import { useContentWidth } from '../../../ui/Layout';
import { useSetting } from '../../settings/settingsStore';
import { listFishingWindows } from '../fishingWindows';
import { listNightRanges } from '../sky';
import { describeEvent } from '../tideText';
import type { StationTides } from '../tideTypes';
import { TideCurve } from './TideCurve';
import { createTidePlot } from './tidePlot';
import { TideScrubber } from './TideScrubber';

const PLOT_AREA = { height: 236, curveTop: 62, curveBottom: 164 };
const BAND_Y = 198;
const AXIS_HOURS = [3, 6, 9, 12, 15, 18, 21];

interface DayChartProps {
  tides: StationTides;
  day: TimeRange;
  nowMs: number;
}

export function DayChart({ tides, day, nowMs }: DayChartProps): ReactElement {
  const colors = useColors();
  const lengthUnit = useSetting('lengthUnit');
  const { timeZone } = tides.station;
  const plot = createTidePlot(tides, day, nowMs, { ...PLOT_AREA, width: useContentWidth() });
  const { width, height, scaleTime, scaleHeight } = plot;
  const [lowest = 0, highest = 0] = scaleHeight
    .domain()
    .map((heightM) => convertFromSi(heightM, lengthUnit));
  const axisText = { fill: colors.onHeroVariant, fontFamily: fontFamily.regular, fontSize: 11 };
  const eventsText = plot.events
    .map((event) => describeEvent(event, timeZone, lengthUnit))
    .join(', ');

  function getSpan({ startMs, endMs }: TimeRange): { x: number; width: number } {
    return { x: scaleTime(startMs), width: scaleTime(endMs) - scaleTime(startMs) };
  }

  return (
    <TideScrubber key={day.startMs} tides={tides} day={day} plot={plot}>
      <View accessible role="img" aria-label={t('tides.chartLabel', { events: eventsText })}>
        <Svg width={width} height={height}>
          <Rect width={width} height={height} fill={colors.onHero} opacity={0.06} />
          {listNightRanges(tides.station, day).map((night) => (
            <Rect key={night.startMs} {...getSpan(night)} height={height} fill={HERO_SHADE_COLOR} />
          ))}
          {ticks(lowest, highest, 3).map((tick) => {
            const y = scaleHeight(convertToSi(tick, lengthUnit));
            return (
              <Fragment key={tick}>
                <Line x2={width} y1={y} y2={y} stroke={colors.onHero} opacity={0.12} />
                <Text {...axisText} x={width - 8} y={y - 4} textAnchor="end">
                  {`${String(tick).replace('-', '−')} ${t(`units.symbols.${lengthUnit}`)}`}
                </Text>
              </Fragment>
            );
          })}
          <TideCurve plot={plot} timeZone={timeZone} />
          {listFishingWindows(tides, day).map((band) => (
            <Rect
              key={band.startMs}
              {...getSpan(band)}
              y={BAND_Y}
              height={7}
              rx={3.5}
              stroke={colors.fishingBand}
              strokeWidth={1.5}
              fill={band.kind === 'turn' ? colors.fishingBand : 'none'}
            />
          ))}
          {AXIS_HOURS.map((hour) => (
            <Text
              key={hour}
              {...axisText}
              x={scaleTime(
                fromWallClock(toWallClock(day.startMs, timeZone).setUTCHours(hour), timeZone),
              )}
              y={height - 10}
              textAnchor="middle"
            >
              {formatHour(hour)}
            </Text>
          ))}
        </Svg>
      </View>
    </TideScrubber>
  );
}
