import '../backgroundLocationTask';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { defineTask } from 'expo-task-manager';

import { ApiError } from '@/lib/api/errors';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';

import { BACKGROUND_LOCATION_TASK_NAME, backgroundLocation } from '../backgroundLocation';
import { tokenStorage } from '../tokenStorage';

const mockApi = {
  connection: { setToken: jest.fn() },
  users: { updateUser: jest.fn() },
  clubs: { listRecommendedClubs: jest.fn() },
};

jest.mock('@/lib/api', () => ({ createApi: () => mockApi }));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
const readToken = jest.spyOn(tokenStorage, 'readToken');
const stopUpdates = jest.spyOn(backgroundLocation, 'stopUpdates').mockResolvedValue();
const fix = { coords: { latitude: 52.5111, longitude: 13.4432 } };
const list = { items: [], isPersonalised: true };

function runTask(data: unknown = { locations: [fix] }) {
  const executionInfo = { eventId: 'event-1', taskName: BACKGROUND_LOCATION_TASK_NAME };
  return executeTask?.({ data, error: null, executionInfo });
}

function getSavedRecommendations() {
  return useSavedRecommendationsStore.getState().saved;
}

beforeEach(() => {
  jest.clearAllMocks();
  useSavedRecommendationsStore.setState({ saved: null });
  readToken.mockResolvedValue('session-token');
  mockApi.users.updateUser.mockResolvedValue({ bgLocation: true });
  mockApi.clubs.listRecommendedClubs.mockResolvedValue(list);
});

test('is defined when its module loads', () => {
  expect(taskName).toBe(BACKGROUND_LOCATION_TASK_NAME);
});

test('authenticates with the stored token', async () => {
  await runTask();

  expect(mockApi.connection.setToken).toHaveBeenCalledWith('session-token');
});

test('sends only the coarse position of the latest fix', async () => {
  await runTask({ locations: [{ coords: { latitude: 48.1, longitude: 11.6 } }, fix] });

  const coarsePosition = { lat: 52.51, lng: 13.44 };
  expect(mockApi.users.updateUser.mock.calls).toEqual([[{ lastLocation: coarsePosition }]]);
  expect(mockApi.clubs.listRecommendedClubs.mock.calls).toEqual([[coarsePosition]]);
});

test('saves the recommendations', async () => {
  await runTask();

  expect(getSavedRecommendations()).toMatchObject({
    position: { lat: 52.5111, lng: 13.4432 },
    list,
  });
});

test('skips a fix that repeats the record of an earlier launch', async () => {
  const saved = { position: { lat: 52.5111, lng: 13.4432 }, recordedAt: Date.now(), list };
  await AsyncStorage.setItem(
    'nightpin.savedRecommendations',
    JSON.stringify({ state: { saved }, version: 1 }),
  );

  await runTask();

  expect(mockApi.users.updateUser).not.toHaveBeenCalled();
});

test('ignores a failed fix', async () => {
  await runTask(null);

  expect(mockApi.users.updateUser).not.toHaveBeenCalled();
});

test('stops the updates without a token', async () => {
  readToken.mockResolvedValue(null);

  await runTask();

  expect(stopUpdates).toHaveBeenCalled();
});

test('stops the updates when the server rejects the session', async () => {
  mockApi.users.updateUser.mockRejectedValue(new ApiError('unauthenticated', 'Sign in again.'));

  await runTask();

  expect(stopUpdates).toHaveBeenCalled();
});

test('stops the updates when the setting was turned off on another device', async () => {
  mockApi.users.updateUser.mockResolvedValue({ bgLocation: false });

  await runTask();

  expect(stopUpdates).toHaveBeenCalled();
});

test('keeps the updates when the keychain is unreadable', async () => {
  readToken.mockRejectedValue(new Error('keychain is locked'));

  await runTask();

  expect(stopUpdates).not.toHaveBeenCalled();
});

test('records the next fix after an offline attempt', async () => {
  mockApi.users.updateUser.mockRejectedValueOnce(new ApiError('offline', 'You are offline'));

  await runTask();
  await runTask();

  expect(getSavedRecommendations()).toMatchObject({ list });
});

test('saves nothing when the member signs out during the requests', async () => {
  readToken.mockResolvedValueOnce('session-token').mockResolvedValueOnce(null);

  await runTask();

  expect(getSavedRecommendations()).toBeNull();
});

test('reports an unexpected error', async () => {
  const error = new TypeError('unexpected');
  mockApi.clubs.listRecommendedClubs.mockRejectedValue(error);

  await runTask();

  expect(captureException).toHaveBeenCalledWith(error);
});
