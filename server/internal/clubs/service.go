// Package clubs holds the catalogue: who can see a club, its summary, and adding and editing it.
package clubs

import (
	"time"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/live"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store     *db.Store
	cities    *geocoder.Table
	publisher live.Publisher
	now       func() time.Time
}

// NewService returns a Service.
func NewService(store *db.Store, cities *geocoder.Table, publisher live.Publisher, now func() time.Time) *Service {
	return &Service{store: store, cities: cities, publisher: publisher, now: now}
}
