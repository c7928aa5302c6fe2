import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from './Card';
import { Row, useIsCompactLayout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /** True when the segments switch between views and do not set a value. */
  isTabList?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  isTabList,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const cardStyle = useCardStyle();
  const isCompact = useIsCompactLayout();
  return (
    <Row
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            {...(isTabList
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            label={getOptionLabel(option)}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            {isSelected && <View style={[cardStyle, styles.thumb]} />}
            <Text
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.input },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  thumb: { position: 'absolute', inset: spacing.xs, borderRadius: radius.input - 3 },
});
