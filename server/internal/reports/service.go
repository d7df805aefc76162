// Package reports takes members' reports, hides reported content, and applies moderators' decisions on it.
package reports

import (
	"log/slog"
	"time"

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
	now       func() time.Time
}

// NewService returns a Service.
func NewService(store *db.Store, bucket *blob.Bucket, publisher live.Publisher, logger *slog.Logger, now func() time.Time) *Service {
	return &Service{store: store, bucket: bucket, publisher: publisher, logger: logger, now: now}
}
