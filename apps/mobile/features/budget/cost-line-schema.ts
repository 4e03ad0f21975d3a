import type { TFunction } from 'i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { FarmInputPrice } from '@/api/records';
import type { FieldSchemas } from '@/components/forms/use-field-schemas';
import { COST_CATEGORIES, type CostLineField, type CostLineInput } from '@/domain/cost-line';
import type { Formatter } from '@/domain/formatter';
import { findByName } from '@/domain/text';
import { getCostLineName } from '@/i18n/labels';
import { createPricingSchema, toPricingValues } from './pricing-schema';

/** The form's `inputPriceId` for a line that does not use the price list. */
export const OWN_PRICE = 'own';

/** Validates and outputs only the values of the chosen `entry`; the form keeps the text typed for the others. */
export function createCostLineSchema(inputPrices: readonly FarmInputPrice[], schemas: FieldSchemas, t: TFunction) {
  const createAmountSchema = (field: CostLineField) => schemas.createOptionalDecimalSchema(limits.CostLine[field]);
  const line = z.object({
    category: z.enum(COST_CATEGORIES),
    label: schemas.createOptionalTextSchema(limits.CostLine.label).transform((label) => label ?? ''),
  });

  const quantityLine = line
    .extend({
      entry: z.literal('qtyPrice'),
      qtyPerHa: createAmountSchema('qtyPerHa'),
      unitPrice: createAmountSchema('unitPrice'),
      pricing: createPricingSchema(schemas),
      inputPriceId: z.string().transform((id) => inputPrices.find((inputPrice) => inputPrice.id === id)?.id ?? null),
      addsToPriceList: z.boolean(),
    })
    .superRefine((values, context) => {
      if (!values.addsToPriceList) return;
      const name = getCostLineName(values, t);
      if (values.unitPrice === null) {
        context.addIssue({ code: 'custom', path: ['unitPrice'], message: t('validation.required') });
      }
      if (findByName(inputPrices, name)) {
        context.addIssue({ code: 'custom', path: ['label'], message: t('budget.line.duplicatePriceName', { name }) });
      }
    });

  return z.discriminatedUnion('entry', [
    line.extend({ entry: z.literal('perHa'), perHa: createAmountSchema('perHa') }),
    quantityLine,
    line.extend({ entry: z.literal('perTonne'), perTonne: createAmountSchema('perTonne') }),
    line.extend({ entry: z.literal('percentOfRevenue'), revenuePercent: createAmountSchema('revenuePercent') }),
    line.extend({
      entry: z.literal('interest'),
      annualInterestPercent: createAmountSchema('annualInterestPercent'),
      interestMonthCount: createAmountSchema('interestMonthCount'),
    }),
  ]);
}

export type CostLineSchema = ReturnType<typeof createCostLineSchema>;
export type CostLineValues = z.input<CostLineSchema>;
export type CostLineOutput = z.output<CostLineSchema>;

export function toCostLineValues(line: CostLineInput, formatter: Formatter): CostLineValues {
  const { formatInputValue } = formatter;
  return {
    category: line.category,
    label: line.label,
    entry: line.entry,
    perHa: formatInputValue(line.perHa),
    qtyPerHa: formatInputValue(line.qtyPerHa),
    unitPrice: formatInputValue(line.unitPrice),
    pricing: toPricingValues(line, formatter),
    inputPriceId: line.inputPriceId ?? OWN_PRICE,
    addsToPriceList: false,
    perTonne: formatInputValue(line.perTonne),
    revenuePercent: formatInputValue(line.revenuePercent),
    annualInterestPercent: formatInputValue(line.annualInterestPercent),
    interestMonthCount: formatInputValue(line.interestMonthCount),
  };
}

export function toCostLine(values: CostLineOutput, { id, budgetId }: CostLineInput): CostLineInput {
  if (values.entry !== 'qtyPrice') return { id, budgetId, ...values };
  const { pricing, addsToPriceList, ...lineValues } = values;
  return { id, budgetId, ...lineValues, ...pricing };
}
