import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '../links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const destination = { lat: 52.5111, lng: 13.443 };

test("opens directions in the platform's maps app", async () => {
  await links.openDirections(destination);

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=52.5111,13.443',
      android: 'google.navigation:q=52.5111,13.443',
    }),
  );
});

test('falls back to the Google Maps website when no maps app opens', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no handler for the URL'));

  await links.openDirections(destination);

  expect(openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=52.5111,13.443&dir_action=navigate',
  );
});

test('writes a longitude near zero without an exponent', async () => {
  await links.openDirections({ lat: 51.5, lng: 0.0000001 });

  expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/=51\.5,0$/));
});
