package activity

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
)

const maxNightMapClubCount = 2000

// GetActivity returns the actor's activity. Its counts include their hidden ratings and photos, as
// the lists of their own content do.
func (s *Service) GetActivity(ctx context.Context, actor access.Actor) (api.Activity, error) {
	counts, err := s.store.GetActivityCounts(ctx, db.GetActivityCountsParams{UserID: actor.UserID, LongRatingLength: longRatingLength})
	if err != nil {
		return api.Activity{}, fmt.Errorf("count activity of user %s: %w", actor.UserID, err)
	}
	rows, err := s.store.ListNightMapClubs(ctx, db.ListNightMapClubsParams{UserID: actor.UserID, RowLimit: maxNightMapClubCount})
	if err != nil {
		return api.Activity{}, fmt.Errorf("list night map of user %s: %w", actor.UserID, err)
	}
	return api.Activity{
		RatingCount: counts.RatingCount,
		PhotoCount:  counts.PhotoCount,
		CityCount:   countCities(rows),
		Badges:      listBadges(counts),
		GenreMix:    countGenres(rows),
		Clubs:       lo.Map(rows, func(row db.ListNightMapClubsRow, _ int) api.NightMapClub { return newNightMapClub(row) }),
	}, nil
}

func newNightMapClub(row db.ListNightMapClubsRow) api.NightMapClub {
	return api.NightMapClub{
		ClubPin: api.ClubPin{
			ID: row.ID, Name: row.Name, Lat: row.Lat, Lng: row.Lng, AverageRating: clubs.ConvertAverage(row.AverageTenths),
		},
		City:     row.City,
		OwnStars: row.OwnStars,
	}
}

func countCities(rows []db.ListNightMapClubsRow) int {
	type cityKey struct{ city, country string }
	return len(lo.UniqBy(rows, func(row db.ListNightMapClubsRow) cityKey { return cityKey{row.City, row.Country} }))
}

// countGenres returns the genres of rows, most frequent first.
func countGenres(rows []db.ListNightMapClubsRow) []api.GenreCount {
	genres := lo.FlatMap(rows, func(row db.ListNightMapClubsRow, _ int) []api.Genre { return row.Genres })
	genreCounts := lo.MapToSlice(lo.CountValues(genres), func(genre api.Genre, clubCount int) api.GenreCount {
		return api.GenreCount{Genre: genre, ClubCount: clubCount}
	})
	slices.SortFunc(genreCounts, func(a, b api.GenreCount) int {
		return cmp.Or(cmp.Compare(b.ClubCount, a.ClubCount), cmp.Compare(a.Genre, b.Genre))
	})
	return genreCounts
}
