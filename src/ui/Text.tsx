import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, useColors } from '../theme/theme';
import { type TextVariant, typography } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

// Large type and labels in fixed-size controls follow the system text size only part of the way.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  label: 1.2,
  overline: 1.3,
  figure: 1.2,
  figureLarge: 1.1,
  figureHero: 1,
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** Secondary text. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="onSurfaceVariant" {...props} />;
}
