import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import {
  buildAndroidNavigationUrl,
  buildAppleMapsUrl,
  buildGoogleMapsUrl,
} from '@/lib/utils/mapUrls';

import type { LinkService } from '../types';
export const links: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openDirections(destination) {
    const mapsAppUrl =
      Platform.OS === 'ios'
        ? buildAppleMapsUrl(destination)
        : buildAndroidNavigationUrl(destination);
    // `canOpenURL` knows only the schemes that the build declares, so the URL is simply tried.
    try {
      await Linking.openURL(mapsAppUrl);
    } catch {
      await Linking.openURL(buildGoogleMapsUrl(destination));
    }
  },

  openSettings: () => Linking.openSettings(),
};
