import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

/** Call it once: `NetInfo.configure` disconnects existing listeners. */
export function createConnectivity(): ConnectivityService {
  // By default NetInfo polls a Google host on iOS. The app's own requests show whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
