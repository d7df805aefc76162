import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadPersistedStores } from '../createPersistedStore';
import {
  findInterruptedClubPick,
  findInterruptedProfilePick,
  openPickStore,
} from '../openPickStore';

const clubPick = { clubId: 'club-1', caption: 'Main floor' };

test('a profile picture is not taken for a club photo', () => {
  openPickStore.setState({ pick: { displayName: 'Mara' } });

  expect(findInterruptedClubPick('club-1')).toBeUndefined();
});

test('a club photo is not taken for a profile picture', () => {
  openPickStore.setState({ pick: clubPick });

  expect(findInterruptedProfilePick()).toBeUndefined();
});

test('a photo of one club is not taken for another', () => {
  openPickStore.setState({ pick: clubPick });

  expect(findInterruptedClubPick('club-2')).toBeUndefined();
});

test('a pick stored at version 1 is loaded', async () => {
  await AsyncStorage.setItem(
    'nightpin.openPick',
    '{"state":{"pick":{"clubId":"club-1","caption":"Main floor"}},"version":1}',
  );

  await loadPersistedStores();

  expect(findInterruptedClubPick('club-1')).toEqual(clubPick);
});
