import type { FakeContext, FakeResource } from './context';

export function createFakeUsers(context: FakeContext): FakeResource<'users'> {
  const { database } = context;

  return {
    getUser() {
      const user = context.requireUser();
      return {
        ...user,
        openClaimClubIds: database.claims
          .filter((claim) => claim.claimant.id === user.id && claim.status === 'open')
          .map((claim) => claim.club.id),
        pendingClubCount: database.clubs.filter(
          (club) => club.createdBy === user.id && club.status === 'pending',
        ).length,
      };
    },
    updateUser(input, token) {
      const user = context.requireUser(token);
      return Object.assign(user, input, {
        needsDisplayName: user.needsDisplayName && !input.displayName,
      });
    },
    deleteUser() {
      const user = context.requireUser();
      database.users = database.users.filter((other) => other !== user);
    },
    savePicture: () =>
      Object.assign(context.requireUser(), {
        photoUrl: `https://api.example.com/pictures/${database.createId()}`,
      }),
    deletePicture: () => Object.assign(context.requireUser(), { photoUrl: undefined }),
    exportUserData: () => ({
      profile: context.requireUser(),
      ratings: context.listOwn(database.ratings),
    }),
    getActivity() {
      const ratings = context.listOwn(database.ratings);
      const photos = context.listOwn(database.photos);
      const clubIds = new Set([
        ...ratings.map((rating) => rating.clubId),
        ...context.requireUser().favouriteClubIds,
      ]);
      const clubs = [...clubIds].map((clubId) => context.requireClub(clubId));
      const genres = clubs.flatMap((club) => club.genres);
      return {
        ratingCount: ratings.length,
        photoCount: photos.length,
        cityCount: new Set(clubs.map((club) => club.city)).size,
        badges: [
          { id: 'first_verdict', ...computeProgress(ratings.length, 1) },
          { id: 'critic', ...computeProgress(ratings.length, 10) },
          { id: 'snapshot', ...computeProgress(photos.length, 1) },
        ],
        genreMix: [...new Set(genres)]
          .map((genre) => ({ genre, clubCount: genres.filter((other) => other === genre).length }))
          .sort((a, b) => b.clubCount - a.clubCount),
        clubs,
      };
    },
  };
}

function computeProgress(count: number, target: number) {
  return { progress: Math.min(count, target), target, isEarned: count >= target };
}
