import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { CropTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MetricTiles, type Metric } from '@/components/metric-tiles';
import { Text } from '@/components/text';
import type { PlanSummary } from '@/domain/plan-summary';
import { describeMissingInput, getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { selectFields } from '@/store/selectors/farms';

export const PlanCard = memo(function PlanCard({ summary: { plan, farm, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { formatRand, formatTonnes, formatHectares, formatPercent } = useFormatter();
  const isFieldNameAmbiguous = useAppSelector((state) =>
    selectFields(state).some(({ farmId, name }) => name === plan.fieldName && farmId !== farm.id),
  );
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
    <Card testID="plan-card" onPress={() => router.push(`/plan/${plan.id}`)}>
      <ListRow
        isFlush
        leading={<CropTile crop={plan.crop} />}
        title={getCropName(plan, t)}
        subtitle={joinDetails(plan.fieldName, formatHectares(plan.hectares), isFieldNameAmbiguous && farm.name)}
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
