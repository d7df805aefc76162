import { AddClubScreen } from '@/screens/catalogue/AddClubScreen';
import { ClaimClubScreen } from '@/screens/catalogue/ClaimClubScreen';
import { EditClubScreen } from '@/screens/catalogue/EditClubScreen';
import { EventFormScreen } from '@/screens/catalogue/EventFormScreen';
import { FindClubToClaimScreen } from '@/screens/catalogue/FindClubToClaimScreen';
import { ManagedClubScreen } from '@/screens/catalogue/ManagedClubScreen';
import { ManagerConsoleScreen } from '@/screens/catalogue/ManagerConsoleScreen';
import { ModerateClubScreen } from '@/screens/catalogue/ModerateClubScreen';
import { ModerationQueueScreen } from '@/screens/catalogue/ModerationQueueScreen';
import { PlacePinScreen } from '@/screens/catalogue/PlacePinScreen';
import { RejectSubmissionScreen } from '@/screens/catalogue/RejectSubmissionScreen';
import { SubmissionSentScreen } from '@/screens/catalogue/SubmissionSentScreen';
import { SubmissionsScreen } from '@/screens/catalogue/SubmissionsScreen';
import { SuspendedUsersScreen } from '@/screens/catalogue/SuspendedUsersScreen';
import { SuspendUserScreen } from '@/screens/catalogue/SuspendUserScreen';

import { formScreenOptions, Stack } from '../Stack';

export function renderCatalogueScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="FindClubToClaim" component={FindClubToClaimScreen} />
      <Stack.Screen name="Submissions" component={SubmissionsScreen} />
      <Stack.Screen name="ManagerConsole" component={ManagerConsoleScreen} />
      <Stack.Screen name="ManagedClub" component={ManagedClubScreen} />
      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="ModerateClub" component={ModerateClubScreen} />
      <Stack.Screen name="SuspendedUsers" component={SuspendedUsersScreen} />
      <Stack.Screen
        name="PlacePin"
        component={PlacePinScreen}
        // iOS 26 swipes back from anywhere, which would conflict with panning the map.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Group screenOptions={formScreenOptions}>
        <Stack.Screen name="AddClub" component={AddClubScreen} />
        <Stack.Screen name="EditClub" component={EditClubScreen} />
        <Stack.Screen name="ClaimClub" component={ClaimClubScreen} />
        <Stack.Screen name="SubmissionSent" component={SubmissionSentScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="RejectSubmission" component={RejectSubmissionScreen} />
        <Stack.Screen name="SuspendUser" component={SuspendUserScreen} />
      </Stack.Group>
    </Stack.Group>
  );
}
