import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { isBudgetEmpty } from '@/domain/budget-copy';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getPlanName } from '@/i18n/labels';
import { selectPlanSummaryById } from '@/store/selectors/plan-summaries';
import { NoBudgetState } from './no-budget-state';
import { SourcePlanList } from './source-plan-list';
import { TargetPlanList } from './target-plan-list';

export function CopyBudgetScreen() {
  const { t } = useTranslation();
  const { planId, direction } = useLocalSearchParams<{ planId?: string; direction?: string }>();
  const summary = useScreenSelector((state) => selectPlanSummaryById(state, planId));
  if (!summary) return <MissingRecordPage />;
  return (
    <Page title={t('reuse.copyBudget.title')} subtitle={getPlanName(summary.plan, t)}>
      {direction !== 'onto' && <SourcePlanList targetPlan={summary.plan} />}
      {direction === 'onto' && (isBudgetEmpty(summary) ? <NoBudgetState /> : <TargetPlanList source={summary} />)}
    </Page>
  );
}
