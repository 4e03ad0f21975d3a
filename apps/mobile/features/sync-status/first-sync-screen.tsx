import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useSignOut } from '@/features/account/use-sign-out';
import { describeErrorCode } from '@/features/auth/describe-request-error';
import { SignInForm } from '@/features/auth/sign-in-form';
import { WelcomePage } from '@/features/auth/welcome-page';
import { useSession } from '@/features/session/session-context';
import { useFormatter } from '@/i18n/use-formatter';
import { selectAccountEmail } from '@/store/account-slice';
import { useAppSelector } from '@/store/hooks';
import {
  selectFirstPullProgress,
  selectIsSignInRequired,
  selectIsSyncing,
  selectSyncErrorCode,
} from '@/store/sync-selectors';
import { useAppTheme } from '@/theme/theme';

/** Replaces the signed-in navigator until the first pull completes, so none of its actions may navigate. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const confirmSignOut = useSignOut();
  const email = useAppSelector(selectAccountEmail);
  const isSignInRequired = useAppSelector(selectIsSignInRequired);
  const isSyncing = useAppSelector(selectIsSyncing);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const signOutButton = <Button variant="text" label={t('account.signOut.action')} onPress={confirmSignOut} />;

  if (isSignInRequired) {
    return (
      <WelcomePage title={t('auth.signInAgain.title')} message={t('auth.errors.sign_in_required')}>
        <SignInForm defaultEmail={email} />
        {signOutButton}
      </WelcomePage>
    );
  }

  return (
    <WelcomePage title={t('sync.firstSync.title')} message={t('sync.firstSync.message')}>
      {errorCode && (
        <Notice tone="error" title={t('sync.firstSync.failedTitle')} message={describeErrorCode(errorCode, t)} />
      )}
      {errorCode && !isSyncing ? <Button label={t('common.retry')} onPress={syncNow} /> : <DownloadProgress />}
      {signOutButton}
    </WelcomePage>
  );
}

function DownloadProgress() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDecimal } = useFormatter();
  const count = useAppSelector(selectFirstPullProgress);
  return (
    <Card style={styles.progress}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      <Text variant="bodyStrong" aria-live="polite" style={styles.progressText}>
        {t('sync.firstSync.progress', { count, formattedCount: formatDecimal(count) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: 14 },
  progressText: { flexShrink: 1 },
});
