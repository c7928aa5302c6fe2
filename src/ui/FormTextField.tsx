import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

interface FormTextFieldProps<Values extends FieldValues> extends FieldProps, InputProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, string>;
  unit?: string;
}

/** A labelled text input bound to one field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  fill,
  unit,
  ...inputProps
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={label} hint={hint} error={fieldState.error?.message} fill={fill}>
          <Input
            ref={field.ref}
            label={label}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            isInvalid={fieldState.invalid}
            trailing={
              unit !== undefined && (
                <Text color="onSurfaceVariant" style={styles.unit}>
                  {unit}
                </Text>
              )
            }
            {...inputProps}
          />
        </Field>
      )}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: spacing.inset } });
