import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { type Action, Button } from './Button';
import { Card } from './Card';
import { Column, Underlay } from './Layout';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { t } from '../i18n/translate';
import { createRequiredContext } from '../lib/requiredContext';
import { radius, SCRIM_COLOR, spacing } from '../theme/tokens';

interface Confirmation {
  title: string;
  message: string;
  action: Action;
  isDestructive?: boolean;
  alternativeAction?: Action;
  cancelLabel?: string;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(confirmation: Confirmation) => void>('ConfirmContext');
export { useConfirm };

export interface Deletion {
  label: string;
  recordName: string;
  /** Says what is lost. */
  message: string;
  onConfirm: () => void;
}

export function useConfirmDeletion(): (deletion: Deletion) => void {
  const confirm = useConfirm();
  return ({ label, recordName, message, onConfirm }) =>
    confirm({
      title: t('common.deleteTitle', { name: recordName }),
      message,
      action: { label, onPress: onConfirm },
      isDestructive: true,
    });
}

interface ConfirmDialogProps extends Confirmation {
  onClose: () => void;
}

function ConfirmDialog({
  title,
  message,
  action,
  isDestructive,
  alternativeAction,
  cancelLabel,
  onClose,
}: ConfirmDialogProps): ReactElement {
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  function runAction({ onPress }: Action): void {
    onClose();
    onPress();
  }

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.centered}
    >
      <Card role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
        <Column gap="sm" style={styles.buttons}>
          <Button
            isLarge
            variant={isDestructive ? 'dangerFilled' : 'filled'}
            label={action.label}
            onPress={() => runAction(action)}
          />
          {alternativeAction && (
            <Button
              isLarge
              variant="tonal"
              label={alternativeAction.label}
              onPress={() => runAction(alternativeAction)}
            />
          )}
          <Button
            isLarge
            variant="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </Column>
      </Card>
    </ScrollView>
  );
}

/** Draws the dialog as a view, because a native modal would cover toasts and the anchor alarm. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <ConfirmContext value={setConfirmation}>
      <Underlay isCovered={confirmation !== null}>{children}</Underlay>
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM_COLOR },
  centered: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { gap: spacing.sm, padding: spacing.xl, borderRadius: radius.sheet },
  buttons: { marginTop: spacing.md },
});
