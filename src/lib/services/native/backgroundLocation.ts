import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';

import { buildFeatures } from '@/config/buildFeatures';
import { RECORD_DISTANCE_METERS, RECORD_INTERVAL_MS } from '@/lib/background/recordingRule';

import type { BackgroundLocationService } from '../types';

export const BACKGROUND_LOCATION_TASK_NAME = 'nightpin.backgroundLocation';

const isAvailable = buildFeatures.hasBackgroundLocation && !isRunningInExpoGo();

export const backgroundLocation: BackgroundLocationService = {
  isAvailable,

  async hasPermission() {
    // Android throws when asked about a permission that the manifest lacks.
    return isAvailable && (await Location.getBackgroundPermissionsAsync()).granted;
  },

  async requestPermission() {
    const foreground = await Location.requestForegroundPermissionsAsync();
    return foreground.granted && (await Location.requestBackgroundPermissionsAsync()).granted;
  },

  startUpdates() {
    // The platforms treat these intervals as hints; the task applies the recording rule itself.
    return Location.startLocationUpdatesAsync(BACKGROUND_LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Balanced,
      distanceInterval: RECORD_DISTANCE_METERS,
      timeInterval: RECORD_INTERVAL_MS,
      // iOS does not resume paused updates until the app is opened.
      pausesUpdatesAutomatically: false,
    });
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(BACKGROUND_LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(BACKGROUND_LOCATION_TASK_NAME);
    }
  },
};
