import { getLocales } from 'expo-localization';

import { createPersistedStore } from './createPersistedStore';

export type ThemePreference = 'dark' | 'light' | 'system';
export type DistanceUnit = 'km' | 'mi';

interface Settings {
  theme: ThemePreference;
  distanceUnit: DistanceUnit;
}

/** Settings of this device. They apply to guests too and survive a sign-out. */
export const useSettingsStore = createPersistedStore<Settings>('settings', {
  theme: 'dark',
  distanceUnit: getLocales()[0].measurementSystem === 'us' ? 'mi' : 'km',
});
