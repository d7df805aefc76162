package media

import (
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
)

const (
	photoDirectory   = "photos"
	pictureDirectory = "pictures"
)

// BuildStorageKey returns the value of photos.storage_key, with which the keys of a photo's files start.
func BuildStorageKey(photoID uuid.UUID) string {
	return buildShardPrefix(photoDirectory, photoID[0]) + photoID.String()
}

// BuildPhotoKey returns the key of one file of a photo, such as photos/3f/3f2b….thumbnail.jpg.
func BuildPhotoKey(storageKey string, size api.PhotoSize) string {
	return storageKey + "." + string(size) + ".jpg"
}

// ListPhotoKeys returns the keys of every file of a photo.
func ListPhotoKeys(storageKey string) []string {
	return []string{BuildPhotoKey(storageKey, api.PhotoSizeFull), BuildPhotoKey(storageKey, api.PhotoSizeThumbnail)}
}

// BuildPictureKey returns the key of a profile picture.
func BuildPictureKey(pictureID uuid.UUID) string {
	return buildShardPrefix(pictureDirectory, pictureID[0]) + pictureID.String() + ".jpg"
}

// buildShardPrefix spreads files over 256 directories, by the first byte of their id, so that each
// stays quick to list.
func buildShardPrefix(directory string, shard byte) string {
	return fmt.Sprintf("%s/%02x/", directory, shard)
}
