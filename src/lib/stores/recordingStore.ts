import { createPersistedStore } from './createPersistedStore';

/** `bgLocation` belongs to the account. Only a phone that records may turn it off by itself. */
export const useRecordingStore = createPersistedStore(
  'backgroundRecording',
  { isRecordingDevice: false },
  'account',
);
