import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from '../theme/theme';
import { radius } from '../theme/tokens';

interface ChoiceChipProps extends Action {
  isSelected: boolean;
  icon?: IconName;
}

export function ChoiceChip({ label, onPress, isSelected, icon }: ChoiceChipProps): ReactElement {
  const { primary } = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'onSurface';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.chip,
        isSelected && { backgroundColor: primary, borderColor: primary },
      ]}
    >
      {iconName && <Icon name={iconName} color={contentColor} size={18} />}
      <Text variant="bodyStrong" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
});
