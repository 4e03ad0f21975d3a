import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { buildFileName } from './document-formats';
import { nativeDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Writes to the in-memory file system that expo-file-system provides under Jest, and returns the URI. */
function writeCacheFile(name: string, content: string): string {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

it.each([
  ['Reënval 2026/27', 'Reënval 2026-27.csv'],
  ['../<b>Oos\n', 'b-Oos.csv'],
  ['?*', 'Siloplan.csv'],
  ['a'.repeat(300), `${'a'.repeat(80)}.csv`],
])('builds a safe file name from %j', (baseName, expectedName) => {
  expect(buildFileName(baseName, 'csv')).toBe(expectedName);
});

it('shares a file with its content and MIME type', async () => {
  await nativeDocuments.shareFile({ baseName: 'Rain', extension: 'csv', content: 'Date,mm' });

  const file = new File(Paths.cache, 'documents/Rain.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
  expect(await file.text()).toBe('Date,mm');
});

it('replaces an earlier PDF of the same name', async () => {
  await nativeDocuments.shareFile({ baseName: 'Report', extension: 'pdf', content: 'previous' });
  const expectedUri = new File(Paths.cache, 'documents/Report.pdf').uri;
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: writeCacheFile('print.pdf', 'current'), numberOfPages: 1 });

  await nativeDocuments.sharePdf({ baseName: 'Report', html: '<p></p>' });

  expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, { mimeType: 'application/pdf' });
  expect(await new File(expectedUri).text()).toBe('current');
});

it('reads the size of a picked file whose provider omits it', async () => {
  const asset = { name: 'rain.csv', uri: writeCacheFile('picked.csv', 'Date,mm'), lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  await expect(nativeDocuments.pickFile()).resolves.toMatchObject({ name: 'rain.csv', byteCount: 7 });
});

it('deletes shared and picked files', async () => {
  const asset = { name: 'rain.csv', uri: writeCacheFile('picked.csv', 'Date,mm'), lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await nativeDocuments.pickFile();
  await nativeDocuments.shareFile({ baseName: 'Rain', extension: 'csv', content: 'Date,mm' });

  await nativeDocuments.deleteCachedFiles();

  expect(Paths.cache.list()).toEqual([]);
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(nativeDocuments.pickFile()).resolves.toBeNull();
});
