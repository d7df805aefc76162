import moment from 'moment';

import type { ClubEvent, EventInput } from '@/lib/api/schema';

import type { Account } from './accounts';

/** Returns a party of six hours that starts on the full hour, about `hoursFromNow` ahead. */
export function buildEventInput(title: string, hoursFromNow = 48): EventInput {
  const start = moment.utc().startOf('hour').add(hoursFromNow, 'hours');
  return {
    kind: 'party',
    title,
    startsAt: start.format(),
    endsAt: start.clone().add(6, 'hours').format(),
  };
}

export async function createEvent(
  manager: Account,
  clubId: string,
  input: EventInput,
): Promise<ClubEvent> {
  const { items } = await manager.api.events.createEvents(clubId, input);
  if (!items[0]) {
    throw new Error(`createEvents returned no event for club ${clubId}`);
  }
  return items[0];
}
