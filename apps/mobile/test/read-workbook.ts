import { strFromU8, unzipSync } from 'fflate';

type SheetRow = Record<string, string | number>;

function listMatches(xml: string, pattern: RegExp): string[] {
  return [...xml.matchAll(pattern)].map(([, content = '']) => content);
}

function decodeXmlText(text: string): string {
  return text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

export function readZipEntry(workbook: Uint8Array, path: string): string {
  const entry = unzipSync(workbook)[path];
  if (!entry) throw new Error(`The workbook has no entry ${path}`);
  return strFromU8(entry);
}

export function readSheetNames(workbook: Uint8Array): string[] {
  return listMatches(readZipEntry(workbook, 'xl/workbook.xml'), /<sheet [^>]*?name="(.*?)"/g);
}

/** Returns the rows below the header, keyed by header. Empty cells and formula cells are absent. */
export function readSheet(workbook: Uint8Array, sheetName: string): SheetRow[] {
  const strings = listMatches(readZipEntry(workbook, 'xl/sharedStrings.xml'), /<t(?: .*?)?>(.*?)<\/t>/gs);
  const sheetXml = readZipEntry(workbook, `xl/worksheets/sheet${readSheetNames(workbook).indexOf(sheetName) + 1}.xml`);
  const [headerCells, ...rows] = listMatches(sheetXml, /<row (.*?)<\/row>/g).map((rowXml) =>
    [...rowXml.matchAll(/<c r="([A-Z]+)([^>]*)><v>(.*?)<\/v>/g)].map(([, column, attributes, content]) => {
      const value = attributes?.includes('t="s"') ? decodeXmlText(strings[Number(content)]!) : Number(content);
      return [column, value] as const;
    }),
  );
  const headerByColumn = new Map(headerCells);
  return rows.map((cells) => Object.fromEntries(cells.map(([column, value]) => [headerByColumn.get(column), value])));
}
