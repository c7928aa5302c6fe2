import type { PropsWithChildren, ReactElement } from 'react';

import { ScreenScroll, StackScreen } from './Screen';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';

interface Deletion {
  label: string;
  recordName: string;
  /** Says what is lost. */
  message: string;
  onConfirm: () => void;
}

interface FormScreenProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  saveForm: { submitForm: () => void; isSaving: boolean };
  /** Adds a delete button that asks for confirmation. */
  deletion?: Deletion | false;
}

function DeleteButton({ label, recordName, message, onConfirm }: Deletion): ReactElement {
  const confirm = useConfirm();
  return (
    <IconButton
      label={label}
      icon="trash-can-outline"
      color="error"
      onPress={() =>
        confirm({
          title: t('common.deleteTitle', { name: recordName }),
          message,
          action: { label, onPress: onConfirm },
          isDestructive: true,
        })
      }
    />
  );
}

export function FormScreen({
  title,
  saveLabel,
  saveForm,
  deletion,
  children,
}: FormScreenProps): ReactElement {
  return (
    <StackScreen
      isForm
      title={title}
      actions={deletion && <DeleteButton {...deletion} />}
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
