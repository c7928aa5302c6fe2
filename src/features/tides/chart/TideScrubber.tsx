import Slider from '@react-native-community/slider';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { formatTideHeight } from '../../../i18n/formatQuantity';
import { formatTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { clampValue } from '../../../lib/math';
import { MINUTE_MS, type TimeRange } from '../../../lib/time';
import { useColors } from '../../../theme/theme';
import { radius, spacing, touchSize } from '../../../theme/tokens';
import { Text } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import { getTide } from '../tide';
import type { StationTides } from '../tideTypes';
import type { TidePlot } from './tidePlot';

const STEP_MIN = 5;
const READOUT_WIDTH = 140;

interface TideScrubberProps extends PropsWithChildren {
  tides: StationTides;
  day: TimeRange;
  plot: TidePlot;
}

/** Holds the scrubbed time. The chart arrives as `children`, so scrubbing never re-renders it. */
export function TideScrubber({ tides, day, plot, children }: TideScrubberProps): ReactElement {
  const colors = useColors();
  const lengthUnit = useSetting('lengthUnit');
  const [scrubbedMin, setScrubbedMin] = useState<number | null>(null);
  const dayLengthMin = (day.endMs - day.startMs) / MINUTE_MS;
  const offsetMin =
    scrubbedMin ?? (plot.now ? (plot.now.timeMs - day.startMs) / MINUTE_MS : dayLengthMin / 2);
  const timeMs = day.startMs + offsetMin * MINUTE_MS;
  const heightM = getTide(tides, timeMs)?.heightM ?? null;
  const readout = `${formatTime(timeMs, tides.station.timeZone).text} · ${formatTideHeight(heightM, lengthUnit).text}`;
  const cursorX = plot.scaleTime(timeMs);

  function scrubTo({ x }: { x: number }): void {
    const stepCount = Math.round((clampValue(x / plot.width, 0, 1) * dayLengthMin) / STEP_MIN);
    setScrubbedMin(stepCount * STEP_MIN);
  }

  // A vertical drag is left to the screen's scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(scrubTo),
    Gesture.Tap().runOnJS(true).onEnd(scrubTo),
  );

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          {children}
          <View style={[StyleSheet.absoluteFill, styles.cursor]}>
            <Svg width={plot.width} height={plot.height}>
              <Line
                x1={cursorX}
                x2={cursorX}
                y1={30}
                y2={plot.curveBottom + 28}
                stroke={colors.onHero}
                strokeWidth={1.5}
                strokeDasharray="3 3"
                opacity={0.8}
              />
              {heightM !== null && (
                <Circle
                  cx={cursorX}
                  cy={plot.scaleHeight(heightM)}
                  r={6.5}
                  fill={colors.heroEnd}
                  stroke={colors.onHero}
                  strokeWidth={3}
                />
              )}
            </Svg>
            <View
              style={[
                styles.readout,
                {
                  backgroundColor: colors.onHero,
                  left: clampValue(
                    cursorX - READOUT_WIDTH / 2,
                    spacing.xs,
                    plot.width - READOUT_WIDTH - spacing.xs,
                  ),
                },
              ]}
            >
              <Text variant="captionStrong" color="heroStart" allowFontScaling={false}>
                {readout}
              </Text>
            </View>
          </View>
        </View>
      </GestureDetector>
      <Slider
        accessibilityLabel={t('tides.scrubber')}
        aria-valuetext={readout}
        minimumValue={0}
        maximumValue={dayLengthMin}
        step={STEP_MIN}
        value={offsetMin}
        onValueChange={setScrubbedMin}
        minimumTrackTintColor={colors.tideCurve}
        maximumTrackTintColor={colors.onHeroVariant}
        thumbTintColor={colors.onHero}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    top: 6,
    width: READOUT_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  slider: { height: touchSize.standard, marginHorizontal: spacing.md },
});
