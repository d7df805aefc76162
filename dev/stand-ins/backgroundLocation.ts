import type { BackgroundLocationService } from '@/lib/services/types';

import { getPermission, requestPermission } from './permissions';

const STATE_KEY = 'preview.backgroundLocation';

/** Stores whether updates are requested. A closed page receives none. */
export const backgroundLocation: BackgroundLocationService = {
  isAvailable: true,
  hasPermission: async () => getPermission('backgroundLocation') === 'granted',
  requestPermission: async () => (await requestPermission('backgroundLocation')) === 'granted',
  startUpdates: async () => localStorage.setItem(STATE_KEY, 'started'),
  stopUpdates: async () => localStorage.setItem(STATE_KEY, 'stopped'),
};
