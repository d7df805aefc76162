// Package users reads and updates profiles.
package users

import (
	"nightpin.app/server/internal/db"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store *db.Store
}

// NewService returns a Service.
func NewService(store *db.Store) *Service {
	return &Service{store: store}
}
