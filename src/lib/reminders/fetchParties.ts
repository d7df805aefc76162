import type { Api } from '@/lib/api';

import { mergeParties, type FetchedParties, type ReminderState } from './parties';
import { MAX_REMINDER_COUNT, planReminders } from './planner';

/** Pages through the parties of the followed clubs, only as far as the reminders of `state` reach. */
export async function fetchParties(
  listFeed: Api['events']['listFeed'],
  state: ReminderState,
): Promise<FetchedParties> {
  const fetched: FetchedParties = { items: [], requestedAt: Date.now() };
  let cursor: string | undefined;
  do {
    const page = await listFeed({ kind: 'party', cursor });
    fetched.items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && (lacksChosenParty(state, fetched) || canPlanMore(state, fetched)));
  return fetched;
}

/** Only the last page shows whether a missing party was deleted or postponed. */
function lacksChosenParty({ parties }: ReminderState, { items }: FetchedParties): boolean {
  return parties.some(
    (party) => party.isEnabled !== undefined && !items.some((event) => event.id === party.id),
  );
}

function canPlanMore(state: ReminderState, fetched: FetchedParties): boolean {
  const mergedState = { ...state, parties: mergeParties(state.parties, fetched) };
  return (
    state.areAllEnabled &&
    planReminders(mergedState, fetched.requestedAt).length < MAX_REMINDER_COUNT
  );
}
