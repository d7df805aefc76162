package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// signInAsFollower returns a member who follows a new club.
func signInAsFollower(server *apitest.Server) (follower *apitest.Client, clubID uuid.UUID) {
	follower, clubID = server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addFollow(follower, clubID).RequireSuccess()
	return follower, clubID
}

func TestDeletedEventLeavesTheFeed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, clubID := signInAsFollower(server)
	eventID := dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{Title: "Deleted"})
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{Title: "Kept"})

	server.SignInAsManager(clubID).Delete("/events/" + eventID.String()).RequireSuccess()

	assert.Equal(t, []string{"Kept"}, listEventTitles(follower, "/feed"))
}

func TestPartyStaysInTheFeedUntilItEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, clubID := signInAsFollower(server)
	server.SignInAsManager(clubID).Post(buildEventsPath(clubID), newPartyInput("2027-01-08T23:00", "2027-01-09T06:00")).RequireSuccess()

	server.Clock.Set(time.Date(2027, time.January, 9, 0, 30, 0, 0, time.UTC))
	assert.Equal(t, []string{"Pressure Drop"}, listEventTitles(follower, "/feed"), "at 01:30 in Berlin")

	server.Clock.Set(time.Date(2027, time.January, 9, 5, 0, 0, 0, time.UTC))
	assert.Empty(t, listEventTitles(follower, "/feed"), "at 06:00 in Berlin")
}

func TestFeedOrdersClubsInDifferentTimeZonesByInstant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, berlinClubID := signInAsFollower(server)
	tokyoClubID := server.CreateClub(dbtest.Club{TimeZone: "Asia/Tokyo"})
	addFollow(follower, tokyoClubID).RequireSuccess()
	dbtest.CreateEvent(t, server.Store, berlinClubID, dbtest.Event{StartsAt: dbtest.StartTime.Add(time.Hour)})
	dbtest.CreateEvent(t, server.Store, tokyoClubID, dbtest.Event{StartsAt: dbtest.StartTime})

	assert.Equal(t, []string{"2027-01-09T04:00:00+09:00", "2027-01-08T21:00:00+01:00"}, listEventStarts(follower.Get("/feed")))
}

func TestFeedLeavesOutClubsThatOnlyOthersFollow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, clubID := signInAsFollower(server)
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})

	assert.Empty(t, listEventTitles(server.SignInAsMember(), "/feed"))
}

func TestFeedLeavesOutClosedClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, clubID := signInAsFollower(server)
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})

	postDecision(server.SignInAsModerator(), "clubs", clubID, "close").RequireSuccess()

	assert.Empty(t, listEventTitles(follower, "/feed"))
}

func TestFeedFiltersByKind(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, clubID := signInAsFollower(server)
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{Kind: api.EventKindParty})
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{Kind: api.EventKindPromotion, Title: "Free entry"})

	assert.Equal(t, []string{"Free entry"}, listEventTitles(follower, "/feed?kind=promotion"))
}
