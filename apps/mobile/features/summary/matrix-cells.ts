import type { TFunction } from 'i18next';
import { getProfitColor } from '@/components/profit-color';
import type { Formatter } from '@/domain/formatter';
import type { PlanTotals } from '@/domain/plan-totals';
import type { ColorName } from '@/theme/colors';

export const MATRIX_ROWS = [
  { name: 'hectares', labelKey: 'terms.figures.hectares' },
  { name: 'cost', labelKey: 'summary.cost' },
  { name: 'expected', labelKey: 'terms.scenarios.expected' },
  { name: 'marketed', labelKey: 'terms.figures.marketed' },
  { name: 'profit', labelKey: 'terms.figures.profit' },
  { name: 'profitPerHa', labelKey: 'terms.figures.profitPerHectare' },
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
  const { profit, profitPerHa, planCount, incompletePlanCount } = totals;
  const color = isTotal ? 'onPrimaryContainer' : 'onSurface';
  const shortfallWarning = t('scenarios.shortfall.briefTonnes', { tonnes: formatTonnes(totals.shortfallTonnes) });
  const incompleteWarning = profit
    ? t('summary.countedPlans', { completeCount: planCount - incompletePlanCount, planCount })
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
