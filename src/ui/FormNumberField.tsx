import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormTextField } from './FormTextField';
import { t } from '../i18n/translate';

// The decimal pad lacks the space, slash and minus of "27 1/2" and "-0.4".
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function FormNumberField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
): ReactElement {
  return (
    <FormTextField
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      maxLength={20}
      placeholder={t('common.optional')}
      {...props}
    />
  );
}
