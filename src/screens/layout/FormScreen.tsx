import type { PropsWithChildren, ReactElement } from 'react';

import { ScreenScroll, StackScreen } from './Screen';
import { Button } from '../../ui/Button';
import { type Deletion, useConfirmDeletion } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  saveForm: { submitForm: () => void; isSaving: boolean };
  /** Adds a delete button that asks for confirmation. */
  deletion?: Deletion | false;
}

export function FormScreen({
  title,
  saveLabel,
  saveForm,
  deletion,
  children,
}: FormScreenProps): ReactElement {
  const confirmDeletion = useConfirmDeletion();
  return (
    <StackScreen
      isForm
      title={title}
      actions={
        deletion && (
          <IconButton
            label={deletion.label}
            icon="trash-can-outline"
            color="error"
            onPress={() => confirmDeletion(deletion)}
          />
        )
      }
      footer={
        <Button
          isLarge
          label={saveLabel}
          isBusy={saveForm.isSaving}
          onPress={saveForm.submitForm}
        />
      }
    >
      <ScreenScroll>{children}</ScreenScroll>
    </StackScreen>
  );
}
