import type { Coordinates } from '@/lib/api/schema';
import type { QueryOf } from '@/lib/api/types';
import { computeDistanceKm } from '@/lib/utils/distance';

import type { FakeContext, FakeResource } from './context';
import type { StoredClub } from './database';
import { listUpcomingEvents } from './events';
import { insertClub } from './factories';
import { awardPoints, computeAvailablePoints } from './points';

const LIST_LENGTH = 20;

export function createFakeClubs(context: FakeContext): FakeResource<'clubs'> {
  const { database } = context;

  /** "Open now" and "open tonight" both match any club that has opening intervals. */
  function matchesFilters(club: StoredClub, query: Partial<QueryOf<'listNearbyClubs'>>): boolean {
    const { genres = [], dressCodes = [], minRating = 0 } = query;
    return (
      (genres.length === 0 || genres.some((genre) => club.genres.includes(genre))) &&
      (dressCodes.length === 0 || dressCodes.some((dressCode) => dressCode === club.dressCode)) &&
      (club.averageRating ?? 0) >= minRating &&
      (!query.hasPromotion || club.hasPromotion) &&
      (!(query.openNow || query.openTonight) || club.openingIntervals.length > 0) &&
      (!query.favouritesOnly || Boolean(context.findUser()?.favouriteClubIds.includes(club.id)))
    );
  }

  function listInArea(query: QueryOf<'listNearbyClubs'>) {
    return listWithinRadius(database.clubs, query, query.radius ?? 50).filter((club) =>
      matchesFilters(club, query),
    );
  }

  function getClub(clubId: string) {
    const photos = context.listVisible(database.photos, clubId);
    const userId = context.findUser()?.id;
    const ownRating = database.ratings.find(
      (rating) => rating.clubId === clubId && rating.author.id === userId,
    );
    return {
      ...context.requireClub(clubId),
      photos: photos.slice(0, 10),
      photoCount: photos.length,
      events: listUpcomingEvents(database, [clubId]),
      ownRating,
      isOwnRatingRemoved: context.isOwnRatingRemoved(clubId),
      availablePoints: {
        rate: ownRating ? 0 : computeAvailablePoints(context, 'rate', clubId),
        photo: computeAvailablePoints(context, 'photo', clubId),
      },
    };
  }

  return {
    getClub,
    listNearbyClubs: (query) => ({ items: listInArea(query).slice(0, LIST_LENGTH) }),
    listClubPins: (query) => ({
      items: listInArea(query).map(({ id, name, lat, lng, averageRating, hasPromotion }) => ({
        id,
        name,
        lat,
        lng,
        averageRating,
        hasPromotion,
      })),
    }),
    searchClubs: (query) => ({
      items: database.clubs.filter(
        (club) =>
          club.status === 'approved' && includesName(club, query.q) && matchesFilters(club, query),
      ),
    }),
    listRecommendedClubs(query) {
      const user = context.findUser();
      const likedIds = user ? [...user.favouriteClubIds, ...user.followedClubIds] : [];
      const likedGenres = likedIds.flatMap((clubId) => context.requireClub(clubId).genres);
      const items = listInArea({ ...query, radius: 25 })
        .filter((club) => !query.newToMe || !likedIds.includes(club.id))
        .map((club) => ({
          ...club,
          score: (club.averageRating ?? 0) / 5,
          matchingGenres: club.genres.filter((genre) => likedGenres.includes(genre)),
        }))
        .sort((a, b) => b.score - a.score);
      return { items: items.slice(0, LIST_LENGTH), isPersonalised: likedIds.length > 0 };
    },
    listDuplicateClubs: (query) => ({ items: listDuplicates(database.clubs, query) }),
    listSubmittedClubs: () => ({
      items: database.clubs.filter((club) => club.createdBy === context.requireUser().id).reverse(),
    }),
    listManagedClubs: () => ({ items: context.requireUser().managedClubIds.map(getClub) }),
    createClub: (input) =>
      insertClub(database, { ...input, status: 'pending', createdBy: context.requireUser().id }),
    updateClub(clubId, { removeHoursNote, ...input }) {
      if (context.requireUser().role !== 'moderator') {
        context.requireManager(clubId);
      }
      const club = context.requireClub(clubId);
      if (removeHoursNote || (club.hours.length === 0 && input.hours?.length)) {
        club.hoursNote = '';
      }
      Object.assign(club, input);
      return getClub(clubId);
    },
    recommendClub: (clubId) => ({ pointsAwarded: awardPoints(context, 'recommend', clubId) }),
  };
}

export function listDuplicates(clubs: StoredClub[], candidate: Coordinates & { name: string }) {
  return listWithinRadius(clubs, candidate, 0.1).filter((club) =>
    includesName(club, candidate.name),
  );
}

function listWithinRadius(clubs: StoredClub[], centre: Coordinates, radiusKm: number) {
  return clubs
    .map((club) => ({ ...club, distanceKm: computeDistanceKm(centre, club) }))
    .filter((club) => club.status === 'approved' && club.distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

function includesName(club: StoredClub, text: string): boolean {
  return club.name.toLowerCase().includes(text.toLowerCase());
}
