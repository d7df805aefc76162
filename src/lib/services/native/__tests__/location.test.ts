import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location');

const mockedLocation = jest.mocked(Location);
const fix = { coords: { latitude: 52.51, longitude: 13.42 } } as Location.LocationObject;
const position = { lat: 52.51, lng: 13.42, isApproximate: false };

function mockPermission(response: object) {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse,
  );
}

beforeEach(() => {
  mockPermission({ status: 'granted' });
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(fix);
});

test.each([
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'granted', canAskAgain: false, expected: 'granted' },
  { status: 'denied', canAskAgain: true, expected: 'denied' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])(
  'reports $status with canAskAgain $canAskAgain as $expected',
  async ({ expected, ...response }) => {
    mockPermission(response);

    expect(await location.getPermission()).toBe(expected);
  },
);

test('returns the current position', async () => {
  expect(await location.getCurrentPosition()).toEqual(position);
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'marks the position as approximate under %j',
  async (details) => {
    mockPermission({ status: 'granted', ...details });

    expect(await location.getCurrentPosition()).toMatchObject({ isApproximate: true });
  },
);

test.each(['getCurrentPosition', 'getLastKnownPosition'] as const)(
  '%s resolves to null when the request hangs',
  async (method) => {
    mockedLocation[`${method}Async`].mockReturnValue(new Promise<never>(() => {}));

    const pendingPosition = location[method]();
    await jest.runAllTimersAsync();

    expect(await pendingPosition).toBeNull();
  },
);

test('resolves to null when location services are off', async () => {
  mockedLocation.getCurrentPositionAsync.mockRejectedValue(new Error('services are disabled'));

  expect(await location.getCurrentPosition()).toBeNull();
});

test('passes each watched fix to the listener', async () => {
  const listener = jest.fn();
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  location.watchPosition(listener);

  await mockedLocation.watchPositionAsync.mock.lastCall?.[1](fix);

  expect(listener).toHaveBeenCalledWith(position);
});

test('removes a watch that was cancelled before it started', async () => {
  const remove = jest.fn();
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove });

  const unsubscribe = location.watchPosition(jest.fn());
  unsubscribe();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalledTimes(1);
});
