import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthRoutes } from './groups/authScreens';
import type { CatalogueRoutes } from './groups/catalogueScreens';
import type { ClubRoutes } from './groups/clubScreens';
import type { ProfileRoutes } from './groups/profileScreens';

export type TabRoutes = {
  Map: undefined;
  Search: { shouldFocus: boolean } | undefined;
  Recommended: undefined;
  Feed: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  CatalogueRoutes &
  ClubRoutes &
  ProfileRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // Types `useNavigation` everywhere, as React Navigation documents.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
