import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tags from 'lucide-react-native/icons/tags';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/icon-button';
import { ActionMenu } from '@/components/overlays/action-menu';
import { Page } from '@/components/page/page';
import { SegmentedControl } from '@/components/segmented-control';
import { sumBy } from '@/domain/decimal';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { SummaryView } from '@/features/summary/summary-view';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { EmptyPlanList, PlanList } from './plan-list';

const VIEWS = ['list', 'summary'] as const;

const MENU_TARGETS = [
  { name: 'add', href: '/plan-editor', icon: Plus },
  { name: 'changeCropPlans', href: '/change-crop-plans', icon: Pencil },
  { name: 'inputPrices', href: '/input-prices', icon: Tags },
  { name: 'overheads', href: '/overheads', icon: Warehouse },
  { name: 'whatIf', href: '/what-if', icon: SlidersHorizontal },
  { name: 'startSeason', href: '/start-season', icon: CalendarPlus },
] as const;

export function PlansScreen() {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const view = useLocalSearchParams<{ view?: string }>().view === 'summary' ? 'summary' : 'list';
  const season = useScreenSelector(selectActiveSeason);
  const summaries = useScreenSelector((state) => selectPlanSummariesBySeason(state, season?.id));
  const hasPlans = summaries.length > 0;

  const menuActions = MENU_TARGETS.map(({ name, href, icon }) => ({
    label: t(`plans.list.${name}`),
    description: t(`plans.list.${name}Description`),
    icon,
    onPress: () => router.navigate(href),
  }));

  return (
    <Page
      isRoot
      tone="primary"
      title={t('plans.list.title')}
      subtitle={joinDetails(
        season?.label,
        t('plans.list.planCount', { count: summaries.length }),
        hasPlans && formatHectares(sumBy(summaries, ({ plan }) => plan.hectares)),
      )}
      actions={
        <>
          {hasPlans && (
            <IconButton icon={Share} label={t('plans.list.share')} onPress={() => router.navigate('/reports')} />
          )}
          <ActionMenu title={t('plans.list.title')} actions={menuActions} />
        </>
      }
      headerContent={
        <SegmentedControl
          hasEqualSegments
          label={t('plans.list.view')}
          options={VIEWS.map((value) => ({ value, label: t(`plans.list.views.${value}`) }))}
          value={view}
          onChange={(newView) => router.setParams({ view: newView })}
        />
      }
    >
      {view === 'summary' && <SummaryView />}
      {view === 'list' && (hasPlans ? <PlanList summaries={summaries} /> : <EmptyPlanList />)}
    </Page>
  );
}
