import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice } from '@/components/notice';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { SegmentedControl } from '@/components/segmented-control';
import { useIsTextLarge } from '@/components/use-is-text-large';
import type { PlanSummary } from '@/domain/plan-summary';
import { BudgetTab } from '@/features/budget/budget-tab';
import { useBudgetEditor } from '@/features/budget/use-budget-editor';
import { PlanContractsTab } from '@/features/contracts/plan-contracts-tab';
import { PlanMarketTab } from '@/features/market/plan-market-tab';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { ScenariosTab } from '@/features/scenarios/scenarios-tab';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummaryById } from '@/store/selectors/plan-summaries';
import { PlanFacts } from './plan-facts';
import { PlanFigures } from './plan-figures';
import { PlanMenu } from './plan-menu';
import { RevenueNotice } from './revenue-notice';

const TABS = ['budget', 'scenarios', 'contracts', 'market'] as const;
type PlanTab = (typeof TABS)[number];

function selectTab(tab: PlanTab): void {
  router.setParams({ tab });
}

export function PlanDetailScreen() {
  const params = useLocalSearchParams<{ planId: string; tab?: string }>();
  const summary = useScreenSelector((state) => selectPlanSummaryById(state, params.planId));
  const tab = TABS.find((name) => name === params.tab) ?? 'budget';
  return summary ? <PlanDetail key={summary.plan.id} summary={summary} tab={tab} /> : <MissingRecordPage />;
}

function PlanDetail({ summary, tab }: { summary: PlanSummary; tab: PlanTab }) {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const { plan, farm, projection } = summary;
  // Owned by the screen, so that a typed amount survives a change of tab.
  const budgetEditor = useBudgetEditor(summary);
  // On a small phone, the figures and the keyboard together leave no space for the input.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // Stacked figures would leave too little of the page below the header band, so they scroll with the page.
  const isStacked = useIsTextLarge();
  const figures = <PlanFigures projection={projection} isStacked={isStacked} />;
  const isAmountVisible = tab === 'budget' && budgetEditor.mode === 'combined';

  function showAmount() {
    budgetEditor.showMode('combined');
    selectTab('budget');
  }

  return (
    <Page
      tone="primary"
      title={getCropName(plan, t)}
      subtitle={joinDetails(farm.name, plan.fieldName, formatHectares(plan.hectares))}
      actions={<PlanMenu summary={summary} onDelete={budgetEditor.closeEditor} />}
      headerContent={
        <>
          {tab === 'budget' && !isKeyboardVisible && !isStacked && figures}
          <SegmentedControl
            label={t('plans.detail.sections')}
            options={TABS.map((value) => ({ value, label: t(`plans.detail.tabs.${value}`) }))}
            value={tab}
            onChange={selectTab}
          />
          {budgetEditor.hasUnsavedAmount && !isAmountVisible && (
            <Notice tone="warning" message={t('budget.unsavedAmount')} onPress={showAmount} />
          )}
        </>
      }
    >
      {tab === 'budget' && (
        <BudgetTab
          summary={summary}
          editor={budgetEditor}
          header={
            <>
              {isStacked && figures}
              <RevenueNotice summary={summary} />
            </>
          }
        >
          <PlanFacts summary={summary} />
        </BudgetTab>
      )}
      {tab === 'scenarios' && <ScenariosTab summary={summary} />}
      {tab === 'contracts' && <PlanContractsTab summary={summary} />}
      {tab === 'market' && <PlanMarketTab summary={summary} />}
    </Page>
  );
}
