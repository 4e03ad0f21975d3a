import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SaveButton } from '@/components/forms/save-button';
import { showToast } from '@/components/overlays/toast';
import { goBack } from '@/components/page/go-back';
import { Sheet } from '@/components/page/sheet';
import { Text } from '@/components/text';
import { NewPasswordField, PasswordField } from '@/features/auth/credential-fields';
import { useCredentialSchemas } from '@/features/auth/use-credential-schemas';
import { useRequestForm } from '@/features/auth/use-request-form';
import { useSession } from '@/features/session/session-context';

export function ChangePasswordSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useSession();
  const { existingPasswordSchema, newPasswordSchema } = useCredentialSchemas();
  const { control, lastInputProps, submitButtonProps } = useRequestForm({
    schema: z.object({ currentPassword: existingPasswordSchema, newPassword: newPasswordSchema }),
    defaultValues: { currentPassword: '', newPassword: '' },
    submitLabel: t('account.changePassword.title'),
    async onSubmit(values) {
      await api.changePassword(values);
      showToast({ message: t('account.changePassword.done') });
      // The sheet may have been closed during a slow request.
      if (navigation.isFocused()) goBack();
    },
  });
  return (
    <Sheet title={t('account.changePassword.title')} footer={<SaveButton {...submitButtonProps} />}>
      <Text color="onSurfaceVariant">{t('account.changePassword.message')}</Text>
      <PasswordField control={control} name="currentPassword" label={t('account.currentPassword')} />
      <NewPasswordField control={control} name="newPassword" label={t('auth.newPassword')} {...lastInputProps} />
    </Sheet>
  );
}
