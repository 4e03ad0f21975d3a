import type Big from 'big.js';
import type { ReportContext } from '../report-context';
import { markup, type Markup, type MarkupChild } from './markup';

interface StyledText {
  text: string;
  /** Follows `text` in smaller type. */
  detail?: string | null;
  className?: string;
}

export type TableCell = string | StyledText;

export interface TableRow {
  cells: TableCell[];
  isTotal?: boolean;
}

export interface TableColumn {
  header: MarkupChild;
  /** A preferred width. A numeric column grows beyond it rather than wrap a figure. */
  widthPercent?: number;
  isNumeric?: boolean;
}

type Note = string | null | undefined | false;

interface Table {
  title: MarkupChild;
  columns: TableColumn[];
  rows: TableRow[];
  totalCells?: TableCell[];
  notes?: Note[];
}

/** Two sections of single-line rows fit on a page, and so does one section of three-line rows. */
const MAX_ROWS_PER_SECTION = 20;
const SHORTFALL_MARKER = '†';

export function buildNumericColumn(header: MarkupChild, widthPercent: number): TableColumn {
  return { header, widthPercent, isNumeric: true };
}

/** Colours a loss, and marks a profit that excludes the buy-out of a shortfall. */
export function buildProfitCell(
  { profit, hasShortfall }: { profit: Big | null; hasShortfall?: boolean },
  { formatter }: ReportContext,
): StyledText {
  const prefix = profit && hasShortfall ? `${SHORTFALL_MARKER}\u00a0` : '';
  return { text: prefix + formatter.formatRand(profit), className: profit?.lt(0) ? 'loss' : '' };
}

export function describeShortfallMarker(outcomes: { hasShortfall: boolean }[], { t }: ReportContext): Note {
  return outcomes.some(({ hasShortfall }) => hasShortfall) && `${SHORTFALL_MARKER} ${t('reports.pdf.shortfallLegend')}`;
}

export function renderNotes(notes: Note[]): MarkupChild {
  return notes.map((note) => note && markup`<p class="note">${note}</p>`);
}

export function renderFigures(figures: (StyledText & { label: string })[]): Markup {
  const tiles = figures.map(
    ({ label, text, detail, className }) =>
      markup`<div>${label}<strong class="${className}">${text}</strong><small>${detail}</small></div>`,
  );
  return markup`<div class="figures">${tiles}</div>`;
}

function renderCell(cell: TableCell, column: TableColumn | undefined): Markup {
  const { text, detail, className }: StyledText = typeof cell === 'string' ? { text: cell } : cell;
  const detailMarkup = detail && markup` <small>${detail}</small>`;
  return markup`<td class="${column?.isNumeric && 'numeric '}${className}">${text}${detailMarkup}</td>`;
}

function renderRow({ cells, isTotal }: TableRow, columns: TableColumn[]): Markup {
  return markup`<tr class="${isTotal && 'total'}">${cells.map((cell, index) => renderCell(cell, columns[index]))}</tr>`;
}

function renderHeaderCell({ header, widthPercent, isNumeric }: TableColumn): Markup {
  const width = widthPercent ? `${widthPercent}%` : 'auto';
  return markup`<th class="${isNumeric && 'numeric'}" style="width:${width}">${header}</th>`;
}

/**
 * Renders nothing without `rows`. WebKit neither repeats a `thead` nor applies `break-inside` to a row, so a long table
 * becomes several unbreakable sections, each with the header.
 */
export function renderTable({ title, columns, rows, totalCells, notes = [] }: Table): Markup[] {
  const sectionCount = Math.ceil(rows.length / MAX_ROWS_PER_SECTION);
  const rowsPerSection = Math.ceil(rows.length / sectionCount);
  return Array.from({ length: sectionCount }, (_, index) => {
    const isLast = index === sectionCount - 1;
    const sectionRows = rows.slice(index * rowsPerSection, (index + 1) * rowsPerSection);
    if (isLast && totalCells) sectionRows.push({ cells: totalCells, isTotal: true });
    return markup`<section>
<h3>${title}${sectionCount > 1 && markup` <small>${`${index + 1}/${sectionCount}`}</small>`}</h3>
<table><thead><tr>${columns.map(renderHeaderCell)}</tr></thead>
<tbody>${sectionRows.map((row) => renderRow(row, columns))}</tbody></table>
${isLast && renderNotes(notes)}</section>`;
  });
}
