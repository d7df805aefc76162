package httpapi_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

const withLaterWeeks = "?includeLaterWeeks=true"

// The clocks in Berlin change after the third week.
var firstWeekInput = newPartyInput("2027-03-13T23:00", "2027-03-14T06:00")

type testSeries struct {
	server     *apitest.Server
	manager    *apitest.Client
	listPath   string
	eventPaths []string
}

func createTestSeries(t *testing.T, weekCount int) testSeries {
	t.Helper()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	series := testSeries{server: server, manager: server.SignInAsManager(clubID), listPath: buildEventsPath(clubID)}
	response := series.manager.Post(series.listPath, api.NewEventsInput{EventInput: firstWeekInput, WeekCount: &weekCount})
	series.eventPaths = lo.Map(apitest.Decode[api.ClubEventList](response).Items, func(event api.ClubEvent, _ int) string {
		return "/events/" + event.ID.String()
	})
	return series
}

func (s testSeries) listStarts() []string {
	return listEventStarts(s.manager.Get(s.listPath))
}

func TestOnlyWeeklyEventsHaveASeriesID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	single := apitest.Decode[api.ClubEventList](postEvents(server, firstWeekInput, 1)).Items[0]
	weekly := apitest.Decode[api.ClubEventList](postEvents(server, firstWeekInput, 2)).Items[0]

	assert.Nil(t, single.SeriesID)
	assert.NotNil(t, weekly.SeriesID)
}

func TestUpdateChangesOneWeekByDefault(t *testing.T) {
	t.Parallel()
	series := createTestSeries(t, 2)

	series.manager.Put(series.eventPaths[0], newPartyInput("2027-03-12T22:00", "2027-03-13T05:00")).RequireSuccess()

	assert.Equal(t, []string{"2027-03-12T22:00:00+01:00", "2027-03-20T23:00:00+01:00"}, series.listStarts())
}

func TestUpdateMovesLaterWeeksToTheSameWallClockTime(t *testing.T) {
	t.Parallel()
	series := createTestSeries(t, 4)

	series.manager.Put(series.eventPaths[1]+withLaterWeeks, newPartyInput("2027-03-19T22:00", "2027-03-20T05:00")).RequireSuccess()

	expected := []string{"2027-03-13T23:00:00+01:00", "2027-03-19T22:00:00+01:00", "2027-03-26T22:00:00+01:00", "2027-04-02T22:00:00+02:00"}
	assert.Equal(t, expected, series.listStarts())
}

func TestUpdateOfLaterWeeksKeepsADeletedWeekFree(t *testing.T) {
	t.Parallel()
	series := createTestSeries(t, 3)
	series.manager.Delete(series.eventPaths[1]).RequireSuccess()

	series.manager.Put(series.eventPaths[0]+withLaterWeeks, newPartyInput("2027-03-12T22:00", "2027-03-13T05:00")).RequireSuccess()

	assert.Equal(t, []string{"2027-03-12T22:00:00+01:00", "2027-03-26T22:00:00+01:00"}, series.listStarts())
}

func TestLaterWeekKeepsItsOwnValuesThatTheUpdateDoesNotChange(t *testing.T) {
	t.Parallel()
	series, renamedInput, movedInput := createTestSeries(t, 2), firstWeekInput, newPartyInput("2027-03-19T22:00", "2027-03-20T05:00")
	movedInput.Description = "With a guest DJ"
	expected := apitest.Decode[api.ClubEvent](series.manager.Put(series.eventPaths[1], movedInput))
	renamedInput.Title, expected.Title = "Finale", "Finale"

	series.manager.Put(series.eventPaths[0]+withLaterWeeks, renamedInput).RequireSuccess()

	assert.Equal(t, expected, apitest.Decode[api.ClubEventList](series.manager.Get(series.listPath)).Items[1])
}

func TestUpdateCanClearTheDescription(t *testing.T) {
	t.Parallel()
	series, input := createTestSeries(t, 1), firstWeekInput
	input.Description = "Free entry"
	series.manager.Put(series.eventPaths[0], input).RequireSuccess()

	actual := apitest.Decode[api.ClubEvent](series.manager.Put(series.eventPaths[0], firstWeekInput))

	assert.Empty(t, actual.Description)
}

func TestUpdateRenamesEveryWeekOfTheLongestSeries(t *testing.T) {
	t.Parallel()
	series, input := createTestSeries(t, 26), firstWeekInput
	input.Title = "Finale"

	series.manager.Put(series.eventPaths[0]+withLaterWeeks, input).RequireSuccess()

	assert.Equal(t, 26, dbtest.QueryValue[int](t, series.server.Store, `SELECT count(*) FROM events WHERE title = 'Finale'`))
}

func TestDeletionOfLaterWeeksKeepsEarlierOnes(t *testing.T) {
	t.Parallel()
	series := createTestSeries(t, 3)

	series.manager.Delete(series.eventPaths[1] + withLaterWeeks).RequireSuccess()

	assert.Equal(t, []string{"2027-03-13T23:00:00+01:00"}, series.listStarts())
}

func TestLaterWeeksExcludeTheClubsOtherEvents(t *testing.T) {
	t.Parallel()
	for _, weekCount := range []int{1, 2} {
		series := createTestSeries(t, weekCount)
		series.manager.Post(series.listPath, api.NewEventsInput{EventInput: firstWeekInput, WeekCount: &weekCount}).RequireSuccess()

		series.manager.Delete(series.eventPaths[0] + withLaterWeeks).RequireSuccess()

		assert.Len(t, series.listStarts(), weekCount)
	}
}
