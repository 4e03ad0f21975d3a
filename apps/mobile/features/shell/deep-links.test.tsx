import { act, screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { buildBaseCase, FARM_ID, FIELD_ID, PLAN_ID } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, submitSignIn } from '@/test/user-actions';

const SIGNED_OUT = { isSignedIn: false, records: buildBaseCase() };
const PLAN_PATH = `/plan/${PLAN_ID}`;
const FIELD_EDITOR_PATH = `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}`;

// The router's testing library replaces this module.
const Linking = jest.requireMock<typeof import('expo-linking')>('expo-linking');

afterEach(() => jest.restoreAllMocks());

describe('a deep link opened while signed out', () => {
  it('opens its screen after sign-in, with its parameters', async () => {
    const { getPathname } = await renderApp({ ...SIGNED_OUT, path: `${PLAN_PATH}?tab=scenarios` });
    expect(getPathname()).toBe('/sign-in');

    await submitSignIn();

    expect(screen.getByRole('tab', { name: 'Scenarios' })).toBeSelected();
  });

  it.each([
    [PLAN_PATH, 'Back', '/'],
    [FIELD_EDITOR_PATH, 'Close', '/'],
    [`/rainfall?farmId=${FARM_ID}`, 'Back', '/farms'],
  ])('leads from %s through %s to %s', async (path, buttonName, expectedPathname) => {
    const { getPathname } = await renderApp({ ...SIGNED_OUT, path });
    await submitSignIn();
    expect(testRouter.canGoBack()).toBe(true);

    await pressButton(buttonName);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('waits for a first pull that has to be retried', async () => {
    const { api, getPathname } = await renderApp({ ...SIGNED_OUT, path: PLAN_PATH });
    api.setFault('GET /sync/pull', 'timeout');
    await submitSignIn();

    api.setFault('GET /sync/pull', null);
    await pressButton('Try again');

    expect(getPathname()).toBe(PLAN_PATH);
  });

  it('is not reopened by a later sign-in', async () => {
    const { getPathname } = await renderApp({ ...SIGNED_OUT, path: '/settings' });
    await submitSignIn();
    await pressButton('Sign out');
    await pressButton('Sign out');

    await submitSignIn();

    expect(getPathname()).toBe('/');
  });

  it('is replaced by farm setup for a new account', async () => {
    const { getPathname } = await renderApp({ ...SIGNED_OUT, path: PLAN_PATH });
    await fillInput('Email', 'new@example.com');
    await pressButton('Create an account');
    await fillInput('Password', 'long-enough');

    await pressButton('Create account');

    expect(getPathname()).toBe('/farm-setup');
  });

  it.each(['https://example.invalid', '//example.invalid'])('cannot open the external address %s', async (address) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { getPathname } = await renderApp({ ...SIGNED_OUT, path: `/start?next=${encodeURIComponent(address)}` });

    await submitSignIn();

    expect(getPathname()).toBe('/');
    expect(openURL).not.toHaveBeenCalled();
  });
});

describe('a deep link that arrives on the sign-in screen', () => {
  async function receiveLinkAndSignIn(path: string) {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const app = await renderApp(SIGNED_OUT);
    const [, handleUrl] = addEventListener.mock.lastCall!;
    await act(async () => handleUrl({ url: `siloplan:/${path}` }));
    await submitSignIn();
    return app;
  }

  it('opens its screen after sign-in, with its parameters', async () => {
    await receiveLinkAndSignIn(`${PLAN_PATH}?tab=scenarios`);

    expect(screen.getByRole('tab', { name: 'Scenarios' })).toBeSelected();
  });

  it('opens a screen inside a tab', async () => {
    const { getPathname } = await receiveLinkAndSignIn(`/farm/${FARM_ID}`);

    expect(getPathname()).toBe(`/farm/${FARM_ID}`);
  });

  it('leaves no sign-in screen below the dashboard', async () => {
    await receiveLinkAndSignIn(FIELD_EDITOR_PATH);

    await pressButton('Close');

    expect(testRouter.canGoBack()).toBe(false);
  });
});
