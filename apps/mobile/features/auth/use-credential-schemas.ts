import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';

export function useCredentialSchemas() {
  const { t } = useTranslation();
  const { createTextSchema } = useFieldSchemas();
  const { minLength, maxLength } = limits.SignUpRequest.password;
  // Spaces are part of a password, so it is not trimmed.
  const passwordSchema = z.string().max(maxLength, t('validation.tooLong', { maxLength }));
  return {
    emailSchema: createTextSchema(limits.SignUpRequest.email).pipe(z.email(t('auth.invalidEmail'))),
    existingPasswordSchema: passwordSchema.min(1, t('validation.required')),
    newPasswordSchema: passwordSchema.min(minLength, t('auth.passwordTooShort', { minLength })),
    recoveryCodeSchema: createTextSchema(limits.RecoverRequest.recoveryCode),
  };
}
