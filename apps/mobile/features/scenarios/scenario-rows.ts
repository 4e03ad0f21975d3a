import type Big from 'big.js';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/domain/formatter';
import type { Projection } from '@/domain/projection';

type FigureName = { [Name in keyof Projection]: Projection[Name] extends Big | null ? Name : never }[keyof Projection];

interface ScenarioRow {
  figure: FigureName;
  label: string;
  formatValue: (value: Big | null) => string;
  isHidden?: boolean;
}

export function listScenarioRows(projections: Projection[], t: TFunction, formatter: Formatter): ScenarioRow[] {
  const { formatRand, formatTonnes, formatRandPerTonne, formatYield } = formatter;
  const hasShortfall = projections.some((projection) => projection.hasShortfall);
  const isPartlyPriced = projections.some(({ revenue, contractedRevenue }) => !revenue && contractedRevenue.gt(0));
  const isBudgetComplete = projections.every((projection) => projection.isBudgetComplete);
  const rows: ScenarioRow[] = [
    { figure: 'profit', label: t('scenarios.profitBeforeOverheads'), formatValue: formatRand },
    {
      figure: 'shortfallTonnes',
      label: t('scenarios.shortfall.label'),
      formatValue: formatTonnes,
      isHidden: !hasShortfall,
    },
    { figure: 'buyOutCost', label: t('scenarios.buyOut.cost'), formatValue: formatRand, isHidden: !hasShortfall },
    {
      figure: 'profitAfterBuyOut',
      label: t('scenarios.buyOut.profit'),
      formatValue: formatRand,
      isHidden: !hasShortfall,
    },
    { figure: 'profitPerHa', label: t('scenarios.profitPerHectare'), formatValue: formatRand },
    { figure: 'productionTonnes', label: t('terms.figures.tonnes'), formatValue: formatTonnes },
    { figure: 'revenue', label: t('terms.figures.revenue'), formatValue: formatRand },
    {
      figure: 'contractedRevenue',
      label: t('scenarios.contractedRevenue'),
      formatValue: formatRand,
      isHidden: !isPartlyPriced,
    },
    {
      figure: 'totalCost',
      label: isBudgetComplete ? t('terms.figures.directCosts') : t('scenarios.costsSoFar'),
      formatValue: formatRand,
    },
    { figure: 'breakEvenPrice', label: t('terms.figures.breakEvenPrice'), formatValue: formatRandPerTonne },
    { figure: 'breakEvenYield', label: t('terms.figures.breakEvenYield'), formatValue: formatYield },
  ];
  return rows.filter(({ isHidden }) => !isHidden);
}
