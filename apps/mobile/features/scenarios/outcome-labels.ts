import type { TFunction } from 'i18next';
import type { Formatter } from '@/domain/formatter';
import type { ScenarioTotals } from '@/domain/plan-totals';
import { joinDetails } from '@/i18n/labels';

type Shortfall = Pick<ScenarioTotals, 'hasShortfall' | 'shortfallTonnes' | 'profitAfterBuyOut'>;

/** "100.0 t short on contracts · −R246 000.00 after buy-out", or `null` without a shortfall. */
export function describeShortfall(shortfall: Shortfall, t: TFunction, formatter: Formatter): string | null {
  const { hasShortfall, shortfallTonnes, profitAfterBuyOut } = shortfall;
  if (!hasShortfall) return null;
  return joinDetails(
    t('scenarios.shortfall.tonnes', { tonnes: formatter.formatTonnes(shortfallTonnes) }),
    profitAfterBuyOut && t('scenarios.shortfall.afterBuyOut', { profit: formatter.formatRand(profitAfterBuyOut) }),
  );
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
