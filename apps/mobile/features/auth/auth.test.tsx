import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@/api/api-error';
import { buildBaseCase, FARM_ID, FIELD_ID, OWNER_ID } from '@/test/factories';
import { FAKE_RECOVERY_CODE, OWNER_CREDENTIALS } from '@/test/fakes/fake-accounts';
import { createFakeApi } from '@/test/fakes/fake-api';
import { buildErrorReply } from '@/test/fakes/fake-http';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressTab, submitSignIn } from '@/test/user-actions';

const SIGNED_OUT = { isSignedIn: false, records: buildBaseCase() };
const PROVIDER = { id: 'co-op', name: 'Co-op', issuer: 'https://provider.invalid', clientId: 'siloplan' };

describe('sign-in', () => {
  it('opens the dashboard for an email typed with capitals and a trailing space', async () => {
    const { getPathname } = await renderApp(SIGNED_OUT);

    await submitSignIn({ ...OWNER_CREDENTIALS, email: 'Farmer@Example.com ' });

    expect(getPathname()).toBe('/');
  });

  it('shows refused credentials inline and keeps the typed email', async () => {
    await renderApp(SIGNED_OUT);

    await submitSignIn({ ...OWNER_CREDENTIALS, password: 'incorrect' });

    expect(screen.getByRole('alert')).toHaveTextContent('That email and password do not match.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('farmer@example.com');
  });

  it('offers a retry after the 15 s timeout', async () => {
    const { api, getPathname } = await renderApp(SIGNED_OUT);
    api.setFault('POST /auth/login', 'timeout');
    await submitSignIn();
    expect(screen.getByRole('alert')).toHaveTextContent(/^The connection is too slow/);

    api.setFault('POST /auth/login', null);
    await pressButton('Try again');

    expect(api.getRequests('POST /auth/login').map(({ timeout }) => timeout)).toEqual([15_000, 15_000]);
    expect(getPathname()).toBe('/');
  });

  it('ignores a second tap while the request is pending', async () => {
    const { api } = await renderApp(SIGNED_OUT);
    api.stallResponse('POST /auth/login');
    await fillInput('Email', OWNER_CREDENTIALS.email);
    await fillInput('Password', OWNER_CREDENTIALS.password);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await pressButton('Sign in');

    expect(api.getRequests('POST /auth/login')).toHaveLength(1);
  });

  it('shows a general message for an error code of a newer server', async () => {
    const { api } = await renderApp(SIGNED_OUT);
    api.setFault('POST /auth/login', { status: 403, body: { code: 'account_suspended' } });

    await submitSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
  });

  it('reveals the password on request', async () => {
    await renderApp(SIGNED_OUT);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('translates the errors on screen when the language changes', async () => {
    const { api } = await renderApp(SIGNED_OUT);
    api.setFault('POST /auth/login', buildErrorReply(429, 'too_many_attempts'));
    await submitSignIn();
    await fillInput('Email', 'farmer');

    await pressTab('Afrikaans');

    expect(screen.getByText('Tik ’n e-posadres in, soos naam@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Te veel verkeerde pogings. Wag 15 minute en probeer weer.')).toBeOnTheScreen();
  });
});

describe('sign-up and recovery', () => {
  it.each([
    ['new@example.com', 'short', 'Use at least 8 characters'],
    ['farmer@example.com', 'long-enough', 'This email already has an account. Sign in the way you did before.'],
  ])('refuses %s with the password %s', async (email, password, expectedMessage) => {
    await renderApp({ isSignedIn: false, path: `/sign-up?email=${email}` });

    await fillInput('Password', password);
    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('creates an account with the email typed at sign-in, and opens farm setup', async () => {
    const { getPathname } = await renderApp({ isSignedIn: false });
    await fillInput('Email', 'new+farm@example.com');
    await pressButton('Create an account');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('new+farm@example.com');

    await fillInput('Password', 'long-enough');
    await pressButton('Create account');

    expect(getPathname()).toBe('/farm-setup');
  });

  it('signs in with a recovery code', async () => {
    const { api, getPathname } = await renderApp({ ...SIGNED_OUT, path: '/recover-account?email=farmer@example.com' });
    api.addUser({ id: OWNER_ID, ...OWNER_CREDENTIALS, recoveryCode: FAKE_RECOVERY_CODE });

    await fillInput('Recovery code', FAKE_RECOVERY_CODE);
    await fillInput('New password', 'long-enough');
    await pressButton('Set new password');

    expect(getPathname()).toBe('/');
  });
});

describe('provider sign-in', () => {
  function createApiWithProvider() {
    const api = createFakeApi();
    api.setProviders([PROVIDER]);
    return api;
  }

  it('has no button when the API lists no provider', async () => {
    await renderApp(SIGNED_OUT);

    expect(screen.queryByText(/^Continue with/)).not.toBeOnTheScreen();
  });

  it('shows the button after a reconnect', async () => {
    const api = createApiWithProvider();
    api.setOffline(true);
    const { triggerSync } = await renderApp({ ...SIGNED_OUT, api });

    api.setOffline(false);
    await triggerSync();

    expect(screen.getByText('Continue with Co-op')).toBeOnTheScreen();
  });

  it('shows no error after a cancellation', async () => {
    await renderApp({
      ...SIGNED_OUT,
      api: createApiWithProvider(),
      services: { authorizeWithProvider: async () => null },
    });

    await pressButton('Continue with Co-op');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports an unreachable provider', async () => {
    const authorizeWithProvider = () => Promise.reject(new ApiError('provider_unavailable'));
    await renderApp({ ...SIGNED_OUT, api: createApiWithProvider(), services: { authorizeWithProvider } });

    await pressButton('Continue with Co-op');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The sign-in provider is not answering/);
  });
});

describe('an expired session', () => {
  async function saveFieldAfterExpiry() {
    const app = await renderApp({
      records: buildBaseCase(),
      path: `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}`,
    });
    await fillInput('Hectares', '120');
    app.api.revokeSessions();
    await app.triggerSync();
    await pressButton('Save');
    await pressButton('Sign in again to sync');
    return app;
  }

  it('keeps the open form usable and syncs its edit after sign-in', async () => {
    const { api, getPathname } = await saveFieldAfterExpiry();
    expect(screen.getByText('1 change will sync once you have signed in.')).toBeOnTheScreen();

    await fillInput('Password', OWNER_CREDENTIALS.password);
    await pressButton('Sign in');

    expect(api.getRecords('field')).toMatchObject([{ hectares: 120 }]);
    expect(getPathname()).toBe('/');
    expect(screen.queryByText('Sign in again to sync')).not.toBeOnTheScreen();
  });

  it('shows and pushes none of the records to another user who signs in', async () => {
    const { api, getPathname } = await saveFieldAfterExpiry();
    const credentials = { email: 'neighbour@example.com', password: 'long-enough' };
    const otherUserId = api.addUser(credentials);

    await submitSignIn(credentials);

    expect(getPathname()).toBe('/');
    expect(screen.queryByText(/Damland/)).not.toBeOnTheScreen();
    expect(api.getRecords('field', otherUserId)).toEqual([]);
  });
});
