import { execFileSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface NativeProject {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidManifest };
}

/** Runs the config plugins as `expo prebuild` would, without writing the native projects. */
function introspectConfig(variables: Record<string, string>) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_API_KEY: '',
      BACKGROUND_LOCATION: '',
      ...variables,
    },
  });
  const { extra, _internal } = JSON.parse(output);
  const { ios, android }: NativeProject = _internal.modResults;
  const { manifest } = android.manifest;
  return {
    ...ios,
    extra,
    androidMetadata: manifest.application?.[0]?.['meta-data']?.map((element) => element.$),
    androidPermissions: manifest['uses-permission']
      ?.filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''))
      .sort(),
  };
}

let config: ReturnType<typeof introspectConfig>;

describe('the default build', () => {
  beforeAll(() => {
    config = introspectConfig({});
  });

  test('declares only the intended Android permissions', () => {
    expect(config.androidPermissions).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("describes only the intended iOS permissions, in the app's own words", () => {
    const descriptions = Object.entries(config.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownDescription = expect.stringMatching(/^Nightpin /);

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: ownDescription,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownDescription,
      NSLocationWhenInUseUsageDescription: ownDescription,
      NSMotionUsageDescription: ownDescription,
      NSPhotoLibraryUsageDescription: ownDescription,
      // expo-dev-client recognises its own text and removes it from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has no push entitlement', () => {
    expect(config.entitlements).toEqual({});
  });

  test('has location as its only iOS background mode', () => {
    expect(config.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('reports its features to the app', () => {
    expect(config.extra).toEqual({ hasGoogleMapsKey: false, hasBackgroundLocation: true });
  });
});

describe('a build with GOOGLE_MAPS_API_KEY and BACKGROUND_LOCATION=off', () => {
  beforeAll(() => {
    config = introspectConfig({ GOOGLE_MAPS_API_KEY: 'test-key', BACKGROUND_LOCATION: 'off' });
  });

  test('writes the key into the Android manifest', () => {
    expect(config.androidMetadata).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'test-key',
    });
  });

  test('omits background location on Android', () => {
    expect(config.androidPermissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
  });

  test('omits background location on iOS', () => {
    expect(config.infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(config.infoPlist).not.toHaveProperty('NSLocationAlwaysAndWhenInUseUsageDescription');
  });

  test('reports its features to the app', () => {
    expect(config.extra).toEqual({ hasGoogleMapsKey: true, hasBackgroundLocation: false });
  });
});
