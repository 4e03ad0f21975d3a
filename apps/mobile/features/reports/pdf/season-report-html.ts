import type { ReportContext } from '../report-context';
import type { SeasonReport } from '../select-season-report';
import { renderContractPosition, renderSeasonContracts } from './contract-tables';
import { renderCostBreakdown, renderOverheads } from './cost-tables';
import { renderNotes } from './elements';
import { markup, type Markup } from './markup';
import { renderPlanPage } from './plan-page';
import { renderCompletePlans, renderIncompletePlans } from './plan-tables';
import { renderIncomeStatements, renderKeyFigures, renderReportHeader } from './season-overview';
import { REPORT_STYLES } from './styles';

/** The builder awaits it, so that the caller can yield the JavaScript thread. */
export type ProgressHandler = (percent: number) => Promise<void>;

const PLANS_PER_PROGRESS_EVENT = 20;

/** Builds a self-contained A4 document: the season's summary, then a page for each plan. */
export async function buildSeasonReportHtml(
  report: SeasonReport,
  context: ReportContext,
  onProgress?: ProgressHandler,
): Promise<string> {
  const { t, language } = context;
  const planPages: Markup[] = [];
  for (const summary of report.summaries) {
    const pageCount = planPages.push(renderPlanPage(summary, report, context));
    if (pageCount % PLANS_PER_PROGRESS_EVENT === 0) await onProgress?.((100 * pageCount) / report.summaries.length);
  }

  return markup`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('reports.pdf.title')} ${report.season.label}</title>
${REPORT_STYLES}
</head>
<body>
${renderReportHeader(report, context)}
${renderKeyFigures(report, context)}
${renderNotes([report.farm && t('reports.pdf.farmScope'), t('reports.pdf.priceBasis'), t('reports.disclaimer')])}
${renderIncomeStatements(report, context)}
${renderContractPosition(report, context)}
${renderIncompletePlans(report, context)}
${renderCompletePlans(report, context)}
${renderCostBreakdown(report, context)}
${renderOverheads(report, context)}
${renderSeasonContracts(report, context)}
${planPages}
</body>
</html>`.html;
}
