import moment from 'moment';

import type { OpeningHours, OpeningInterval } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { DAY_CHANGE_HOUR } from './nights';

/** The API's weekdays, where 0 is Sunday, in the order in which they are shown. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = WEEKDAYS.length * DAY_MINUTES;
/** The time until which an open end counts. */
const OPEN_END_TIME = '06:00';

/** An opening in minutes since Sunday 00:00. */
interface Opening {
  start: number;
  end: number;
  isOpenEnded: boolean;
}

/** Consecutive days with the same times. */
export interface HoursGroup {
  weekdays: number[];
  /** Empty when the club is closed. */
  times: string[];
}

/** Returns the week from Monday, with adjacent openings merged and equal days grouped. */
export function groupOpeningHours(hours: OpeningHours[]): HoursGroup[] {
  const openings = listOpenings(hours);
  const groups: HoursGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const times = openings.filter((opening) => isListedOn(weekday, opening)).map(formatOpening);
    const lastGroup = groups.at(-1);
    if (lastGroup?.times.join() === times.join()) {
      lastGroup.weekdays.push(weekday);
    } else {
      groups.push({ weekdays: [weekday], times });
    }
  }
  return groups;
}

/** Formats consecutive `weekdays` as "Friday", "Mon – Wed" or "Every day". */
export function formatWeekdayRange(weekdays: number[]): string {
  const [first = 0] = weekdays;
  const last = weekdays.at(-1) ?? first;
  if (weekdays.length === WEEKDAYS.length) {
    return i18n.t('clubDetail:hours.everyDay');
  }
  return first === last
    ? moment.weekdays(first)
    : formatRange(moment.weekdaysShort(first), moment.weekdaysShort(last));
}

/** Returns the weekday that lists the club's current night, or undefined for unknown hours. */
export function findCurrentWeekday(
  intervals: OpeningInterval[],
  nowMs: number,
): number | undefined {
  const interval = intervals.find(({ closesAt }) => Date.parse(closesAt) > nowMs);
  if (!interval) {
    return undefined;
  }
  const opensAt = moment.parseZone(interval.opensAt);
  const night = moment(nowMs).utcOffset(opensAt.utcOffset()).subtract(DAY_CHANGE_HOUR, 'hours');
  const nightEnd = night.clone().endOf('day').add(DAY_CHANGE_HOUR, 'hours');
  return opensAt.isBefore(nightEnd) ? opensAt.day() : night.day();
}

/** Includes the weeks before and after, because an opening can continue past Saturday. */
function listOpenings(hours: OpeningHours[]): Opening[] {
  const openings = [-WEEK_MINUTES, 0, WEEK_MINUTES]
    .flatMap((weekStart) => hours.map((entry) => createOpening(entry, weekStart)))
    .sort((a, b) => a.start - b.start);
  const merged: Opening[] = [];
  for (const opening of openings) {
    const previous = merged.at(-1);
    if (!previous || opening.start > previous.end) {
      merged.push(opening);
    } else if (opening.end > previous.end) {
      previous.end = opening.end;
      previous.isOpenEnded = opening.isOpenEnded;
    }
  }
  return merged;
}

function createOpening({ weekday, open, close }: OpeningHours, weekStart: number): Opening {
  const dayStart = weekStart + weekday * DAY_MINUTES;
  const start = dayStart + moment.duration(open).asMinutes();
  const end = dayStart + moment.duration(close ?? OPEN_END_TIME).asMinutes();
  return { start, end: end > start ? end : end + DAY_MINUTES, isOpenEnded: close === null };
}

function lastsSeveralDays({ start, end }: Opening): boolean {
  return end - start > DAY_MINUTES;
}

/** An opening belongs to the day on which it starts; a longer one also to each noon that it covers. */
function isListedOn(weekday: number, opening: Opening): boolean {
  const noon = (weekday + 0.5) * DAY_MINUTES;
  const startsOnWeekday = Math.floor(opening.start / DAY_MINUTES) === weekday;
  const coversNoon = opening.start < noon && opening.end > noon;
  return startsOnWeekday || (lastsSeveralDays(opening) && coversNoon);
}

function formatOpening(opening: Opening): string {
  const { start, end, isOpenEnded } = opening;
  const isCalendarDay = start % DAY_MINUTES === 0 && end - start === DAY_MINUTES;
  if (isCalendarDay || end - start >= WEEK_MINUTES) {
    return i18n.t('clubDetail:hours.allDay');
  }
  const pattern = lastsSeveralDays(opening) ? 'ddd HH:mm' : 'HH:mm';
  return formatRange(
    formatMinute(start, pattern),
    isOpenEnded ? i18n.t('clubDetail:hours.late') : formatMinute(end, pattern),
  );
}

function formatMinute(minuteOfWeek: number, pattern: string): string {
  return moment.utc(0).day(0).add(minuteOfWeek, 'minutes').format(pattern);
}

function formatRange(start: string, end: string): string {
  return i18n.t('clubDetail:hours.range', { start, end });
}
