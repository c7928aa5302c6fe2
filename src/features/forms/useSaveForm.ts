import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Register, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { t } from '../../i18n/translate';
import { useConfirm } from '../../ui/ConfirmDialog';
import { useToast } from '../../ui/Toast';
import { getMutationFailureId } from '../errors/createQueryClient';
import { useFailureStore } from '../errors/failureStore';

type SaveFormOptions<Input extends FieldValues, Output> = Register['mutationMeta'] & {
  schema: ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Must be idempotent, because a double tap or Retry can call it again. */
  saveValues: (values: Output) => Promise<unknown>;
  successMessage: string;
  /** Treats the form as edited even when its fields are not. */
  hasOtherChanges?: boolean;
  /** Called with the fields when the screen closes, whether they were saved or discarded. */
  onLeave?: (fields: Input) => void;
};

export interface SaveForm<Input extends FieldValues> {
  form: UseFormReturn<Input, unknown, unknown>;
  submitForm: () => void;
  isSaving: boolean;
  /** Leaves the screen without asking about unsaved changes. */
  closeForm: () => void;
}

/** Validates and saves the form of a stacked screen, and asks before discarding its changes. */
export function useSaveForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  saveValues,
  successMessage,
  hasOtherChanges = false,
  onLeave,
  failureTitle,
  invalidates,
}: SaveFormOptions<Input, Output>): SaveForm<Input> {
  const navigation = useNavigation();
  const failures = useFailureStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const formId = useId();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [isClosing, setIsClosing] = useState(false);

  // Validation is inside the mutation, so that Retry saves what the fields hold by then.
  const { mutate, isPending } = useMutation<unknown, Error, string>({
    mutationFn: () =>
      form.handleSubmit(async (values) => {
        await saveValues(values);
        showToast(successMessage);
        setIsClosing(true);
      })(),
    meta: { failureTitle, invalidates },
  });

  usePreventRemove((form.formState.isDirty || hasOtherChanges) && !isClosing, ({ data }) =>
    confirm({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      action: {
        label: t('forms.discard'),
        onPress() {
          onLeave?.(form.getValues());
          navigation.dispatch(data.action);
        },
      },
      isDestructive: true,
      cancelLabel: t('forms.keepEditing'),
    }),
  );

  // Runs after the listener of usePreventRemove. A confirmed discard emits no second event.
  const notifyLeave = useEffectEvent(() => onLeave?.(form.getValues()));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!event.defaultPrevented) notifyLeave();
      }),
    [navigation],
  );

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  // Retry must not save a form that the user has discarded.
  useEffect(
    () => () => failures.getState().removeFailure(getMutationFailureId(failureTitle, formId)),
    [failures, failureTitle, formId],
  );

  return {
    form,
    submitForm: () => mutate(formId),
    isSaving: isPending || isClosing,
    closeForm: () => setIsClosing(true),
  };
}
