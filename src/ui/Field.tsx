import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { Caption } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

/** A form control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  fill,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="xs" fill={fill}>
      <Caption variant="captionStrong">{label}</Caption>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" color="error" size={17} />
      <Caption role="alert" color="error">
        {message}
      </Caption>
    </Row>
  );
}

export function SegmentedField<Value extends string>({
  hint,
  ...props
}: SegmentedControlProps<Value> & { hint?: string }): ReactElement {
  return (
    <Field label={props.label} hint={hint}>
      <SegmentedControl {...props} />
    </Field>
  );
}
