import { usePreventRemove } from 'expo-router/react-navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/button';
import { SaveButton } from '@/components/forms/save-button';
import { Notice } from '@/components/notice';
import { goBack } from '@/components/page/go-back';
import { Sheet } from '@/components/page/sheet';
import { Text } from '@/components/text';
import { PasswordField } from '@/features/auth/credential-fields';
import { useCredentialSchemas } from '@/features/auth/use-credential-schemas';
import { useRequest } from '@/features/auth/use-request';
import { useRequestForm } from '@/features/auth/use-request-form';
import { useSession } from '@/features/session/session-context';
import { accountUpdated, selectAccount } from '@/store/account-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

export function RecoveryCodeSheet() {
  // The code lives only in this state. The phone never stores it, and the server stores only its hash.
  const [recoveryCode, setRecoveryCode] = useState<string>();
  return recoveryCode ? (
    <RecoveryCodeView recoveryCode={recoveryCode} />
  ) : (
    <RecoveryCodeForm onCreated={setRecoveryCode} />
  );
}

function RecoveryCodeForm({ onCreated }: { onCreated: (recoveryCode: string) => void }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const dispatch = useAppDispatch();
  const { hasRecoveryCode } = useAppSelector(selectAccount);
  const { existingPasswordSchema } = useCredentialSchemas();
  const { control, lastInputProps, submitButtonProps } = useRequestForm({
    schema: z.object({ currentPassword: existingPasswordSchema }),
    defaultValues: { currentPassword: '' },
    submitLabel: t('account.recoveryCode.create'),
    async onSubmit(values) {
      const { recoveryCode } = await api.createRecoveryCode(values);
      onCreated(recoveryCode);
      dispatch(accountUpdated({ hasRecoveryCode: true }));
    },
  });
  // Closing during the request would replace the old code with one that is never shown.
  usePreventRemove(submitButtonProps.isSaving, () => undefined);
  return (
    <Sheet title={t('account.recoveryCode.title')} footer={<SaveButton {...submitButtonProps} />}>
      <Text color="onSurfaceVariant">{t('account.recoveryCode.message')}</Text>
      {hasRecoveryCode && <Notice tone="warning" message={t('account.recoveryCode.replaceWarning')} />}
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('account.currentPassword')}
        {...lastInputProps}
      />
    </Sheet>
  );
}

function RecoveryCodeView({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { runRequest, errorMessage } = useRequest();

  async function shareCode(): Promise<void> {
    await Share.share({ message: t('account.recoveryCode.shareMessage', { recoveryCode }) });
  }

  const footer = (
    <>
      <Button
        variant="outlined"
        icon={Share2}
        label={t('account.recoveryCode.share')}
        onPress={() => runRequest(shareCode)}
      />
      <Button label={t('account.recoveryCode.confirm')} onPress={goBack} />
    </>
  );
  return (
    <Sheet title={t('account.recoveryCode.createdTitle')} footer={footer}>
      <View style={[styles.codeFrame, { backgroundColor: colors.primaryContainer }]}>
        <Text selectable testID="recovery-code" variant="titleLarge" color="onPrimaryContainer" align="center">
          {recoveryCode}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{t('account.recoveryCode.createdMessage')}</Text>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeFrame: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xl, borderRadius: radius.input },
});
