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
	overview, err := queries.GetClubOverview(ctx, db.GetClubOverviewParams{ClubID: clubID, ViewerID: actor.UserID, IsModerator: actor.IsModerator})
	if err != nil {
		return api.Club{}, fmt.Errorf("load overview of club %s: %w", clubID, err)
	}

	club := newClub(row, summaries[0], overview)
	if club.PhotoCount > 0 {
		if club.Photos, err = photos.ListVisiblePhotos(ctx, queries, actor, clubID, paging.DescendingStart, maxPhotoCount); err != nil {
			return api.Club{}, err
		}
	}
	if club.Events, err = listEvents(ctx, queries, row, now); err != nil {
		return api.Club{}, err
	}
	club.OwnRating, err = ratings.FindOwnRating(ctx, queries, actor, clubID)
	return club, err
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
		PhotoCount:             overview.PhotoCount,
		Photos:                 []api.Photo{},
	}
}

func listEvents(ctx context.Context, queries *db.Queries, club db.Club, now time.Time) ([]api.ClubEvent, error) {
	location, err := geo.LoadTimeZone(club.TimeZone)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListClubDetailEvents(ctx, db.ListClubDetailEventsParams{ClubID: club.ID, Now: now, PartyLimit: maxPartyCount})
	if err != nil {
		return nil, fmt.Errorf("list events of club %s: %w", club.ID, err)
	}
	return lo.Map(rows, func(event db.Event, _ int) api.ClubEvent { return events.NewClubEvent(event, location) }), nil
}
