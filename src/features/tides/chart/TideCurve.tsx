import { Fragment, type ReactElement, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import type { TidePlot } from './tidePlot';
import { formatTime } from '../../../i18n/formatTime';
import { clampValue } from '../../../lib/math';
import { useColors } from '../../../theme/theme';
import { fontFamily } from '../../../theme/tokens';

const LABEL_HALF_WIDTH = 32;

/** The SVG elements of a curve on the hero gradient, with its highs, lows and the current time. */
export function TideCurve({ plot, timeZone }: { plot: TidePlot; timeZone: string }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const { scaleTime, scaleHeight, now } = plot;
  const nowCenter = now && { cx: scaleTime(now.timeMs), cy: scaleHeight(now.heightM) };
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.tideCurve} stopOpacity={0.38} />
          <Stop offset="1" stopColor={colors.tideCurve} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={plot.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={plot.linePath}
        fill="none"
        stroke={colors.tideCurve}
        strokeWidth={2.5}
        opacity={0.45}
      />
      <Path d={plot.futurePath} fill="none" stroke={colors.tideCurve} strokeWidth={2.5} />
      {plot.events.map(({ timeMs, heightM, kind }) => (
        <Fragment key={timeMs}>
          <Circle
            cx={scaleTime(timeMs)}
            cy={scaleHeight(heightM)}
            r={3.5}
            fill={colors.tideCurve}
          />
          <Text
            x={clampValue(scaleTime(timeMs), LABEL_HALF_WIDTH, plot.width - LABEL_HALF_WIDTH)}
            y={scaleHeight(heightM) + (kind === 'high' ? -12 : 20)}
            fill={colors.onHero}
            fontFamily={fontFamily.semibold}
            fontSize={11}
            textAnchor="middle"
          >
            {formatTime(timeMs, timeZone).text}
          </Text>
        </Fragment>
      ))}
      {nowCenter && <Circle {...nowCenter} r={12} fill={colors.onHero} opacity={0.25} />}
      {nowCenter && <Circle {...nowCenter} r={6} fill={colors.onHero} />}
    </>
  );
}
