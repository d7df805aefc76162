import { createPersistedStore } from './createPersistedStore';
import type { NamedPosition } from './mapStore';

const MAX_RECENT_SEARCHES = 5;

/** A search result that the user picked: a club if it has `clubId`, and otherwise a city. */
export interface SearchChoice extends NamedPosition {
  description: string;
  clubId?: string;
}

export const useRecentSearchesStore = createPersistedStore<{ choices: SearchChoice[] }>(
  'recentSearches',
  { choices: [] },
  'account',
);

export function getChoiceKey({ clubId, lat, lng }: SearchChoice): string {
  return clubId ?? `${lat},${lng}`;
}

export function addRecentSearch(choice: SearchChoice): void {
  useRecentSearchesStore.setState(({ choices }) => {
    const others = choices.filter((other) => getChoiceKey(other) !== getChoiceKey(choice));
    return { choices: [choice, ...others].slice(0, MAX_RECENT_SEARCHES) };
  });
}
