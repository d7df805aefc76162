// Package importer loads clubs from OpenStreetMap exports and spreadsheets. docs/importing.md
// describes the formats and the matching rules.
package importer

import (
	"context"
	"time"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
)

// ProgressFunc is called after each batch of new or changed clubs.
type ProgressFunc func(completedCount, totalCount int)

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

// ImportClubs creates and updates the clubs of a file in one transaction, so that an error changes
// nothing.
func (s *Service) ImportClubs(ctx context.Context, content []byte, reportProgress ProgressFunc) (Report, error) {
	records, err := readRecords(content)
	if err != nil {
		return Report{}, err
	}
	report := Report{Skipped: map[SkipReason][]string{}}
	entries := convertRecords(records, s.cities, &report)

	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		writer := clubWriter{queries: queries, report: &report, now: s.now()}
		return writer.writeEntries(ctx, entries, reportProgress)
	})
	if err != nil {
		return Report{}, err
	}
	return report, nil
}
