import type { CostLine } from '@/api/records';
import type { RecordTables } from './data-state';

type CostLineTable = RecordTables['costLine'];

/** The live cost lines of each budget, in no particular order. */
type CostLineIndex = ReadonlyMap<string, readonly CostLine[]>;

/** An index is collected with its table. */
const indexCache = new WeakMap<CostLineTable, CostLineIndex>();

/** One pass without intermediate arrays, because every launch runs it over the largest table. */
function buildIndex(table: CostLineTable): CostLineIndex {
  const index = new Map<string, CostLine[]>();
  for (const id in table) {
    const line = table[id]!;
    if (line.deleted) continue;
    const lines = index.get(line.budgetId);
    if (lines) lines.push(line);
    else index.set(line.budgetId, [line]);
  }
  return index;
}

export function getCostLineIndex(table: CostLineTable): CostLineIndex {
  const index = indexCache.get(table) ?? buildIndex(table);
  indexCache.set(table, index);
  return index;
}

/** Caches the index of `table`, which differs from `baseTable` at `changedIds` only, so that an edit scans no table. */
export function deriveCostLineIndex(
  baseTable: CostLineTable,
  table: CostLineTable,
  changedIds: ReadonlySet<string>,
): void {
  const baseIndex = indexCache.get(baseTable);
  if (!baseIndex || table === baseTable) return;

  const index = new Map(baseIndex);
  const listLines = ({ budgetId }: CostLine) => index.get(budgetId) ?? [];
  for (const id of changedIds) {
    const oldLine = baseTable[id];
    const newLine = table[id];
    if (oldLine)
      index.set(
        oldLine.budgetId,
        listLines(oldLine).filter((line) => line.id !== id),
      );
    if (newLine?.deleted === false) index.set(newLine.budgetId, [...listLines(newLine), newLine]);
  }
  indexCache.set(table, index);
}
