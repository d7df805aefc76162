import type { Photo, PublicUser, Rating } from '@/lib/api/schema';

import {
  BERLIN,
  type FakeDatabase,
  type StoredClub,
  type StoredEvent,
  type StoredUser,
} from './database';

const HOUR_MS = 3_600_000;

export function getTimestamp(hoursFromNow = 0): string {
  return new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString();
}

export function toPublicUser({ id, displayName, photoUrl, level }: PublicUser): PublicUser {
  return { id, displayName, photoUrl, level };
}

export function insertUser(database: FakeDatabase, fields: Partial<StoredUser> = {}): StoredUser {
  const id = database.createId();
  const user: StoredUser = {
    id,
    email: `${id}@example.com`,
    displayName: 'Test Member',
    role: 'member',
    points: 0,
    level: 'newcomer',
    levelProgress: 0,
    nextLevel: { level: 'clubber', minPoints: 100 },
    needsDisplayName: false,
    hasPassword: fields.password !== undefined,
    bgLocation: false,
    managedClubIds: [],
    favouriteClubIds: [],
    followedClubIds: [],
    blockedUserIds: [],
    createdAt: getTimestamp(),
    ...fields,
  };
  database.users.push(user);
  return user;
}

/** Returns the token of a new session. */
export function insertSession(database: FakeDatabase, user: StoredUser): string {
  const token = `token-${database.createId()}`;
  database.userIdsByToken.set(token, user.id);
  return token;
}

export function insertClub(database: FakeDatabase, fields: Partial<StoredClub> = {}): StoredClub {
  const club: StoredClub = {
    id: database.createId(),
    name: 'Test Club',
    address: '',
    city: 'Berlin',
    country: 'DE',
    ...BERLIN,
    status: 'approved',
    genres: [],
    dressCode: null,
    priceLevel: null,
    averageRating: null,
    ratingCount: 0,
    favCount: 0,
    followerCount: 0,
    hasPromotion: false,
    openingIntervals: [],
    geohash: 'u33dc0cpp',
    timeZone: 'Europe/Berlin',
    currencySymbol: '€',
    website: '',
    hours: [],
    hoursNote: '',
    areGenresFromMembers: false,
    isDressCodeFromMembers: false,
    ratingHistogram: [0, 0, 0, 0, 0],
    photoCount: 0,
    photos: [],
    events: [],
    hasManager: false,
    createdAt: getTimestamp(),
    ...fields,
  };
  database.clubs.push(club);
  return club;
}

type Contribution<Item> = Partial<Item> & { clubId: string; author: PublicUser };

export function insertRating(database: FakeDatabase, fields: Contribution<Rating>): Rating {
  const rating: Rating = {
    id: database.createId(),
    stars: 4,
    dressCodeSeen: null,
    genresHeard: [],
    text: '',
    hidden: false,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    ...fields,
    author: toPublicUser(fields.author),
  };
  database.ratings.unshift(rating);
  recountRatings(database, rating.clubId);
  return rating;
}

/** Hides `rating` and takes its stars out of the club's counters, as an upheld report does. */
export function removeRating(database: FakeDatabase, rating: Rating): void {
  Object.assign(rating, { hidden: true, isRemoved: true });
  database.ratingRemovals.push({ clubId: rating.clubId, userId: rating.author.id });
  recountRatings(database, rating.clubId);
}

export function recountRatings(database: FakeDatabase, clubId: string): void {
  const stars = database.ratings
    .filter((rating) => rating.clubId === clubId && !rating.isRemoved)
    .map((rating) => rating.stars);
  const starSum = stars.reduce((sum, value) => sum + value, 0);
  Object.assign(database.clubs.find((club) => club.id === clubId) ?? {}, {
    ratingCount: stars.length,
    averageRating: stars.length > 0 ? Math.round((starSum * 10) / stars.length) / 10 : null,
    ratingHistogram: [1, 2, 3, 4, 5].map((bin) => stars.filter((value) => value === bin).length),
  });
}

export function insertPhoto(
  database: FakeDatabase,
  fields: Contribution<FakeDatabase['photos'][number]>,
): Photo {
  const id = database.createId();
  const photo = {
    id,
    url: `https://api.example.com/photos/${id}/full`,
    thumbnailUrl: `https://api.example.com/photos/${id}/thumbnail`,
    caption: '',
    width: 1600,
    height: 1200,
    hidden: false,
    createdAt: getTimestamp(),
    ...fields,
    author: toPublicUser(fields.author),
  };
  database.photos.unshift(photo);
  return photo;
}

export function insertEvent(
  database: FakeDatabase,
  fields: Partial<StoredEvent> & { clubId: string },
): StoredEvent {
  const event: StoredEvent = {
    id: database.createId(),
    kind: 'party',
    title: 'Test Party',
    description: '',
    startsAt: getTimestamp(48),
    endsAt: getTimestamp(55),
    weekIndex: 0,
    ...fields,
  };
  database.events.push(event);
  return event;
}
