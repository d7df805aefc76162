import moment, { type Moment } from 'moment';

import { i18n } from '@/lib/i18n';

import { getEventPhase, SHORT_DATE_FORMAT, type EventTimes } from './eventTime';

/** Until 04:00 it is still the night of the previous date. */
export const DAY_CHANGE_HOUR = 4;

export interface Night<Item> {
  /** The date of the evening, as `YYYY-MM-DD`. */
  date: string;
  title: string;
  detail: string;
  events: Item[];
}

/**
 * Groups `events` by the night on which they start in their club's time, earliest night first.
 * An event that has started belongs to tonight. `now` carries the phone's UTC offset.
 */
export function groupEventsByNight<Item extends EventTimes>(
  events: Item[],
  now: Moment,
): Night<Item>[] {
  const tonight = selectTonight(events, now);
  const eventsByDate = new Map<string, Item[]>();
  for (const event of events) {
    const startDate = getNightDate(moment.parseZone(event.startsAt));
    const isLater = startDate > tonight && getEventPhase(event, now.valueOf()) === 'upcoming';
    const date = isLater ? startDate : tonight;
    eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
  }
  return [...eventsByDate]
    .map(([date, nightEvents]) => ({ date, ...describeNight(date, tonight), events: nightEvents }))
    .sort((a, b) => a.date.localeCompare(b.date));
}

export function getNightDate(time: Moment): string {
  return time.clone().subtract(DAY_CHANGE_HOUR, 'hours').format('YYYY-MM-DD');
}

/** Clubs in different time zones can disagree on the date. The zone nearest the phone's decides. */
function selectTonight(events: EventTimes[], now: Moment): string {
  const phoneOffset = now.utcOffset();
  const [nearestOffset = phoneOffset] = events
    .map((event) => moment.parseZone(event.startsAt).utcOffset())
    .sort((a, b) => Math.abs(a - phoneOffset) - Math.abs(b - phoneOffset));
  return getNightDate(now.clone().utcOffset(nearestOffset));
}

function describeNight(date: string, tonight: string): { title: string; detail: string } {
  const evening = moment.utc(date);
  const daysAhead = evening.diff(moment.utc(tonight), 'days');
  if (daysAhead > 1) {
    return {
      title: i18n.t('feed:night', { weekday: evening.format('dddd') }),
      detail: evening.format('D MMM'),
    };
  }
  return {
    title: i18n.t(daysAhead === 0 ? 'feed:tonight' : 'feed:tomorrow'),
    detail: evening.format(SHORT_DATE_FORMAT),
  };
}
