import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { useColors, usePaletteName } from '../theme/theme';
import { radius, spacing, touchSize, typography } from '../theme/tokens';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  trailing,
  isInvalid,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        useCardStyle(),
        styles.box,
        isFocused && { borderColor: colors.primary },
        isInvalid && { borderColor: colors.error },
      ]}
    >
      {icon && <Icon name={icon} color="onSurfaceVariant" />}
      <TextInput
        aria-label={label}
        keyboardAppearance={usePaletteName() === 'light' ? 'light' : 'dark'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.onSurfaceVariant}
        // The field grows instead, so that iOS scrolls the form to keep the caret visible.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.onSurface }]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingLeft: spacing.inset, borderRadius: radius.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchSize.standard,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The border of the box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    ...typography.input,
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
