package httpapi_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// preferenceStatements insert each kind of row that tells a user's preferences.
var preferenceStatements = map[string]string{
	"follow":    `INSERT INTO follows (user_id, club_id, created_at) VALUES ($1, $2, $3)`,
	"favourite": `INSERT INTO favourites (user_id, club_id, created_at) VALUES ($1, $2, $3)`,
	"rating":    `INSERT INTO ratings (id, user_id, club_id, stars, created_at, updated_at) VALUES (gen_random_uuid(), $1, $2, 5, $3, $3)`,
}

func signInWithPreference(t *testing.T, server *apitest.Server, kind string, clubID uuid.UUID) *apitest.Client {
	t.Helper()
	member := server.SignInAsMember()
	dbtest.Execute(t, server.Store, preferenceStatements[kind], member.UserID, clubID, dbtest.StartTime)
	return member
}

func listRecommended(client *apitest.Client) api.RecommendedClubList {
	return apitest.Decode[api.RecommendedClubList](client.Get("/recommended?" + berlinQuery))
}

func TestScoreWeighsAverageGenreMatchAndDistance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	likedID := server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno, api.GenrePop}, Position: moveNorthOfBerlin(500)})
	server.CreateClub(dbtest.Club{
		Genres: []api.Genre{api.GenreHouse, api.GenreTechno}, RatingSum: 87, RatingCount: 20, Position: moveNorthOfBerlin(5),
	})

	for _, kind := range []string{"follow", "favourite"} {
		items := listRecommended(signInWithPreference(t, server, kind, likedID)).Items

		require.Len(t, items, 1, kind)
		assert.InDelta(t, 0.5*4.4/5+0.3*1/2+0.2*(1-5.0/25), items[0].Score, 1e-9, kind)
		assert.Equal(t, []api.Genre{api.GenreTechno}, items[0].MatchingGenres, kind)
	}
}

func TestMissingAverageAndGenresAddNothingToTheScore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	likedID := server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno}, Position: moveNorthOfBerlin(500)})
	server.CreateClub(dbtest.Club{})

	assert.InDelta(t, 0.2, listRecommended(signInWithPreference(t, server, "follow", likedID)).Items[0].Score, 1e-9)
}

func TestGenresOfARatedClubDoNotMatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInWithPreference(t, server, "rating", server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno}}))

	assert.Empty(t, listRecommended(member).Items[0].MatchingGenres)
}

func TestRecommendedStopsAt25Km(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Inside", Position: moveNorthOfBerlin(24.99)})
	server.CreateClub(dbtest.Club{Name: "Outside", Position: moveNorthOfBerlin(25.01), RatingSum: 5, RatingCount: 1})

	assert.Equal(t, []string{"Inside"}, listFoundNames(server.NewGuest(), "/recommended?"+berlinQuery))
}

func TestEqualScoresAtOneDistanceAscendByID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	likedID := server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno}, Position: moveNorthOfBerlin(500)})
	var expected []string
	for range 4 {
		// A star is worth as much as a third of the genres.
		mixedGenres := []api.Genre{api.GenreTechno, api.GenrePop, api.GenreRock}
		expected = append(expected,
			server.CreateClub(dbtest.Club{RatingSum: 2, RatingCount: 1, Genres: mixedGenres}).String(),
			server.CreateClub(dbtest.Club{RatingSum: 3, RatingCount: 1}).String())
	}
	slices.Sort(expected)

	items := listRecommended(signInWithPreference(t, server, "follow", likedID)).Items

	assert.Equal(t, expected, lo.Map(items, func(club api.RecommendedClub, _ int) string { return club.ID.String() }))
}

func TestCallerWithoutPreferencesGetsTheNearestTopRatedClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Near and poor", RatingSum: 2, RatingCount: 1})
	server.CreateClub(dbtest.Club{Name: "Far and good", RatingSum: 5, RatingCount: 1, Position: moveNorthOfBerlin(10)})
	server.CreateClub(dbtest.Club{Name: "Near and good", RatingSum: 5, RatingCount: 1, Position: moveNorthOfBerlin(1)})

	for _, client := range []*apitest.Client{server.NewGuest(), server.SignInAsMember()} {
		assert.False(t, listRecommended(client).IsPersonalised)
		assert.Equal(t, []string{"Near and good", "Far and good", "Near and poor"}, listFoundNames(client, "/recommended?"+berlinQuery))
	}
}

func TestFollowFavouriteOrRatingPersonalisesRecommended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})

	for kind := range preferenceStatements {
		assert.True(t, listRecommended(signInWithPreference(t, server, kind, clubID)).IsPersonalised, kind)
	}
}

func TestNewToMeLeavesOutTheClubsThatTheCallerKnows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	knownID := server.CreateClub(dbtest.Club{Name: "Known"})
	server.CreateClub(dbtest.Club{Name: "New"})

	for kind := range preferenceStatements {
		member := signInWithPreference(t, server, kind, knownID)
		assert.Equal(t, []string{"New"}, listFoundNames(member, "/recommended?newToMe=true&"+berlinQuery), kind)
	}
}

func TestRecommendedFiltersByOpenTonight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, weekday := range []time.Weekday{time.Friday, time.Saturday} {
		server.CreateClub(dbtest.Club{Name: weekday.String(), Hours: []api.OpeningHours{{Weekday: int(weekday), Open: "23:00"}}})
	}

	assert.Equal(t, []string{"Friday"}, listFoundNames(server.NewGuest(), "/recommended?openTonight=true&"+berlinQuery))
}
