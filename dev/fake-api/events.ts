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

export function createFakeEvents(context: FakeContext): FakeResource<'events'> {
  const { database } = context;

  function requireManagedEvent(eventId: string) {
    const event = requireItem(database.events, eventId);
    context.requireManager(event.clubId);
    return event;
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
      return {
        items: Array.from({ length: weekCount }, (_, weekIndex) =>
          insertEvent(database, { ...input, ...resolveTimes(input, weekIndex), clubId }),
        ),
      };
    },
    updateEvent: (eventId, input) =>
      Object.assign(requireManagedEvent(eventId), input, resolveTimes(input, 0)),
    deleteEvent(eventId) {
      const event = requireManagedEvent(eventId);
      database.events = database.events.filter((other) => other !== event);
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
