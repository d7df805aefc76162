import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { API_URL } from '@/config/environment';
import { createApi } from '@/lib/api';
import { recordLocation } from '@/lib/background/recordLocation';

import { BACKGROUND_LOCATION_TASK_NAME, backgroundLocation } from './backgroundLocation';
import { crashReporter } from './crashReporter';
import { tokenStorage } from './tokenStorage';

/** Has no locations when the system reports a failed fix. */
type TaskData = { locations?: LocationObject[] } | null;

defineTask<TaskData>(BACKGROUND_LOCATION_TASK_NAME, async ({ data }) => {
  const latestFix = data?.locations?.at(-1);
  if (!latestFix) {
    return;
  }
  const position = { lat: latestFix.coords.latitude, lng: latestFix.coords.longitude };
  const services = { api: createApi(API_URL), tokenStorage, backgroundLocation };
  await recordLocation({ position, recordedAt: Date.now() }, services).catch(
    crashReporter.reportError,
  );
});
