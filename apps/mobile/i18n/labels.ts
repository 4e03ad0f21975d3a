import type { TFunction } from 'i18next';
import type { CostLine, CropPlan } from '@/api/records';
import type { MissingInput } from '@/domain/budget';
import type { CategoryCost } from '@/domain/cost-breakdown';
import type { CostLineInput } from '@/domain/cost-line';
import type { CropIdentity } from '@/domain/crop';
import type { Formatter } from '@/domain/formatter';
import { getPricedPer, isCostUnit } from '@/domain/pricing-unit';

export function getCropName({ crop, cropLabel }: CropIdentity, t: TFunction): string {
  return (crop === 'other' && cropLabel) || t(`terms.crops.${crop}`);
}

/** "White maize · Damland" */
export function getPlanName(plan: CropIdentity & Pick<CropPlan, 'fieldName'>, t: TFunction): string {
  return joinDetails(getCropName(plan, t), plan.fieldName);
}

export function getCostLineName({ category, label }: Pick<CostLine, 'category' | 'label'>, t: TFunction): string {
  return label || t(`terms.costCategories.${category}`);
}

export function getCategoryCostName(
  { category, label }: Pick<CategoryCost, 'category' | 'label'>,
  t: TFunction,
): string {
  return category === 'combined' ? t('dashboard.costs.combined') : getCostLineName({ category, label: label ?? '' }, t);
}

export function getUnitName(unit: string | null | undefined, t: TFunction): string {
  return isCostUnit(unit) ? t(`terms.units.${unit}`) : unit || t('terms.units.unit');
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "R12 400.00/t" or "R5 000.00/60 000 kernels" */
export function describeUnitPrice(
  { unit, unitPrice, packSize }: Pick<CostLine, 'unit' | 'unitPrice' | 'packSize'>,
  t: TFunction,
  formatter: Formatter,
): string {
  const price = formatter.formatUnitPrice(unitPrice);
  if (getPricedPer(unit, packSize) === 'tonne') return `${price}/${t('terms.units.t')}`;
  const packPrefix = (packSize ?? 1) === 1 ? '' : `${formatter.formatDecimal(packSize)}\u00a0`;
  return `${price}/${packPrefix}${getUnitName(unit, t)}`;
}

/** Returns how a line is calculated, such as "500 kg/ha × R12 400.00/t", or `null` for a plain amount per hectare. */
export function describeCostFormula(line: CostLineInput, t: TFunction, formatter: Formatter): string | null {
  const { formatDecimal } = formatter;
  switch (line.entry) {
    case 'perHa':
      return null;
    case 'qtyPrice':
      return t('terms.costFormulas.qtyPrice', {
        quantity: formatDecimal(line.qtyPerHa),
        unit: getUnitName(line.unit, t),
        price: describeUnitPrice(line, t, formatter),
      });
    case 'perTonne':
      return t('terms.costFormulas.perTonne', { rate: formatter.formatRandPerTonne(line.perTonne) });
    case 'percentOfRevenue':
      return t('terms.costFormulas.percentOfRevenue', { percent: formatDecimal(line.revenuePercent) });
    case 'interest':
      return t('terms.costFormulas.interest', {
        count: line.interestMonthCount ?? 0,
        percent: formatDecimal(line.annualInterestPercent),
        months: formatDecimal(line.interestMonthCount),
      });
  }
}

/** "Fertiliser needs a unit price" */
export function describeMissingInput(missingInput: MissingInput, t: TFunction): string {
  if (missingInput.kind !== 'costLineValues') return t(`terms.missingInputs.${missingInput.kind}`);
  return t('terms.missingInputs.costLineValues', {
    name: getCostLineName(missingInput.costLine, t),
    values: missingInput.fields.map((field) => t(`terms.costLineValues.${field}`)).join(` ${t('common.and')} `),
  });
}
