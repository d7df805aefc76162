package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/paging"
)

func addFavourite(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Post("/favourites", api.ClubIDInput{ClubID: clubID})
}

func removeFavourite(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Delete("/favourites/" + clubID.String())
}

func listFavourites(client *apitest.Client) []api.ClubSummary {
	return apitest.Decode[api.ClubList](client.Get("/favourites")).Items
}

func TestFavouritingTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addFavourite(member, clubID).RequireSuccess()
	addFavourite(member, clubID).RequireSuccess()

	favourites := listFavourites(member)
	require.Len(t, favourites, 1)
	assert.Equal(t, 1, favourites[0].FavCount)
}

func TestRemovingAFavouriteTwiceSubtractsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, otherMember, clubID := server.SignInAsMember(), server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addFavourite(member, clubID).RequireSuccess()
	addFavourite(otherMember, clubID).RequireSuccess()

	removeFavourite(member, clubID).RequireSuccess()
	removeFavourite(member, clubID).RequireSuccess()

	assert.Equal(t, 1, listFavourites(otherMember)[0].FavCount)
}

func TestFavouritePublishesAnUpdateOnlyWhenTheCountChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addFavourite(member, clubID).RequireSuccess()
	addFavourite(member, clubID).RequireSuccess()

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicClub, ClubID: clubID}}, server.Updates.List())
}

func TestClosedClubStaysInFavourites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{DressCode: api.DressCodeCasual})
	addFavourite(member, clubID).RequireSuccess()

	dbtest.Execute(t, server.Store, `UPDATE clubs SET status = 'closed'`)

	assert.Equal(t, api.ClubStatusClosed, listFavourites(member)[0].Status)
}

func TestOldestFavouriteIsOnTheLastPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, oldestClubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addFavourite(member, oldestClubID).RequireSuccess()
	server.Clock.Advance(time.Minute)
	for range paging.PageSize {
		addFavourite(member, server.CreateClub(dbtest.Club{})).RequireSuccess()
	}

	firstPage := apitest.Decode[api.ClubList](member.Get("/favourites"))
	lastPage := apitest.Decode[api.ClubList](member.Get("/favourites?cursor=" + firstPage.NextCursor))

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, oldestClubID, lastPage.Items[0].ID)
	assert.Empty(t, lastPage.NextCursor)
}
