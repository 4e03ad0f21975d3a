import { A4_PAGE } from '@/services/document-formats';
import { lightColors as colors } from '@/theme/colors';
import { markup } from './markup';

// The fonts are the platforms' own. WebKit has no page margin boxes, so a PDF from iOS has no page numbers.
export const REPORT_STYLES = markup`<style>
@page {
  size: A4;
  margin: ${String(A4_PAGE.margin)}pt;
  font: 7pt Roboto, Helvetica, sans-serif;
  color: ${colors.onSurfaceVariant};
  @bottom-left { content: 'Siloplan'; }
  @bottom-right { content: counter(page) ' / ' counter(pages); }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  font: 8pt/1.25 Roboto, Helvetica, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  color: ${colors.onSurface};
  background: ${colors.surface};
}
article { break-before: page; }
section, tr { break-inside: avoid; }
section { padding-top: 12pt; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 7pt; border-bottom: 1.5pt solid ${colors.primary}; }
header div { min-width: 0; }
header p { margin-top: 2pt; font-size: 9pt; }
header aside { flex: none; max-width: 35%; text-align: right; }
h1 { font-size: 20pt; }
h2 { font-size: 14pt; }
h3 { margin-bottom: 4pt; font-size: 10pt; }
h1, h2, h3 { color: ${colors.onPrimaryContainer}; }
small, .note, header aside { font-size: 7.5pt; font-weight: normal; color: ${colors.onSurfaceVariant}; }
.note { margin-top: 3pt; }
.alert { margin-top: 8pt; padding: 6pt 8pt; }

.figures { display: flex; gap: 6pt; margin-top: 8pt; }
.figures div { flex: 1; padding: 6pt 8pt; background: ${colors.background}; }
.figures strong { display: block; margin: 1pt 0; font-size: 12pt; white-space: nowrap; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 1.5pt 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${colors.outlineVariant}; }
td { overflow-wrap: anywhere; }
th { padding-block: 2.5pt; font-size: 7.5pt; vertical-align: bottom; background: ${colors.surfaceVariant}; }
.numeric { text-align: right; }
td.numeric { white-space: nowrap; }
.total td { font-weight: bold; border-top: 1pt solid ${colors.outline}; }
.warning { color: ${colors.onWarningContainer}; background: ${colors.warningContainer}; }
.loss { color: ${colors.error}; }
td.loss { background: ${colors.errorContainer}; }
.selected { font-weight: bold; outline: 1pt solid ${colors.onSurface}; outline-offset: -1pt; }
</style>`;
