import { screen } from '@testing-library/react-native';
import * as syncSummary from '@/features/sync-status/sync-summary';
import { buildBaseCase, buildFarm, FARM_ID, FIELD_ID } from '@/test/factories';
import { createFakeApi } from '@/test/fakes/fake-api';
import { createFakePhone } from '@/test/fakes/fake-phone';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton } from '@/test/user-actions';

afterEach(() => jest.restoreAllMocks());

it('leaves storage untouched after a failed read, and a retry recovers the unsynced change', async () => {
  jest.useRealTimers();
  const api = createFakeApi();
  const phone = createFakePhone(api);
  const { keyValueStorage, tokenStorage } = phone;
  await phone.signInAndSync();
  phone.network.setOffline(true);
  await phone.saveAndSync({ farm: [buildFarm()] });
  await phone.getManager().dispose();
  const storedEntries = keyValueStorage.getEntries();
  keyValueStorage.failOperation('read');

  await renderApp({ api, isSignedIn: false, services: { keyValueStorage, tokenStorage } });
  await pressButton('Try again');
  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
  expect(keyValueStorage.getEntries()).toEqual(storedEntries);
  keyValueStorage.clearFaults();
  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(api.getRecords('farm')).toMatchObject([{ name: 'Rietfontein' }]);
});

it('keeps an unsynced change through a render error and its retry', async () => {
  const path = `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}`;
  const { api } = await renderApp({ records: buildBaseCase(), path });
  api.setOffline(true);
  await fillInput('Hectares', '120');
  await pressButton('Save');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(syncSummary, 'SyncSummary').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await pressButton(/^Sync status: /);
  expect(screen.getByText('Your saved records are still on this phone.')).toBeOnTheScreen();

  api.setOffline(false);
  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(api.getRecords('field')).toMatchObject([{ hectares: 120 }]);
});
