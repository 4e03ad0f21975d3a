import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { MetricTiles, type Metric } from '@/components/metric-tiles';
import { Text } from '@/components/text';
import type { PlanSummary } from '@/domain/plan-summary';
import { CropRow } from '@/features/crops/crop-row';
import { describeMissingInput, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { selectFarms } from '@/store/selectors/farms';
import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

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
      label: t('terms.figures.marketed'),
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
      {missingInput && <WarningLine color="onWarningContainer" message={describeMissingInput(missingInput, t)} />}
      {projection.isOverMarketed && (
        <WarningLine
          color="error"
          message={t('plans.list.overMarketed', { tonnes: formatTonnes(projection.shortfallTonnes) })}
        />
      )}
    </Card>
  );
});

function WarningLine({ color, message }: { color: ColorName; message: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.warning}>
      <TriangleAlert size={16} color={colors[color]} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
