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
	// duplicateRadiusKm allows for a pin on another entrance of a large club.
	duplicateRadiusKm = 0.25
)

// DuplicateCheck is a club, saved or not, whose duplicates are to be found.
type DuplicateCheck struct {
	// ID is uuid.Nil for a club that has not been saved.
	ID       uuid.UUID
	Name     string
	Position api.Coordinates
}

// ListDuplicateClubs returns the likely duplicates of a club that the actor is about to add.
func (s *Service) ListDuplicateClubs(ctx context.Context, actor access.Actor, params api.ListDuplicateClubsParams) (api.ClubList, error) {
	check := DuplicateCheck{Name: params.Name, Position: api.Coordinates{Lat: params.Lat, Lng: params.Lng}}
	duplicates, err := FindDuplicates(ctx, s.store.Queries, actor, s.now(), []DuplicateCheck{check})
	if err != nil {
		return api.ClubList{}, err
	}
	return api.ClubList{Items: duplicates[0]}, nil
}

// FindDuplicates returns a list for each of checks: the nearby clubs with a similar name that the
// actor can see, nearest first. It runs two queries for any number of checks.
func FindDuplicates(ctx context.Context, queries *db.Queries, actor access.Actor, now time.Time, checks []DuplicateCheck) ([][]api.ClubSummary, error) {
	candidates, err := queries.ListDuplicateCandidates(ctx, db.ListDuplicateCandidatesParams{
		Lats:     lo.Map(checks, func(check DuplicateCheck, _ int) float64 { return check.Position.Lat }),
		Lngs:     lo.Map(checks, func(check DuplicateCheck, _ int) float64 { return check.Position.Lng }),
		RadiusKm: duplicateRadiusKm,
	})
	if err != nil {
		return nil, fmt.Errorf("list clubs around %d positions: %w", len(checks), err)
	}
	matches := lo.Filter(candidates, func(club db.ListDuplicateCandidatesRow, _ int) bool {
		check := checks[club.PositionIndex]
		return club.ID != check.ID && canSeeClub(actor, club.Status, club.CreatedBy) && areNamesSimilar(check.Name, club.SearchName)
	})
	clubIDs := lo.Map(matches, func(match db.ListDuplicateCandidatesRow, _ int) uuid.UUID { return match.ID })
	summariesByID, err := LoadSummariesByID(ctx, queries, actor, now, clubIDs)
	if err != nil {
		return nil, err
	}
	return lo.Times(len(checks), func(checkIndex int) []api.ClubSummary {
		duplicates := lo.FilterMap(matches, func(match db.ListDuplicateCandidatesRow, _ int) (api.ClubSummary, bool) {
			summary, exists := summariesByID[match.ID]
			summary.DistanceKm = &match.DistanceKm
			return summary, exists && match.PositionIndex == checkIndex
		})
		return lo.Slice(duplicates, 0, maxDuplicateCount)
	}), nil
}
