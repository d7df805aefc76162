package clubs

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/pierrre/geohash"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
)

const (
	maxDuplicateCount = 3
	// duplicateRadiusKm allows for a pin on another entrance of a large venue.
	duplicateRadiusKm = 0.25
	// geohashCellLength is that of clubs_geohash_cell_idx. Up to 78° of latitude, such a cell is
	// larger than duplicateRadiusKm, so a cell and its neighbours cover the radius.
	geohashCellLength = 6
)

// Venue is a club, saved or not, that is checked for duplicates.
type Venue struct {
	// ID is uuid.Nil for a club that has not been saved.
	ID       uuid.UUID
	Name     string
	Position api.Coordinates
}

type duplicate struct {
	clubID     uuid.UUID
	distanceKm float64
}

// ListDuplicateClubs returns the likely duplicates of a club that the actor is about to add.
func (s *Service) ListDuplicateClubs(ctx context.Context, actor access.Actor, params api.ListDuplicateClubsParams) (api.ClubList, error) {
	venue := Venue{Name: params.Name, Position: api.Coordinates{Lat: params.Lat, Lng: params.Lng}}
	duplicates, err := FindDuplicates(ctx, s.store.Queries, actor, s.now(), []Venue{venue})
	if err != nil {
		return api.ClubList{}, err
	}
	return api.ClubList{Items: duplicates[0]}, nil
}

// FindDuplicates returns a list for each of venues: the nearby clubs with a similar name that the
// actor can see, nearest first. It runs two queries, however many venues there are.
func FindDuplicates(ctx context.Context, queries *db.Queries, actor access.Actor, now time.Time, venues []Venue) ([][]api.ClubSummary, error) {
	candidates, err := listCandidates(ctx, queries, actor, venues)
	if err != nil {
		return nil, err
	}
	duplicatesByVenue := lo.Map(venues, func(venue Venue, _ int) []duplicate { return selectDuplicates(venue, candidates) })
	clubIDs := lo.Map(lo.Flatten(duplicatesByVenue), func(match duplicate, _ int) uuid.UUID { return match.clubID })
	summariesByID, err := LoadSummariesByID(ctx, queries, actor, now, clubIDs)
	if err != nil {
		return nil, err
	}
	return lo.Map(duplicatesByVenue, func(duplicates []duplicate, _ int) []api.ClubSummary {
		return lo.FilterMap(duplicates, func(match duplicate, _ int) (api.ClubSummary, bool) {
			summary, exists := summariesByID[match.clubID]
			summary.DistanceKm = &match.distanceKm
			return summary, exists
		})
	}), nil
}

// listCandidates returns the visible clubs in the geohash cells around venues.
func listCandidates(ctx context.Context, queries *db.Queries, actor access.Actor, venues []Venue) ([]db.ListDuplicateCandidatesRow, error) {
	var cells []string
	for _, venue := range venues {
		cell := geohash.Encode(venue.Position.Lat, venue.Position.Lng, geohashCellLength)
		neighbours, err := geohash.GetNeighbors(cell)
		if err != nil {
			return nil, fmt.Errorf("compute neighbours of a geohash cell: %w", err)
		}
		cells = append(cells, cell, neighbours.North, neighbours.NorthEast, neighbours.East, neighbours.SouthEast,
			neighbours.South, neighbours.SouthWest, neighbours.West, neighbours.NorthWest)
	}
	rows, err := queries.ListDuplicateCandidates(ctx, cells)
	if err != nil {
		return nil, fmt.Errorf("list clubs in %d geohash cells: %w", len(cells), err)
	}
	return slices.DeleteFunc(rows, func(row db.ListDuplicateCandidatesRow) bool {
		return !canSeeClub(actor, row.Status, row.CreatedBy)
	}), nil
}

func selectDuplicates(venue Venue, candidates []db.ListDuplicateCandidatesRow) []duplicate {
	var duplicates []duplicate
	for _, candidate := range candidates {
		distanceKm := geo.ComputeDistanceKm(venue.Position, api.Coordinates{Lat: candidate.Lat, Lng: candidate.Lng})
		if candidate.ID != venue.ID && distanceKm <= duplicateRadiusKm && areNamesSimilar(venue.Name, candidate.SearchName) {
			duplicates = append(duplicates, duplicate{clubID: candidate.ID, distanceKm: distanceKm})
		}
	}
	slices.SortFunc(duplicates, func(a, b duplicate) int { return cmp.Compare(a.distanceKm, b.distanceKm) })
	return duplicates[:min(len(duplicates), maxDuplicateCount)]
}
