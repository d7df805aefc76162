import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

/** Call it once: `NetInfo.configure` disconnects existing listeners. */
export function createConnectivity(apiUrl: string): ConnectivityService {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityMethod: 'HEAD' });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
