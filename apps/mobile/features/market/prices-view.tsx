import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PageScrollView } from '@/components/page/page-content';
import { SkeletonCards } from '@/components/skeleton';
import { Text } from '@/components/text';
import { groupQuotesByCommodity } from '@/domain/marketing';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectPlansBySeason } from '@/store/selectors/plans';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { CommodityCard } from './commodity-card';
import { QuoteStatusNotice, SampleNotice } from './quote-notices';
import type { QuoteFeed } from './use-quotes';

export function PricesView({ feed }: { feed: QuoteFeed }) {
  const { t } = useTranslation();
  const season = useScreenSelector(selectActiveSeason);
  const plans = useScreenSelector((state) => selectPlansBySeason(state, season?.id));
  const { quotes, status, refreshQuotes } = feed;
  const plannedCrops = plans.map(({ crop }) => crop);
  const typePriceAction = {
    label: t('market.quotes.typePrice'),
    icon: Calculator,
    onPress: () => router.navigate({ pathname: '/pocket-price', params: { commodity: plannedCrops[0] } }),
  };

  return (
    <PageScrollView onRefresh={refreshQuotes}>
      {status === 'loading' && <SkeletonCards />}
      {status === 'offlineEmpty' && (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('market.quotes.offlineEmpty')}
          message={t('market.quotes.typeInstead')}
          action={{ label: t('common.retry'), icon: RefreshCw, onPress: refreshQuotes }}
          secondaryAction={typePriceAction}
        />
      )}
      {status === 'unpublished' && (
        <EmptyState
          icon={ChartLine}
          tone="warning"
          title={t('market.quotes.unpublished')}
          message={t('market.quotes.typeInstead')}
          action={typePriceAction}
        />
      )}
      {quotes.length > 0 && (
        <>
          <QuoteStatusNotice feed={feed} />
          {feed.hasSamples && <SampleNotice />}
          {groupQuotesByCommodity(quotes, plannedCrops).map((group) => (
            <CommodityCard key={group.commodity} group={group} season={season} />
          ))}
          <Button {...typePriceAction} variant="text" />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('market.quotes.footnote')}
          </Text>
        </>
      )}
    </PageScrollView>
  );
}
