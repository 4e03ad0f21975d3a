import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { goBack } from '../page/go-back';
import { useDiscardGuard } from './use-discard-guard';

/** Leaves the screen without the discard prompt. `navigate` defaults to going back. */
export type CloseEditor = (navigate?: () => void) => void;

interface EditorFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  /** Read once, so that a sync never replaces typed text. */
  defaultValues: DefaultValues<Values>;
  /** Stores the parsed values and calls `closeEditor`. A rejection keeps the form open and shows an error. */
  onSave: (values: Output, closeEditor: CloseEditor) => Promise<void>;
  /** Translates a rejection of `onSave`. The default reports a failed write. */
  describeError?: (error: unknown) => string;
  /** Replaces closing the screen, so that a form with several steps returns to its previous step. */
  onBack?: () => void;
}

export function useEditorForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
  describeError,
  onBack,
}: EditorFormOptions<Values, Output>) {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty, onBack);
  const [saveError, setSaveError] = useState<string>();
  // A ref, because a second tap can arrive before the render that disables the button.
  const statusRef = useRef<'editing' | 'saving' | 'closed'>('editing');

  const closeEditor: CloseEditor = (navigate = goBack) => {
    statusRef.current = 'closed';
    disableDiscardGuard();
    navigate();
  };

  async function submitForm() {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    setSaveError(undefined);
    try {
      await form.handleSubmit((values) => onSave(values, closeEditor))();
    } catch (error) {
      setSaveError(describeError?.(error) ?? t('common.saveFailed'));
    }
    if (statusRef.current === 'saving') statusRef.current = 'editing';
  }

  const validationError = isSubmitted && Object.keys(errors).length > 0 ? t('validation.checkFields') : undefined;
  const saveButtonProps = { onPress: submitForm, isSaving: isSubmitting, error: saveError ?? validationError };
  return { form, control: form.control, closeEditor, submitForm, saveButtonProps };
}
