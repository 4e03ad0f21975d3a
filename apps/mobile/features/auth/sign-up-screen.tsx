import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Card } from '@/components/card';
import { SaveButton } from '@/components/forms/save-button';
import { LandscapeIllustration } from '@/components/landscape-illustration';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { Text } from '@/components/text';
import { useSessionManager } from '@/features/session/session-context';
import { spacing } from '@/theme/tokens';
import { EmailField, NewPasswordField } from './credential-fields';
import { useCredentialSchemas } from './use-credential-schemas';
import { useRequestForm } from './use-request-form';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { signUp } = useSessionManager();
  const { emailSchema, newPasswordSchema } = useCredentialSchemas();
  const { control, lastInputProps, submitButtonProps } = useRequestForm({
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    defaultValues: { email, password: '' },
    submitLabel: t('auth.signUp.submit'),
    onSubmit: signUp,
  });
  return (
    <Page title={t('auth.signUp.title')}>
      <PageForm footer={<SaveButton {...submitButtonProps} />}>
        <Card style={styles.card}>
          <LandscapeIllustration />
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.message}>
            {t('auth.signUp.message')}
          </Text>
        </Card>
        <EmailField control={control} name="email" />
        <NewPasswordField control={control} name="password" label={t('auth.password')} {...lastInputProps} />
      </PageForm>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: spacing.xs, overflow: 'hidden' },
  message: { padding: spacing.lg },
});
