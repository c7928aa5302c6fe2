import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../services/datePicker';
import { useColors } from '../theme/theme';

/** Opens the dialog once. The declarative component would reset it on each render of its parent. */
function AndroidDatePicker({ mode, valueMs, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(valueMs),
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date.getTime());
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({ mode, valueMs, isEmpty, onChange }: DatePickerProps): ReactElement {
  // The spinner reports only changes, so an empty field takes the date that it opens on.
  useEffect(() => {
    if (isEmpty) onChange(valueMs);
  }, [isEmpty, onChange, valueMs]);
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={new Date(valueMs)}
      textColor={useColors().onSurface}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
