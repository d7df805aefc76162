import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootRoutes } from './types';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['nightpin://'],
  // The default waits only 150 ms, so a slow launch would lose a sign-in link.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs under a screen that a link opens on a cold start, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Search: 'search',
          Recommended: 'recommended',
          Feed: 'feed',
          Profile: 'profile',
        },
      },
      // A link is outside input: only the map may supply a pin.
      ClubDetail: { path: 'clubs/:clubId', parse: { pin: () => undefined } },
      SignInLink: 'sign-in',
    },
  },
};
