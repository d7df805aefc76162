// Package clubdetail gathers what the first screen of a club shows.
package clubdetail

import (
	"time"

	"nightpin.app/server/internal/db"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store *db.Store
	now   func() time.Time
}

// NewService returns a Service.
func NewService(store *db.Store, now func() time.Time) *Service {
	return &Service{store: store, now: now}
}
