import { listBudgetItems, type BudgetItem } from '@/domain/budget-items';
import { sumBy } from '@/domain/decimal';
import type { PlanSummary } from '@/domain/plan-summary';
import { calculatePlanTotals, type PlanTotals } from '@/domain/plan-totals';
import { describeProfitScope } from '@/features/scenarios/outcome-labels';
import { describeCostFormula, getCropName, getUnitName } from '@/i18n/labels';
import type { RecordsState } from '@/store/selectors/record-tables';
import { selectSeasonById } from '@/store/selectors/seasons';
import { describeMissingInputs } from '../describe-missing-inputs';
import type { ReportContext } from '../report-context';
import {
  buildDateCell,
  buildNumberCell,
  buildPercentCell,
  buildTextCell,
  type DataCell,
  type NumberFormatName,
} from './cells';
import type { DataSheet } from './sheet';

type Column<Row> = [header: string, getCell: (row: Row) => DataCell, totalCell?: DataCell];
type TotalledFigure =
  'productionTonnes' | 'marketedTonnes' | 'totalCost' | 'profit' | 'profitPerHa' | 'shortfallTonnes';
type PlanIdentity = Pick<PlanSummary, 'plan' | 'farm'>;
type BudgetRow = PlanIdentity & BudgetItem;

function buildSheet<Row>(name: string, columns: Column<Row>[], rows: Row[]): DataSheet {
  return {
    name,
    headers: columns.map(([header]) => header),
    rows: rows.map((row) => columns.map(([, getCell]) => getCell(row))),
    totalRow: columns.map(([, , totalCell = null]) => totalCell),
  };
}

function listIdentityColumns(state: RecordsState, { t }: ReportContext): Column<PlanIdentity>[] {
  return [
    [t('terms.recordTypes.farm'), ({ farm }) => buildTextCell(farm.name), t('summary.total')],
    [t('terms.recordTypes.field'), ({ plan }) => buildTextCell(plan.fieldName)],
    [t('common.crop.label'), ({ plan }) => buildTextCell(getCropName(plan, t))],
    [t('terms.recordTypes.season'), ({ plan }) => buildTextCell(selectSeasonById(state, plan.seasonId)?.label)],
  ];
}

function listSummaryColumns(summaries: PlanSummary[], totals: PlanTotals, { t }: ReportContext): Column<PlanSummary>[] {
  function buildFigureColumn(header: string, figure: TotalledFigure, format: NumberFormatName): Column<PlanSummary> {
    return [
      header,
      ({ projection }) => buildNumberCell(projection[figure], format),
      buildNumberCell(totals[figure], format),
    ];
  }

  const totalRevenue = sumBy(summaries, ({ projection }) => projection.revenue);
  return [
    [t('terms.figures.hectares'), ({ plan }) => plan.hectares, buildNumberCell(totals.hectares)],
    buildFigureColumn(t('terms.figures.directCosts'), 'totalCost', 'rand'),
    buildFigureColumn(t('terms.figures.expectedHarvest'), 'productionTonnes', 'tonnes'),
    buildFigureColumn(t('terms.figures.marketed'), 'marketedTonnes', 'tonnes'),
    buildFigureColumn(t('terms.figures.projectedProfit'), 'profit', 'rand'),
    buildFigureColumn(t('terms.figures.profitPerHectare'), 'profitPerHa', 'rand'),
    buildFigureColumn(t('scenarios.shortfall.label'), 'shortfallTonnes', 'tonnes'),
    [
      t('scenarios.buyOut.profit'),
      ({ projection }) => buildNumberCell(projection.profitAfterBuyOut ?? projection.profit, 'rand'),
      buildNumberCell(totals.profitAfterBuyOut ?? totals.profit, 'rand'),
    ],
    [
      t('reports.workbook.percentMarketed'),
      ({ projection }) => buildPercentCell(projection.percentMarketed),
      buildPercentCell(totals.percentMarketed),
    ],
    [t('terms.figures.yield'), ({ plan }) => buildNumberCell(plan.yieldExpected, 'yield')],
    [t('terms.figures.planPrice'), ({ plan }) => buildNumberCell(plan.planPrice, 'randPerTonne')],
    [
      t('terms.figures.revenue'),
      ({ projection }) => buildNumberCell(projection.revenue, 'rand'),
      buildNumberCell(totalRevenue, 'rand'),
    ],
    [t('terms.figures.breakEvenPrice'), ({ projection }) => buildNumberCell(projection.breakEvenPrice, 'randPerTonne')],
    [t('terms.figures.breakEvenYield'), ({ projection }) => buildNumberCell(projection.breakEvenYield, 'yield')],
    [t('reports.pdf.missing'), (summary) => buildTextCell(describeMissingInputs(summary, t))],
  ];
}

