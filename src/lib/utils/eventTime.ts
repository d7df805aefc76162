import moment, { type Moment } from 'moment';

import type { ClubEvent } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

export const SHORT_DATE_FORMAT = 'ddd D MMM';
export const LONG_DATE_FORMAT = 'dddd D MMMM';
/** Over a longer period a weekday would be ambiguous. */
const MAX_WEEKDAY_SPAN_DAYS = 6;

export type EventTimes = Pick<ClubEvent, 'startsAt' | 'endsAt'>;

export function getEventPhase(event: EventTimes, nowMs: number): 'upcoming' | 'active' | 'ended' {
  if (nowMs < Date.parse(event.startsAt)) {
    return 'upcoming';
  }
  return nowMs < Date.parse(event.endsAt) ? 'active' : 'ended';
}

/** A cached list can hold events that have ended since it was fetched. */
export function dropEndedEvents<Item extends EventTimes>(events: Item[], nowMs: number): Item[] {
  return events.filter((event) => getEventPhase(event, nowMs) !== 'ended');
}

/** Returns "23:00 – 06:00" in the club's time, with the end's weekday or date for a longer event. */
export function formatEventTimes(event: EventTimes): string {
  const start = moment.parseZone(event.startsAt);
  const end = moment.parseZone(event.endsAt);
  const isLong = end.diff(start, 'days') >= MAX_WEEKDAY_SPAN_DAYS;
  return i18n.t(isLong ? 'events:longTimeRange' : 'events:timeRange', {
    start: start.format('HH:mm'),
    end: end.format(selectTimeFormat(start, end)),
  });
}

/** Returns "ends in 19 min" in the last hour, and "until 02:00" in the club's time before that. */
export function formatEventEnd(event: EventTimes, nowMs: number): string {
  const end = moment.parseZone(event.endsAt);
  const remainingMinutes = Math.ceil(end.diff(nowMs, 'minutes', true));
  return remainingMinutes < 60
    ? i18n.t('events:endsIn', { count: remainingMinutes })
    : i18n.t('events:until', { time: end.format(selectTimeFormat(moment(nowMs), end)) });
}

function selectTimeFormat(start: Moment, end: Moment): string {
  const spanDays = end.diff(start, 'hours') / 24;
  if (spanDays < 1) {
    return 'HH:mm';
  }
  return spanDays < MAX_WEEKDAY_SPAN_DAYS ? 'ddd HH:mm' : 'D MMM, HH:mm';
}
