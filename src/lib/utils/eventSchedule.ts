import moment from 'moment';

import type { Club, ClubEvent, EventKind } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { joinDetails } from './text';

// Wall-clock times are calculated in UTC, where the phone's daylight saving cannot shift them.

const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';
const NUMERIC_DATE_TIME = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;
const DAY_MINUTES = 24 * 60;
const DEFAULT_NIGHT = { weekday: 5, startHour: 23, durationMinutes: 7 * 60 };

/** Wall-clock times of the club, such as `2027-03-27T23:00`. They sort as strings. */
export interface Schedule {
  startsAt: string;
  endsAt: string;
}

export function convertToSchedule(event: Pick<ClubEvent, 'startsAt' | 'endsAt'>): Schedule {
  return {
    startsAt: moment.parseZone(event.startsAt).format(WALL_CLOCK_FORMAT),
    endsAt: moment.parseZone(event.endsAt).format(WALL_CLOCK_FORMAT),
  };
}

export function getWallClockTime(timeZone: string, nowMs: number): string {
  try {
    const text = new Date(nowMs).toLocaleString('en-GB', { ...NUMERIC_DATE_TIME, timeZone });
    return moment.utc(text, 'DD/MM/YYYY HH:mm').format(WALL_CLOCK_FORMAT);
  } catch {
    // An older phone throws for a renamed zone, such as Europe/Kyiv. Its own time is the best guess.
    return moment(nowMs).format(WALL_CLOCK_FORMAT);
  }
}

/**
 * Returns the club's next opening, which for a promotion may have begun. With unknown hours it returns
 * the coming Friday night.
 */
export function suggestSchedule(
  club: Pick<Club, 'openingIntervals' | 'timeZone'>,
  kind: EventKind,
  nowMs: number,
): Schedule {
  const opening = club.openingIntervals.find(
    ({ opensAt, closesAt }) => Date.parse(kind === 'promotion' ? closesAt : opensAt) > nowMs,
  );
  if (opening) {
    return convertToSchedule({ startsAt: opening.opensAt, endsAt: opening.closesAt });
  }
  const now = getWallClockTime(club.timeZone, nowMs);
  const { weekday, startHour, durationMinutes } = DEFAULT_NIGHT;
  const thisWeek = moment.utc(now).day(weekday).hour(startHour).minute(0).format(WALL_CLOCK_FORMAT);
  const startsAt = thisWeek > now ? thisWeek : addMinutes(thisWeek, 7 * DAY_MINUTES);
  return { startsAt, endsAt: addMinutes(startsAt, durationMinutes) };
}

/** Keeps the duration. */
export function moveStart(schedule: Schedule, startsAt: string): Schedule {
  return { startsAt, endsAt: addMinutes(startsAt, getDurationMinutes(schedule)) };
}

/** An event of up to a day ends at the first `time` after its start. A longer one keeps its date. */
export function setEndTime(schedule: Schedule, time: string): Schedule {
  if (getDurationMinutes(schedule) > DAY_MINUTES) {
    return { ...schedule, endsAt: replaceTime(schedule.endsAt, time) };
  }
  const sameDay = replaceTime(schedule.startsAt, time);
  const endsAt = sameDay > schedule.startsAt ? sameDay : addMinutes(sameDay, DAY_MINUTES);
  return { ...schedule, endsAt };
}

export function splitDateTime(dateTime: string): { date: string; time: string } {
  const [date = '', time = ''] = dateTime.split('T');
  return { date, time };
}

export function replaceDate(dateTime: string, date: string): string {
  return `${date}T${splitDateTime(dateTime).time}`;
}

export function replaceTime(dateTime: string, time: string): string {
  return `${splitDateTime(dateTime).date}T${time}`;
}

/** `earliestEnd` is a wall-clock time. Without it, the event may lie in the past. */
export function findScheduleError(schedule: Schedule, earliestEnd?: string): string | undefined {
  if (schedule.endsAt <= schedule.startsAt) {
    return i18n.t('manager:event.endBeforeStart');
  }
  const isOver = earliestEnd !== undefined && schedule.endsAt < earliestEnd;
  return isOver ? i18n.t('manager:event.alreadyOver') : undefined;
}

/** Returns "7 h 30 min" or "2 days 4 h", and nothing unless the end is after the start. */
export function formatDuration(schedule: Schedule): string {
  const duration = moment.duration(getDurationMinutes(schedule), 'minutes');
  const dayCount = Math.floor(duration.asDays());
  return joinDetails(
    [
      dayCount > 0 && i18n.t('manager:event.duration.days', { count: dayCount }),
      duration.hours() > 0 && i18n.t('manager:event.duration.hours', { count: duration.hours() }),
      duration.minutes() > 0 &&
        i18n.t('manager:event.duration.minutes', { count: duration.minutes() }),
    ],
    ' ',
  );
}

function getDurationMinutes({ startsAt, endsAt }: Schedule): number {
  return moment.utc(endsAt).diff(moment.utc(startsAt), 'minutes');
}

function addMinutes(dateTime: string, minutes: number): string {
  return moment.utc(dateTime).add(minutes, 'minutes').format(WALL_CLOCK_FORMAT);
}
