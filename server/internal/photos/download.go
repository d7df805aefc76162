package photos

import (
	"context"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/media"
)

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
