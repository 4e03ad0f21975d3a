import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { Notice } from '@/components/notice';
import { useConfirmation } from '@/components/overlays/confirmation';
import { buildBudgetCopyEdits, isBudgetEmpty } from '@/domain/budget-copy';
import { isSameCrop } from '@/domain/crop';
import { matchInputPrices, relinkCostLines } from '@/domain/input-prices';
import { useRecordActions } from '@/features/records/use-record-actions';
import { getCropName, getPlanName, joinDetails } from '@/i18n/labels';
import { useAppStore } from '@/store/hooks';
import { selectPlanSummaryById } from '@/store/selectors/plan-summaries';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { previewPortfolio } from '@/store/selectors/preview';
import { selectRecordTables, type RecordsState } from '@/store/selectors/record-tables';
import { selectInputPricesBySeason } from '@/store/selectors/season-costs';
import { selectSeasonById } from '@/store/selectors/seasons';
import { PortfolioComparison } from '../portfolio-comparison';

/** All of `targetPlanIds` are in one season. */
const schema = z.object({ sourcePlanId: z.string(), targetPlanIds: z.array(z.string()).min(1) });
type BudgetCopyValues = z.infer<typeof schema>;
type BudgetCopy = NonNullable<ReturnType<typeof resolveBudgetCopy>>;

/** Returns `null` when the source plan or every target plan has been deleted. */
function resolveBudgetCopy(state: RecordsState, { sourcePlanId, targetPlanIds }: BudgetCopyValues) {
  const source = selectPlanSummaryById(state, sourcePlanId);
  const targets = targetPlanIds.flatMap((planId) => selectPlanSummaryById(state, planId) ?? []);
  const targetSeasonId = targets[0]?.plan.seasonId;
  if (!source || !targetSeasonId) return null;

  const isSameSeason = source.plan.seasonId === targetSeasonId;
  const inputPriceIds = matchInputPrices(
    selectInputPricesBySeason(state, source.plan.seasonId),
    selectInputPricesBySeason(state, targetSeasonId),
  );
  const costLines = isSameSeason ? source.costLines : relinkCostLines(source.costLines, inputPriceIds);
  const edits = targets.flatMap((target) =>
    buildBudgetCopyEdits({ budget: source.budget, costLines }, target, randomUUID),
  );
  return { source, targets, targetSeasonId, isSameSeason, edits };
}

/** Submitting the form previews the copy, and saves it once confirmed. */
export function useBudgetCopyForm(defaultValues: BudgetCopyValues) {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { saveRecords } = useRecordActions();

  function confirmCopy({ source, targets, targetSeasonId, isSameSeason, edits }: BudgetCopy): Promise<boolean> {
    const state = store.getState();
    const sourceSeasonLabel = selectSeasonById(state, source.plan.seasonId)?.label ?? '';
    const replacedNames = targets.filter((target) => !isBudgetEmpty(target)).map(({ plan }) => plan.fieldName);
    const otherCropCount = targets.filter(({ plan }) => !isSameCrop(plan, source.plan)).length;
    return requestConfirmation({
      title: t('reuse.copyBudget.confirmTitle', { count: targets.length }),
      message: joinDetails(getPlanName(source.plan, t), sourceSeasonLabel),
      confirmLabel: replacedNames.length > 0 ? t('reuse.copyBudget.confirmReplace') : t('reuse.copyBudget.confirm'),
      content: (
        <>
          {replacedNames.length > 0 && (
            <Notice
              tone="warning"
              testID="replaced-budgets"
              title={t('reuse.copyBudget.replacedTitle', { count: replacedNames.length })}
              message={replacedNames.join(', ')}
            />
          )}
          {otherCropCount > 0 && (
            <Notice
              tone="info"
              message={t('reuse.copyBudget.otherCrop', { count: otherCropCount, crop: getCropName(source.plan, t) })}
            />
          )}
          <PortfolioComparison
            current={selectPortfolioBySeason(state, targetSeasonId)}
            preview={previewPortfolio(selectRecordTables(state), targetSeasonId, edits)}
          />
          {!isSameSeason && (
            <Notice tone="info" message={t('reuse.copyBudget.otherSeason', { season: sourceSeasonLabel })} />
          )}
        </>
      ),
    });
  }

  return useEditorForm({
    schema,
    defaultValues,
    async onSave(values, closeEditor) {
      const previewedCopy = resolveBudgetCopy(store.getState(), values);
      if (!previewedCopy || !(await confirmCopy(previewedCopy))) return;
      // Resolved again, so that lines synced during the confirmation are replaced too.
      const copy = resolveBudgetCopy(store.getState(), values);
      if (!copy) return;
      await saveRecords(copy.edits, t('reuse.copyBudget.saved', { count: copy.targets.length }));
      closeEditor();
    },
  });
}
