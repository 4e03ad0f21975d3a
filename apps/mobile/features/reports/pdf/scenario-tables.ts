import type { Formatter } from '@/domain/formatter';
import { BUY_OUT_PREMIUM_PERCENT } from '@/domain/outcome';
import type { PlanSummary } from '@/domain/plan-summary';
import type { Projection } from '@/domain/projection';
import { calculateScenarios, SCENARIO_NAMES } from '@/domain/scenarios';
import { calculateSensitivityGrid, SENSITIVITY_CENTRE_INDEX } from '@/domain/sensitivity';
import { listScenarioRows } from '@/features/scenarios/scenario-rows';
import { getPlanName } from '@/i18n/labels';
import type { ReportContext } from '../report-context';
import { buildNumericColumn, buildProfitCell, describeShortfallMarker, renderTable, type TableCell } from './elements';
import { markup, type Markup } from './markup';

type ScenarioRow = ReturnType<typeof listScenarioRows>[number];

const SENSITIVITY_STEP_PERCENT = 10;
/** The screen starts with profit. A statement starts with the figures that it is derived from. */
const LEADING_FIGURES: ScenarioRow['figure'][] = ['productionTonnes', 'revenue', 'contractedRevenue', 'totalCost'];

function buildScenarioCell(
  { figure, formatValue }: ScenarioRow,
  projection: Projection,
  context: ReportContext,
): TableCell {
  const value = projection[figure];
  if (figure === 'profit' || figure === 'profitPerHa')
    return buildProfitCell({ ...projection, profit: value }, context);
  return figure === 'profitAfterBuyOut' ? buildProfitCell({ profit: value }, context) : formatValue(value);
}

export function renderScenarios(summary: PlanSummary, context: ReportContext): Markup[] {
  const { t, formatter } = context;
  const { formatYield, formatTonnes, formatRandPerTonne } = formatter;
  const { requiredUnsoldPrice, unsoldTonnes, isCostCoveredByContracts } = summary.projection;
  const scenarios = calculateScenarios(summary);
  const projections = SCENARIO_NAMES.map((name) => scenarios[name]);
  const buyOutPrice = projections.find(({ hasShortfall }) => hasShortfall)?.buyOutPrice;
  const buyOutRule = t('reports.pdf.buyOutRule', { percent: BUY_OUT_PREMIUM_PERCENT });
  const rows = listScenarioRows(projections, t, formatter);
  const leadingRows = rows.filter(({ figure }) => LEADING_FIGURES.includes(figure));

  return renderTable({
    title: t('reports.pdf.scenarios'),
    columns: [
      { header: '' },
      ...SCENARIO_NAMES.map((name) => {
        const yieldText = formatYield(scenarios[name].yieldPerHa);
        return buildNumericColumn(markup`${t(`terms.scenarios.${name}`)} <small>${yieldText}</small>`, 20);
      }),
    ],
    rows: [...leadingRows, ...rows.filter((row) => !leadingRows.includes(row))].map((row) => ({
      cells: [row.label, ...projections.map((projection) => buildScenarioCell(row, projection, context))],
      isTotal: row.figure === 'profit',
    })),
    notes: [
      requiredUnsoldPrice &&
        t('reports.pdf.requiredPrice', {
          tonnes: formatTonnes(unsoldTonnes),
          price: formatRandPerTonne(requiredUnsoldPrice),
        }),
      isCostCoveredByContracts && t('reports.pdf.costCovered'),
      describeShortfallMarker(projections, context),
      buyOutPrice && `${t('scenarios.buyOut.price')}: ${formatRandPerTonne(buyOutPrice)}. ${buyOutRule}`,
    ],
  });
}

function describeChange(percent: number | undefined, { formatPercent }: Formatter): string {
  if (!percent) return '';
  return percent > 0 ? `+${formatPercent(percent)}` : formatPercent(percent);
}

export function renderSensitivityGrid(summary: PlanSummary, context: ReportContext): Markup[] {
  const { t, formatter } = context;
  if (!summary.projection.isComplete || !summary.projection.pricePerTonne) return [];
  const { changePercents, yields, prices, cells } = calculateSensitivityGrid(summary, SENSITIVITY_STEP_PERCENT);
  const centreProjection = cells[SENSITIVITY_CENTRE_INDEX]?.[SENSITIVITY_CENTRE_INDEX];

  function buildGridCell(projection: Projection): TableCell {
    const cell = buildProfitCell(projection, context);
    return projection === centreProjection ? { ...cell, className: `${cell.className} selected` } : cell;
  }

  return renderTable({
    // A long budget moves the grid to the next page, so its title names the plan.
    title: markup`${t('reports.pdf.sensitivity')} <small>${getPlanName(summary.plan, t)}</small>`,
    columns: [
      { header: t('terms.figures.yield') },
      ...prices.map((price, index) => {
        const changeText = describeChange(changePercents[index], formatter);
        return buildNumericColumn(markup`<small>${changeText}</small> ${formatter.formatRandPerTonne(price)}`, 17);
      }),
    ],
    rows: cells.map((projections, index) => ({
      cells: [
        { text: formatter.formatYield(yields[index]), detail: describeChange(changePercents[index], formatter) },
        ...projections.map(buildGridCell),
      ],
    })),
    notes: [t('reports.pdf.sensitivityAxes'), describeShortfallMarker(cells.flat(), context)],
  });
}
