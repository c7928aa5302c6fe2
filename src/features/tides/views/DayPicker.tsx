import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDate } from '../../../i18n/formatTime';
import type { TimeRange } from '../../../lib/time';
import { useColors } from '../../../theme/theme';
import { radius } from '../../../theme/tokens';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface DayPickerProps {
  days: TimeRange[];
  timeZone: string;
  selectedDay: TimeRange;
  onSelect: (day: TimeRange) => void;
}

export function DayPicker({ days, timeZone, selectedDay, onSelect }: DayPickerProps): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => {
        const isSelected = day.startMs === selectedDay.startMs;
        return (
          <Touchable
            key={day.startMs}
            role="tab"
            aria-selected={isSelected}
            label={formatDate(day.startMs, 'long', timeZone)}
            onPress={() => onSelect(day)}
            style={[
              styles.day,
              { backgroundColor: isSelected ? colors.primary : colors.background },
            ]}
          >
            <Text variant="caption" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
              {formatDate(day.startMs, 'weekday', timeZone)}
            </Text>
            <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
              {formatDate(day.startMs, 'day', timeZone)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  days: { flexGrow: 1 },
  day: { flexGrow: 1, alignItems: 'center', borderRadius: radius.input },
});
