import { limits } from '@/api/generated/limits';
import type { RecordEdit, RecordType } from '@/api/records';
import { adjustByPercent, roundHalfAwayFromZero } from './decimal';
import type { DecimalLimits } from './decimal-input';

export interface CostAmount extends DecimalLimits {
  fieldName: string;
  amount: number;
}

const { perHa, unitPrice, perTonne } = limits.CostLine;

/** The fields that hold a cost in rand. Quantities, percentages and interest rates are not costs. */
const COST_FIELD_LIMITS: Partial<Record<RecordType, Record<string, DecimalLimits>>> = {
  budget: { combinedPerHa: limits.Budget.combinedPerHa },
  costLine: { perHa, unitPrice, perTonne },
  farmInputPrice: { price: limits.FarmInputPrice.price },
  overheadCost: { amount: limits.OverheadCost.amount },
};

function listCostAmounts({ recordType, record }: RecordEdit): CostAmount[] {
  return Object.entries(record).flatMap(([fieldName, amount]) => {
    const fieldLimits = COST_FIELD_LIMITS[recordType]?.[fieldName];
    return fieldLimits && typeof amount === 'number' ? { ...fieldLimits, fieldName, amount } : [];
  });
}

/** Raises each cost of `edit` by `increasePercent`, rounded to its stored decimals. */
export function increaseCosts<Edit extends RecordEdit>(edit: Edit, increasePercent: number): Edit {
  const increasedEntries = listCostAmounts(edit).map(({ fieldName, amount, maxDecimals }) => [
    fieldName,
    roundHalfAwayFromZero(adjustByPercent(amount, increasePercent), maxDecimals).toNumber(),
  ]);
  return { ...edit, record: { ...edit.record, ...Object.fromEntries(increasedEntries) } };
}

/** Returns a cost that the server would reject. */
export function findCostOverLimit(edits: readonly RecordEdit[]): CostAmount | undefined {
  return edits.flatMap(listCostAmounts).find(({ amount, max }) => amount > max);
}
