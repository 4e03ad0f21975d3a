import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { PlanSummary } from '@/domain/plan-summary';
import { describeMissingInput, getPlanName, joinDetails } from '@/i18n/labels';

export function IncompletePlanNotice({ summary: { plan, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const [firstReason = '', ...otherReasons] = projection.missingInputs.map((missingInput) =>
    describeMissingInput(missingInput, t),
  );
  const message =
    otherReasons.length > 1
      ? t('dashboard.moreMissing', { firstReason, remainingCount: otherReasons.length })
      : joinDetails(firstReason, ...otherReasons);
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
