import { AboutScreen } from '@/screens/profile/AboutScreen';
import { BadgesScreen } from '@/screens/profile/BadgesScreen';
import { BlockedUsersScreen } from '@/screens/profile/BlockedUsersScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { NightMapScreen } from '@/screens/profile/NightMapScreen';
import { OwnPhotosScreen } from '@/screens/profile/OwnPhotosScreen';
import { OwnRatingsScreen } from '@/screens/profile/OwnRatingsScreen';
import { PointHistoryScreen } from '@/screens/profile/PointHistoryScreen';
import { PointRulesScreen } from '@/screens/profile/PointRulesScreen';
import { RelatedClubsScreen } from '@/screens/profile/RelatedClubsScreen';
import { SettingsScreen } from '@/screens/profile/SettingsScreen';

import { formScreenOptions, Stack } from '../Stack';

export function renderProfileScreens(isSignedIn: boolean) {
  return (
    // A change of `navigationKey` closes these screens, so none of them outlives its session.
    <Stack.Group navigationKey={isSignedIn ? 'member' : 'guest'}>
      <Stack.Screen name="RelatedClubs" component={RelatedClubsScreen} />
      <Stack.Screen name="OwnRatings" component={OwnRatingsScreen} />
      <Stack.Screen name="OwnPhotos" component={OwnPhotosScreen} />
      <Stack.Screen name="PointHistory" component={PointHistoryScreen} />
      <Stack.Screen name="PointRules" component={PointRulesScreen} />
      <Stack.Screen name="Badges" component={BadgesScreen} />
      <Stack.Screen
        name="NightMap"
        component={NightMapScreen}
        // iOS 26 swipes back from anywhere, which would conflict with panning the map.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} options={formScreenOptions} />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={formScreenOptions}
      />
    </Stack.Group>
  );
}
