// Package reports takes members' reports, hides reported content, and applies moderators' decisions on it.
package reports

import (
	"time"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/live"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store     *db.Store
	publisher live.Publisher
	now       func() time.Time
}

// NewService returns a Service.
func NewService(store *db.Store, publisher live.Publisher, now func() time.Time) *Service {
	return &Service{store: store, publisher: publisher, now: now}
}
