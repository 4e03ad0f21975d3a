import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculatePlanTotals } from '@/domain/plan-totals';
import { getCropName } from '@/i18n/labels';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { MatrixColumn, MatrixRowLabels } from './matrix-column';

interface SummaryMatrixProps {
  summaries: PlanSummary[];
  /** Returns the farm or season that tells a plan from others on the same field. */
  describeContext: (summary: PlanSummary) => string;
}

/** Keeps its height without plans, so that the list below it stays in position while plans are ticked. */
export function SummaryMatrix({ summaries, describeContext }: SummaryMatrixProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <MatrixRowLabels />
      <View style={[styles.columns, { borderColor: colors.outlineVariant }]}>
        {summaries.length === 0 ? (
          <Text color="onSurfaceVariant" align="center" style={styles.hint}>
            {t('summary.noSelection')}
          </Text>
        ) : (
          <FlashList
            horizontal
            testID="matrix-columns"
            data={summaries}
            keyExtractor={({ plan }) => plan.id}
            renderItem={({ item }) => <PlanColumn summary={item} context={describeContext(item)} />}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <MatrixColumn
                title={t('summary.total')}
                subtitles={[t('summary.planCount', { count: summaries.length })]}
                totals={calculatePlanTotals(summaries)}
              />
            }
          />
        )}
      </View>
    </Card>
  );
}

const PlanColumn = memo(function PlanColumn({ summary, context }: { summary: PlanSummary; context: string }) {
  const { t } = useTranslation();
  const { plan } = summary;
  return (
    <MatrixColumn
      title={getCropName(plan, t)}
      subtitles={[plan.fieldName, context]}
      totals={calculatePlanTotals([summary])}
      onPress={() => router.navigate(`/plan/${plan.id}`)}
    />
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  columns: { flex: 1, justifyContent: 'center', borderLeftWidth: 1 },
  hint: { padding: spacing.xl },
});
