import type { TFunction } from 'i18next';
import type { Formatter } from '@/domain/formatter';
import type { ScenarioTotals } from '@/domain/plan-totals';
import { joinDetails } from '@/i18n/labels';

type Shortfall = Pick<ScenarioTotals, 'hasShortfall' | 'shortfallTonnes' | 'profitAfterBuyOut'>;

/** One line for the missing tonnes and one for the profit after buy-out, or `null` without a shortfall. */
export function describeShortfall(shortfall: Shortfall, t: TFunction, formatter: Formatter): string | null {
  const { hasShortfall, shortfallTonnes, profitAfterBuyOut } = shortfall;
  if (!hasShortfall) return null;
  const tonnesText = t('scenarios.shortfall.tonnes', { tonnes: formatter.formatTonnes(shortfallTonnes) });
  if (!profitAfterBuyOut) return tonnesText;
  return `${tonnesText}\n${t('scenarios.buyOut.profit')}: ${formatter.formatRand(profitAfterBuyOut)}`;
}

/** Explains a `null` profit that is caused by tonnes without a plan price. */
export function describeUnpricedTonnes({ unpricedTonnes }: ScenarioTotals, t: TFunction, formatter: Formatter) {
  return unpricedTonnes.gt(0)
    ? t('scenarios.unpricedTonnes', { tonnes: formatter.formatTonnes(unpricedTonnes) })
    : null;
}

/** "Before overheads · excludes 1 incomplete plan" */
export function describeProfitScope(incompletePlanCount: number, t: TFunction): string {
  return joinDetails(
    t('dashboard.beforeOverheads'),
    incompletePlanCount > 0 && t('dashboard.excludedPlans', { count: incompletePlanCount }),
  );
}
