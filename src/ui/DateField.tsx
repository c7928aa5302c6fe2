import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useCardStyle } from './Card';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { formatDate, formatTime } from '../i18n/formatTime';
import { t } from '../i18n/translate';
import { fromCalendarDate, toCalendarDate } from '../lib/calendarDate';
import type { DatePickerProps } from '../services/datePicker';
import { useServices } from '../services/services';
import { radius, spacing } from '../theme/tokens';

interface DateFieldProps extends FieldProps, Pick<DatePickerProps, 'mode' | 'onChange'> {
  valueMs: number | null;
  placeholder?: string;
  /** Makes the field optional. */
  onClear?: () => void;
}

export function DateField({
  mode,
  valueMs,
  placeholder,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [openedAtMs, setOpenedAtMs] = useState<number | null>(null);
  const isOpen = openedAtMs !== null;
  const { label } = fieldProps;
  const valueText =
    valueMs !== null &&
    (mode === 'date' ? formatDate(valueMs, 'shortWithYear') : formatTime(valueMs).text);

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpenedAtMs(isOpen ? null : Date.now());
  }

  function clearValue(): void {
    setOpenedAtMs(null);
    onClear?.();
  }

  return (
    <Field {...fieldProps}>
      <Row style={[useCardStyle(), styles.box]}>
        <Touchable
          label={valueText ? `${label}, ${valueText}` : label}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          <Icon
            name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            color="onSurfaceVariant"
          />
          <Text variant="input" color={valueText ? 'onSurface' : 'onSurfaceVariant'}>
            {valueText || (placeholder ?? t('common.optional'))}
          </Text>
        </Touchable>
        {onClear && valueText && (
          <IconButton
            label={t('common.clear', { label })}
            icon="close"
            color="onSurfaceVariant"
            onPress={clearValue}
          />
        )}
      </Row>
      {isOpen && (
        <DatePicker
          mode={mode}
          valueMs={valueMs ?? openedAtMs}
          isEmpty={valueMs === null}
          onChange={onChange}
          onClose={() => setOpenedAtMs(null)}
        />
      )}
    </Field>
  );
}

interface CalendarDateFieldProps extends FieldProps {
  /** YYYY-MM-DD */
  value: string | null;
  placeholder?: string;
  isOptional?: boolean;
  onChange: (value: string | null) => void;
}

export function CalendarDateField({
  value,
  isOptional,
  onChange,
  ...props
}: CalendarDateFieldProps): ReactElement {
  return (
    <DateField
      {...props}
      mode="date"
      valueMs={value === null ? null : fromCalendarDate(value)}
      onChange={(valueMs) => onChange(toCalendarDate(valueMs))}
      onClear={isOptional ? () => onChange(null) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.input },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
  },
});
