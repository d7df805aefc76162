import type { EventKind, EventPeriod } from '@/lib/api/schema';
import type { QueryOf } from '@/lib/api/types';

// Keys run from general to specific, so that a write invalidates by prefix. They share one module
// because most writes affect several resources.

/** The prefix of every key. */
export const ROOT_KEY = [];

export const clubKeys = {
  all: ['clubs'],
  lists: ['clubs', 'list'],
  nearbyLists: ['clubs', 'list', 'nearby'],
  searchLists: ['clubs', 'list', 'search'],
  recommendedLists: ['clubs', 'list', 'recommended'],
  pinLists: ['clubs', 'pins'],
  details: ['clubs', 'detail'],
  nearby: (query: QueryOf<'listNearbyClubs'> | undefined) => ['clubs', 'list', 'nearby', query],
  search: (query: QueryOf<'searchClubs'>) => ['clubs', 'list', 'search', query],
  recommended: (query: Partial<QueryOf<'listRecommendedClubs'>>) => [
    'clubs',
    'list',
    'recommended',
    query,
  ],
  favourites: ['clubs', 'list', 'favourites'],
  follows: ['clubs', 'list', 'follows'],
  managed: ['clubs', 'list', 'managed'],
  submitted: ['clubs', 'list', 'submitted'],
  pins: (query: Partial<QueryOf<'listClubPins'>> | null) => ['clubs', 'pins', query],
  /** The rating form's own copy of the club, which is never served from the cache. */
  forRating: (clubId: string) => ['clubs', 'forRating', clubId],
  detail: (clubId: string) => ['clubs', 'detail', clubId],
};

export const ratingKeys = {
  all: ['ratings'],
  own: ['ratings', 'own'],
  ofClub: (clubId: string) => ['ratings', 'club', clubId],
};

export const photoKeys = {
  all: ['photos'],
  own: ['photos', 'own'],
  ofClub: (clubId: string) => ['photos', 'club', clubId],
};

export const eventKeys = {
  all: ['events'],
  feeds: ['events', 'feed'],
  reminders: ['events', 'feed', 'reminders'],
  feed: (kind: EventKind | undefined) => ['events', 'feed', kind ?? 'all'],
  ofClub: (clubId: string) => ['events', 'club', clubId],
  ofClubIn: (clubId: string, period: EventPeriod) => ['events', 'club', clubId, period],
};

export const userKeys = {
  all: ['user'],
  profile: ['user', 'profile'],
  activity: ['user', 'activity'],
  pointEntries: ['user', 'pointEntries'],
  claims: ['user', 'claims'],
  blocks: ['user', 'blocks'],
};

export const pointKeys = {
  rules: ['pointRules'],
};

export const geoKeys = {
  hotspots: ['geo', 'hotspots'],
  cities: (text: string) => ['geo', 'cities', text],
  addresses: (query: QueryOf<'searchAddresses'>) => ['geo', 'addresses', query],
};

export const moderationKeys = {
  all: ['moderation'],
  counts: ['moderation', 'counts'],
  queue: (name: 'clubs' | 'claims' | 'reports' | 'users') => ['moderation', 'queue', name],
  managers: (clubId: string) => ['moderation', 'managers', clubId],
};

/** The queries that show the name and picture of a rating's or photo's author. */
export const AUTHOR_DEPENDENT_KEYS = [clubKeys.details, ratingKeys.all, photoKeys.all];

/** The queries that can hold a rating or a photo. A club's newest photo is its cover in every list. */
export const CONTENT_DEPENDENT_KEYS = [...AUTHOR_DEPENDENT_KEYS, clubKeys.lists, eventKeys.feeds];
