import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { SkeletonCards } from '@/components/skeleton';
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
import { CONTROL_HEIGHT, spacing } from '@/theme/tokens';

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

  if (errorCode) {
    return (
      <WelcomePage title={t('sync.firstSync.failedTitle')} message={t('sync.firstSync.message')}>
        <Notice tone="error" message={describeErrorCode(errorCode, t)} />
        {isSyncing ? <DownloadProgress /> : <Button label={t('common.retry')} onPress={syncNow} />}
        {signOutButton}
      </WelcomePage>
    );
  }

  return (
    <WelcomePage title={t('sync.firstSync.title')} message={t('sync.firstSync.message')}>
      <DownloadProgress />
      <SkeletonCards cardCount={2} />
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
    <View style={styles.progress}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      <Text variant="bodyStrong" aria-live="polite" style={styles.progressText}>
        {t('sync.firstSync.progress', { count, formattedCount: formatDecimal(count) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: CONTROL_HEIGHT },
  progressText: { flexShrink: 1 },
});
