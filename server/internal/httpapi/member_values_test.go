package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func rateWithGenres(client *apitest.Client, clubID uuid.UUID, genres ...api.Genre) api.SavedRating {
	return apitest.Decode[api.SavedRating](saveRating(client, clubID, api.RatingInput{Stars: 4, GenresHeard: genres}))
}

func TestThreeMostHeardGenresBecomeTheClubsGenres(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	rateWithGenres(member, clubID, api.GenreDisco, api.GenreHouse, api.GenreTechno)
	rateWithGenres(server.SignInAsMember(), clubID, api.GenreTechno, api.GenreTrance, api.GenreHouse)
	rateWithGenres(server.SignInAsMember(), clubID, api.GenreTechno, api.GenreTrance)

	club := getClub(member, clubID)
	assert.Equal(t, []api.Genre{api.GenreTechno, api.GenreHouse, api.GenreTrance}, club.Genres)
	assert.True(t, club.AreGenresFromMembers)
}

func TestMostSeenDressCodeBecomesTheClubsDressCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})

	for _, dressCode := range []api.DressCode{api.DressCodeElegant, api.DressCodeElegant, api.DressCodeCasual} {
		saveRating(server.SignInAsMember(), clubID, api.RatingInput{Stars: 4, DressCodeSeen: &dressCode}).RequireSuccess()
	}

	club := getClub(server.NewGuest(), clubID)
	assert.Equal(t, new(api.DressCodeElegant), club.DressCode)
	assert.True(t, club.IsDressCodeFromMembers)
}

func TestStatedGenresOverrideHeardGenres(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreDisco}})

	rateWithGenres(member, clubID, api.GenreTechno)

	club := getClub(member, clubID)
	assert.Equal(t, []api.Genre{api.GenreDisco}, club.Genres)
	assert.False(t, club.AreGenresFromMembers)
}

func TestRepeatedHeardGenreIsStoredOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	rating := rateWithGenres(member, clubID, api.GenreTechno, api.GenreTechno)

	assert.Equal(t, []api.Genre{api.GenreTechno}, rating.GenresHeard)
}

func TestDeletingARatingRemovesItsGenresFromTheClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateWithGenres(member, clubID, api.GenreTechno)

	deleteRating(member, clubID).RequireSuccess()

	assert.Empty(t, getClub(member, clubID).Genres)
}

func TestStatedDressCodeOverridesTheSeenOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{DressCode: api.DressCodeNone})

	saveRating(member, clubID, api.RatingInput{Stars: 4, DressCodeSeen: new(api.DressCodeElegant)}).RequireSuccess()

	assert.Equal(t, new(api.DressCodeNone), getClub(member, clubID).DressCode)
}

func TestRecommendationsMatchHeardGenres(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, clubID := signInAsFollower(server)

	rateWithGenres(server.SignInAsMember(), clubID, api.GenreDisco)

	assert.Equal(t, []api.Genre{api.GenreDisco}, listRecommended(follower).Items[0].MatchingGenres)
}
