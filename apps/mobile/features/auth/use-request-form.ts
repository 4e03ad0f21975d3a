import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useRequest } from './use-request';

interface RequestFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<void>;
}

/** A form that sends credentials to the API. Unlike `useEditorForm` it holds no record, so it closes without a prompt. */
export function useRequestForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  submitLabel,
  onSubmit,
}: RequestFormOptions<Values, Output>) {
  const { t, i18n } = useTranslation();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors } = form.formState;
  const { runRequest, isPending, errorMessage, isRetryable } = useRequest();

  const translateFieldErrors = useEffectEvent(() => {
    const fieldNames = Object.keys(errors) as FieldPath<Values>[];
    if (fieldNames.length > 0) void form.trigger(fieldNames);
  });
  useEffect(() => translateFieldErrors(), [i18n.language]);

  function submitForm(): void {
    void form.handleSubmit((values) => {
      // On a small phone the keyboard would cover the request's error.
      Keyboard.dismiss();
      return runRequest(() => onSubmit(values));
    })();
  }

  return {
    control: form.control,
    getValues: form.getValues,
    lastInputProps: { returnKeyType: 'go', onSubmitEditing: submitForm } as const,
    submitButtonProps: {
      label: isRetryable ? t('common.retry') : submitLabel,
      onPress: submitForm,
      isSaving: isPending,
      error: errorMessage,
    },
  };
}
