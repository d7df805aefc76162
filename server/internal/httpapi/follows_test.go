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

func addFollow(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Post("/follows", api.ClubIDInput{ClubID: clubID})
}

func removeFollow(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Delete("/follows/" + clubID.String())
}

func TestFollowingTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addFollow(member, clubID).RequireSuccess()
	addFollow(member, clubID).RequireSuccess()

	assert.Equal(t, 1, getClub(member, clubID).FollowerCount)
}

func TestUnfollowingTwiceSubtractsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addFollow(member, clubID).RequireSuccess()
	addFollow(server.SignInAsMember(), clubID).RequireSuccess()

	removeFollow(member, clubID).RequireSuccess()
	removeFollow(member, clubID).RequireSuccess()

	assert.Equal(t, 1, getClub(member, clubID).FollowerCount)
}

func TestFollowedClubsAreListedLatestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	addFollow(member, server.CreateClub(dbtest.Club{Name: "Earlier"})).RequireSuccess()
	server.Clock.Advance(time.Minute)
	addFollow(member, server.CreateClub(dbtest.Club{Name: "Later"})).RequireSuccess()

	assert.Equal(t, []string{"Later", "Earlier"}, listFoundNames(member, "/follows"))
}

func TestFollowedClubsContinueOnTheNextPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	expected := lo.Times(paging.PageSize+1, func(int) uuid.UUID { return server.CreateClub(dbtest.Club{}) })

	for _, clubID := range expected {
		addFollow(member, clubID).RequireSuccess()
	}

	assert.ElementsMatch(t, expected, listIDsOfAllPages(member, "/follows"))
}
