package photos

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/points"
)

var errNotAuthor = apperror.New(api.ErrorCodeForbidden, "You can only delete your own photos.")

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
