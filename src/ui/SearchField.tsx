import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { Input } from './Input';
import { t } from '../i18n/translate';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <Input
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon="close"
            color="onSurfaceVariant"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
