import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { SectionHeader } from '@/components/section-header';
import { useRequest } from '@/features/auth/use-request';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { ExportAllDataRow } from '@/features/reports/export-all-data-row';
import { useSessionManager } from '@/features/session/session-context';
import { useFormatter } from '@/i18n/use-formatter';
import { selectAccountEmail } from '@/store/account-slice';
import { selectRecordCounts } from './record-counts';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { deleteAccount } = useSessionManager();
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending, errorMessage } = useRequest();
  const email = useScreenSelector(selectAccountEmail);
  const recordCounts = useScreenSelector(selectRecordCounts);

  async function confirmDeleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deleteAccount.confirmTitle'),
      message: t('account.deleteAccount.confirmMessage'),
      confirmLabel: t('account.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(async () => {
      await deleteAccount();
      showToast({ message: t('account.deleteAccount.done') });
    });
  }

  return (
    <Page title={t('account.deleteAccount.title')} subtitle={email}>
      <PageScrollView>
        <Notice
          tone="error"
          title={t('account.deleteAccount.warningTitle')}
          message={t('account.deleteAccount.warning')}
        />
        <SectionHeader title={t('account.deleteAccount.countsTitle')} />
        <RowCard testID="record-counts">
          {recordCounts.map(({ name, count }) => (
            <ListRow key={name} title={t(`account.deleteAccount.counts.${name}`)} value={formatDecimal(count)} />
          ))}
        </RowCard>
        <SectionHeader title={t('account.deleteAccount.exportTitle')} />
        <RowCard>
          <ExportAllDataRow />
        </RowCard>
      </PageScrollView>
      <PageFooter>
        {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
        <Button
          variant="destructive"
          label={t('account.deleteAccount.submit')}
          isLoading={isPending}
          onPress={confirmDeleteAccount}
        />
      </PageFooter>
    </Page>
  );
}
