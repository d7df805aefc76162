// Package geosearch lists the hotspots, and searches cities and addresses.
package geosearch

import (
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
)

// Service holds the dependencies of the package's operations.
type Service struct {
	store  *db.Store
	cities *geocoder.Table
}

// NewService returns a Service.
func NewService(store *db.Store, cities *geocoder.Table) *Service {
	return &Service{store: store, cities: cities}
}
