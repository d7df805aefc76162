import { Platform } from 'react-native';

import { buildFeatures } from '@/config/buildFeatures';

import { createNativeServices } from '../createNativeServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

test('offers the map in a build with a Google Maps key', () => {
  jest.replaceProperty(buildFeatures, 'hasGoogleMapsKey', true);

  expect(createNativeServices().map.isAvailable).toBe(true);
});

test('offers the map only on iOS in a build without the key', () => {
  jest.replaceProperty(buildFeatures, 'hasGoogleMapsKey', false);

  expect(createNativeServices().map.isAvailable).toBe(Platform.OS === 'ios');
});
