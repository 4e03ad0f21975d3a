import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { GradientFigures, ProfitGradientCard } from '@/components/profit-gradient-card';
import type { Portfolio } from '@/domain/portfolio';
import { describeShortfall } from '@/features/scenarios/outcome-labels';
import { useFormatter } from '@/i18n/use-formatter';

function describeExcludedPlans({ profit, incompletePlanCount }: Portfolio, t: TFunction): string | undefined {
  if (profit === null) return t('overheads.noCompletePlan');
  return incompletePlanCount > 0 ? t('overheads.excludedPlans', { count: incompletePlanCount }) : undefined;
}

export function OverheadTotalsCard({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatRand } = formatter;
  const { profit, overheadTotal, profitAfterOverheads } = portfolio;
  const shortfall = describeShortfall(portfolio, t, formatter);
  return (
    <ProfitGradientCard
      label={t('dashboard.profitAfterOverheads')}
      profit={profitAfterOverheads}
      caption={describeExcludedPlans(portfolio, t)}
      testID="overheads-net-profit"
    >
      <GradientFigures
        figures={[
          { label: t('terms.figures.projectedProfit'), value: formatRand(profit), testID: 'profit-before-overheads' },
          { label: t('overheads.title'), value: formatRand(overheadTotal), testID: 'overhead-total' },
        ]}
      />
      {shortfall && <Notice tone="warning" title={t('dashboard.beforeOverheads')} message={shortfall} />}
    </ProfitGradientCard>
  );
}
