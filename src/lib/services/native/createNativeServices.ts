import { Platform } from 'react-native';

import { buildFeatures } from '@/config/buildFeatures';
import { API_URL } from '@/config/environment';
import { createApi } from '@/lib/api';

import type { Services } from '../types';
import { appearance } from './appearance';
import { backgroundLocation } from './backgroundLocation';
import { createConnectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { location } from './location';
import { Circle, Marker } from './map/MapOverlays';
import { MapView } from './map/MapView';
import { createReminders } from './reminders';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const isMapAvailable = Platform.OS === 'ios' || buildFeatures.hasGoogleMapsKey;

  return {
    api: createApi(API_URL),
    map: { isAvailable: isMapAvailable, MapView, Marker, Circle },
    DateTimePicker,
    tokenStorage,
    location,
    backgroundLocation,
    connectivity: createConnectivity(),
    sharing,
    links,
    dialogs,
    appearance,
    imagePicker,
    files,
    reminders: createReminders(),
    crashReporter,
  };
}
