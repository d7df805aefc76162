import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.nightpin';
const BACKGROUND_COLOR = '#0A0A0F';
const NOTIFICATION_COLOR = '#486000';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const hasBackgroundLocation = process.env.BACKGROUND_LOCATION !== 'off';

const usageDescriptions = {
  location: 'Nightpin uses your location to show the clubs near you and how far away they are.',
  backgroundLocation:
    'Nightpin notes your rough location now and then, so that your recommendations are ready when you open it. This uses more battery.',
  camera: 'Nightpin uses the camera when you take a club photo or a profile picture.',
  photos: 'Nightpin uses only the photos that you pick for a club or for your profile.',
  // Never shown. expo-location links Core Motion, so App Store Connect rejects a build without it.
  motion: 'Nightpin does not read your motion or fitness activity.',
};

const plugins: ExpoConfig['plugins'] = [
  // A build with the iOS 27 SDK crashes at launch without the scene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: usageDescriptions.location,
      locationAlwaysAndWhenInUsePermission:
        hasBackgroundLocation && usageDescriptions.backgroundLocation,
      locationAlwaysPermission: false,
      motionUsagePermission: usageDescriptions.motion,
      isIosBackgroundLocationEnabled: hasBackgroundLocation,
      isAndroidBackgroundLocationEnabled: hasBackgroundLocation,
      isAndroidForegroundServiceEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: usageDescriptions.camera,
      photosPermission: usageDescriptions.photos,
      microphonePermission: false,
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/images/notification-icon.png', color: NOTIFICATION_COLOR },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-icon.png',
      imageWidth: 112,
      backgroundColor: BACKGROUND_COLOR,
    },
  ],
];

// The plugin only uploads source maps, and fails a release build that has no token.
if (process.env.SENTRY_AUTH_TOKEN) {
  plugins.push([
    '@sentry/react-native/expo',
    { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
  ]);
}

const appConfig: ExpoConfig = {
  name: 'Nightpin',
  slug: 'nightpin',
  scheme: 'nightpin',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The app's storage holds account data and the last position.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // expo-task-manager crashes on the first location update without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins,
  experiments: { reactCompiler: true },
  // Read by src/config/buildFeatures.ts.
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), hasBackgroundLocation },
};

/** expo-notifications adds the push entitlement, which local reminders do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the `fetch` background mode, which a location task does not need. */
function removeBackgroundFetchMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    if (hasBackgroundLocation) {
      modConfig.modResults.UIBackgroundModes = ['location'];
    } else {
      delete modConfig.modResults.UIBackgroundModes;
    }
    return modConfig;
  });
}

export default removePushEntitlement(removeBackgroundFetchMode(appConfig));
