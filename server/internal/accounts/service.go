// Package accounts exports and deletes everything that is stored about a user.
package accounts

import (
	"log/slog"

	"gocloud.dev/blob"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/live"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store     *db.Store
	bucket    *blob.Bucket
	publisher live.Publisher
	logger    *slog.Logger
}

// NewService returns a Service.
func NewService(store *db.Store, bucket *blob.Bucket, publisher live.Publisher, logger *slog.Logger) *Service {
	return &Service{store: store, bucket: bucket, publisher: publisher, logger: logger}
}
