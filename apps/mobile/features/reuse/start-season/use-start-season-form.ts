import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { findCostOverLimit } from '@/domain/cost-increase';
import { isSameCrop } from '@/domain/crop';
import { groupPlansByCrop } from '@/domain/crop-changes';
import type { DecimalLimits } from '@/domain/decimal-input';
import { useRecordIdCache } from '@/features/records/use-record-id-cache';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { getDefaultCropChange, useCropChangesSchema, type EditableCropGroup } from '../crop-change-schema';
import { refreshPlanSelection, type PlanSelection, type PlanSelectionValues } from './plan-selection';
import { useSeasonCopy } from './use-season-copy';

export const COST_INCREASE_LIMITS: DecimalLimits = { min: 0, max: 100, maxDecimals: 2 };

function listCropGroups({ planCopies }: PlanSelection): EditableCropGroup[] {
  return groupPlansByCrop(planCopies.map(({ plan }) => plan)).map((group) => ({
    ...group,
    isYieldRequired: planCopies.some(({ plan, template }) => !template && isSameCrop(plan, group)),
  }));
}

/** One form for both steps, so that going back loses no value. `selection` is `null` during the first step. */
export function useStartSeasonForm() {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  const { createOptionalDecimalSchema } = useFieldSchemas();
  const getRecordId = useRecordIdCache();
  const { buildEdits, confirmEdits, saveSeason } = useSeasonCopy(getRecordId);
  const [completedSelection, setCompletedSelection] = useState<PlanSelection | null>(null);
  const sourceSeasonId = completedSelection?.sourceSeason.id;
  const summaries = useScreenSelector((state) => selectPlanSummariesBySeason(state, sourceSeasonId));
  const selection = completedSelection && refreshPlanSelection(completedSelection, summaries);
  const cropGroups = selection ? listCropGroups(selection) : [];

  const { form, saveButtonProps } = useEditorForm({
    schema: z.object({
      planSelection: z.custom<PlanSelectionValues>(),
      costIncreasePercent: createOptionalDecimalSchema(COST_INCREASE_LIMITS),
      cropChanges: useCropChangesSchema(cropGroups),
    }),
    defaultValues: {
      planSelection: { excludedPlanIds: [], cropsByPlanId: {} },
      costIncreasePercent: '',
      cropChanges: [],
    },
    onBack: selection ? () => setCompletedSelection(null) : undefined,
    async onSave(adjustments, closeEditor): Promise<void> {
      if (!selection) return;
      const edits = buildEdits(selection, adjustments);
      // Not part of the schema, which would copy the whole season on every keystroke.
      const cost = findCostOverLimit(edits);
      if (cost) {
        const amounts = { amount: formatRand(cost.amount), max: formatRand(cost.max) };
        form.setError(
          'costIncreasePercent',
          { message: t('reuse.startSeason.costOverLimit', amounts) },
          { shouldFocus: true },
        );
      } else if ((await confirmEdits(selection, edits)) && (await saveSeason(selection, adjustments))) {
        closeEditor();
      }
    },
  });

  function completeSelection(newSelection: PlanSelection) {
    const typedChanges = form.getValues('cropChanges');
    const cropChanges = listCropGroups(newSelection).map(
      (group) => typedChanges.find(({ cropKey }) => cropKey === group.cropKey) ?? getDefaultCropChange(group),
    );
    form.setValue('cropChanges', cropChanges);
    form.clearErrors();
    setCompletedSelection(newSelection);
  }

  return { form, saveButtonProps, getRecordId, selection, cropGroups, completeSelection };
}
