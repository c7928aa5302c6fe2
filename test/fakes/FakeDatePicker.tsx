import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker';

/** A test picks a value by typing its epoch milliseconds. */
export function FakeDatePicker({ onChange, onClose }: DatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(text) => {
        onClose();
        onChange(Number(text));
      }}
    />
  );
}
