import { createApi } from '@/lib/api';
import { imagePicker } from '@/lib/services/native/imagePicker';
import type { Services } from '@/lib/services/types';

import { appearance } from './appearance';
import { backgroundLocation } from './backgroundLocation';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { files } from './files';
import { links } from './links';
import { location } from './location';
import { Circle, Marker } from './map/MapOverlays';
import { MapView } from './map/MapView';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

interface StandInOptions {
  apiUrl: string;
  isMapAvailable: boolean;
}

/** Creates the services of the browser preview. The API and the image picker are the phone's. */
export function createStandInServices({ apiUrl, isMapAvailable }: StandInOptions): Services {
  return {
    api: createApi(apiUrl),
    map: { isAvailable: isMapAvailable, MapView, Marker, Circle },
    DateTimePicker,
    tokenStorage,
    location,
    backgroundLocation,
    connectivity,
    sharing,
    links,
    dialogs,
    imagePicker,
    files,
    reminders,
    appearance,
    crashReporter: { reportError: (error) => window.reportError(error) },
  };
}
