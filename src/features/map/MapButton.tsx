import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { FLOATING_SHADOW, touchSize } from '../../theme/tokens';
import type { Action } from '../../ui/Button';
import { useCardStyle } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export const MAP_BUTTON_SIZE = 66;

interface MapButtonProps extends Action {
  icon: IconName;
  caption: string;
  color?: ColorName;
}

/** A captioned square button that floats over the map. */
export function MapButton({ label, onPress, icon, caption, color }: MapButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={[useCardStyle(), styles.button]}>
      <Icon name={icon} color={color} size={24} />
      <Text variant="label" color={color} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MAP_BUTTON_SIZE,
    minHeight: touchSize.underway,
    alignItems: 'center',
    boxShadow: FLOATING_SHADOW,
  },
});
