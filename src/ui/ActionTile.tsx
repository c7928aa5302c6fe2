import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { useCardStyle } from './Card';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Tone } from '../theme/theme';
import { spacing } from '../theme/tokens';

interface ActionTileProps extends Action {
  icon: IconName;
  tone?: Tone;
}

/** A large card-shaped button that shares a row with its siblings. */
export function ActionTile({ label, onPress, icon, tone }: ActionTileProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={[useCardStyle(), styles.tile]}>
      <IconTile name={icon} tone={tone} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
