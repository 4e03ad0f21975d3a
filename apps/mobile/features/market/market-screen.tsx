import { isToday } from 'date-fns/isToday';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page/page';
import { SegmentedControl } from '@/components/segmented-control';
import { ContractsView } from '@/features/contracts/contracts-view';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { PricesView } from './prices-view';
import { useQuotes } from './use-quotes';

const VIEWS = ['prices', 'contracts'] as const;

export function MarketScreen() {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const { view: viewParam, cropKey } = useLocalSearchParams<{ view?: string; cropKey?: string }>();
  const view = VIEWS.find((name) => name === viewParam) ?? 'prices';
  const isPricesView = view === 'prices';
  const season = useScreenSelector(selectActiveSeason);
  const feed = useQuotes(useIsFocused() && isPricesView);

  const addContract = () => router.navigate({ pathname: '/contract-editor', params: { cropKey } });

  function describeFeed(): string {
    const { quotes, hasSamples, fetchedAt, isRefreshing } = feed;
    const source = hasSamples ? t('market.quotes.sampleSource') : t('market.quotes.source');
    if (isRefreshing) return joinDetails(source, t('market.quotes.updating'));
    if (fetchedAt === null || quotes.length === 0) return source;
    const time = isToday(fetchedAt) ? formatTime(fetchedAt) : formatDateTime(fetchedAt);
    return joinDetails(source, t('market.quotes.updated', { time }));
  }

  const seasonName = season ? t('contracts.season', { label: season.label }) : t('contracts.noSeason');
  return (
    <Page
      isRoot
      tone="warning"
      title={t('market.title')}
      subtitle={isPricesView ? describeFeed() : seasonName}
      actions={
        isPricesView ? (
          <IconButton icon={RefreshCw} label={t('market.quotes.refresh')} onPress={feed.refreshQuotes} />
        ) : (
          <IconButton icon={Plus} label={t('contracts.add')} onPress={addContract} />
        )
      }
      headerContent={
        <SegmentedControl
          hasEqualSegments
          label={t('market.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`market.views.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
    >
      {isPricesView ? (
        <PricesView feed={feed} />
      ) : (
        <ContractsView
          seasonId={season?.id}
          cropKey={cropKey}
          onCropChange={(value) => router.setParams({ cropKey: value })}
          onAdd={addContract}
        />
      )}
    </Page>
  );
}
