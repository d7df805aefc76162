import { AddPhotoScreen } from '@/screens/clubs/AddPhotoScreen';
import { ClubDetailScreen } from '@/screens/clubs/ClubDetailScreen';
import { ClubEventsScreen } from '@/screens/clubs/ClubEventsScreen';
import { PhotoViewerScreen } from '@/screens/clubs/PhotoViewerScreen';
import { RateScreen } from '@/screens/clubs/RateScreen';
import { ReportScreen } from '@/screens/clubs/ReportScreen';

import { formScreenOptions, Stack } from '../Stack';

export function renderClubScreens() {
  return (
    // iOS 26 swipes back from anywhere, which would conflict with swiping photos and stars.
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
      <Stack.Screen name="ClubEvents" component={ClubEventsScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Group screenOptions={formScreenOptions}>
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="AddPhoto" component={AddPhotoScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Group>
  );
}
