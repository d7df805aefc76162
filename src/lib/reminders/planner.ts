import moment from 'moment';

import { i18n } from '@/lib/i18n';
import type { Reminder } from '@/lib/services/types';

import { isReminderEnabled, type ReminderState, type StoredParty } from './parties';

export const REMINDER_LEAD_HOURS = 2;
/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 50;

const LEAD_TIME_MS = REMINDER_LEAD_HOURS * 3_600_000;

/** A reminder that is set within the lead time is due when the party starts. */
export function getReminderTiming(startsAt: string, setAtMs: number): 'beforeStart' | 'atStart' {
  return setAtMs < Date.parse(startsAt) - LEAD_TIME_MS ? 'beforeStart' : 'atStart';
}

/** Returns the nearest `MAX_REMINDER_COUNT` enabled reminders that are due after `nowMs`. */
export function planReminders(
  { parties, areAllEnabled }: ReminderState,
  nowMs: number,
): Reminder[] {
  return parties
    .filter((party) => isReminderEnabled(party, areAllEnabled))
    .map(createReminder)
    .filter((reminder) => reminder.triggerAt.getTime() > nowMs)
    .sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

function createReminder(party: StoredParty): Reminder {
  const start = moment.parseZone(party.startsAt);
  const timing = getReminderTiming(party.startsAt, party.changedAt);
  return {
    eventId: party.id,
    clubId: party.clubId,
    title: party.title,
    body: i18n.t(`reminders:notification.${timing}`, {
      name: party.clubName,
      time: start.format('HH:mm'),
    }),
    triggerAt: new Date(start.valueOf() - (timing === 'beforeStart' ? LEAD_TIME_MS : 0)),
  };
}
