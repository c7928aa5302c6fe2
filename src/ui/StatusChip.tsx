import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type Tone, tones, useColors } from '../theme/theme';
import { radius, spacing, touchSize } from '../theme/tokens';

const CHIP_HEIGHT = 32;

interface StatusChipProps {
  label: string;
  tone: Tone;
  /** Replaces the dot. */
  icon?: IconName;
  onPress?: () => void;
}

export function StatusChip({ label, tone, icon, onPress }: StatusChipProps): ReactElement {
  const colors = useColors();
  const { foreground, container } = tones[tone];
  const chip = (
    <Row style={[styles.chip, { backgroundColor: colors[container] }]}>
      {icon ? (
        <Icon name={icon} color={foreground} size={16} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      )}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
  if (!onPress) return chip;
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  // The touch target extends beyond the chip without moving its neighbours.
  target: { marginVertical: (CHIP_HEIGHT - touchSize.standard) / 2 },
});
