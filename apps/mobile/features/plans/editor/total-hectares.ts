import { limits } from '@/api/generated/limits';
import type { Field } from '@/api/records';
import { sumBy } from '@/domain/decimal';
import { parseValidDecimal } from '@/domain/decimal-input';
import type { PlanFormValues } from './plan-form-schema';

/** Returns the hectares of all the plans that the form would save, or `null` while the typed value is invalid. */
export function getTotalHectares(values: PlanFormValues['field'], fields: readonly Field[]): number | null {
  if (values.mode !== 'multiple') return parseValidDecimal(values.hectares, limits.CropPlan.hectares);
  return sumBy(fields, ({ id, hectares }) => (values.ids.includes(id) ? hectares : null)).toNumber();
}
