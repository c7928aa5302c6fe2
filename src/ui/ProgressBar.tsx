import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, useColors } from '../theme/theme';
import { MOTION_DURATION_MS, radius } from '../theme/tokens';

/** Decorative: the caller shows the same value as text. `withTiming` respects reduced motion. */
export function ProgressBar({
  fraction,
  color = 'primary',
}: {
  fraction: number;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
