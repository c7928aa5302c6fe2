import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, useColors } from '../theme/theme';
import { FLOATING_SHADOW, radius } from '../theme/tokens';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  /** `floating` is for use over a map or a photo. */
  variant?: 'plain' | 'tonal' | 'floating';
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'onSurface',
  variant = 'plain',
  isDisabled = false,
  isBusy = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        variant === 'tonal' && { backgroundColor: colors.surfaceVariant },
        variant === 'floating' && [
          styles.floating,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ],
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={26} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
  floating: { borderWidth: 1, boxShadow: FLOATING_SHADOW },
});
