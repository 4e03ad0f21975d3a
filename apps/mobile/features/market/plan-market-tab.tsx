import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CropPlan } from '@/api/records';
import { RowCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import type { PlanSummary } from '@/domain/plan-summary';
import { findHarvestQuote } from '@/domain/quote';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectSeasonById } from '@/store/selectors/seasons';
import { PlanPriceForm } from './plan-price-form';
import { usePocketPrice } from './use-pocket-price';
import { useQuotes } from './use-quotes';

export function PlanMarketTab({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { plan } = summary;
  const feed = useQuotes(useIsFocused());
  const season = useScreenSelector((state) => selectSeasonById(state, plan.seasonId));
  const defaultContractMonth = season && findHarvestQuote(feed.quotes, plan.crop, season)?.contractMonth;
  const calculation = usePocketPrice({ feed, crop: plan, defaultContractMonth, defaultSilo: plan });
  return (
    <PlanPriceForm calculation={calculation} summary={summary}>
      <PlanPriceCard plan={plan} />
      <SectionHeader
        title={t('market.quotes.source')}
        action={{ label: t('market.quotes.refresh'), onPress: feed.refreshQuotes }}
      />
    </PlanPriceForm>
  );
}

/** The saved price, with its source and date. */
function PlanPriceCard({ plan }: { plan: CropPlan }) {
  const { t } = useTranslation();
  const { formatRandPerTonne, formatMonth, formatDate } = useFormatter();
  const { planPrice, planPriceSource, planPriceContractMonth, planPriceSetAt } = plan;

  function describeSource(): string {
    if (planPriceSource === 'manual') return t('market.plan.sourceManual');
    if (!planPriceContractMonth) return t('market.plan.sourceMarket');
    return t('market.plan.sourceQuote', { month: formatMonth(planPriceContractMonth) });
  }

  return (
    <RowCard testID="plan-price-card">
      <ListRow
        title={t('terms.figures.planPrice')}
        subtitle={
          planPrice == null
            ? t('market.plan.noPrice')
            : joinDetails(describeSource(), planPriceSetAt && formatDate(planPriceSetAt))
        }
        value={formatRandPerTonne(planPrice)}
        valueVariant="title"
      />
    </RowCard>
  );
}
