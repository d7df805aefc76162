package clubdetail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/events"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/paging"
	"nightpin.app/server/internal/photos"
	"nightpin.app/server/internal/points"
	"nightpin.app/server/internal/ratings"
)

const (
	maxPhotoCount = 10
	maxPartyCount = 5
)

// GetClub returns a club, or clubs.ErrNotFound if the actor cannot see it. It reads the stored rating
// counters, so its cost does not depend on the number of ratings.
func (s *Service) GetClub(ctx context.Context, actor access.Actor, clubID uuid.UUID) (api.Club, error) {
	queries, now := s.store.Queries, s.now()
	row, err := clubs.GetVisibleClub(ctx, queries, actor, clubID)
	if err != nil {
		return api.Club{}, err
	}
	summaries, err := clubs.ListSummaries(ctx, queries, actor, now, []uuid.UUID{clubID})
	if err != nil {
		return api.Club{}, err
	}
	if len(summaries) == 0 {
		return api.Club{}, clubs.ErrNotFound
	}
	location, err := geo.LoadTimeZone(row.TimeZone)
	if err != nil {
		return api.Club{}, err
	}
	clubTime := now.In(location)
	overview, err := queries.GetClubOverview(ctx, db.GetClubOverviewParams{
		ClubID: clubID, ViewerID: actor.UserID, IsModerator: actor.IsModerator,
		ClubDate: clubTime, OwnRatingID: ratings.DeriveID(clubID, actor.UserID),
	})
	if err != nil {
		return api.Club{}, fmt.Errorf("load overview of club %s: %w", clubID, err)
	}

	club := newClub(row, summaries[0], overview)
	if club.PhotoCount > 0 {
		if club.Photos, err = photos.ListVisiblePhotos(ctx, queries, actor, clubID, paging.DescendingStart, maxPhotoCount); err != nil {
			return api.Club{}, err
		}
	}
	if club.Events, err = listEvents(ctx, queries, clubID, clubTime); err != nil {
		return api.Club{}, err
	}
	if club.OwnRating, err = ratings.FindOwnRating(ctx, queries, actor, clubID); err != nil {
		return api.Club{}, err
	}
	club.AvailablePoints = new(points.ComputeAvailablePoints(points.ClubHistory{
		HasRating:            club.OwnRating != nil,
		IsRatingRemoved:      overview.IsOwnRatingRemoved,
		DailyPhotoAwardCount: overview.DailyPhotoAwardCount,
	}))
	return club, nil
}

func newClub(row db.Club, summary api.ClubSummary, overview db.GetClubOverviewRow) api.Club {
	return api.Club{
		ClubSummary:            summary,
		Geohash:                row.Geohash,
		TimeZone:               row.TimeZone,
		CurrencySymbol:         getCurrencySymbol(row.Country),
		Website:                row.Website,
		Hours:                  row.Hours,
		HoursNote:              row.HoursNote,
		AreGenresFromMembers:   len(row.StatedGenres) == 0 && len(row.MemberGenres) > 0,
		IsDressCodeFromMembers: row.StatedDressCode == nil && row.MemberDressCode != nil,
		RatingHistogram:        row.RatingHistogram,
		RejectionReason:        row.RejectionReason,
		HasManager:             overview.HasManager,
		IsOwnRatingRemoved:     overview.IsOwnRatingRemoved,
		PhotoCount:             overview.PhotoCount,
		Photos:                 []api.Photo{},
	}
}

func listEvents(ctx context.Context, queries *db.Queries, clubID uuid.UUID, clubTime time.Time) ([]api.ClubEvent, error) {
	rows, err := queries.ListClubDetailEvents(ctx, db.ListClubDetailEventsParams{ClubID: clubID, Now: clubTime, PartyLimit: maxPartyCount})
	if err != nil {
		return nil, fmt.Errorf("list events of club %s: %w", clubID, err)
	}
	return lo.Map(rows, func(event db.Event, _ int) api.ClubEvent { return events.NewClubEvent(event, clubTime.Location()) }), nil
}
