import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { resetPersistedStores } from '@/lib/stores/createPersistedStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

const CACHE_WRITE_DELAY_MS = 2000;

// Each library's own mock of its native module.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Jest has no layout, so FlashList is told that it fills a tall screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

configure({ asyncUtilTimeout: 15_000 });

// Every test starts at noon on a Wednesday. `findBy` and `waitFor` advance the timers within act().
const START_TIME = new Date('2027-01-06T12:00Z');
jest.useFakeTimers({ now: START_TIME });

beforeEach(() => {
  jest.setSystemTime(START_TIME);
  // jest-expo's locale is en-US, where the default is miles.
  useSettingsStore.setState({ distanceUnit: 'km' });
});

afterEach(async () => {
  await act(async () => cleanup());
  // A delayed write of the query cache would otherwise reach the next test.
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
  focusManager.setFocused(undefined);
  resetPersistedStores('device');
  resetPersistedStores('account');
  await AsyncStorage.clear();
});
