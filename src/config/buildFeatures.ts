import Constants from 'expo-constants';

/** What app.config.ts compiled into the native project. */
export const buildFeatures = {
  hasGoogleMapsKey: Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  hasBackgroundLocation: Constants.expoConfig?.extra?.hasBackgroundLocation === true,
};
