import { screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { buildFarm, buildId, FARM_ID, type RecordLists } from '@/test/factories';
import { createDeferred } from '@/test/fakes/deferred';
import { buildPickedFile } from '@/test/fakes/fake-documents';
import { renderApp } from '@/test/render-app';
import { buildSampleRecords, SECOND_FARM_ID } from '@/test/sample-records';
import { fillInput, pressButton, pressByRole, selectOption } from '@/test/user-actions';

const { farm } = buildSampleRecords();

async function openFile(kind: string, content: string | Uint8Array, records: RecordLists = { farm }) {
  const app = await renderApp({ records, path: `/import?kind=${kind}` });
  app.documents.pickFile.mockResolvedValue(buildPickedFile('sheet.csv', content));
  await pressButton('Choose a file');
  return app;
}

it('lists bad rows with their reasons, and saves the others only after confirmation', async () => {
  const { api, triggerSync, getPathname } = await openFile('rainfall', 'Date;mm\n2026/10/03;12,5\n\n2027/02/01;8');
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('Date “2027/02/01”: This day is still to come')).toBeOnTheScreen();
  await pressByRole('radio', 'New (1)');
  expect(screen.getByText('3 Oct 2026')).toBeOnTheScreen();
  await triggerSync();
  expect(api.getRecords('rainfall')).toEqual([]);

  await pressButton('Add 1 reading');
  await triggerSync();
  expect(api.getRecords('rainfall')).toMatchObject([{ farmId: FARM_ID, date: '2026-10-03', mm: 12.5 }]);
  expect(getPathname()).toBe('/');
});

it('imports a file of two farms one farm at a time', async () => {
  const { api, triggerSync } = await openFile('fields', 'Farm,Field,Ha\nRietfontein,Oos,10\nVaalbank,Wes,20');
  expect(screen.getByText(/^1 row is for another farm/)).toBeOnTheScreen();
  await pressButton('Add 1 field');
  expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  await selectOption('Add to farm', 'Vaalbank');
  await pressButton('Add 1 field');
  await triggerSync();
  expect(api.getRecords('field')).toMatchObject([
    { farmId: FARM_ID, name: 'Oos' },
    { farmId: SECOND_FARM_ID, name: 'Wes' },
  ]);
});

it('adds the rows to a farm that is created during the preview', async () => {
  await openFile('fields', 'Field,Ha\nOos,10');
  await pressButton(/^Add to farm/);
  await pressButton('New farm');
  await fillInput('Farm name', 'Welgelegen');
  await pressButton('Save');
  expect(screen.getByTestId('import-summary')).toHaveTextContent(/ · Welgelegen$/);
});

it('keeps its farm when another phone adds one that sorts first', async () => {
  const { api, triggerSync } = await openFile('fields', 'Field,Ha\nOos,10');
  api.seedRecords({ farm: [buildFarm({ id: buildId(900), name: 'Aandenking' })] });
  await triggerSync();
  expect(screen.getByTestId('import-summary')).toHaveTextContent(/ · Rietfontein$/);
});

it('asks about ambiguous columns, and creates a season for an account without one', async () => {
  const text = 'Reference;Crop;Tonnes;Price;Delivery\nK1;Sojabone;1,250;7620;03/05/2027';
  const { api, triggerSync } = await openFile('contracts', text, {});
  await pressButton(/^May 2027/);
  await pressButton(/separates thousands/);
  await pressButton('Add 1 contract');
  await triggerSync();
  const [season] = api.getRecords('season');
  expect(season).toMatchObject({ label: '2026/27' });
  expect(api.getRecords('contract')).toMatchObject([
    { seasonId: season?.id, crop: 'soybeans', tonnes: 1250, deliveryMonth: '2027-05', appliesToCrop: true },
  ]);
});

it('creates one farm and one field when a failed write is retried', async () => {
  const { api, keyValueStorage, triggerSync } = await openFile('fields', 'Field,Ha\nOos,10', {});
  keyValueStorage.failOperation('write');
  await pressButton('Add 1 field');
  expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
  keyValueStorage.clearFaults();
  await pressButton('Add 1 field');
  await triggerSync();
  expect(api.getRecords('farm')).toMatchObject([{ name: 'My farm' }]);
  expect(api.getRecords('field')).toMatchObject([{ name: 'Oos', farmId: api.getRecords('farm')[0]?.id }]);
});

it('says how to save text that is not UTF-8', async () => {
  await openFile('fields', Buffer.from('Land;Ha\nMôrelig;10', 'latin1'));
  expect(screen.getByText(/not UTF-8 text.*Save As and “CSV UTF-8”/)).toBeOnTheScreen();
});

it('refuses a file above 5 MB without reading it', async () => {
  const { documents } = await renderApp({ path: '/import?kind=rainfall' });
  const readBytes = jest.fn();
  documents.pickFile.mockResolvedValue({ name: 'rain.csv', byteCount: 5_242_881, readBytes });
  await pressButton('Choose a file');
  expect(screen.getByText(/^It is larger than 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('shares the template of the chosen kind in the chosen language', async () => {
  const { documents } = await renderApp({ path: '/import', language: 'af' });
  await pressButton(/^Lande/);
  await pressButton(/^Deel ’n sjabloon/);
  expect(documents.shareFile).toHaveBeenCalledWith({
    baseName: 'Siloplan-sjabloon - Lande',
    extension: 'csv',
    content: '\ufeffLand;Hektaar\r\nLand 1;120,5\r\n',
  });
});

it('ignores a second tap on the template while the share sheet is open', async () => {
  const { documents } = await renderApp({ path: '/import?kind=fields' });
  documents.shareFile.mockReturnValue(createDeferred().promise);
  await pressButton(/^Share a template/);
  await pressButton(/^Share a template/);
  expect(documents.shareFile).toHaveBeenCalledTimes(1);
});
