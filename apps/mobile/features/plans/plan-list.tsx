import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { SearchInput } from '@/components/forms/search-input';
import { PageList, PageScrollView } from '@/components/page/page-content';
import { getCropKey } from '@/domain/crop';
import type { PlanSummary } from '@/domain/plan-summary';
import { normaliseLabel } from '@/domain/text';
import { ALL_CROPS, CropFilter } from '@/features/crops/crop-filter';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { getPlanName } from '@/i18n/labels';
import { selectHasPlans } from '@/store/selectors/plans';
import { PlanCard } from './plan-card';

export function EmptyPlanList() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const hasOtherSeasonPlans = useScreenSelector(selectHasPlans);
  const startSeasonAction = { label: t('plans.list.startSeason'), onPress: () => router.navigate('/start-season') };
  return (
    <PageScrollView onRefresh={syncNow}>
      <EmptyState
        icon={Sprout}
        title={t('plans.list.emptyTitle')}
        message={t('plans.list.emptyMessage')}
        action={{ label: t('plans.list.add'), icon: Plus, onPress: () => router.navigate('/plan-editor') }}
        secondaryAction={hasOtherSeasonPlans ? startSeasonAction : undefined}
      />
    </PageScrollView>
  );
}

export function PlanList({ summaries }: { summaries: PlanSummary[] }) {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const [query, setQuery] = useState('');
  const [selectedCropKey, setSelectedCropKey] = useState(ALL_CROPS);

  const planByCropKey = new Map(summaries.map(({ plan }) => [getCropKey(plan), plan]));
  // The selected crop's last plan can be deleted, or the season changed.
  const cropKey = planByCropKey.has(selectedCropKey) ? selectedCropKey : ALL_CROPS;
  const queryWords = normaliseLabel(query).split(/\s+/).filter(Boolean);
  const matches = summaries.filter(
    ({ plan, farm }) =>
      (cropKey === ALL_CROPS || getCropKey(plan) === cropKey) &&
      queryWords.every((word) => normaliseLabel(`${getPlanName(plan, t)} ${farm.name}`).includes(word)),
  );

  function clearFilters() {
    setQuery('');
    setSelectedCropKey(ALL_CROPS);
  }

  return (
    <PageList
      data={matches}
      keyExtractor={({ plan }) => plan.id}
      renderItem={({ item }) => <PlanCard summary={item} />}
      onRefresh={syncNow}
      header={
        <>
          <SearchInput label={t('plans.list.search')} value={query} onChangeText={setQuery} />
          <CropFilter crops={[...planByCropKey.values()]} value={cropKey} onChange={setSelectedCropKey} />
        </>
      }
      footer={
        matches.length === 0 && (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('plans.list.noResultsTitle')}
            message={t('plans.list.noResultsMessage')}
            action={{ label: t('common.clearFilters'), onPress: clearFilters }}
          />
        )
      }
    />
  );
}
