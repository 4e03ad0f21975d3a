import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLineCostPerHa } from '@/domain/budget';
import type { CostLineInput } from '@/domain/cost-line';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculateProjection } from '@/domain/projection';
import { useFormatter } from '@/i18n/use-formatter';
import { toCostLine, type CostLineSchema } from './cost-line-schema';
import { PreviewRow } from './preview-row';

interface CostLinePreviewProps {
  summary: PlanSummary;
  line: CostLineInput;
  schema: CostLineSchema;
}

/** The cost per hectare of the line being typed, and of the budget with it. */
export function CostLinePreview({ summary, line, schema }: CostLinePreviewProps) {
  const { t } = useTranslation();
  const { formatRandPerHectare } = useFormatter();
  const { data: values } = schema.safeParse(useWatch());
  const otherLines = summary.costLines.filter(({ id }) => id !== line.id);
  const costLines = values ? [...otherLines, toCostLine(values, line)] : otherLines;
  const { costPerHa, lineCosts } = calculateProjection({ ...summary, budget: { mode: 'itemised' }, costLines });
  const lineCost = lineCosts.find(({ costLine }) => costLine.id === line.id);
  return (
    <PreviewRow
      caption={t('budget.line.budgetPreview', { amount: formatRandPerHectare(costPerHa) })}
      value={t('budget.line.linePreview', { amount: formatRandPerHectare(lineCost && getLineCostPerHa(lineCost)) })}
    />
  );
}
