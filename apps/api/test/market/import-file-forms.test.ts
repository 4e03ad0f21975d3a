import { beforeEach, describe, expect, it } from 'vitest';
import { readQuotesFile, readSiloBasisFile, readSilosFile } from '../../src/market/import/read-market-files.js';
import { setClock } from '../support/clock.js';
import { NOW, writeCsvFile, writeTemporaryFile } from './market-support.js';

const silo = { id: 'danielsrus', name: 'Daniëlsrus', region: 'Free State' };

const readBasisFile = (filePath: string) => readSiloBasisFile(filePath, [silo], {});

beforeEach(() => setClock(NOW));

describe.for([
  {
    name: 'quotes',
    readFile: (filePath: string) => readQuotesFile(filePath, {}),
    text: 'commodity,contractMonth,price,sourceTimestamp\nWhite maize,2027-07,4150.5,2026-10-03T09:42:00Z\n',
    afrikaansText: 'Gewas;Kontrakmaand;Prys (R/t);Tydstempel\nWitmielies;Julie 2027;R4\u00a0150,50;3 Okt 2026 11:42\n',
    expected: {
      commodity: 'maize-white',
      contractMonth: '2027-07',
      price: 4150.5,
      sourceTimestamp: '2026-10-03T09:42:00.000Z',
    },
  },
  {
    name: 'silos',
    readFile: (filePath: string) => readSilosFile(filePath, []),
    text: 'name,region\nDaniëlsrus,Free State\n',
    afrikaansText: 'Streek;Naam\nFree State;Daniëlsrus\n',
    expected: silo,
  },
  {
    name: 'basis',
    readFile: readBasisFile,
    text: 'silo,commodity,basis,effective_date\nDaniëlsrus,soybeans,300.5,2026/10/25\n',
    afrikaansText: 'Silo;Gewas;Basis;Geldig vanaf\nDaniëlsrus;SOJABONE;300,50;25/10/2026\n',
    expected: { siloId: 'danielsrus', commodity: 'soybeans', basis: 300.5, effectiveDate: '2026-10-25' },
  },
])('a $name file', ({ readFile, text, afrikaansText, expected }) => {
  const readContent = async (content: string | Buffer) => readFile(await writeTemporaryFile(content));

  it.for([
    ['commas', text],
    ['semicolons', text.replaceAll(',', ';')],
    ['tabs', text.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${text.replaceAll(',', ';')}`],
    ['Afrikaans names and number forms', afrikaansText],
    ['a quoted decimal comma', text.replace(/(\d+)\.5/, '"$1,5"')],
    ['quoted cells after spaces', text.replace(/[^,\n]+/g, ' "$&"')],
    ['a byte order mark', `\ufeff${text}`],
    ['CRLF line endings', text.replaceAll('\n', '\r\n')],
    ['decomposed accents', text.normalize('NFD')],
    ['an upper-case header', text.replace(/.*/, (header) => header.toUpperCase())],
    ['a title above the header', `Silo "lys", Oktober 2026\n\n${text}`],
    ['empty rows', text.replaceAll('\n', '\n\n,,,\n')],
    ['a repeated header', text + text],
    ['an unknown column', text.replaceAll('\n', ',note\n')],
  ])('is read with %s', async ([, content]) => {
    expect(await readContent(content)).toEqual([expected]);
  });

  it.for(['latin1', 'utf16le'] as const)('is refused in %s, with how to save it', async (encoding) => {
    await expect(readContent(Buffer.from(afrikaansText, encoding))).rejects.toThrow('Save As and "CSV UTF-8"');
  });

  it('is refused above 5 MB', async () => {
    await expect(readContent(text.padEnd(5 * 1024 * 1024 + 1))).rejects.toThrow('exceeds the limit of 5 MB');
  });
});

describe('structural errors', () => {
  it.for([
    ['', 'Missing: silo, commodity, basis, effectiveDate'],
    ['silo;crop;date\nReitz;WMAZ;2026-10-03', 'Missing: basis'],
    ['silo,crop,date,basis (USD/t)\nReitz,WMAZ,2026-10-03,16', 'Missing: basis'],
    ['silo,crop,date,basis', 'Expected data below the header in row 1'],
    ['silo,crop,date,basis,datum', 'Row 1: Expected one effectiveDate column, found "date" and "datum"'],
    ['silo,crop,date,basis\nReitz,WMAZ,2026-10-03,300,50', 'Row 2: More cells than the header'],
    ['silo,crop,date,basis,note\nReitz,WMAZ,2026-10-03,300,50,', 'Row 2: More cells than the header'],
    ['Title\nsilo,crop,date,basis\n\n"Reitz,WMAZ,2026-10-03,300\n\n', 'Row 4: Expected a closing quotation mark'],
  ])('rejects %j', async ([text, expectedMessage]) => {
    await expect(readBasisFile(await writeCsvFile(text))).rejects.toThrow(expectedMessage);
  });

  it('accepts 50 000 rows', async () => {
    const filePath = await writeCsvFile('name,region', 'Daniëlsrus,Free State\n'.repeat(50_000));

    expect(await readSilosFile(filePath, [])).toEqual([silo]);
  });

  it('rejects 50 001 rows', async () => {
    const filePath = await writeCsvFile('name,region', 'Daniëlsrus,Free State\n'.repeat(50_001));

    await expect(readSilosFile(filePath, [])).rejects.toThrow('exceeds the limit of 50000 rows');
  });
});
