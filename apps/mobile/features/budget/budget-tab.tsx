import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PageForm } from '@/components/page/page-form';
import { Text } from '@/components/text';
import { parseValidDecimal } from '@/domain/decimal-input';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculateProjection } from '@/domain/projection';
import { useFormatter } from '@/i18n/use-formatter';
import { MAX_FIXED_TEXT_SCALE, spacing } from '@/theme/tokens';
import { BudgetCard } from './budget-card';
import { CopyOntoNotice } from './budget-copy-actions';
import { openCostLineEditor } from './budget-routes';
import type { BudgetEditor } from './use-budget-editor';

interface BudgetProps {
  summary: PlanSummary;
  editor: BudgetEditor;
}

/** `header` and `children` scroll with the budget, above and below it. */
export function BudgetTab({ header, children, ...props }: BudgetProps & { header: ReactNode; children: ReactNode }) {
  const { summary, editor } = props;
  return (
    <PageForm footer={editor.mode === 'combined' ? <CombinedFooter {...props} /> : <ItemisedFooter {...props} />}>
      {header}
      {summary.projection.isBudgetComplete && <CopyOntoNotice plan={summary.plan} />}
      <BudgetCard {...props} />
      {children}
    </PageForm>
  );
}

function CombinedFooter({ summary, editor }: BudgetProps) {
  const { t } = useTranslation();
  const { formatRand, formatHectares } = useFormatter();
  const { onPress, isSaving, error } = editor.saveButtonProps;
  const text = useWatch({ control: editor.control, name: 'combinedPerHa' });
  const combinedPerHa = parseValidDecimal(text, limits.Budget.combinedPerHa);
  const preview = combinedPerHa
    ? calculateProjection({ ...summary, budget: { mode: 'combined', combinedPerHa } })
    : null;
  return (
    <>
      {error !== undefined && <Notice tone="error" message={error} />}
      <FooterRow
        label={t('budget.total', { hectares: formatHectares(summary.plan.hectares) })}
        value={formatRand(preview?.totalCost)}
      >
        <Button label={t('budget.save')} onPress={onPress} isLoading={isSaving} disabled={!editor.hasUnsavedAmount} />
      </FooterRow>
    </>
  );
}

function ItemisedFooter({ summary, editor }: BudgetProps) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  return (
    <FooterRow label={t('terms.figures.costPerHectare')} value={formatRand(editor.projection.costPerHa)}>
      <Button icon={Plus} label={t('budget.addCost')} onPress={() => openCostLineEditor(summary.plan.id)} />
    </FooterRow>
  );
}

function FooterRow({ label, value, children }: { label: string; value: string; children: ReactNode }) {
  return (
    <View style={styles.footerRow}>
      <View accessible style={styles.figure}>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          {label}
        </Text>
        <Amount variant="titleLarge" testID="budget-footer-amount">
          {value}
        </Amount>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figure: { flex: 1 },
  action: { maxWidth: '62%' },
});
