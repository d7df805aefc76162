import moment from 'moment';

import type { ClubEvent, EventInput } from '@/lib/api/schema';

import {
  createInvalidFieldError,
  requireItem,
  type FakeContext,
  type FakeResource,
} from './context';
import type { FakeDatabase } from './database';
import { insertEvent } from './factories';

const TEXT_FIELDS = ['kind', 'title', 'description'] as const;

export function createFakeEvents(context: FakeContext): FakeResource<'events'> {
  const { database } = context;

  /** Returns the event, and with `includeLaterWeeks` the later events of its series. */
  function requireManagedEvents(eventId: string, includeLaterWeeks = false) {
    const event = requireItem(database.events, eventId);
    context.requireManager(event.clubId);
    const laterEvents = database.events
      .slice(database.events.indexOf(event) + 1)
      .filter(({ seriesId }) => includeLaterWeeks && seriesId && seriesId === event.seriesId);
    return [event, ...laterEvents] as const;
  }

  return {
    listFeed: ({ kind }) => ({
      items: listUpcomingEvents(database, context.requireUser().followedClubIds)
        .filter((event) => kind === undefined || event.kind === kind)
        .map((event) => ({ ...event, club: context.requireClub(event.clubId) })),
    }),
    listClubEvents: (clubId, { period }) => ({
      items:
        period === 'past'
          ? database.events.filter((event) => event.clubId === clubId && hasEnded(event))
          : listUpcomingEvents(database, [clubId]),
    }),
    createEvents(clubId, { weekCount = 1, ...input }) {
      context.requireManager(clubId);
      const seriesId = weekCount > 1 ? database.createId() : undefined;
      return {
        items: Array.from({ length: weekCount }, (_, weekIndex) =>
          insertEvent(database, {
            ...input,
            ...resolveTimes(input, weekIndex),
            clubId,
            seriesId,
            weekIndex,
          }),
        ),
      };
    },
    updateEvent(eventId, input, { includeLaterWeeks } = {}) {
      const events = requireManagedEvents(eventId, includeLaterWeeks);
      const stored = { ...events[0] };
      const { startsAt, endsAt } = resolveTimes(input, 0);
      const isMoved = startsAt !== stored.startsAt || endsAt !== stored.endsAt;
      const changedFields = TEXT_FIELDS.filter((field) => (input[field] ?? '') !== stored[field]);
      const changes = Object.fromEntries(changedFields.map((field) => [field, input[field] ?? '']));
      for (const event of events) {
        Object.assign(
          event,
          changes,
          isMoved && resolveTimes(input, event.weekIndex - stored.weekIndex),
        );
      }
      return events[0];
    },
    deleteEvent(eventId, { includeLaterWeeks } = {}) {
      const events = requireManagedEvents(eventId, includeLaterWeeks);
      database.events = database.events.filter((event) => !events.includes(event));
    },
  };
}

export function listUpcomingEvents(database: FakeDatabase, clubIds: string[]): ClubEvent[] {
  return database.events
    .filter((event) => clubIds.includes(event.clubId) && !hasEnded(event))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
}

function hasEnded(event: ClubEvent): boolean {
  return Date.parse(event.endsAt) <= Date.now();
}

/** Reads a wall-clock time as UTC: the fake has no time zone database. */
function resolveTimes({ startsAt, endsAt }: EventInput, weekIndex: number) {
  if (!moment.parseZone(endsAt).isAfter(moment.parseZone(startsAt))) {
    throw createInvalidFieldError('endsAt', 'The end must be after the start.');
  }
  const resolveTime = (time: string) => moment.parseZone(time).add(weekIndex, 'weeks').format();
  return { startsAt: resolveTime(startsAt), endsAt: resolveTime(endsAt) };
}
