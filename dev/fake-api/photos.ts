import { requireItem, type FakeContext, type FakeResource } from './context';
import { insertPhoto } from './factories';
import { awardPoints, revokePoints } from './points';

export function createFakePhotos(context: FakeContext): FakeResource<'photos'> {
  const { database } = context;

  return {
    listClubPhotos: (clubId) => ({ items: context.listVisible(database.photos, clubId) }),
    listOwnPhotos: () => ({ items: context.listOwn(database.photos) }),
    uploadPhoto({ clubId, caption }, { idempotencyKey, onProgress } = {}) {
      onProgress?.(1);
      const earlierPhoto = database.photos.find(
        (photo) => idempotencyKey && photo.idempotencyKey === idempotencyKey,
      );
      if (earlierPhoto) {
        return { ...earlierPhoto, pointsAwarded: 0 };
      }
      const photo = insertPhoto(database, {
        clubId,
        caption,
        idempotencyKey,
        author: context.requireUser(),
      });
      return { ...photo, pointsAwarded: awardPoints(context, 'photo', clubId, photo.id) };
    },
    deletePhoto(photoId) {
      requireItem(context.listOwn(database.photos), photoId);
      database.photos = database.photos.filter((photo) => photo.id !== photoId);
      revokePoints(context, photoId);
    },
  };
}
