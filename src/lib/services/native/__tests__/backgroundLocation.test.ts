import * as Location from 'expo-location';

import { BACKGROUND_LOCATION_TASK_NAME, backgroundLocation } from '../backgroundLocation';

jest.mock('expo-location');
jest.mock('@/config/buildFeatures', () => ({ buildFeatures: { hasBackgroundLocation: true } }));

const mockedLocation = jest.mocked(Location);
const granted = { granted: true } as Location.LocationPermissionResponse;
const denied = { granted: false } as Location.LocationPermissionResponse;

beforeEach(() => {
  jest.clearAllMocks();
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(granted);
  mockedLocation.requestBackgroundPermissionsAsync.mockResolvedValue(granted);
});

test('is permitted when both permissions are granted', async () => {
  expect(await backgroundLocation.requestPermission()).toBe(true);
});

test('is refused when only the foreground permission is granted', async () => {
  mockedLocation.requestBackgroundPermissionsAsync.mockResolvedValue(denied);

  expect(await backgroundLocation.requestPermission()).toBe(false);
});

test('does not request the background permission without the foreground permission', async () => {
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(denied);

  await backgroundLocation.requestPermission();

  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requests balanced updates every 15 minutes or 500 m, without pauses', async () => {
  await backgroundLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(BACKGROUND_LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.Balanced,
    distanceInterval: 500,
    timeInterval: 900_000,
    pausesUpdatesAutomatically: false,
  });
});

test('stops updates that were started', async () => {
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(BACKGROUND_LOCATION_TASK_NAME);
});

test('does not stop updates that never started, which would throw', async () => {
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
