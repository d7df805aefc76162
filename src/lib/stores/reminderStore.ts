import type { FeedEvent } from '@/lib/api/schema';
import { createStoredParty, type ReminderState } from '@/lib/reminders/parties';

import { createPersistedStore } from './createPersistedStore';

/** The source of the device's reminder schedule, which `useReminderSync` derives from it. */
export const useReminderStore = createPersistedStore<ReminderState>(
  'reminders',
  { areAllEnabled: false, parties: [] },
  'account',
);

export function setPartyReminder(event: FeedEvent, isEnabled: boolean): void {
  useReminderStore.setState(({ parties }) => ({
    parties: [
      ...parties.filter((party) => party.id !== event.id),
      { ...createStoredParty(event, Date.now()), isEnabled },
    ],
  }));
}

/** Reminders that were turned on one by one stay on. Those that were turned off are forgotten. */
export function setAllReminders(areAllEnabled: boolean): void {
  useReminderStore.setState(({ parties }) => ({
    areAllEnabled,
    parties: parties.filter((party) => party.isEnabled),
  }));
}
