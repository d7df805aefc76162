import type { ReminderService } from '@/lib/services/types';

import { getPermission, requestPermission } from './permissions';

const SCHEDULE_KEY = 'preview.reminders';
const PRESS_EVENT = 'preview.reminderPress';

/** Stores the schedule. A `PRESS_EVENT` on `window`, with a club id as `detail`, is a press. */
export const reminders: ReminderService = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: () => requestPermission('notifications'),

  async replaceReminders(schedule) {
    localStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
  },

  subscribeToPresses(listener) {
    function handlePress(event: Event) {
      if (event instanceof CustomEvent) {
        listener(String(event.detail));
      }
    }

    window.addEventListener(PRESS_EVENT, handlePress);
    return () => window.removeEventListener(PRESS_EVENT, handlePress);
  },
};
