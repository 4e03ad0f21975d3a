import Constants from 'expo-constants';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { Disclaimer } from '@/components/disclaimer';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { NO_VALUE } from '@/domain/formatter';
import { useSignOut } from '@/features/account/use-sign-out';
import { LanguageSwitch } from '@/features/language/language-switch';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { ExportAllDataRow } from '@/features/reports/export-all-data-row';
import { useSession } from '@/features/session/session-context';
import { useSyncStatus } from '@/features/sync-status/use-sync-status';
import { selectAccount } from '@/store/account-slice';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { selectIsSignInRequired } from '@/store/sync-selectors';
import { SettingsLink } from './settings-link';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { refreshAccount } = useSession();
  const { saveRecordsInBackground, buildSettingsEdit } = useRecordActions();
  const { hasPassword, hasRecoveryCode } = useScreenSelector(selectAccount);

  useEffect(() => {
    // Another phone may have created a recovery code. Offline, the cached account is shown.
    refreshAccount().catch(() => undefined);
  }, [refreshAccount]);

  return (
    <Page title={t('account.settings.title')}>
      <PageScrollView>
        <ProfileRows />
        {hasPassword && !hasRecoveryCode && (
          <Notice
            tone="warning"
            icon={KeyRound}
            title={t('account.recoveryCode.reminderTitle')}
            message={t('account.recoveryCode.reminderMessage')}
            onPress={() => router.navigate('/recovery-code')}
          />
        )}
        <SectionHeader title={t('common.language')} />
        <LanguageSwitch onChange={(language) => saveRecordsInBackground([buildSettingsEdit({ language })])} />
        <SectionHeader title={t('account.settings.recordsSection')} />
        <RecordRows />
        <SectionHeader title={t('account.settings.accountSection')} />
        <AccountRows />
        <Disclaimer />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('account.settings.version', { version: Constants.expoConfig?.version ?? NO_VALUE })}
        </Text>
      </PageScrollView>
    </Page>
  );
}

function ProfileRows() {
  const { t } = useTranslation();
  const { email, hasPassword } = useScreenSelector(selectAccount);
  const isSignInRequired = useScreenSelector(selectIsSignInRequired);
  const { icon, tone, label } = useSyncStatus();
  const signedInLabel =
    hasPassword === false ? t('account.settings.signedInWithProvider') : t('account.settings.signedIn');
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={UserRound} />}
        title={email ?? t('account.settings.unnamedAccount')}
        subtitle={isSignInRequired ? t('account.settings.signInExpired') : signedInLabel}
      />
      <SettingsLink href="/sync-status" icon={icon} tone={tone} title={t('sync.title')} subtitle={label} />
    </RowCard>
  );
}

function RecordRows() {
  const { t } = useTranslation();
  const season = useScreenSelector(selectActiveSeason);
  return (
    <RowCard>
      <SettingsLink
        href="/seasons"
        icon={CalendarRange}
        title={t('account.settings.seasons')}
        subtitle={season ? t('account.settings.activeSeason', { label: season.label }) : t('account.settings.noSeason')}
      />
      <SettingsLink
        href="/reports"
        icon={FileText}
        title={t('account.settings.reports')}
        subtitle={t('account.settings.reportsDescription')}
      />
      <SettingsLink
        href="/import"
        icon={FileInput}
        title={t('account.settings.import')}
        subtitle={t('account.settings.importDescription')}
      />
      <ExportAllDataRow />
    </RowCard>
  );
}

function AccountRows() {
  const { t } = useTranslation();
  const confirmSignOut = useSignOut();
  const { hasPassword, hasRecoveryCode } = useScreenSelector(selectAccount);
  return (
    <RowCard>
      {hasPassword && (
        <SettingsLink
          href="/change-password"
          icon={LockKeyhole}
          tone="neutral"
          title={t('account.changePassword.title')}
        />
      )}
      {hasPassword && (
        <SettingsLink
          href="/recovery-code"
          icon={KeyRound}
          tone="neutral"
          title={t('account.recoveryCode.title')}
          subtitle={hasRecoveryCode ? t('account.recoveryCode.exists') : t('account.recoveryCode.missing')}
        />
      )}
      <ListRow
        leading={<IconTile icon={LogOut} tone="neutral" />}
        title={t('account.signOut.action')}
        onPress={confirmSignOut}
      />
      <SettingsLink href="/delete-account" icon={UserRoundX} tone="error" title={t('account.deleteAccount.title')} />
    </RowCard>
  );
}
