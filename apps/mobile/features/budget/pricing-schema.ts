import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { CostLine } from '@/api/records';
import type { FieldSchemas } from '@/components/forms/use-field-schemas';
import type { Formatter } from '@/domain/formatter';
import { getPackSize, getPricedPer, needsPackSize, type PricedPer } from '@/domain/pricing-unit';

/** The form value, under the key `pricing`, of UnitField, PricedPerField and PackSizeField. */
export interface PricingValues {
  unit: string;
  pricedPer: PricedPer;
  packSize: string;
}

export function toPricingValues(record: Pick<CostLine, 'unit' | 'packSize'>, formatter: Formatter): PricingValues {
  const unit = record.unit || 'kg';
  const pricedPer = getPricedPer(unit, record.packSize);
  return { unit, pricedPer, packSize: needsPackSize(pricedPer) ? formatter.formatInputValue(record.packSize) : '' };
}

/** Converts PricingValues to `{ unit, packSize }`. The typed pack size is read only when `pricedPer` needs one. */
export function createPricingSchema({ createDecimalSchema }: FieldSchemas) {
  return z
    .custom<PricingValues>()
    .transform(({ unit, pricedPer, packSize }) => ({ unit, packSize: String(getPackSize(pricedPer) ?? packSize) }))
    .pipe(z.object({ unit: z.string(), packSize: createDecimalSchema(limits.CostLine.packSize) }));
}
