import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors, usePaletteName } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

/** Fills its parent with the navy gradient. */
export function HeroBackground(): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface HeroCardProps extends ViewProps {
  /** Removes the padding, for a chart that reaches the edges. */
  isEdgeToEdge?: boolean;
}

export function HeroCard({ isEdgeToEdge, style, children, ...props }: HeroCardProps): ReactElement {
  const outline = {
    borderColor: useColors().outline,
    borderWidth: usePaletteName() === 'light' ? 0 : 1,
  };
  return (
    <View style={[styles.card, outline, !isEdgeToEdge && styles.padded, style]} {...props}>
      <HeroBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
