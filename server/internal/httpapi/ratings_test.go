package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/paging"
)

func saveRating(client *apitest.Client, clubID uuid.UUID, input api.RatingInput) *apitest.Response {
	return client.Put("/clubs/"+clubID.String()+"/rating", input)
}

func rateClub(client *apitest.Client, clubID uuid.UUID, stars int) api.SavedRating {
	return apitest.Decode[api.SavedRating](saveRating(client, clubID, api.RatingInput{Stars: stars}))
}

func deleteRating(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Delete("/clubs/" + clubID.String() + "/rating")
}

func listClubRatings(client *apitest.Client, clubID uuid.UUID) []api.Rating {
	return apitest.Decode[api.RatingList](client.Get("/clubs/" + clubID.String() + "/ratings")).Items
}

func TestFirstRatingSetsTheAverage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	rateClub(member, clubID, 4)

	club := getClub(server.NewGuest(), clubID)
	assert.Equal(t, new(4.0), club.AverageRating)
	assert.Equal(t, 1, club.RatingCount)
}

func TestAverageRoundsHalfUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{RatingSum: 83, RatingCount: 19})

	rateClub(server.SignInAsMember(), clubID, 4)

	assert.Equal(t, new(4.4), getClub(server.NewGuest(), clubID).AverageRating)
}

func TestEditingARatingReplacesItsStars(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(server.SignInAsMember(), clubID, 5)
	rateClub(member, clubID, 5)

	rateClub(member, clubID, 2)

	club := getClub(member, clubID)
	assert.Equal(t, new(3.5), club.AverageRating)
	assert.Equal(t, []int{0, 1, 0, 0, 1}, club.RatingHistogram)
}

func TestEditingARatingKeepsItsCreationTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 5)
	server.Clock.Advance(time.Hour)

	edited := rateClub(member, clubID, 2)

	assert.Equal(t, time.Hour, edited.UpdatedAt.Sub(edited.CreatedAt))
}

func TestDeletingTheOnlyRatingClearsTheAverage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 4)

	deleteRating(member, clubID).RequireSuccess()

	assert.Nil(t, getClub(member, clubID).AverageRating)
}

func TestDeletingARatingTwiceSubtractsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(server.SignInAsMember(), clubID, 4)
	rateClub(member, clubID, 4)

	deleteRating(member, clubID).RequireSuccess()
	deleteRating(member, clubID).RequireSuccess()

	assert.Equal(t, 1, getClub(member, clubID).RatingCount)
}

func TestRatingOfAClosedClubCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 4)
	dbtest.Execute(t, server.Store, `UPDATE clubs SET status = 'closed'`)

	deleteRating(member, clubID).RequireSuccess()

	assert.Empty(t, listClubRatings(member, clubID))
}

func TestSavingARatingPublishesAnUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	rateClub(member, clubID, 4)

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicRatings, ClubID: clubID}}, server.Updates.List())
}

func TestRatingTextIsTrimmed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	saveRating(member, clubID, api.RatingInput{Stars: 4, Text: "  DJ Hell's set\r\n最高 🔥\n"}).RequireSuccess()

	assert.Equal(t, "DJ Hell's set\n最高 🔥", listClubRatings(member, clubID)[0].Text)
}

func TestRatingWithABlockedWordIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	saveRating(member, clubID, api.RatingInput{Stars: 1, Text: "The bouncer is a cunt"}).RequireInvalidField("text")
}

func TestOldestRatingIsOnTheLastPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	oldest := rateClub(member, clubID, 3)
	server.Clock.Advance(time.Minute)
	for range paging.PageSize {
		rateClub(server.SignInAsMember(), clubID, 4)
	}

	path := "/clubs/" + clubID.String() + "/ratings"
	firstPage := apitest.Decode[api.RatingList](member.Get(path))
	lastPage := apitest.Decode[api.RatingList](member.Get(path + "?cursor=" + firstPage.NextCursor))

	assert.Equal(t, api.RatingList{Items: []api.Rating{oldest.Rating}}, lastPage)
}

func TestOwnRatingsAreListedNewestFirstWithTheirClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(server.SignInAsMember(), clubID, 5)
	rateClub(member, server.CreateClub(dbtest.Club{Name: "Earlier"}), 3)
	server.Clock.Advance(time.Minute)
	rateClub(member, server.CreateClub(dbtest.Club{Name: "Later"}), 4)

	ratings := apitest.Decode[api.OwnRatingList](member.Get("/me/ratings")).Items

	assert.Equal(t, []string{"Later", "Earlier"}, lo.Map(ratings, func(rating api.OwnRating, _ int) string { return rating.Club.Name }))
}
