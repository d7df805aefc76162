package discovery

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
)

const (
	defaultRadiusKm = 50
	maxPinCount     = 2000
)

// AreaQuery selects the approved clubs in a circle that pass Filters.
type AreaQuery struct {
	Centre api.Coordinates
	// RadiusKm defaults to 50.
	RadiusKm float64
	Filters  Filters
}

// ListNearbyClubs returns the 20 clubs that are nearest to the centre, by distance, then id.
func (s *Service) ListNearbyClubs(ctx context.Context, actor access.Actor, query AreaQuery) (api.ClubList, error) {
	filters, err := encodeFilters(query.Filters)
	if err != nil {
		return api.ClubList{}, err
	}
	now := s.now()
	rows, err := s.store.ListNearestClubSummaries(ctx, db.ListNearestClubSummariesParams{
		Lat: query.Centre.Lat, Lng: query.Centre.Lng, RadiusKm: cmp.Or(query.RadiusKm, defaultRadiusKm),
		RowLimit: maxListLength, Filters: filters, ViewerID: actor.UserID, Now: now,
	})
	if err != nil {
		return api.ClubList{}, fmt.Errorf("list nearest clubs: %w", err)
	}
	summaries := make([]api.ClubSummary, len(rows))
	for index, row := range rows {
		if summaries[index], err = clubs.NewSummary(ctx, db.ListClubSummariesRow(row), now); err != nil {
			return api.ClubList{}, err
		}
	}
	return newClubList(summaries, &query.Centre), nil
}

// ListPins returns the pins of the 2,000 clubs that are nearest to the centre, in the order of
// ListNearbyClubs.
func (s *Service) ListPins(ctx context.Context, actor access.Actor, query AreaQuery) (api.ClubPinList, error) {
	filters, err := encodeFilters(query.Filters)
	if err != nil {
		return api.ClubPinList{}, err
	}
	rows, err := s.store.ListNearestClubPins(ctx, db.ListNearestClubPinsParams{
		Lat: query.Centre.Lat, Lng: query.Centre.Lng, RadiusKm: cmp.Or(query.RadiusKm, defaultRadiusKm),
		RowLimit: maxPinCount, Filters: filters, ViewerID: actor.UserID, Now: s.now(),
	})
	if err != nil {
		return api.ClubPinList{}, fmt.Errorf("list nearest pins: %w", err)
	}
	return api.ClubPinList{Items: lo.Map(rows, func(row db.ListNearestClubPinsRow, _ int) api.ClubPin {
		return api.ClubPin{
			ID: row.ID, Name: row.Name, Lat: roundPinCoordinate(row.Lat), Lng: roundPinCoordinate(row.Lng),
			AverageRating: clubs.ConvertAverage(lo.EmptyableToPtr(row.AverageTenths)), HasPromotion: row.HasPromotion,
		}
	})}, nil
}

// roundPinCoordinate keeps five decimals, about a metre. Further digits do not compress.
func roundPinCoordinate(degrees float64) float64 {
	return math.Round(degrees*1e5) / 1e5
}
