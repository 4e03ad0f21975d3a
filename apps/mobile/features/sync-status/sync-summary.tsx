import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { MetricTiles } from '@/components/metric-tiles';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { describeErrorCode } from '@/features/auth/describe-request-error';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { useFormatter } from '@/i18n/use-formatter';
import {
  selectHasStorageWriteError,
  selectIsSignInRequired,
  selectIsSyncing,
  selectLastSyncedAt,
  selectSyncErrorCode,
} from '@/store/sync-selectors';
import { spacing } from '@/theme/tokens';
import { useSyncStatus } from './use-sync-status';

export function SyncSummary() {
  const { t } = useTranslation();
  const { formatDateTime, formatDecimal } = useFormatter();
  const { syncNow } = useSession();
  const { status, unsyncedCount, icon, tone } = useSyncStatus();
  const lastSyncedAt = useScreenSelector(selectLastSyncedAt);
  const errorCode = useScreenSelector(selectSyncErrorCode);
  const isSyncing = useScreenSelector(selectIsSyncing);
  const isSignInRequired = useScreenSelector(selectIsSignInRequired);
  const hasStorageWriteError = useScreenSelector(selectHasStorageWriteError);
  const message = isSignInRequired ? t('auth.signInAgain.message') : t(`sync.summary.${status}.message`);
  return (
    <Card testID="sync-summary">
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="title" style={styles.title}>
          {t(`sync.summary.${status}.title`)}
        </Text>
      </View>
      {hasStorageWriteError ? (
        <Notice tone="error" message={t('sync.storageWriteFailed')} />
      ) : (
        <Text color="onSurfaceVariant">{message}</Text>
      )}
      <MetricTiles
        metrics={[
          { label: t('sync.lastSynced'), value: formatDateTime(lastSyncedAt), tone: 'primary' },
          {
            label: t('sync.unsyncedChanges'),
            value: formatDecimal(unsyncedCount),
            tone: unsyncedCount > 0 ? 'warning' : 'neutral',
          },
        ]}
      />
      {errorCode && !isSignInRequired && <Notice tone="info" message={describeErrorCode(errorCode, t)} />}
      {isSignInRequired ? (
        <Button icon={LogIn} label={t('auth.signInAgain.title')} onPress={() => router.navigate('/sign-in-again')} />
      ) : (
        <Button icon={RefreshCw} label={t('sync.syncNow')} isLoading={isSyncing} onPress={syncNow} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
