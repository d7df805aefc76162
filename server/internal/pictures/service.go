// Package pictures stores and serves profile pictures.
package pictures

import (
	"log/slog"

	"gocloud.dev/blob"

	"nightpin.app/server/internal/db"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store  *db.Store
	bucket *blob.Bucket
	logger *slog.Logger
}

// NewService returns a Service.
func NewService(store *db.Store, bucket *blob.Bucket, logger *slog.Logger) *Service {
	return &Service{store: store, bucket: bucket, logger: logger}
}
