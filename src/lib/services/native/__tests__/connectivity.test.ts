import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.com';

test("points NetInfo's reachability check at the API", () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/healthz',
    reachabilityMethod: 'HEAD',
  });
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isConnected $isConnected as $expected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
