import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { MetricTiles, type Metric } from '@/components/metric-tiles';
import { Text } from '@/components/text';
import type { PlanSummary } from '@/domain/plan-summary';
import { CropRow } from '@/features/crops/crop-row';
import { describeMissingInput, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { selectFarms } from '@/store/selectors/farms';

export const PlanCard = memo(function PlanCard({ summary: { plan, farm, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { formatRand, formatTonnes, formatHectares, formatPercent } = useFormatter();
  const hasSeveralFarms = useAppSelector((state) => selectFarms(state).length > 1);
  const [missingInput] = projection.missingInputs;
  const profitTone = projection.profit?.lt(0) ? 'error' : 'primary';

  const metrics: Metric[] = [
    {
      label: t('terms.figures.profitPerHectare'),
      value: formatRand(projection.profitPerHa),
      tone: missingInput ? 'neutral' : profitTone,
    },
    { label: t('terms.scenarios.expected'), value: formatTonnes(projection.productionTonnes), tone: 'info' },
    {
      label: projection.isOverMarketed ? t('terms.figures.overMarketed') : t('terms.figures.marketed'),
      value: formatPercent(projection.percentMarketed),
      tone: projection.isOverMarketed ? 'error' : 'warning',
    },
  ];

  return (
    <Card testID="plan-card" onPress={() => router.navigate(`/plan/${plan.id}`)}>
      <CropRow
        crop={plan}
        subtitle={joinDetails(plan.fieldName, formatHectares(plan.hectares), hasSeveralFarms && farm.name)}
        value={formatRand(projection.profit)}
        valueColor={missingInput ? 'onSurfaceVariant' : profitTone}
      />
      <MetricTiles metrics={metrics} />
      {missingInput && (
        <Text variant="captionStrong" color="onWarningContainer">
          {describeMissingInput(missingInput, t)}
        </Text>
      )}
    </Card>
  );
});
