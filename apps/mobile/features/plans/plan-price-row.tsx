import { useTranslation } from 'react-i18next';
import type { CropPlan } from '@/api/records';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';

/** The saved price, with its source and date. */
export function PlanPriceRow({ plan, valueVariant }: { plan: CropPlan } & Pick<ListRowProps, 'valueVariant'>) {
  const { t } = useTranslation();
  const { formatRandPerTonne, formatMonth, formatDate } = useFormatter();

  function describeSource(): string {
    if (plan.planPrice == null) return t('plans.detail.noPrice');
    if (plan.planPriceSource === 'manual') return t('plans.detail.manualPrice');
    if (!plan.planPriceContractMonth) return t('plans.detail.marketPrice');
    return t('plans.detail.marketMonthPrice', { month: formatMonth(plan.planPriceContractMonth) });
  }

  return (
    <ListRow
      title={t('terms.figures.planPrice')}
      subtitle={joinDetails(describeSource(), plan.planPriceSetAt && formatDate(plan.planPriceSetAt))}
      value={formatRandPerTonne(plan.planPrice)}
      valueVariant={valueVariant}
    />
  );
}
