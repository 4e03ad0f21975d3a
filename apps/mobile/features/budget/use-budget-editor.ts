import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { Budget } from '@/api/records';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { buildBudgetEdit } from '@/domain/budget-copy';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculateProjection, type Projection } from '@/domain/projection';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useFormatter } from '@/i18n/use-formatter';

type BudgetMode = Budget['mode'];
export type BudgetEditor = ReturnType<typeof useBudgetEditor>;

function projectMode(summary: PlanSummary, mode: BudgetMode): Projection {
  if (summary.budget?.mode === mode) return summary.projection;
  return calculateProjection({ ...summary, budget: { ...summary.budget, mode } });
}

/** The Budget tab's state: the mode on screen, which can differ from the stored one, and the combined amount's form. */
export function useBudgetEditor(summary: PlanSummary) {
  const { t } = useTranslation();
  const { formatInputValue, formatRandPerHectare } = useFormatter();
  const { createOptionalDecimalSchema } = useFieldSchemas();
  const { saveRecords, saveRecordsInBackground } = useRecordActions();
  const { plan, budget } = summary;

  // The override ends with the next write to the budget, such as a copy from another plan.
  const [override, setOverride] = useState<{ mode: BudgetMode; budgetUpdatedAt?: string }>();
  const mode =
    override && override.budgetUpdatedAt === budget?.updatedAt ? override.mode : (budget?.mode ?? 'combined');

  const { form, ...editorForm } = useEditorForm({
    schema: z.object({ combinedPerHa: createOptionalDecimalSchema(limits.Budget.combinedPerHa) }),
    defaultValues: { combinedPerHa: formatInputValue(budget?.combinedPerHa) },
    async onSave({ combinedPerHa }): Promise<void> {
      await saveRecords([buildBudgetEdit(plan.id, { mode: 'combined', combinedPerHa })], t('budget.saved'));
      Keyboard.dismiss();
      form.reset({ combinedPerHa: formatInputValue(combinedPerHa) });
    },
  });

  const { reset } = form;
  const hasUnsavedAmount = form.formState.isDirty;
  const storedText = formatInputValue(budget?.combinedPerHa);
  useEffect(() => {
    if (!hasUnsavedAmount) reset({ combinedPerHa: storedText });
  }, [reset, hasUnsavedAmount, storedText]);

  function showMode(shownMode: BudgetMode): void {
    setOverride({ mode: shownMode, budgetUpdatedAt: budget?.updatedAt });
  }

  /** Stores `newMode` only if it is complete, so that viewing an empty mode never removes the plan's profit. */
  function switchMode(newMode: BudgetMode): void {
    showMode(newMode);
    const { isBudgetComplete, costPerHa } = projectMode(summary, newMode);
    if (newMode === budget?.mode || !isBudgetComplete) return;
    const message = t('budget.modeChanged', { amount: formatRandPerHectare(costPerHa) });
    saveRecordsInBackground([buildBudgetEdit(plan.id, { ...budget, mode: newMode })], message);
  }

  return { ...editorForm, mode, projection: projectMode(summary, mode), hasUnsavedAmount, showMode, switchMode };
}
