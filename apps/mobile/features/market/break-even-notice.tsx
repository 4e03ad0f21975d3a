import type Big from 'big.js';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { calculateBreakEvenMargin, isCostCoveredAtPrice } from '@/domain/marketing';
import type { Projection } from '@/domain/projection';
import { useFormatter } from '@/i18n/use-formatter';

/** Says whether `pocketPrice` covers the plan's direct costs. */
export function BreakEvenNotice({ pocketPrice, projection }: { pocketPrice: Big; projection: Projection }) {
  const { t } = useTranslation();
  const { formatRandPerTonne, formatTonnes } = useFormatter();
  const { breakEvenPrice, requiredUnsoldPrice, unsoldTonnes } = projection;
  if (!projection.isBudgetComplete) return <Notice tone="info" message={t('market.plan.noBreakEven')} />;
  if (!breakEvenPrice) return null;

  const margin = calculateBreakEvenMargin(pocketPrice, breakEvenPrice);
  const isBelowBreakEven = margin.lt(0);
  const marginTone = isBelowBreakEven ? 'error' : 'primary';
  // Contracts can cover the costs below break-even, or leave a loss above it.
  const tone = isCostCoveredAtPrice(pocketPrice, projection) === isBelowBreakEven ? 'warning' : marginTone;

  function describeMargin(): string {
    if (margin.eq(0)) return t('market.plan.atBreakEven');
    const amount = formatRandPerTonne(margin.abs());
    return isBelowBreakEven ? t('market.plan.belowBreakEven', { amount }) : t('market.plan.aboveBreakEven', { amount });
  }

  function describeCostCoverage(): string {
    if (projection.isCostCoveredByContracts) return t('market.plan.coveredByContracts');
    if (unsoldTonnes.eq(0)) return t('market.plan.soldBelowCosts');
    if (requiredUnsoldPrice) {
      const price = formatRandPerTonne(requiredUnsoldPrice);
      return t('market.plan.requiredUnsoldPrice', { tonnes: formatTonnes(unsoldTonnes), price });
    }
    return isBelowBreakEven ? t('market.plan.missesCosts') : t('market.plan.coversCosts');
  }

  return <Notice tone={tone} icon={Scale} title={describeMargin()} message={describeCostCoverage()} />;
}
