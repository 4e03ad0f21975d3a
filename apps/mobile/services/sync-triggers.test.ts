import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { buildRainfall } from '@/test/factories';
import { createFakeApi } from '@/test/fakes/fake-api';
import { createFakePhone, disposePhones } from '@/test/fakes/fake-phone';
import { createNativeSyncTriggers } from './sync-triggers';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) } }));

function emitConnectivity(isConnected: boolean): void {
  const state = { isConnected, isInternetReachable: isConnected } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);
}

function emitAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockReset();
  AppState.currentState = 'active';
  unsubscribe = createNativeSyncTriggers('https://api.invalid').subscribe(listener);
});
afterEach(async () => {
  unsubscribe();
  await disposePhones();
});

it('checks reachability against the API instead of a third party', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.invalid/health' }),
  );
});

it('fires once on reconnect', () => {
  [true, false, true, true].forEach(emitConnectivity);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('fires every minute only while the app is in the foreground', () => {
  jest.advanceTimersByTime(120_000);
  emitAppState('background');
  jest.advanceTimersByTime(120_000);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('syncs on foreground while NetInfo reports offline and the API answers', async () => {
  const api = createFakeApi();
  const phone = createFakePhone(api);
  listener.mockImplementation(phone.syncTriggers.fireTrigger);
  await phone.signInAndSync();
  emitConnectivity(false);
  api.seedRecords({ rainfall: [buildRainfall({ mm: 12 })] });

  emitAppState('active');
  await jest.advanceTimersByTimeAsync(100);

  expect(phone.getRecords('rainfall')).toMatchObject([{ mm: 12 }]);
});
