import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '@/components/disclaimer';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page/page';
import { PageList, PageScrollView } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import type { PlanSummary } from '@/domain/plan-summary';
import type { Portfolio } from '@/domain/portfolio';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { SeasonChip } from '@/features/seasons/season-chip';
import { useSession } from '@/features/session/session-context';
import { SyncIndicator } from '@/features/sync-status/sync-indicator';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { ContractNotices } from './contract-notices';
import { CostBreakdownSection } from './cost-breakdown-section';
import { EmptySeasonCard } from './empty-season-card';
import { IncompletePlanNotice } from './incomplete-plan-notice';
import { OutlookSection } from './outlook-section';
import { OverheadsCard } from './overheads-card';
import { PlannedCropsSection } from './planned-crops-section';
import { ProfitCard } from './profit-card';
import { SeasonLinks } from './season-links';
import { useCollapsedList } from './use-collapsed-list';

const COLLAPSED_INCOMPLETE_PLAN_COUNT = 3;

export function DashboardScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const seasonId = useScreenSelector((state) => selectActiveSeason(state)?.id);
  const portfolio = useScreenSelector((state) => selectPortfolioBySeason(state, seasonId));
  const summaries = useScreenSelector((state) => selectPlanSummariesBySeason(state, seasonId));
  return (
    <Page
      isRoot
      title={t('dashboard.title')}
      subtitle={<SyncIndicator prefix={t('dashboard.allFarms')} />}
      actions={
        <>
          <SeasonChip />
          <IconButton
            icon={Settings}
            label={t('terms.recordTypes.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      {summaries.length > 0 ? (
        <SeasonOverview key={seasonId} portfolio={portfolio} summaries={summaries} onRefresh={syncNow} />
      ) : (
        <PageScrollView onRefresh={syncNow}>
          <EmptySeasonCard />
          <ContractNotices portfolio={portfolio} />
          <Disclaimer />
        </PageScrollView>
      )}
    </Page>
  );
}

interface SeasonOverviewProps {
  portfolio: Portfolio;
  summaries: PlanSummary[];
  onRefresh: () => Promise<unknown>;
}

/** The incomplete plans are the list's items, because that section alone can expand to one row per plan. */
function SeasonOverview({ portfolio, summaries, onRefresh }: SeasonOverviewProps) {
  const { t } = useTranslation();
  const { visibleItems, toggleAction } = useCollapsedList(
    portfolio.incompleteSummaries,
    COLLAPSED_INCOMPLETE_PLAN_COUNT,
  );
  return (
    <PageList
      onRefresh={onRefresh}
      header={
        <>
          <ProfitCard portfolio={portfolio} />
          {portfolio.hasOverheads && <OverheadsCard profitAfterOverheads={portfolio.profitAfterOverheads} />}
          <ContractNotices portfolio={portfolio} />
          {visibleItems.length > 0 && <SectionHeader title={t('dashboard.incompleteBudgets')} action={toggleAction} />}
        </>
      }
      data={visibleItems}
      keyExtractor={({ plan }) => plan.id}
      renderItem={({ item }) => <IncompletePlanNotice summary={item} />}
      footer={
        <>
          <PlannedCropsSection summaries={summaries} />
          <OutlookSection portfolio={portfolio} />
          <CostBreakdownSection items={portfolio.costBreakdown} />
          <SeasonLinks />
          <Disclaimer />
        </>
      }
    />
  );
}
