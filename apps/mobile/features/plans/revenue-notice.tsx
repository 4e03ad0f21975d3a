import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { PlanSummary } from '@/domain/plan-summary';
import { describeShortfall } from '@/features/scenarios/outcome-labels';
import { useFormatter } from '@/i18n/use-formatter';
import { openPlanEditor } from './plan-routes';

/** Warns of contracted tonnes beyond the harvest, or of unsold tonnes without a price. */
export function RevenueNotice({ summary: { plan, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shortfall = describeShortfall(projection, t, formatter);
  if (shortfall) {
    return (
      <Notice
        tone="error"
        title={t('terms.figures.overMarketed')}
        message={shortfall}
        onPress={() => router.setParams({ tab: 'contracts' })}
      />
    );
  }
  if (projection.revenue) return null;

  const tonnes = formatter.formatTonnes(projection.unsoldTonnes);
  const message = projection.marketedTonnes.gt(0)
    ? t('plans.detail.needsPriceWithContracts', { tonnes, revenue: formatter.formatRand(projection.contractedRevenue) })
    : t('plans.detail.needsPrice', { tonnes });
  return <Notice tone="warning" message={message} onPress={() => openPlanEditor(plan.id)} />;
}
