package photos

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/points"
)

var errNotAuthor = apperror.New(api.ErrorCodeForbidden, "You can only delete your own photos.")

// File is one size of a photo. The caller closes Reader.
type File struct {
	Reader   *blob.Reader
	IsHidden bool
}

// OpenPhotoFile returns media.ErrNotFound for a photo that the actor cannot see.
func (s *Service) OpenPhotoFile(ctx context.Context, actor access.Actor, photoID uuid.UUID, size api.PhotoSize) (File, error) {
	photo, err := s.getVisiblePhoto(ctx, actor, photoID)
	if err != nil {
		return File{}, err
	}
	reader, err := media.OpenFile(ctx, s.bucket, media.BuildPhotoKey(photo.StorageKey, size))
	return File{Reader: reader, IsHidden: photo.Hidden}, err
}

// DeletePhoto deletes a photo of the actor's, with its points, reports and files.
func (s *Service) DeletePhoto(ctx context.Context, actor access.Actor, photoID uuid.UUID) error {
	photo, err := s.getVisiblePhoto(ctx, actor, photoID)
	if err != nil {
		return err
	}
	if photo.UserID != actor.UserID {
		return errNotAuthor
	}
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if err := clubs.LockForRemoval(ctx, queries, actor, photo.ClubID); err != nil {
			return err
		}
		if err := queries.DeletePhoto(ctx, photoID); err != nil {
			return err
		}
		return points.RevokePoints(ctx, queries, photoID)
	})
	if err != nil {
		return fmt.Errorf("delete photo %s: %w", photoID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicPhotos, ClubID: photo.ClubID})
	media.DiscardFiles(ctx, s.bucket, s.logger, media.ListPhotoKeys(photo.StorageKey)...)
	return nil
}

// RefreshVisibility hides, restores or removes a photo according to its reports. The caller has
// locked its author and its club.
func RefreshVisibility(ctx context.Context, queries *db.Queries, photoID uuid.UUID) (isHidden bool, err error) {
	visibility, err := queries.RefreshPhotoVisibility(ctx, photoID)
	if err != nil {
		return false, fmt.Errorf("refresh visibility of photo %s: %w", photoID, err)
	}
	if visibility.IsRemoved {
		return true, points.RevokePoints(ctx, queries, photoID)
	}
	return visibility.Hidden, nil
}

func (s *Service) getVisiblePhoto(ctx context.Context, actor access.Actor, photoID uuid.UUID) (db.Photo, error) {
	photo, err := s.store.GetVisiblePhoto(ctx, db.GetVisiblePhotoParams{ID: photoID, ViewerID: actor.UserID, IsModerator: actor.IsModerator})
	if db.IsNotFound(err) {
		return db.Photo{}, media.ErrNotFound
	}
	if err != nil {
		return db.Photo{}, fmt.Errorf("load photo %s: %w", photoID, err)
	}
	return photo, nil
}
