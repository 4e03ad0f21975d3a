import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { buildProfitRow, ComparisonTable, type ComparisonRow } from '@/components/comparison-table';
import { Notice } from '@/components/notice';
import type { Portfolio } from '@/domain/portfolio';
import { useFormatter } from '@/i18n/use-formatter';

interface PortfolioComparisonProps {
  current: Portfolio;
  preview: Portfolio;
  /** Shown below the season's totals. */
  detailRows?: ComparisonRow[];
}

/** A season's costs and profit before and after a change, with the rows that qualify that profit. */
export function PortfolioComparison({ current, preview, detailRows = [] }: PortfolioComparisonProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatRand, formatDecimal, formatTonnes } = formatter;

  function buildRow(label: string, formatValue: (portfolio: Portfolio) => string): ComparisonRow {
    return { label, currentValue: formatValue(current), newValue: formatValue(preview) };
  }

  const rows = [buildProfitRow(t('reuse.comparison.seasonProfit'), current.profit, preview.profit, formatter)];
  if (preview.hasOverheads) {
    const label = t('reuse.comparison.afterOverheads');
    rows.push(buildProfitRow(label, current.profitAfterOverheads, preview.profitAfterOverheads, formatter));
  }
  if (current.incompletePlanCount > 0 || preview.incompletePlanCount > 0) {
    rows.push(buildRow(t('reuse.comparison.incompletePlans'), (totals) => formatDecimal(totals.incompletePlanCount)));
  }
  if (current.hasShortfall || preview.hasShortfall) {
    rows.push(buildRow(t('reuse.comparison.shortfall'), ({ shortfallTonnes }) => formatTonnes(shortfallTonnes)));
  }
  const costRow = buildRow(t('terms.figures.directCosts'), ({ totalCost }) => formatRand(totalCost));
  return (
    <>
      <ProfitDifference current={current} preview={preview} />
      <ComparisonTable rows={[...rows, costRow, ...detailRows]} />
    </>
  );
}

/** Renders nothing when the two profits exclude a different number of plans, since their difference would mislead. */
function ProfitDifference({ current, preview }: PortfolioComparisonProps) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  const difference = current.profit && preview.profit?.minus(current.profit);
  if (!difference || difference.eq(0) || current.incompletePlanCount !== preview.incompletePlanCount) return null;
  const amount = formatRand(difference.abs());
  return difference.gt(0) ? (
    <Notice tone="primary" icon={TrendingUp} message={t('reuse.comparison.profitIncrease', { amount })} />
  ) : (
    <Notice tone="warning" icon={TrendingDown} message={t('reuse.comparison.profitDecrease', { amount })} />
  );
}
