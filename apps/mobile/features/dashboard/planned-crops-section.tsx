import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { SectionHeader } from '@/components/section-header';
import { isPlanComplete, type PlanSummary } from '@/domain/plan-summary';
import { PlanCard } from '@/features/plans/plan-card';

/** Keeps the season's cards below this section within reach. The Plans tab lists every plan. */
const MAX_PLAN_CARD_COUNT = 5;

export function PlannedCropsSection({ summaries }: { summaries: PlanSummary[] }) {
  const { t } = useTranslation();
  // Incomplete plans come last, because the section above already lists them.
  const orderedSummaries = [
    ...summaries.filter(isPlanComplete),
    ...summaries.filter((summary) => !isPlanComplete(summary)),
  ];
  return (
    <>
      <SectionHeader
        title={t('dashboard.plannedCrops')}
        action={{ label: t('dashboard.compare'), onPress: () => router.navigate('/plans?view=summary') }}
      />
      {orderedSummaries.slice(0, MAX_PLAN_CARD_COUNT).map((summary) => (
        <PlanCard key={summary.plan.id} summary={summary} />
      ))}
      {summaries.length > MAX_PLAN_CARD_COUNT && (
        <Button
          variant="tonal"
          label={t('dashboard.seeAllPlans', { planCount: summaries.length })}
          onPress={() => router.navigate('/plans?view=list')}
        />
      )}
    </>
  );
}
