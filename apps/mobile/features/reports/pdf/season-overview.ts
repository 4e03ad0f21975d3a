import { sumBy } from '@/domain/decimal';
import { calculateIncomeStatement, type IncomeStatement } from '@/domain/income-statement';
import { BUY_OUT_PREMIUM_PERCENT } from '@/domain/outcome';
import { SCENARIO_NAMES } from '@/domain/scenarios';
import { describeProfitScope, describeUnpricedTonnes } from '@/features/scenarios/outcome-labels';
import { joinDetails } from '@/i18n/labels';
import { getProvinceName } from '@/i18n/provinces';
import { sortByName } from '@/store/selectors/record-tables';
import type { ReportContext } from '../report-context';
import type { SeasonReport } from '../select-season-report';
import {
  buildNumericColumn,
  buildProfitCell,
  describeShortfallMarker,
  renderFigures,
  renderTable,
  type TableCell,
  type TableRow,
} from './elements';
import { markup, type Markup } from './markup';

function describeFarms({ farm, summaries }: SeasonReport, { t }: ReportContext): string {
  if (farm) return joinDetails(farm.name, farm.province && getProvinceName(farm.province, t));
  const farmNames = sortByName([...new Set(summaries.map((summary) => summary.farm))]).map(({ name }) => name);
  return `${t('dashboard.allFarms')}: ${farmNames.join(', ')}`;
}

export function renderReportHeader(report: SeasonReport, context: ReportContext): Markup {
  const { t, today } = context;
  const { formatDate } = context.formatter;
  const { label, startDate, endDate } = report.season;
  return markup`<header>
<div><h1>${t('reports.pdf.title')} ${label}</h1><p>${describeFarms(report, context)}</p></div>
<aside>${formatDate(startDate)} – ${formatDate(endDate)}<br>${t('reports.pdf.preparedOn')} ${formatDate(today)}</aside>
</header>`;
}

/** The Dashboard's figures, whose costs and tonnes include the incomplete plans. */
export function renderKeyFigures({ totals, summaries }: SeasonReport, context: ReportContext): Markup {
  const { t } = context;
  const { formatRand, formatTonnes, formatHectares, formatPercent } = context.formatter;
  const incompleteCost = sumBy(summaries, ({ projection }) => (projection.isComplete ? null : projection.totalCost));
  return renderFigures([
    {
      label: t('terms.figures.projectedProfit'),
      ...buildProfitCell(totals, context),
      detail: describeProfitScope(totals.incompletePlanCount, t),
    },
    {
      label: t('terms.figures.directCosts'),
      text: formatRand(totals.totalCost),
      detail: incompleteCost.gt(0)
        ? t('reports.pdf.incompleteCosts', { amount: formatRand(incompleteCost) })
        : t('reports.pdf.allPlans'),
    },
    {
      label: t('terms.figures.expectedHarvest'),
      text: formatTonnes(totals.productionTonnes),
      detail: joinDetails(t('summary.planCount', { count: totals.planCount }), formatHectares(totals.hectares)),
    },
    {
      label: t('terms.figures.marketed'),
      text: formatPercent(totals.percentMarketed),
      detail: formatTonnes(totals.marketedTonnes),
    },
  ]);
}

export function renderIncomeStatements(
  { summaries, totals, overheads }: SeasonReport,
  context: ReportContext,
): Markup[] {
  const { t, formatter } = context;
  const { formatRand, formatTonnes } = formatter;
  const statements = SCENARIO_NAMES.map((name) => calculateIncomeStatement(summaries, name, totals.overheadTotal));
  const hasShortfall = statements.some((statement) => statement.hasShortfall);

  function buildRow(label: TableCell, getCell: (statement: IncomeStatement) => TableCell): TableRow {
    return { cells: [label, ...statements.map(getCell)] };
  }

  function buildProfitRow(label: string, figure: 'profit' | 'profitAfterOverheads'): TableRow {
    const row = buildRow(label, (statement) => buildProfitCell({ ...statement, profit: statement[figure] }, context));
    return { ...row, isTotal: true };
  }

  const rows = [
    buildRow(t('terms.figures.revenue'), ({ revenue }) => formatRand(revenue)),
    buildRow(t('terms.figures.directCosts'), ({ totalCost }) => formatRand(totalCost)),
    buildProfitRow(t('scenarios.profitBeforeOverheads'), 'profit'),
  ];
  if (overheads.length > 0) {
    rows.push(
      buildRow(t('overheads.title'), () => formatRand(totals.overheadTotal)),
      buildProfitRow(t('dashboard.profitAfterOverheads'), 'profitAfterOverheads'),
    );
  }
  if (hasShortfall) {
    rows.push(
      buildRow(t('reports.pdf.planShortfalls'), ({ shortfallTonnes }) => formatTonnes(shortfallTonnes)),
      buildRow(t('reports.pdf.profitAfterBuyOut'), ({ profitAfterBuyOut }) =>
        buildProfitCell({ profit: profitAfterBuyOut }, context),
      ),
    );
  }

  return renderTable({
    title: t('reports.pdf.result'),
    columns: [{ header: '' }, ...SCENARIO_NAMES.map((name) => buildNumericColumn(t(`terms.scenarios.${name}`), 20))],
    rows,
    notes: [
      totals.incompletePlanCount > 0 && t('reports.pdf.excluded', { count: totals.incompletePlanCount }),
      ...statements.map((statement) => describeUnpricedTonnes(statement, t, formatter)),
      describeShortfallMarker(statements, context),
      hasShortfall && t('reports.pdf.buyOutRule', { percent: BUY_OUT_PREMIUM_PERCENT }),
    ],
  });
}
