package accounts

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/samber/lo"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/users"
)

// ExportUserData returns everything that is stored about the actor, with one key for each kind of
// record. It leaves out the hashes of the password and of sign-in codes.
func (s *Service) ExportUserData(ctx context.Context, actor access.Actor) (map[string]any, error) {
	profile, err := users.LoadUser(ctx, s.store.Queries, actor.UserID)
	if err != nil {
		return nil, err
	}
	photoRows, err := s.store.ExportUserPhotos(ctx, actor.UserID)
	if err != nil {
		return nil, fmt.Errorf("export photos of user %s: %w", actor.UserID, err)
	}
	recordsJSON, err := s.store.ExportUserRecords(ctx, actor.UserID)
	if err != nil {
		return nil, fmt.Errorf("export records of user %s: %w", actor.UserID, err)
	}

	var export map[string]any
	if err := json.Unmarshal(recordsJSON, &export); err != nil {
		return nil, fmt.Errorf("decode records of user %s: %w", actor.UserID, err)
	}
	export["profile"] = profile
	export["photos"] = lo.Map(photoRows, func(photo db.ExportUserPhotosRow, _ int) map[string]any {
		return map[string]any{
			"url":       media.BuildPhotoURLs(ctx, photo.ID).URL,
			"clubId":    photo.ClubID,
			"clubName":  photo.ClubName,
			"caption":   photo.Caption,
			"hidden":    photo.Hidden,
			"createdAt": photo.CreatedAt,
		}
	})
	return export, nil
}
