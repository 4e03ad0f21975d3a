import { screen } from '@testing-library/react-native';
import {
  buildBaseCase,
  buildContract,
  buildFarm,
  buildField,
  buildId,
  buildRainfall,
  buildSeason,
  FARM_ID,
  FIELD_ID,
} from '@/test/factories';
import { OWNER_CREDENTIALS } from '@/test/fakes/fake-accounts';
import { createFakePhone, disposePhones } from '@/test/fakes/fake-phone';
import { advanceTime, renderApp } from '@/test/render-app';
import { fillInput, pressButton } from '@/test/user-actions';

const FIELD_EDITOR = { records: buildBaseCase(), path: `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}` };
const INDICATOR_NAME = /^Sync status: /;

afterEach(disposePhones);

const getIndicator = () => screen.getByRole('button', { name: INDICATOR_NAME });

async function saveHectares(hectares: string): Promise<void> {
  await fillInput('Hectares', hectares);
  await pressButton('Save');
}

it('acceptance check 10: rain added offline is listed, and reaches a second phone after a reconnect', async () => {
  const { api, triggerSync } = await renderApp({ records: buildBaseCase(), path: `/rainfall?farmId=${FARM_ID}` });
  api.setOffline(true);
  await pressButton('Record rain');
  await fillInput('Rain measured', '12');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /12\smm/ })).toBeOnTheScreen();
  expect(api.getRecords('rainfall')).toEqual([]);

  api.setOffline(false);
  await triggerSync();
  const secondPhone = createFakePhone(api);
  await Promise.all([secondPhone.signInAndSync(), advanceTime()]);

  expect(secondPhone.getRecords('rainfall')).toMatchObject([{ mm: 12, date: '2027-01-09' }]);
});

describe('the indicator', () => {
  it('counts offline changes, and a toast says when they have synced', async () => {
    const { api } = await renderApp(FIELD_EDITOR);
    api.setOffline(true);
    await saveHectares('120');
    expect(getIndicator()).toHaveTextContent(/Offline, 1 waiting$/);

    await pressButton(INDICATOR_NAME);
    api.setOffline(false);
    await pressButton('Sync now');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByTestId('toast')).toHaveTextContent('Your offline changes have synced');
  });

  it('shows a routine sync without a toast', async () => {
    const { api } = await renderApp(FIELD_EDITOR);
    const { releaseResponse } = api.stallResponse('POST /sync/push');
    await saveHectares('120');
    expect(getIndicator()).toHaveTextContent(/syncing$/);

    releaseResponse();
    await advanceTime();

    expect(getIndicator()).toHaveTextContent(/synced$/);
    expect(screen.queryByText('Your offline changes have synced')).not.toBeOnTheScreen();
  });
});

describe('a rejected edit', () => {
  async function openRejectedEdit() {
    const app = await renderApp(FIELD_EDITOR);
    app.api.setValidator(() => [{ field: 'hectares', code: 'too_big', message: 'Too big' }]);
    await saveHectares('120');
    app.api.setValidator(() => []);
    await pressButton(/Needs attention$/);
    return app;
  }

  it('shows its reason and syncs once corrected', async () => {
    const { api } = await openRejectedEdit();
    expect(screen.getByText('Hectares: more than is allowed.')).toBeOnTheScreen();

    await pressButton('Edit');
    await saveHectares('110');

    expect(api.getRecords('field')).toMatchObject([{ hectares: 110 }]);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is sent again on request', async () => {
    const { api } = await openRejectedEdit();

    await pressButton('Try again');

    expect(api.getRecords('field')).toMatchObject([{ hectares: 120 }]);
  });

  it('is discarded after a confirmation', async () => {
    const { api } = await openRejectedEdit();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(api.getRecords('field')).toMatchObject([{ hectares: 100 }]);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('a replaced edit', () => {
  it.each([
    ['Restore mine', 120],
    ['Keep the other', 90],
  ])('shows both values, and "%s" leaves %d ha', async (buttonName, expectedHectares) => {
    const { api, triggerSync } = await renderApp(FIELD_EDITOR);
    api.setOffline(true);
    await saveHectares('120');
    api.seedRecords({ field: [buildField({ hectares: 90, updatedAt: '2027-01-09T08:46:00.000Z' })] });
    api.setOffline(false);
    await triggerSync();
    await pressButton(/Needs attention$/);
    expect(screen.getByTestId('replaced-edit')).toHaveTextContent(
      /HectaresThis phone120 haOther phone \(in use\)90 ha/,
    );

    await pressButton(buttonName);

    expect(api.getRecords('field')).toMatchObject([{ hectares: expectedHectares }]);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  const contract = [buildContract({ reference: 'K2' }), buildContract({ id: buildId(1), reference: 'k2' })];
  const rainfall = [buildRainfall({ mm: 300 }), buildRainfall({ id: buildId(1), mm: 200.1 })];

  it.each([
    ['2 contracts have this reference', { contract }],
    ['500.1 mm on one day is more than the limit of 500 mm', { rainfall }],
  ])('need attention: %s', async (expectedText, records) => {
    await renderApp({ records: buildBaseCase(records) });

    await pressButton(/Needs attention$/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('are ignored under a deleted farm or season', async () => {
    const records = {
      farm: [buildFarm({ deleted: true })],
      season: [buildSeason({ deleted: true })],
      contract,
      rainfall,
    };

    await renderApp({ records, path: '/sync-status' });

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('the first sync', () => {
  /** The first page of 2 500 records arrives, and the second times out. */
  async function interruptFirstPull() {
    const rainfall = Array.from({ length: 2500 }, (_, index) => buildRainfall({ id: buildId(index), mm: 0 }));
    const app = await renderApp({ isSignedIn: false, records: buildBaseCase({ rainfall }) });
    app.api.setFault('GET /sync/pull', 'timeout', 1);
    await fillInput('Email', OWNER_CREDENTIALS.email);
    await fillInput('Password', OWNER_CREDENTIALS.password);
    await pressButton('Sign in');
    app.api.setFault('GET /sync/pull', null);
    return app;
  }

  it('resumes with its progress after a retry', async () => {
    const { api } = await interruptFirstPull();
    expect(screen.getByText('Could not fetch your records')).toBeOnTheScreen();
    const { releaseResponse } = api.stallResponse('GET /sync/pull');

    await pressButton('Try again');
    expect(screen.getByText('2 500 records so far')).toBeOnTheScreen();
    releaseResponse();
    await advanceTime();
    await advanceTime();

    expect(getIndicator()).toHaveTextContent(/synced$/);
  });

  it('asks for the password when the session expires', async () => {
    const { api } = await interruptFirstPull();
    api.revokeSessions();
    await pressButton('Try again');

    await fillInput('Password', OWNER_CREDENTIALS.password);
    await pressButton('Sign in');

    expect(getIndicator()).toHaveTextContent(/synced$/);
  });

  it('allows sign-out', async () => {
    const { getPathname } = await interruptFirstPull();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(getPathname()).toBe('/sign-in');
  });
});
