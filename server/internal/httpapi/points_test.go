package httpapi_test

import (
	"fmt"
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

func getPointTotal(client *apitest.Client) int {
	return getProfile(client).Points
}

func decodePointsAwarded(response *apitest.Response) int {
	return apitest.Decode[api.PointsResult](response).PointsAwarded
}

func recommendClub(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Post("/clubs/"+clubID.String()+"/recommendations", nil)
}

func TestOnlyTheFirstSaveOfARatingEarnsPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	assert.Equal(t, 10, rateClub(member, clubID, 4).PointsAwarded)
	assert.Zero(t, rateClub(member, clubID, 5).PointsAwarded)
}

func TestDeletingARatingRevokesItsPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 4)

	deleteRating(member, clubID).RequireSuccess()

	assert.Zero(t, getPointTotal(member))
}

func TestRatingAgainAfterADeleteNetsTenPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 4)
	deleteRating(member, clubID).RequireSuccess()

	rateClub(member, clubID, 5)

	assert.Equal(t, 10, getPointTotal(member))
}

func TestSavedRatingShowsTheLevelThatItEarned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	dbtest.Execute(t, server.Store, `UPDATE users SET points = 90`)

	assert.Equal(t, api.LevelClubber, rateClub(member, clubID, 4).Author.Level)
}

func TestUnfollowingKeepsThePoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addFollow(member, clubID).RequireSuccess()

	removeFollow(member, clubID).RequireSuccess()

	assert.Equal(t, 2, getPointTotal(member))
}

func TestOnlyTheFirstFollowEverEarnsPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	require.Equal(t, 2, decodePointsAwarded(addFollow(member, clubID)))
	removeFollow(member, clubID).RequireSuccess()
	server.Clock.Advance(48 * time.Hour)

	assert.Zero(t, decodePointsAwarded(addFollow(member, clubID)))
}

func TestFourthPhotoOfADayEarnsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	actual := lo.Times(4, func(int) int { return addPhoto(member, clubID).PointsAwarded })

	assert.Equal(t, []int{5, 5, 5, 0}, actual)
}

func TestPhotosEarnPointsAgainOnTheNextDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	for range 3 {
		addPhoto(member, clubID)
	}

	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, 5, addPhoto(member, clubID).PointsAwarded)
}

func TestDeletingAPhotoRevokesOnlyThePointsThatItEarned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photos := lo.Times(4, func(int) api.SavedPhoto { return addPhoto(member, clubID) })

	deletePhoto(member, photos[3].ID).RequireSuccess()
	assert.Equal(t, 15, getPointTotal(member))

	deletePhoto(member, photos[0].ID).RequireSuccess()
	assert.Equal(t, 10, getPointTotal(member))
}

func TestDailyLimitAppliesToEachClubSeparately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	recommendClub(member, clubID).RequireSuccess()

	assert.Equal(t, 5, decodePointsAwarded(recommendClub(member, server.CreateClub(dbtest.Club{}))))
}

func TestDailyLimitResetsAtMidnightInTheClubsTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{TimeZone: "America/New_York"})
	midnightInNewYork := time.Date(2027, time.January, 9, 5, 0, 0, 0, time.UTC)
	recommendClub(member, clubID).RequireSuccess()

	server.Clock.Set(midnightInNewYork.Add(-time.Second))
	assert.Zero(t, decodePointsAwarded(recommendClub(member, clubID)))

	server.Clock.Set(midnightInNewYork)
	assert.Equal(t, 5, decodePointsAwarded(recommendClub(member, clubID)))
}

func TestPointEntriesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{Name: "Kessel"})
	recommendClub(server.SignInAsMember(), clubID).RequireSuccess()
	addFollow(member, clubID).RequireSuccess()
	server.Clock.Advance(time.Minute)
	rateClub(member, clubID, 4)

	entries := apitest.Decode[api.PointEntryList](member.Get("/me/points")).Items

	actual := lo.Map(entries, func(entry api.PointEntry, _ int) string {
		return fmt.Sprintf("%s %s %d", entry.Action, entry.ClubName, entry.Points)
	})
	assert.Equal(t, []string{"rate Kessel 10", "follow Kessel 2"}, actual)
}

func TestPointRulesListWhatEachActionEarns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	rules := apitest.Decode[api.PointRules](server.NewGuest().Get("/points/rules"))

	assert.Equal(t, []api.ActionRule{
		{Action: api.PointActionRate, Points: 10},
		{Action: api.PointActionPhoto, Points: 5, DailyLimit: new(3)},
		{Action: api.PointActionFollow, Points: 2},
		{Action: api.PointActionRecommend, Points: 5, DailyLimit: new(1)},
	}, rules.Actions)
}
