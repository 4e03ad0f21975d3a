import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { findPlanOverYieldLimit, type CropChange, type CropGroup } from '@/domain/crop-changes';
import { useFormatter } from '@/i18n/use-formatter';

export interface EditableCropGroup extends CropGroup {
  /** Set when the plans have no yield to keep. */
  isYieldRequired?: boolean;
}

/** An item of the form value `cropChanges`. Empty text keeps each plan's own value. */
export interface CropChangeValues {
  cropKey: string;
  planPrice: string;
  yieldExpected: string;
  isAverageYield: boolean;
}

export function getDefaultCropChange({ cropKey }: CropGroup): CropChangeValues {
  return { cropKey, planPrice: '', yieldExpected: '', isAverageYield: true };
}

export function useCropChangesSchema(groups: readonly EditableCropGroup[]) {
  const { t } = useTranslation();
  const { formatYield } = useFormatter();
  const { createOptionalDecimalSchema } = useFieldSchemas();

  function describeYieldError(change: CropChange): string | undefined {
    const group = groups.find(({ cropKey }) => cropKey === change.cropKey);
    if (group?.isYieldRequired && change.yieldExpected === null) return t('reuse.cropChanges.newCrop');
    const plan = group && findPlanOverYieldLimit(group, change);
    if (!plan) return undefined;
    return t('reuse.cropChanges.yieldOverLimit', {
      field: plan.fieldName,
      value: formatYield(plan.yieldExpected),
      max: formatYield(limits.CropPlan.yieldExpected.max),
    });
  }

  return z
    .object({
      cropKey: z.string(),
      planPrice: createOptionalDecimalSchema(limits.CropPlan.planPrice),
      yieldExpected: createOptionalDecimalSchema(limits.CropPlan.yieldExpected),
      isAverageYield: z.boolean(),
    })
    .transform((change, context): CropChange => {
      const message = describeYieldError(change);
      if (message) context.addIssue({ code: 'custom', path: ['yieldExpected'], message });
      return change;
    })
    .array();
}
