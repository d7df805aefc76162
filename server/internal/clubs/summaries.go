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
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/openinghours"
)

// ListSummaries returns the summaries of clubIDs in that order, without clubs that no longer exist.
// The caller has checked that actor can see them.
func ListSummaries(ctx context.Context, queries *db.Queries, actor access.Actor, now time.Time, clubIDs []uuid.UUID) ([]api.ClubSummary, error) {
	summariesByID, err := LoadSummariesByID(ctx, queries, actor, now, clubIDs)
	if err != nil {
		return nil, err
	}
	return lo.FilterMap(clubIDs, func(clubID uuid.UUID, _ int) (api.ClubSummary, bool) {
		summary, exists := summariesByID[clubID]
		return summary, exists
	}), nil
}

// LoadSummariesByID is ListSummaries for lists whose items each refer to a club.
func LoadSummariesByID(ctx context.Context, queries *db.Queries, actor access.Actor, now time.Time, clubIDs []uuid.UUID) (map[uuid.UUID]api.ClubSummary, error) {
	rows, err := queries.ListClubSummaries(ctx, db.ListClubSummariesParams{IDs: clubIDs, ViewerID: actor.UserID, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list %d club summaries: %w", len(clubIDs), err)
	}
	summariesByID := make(map[uuid.UUID]api.ClubSummary, len(rows))
	for _, row := range rows {
		if summariesByID[row.ID], err = NewSummary(ctx, row, now); err != nil {
			return nil, err
		}
	}
	return summariesByID, nil
}

// ConvertAverage returns the average rating for clubs.average_tenths.
func ConvertAverage(averageTenths *int) *float64 {
	if averageTenths == nil {
		return nil
	}
	return new(float64(*averageTenths) / 10)
}

// NewSummary converts a row of ListClubSummaries, or of a query with the same columns.
func NewSummary(ctx context.Context, row db.ListClubSummariesRow, now time.Time) (api.ClubSummary, error) {
	location, err := geo.LoadTimeZone(row.TimeZone)
	if err != nil {
		return api.ClubSummary{}, err
	}
	summary := api.ClubSummary{
		ID:               row.ID,
		Name:             row.Name,
		Address:          row.Address,
		City:             row.City,
		Country:          row.Country,
		Lat:              row.Lat,
		Lng:              row.Lng,
		Status:           row.Status,
		Genres:           row.Genres,
		DressCode:        row.DressCode,
		PriceLevel:       row.PriceLevel,
		AverageRating:    ConvertAverage(row.AverageTenths),
		RatingCount:      row.RatingCount,
		FavCount:         row.FavCount,
		FollowerCount:    row.FollowerCount,
		HasPromotion:     row.HasPromotion,
		OpeningIntervals: openinghours.ResolveIntervals(row.Hours, now.In(location)),
	}
	if row.CoverPhotoID != uuid.Nil {
		summary.Cover = new(media.BuildPhotoURLs(ctx, row.CoverPhotoID))
	}
	return summary, nil
}
