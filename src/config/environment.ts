import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8080;

function resolveApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (!__DEV__) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when a release build is bundled');
  }
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${metroUrl.hostname}:${DEVELOPMENT_API_PORT}`;
}

/** The server's base URL, without a trailing slash. */
export const API_URL = resolveApiUrl();

/** Crash reporting is off when this is undefined or empty. */
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;
