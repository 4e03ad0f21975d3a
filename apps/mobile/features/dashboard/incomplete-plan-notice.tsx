import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { PlanSummary } from '@/domain/plan-summary';
import { describeMissingInput, getPlanName, joinDetails } from '@/i18n/labels';

const MAX_LISTED_REASON_COUNT = 2;

export function IncompletePlanNotice({ summary: { plan, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const reasons = projection.missingInputs.map((missingInput) => describeMissingInput(missingInput, t));
  const message =
    reasons.length > MAX_LISTED_REASON_COUNT
      ? t('dashboard.moreMissing', { firstReason: reasons[0], remainingCount: reasons.length - 1 })
      : joinDetails(...reasons);
  return (
    <Notice
      tone="warning"
      title={getPlanName(plan, t)}
      message={message}
      onPress={() => router.navigate(`/plan/${plan.id}?tab=budget`)}
      testID="incomplete-plan"
    />
  );
}
