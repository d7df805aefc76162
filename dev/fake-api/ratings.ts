import type { FakeContext, FakeResource } from './context';
import { insertRating, recountRatings, removeRating } from './factories';
import { awardPoints, revokePoints } from './points';

export function createFakeRatings(context: FakeContext): FakeResource<'ratings'> {
  const { database } = context;

  function findOwnRating(clubId: string) {
    const userId = context.requireUser().id;
    return database.ratings.find(
      (rating) => rating.clubId === clubId && rating.author.id === userId,
    );
  }

  return {
    listClubRatings: (clubId) => ({ items: context.listVisible(database.ratings, clubId) }),
    listOwnRatings: () => ({ items: context.listOwn(database.ratings) }),
    saveRating(clubId, input) {
      const rating =
        findOwnRating(clubId) ?? insertRating(database, { clubId, author: context.requireUser() });
      Object.assign(rating, input);
      if (context.isOwnRatingRemoved(clubId)) {
        removeRating(database, rating);
      }
      recountRatings(database, clubId);
      return { ...rating, pointsAwarded: awardPoints(context, 'rate', clubId, rating.id) };
    },
    deleteRating(clubId) {
      const rating = findOwnRating(clubId);
      if (rating) {
        database.ratings = database.ratings.filter((other) => other !== rating);
        recountRatings(database, clubId);
        revokePoints(context, rating.id);
      }
    },
  };
}
