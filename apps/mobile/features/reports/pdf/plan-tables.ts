import { sumBy } from '@/domain/decimal';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculatePlanTotals } from '@/domain/plan-totals';
import { getPlanName } from '@/i18n/labels';
import { describeMissingInputs } from '../describe-missing-inputs';
import type { ReportContext } from '../report-context';
import type { SeasonReport } from '../select-season-report';
import { buildNumericColumn, buildProfitCell, describeShortfallMarker, renderTable, type TableCell } from './elements';
import type { Markup } from './markup';

function buildPlanCell({ plan, farm }: PlanSummary, report: SeasonReport, { t }: ReportContext): TableCell {
  return { text: getPlanName(plan, t), detail: report.farm ? null : farm.name };
}

export function renderCompletePlans(report: SeasonReport, context: ReportContext): Markup[] {
  const { t } = context;
  const { formatRand, formatTonnes, formatDecimal } = context.formatter;
  const summaries = report.summaries.filter(({ projection }) => projection.isComplete);
  const totals = calculatePlanTotals(summaries);
  return renderTable({
    title: t('reports.pdf.plans'),
    columns: [
      { header: t('terms.recordTypes.cropPlan') },
      buildNumericColumn(t('terms.figures.hectares'), 9),
      buildNumericColumn(t('terms.figures.tonnes'), 10),
      buildNumericColumn(t('terms.figures.revenue'), 15),
      buildNumericColumn(t('terms.figures.directCosts'), 15),
      buildNumericColumn(t('terms.figures.profit'), 16),
    ],
    rows: summaries.map((summary) => ({
      cells: [
        buildPlanCell(summary, report, context),
        formatDecimal(summary.plan.hectares),
        formatTonnes(summary.projection.productionTonnes),
        formatRand(summary.projection.revenue),
        formatRand(summary.projection.totalCost),
        buildProfitCell(summary.projection, context),
      ],
    })),
    totalCells: [
      t('summary.total'),
      formatDecimal(totals.hectares),
      formatTonnes(totals.productionTonnes),
      formatRand(sumBy(summaries, ({ projection }) => projection.revenue)),
      formatRand(totals.totalCost),
      buildProfitCell(totals, context),
    ],
    notes: [t('summary.profitNote'), describeShortfallMarker([totals], context)],
  });
}

export function renderIncompletePlans(report: SeasonReport, context: ReportContext): Markup[] {
  const { t, formatter } = context;
  const summaries = report.summaries.filter(({ projection }) => !projection.isComplete);
  return renderTable({
    title: t('reports.pdf.incompletePlans'),
    columns: [
      { header: t('terms.recordTypes.cropPlan') },
      { header: t('reports.pdf.missing'), widthPercent: 38 },
      buildNumericColumn(t('terms.figures.hectares'), 9),
      buildNumericColumn(t('reports.pdf.costsSoFar'), 16),
    ],
    rows: summaries.map((summary) => ({
      cells: [
        buildPlanCell(summary, report, context),
        { text: describeMissingInputs(summary, t), className: 'warning' },
        formatter.formatDecimal(summary.plan.hectares),
        formatter.formatRand(summary.projection.totalCost),
      ],
    })),
  });
}
