package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func addBlock(client *apitest.Client, userID uuid.UUID) *apitest.Response {
	return client.Post("/blocks", api.UserIDInput{UserID: userID})
}

func listBlockedNames(client *apitest.Client) []string {
	users := apitest.Decode[api.PublicUserList](client.Get("/blocks")).Items
	return lo.Map(users, func(user api.PublicUser, _ int) string { return user.DisplayName })
}

func TestBlockedUsersRatingDisappearsOnlyForTheBlocker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	blocker := server.SignInAsMember()
	rateClub(author, clubID, 1)

	addBlock(blocker, author.UserID).RequireSuccess()

	assert.Empty(t, listClubRatings(blocker, clubID))
	assert.Len(t, listClubRatings(server.SignInAsMember(), clubID), 1)
}

func TestBlockedUsersPhotoDoesNotReachTheBlocker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	blocker, photo := server.SignInAsMember(), addPhoto(author, clubID)

	addBlock(blocker, author.UserID).RequireSuccess()

	assertOnlyPhotoIsInvisible(t, blocker, photo.Photo)
}

func TestUnblockingShowsTheRatingAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	blocker := server.SignInAsMember()
	rateClub(author, clubID, 1)
	addBlock(blocker, author.UserID).RequireSuccess()

	blocker.Delete("/blocks/" + author.UserID.String()).RequireSuccess()

	assert.Len(t, listClubRatings(blocker, clubID), 1)
}

func TestBlockedUsersAreListedLatestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker := server.SignInAsMember()
	addBlock(blocker, server.SignInAs(dbtest.User{DisplayName: "Earlier"}).UserID).RequireSuccess()
	server.Clock.Advance(time.Minute)
	addBlock(blocker, server.SignInAs(dbtest.User{DisplayName: "Later"}).UserID).RequireSuccess()

	assert.Equal(t, []string{"Later", "Earlier"}, listBlockedNames(blocker))
}

func TestBlockingTwiceListsTheUserOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, userID := server.SignInAsMember(), server.SignInAsMember().UserID

	addBlock(blocker, userID).RequireSuccess()
	addBlock(blocker, userID).RequireSuccess()

	assert.Len(t, listBlockedNames(blocker), 1)
}

func TestUserCannotBlockThemselves(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInAsMember()

	addBlock(member, member.UserID).RequireInvalidField("userId")
}

func TestBlockingAnUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInAsMember()

	assert.Equal(t, http.StatusNotFound, addBlock(member, uuid.New()).Status)
}
