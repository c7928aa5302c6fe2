import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Action } from './Button';
import { useCardStyle } from './Card';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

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

interface ChipRowProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

/** A labelled line of chips that scrolls to the screen's edges. Renders nothing without options. */
export function ChipRow({ label, options, value, onChange }: ChipRowProps): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <Field label={label}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {options.map((option) => (
          <ChoiceChip
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,

    paddingHorizontal: spacing.inset,
    borderRadius: radius.pill,
  },
});
