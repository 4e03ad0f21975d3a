import type { TFunction } from 'i18next';
import { getProfitColor } from '@/components/profit-color';
import type { Formatter } from '@/domain/formatter';
import type { PlanTotals } from '@/domain/plan-totals';
import type { ColorName } from '@/theme/colors';

/** Labels and columns scroll separately, so each row has a fixed height, given at a font scale of 1. */
export const HEADER_HEIGHT = 68;
export const MATRIX_ROWS = [
  { name: 'hectares', labelKey: 'terms.figures.hectares', height: 38 },
  { name: 'cost', labelKey: 'summary.cost', height: 38 },
  { name: 'expected', labelKey: 'terms.scenarios.expected', height: 38 },
  { name: 'marketed', labelKey: 'terms.figures.marketed', height: 42 },
  { name: 'profit', labelKey: 'terms.figures.profit', height: 60 },
  { name: 'profitPerHa', labelKey: 'terms.figures.profitPerHectare', height: 42 },
] as const;

interface MatrixCell {
  text: string;
  color: ColorName;
  warning?: string;
}

type MatrixCells = Record<(typeof MATRIX_ROWS)[number]['name'], MatrixCell>;

export function buildMatrixCells(
  totals: PlanTotals,
  isTotal: boolean,
  t: TFunction,
  formatter: Formatter,
): MatrixCells {
  const { formatDecimal, formatRand, formatTonnes } = formatter;
  const { profit, profitPerHa, incompletePlanCount } = totals;
  const color = isTotal ? 'onPrimaryContainer' : 'onSurface';
  const shortfallWarning = t('scenarios.shortfall.briefTonnes', { tonnes: formatTonnes(totals.shortfallTonnes) });
  const incompleteWarning = isTotal
    ? t('dashboard.excludedPlans', { count: incompletePlanCount })
    : t('summary.incomplete');
  return {
    hectares: { text: formatDecimal(totals.hectares), color },
    cost: { text: formatRand(totals.totalCost), color },
    expected: { text: formatTonnes(totals.productionTonnes), color },
    marketed: {
      text: formatTonnes(totals.marketedTonnes),
      color,
      warning: totals.hasShortfall ? shortfallWarning : undefined,
    },
    profit: {
      text: formatRand(profit),
      color: getProfitColor(profit, color),
      warning: incompletePlanCount > 0 ? incompleteWarning : undefined,
    },
    profitPerHa: { text: formatRand(profitPerHa), color: getProfitColor(profitPerHa, color) },
  };
}
