package media

import (
	"context"

	"github.com/google/uuid"

	"nightpin.app/server/api"
)

type baseURLKey struct{}

// WithBaseURL returns a context in which image URLs start with baseURL, the address at which the
// caller reaches the API.
func WithBaseURL(ctx context.Context, baseURL string) context.Context {
	return context.WithValue(ctx, baseURLKey{}, baseURL)
}

// BuildPhotoURLs returns the URLs of a club photo.
func BuildPhotoURLs(ctx context.Context, photoID uuid.UUID) api.ImageURLs {
	prefix := getBaseURL(ctx) + "/photos/" + photoID.String() + "/"
	return api.ImageURLs{
		URL:          prefix + string(api.PhotoSizeFull),
		ThumbnailURL: prefix + string(api.PhotoSizeThumbnail),
	}
}

// BuildPictureURL returns the URL of a profile picture.
func BuildPictureURL(ctx context.Context, pictureID uuid.UUID) string {
	return getBaseURL(ctx) + "/pictures/" + pictureID.String()
}

func getBaseURL(ctx context.Context) string {
	baseURL, _ := ctx.Value(baseURLKey{}).(string)
	return baseURL
}
