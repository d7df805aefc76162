package photos

import (
	"cmp"
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/points"
	"nightpin.app/server/internal/usertext"
)

const maxCaptionLength = 200

var errCaptionTooLong = apperror.NewInvalidField("caption", fmt.Sprintf("Use at most %d characters for the caption.", maxCaptionLength))

// Upload is a photo as the app sends it.
type Upload struct {
	ClubID  uuid.UUID
	Caption string
	// Content is the JPEG file.
	Content []byte
	// IdempotencyKey is optional.
	IdempotencyKey string
}

// UploadPhoto adds a photo to an approved club. If the actor has used upload.IdempotencyKey before,
// it returns the result of that upload instead.
func (s *Service) UploadPhoto(ctx context.Context, actor access.Actor, upload Upload) (api.SavedPhoto, error) {
	upload.IdempotencyKey = cmp.Or(upload.IdempotencyKey, uuid.NewString())
	upload.Caption = usertext.CleanParagraphs(upload.Caption)
	if utf8.RuneCountInString(upload.Caption) > maxCaptionLength {
		return api.SavedPhoto{}, errCaptionTooLong
	}
	if err := usertext.CheckLanguage("caption", upload.Caption); err != nil {
		return api.SavedPhoto{}, err
	}
	if saved, err := getSavedPhoto(ctx, s.store.Queries, actor, upload); !db.IsNotFound(err) {
		return saved, err
	}
	photo, err := media.ConvertPhoto(ctx, upload.Content)
	if err != nil {
		return api.SavedPhoto{}, err
	}
	return s.storePhoto(ctx, actor, upload, photo)
}

// storePhoto writes the files and then the row, so that no row lacks its files.
func (s *Service) storePhoto(ctx context.Context, actor access.Actor, upload Upload, photo media.Photo) (api.SavedPhoto, error) {
	photoID := uuid.New()
	row := db.InsertPhotoParams{
		ID: photoID, ClubID: upload.ClubID, UserID: actor.UserID, StorageKey: media.BuildStorageKey(photoID),
		Caption: upload.Caption, Width: photo.Width, Height: photo.Height,
		IdempotencyKey: upload.IdempotencyKey, CreatedAt: s.now(),
	}
	// A commit that returns an error may still have succeeded, so its files are kept.
	mayRowExist := false
	defer func() {
		if !mayRowExist {
			media.DiscardFiles(ctx, s.bucket, s.logger, media.ListPhotoKeys(row.StorageKey)...)
		}
	}()
	if err := s.writeFiles(ctx, row.StorageKey, photo); err != nil {
		return api.SavedPhoto{}, err
	}

	var saved api.SavedPhoto
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		club, err := clubs.LockForContribution(ctx, queries, actor, upload.ClubID)
		if err != nil {
			return err
		}
		// A concurrent request with the same key may have committed during the conversion.
		if saved, err = getSavedPhoto(ctx, queries, actor, upload); !db.IsNotFound(err) {
			return err
		}
		if err := insertPhoto(ctx, queries, club, row); err != nil {
			return err
		}
		saved, err = getSavedPhoto(ctx, queries, actor, upload)
		mayRowExist = err == nil
		return err
	})
	if err != nil {
		return api.SavedPhoto{}, fmt.Errorf("add photo to club %s: %w", upload.ClubID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicPhotos, ClubID: saved.ClubID})
	return saved, nil
}

func (s *Service) writeFiles(ctx context.Context, storageKey string, photo media.Photo) error {
	if err := media.WriteFile(ctx, s.bucket, media.BuildPhotoKey(storageKey, api.PhotoSizeFull), photo.Full); err != nil {
		return err
	}
	return media.WriteFile(ctx, s.bucket, media.BuildPhotoKey(storageKey, api.PhotoSizeThumbnail), photo.Thumbnail)
}

func insertPhoto(ctx context.Context, queries *db.Queries, club db.Club, row db.InsertPhotoParams) error {
	if err := queries.InsertPhoto(ctx, row); err != nil {
		return fmt.Errorf("insert photo %s: %w", row.ID, err)
	}
	_, err := points.AwardPoints(ctx, queries, points.Contribution{
		Rule: points.PhotoRule, UserID: row.UserID, Club: club, SourceID: &row.ID, CreatedAt: row.CreatedAt,
	})
	return err
}

// getSavedPhoto returns the photo that has upload.IdempotencyKey, or an error that db.IsNotFound matches.
func getSavedPhoto(ctx context.Context, queries *db.Queries, actor access.Actor, upload Upload) (api.SavedPhoto, error) {
	row, err := queries.GetUploadedPhoto(ctx, db.GetUploadedPhotoParams{UserID: actor.UserID, IdempotencyKey: upload.IdempotencyKey})
	if err != nil {
		return api.SavedPhoto{}, fmt.Errorf("load uploaded photo of user %s: %w", actor.UserID, err)
	}
	return api.SavedPhoto{Photo: newPhoto(ctx, row.Photo, row.User), PointsResult: api.PointsResult{PointsAwarded: row.PointsAwarded}}, nil
}
