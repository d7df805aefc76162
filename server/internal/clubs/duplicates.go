package clubs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
)

const (
	maxDuplicateCount = 3
	// duplicateRadiusKm allows for a pin on another entrance of a large venue.
	duplicateRadiusKm = 0.25
)

// Venue is a club, saved or not, that is checked for duplicates.
type Venue struct {
	// ID is uuid.Nil for a club that has not been saved.
	ID       uuid.UUID
	Name     string
	Position api.Coordinates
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
	candidates, err := queries.ListDuplicateCandidates(ctx, db.ListDuplicateCandidatesParams{
		Lats:     lo.Map(venues, func(venue Venue, _ int) float64 { return venue.Position.Lat }),
		Lngs:     lo.Map(venues, func(venue Venue, _ int) float64 { return venue.Position.Lng }),
		RadiusKm: duplicateRadiusKm,
	})
	if err != nil {
		return nil, fmt.Errorf("list clubs around %d venues: %w", len(venues), err)
	}
	matches := lo.Filter(candidates, func(club db.ListDuplicateCandidatesRow, _ int) bool {
		venue := venues[club.VenueIndex]
		return club.ID != venue.ID && canSeeClub(actor, club.Status, club.CreatedBy) && areNamesSimilar(venue.Name, club.SearchName)
	})
	clubIDs := lo.Map(matches, func(match db.ListDuplicateCandidatesRow, _ int) uuid.UUID { return match.ID })
	summariesByID, err := LoadSummariesByID(ctx, queries, actor, now, clubIDs)
	if err != nil {
		return nil, err
	}
	return lo.Times(len(venues), func(venueIndex int) []api.ClubSummary {
		duplicates := lo.FilterMap(matches, func(match db.ListDuplicateCandidatesRow, _ int) (api.ClubSummary, bool) {
			summary, exists := summariesByID[match.ID]
			summary.DistanceKm = &match.DistanceKm
			return summary, exists && match.VenueIndex == venueIndex
		})
		return lo.Slice(duplicates, 0, maxDuplicateCount)
	}), nil
}
