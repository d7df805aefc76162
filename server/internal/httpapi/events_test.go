package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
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

func newPartyInput(startsAt, endsAt string) api.EventInput {
	return api.EventInput{Kind: api.EventKindParty, Title: "Pressure Drop", StartsAt: startsAt, EndsAt: endsAt}
}

// postEvents creates weekCount events as the manager of a new club in Berlin.
func postEvents(server *apitest.Server, input api.EventInput, weekCount int) *apitest.Response {
	clubID := server.CreateClub(dbtest.Club{})
	return server.SignInAsManager(clubID).Post(buildEventsPath(clubID), api.NewEventsInput{EventInput: input, WeekCount: &weekCount})
}

func buildEventsPath(clubID uuid.UUID) string {
	return "/clubs/" + clubID.String() + "/events"
}

func listEventStarts(response *apitest.Response) []string {
	return lo.Map(apitest.Decode[api.ClubEventList](response).Items, func(event api.ClubEvent, _ int) string {
		return event.StartsAt.Format(time.RFC3339)
	})
}

func listEventTitles(client *apitest.Client, path string) []string {
	return lo.Map(apitest.Decode[api.ClubEventList](client.Get(path)).Items, func(event api.ClubEvent, _ int) string { return event.Title })
}

func TestWeeklyPartyKeepsItsWallClockTimeAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := listEventStarts(postEvents(server, newPartyInput("2027-03-27T23:00", "2027-03-28T06:00"), 2))

	assert.Equal(t, []string{"2027-03-27T23:00:00+01:00", "2027-04-03T23:00:00+02:00"}, actual)
}

func TestWeeklyPartyGivenAsAnInstantRepeatsInClubTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := listEventStarts(postEvents(server, newPartyInput("2027-03-27T22:00:00.000Z", "2027-03-28T04:00Z"), 2))

	assert.Equal(t, []string{"2027-03-27T23:00:00+01:00", "2027-04-03T23:00:00+02:00"}, actual)
}

func TestWeeklyEventInTheSkippedHourKeepsItsDuration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	events := apitest.Decode[api.ClubEventList](postEvents(server, newPartyInput("2027-03-21T02:00", "2027-03-21T03:00"), 2)).Items

	assert.Equal(t, time.Hour, events[1].EndsAt.Sub(events[1].StartsAt))
}

func TestEventMustEndAfterItStarts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, endsAt := range []string{"2027-01-09T06:00", "2027-01-09T23:00", "2027-01-09T22:00:00.000000001Z"} {
		postEvents(server, newPartyInput("2027-01-09T23:00", endsAt), 1).RequireInvalidField("endsAt")
	}
}

func TestUnreadableEventTimeIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, startsAt := range []string{"", "tonight", "2027-02-30T23:00", "2027-01-09", "0027-01-09T23:00", "9999-12-31T23:00"} {
		postEvents(server, newPartyInput(startsAt, "2027-03-10T06:00"), 1).RequireInvalidField("startsAt")
	}
}

func TestBlankOrOffensiveEventTitleIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, title := range []string{"  ", "No wankers"} {
		input := newPartyInput("2027-01-09T23:00", "2027-01-10T06:00")
		input.Title = title

		postEvents(server, input, 1).RequireInvalidField("title")
	}
}

func TestEventDescriptionIsCheckedForLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newPartyInput("2027-01-09T23:00", "2027-01-10T06:00")
	input.Description = "No wankers."

	postEvents(server, input, 1).RequireInvalidField("description")
}

func TestClosedClubTakesNoEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{Status: api.ClubStatusClosed})

	response := server.SignInAsManager(clubID).Post(buildEventsPath(clubID), newPartyInput("2027-01-09T23:00", "2027-01-10T06:00"))

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestUpdatedEventIsListedAtItsNewTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{TimeZone: "Asia/Tokyo"})
	eventID := dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})

	server.SignInAsManager(clubID).Put("/events/"+eventID.String(), newPartyInput("2027-01-16T22:00", "2027-01-17T05:00")).RequireSuccess()

	assert.Equal(t, []string{"2027-01-16T22:00:00+09:00"}, listEventStarts(server.NewGuest().Get(buildEventsPath(clubID))))
}

func TestEachEventWritePublishesAnUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID, input := server.CreateClub(dbtest.Club{}), newPartyInput("2027-01-09T23:00", "2027-01-10T06:00")
	manager := server.SignInAsManager(clubID)

	event := apitest.Decode[api.ClubEventList](manager.Post(buildEventsPath(clubID), input)).Items[0]
	manager.Put("/events/"+event.ID.String(), input).RequireSuccess()
	manager.Delete("/events/" + event.ID.String()).RequireSuccess()

	assert.Equal(t, slices.Repeat([]api.LiveUpdate{{Topic: api.LiveTopicEvents, ClubID: clubID}}, 3), server.Updates.List())
}

func TestClubEventsAreSplitIntoUpcomingAndPast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	for _, day := range []int{1, -2, 0, -1} {
		dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{Title: fmt.Sprint("Day ", day), StartsAt: dbtest.StartTime.AddDate(0, 0, day)})
	}

	assert.Equal(t, []string{"Day 0", "Day 1"}, listEventTitles(server.NewGuest(), buildEventsPath(clubID)))
	assert.Equal(t, []string{"Day -1", "Day -2"}, listEventTitles(server.NewGuest(), buildEventsPath(clubID)+"?period=past"))
}

func TestSimultaneousEventsAreEachOnOnePage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, clubID := signInAsFollower(server)
	expected := lo.Times(paging.PageSize+1, func(int) uuid.UUID { return dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{}) })

	assert.ElementsMatch(t, expected, listIDsOfAllPages(follower, "/feed"))
	assert.ElementsMatch(t, expected, listIDsOfAllPages(follower, buildEventsPath(clubID)))
	server.Clock.Advance(24 * time.Hour)
	assert.ElementsMatch(t, expected, listIDsOfAllPages(follower, buildEventsPath(clubID)+"?period=past"))
}
