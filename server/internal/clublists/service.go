// Package clublists keeps favourites and follows. Each is a user's list of clubs, with a counter on
// the club.
package clublists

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
