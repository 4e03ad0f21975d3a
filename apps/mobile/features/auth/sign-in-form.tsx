import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SaveButton } from '@/components/forms/save-button';
import { useSessionManager } from '@/features/session/session-context';
import { EmailField, PasswordField } from './credential-fields';
import { ProviderButtons } from './provider-buttons';
import { useCredentialSchemas } from './use-credential-schemas';
import { useRequestForm } from './use-request-form';

interface SignInFormProps {
  defaultEmail?: string | null;
  /** Renders links that pass the typed email on to another form. */
  renderLinks?: (getEmail: () => string) => ReactNode;
}

export function SignInForm({ defaultEmail, renderLinks }: SignInFormProps) {
  const { t } = useTranslation();
  const { signIn } = useSessionManager();
  const { emailSchema, existingPasswordSchema } = useCredentialSchemas();
  const { control, getValues, lastInputProps, submitButtonProps } = useRequestForm({
    schema: z.object({ email: emailSchema, password: existingPasswordSchema }),
    defaultValues: { email: defaultEmail ?? '', password: '' },
    submitLabel: t('auth.signIn.submit'),
    onSubmit: signIn,
  });
  const getEmail = () => getValues('email');
  return (
    <>
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" label={t('auth.password')} {...lastInputProps} />
      <SaveButton {...submitButtonProps} />
      {renderLinks?.(getEmail)}
      {/* Last, because they appear only when the API answers, and must not move a control under a finger. */}
      <ProviderButtons />
    </>
  );
}
