import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { Text } from '@/components/text';
import { useSessionManager } from '@/features/session/session-context';
import { EmailField, NewPasswordField } from './credential-fields';
import { useCredentialSchemas } from './use-credential-schemas';
import { useRequestForm } from './use-request-form';

const RECOVERY_CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX';

export function RecoverAccountScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { recoverAccount } = useSessionManager();
  const { emailSchema, recoveryCodeSchema, newPasswordSchema } = useCredentialSchemas();
  const { control, lastInputProps, submitButtonProps } = useRequestForm({
    schema: z.object({ email: emailSchema, recoveryCode: recoveryCodeSchema, newPassword: newPasswordSchema }),
    defaultValues: { email, recoveryCode: '', newPassword: '' },
    submitLabel: t('auth.recover.submit'),
    onSubmit: recoverAccount,
  });
  return (
    <Page title={t('auth.recover.title')}>
      <PageForm footer={<SaveButton {...submitButtonProps} />}>
        <Text color="onSurfaceVariant">{t('auth.recover.message')}</Text>
        <EmailField control={control} name="email" />
        <TextField
          control={control}
          name="recoveryCode"
          label={t('auth.recover.code')}
          placeholder={RECOVERY_CODE_PLACEHOLDER}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <NewPasswordField control={control} name="newPassword" label={t('auth.newPassword')} {...lastInputProps} />
        <Notice tone="info" title={t('auth.recover.noCodeTitle')} message={t('auth.recover.noCodeMessage')} />
      </PageForm>
    </Page>
  );
}
