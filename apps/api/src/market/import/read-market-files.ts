import { z } from 'zod';
import { basisSchema, calendarDateSchema } from '../../common/value.schemas.js';
import { incomingCommoditySchema, incomingQuoteSchema } from '../incoming.schemas.js';
import { getQuoteKey, getSiloBasisKey } from '../market-keys.js';
import { type Quote, type Silo, type SiloBasis, siloSchema } from '../market.schemas.js';
import { toNameKey, toSlug } from '../name-matching.js';
import { amountFormat, createColumnSchema, dateFormat, monthFormat, timestampFormat } from './column-schemas.js';
import type { ImportOptions } from './import-options.js';
import { parseCsvRows } from './parse-csv-rows.js';
import { type CsvRow, readCsvRows } from './read-csv-rows.js';

const COMMODITY_HEADERS = ['crop', 'product', 'kommoditeit', 'gewas', 'produk'];
const SILO_NAME_HEADERS = ['silo', 'silo name', 'silonaam'];

function listCells<Column extends string>(rows: CsvRow<Column>[], column: NoInfer<Column>): string[] {
  return rows.map(({ cells }) => cells[column]);
}

/** Returns a function that lists the ids of the silos with a given name. */
function createSiloIdLookup(silos: Silo[]): (name: string) => string[] {
  const idsByNameKey = new Map<string, string[]>();
  const listSiloIds = (name: string) => idsByNameKey.get(toNameKey(name)) ?? [];
  for (const { id, name } of silos) idsByNameKey.set(toNameKey(name), [...listSiloIds(name), id]);
  return listSiloIds;
}

function formatSharedNameError(siloIds: string[]): string {
  return `Several silos have this name. Expected one of the ids ${siloIds.join(', ')}`;
}

export async function readQuotesFile(filePath: string, options: ImportOptions): Promise<Quote[]> {
  const rows = await readCsvRows(filePath, {
    headerAliases: {
      commodity: COMMODITY_HEADERS,
      contractMonth: ['month', 'delivery month', 'kontrakmaand', 'maand', 'leweringsmaand'],
      price: ['SAFEX price', 'prys', 'markprys', 'SAFEX-prys'],
      sourceTimestamp: ['timestamp', 'time', 'date', 'brontydstempel', 'tydstempel', 'tyd', 'datum'],
    },
  });
  const { 'date-order': dateOrder, 'decimal-separator': decimalSeparator } = options;
  const { commodity, contractMonth, price, sourceTimestamp } = incomingQuoteSchema.shape;
  const rowSchema = z.object({
    commodity,
    contractMonth: createColumnSchema(monthFormat, listCells(rows, 'contractMonth'), dateOrder).pipe(contractMonth),
    price: createColumnSchema(amountFormat, listCells(rows, 'price'), decimalSeparator).pipe(price),
    sourceTimestamp: createColumnSchema(timestampFormat, listCells(rows, 'sourceTimestamp'), dateOrder).pipe(
      sourceTimestamp,
    ),
  });
  return parseCsvRows(rows, rowSchema, (quote) => `${getQuoteKey(quote)} at ${quote.sourceTimestamp}`);
}

/** A row without an id takes that of the stored silo with its name, or else the slug of its name. */
export async function readSilosFile(filePath: string, storedSilos: Silo[]): Promise<Silo[]> {
  const rows = await readCsvRows(filePath, {
    headerAliases: {
      id: ['silo id'],
      name: [...SILO_NAME_HEADERS, 'naam'],
      region: ['province', 'streek', 'provinsie'],
    },
    optionalColumns: ['id'],
  });
  const listSiloIds = createSiloIdLookup(storedSilos);
  const rowSchema = siloSchema
    .extend({ id: z.string() })
    .transform((silo, context) => {
      const siloIds = silo.id ? [toSlug(silo.id)] : listSiloIds(silo.name);
      const id = siloIds[0] ?? toSlug(silo.name);
      const addIdIssue = (message: string) => context.addIssue({ code: 'custom', path: ['id'], message });
      if (siloIds.length > 1) addIdIssue(formatSharedNameError(siloIds));
      if (!id) addIdIssue('Expected an id, or else a name, that contains a Latin letter or a digit');
      return { ...silo, id };
    })
    .pipe(siloSchema);
  return parseCsvRows(rows, rowSchema, ({ id }) => `id ${id}`);
}

/** The silo column holds the id or the name of one of `storedSilos`. */
export async function readSiloBasisFile(
  filePath: string,
  storedSilos: Silo[],
  options: ImportOptions,
): Promise<SiloBasis[]> {
  const rows = await readCsvRows(filePath, {
    headerAliases: {
      silo: [...SILO_NAME_HEADERS, 'silo id'],
      commodity: COMMODITY_HEADERS,
      basis: ['silo basis'],
      effectiveDate: [
        'date',
        'effective from',
        'valid from',
        'datum',
        'effektiewe datum',
        'ingangsdatum',
        'geldig vanaf',
      ],
    },
  });
  const storedIds = new Set(storedSilos.map(({ id }) => id));
  const listSiloIds = createSiloIdLookup(storedSilos);
  const rowSchema = z
    .object({
      silo: z.string().transform((cell, context) => {
        const siloIds = storedIds.has(cell) ? [cell] : listSiloIds(cell);
        if (siloIds.length > 1) context.addIssue(formatSharedNameError(siloIds));
        const siloId = siloIds[0] ?? toSlug(cell);
        if (!storedIds.has(siloId)) context.addIssue('Expected the name or id of a stored silo; import-silos adds one');
        return siloId;
      }),
      commodity: incomingCommoditySchema,
      basis: createColumnSchema(amountFormat, listCells(rows, 'basis'), options['decimal-separator']).pipe(basisSchema),
      effectiveDate: createColumnSchema(dateFormat, listCells(rows, 'effectiveDate'), options['date-order']).pipe(
        calendarDateSchema,
      ),
    })
    .transform(({ silo, ...fields }) => ({ siloId: silo, ...fields }));
  return parseCsvRows(rows, rowSchema, getSiloBasisKey);
}
