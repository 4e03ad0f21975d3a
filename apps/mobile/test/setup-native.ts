import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import 'react-native-gesture-handler/jestSetup';

// Each test file loads the app into a new V8 context. Left to V8, dead contexts accumulate to 2 GB, which a worker
// cannot free within Jest's 500 ms exit timeout. A dead context survives two collections, so the third frees it.
const COLLECTION_COUNT = 3;

setFlagsFromString('--expose-gc');
afterAll(() => {
  jest.clearAllMocks();
  const collectGarbage: () => void = runInNewContext('gc');
  for (let index = 0; index < COLLECTION_COUNT; index++) collectGarbage();
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

// FlashList renders only the items that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
