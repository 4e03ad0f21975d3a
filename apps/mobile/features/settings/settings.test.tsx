import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildBaseCase, buildId, buildRainfall, buildSettings, OWNER_ID, SEASON_ID } from '@/test/factories';
import { OWNER_CREDENTIALS } from '@/test/fakes/fake-accounts';
import { createFakeApi } from '@/test/fakes/fake-api';
import { advanceTime, renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressTab } from '@/test/user-actions';

const SETTINGS = { records: buildBaseCase(), path: '/settings' };

it('acceptance check 11: switching to Afrikaans changes the labels without a restart', async () => {
  await renderApp(SETTINGS);

  await pressTab('Afrikaans');

  expect(screen.getByRole('heading', { name: 'Instellings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Meld af' })).toBeOnTheScreen();
  await pressButton('Terug');
  expect(screen.getByRole('tab', { name: 'Plase' })).toBeOnTheScreen();
  expect(screen.getByText('Verwagte wins')).toBeOnTheScreen();
});

it('stores the language in the settings record and keeps its active season', async () => {
  const { api } = await renderApp({ ...SETTINGS, records: buildBaseCase({ settings: [buildSettings()] }) });

  await pressTab('Afrikaans');

  expect(api.getRecords('settings')).toMatchObject([{ id: OWNER_ID, language: 'af', activeSeasonId: SEASON_ID }]);
});

it('has no password rows for a provider account', async () => {
  const api = createFakeApi();
  api.setFault('GET /account', { status: 200, body: { email: null, hasPassword: false, hasRecoveryCode: false } });

  await renderApp({ ...SETTINGS, api });

  expect(screen.getByText('Signed in through a provider')).toBeOnTheScreen();
  expect(screen.queryAllByText(/password|recovery code/i)).toEqual([]);
});

describe('change password', () => {
  it.each([
    [OWNER_CREDENTIALS.password, 'Password changed', '/settings'],
    ['incorrect', 'That is not your current password.', '/change-password'],
  ])('answers the current password %s with "%s"', async (currentPassword, expectedMessage, expectedPathname) => {
    const { getPathname } = await renderApp(SETTINGS);
    await pressButton('Change password');

    await fillInput('Current password', currentPassword);
    await fillInput('New password', 'long-enough');
    await pressButton('Change password');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('recovery code', () => {
  async function createRecoveryCode(api = createFakeApi()) {
    const app = await renderApp({ ...SETTINGS, api });
    await pressButton(/^Create a recovery code/);
    await fillInput('Current password', OWNER_CREDENTIALS.password);
    await pressButton('Create code');
    return app;
  }

  it('can be selected and shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await createRecoveryCode();

    await pressButton('Share code');

    expect(screen.getByText('ABCD-EFGH-JKMN-PQRS')).toHaveProp('selectable', true);
    expect(share).toHaveBeenCalledWith({ message: 'Siloplan recovery code: ABCD-EFGH-JKMN-PQRS' });
  });

  it('cannot be lost by closing the sheet during the request', async () => {
    const api = createFakeApi();
    const { releaseResponse } = api.stallResponse('POST /account/recovery-code');
    await createRecoveryCode(api);

    await pressButton('Close');
    releaseResponse();
    await advanceTime();

    expect(screen.getByText('ABCD-EFGH-JKMN-PQRS')).toBeOnTheScreen();
  });

  it('is shown once and never stored', async () => {
    const { keyValueStorage } = await createRecoveryCode();
    await pressButton('I have saved it');
    expect(screen.queryByText('Create a recovery code')).not.toBeOnTheScreen();

    await pressButton(/^Recovery code/);

    expect(screen.getByText('A new code replaces the one you have now.')).toBeOnTheScreen();
    expect(JSON.stringify(keyValueStorage.getEntries())).not.toContain('ABCD-EFGH');
  });
});

it('says at sign-out that unsynced changes are kept, and syncs them at the next sign-in', async () => {
  const { api } = await renderApp({ ...SETTINGS, language: 'af' });
  api.setOffline(true);
  await pressTab('English');

  await pressButton('Sign out');
  expect(screen.getByText(/^1 change has not synced yet. It is kept on this phone/)).toBeOnTheScreen();
  await pressButton('Sign out');
  api.setOffline(false);
  await fillInput('Email', OWNER_CREDENTIALS.email);
  await fillInput('Password', OWNER_CREDENTIALS.password);
  await pressButton('Sign in');

  expect(api.getRecords('settings')).toMatchObject([{ language: 'en' }]);
});

describe('delete account', () => {
  const DELETE_ACCOUNT = { ...SETTINGS, path: '/delete-account' };

  it('counts the live records', async () => {
    const rainfall = [1, 2, 3].map((index) => buildRainfall({ id: buildId(index), deleted: index === 3 }));

    await renderApp({ ...DELETE_ACCOUNT, records: buildBaseCase({ rainfall }) });

    expect(screen.getByTestId('record-counts')).toHaveTextContent(
      'Farms1Fields1Seasons1Crop plans and their budgets1Contracts0Rain readings2',
    );
  });

  it('removes the account and clears the phone', async () => {
    const { api, keyValueStorage, tokenStorage, getPathname } = await renderApp(DELETE_ACCOUNT);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(api.hasUser(OWNER_ID)).toBe(false);
    expect(keyValueStorage.getEntries()).toEqual({ language: 'en' });
    expect(await tokenStorage.readTokens()).toBeNull();
    expect(getPathname()).toBe('/sign-in');
  });

  it('removes nothing after a cancellation', async () => {
    const { api } = await renderApp(DELETE_ACCOUNT);

    await pressButton('Delete my account');
    await pressButton('Cancel');

    expect(api.hasUser(OWNER_ID)).toBe(true);
  });

  it('removes nothing while offline', async () => {
    const { api, keyValueStorage } = await renderApp(DELETE_ACCOUNT);
    api.setOffline(true);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(screen.getByText('Could not connect. Check your signal and try again.')).toBeOnTheScreen();
    expect(JSON.stringify(keyValueStorage.getEntries())).toContain('Rietfontein');
  });
});
