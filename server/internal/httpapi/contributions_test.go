package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// clubRequest sends one request about a club.
type clubRequest func(client *apitest.Client, clubID uuid.UUID) *apitest.Response

// contributions are the requests that add something to a club, with the most that each earns in a day.
var contributions = map[string]struct {
	send           clubRequest
	maxDailyPoints int
}{
	"rate":      {saveFourStars, 10},
	"favourite": {addFavourite, 0},
	"follow":    {addFollow, 2},
	"recommend": {recommendClub, 5},
	"photo":     {uploadPhoto, 15},
}

// removals are the requests that reverse a contribution.
var removals = map[string]clubRequest{"delete rating": deleteRating, "unfavourite": removeFavourite, "unfollow": removeFollow}

func saveFourStars(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return saveRating(client, clubID, api.RatingInput{Stars: 4})
}

func TestEveryWriteToAnotherUsersPendingClubIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})

	for name, contribution := range contributions {
		assert.Equal(t, http.StatusNotFound, contribution.send(member, clubID).Status, name)
	}
	for name, sendRemoval := range removals {
		assert.Equal(t, http.StatusNotFound, sendRemoval(member, clubID).Status, name)
	}
	assert.Equal(t, http.StatusNotFound, createReport(member, api.ReportTargetTypeClub, clubID).Status)
}

func TestOnlyAnApprovedClubTakesContributions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInAsMember()

	for _, status := range []api.ClubStatus{"pending", "rejected", "closed"} {
		clubID := server.CreateClub(dbtest.Club{Status: status, CreatedBy: creator.UserID})
		for name, contribution := range contributions {
			assert.Equal(t, http.StatusForbidden, contribution.send(creator, clubID).Status, "%s on a %s club", name, status)
		}
	}
}