/** A line keeps the values of its previous kind of entry, which are not part of the budget. */
function getQuantityLine({ costLine }: BudgetItem) {
  return costLine?.entry === 'qtyPrice' ? costLine : undefined;
}

function listBudgetColumns(totals: PlanTotals, { t, formatter }: ReportContext): Column<BudgetRow>[] {
  return [
    [
      t('sync.fields.category'),
      ({ costLine }) => t(costLine ? `terms.costCategories.${costLine.category}` : 'dashboard.costs.combined'),
    ],
    [t('sync.fields.label'), ({ costLine }) => buildTextCell(costLine?.label)],
    [t('terms.figures.costPerHectare'), ({ costPerHa }) => buildNumberCell(costPerHa, 'rand')],
    [t('terms.figures.hectares'), ({ plan }) => plan.hectares],
    [
      t('terms.figures.directCosts'),
      ({ amount }) => buildNumberCell(amount, 'rand'),
      buildNumberCell(totals.totalCost, 'rand'),
    ],
    [t('sync.fields.entry'), ({ costLine }) => buildTextCell(costLine && describeCostFormula(costLine, t, formatter))],
    [t('sync.fields.qtyPerHa'), (row) => buildNumberCell(getQuantityLine(row)?.qtyPerHa)],
    [t('sync.fields.unit'), (row) => buildTextCell(getQuantityLine(row) && getUnitName(row.costLine?.unit, t))],
    [t('sync.fields.unitPrice'), (row) => buildNumberCell(getQuantityLine(row)?.unitPrice, 'unitPrice')],
    [t('sync.fields.packSize'), (row) => buildNumberCell(getQuantityLine(row) && (row.costLine?.packSize ?? 1))],
  ];
}

/** The Summary matrix with a row for each of `summaries`, and their budgets with a row for each cost line. */
export function buildPlanSheets(state: RecordsState, summaries: PlanSummary[], context: ReportContext): DataSheet[] {
  const { t, today } = context;
  const totals = calculatePlanTotals(summaries);
  const identityColumns = listIdentityColumns(state, context);
  const summaryColumns = [...identityColumns, ...listSummaryColumns(summaries, totals, context)];
  const budgetColumns = [...identityColumns, ...listBudgetColumns(totals, context)];
  const budgetRows = summaries.flatMap((summary) =>
    listBudgetItems(summary).map((item) => ({ ...item, plan: summary.plan, farm: summary.farm })),
  );
  const footerRows = [
    [`${t('terms.figures.projectedProfit')}: ${describeProfitScope(totals.incompletePlanCount, t)}`],
    [t('reports.workbook.marketedNote')],
    [t('reports.pdf.priceBasis')],
    [t('reports.disclaimer')],
    [t('reports.pdf.preparedOn'), buildDateCell(today)],
  ];
  return [
    { ...buildSheet(t('reports.workbook.summary'), summaryColumns, summaries), footerRows },
    buildSheet(t('reports.recordTypes.budget'), budgetColumns, budgetRows),
  ];
}
