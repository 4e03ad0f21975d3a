import type Big from 'big.js';
import type { Contract, Silo } from '@/api/records';
import { getContractScope } from '@/domain/contract';
import type { Formatter } from '@/domain/formatter';
import type { PlanSummary } from '@/domain/plan-summary';
import { getSiloName } from '@/features/silos/silo-reference';
import { getCropName, joinDetails } from '@/i18n/labels';
import type { ReportContext } from '../report-context';
import type { SeasonReport } from '../select-season-report';
import { buildNumericColumn, renderNotes, renderTable, type TableCell } from './elements';
import { markup, type Markup } from './markup';

function describeDelivery(contract: Contract, silos: Silo[], { formatMonth }: Formatter): string {
  return joinDetails(formatMonth(contract.deliveryMonth), getSiloName(contract, silos));
}

function buildShortfallCell(tonnes: Big, { formatTonnes }: Formatter): TableCell {
  return { text: formatTonnes(tonnes), className: tonnes.gt(0) ? 'warning' : '' };
}

export function renderContractPosition(
  { positions, totals, summaries }: SeasonReport,
  { t, formatter }: ReportContext,
): Markup[] {
  const { formatTonnes, formatPercent, formatRandPerTonne } = formatter;
  return renderTable({
    title: t('reports.pdf.position'),
    columns: [
      { header: t('common.crop.label') },
      buildNumericColumn(t('terms.figures.expectedHarvest'), 12),
      buildNumericColumn(t('terms.figures.marketed'), 12),
      buildNumericColumn(t('terms.units.percent'), 8),
      buildNumericColumn(t('contracts.position.averagePrice'), 15),
      buildNumericColumn(t('reports.pdf.expectedShortfall'), 15),
      buildNumericColumn(t('reports.pdf.pessimisticShortfall'), 16),
    ],
    rows: positions.map((position) => ({
      cells: [
        {
          text: getCropName(position, t),
          detail: position.shortfallTonnes.gt(0) ? t('terms.figures.overMarketed') : null,
        },
        formatTonnes(position.productionTonnes),
        formatTonnes(position.marketedTonnes),
        formatPercent(position.percentMarketed),
        formatRandPerTonne(position.averageLockedPrice),
        buildShortfallCell(position.shortfallTonnes, formatter),
        buildShortfallCell(position.pessimisticShortfallTonnes, formatter),
      ],
    })),
    notes: [
      summaries.some(({ pessimistic }) => pessimistic.hasShortfall) && t('reports.pdf.cropShortfalls'),
      totals.unlinkedTonnes.gt(0) && t('reports.pdf.unlinked', { tonnes: formatTonnes(totals.unlinkedTonnes) }),
    ],
  });
}

export function renderSeasonContracts(
  { contracts, summaries, silos }: SeasonReport,
  { t, formatter }: ReportContext,
): Markup[] {
  const fieldNameByPlanId = new Map(summaries.map(({ plan }) => [plan.id, plan.fieldName]));
  return renderTable({
    title: t('reports.recordTypes.contract'),
    columns: [
      { header: t('sync.fields.reference') },
      { header: t('common.crop.label'), widthPercent: 13 },
      { header: t('contracts.editor.scope'), widthPercent: 17 },
      { header: t('reports.pdf.delivery'), widthPercent: 21 },
      buildNumericColumn(t('terms.figures.tonnes'), 10),
      buildNumericColumn(t('terms.figures.lockedPrice'), 16),
    ],
    rows: contracts.map((contract) => ({
      cells: [
        { text: contract.reference, detail: contract.buyer },
        getCropName(contract, t),
        fieldNameByPlanId.get(contract.cropPlanId ?? '') ?? t(`contracts.editor.scopes.${getContractScope(contract)}`),
        describeDelivery(contract, silos, formatter),
        formatter.formatTonnes(contract.tonnes),
        formatter.formatRandPerTonne(contract.lockedPrice),
      ],
    })),
  });
}

export function renderPlanContracts(
  { contracts }: PlanSummary,
  silos: Silo[],
  { t, formatter }: ReportContext,
): Markup[] {
  const title = t('reports.recordTypes.contract');
  if (contracts.length === 0) {
    return [markup`<section><h3>${title}</h3>${renderNotes([t('reports.pdf.noContracts')])}</section>`];
  }
  return renderTable({
    title,
    columns: [
      { header: t('sync.fields.reference') },
      { header: t('reports.pdf.delivery'), widthPercent: 24 },
      buildNumericColumn(t('terms.figures.tonnes'), 12),
      buildNumericColumn(t('terms.figures.lockedPrice'), 20),
    ],
    rows: contracts.map(({ contract, tonnes, lockedPrice }) => ({
      cells: [
        contract ? { text: contract.reference, detail: contract.buyer } : t('reports.pdf.cropShare'),
        contract ? describeDelivery(contract, silos, formatter) : '',
        formatter.formatTonnes(tonnes),
        formatter.formatRandPerTonne(lockedPrice),
      ],
    })),
  });
}
