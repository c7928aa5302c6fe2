import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useIsCompactLayout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, useColors } from '../theme/theme';
import { radius, spacing, touchSize } from '../theme/tokens';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'danger' | 'dangerFilled';

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  outlined: { content: 'onSurface', fill: 'surface', border: 'outline' },
  text: { content: 'primary' },
  danger: { content: 'error', fill: 'surface', border: 'outline' },
  dangerFilled: { content: 'onError', fill: 'error' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  /** For the main action of a screen and for actions used underway. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLarge,
  isDisabled = false,
  isBusy = false,
  fill,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const variantColors = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        fill && styles.fill,
        variantColors.fill && { backgroundColor: colors[variantColors.fill] },
        variantColors.border && { borderWidth: 1, borderColor: colors[variantColors.border] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[variantColors.content]} />
      ) : (
        icon && <Icon name={icon} color={variantColors.content} />
      )}
      <Text
        variant={isLarge && !isCompact ? 'section' : 'bodyStrong'}
        color={variantColors.content}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: touchSize.underway },
  fill: { flex: 1, paddingHorizontal: spacing.xs },
});
