package discovery

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/geo"
)

// loadClubList returns the summaries of clubIDs in that order, with their distances unless centre is nil.
func (s *Service) loadClubList(ctx context.Context, actor access.Actor, now time.Time, clubIDs []uuid.UUID, centre *api.Coordinates) (api.ClubList, error) {
	summaries, err := clubs.ListSummaries(ctx, s.store.Queries, actor, now, clubIDs)
	if err != nil {
		return api.ClubList{}, err
	}
	return newClubList(summaries, centre), nil
}

func newClubList(summaries []api.ClubSummary, centre *api.Coordinates) api.ClubList {
	if centre != nil {
		for index, summary := range summaries {
			summaries[index].DistanceKm = new(geo.ComputeDistanceKm(*centre, api.Coordinates{Lat: summary.Lat, Lng: summary.Lng}))
		}
	}
	return api.ClubList{Items: summaries}
}
