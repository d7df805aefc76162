// Package discovery finds clubs: by position, by name and by the user's preferences.
package discovery

import (
	"time"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
)

const maxListLength = 20

// Service holds the dependencies of the package's operations.
type Service struct {
	store  *db.Store
	cities *geocoder.Table
	now    func() time.Time
}

// NewService returns a Service.
func NewService(store *db.Store, cities *geocoder.Table, now func() time.Time) *Service {
	return &Service{store: store, cities: cities, now: now}
}
