import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import type { PlanSummary } from '@/domain/plan-summary';
import { findHarvestQuote } from '@/domain/quote';
import { PlanPriceRow } from '@/features/plans/plan-price-row';
import { useScreenSelector } from '@/features/records/use-screen-selector';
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
      <RowCard testID="plan-price-card">
        <PlanPriceRow plan={plan} valueVariant="title" />
      </RowCard>
      <SectionHeader
        title={feed.hasSamples ? t('market.quotes.sampleSource') : t('market.quotes.source')}
        action={{ label: t('market.quotes.refresh'), onPress: feed.refreshQuotes }}
      />
    </PlanPriceForm>
  );
}
