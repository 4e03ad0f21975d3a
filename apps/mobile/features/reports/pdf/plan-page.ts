import type { CropPlan } from '@/api/records';
import type { PlanSummary } from '@/domain/plan-summary';
import { getSiloName } from '@/features/silos/silo-reference';
import { getPlanName, joinDetails } from '@/i18n/labels';
import { describeMissingInputs } from '../describe-missing-inputs';
import type { ReportContext } from '../report-context';
import type { SeasonReport } from '../select-season-report';
import { renderPlanContracts } from './contract-tables';
import { renderBudget } from './cost-tables';
import { buildProfitCell, renderFigures } from './elements';
import { markup, type Markup } from './markup';
import { renderScenarios, renderSensitivityGrid } from './scenario-tables';

function describePriceSource(plan: CropPlan, { t, formatter }: ReportContext): string | null {
  if (plan.planPrice == null) return null;
  const dateText = plan.planPriceSetAt && formatter.formatDate(plan.planPriceSetAt);
  return joinDetails(t(`reports.pdf.priceSources.${plan.planPriceSource}`), dateText);
}

function renderPlanFigures({ plan, projection }: PlanSummary, context: ReportContext): Markup {
  const { t } = context;
  const { formatTonnes, formatHectares, formatYield, formatRandPerTonne, formatPercent } = context.formatter;
  return renderFigures([
    {
      label: t('terms.figures.projectedProfit'),
      ...buildProfitCell(projection, context),
      detail: t('dashboard.beforeOverheads'),
    },
    {
      label: t('terms.figures.planPrice'),
      text: formatRandPerTonne(plan.planPrice),
      detail: describePriceSource(plan, context),
    },
    {
      label: t('terms.figures.expectedHarvest'),
      text: formatTonnes(projection.productionTonnes),
      detail: `${formatHectares(plan.hectares)} × ${formatYield(plan.yieldExpected)}`,
    },
    {
      label: t(projection.isOverMarketed ? 'terms.figures.overMarketed' : 'terms.figures.marketed'),
      text: formatPercent(projection.percentMarketed),
      detail: formatTonnes(projection.marketedTonnes),
    },
  ]);
}

export function renderPlanPage(summary: PlanSummary, { season, silos }: SeasonReport, context: ReportContext): Markup {
  const { t, formatter, today } = context;
  const { plan, farm } = summary;
  const siloName = getSiloName(plan, silos);
  const subtitle = joinDetails(farm.name, siloName && `${t('common.silo.delivery')}: ${siloName}`);
  const missingText = describeMissingInputs(summary, t);
  return markup`<article>
<header>
<div><h2>${getPlanName(plan, t)}</h2><p>${subtitle}</p></div>
<aside>${t('reports.pdf.title')} ${season.label}<br>${formatter.formatDate(today)}</aside>
</header>
${missingText && markup`<p class="alert warning"><strong>${t('reports.pdf.incompletePlan')}:</strong> ${missingText}</p>`}
${renderPlanFigures(summary, context)}
${renderBudget(summary, context)}
${renderPlanContracts(summary, silos, context)}
${renderScenarios(summary, context)}
${renderSensitivityGrid(summary, context)}
</article>`;
}
