package pictures

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/users"
)

// SavePicture replaces the actor's picture with the JPEG in content. Each picture gets a new id, so
// that a cached one is never stale.
func (s *Service) SavePicture(ctx context.Context, actor access.Actor, content []byte) error {
	picture, err := media.ConvertPicture(ctx, content)
	if err != nil {
		return err
	}
	pictureID := uuid.New()
	if err := media.WriteFile(ctx, s.bucket, media.BuildPictureKey(pictureID), picture); err != nil {
		return err
	}
	return s.replacePicture(ctx, actor.UserID, &pictureID)
}

// DeletePicture deletes the actor's picture. It is idempotent.
func (s *Service) DeletePicture(ctx context.Context, actor access.Actor) error {
	return s.replacePicture(ctx, actor.UserID, nil)
}

// OpenPictureFile returns media.ErrNotFound unless pictureID is a user's current picture. The caller
// closes the reader.
func (s *Service) OpenPictureFile(ctx context.Context, pictureID uuid.UUID) (*blob.Reader, error) {
	isCurrent, err := s.store.IsCurrentPicture(ctx, pictureID)
	if err != nil {
		return nil, fmt.Errorf("load picture %s: %w", pictureID, err)
	}
	if !isCurrent {
		return nil, media.ErrNotFound
	}
	return media.OpenFile(ctx, s.bucket, media.BuildPictureKey(pictureID))
}

// replacePicture sets the user's picture, and discards whichever file is left unused.
func (s *Service) replacePicture(ctx context.Context, userID uuid.UUID, pictureID *uuid.UUID) error {
	var previousID *uuid.UUID
	// A commit that returns an error may still have succeeded, so then both files are kept.
	mayBeCommitted := false
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		user, err := users.LockUser(ctx, queries, userID)
		if err != nil {
			return err
		}
		previousID = user.PictureID
		err = queries.SetPictureID(ctx, db.SetPictureIDParams{UserID: userID, PictureID: pictureID})
		mayBeCommitted = err == nil
		return err
	})
	if !mayBeCommitted {
		s.discardPicture(ctx, pictureID)
	}
	if err != nil {
		return fmt.Errorf("replace picture of user %s: %w", userID, err)
	}
	s.discardPicture(ctx, previousID)
	return nil
}

func (s *Service) discardPicture(ctx context.Context, pictureID *uuid.UUID) {
	if pictureID != nil {
		media.DiscardFiles(ctx, s.bucket, s.logger, media.BuildPictureKey(*pictureID))
	}
}
