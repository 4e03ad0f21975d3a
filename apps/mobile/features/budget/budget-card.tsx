import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { NumberField } from '@/components/forms/number-field';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { isBudgetEmpty } from '@/domain/budget-copy';
import type { PlanSummary } from '@/domain/plan-summary';
import { useFormatter } from '@/i18n/use-formatter';
import { CopyFromButton } from './budget-copy-actions';
import { CostLineList } from './cost-line-list';
import { EmptyCostLines } from './empty-cost-lines';
import type { BudgetEditor } from './use-budget-editor';

const MODES = ['combined', 'itemised'] as const;

export function BudgetCard({ summary, editor }: { summary: PlanSummary; editor: BudgetEditor }) {
  const { t } = useTranslation();
  const { formatRand, formatRandPerHectare, formatHectares } = useFormatter();
  const { plan, budget } = summary;
  const { mode, projection } = editor;
  const storedCostPerHa = summary.projection.costPerHa;
  const hasLines = projection.lineCosts.length > 0;

  return (
    <Card>
      <SegmentedControl
        hasEqualSegments
        variant="subtle"
        label={t('budget.mode')}
        options={MODES.map((value) => ({ value, label: t(`budget.modes.${value}`) }))}
        value={mode}
        onChange={editor.switchMode}
      />
      {budget && budget.mode !== mode && storedCostPerHa.gt(0) && (
        <Notice
          tone="info"
          message={t(`budget.modeInUse.${budget.mode}`, { amount: formatRandPerHectare(storedCostPerHa) })}
        />
      )}
      {mode === 'combined' && (
        <>
          <NumberField
            control={editor.control}
            name="combinedPerHa"
            label={t('terms.figures.costPerHectare')}
            hint={t('budget.combinedHint')}
            unit={t('terms.units.randPerHectare')}
            limits={limits.Budget.combinedPerHa}
            returnKeyType="done"
            onSubmitEditing={editor.hasUnsavedAmount ? editor.submitForm : undefined}
          />
          {isBudgetEmpty(summary) && <CopyFromButton plan={plan} />}
        </>
      )}
      {mode === 'itemised' &&
        (hasLines ? <CostLineList lineCosts={projection.lineCosts} /> : <EmptyCostLines summary={summary} />)}
      {hasLines && (
        <ListRow
          isFlush
          title={t('summary.total')}
          subtitle={`${formatHectares(plan.hectares)} × ${formatRandPerHectare(projection.costPerHa)}`}
          value={formatRand(projection.totalCost)}
          valueVariant="title"
        />
      )}
      {(hasLines || (projection.isBudgetComplete && !editor.hasUnsavedAmount)) && (
        <View style={styles.marker}>
          {projection.isBudgetComplete ? (
            <Badge icon={CircleCheck} label={t('budget.complete')} />
          ) : (
            <Badge icon={TriangleAlert} tone="warning" label={t('budget.incomplete')} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row' },
});
