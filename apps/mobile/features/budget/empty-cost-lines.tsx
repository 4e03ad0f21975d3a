import { randomUUID } from 'expo-crypto';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { CropTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import type { PlanSummary } from '@/domain/plan-summary';
import { listUsualCostLines } from '@/domain/usual-cost-lines';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useAppStore } from '@/store/hooks';
import { selectCostLinesByPlan } from '@/store/selectors/budgets';
import { spacing } from '@/theme/tokens';
import { CopyFromButton } from './budget-copy-actions';
import { buildCostLineEdit, buildItemisedBudgetEdits } from './cost-line-edits';

/** The ways to start an itemised budget. */
export function EmptyCostLines({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { saveRecordsInBackground } = useRecordActions();
  const { plan } = summary;

  function addUsualLines() {
    // A second tap can arrive before the render that removes the button.
    if (selectCostLinesByPlan(store.getState(), plan.id).length > 0) return;
    const lines = listUsualCostLines(plan.crop).map(({ name, ...line }) => ({
      ...line,
      id: randomUUID(),
      budgetId: plan.id,
      label: name ? t(`budget.usualCosts.${name}`) : '',
    }));
    // These lines have no amounts, so a combined amount stays in use until one of them is saved.
    const hasCombinedAmount = Boolean(summary.budget?.combinedPerHa);
    saveRecordsInBackground(
      hasCombinedAmount ? lines.map(buildCostLineEdit) : buildItemisedBudgetEdits(summary, lines),
    );
  }

  return (
    <>
      <View style={styles.texts}>
        <CropTile crop={plan.crop} />
        <Text role="heading" variant="title" align="center">
          {t('budget.emptyTitle')}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          {t('budget.emptyMessage')}
        </Text>
      </View>
      <Button variant="tonal" icon={ListPlus} label={t('budget.addUsualCosts')} onPress={addUsualLines} />
      <CopyFromButton plan={plan} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
