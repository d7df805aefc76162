package photos

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/points"
)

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
