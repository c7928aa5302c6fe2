import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a 48-point target that follows the palette; the platform's is white at night. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.primary : colors.onSurfaceVariant },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
          {isOn && <Icon name="check" color="primary" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: spacing.xs },
  track: { width: 52, padding: 3, borderRadius: radius.pill, opacity: 0.7 },
  trackOn: { alignItems: 'flex-end', opacity: 1 },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
