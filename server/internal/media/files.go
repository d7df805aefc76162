package media

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
)

const (
	writeTimeout  = 8 * time.Second
	deleteTimeout = 3 * time.Second
)

// ErrNotFound also answers a photo or picture that the caller may not see.
var ErrNotFound = apperror.New(api.ErrorCodeNotFound, "We couldn’t find that photo.")

// WriteFile stores a JPEG. Write the file before the row that names it, so that no row lacks its file.
func WriteFile(ctx context.Context, bucket *blob.Bucket, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	if err := bucket.WriteAll(ctx, key, content, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
		return apperror.NewUnavailable("We couldn’t save your photo. Try again in a moment.", fmt.Errorf("write file %s: %w", key, err))
	}
	return nil
}

// OpenFile returns a reader, which the caller closes.
func OpenFile(ctx context.Context, bucket *blob.Bucket, key string) (*blob.Reader, error) {
	reader, err := bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, apperror.NewUnavailable("We couldn’t load that photo. Try again in a moment.", fmt.Errorf("open file %s: %w", key, err))
	}
	return reader, nil
}

// DiscardFiles deletes files that no row names, even if ctx is cancelled. At the first failure it
// logs and leaves the rest to DeleteOrphanedFiles.
func DiscardFiles(ctx context.Context, bucket *blob.Bucket, logger *slog.Logger, keys ...string) {
	for _, key := range keys {
		if err := deleteFile(context.WithoutCancel(ctx), bucket, key); err != nil {
			logger.WarnContext(ctx, "discarding files failed", "error", err)
			return
		}
	}
}

func deleteFile(ctx context.Context, bucket *blob.Bucket, key string) error {
	ctx, cancel := context.WithTimeout(ctx, deleteTimeout)
	defer cancel()
	if err := bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
		return fmt.Errorf("delete file %s: %w", key, err)
	}
	return nil
}
