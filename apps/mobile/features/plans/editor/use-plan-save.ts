import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Contract, RecordEdit } from '@/api/records';
import type { CloseEditor } from '@/components/forms/use-editor-form';
import { useConfirmation } from '@/components/overlays/confirmation';
import { buildBudgetCopyEdits } from '@/domain/budget-copy';
import { canLinkContract } from '@/domain/contract';
import type { PlanSummary } from '@/domain/plan-summary';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useRecordIdCache } from '@/features/records/use-record-id-cache';
import { useAppStore } from '@/store/hooks';
import { selectContractsByPlan } from '@/store/selectors/contracts';
import { selectActiveSeason, selectSeasonById } from '@/store/selectors/seasons';
import { buildContractUnlinkEdits, buildInputPriceUnlinkEdits, buildPlanEdits } from './plan-edits';
import type { PlanFormOptions, PlanFormOutput } from './plan-form-schema';

export interface PlanEditorSource {
  edited?: PlanSummary;
  duplicated?: PlanSummary;
}

/** Returns the form's save handler, which writes the plans and everything that changes with them in one save. */
export function usePlanSave({ edited, duplicated }: PlanEditorSource, options: PlanFormOptions) {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { saveRecords, buildSettingsEdit } = useRecordActions();
  const getRecordId = useRecordIdCache();

  function confirmUnlink(contracts: Contract[]): Promise<boolean> {
    return requestConfirmation({
      title: t('plans.editor.unlinkTitle', { count: contracts.length }),
      message: t('plans.editor.unlinkMessage', { references: contracts.map(({ reference }) => reference).join(', ') }),
      confirmLabel: t('plans.editor.unlinkConfirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  /** Lists show the active season only, so the season that receives a plan becomes the active one. */
  function buildSeasonEdits(seasonId: string): RecordEdit[] {
    if (seasonId === edited?.plan.seasonId) return [];
    const state = store.getState();
    const activeSeason = selectActiveSeason(state);
    const season = options.seasons.find(({ id }) => id === seasonId);
    const edits = buildInputPriceUnlinkEdits(edited?.costLines ?? []);
    if (season && !selectSeasonById(state, seasonId)) edits.push({ recordType: 'season', record: season });
    if (activeSeason && activeSeason.id !== seasonId) edits.push(buildSettingsEdit({ activeSeasonId: seasonId }));
    return edits;
  }

  function buildBudgetEdits(plan: { id: string }): RecordEdit[] {
    let lineIndex = 0;
    const createLineId = () => getRecordId(`costLine ${plan.id} ${lineIndex++}`);
    return duplicated ? buildBudgetCopyEdits(duplicated, { plan, costLines: [] }, createLineId) : [];
  }

  return async function savePlans(values: PlanFormOutput, closeEditor: CloseEditor): Promise<void> {
    const unlinkedContracts = selectContractsByPlan(store.getState(), edited?.plan.id).filter(
      (contract) => !canLinkContract(contract, { seasonId: values.seasonId, ...values.cropIdentity }),
    );
    if (unlinkedContracts.length > 0 && !(await confirmUnlink(unlinkedContracts))) return;

    const sourcePlan = (edited ?? duplicated)?.plan;
    const { plans, edits } = buildPlanEdits(values, {
      ...options,
      sourcePlan,
      editedPlanId: edited?.plan.id,
      getRecordId,
    });
    await saveRecords(
      [
        ...buildSeasonEdits(values.seasonId),
        ...edits,
        ...plans.flatMap(buildBudgetEdits),
        ...buildContractUnlinkEdits(unlinkedContracts),
      ],
      t('plans.editor.saved', { count: plans.length }),
    );
    const [firstPlan] = plans;
    if (firstPlan && !edited) closeEditor(() => router.replace(`/plan/${firstPlan.id}`));
    else closeEditor();
  };
}
