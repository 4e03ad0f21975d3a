import { useTranslation } from 'react-i18next';
import type { Contract, RecordEdit } from '@/api/records';
import { buildProfitRow, ComparisonTable } from '@/components/comparison-table';
import { useConfirmation } from '@/components/overlays/confirmation';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppStore } from '@/store/hooks';
import { selectContractById } from '@/store/selectors/contracts';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { previewPortfolio } from '@/store/selectors/preview';
import { selectRecordTables } from '@/store/selectors/record-tables';

function buildLinkEdits(contract: Contract): RecordEdit[] {
  return [{ recordType: 'contract', record: { ...contract, cropPlanId: null, appliesToCrop: true } }];
}

/** Returns a function that confirms the season's new profit, then applies a contract to all plans of its crop. */
export function useContractLink() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { saveRecordsInBackground } = useRecordActions();

  return async function linkContract(contract: Contract, planCount: number): Promise<void> {
    const state = store.getState();
    const newPortfolio = previewPortfolio(selectRecordTables(state), contract.seasonId, buildLinkEdits(contract));
    const { profit } = selectPortfolioBySeason(state, contract.seasonId);
    const profitRow = buildProfitRow(t('terms.figures.projectedProfit'), profit, newPortfolio.profit, formatter);
    const isConfirmed = await requestConfirmation({
      title: t('contracts.link.title', { reference: contract.reference }),
      message: t('contracts.link.message', { count: planCount }),
      content: <ComparisonTable rows={[profitRow]} />,
      confirmLabel: t('contracts.link.confirm'),
    });
    // A sync may have edited or deleted the contract while the confirmation was open.
    const latestContract = selectContractById(store.getState(), contract.id);
    if (isConfirmed && latestContract)
      saveRecordsInBackground(buildLinkEdits(latestContract), t('contracts.link.saved'));
  };
}
