import { listBudgetItems } from '@/domain/budget-items';
import { calculateCostBreakdown } from '@/domain/cost-breakdown';
import type { PlanSummary } from '@/domain/plan-summary';
import { describeCostFormula, getCategoryCostName, getCostLineName } from '@/i18n/labels';
import type { ReportContext } from '../report-context';
import type { SeasonReport } from '../select-season-report';
import { buildNumericColumn, renderTable } from './elements';
import { markup, type Markup } from './markup';

export function renderCostBreakdown({ summaries, totals }: SeasonReport, { t, formatter }: ReportContext): Markup[] {
  const { formatRand, formatPercent } = formatter;
  return renderTable({
    title: markup`${t('terms.figures.directCosts')} <small>${t('reports.pdf.allPlans')}</small>`,
    columns: [
      { header: t('sync.fields.category') },
      buildNumericColumn(t('reports.pdf.percentOfTotal'), 15),
      buildNumericColumn(t('sync.fields.amount'), 16),
    ],
    rows: calculateCostBreakdown(summaries).map((item) => ({
      cells: [getCategoryCostName(item, t), formatPercent(item.percent), formatRand(item.amount)],
    })),
    totalCells: [t('summary.total'), '', formatRand(totals.totalCost)],
  });
}

export function renderOverheads({ overheads, totals }: SeasonReport, { t, formatter }: ReportContext): Markup[] {
  return renderTable({
    title: t('overheads.title'),
    columns: [{ header: t('terms.recordTypes.costLine') }, buildNumericColumn(t('sync.fields.amount'), 16)],
    rows: overheads.map(({ label, amount }) => ({ cells: [label, formatter.formatRand(amount)] })),
    totalCells: [t('summary.total'), formatter.formatRand(totals.overheadTotal)],
  });
}

export function renderBudget(summary: PlanSummary, { t, formatter }: ReportContext): Markup[] {
  const { formatRand } = formatter;
  const { projection } = summary;
  return renderTable({
    title: t('terms.recordTypes.budget'),
    columns: [
      { header: t('terms.figures.directCosts') },
      { header: t('sync.fields.entry'), widthPercent: 37 },
      buildNumericColumn(t('terms.units.randPerHectare'), 12),
      buildNumericColumn(t('summary.total'), 20),
    ],
    rows: listBudgetItems(summary).map(({ costLine, costPerHa, amount }) => ({
      cells: [
        costLine ? getCostLineName(costLine, t) : t('dashboard.costs.combined'),
        (costLine && describeCostFormula(costLine, t, formatter)) ?? '',
        formatRand(costPerHa),
        formatRand(amount),
      ],
    })),
    totalCells: [
      projection.isBudgetComplete ? t('summary.total') : t('reports.pdf.costsSoFar'),
      '',
      formatRand(projection.costPerHa),
      formatRand(projection.totalCost),
    ],
  });
}
