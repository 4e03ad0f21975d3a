import { useFocusEffect } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { goBack } from '@/components/page/go-back';
import { Text } from '@/components/text';
import { selectAccountEmail } from '@/store/account-slice';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignInRequired, selectUnsyncedCount } from '@/store/sync-selectors';
import { SignInForm } from './sign-in-form';
import { WelcomePage } from './welcome-page';

export function SignInAgainScreen() {
  const { t } = useTranslation();
  const email = useAppSelector(selectAccountEmail);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const isSignInRequired = useAppSelector(selectIsSignInRequired);

  useFocusEffect(
    useCallback(() => {
      if (!isSignInRequired) goBack();
    }, [isSignInRequired]),
  );

  return (
    <WelcomePage
      title={t('auth.signInAgain.title')}
      message={t('auth.signInAgain.message')}
      headerAction={<IconButton icon={X} label={t('common.close')} onPress={goBack} />}
    >
      {unsyncedCount > 0 && (
        <Notice tone="info" icon={CloudUpload} message={t('auth.signInAgain.unsynced', { count: unsyncedCount })} />
      )}
      <SignInForm defaultEmail={email} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('auth.signInAgain.forgotPassword')}
      </Text>
    </WelcomePage>
  );
}
