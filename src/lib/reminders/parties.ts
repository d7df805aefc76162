import type { FeedEvent } from '@/lib/api/schema';

/** What a reminder needs of a party. The device keeps it, so scheduling needs no connection. */
export interface StoredParty extends Pick<FeedEvent, 'id' | 'clubId' | 'title' | 'startsAt'> {
  clubName: string;
  /** Set by the party's bell, and then takes precedence over `areAllEnabled`. */
  isEnabled?: boolean;
  /** When the bell was pressed or this `startsAt` was first fetched, in epoch milliseconds. */
  changedAt: number;
}

export interface ReminderState {
  areAllEnabled: boolean;
  parties: StoredParty[];
}

export interface FetchedParties {
  items: FeedEvent[];
  /** When the first page was requested, in epoch milliseconds. */
  requestedAt: number;
}

export function hasEnabledReminders({ areAllEnabled, parties }: ReminderState): boolean {
  return areAllEnabled || parties.some((party) => party.isEnabled);
}

export function isReminderEnabled(party: StoredParty | undefined, areAllEnabled: boolean): boolean {
  return party?.isEnabled ?? areAllEnabled;
}

export function createStoredParty(event: FeedEvent, changedAt: number): StoredParty {
  const { id, clubId, title, startsAt, club } = event;
  return { id, clubId, title, startsAt, clubName: club.name, changedAt };
}

/**
 * Replaces `storedParties` with the fetched ones, and keeps the state of their bells. A party that
 * changed after `requestedAt` is newer than the response, and stays as it is.
 */
export function mergeParties(
  storedParties: StoredParty[],
  { items, requestedAt }: FetchedParties,
): StoredParty[] {
  const fetchedParties = items.map((event) => {
    const stored = storedParties.find((party) => party.id === event.id);
    const changedAt = stored?.startsAt === event.startsAt ? stored.changedAt : requestedAt;
    return { ...createStoredParty(event, changedAt), isEnabled: stored?.isEnabled };
  });
  const newerParties = storedParties.filter((party) => party.changedAt > requestedAt);
  const partiesById = new Map(
    [...fetchedParties, ...newerParties].map((party) => [party.id, party]),
  );
  return [...partiesById.values()];
}
