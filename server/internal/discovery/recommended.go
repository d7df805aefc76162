package discovery

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
)

const recommendationRadiusKm = 25

// RecommendationQuery selects the approved clubs within 25 km of Centre that pass Filters.
type RecommendationQuery struct {
	Centre  api.Coordinates
	Filters Filters
	// NewToMe leaves out the clubs that the actor rated, follows or favourited.
	NewToMe bool
}

// ListRecommendedClubs returns up to 20 clubs by descending score, then distance, then id. Until
// the actor follows or favourites a club no genre matches, which leaves the nearest top-rated clubs.
func (s *Service) ListRecommendedClubs(ctx context.Context, actor access.Actor, query RecommendationQuery) (api.RecommendedClubList, error) {
	filters, err := encodeFilters(query.Filters)
	if err != nil {
		return api.RecommendedClubList{}, err
	}
	preferences, err := s.loadPreferences(ctx, actor)
	if err != nil {
		return api.RecommendedClubList{}, err
	}
	now := s.now()
	params := db.RankClubsByScoreParams{
		Lat: query.Centre.Lat, Lng: query.Centre.Lng, RadiusKm: recommendationRadiusKm, RowLimit: maxListLength,
		LikedGenres: preferences.LikedGenres, ExcludedClubs: []uuid.UUID{}, Filters: filters, ViewerID: actor.UserID, Now: now,
	}
	if query.NewToMe {
		params.ExcludedClubs = preferences.KnownClubs
	}
	rows, err := s.store.RankClubsByScore(ctx, params)
	if err != nil {
		return api.RecommendedClubList{}, fmt.Errorf("rank clubs by score: %w", err)
	}
	clubIDs := lo.Map(rows, func(row db.RankClubsByScoreRow, _ int) uuid.UUID { return row.ID })
	list, err := s.loadClubList(ctx, actor, now, clubIDs, &query.Centre)
	if err != nil {
		return api.RecommendedClubList{}, err
	}

	scoresByID := lo.SliceToMap(rows, func(row db.RankClubsByScoreRow) (uuid.UUID, float64) { return row.ID, row.Score })
	isLiked := func(genre api.Genre, _ int) bool { return slices.Contains(preferences.LikedGenres, string(genre)) }
	items := lo.Map(list.Items, func(summary api.ClubSummary, _ int) api.RecommendedClub {
		return api.RecommendedClub{ClubSummary: summary, Score: scoresByID[summary.ID], MatchingGenres: lo.Filter(summary.Genres, isLiked)}
	})
	return api.RecommendedClubList{Items: items, IsPersonalised: len(preferences.KnownClubs) > 0}, nil
}

// loadPreferences returns the genres of the clubs that the actor follows or favourited, and those clubs
// together with the rated ones. Neither slice is nil, which a query would read as NULL.
func (s *Service) loadPreferences(ctx context.Context, actor access.Actor) (db.GetUserPreferencesRow, error) {
	if actor.IsGuest() {
		return db.GetUserPreferencesRow{LikedGenres: []string{}, KnownClubs: []uuid.UUID{}}, nil
	}
	preferences, err := s.store.GetUserPreferences(ctx, actor.UserID)
	if err != nil {
		return db.GetUserPreferencesRow{}, fmt.Errorf("load preferences of user %s: %w", actor.UserID, err)
	}
	return preferences, nil
}
