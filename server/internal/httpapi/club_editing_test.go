package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db/dbtest"
)

func newClubInput(name string) api.ClubInput {
	return api.ClubInput{Name: name, Address: "Holzmarktstraße 9", Lat: dbtest.Berlin.Lat, Lng: dbtest.Berlin.Lng}
}

func submitClub(client *apitest.Client, input api.ClubInput) api.Club {
	return apitest.Decode[api.Club](client.Post("/clubs", input))
}

func editClub(client *apitest.Client, clubID uuid.UUID, input api.ClubInput) api.Club {
	return apitest.Decode[api.Club](client.Put("/clubs/"+clubID.String(), input))
}

func TestSubmittedClubIsFoundByOthersOnlyAfterApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	club, otherMember := submitClub(server.SignInAsMember(), newClubInput("Lichthof")), server.SignInAsMember()
	require.Empty(t, searchClubNames(otherMember, "Lichthof"))

	postDecision(server.SignInAsModerator(), "clubs", club.ID, "approve").RequireSuccess()

	assert.Equal(t, []string{"Lichthof"}, searchClubNames(otherMember, "Lichthof"))
}

func TestSubmittedClubTakesItsLocationFromItsCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := submitClub(server.SignInAsMember(), api.ClubInput{Name: "Undertow", Lat: 51.5143, Lng: -0.1355})

	assert.Equal(t, []string{"London", "GB", "Europe/London"}, []string{actual.City, actual.Country, actual.TimeZone})
}

func TestSubmittedClubIsStoredAsIfTypedCleanly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	friday, saturday := api.OpeningHours{Weekday: 5, Open: "23:00"}, api.OpeningHours{Weekday: 6, Open: "23:00", Close: new("06:00")}
	input := newClubInput("  Ben's   Club ")
	input.Website = " Bens.example "
	input.Genres = []api.Genre{api.GenreTechno, api.GenreHouse, api.GenreTechno}
	input.Hours = []api.OpeningHours{saturday, friday, saturday}

	actual := submitClub(server.SignInAsMember(), input)

	assert.Equal(t, "Ben's Club", actual.Name)
	assert.Equal(t, "https://bens.example", actual.Website)
	assert.Equal(t, []api.Genre{api.GenreTechno, api.GenreHouse}, actual.Genres)
	assert.Equal(t, []api.OpeningHours{friday, saturday}, actual.Hours)
}

func TestOmittedDressCodeAndPriceLevelStayUnknown(t *testing.T) {
	t.Parallel()
	actual := submitClub(apitest.NewServer(t).SignInAsMember(), newClubInput("Lichthof"))

	assert.Nil(t, actual.DressCode)
	assert.Nil(t, actual.PriceLevel)
}

func TestCreatorCannotEditTheirClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInAsMember()
	clubID := server.CreateClub(dbtest.Club{CreatedBy: creator.UserID})

	assert.Equal(t, http.StatusForbidden, creator.Put("/clubs/"+clubID.String(), newClubInput("Prisma")).Status)
}

func TestBlankClubNameIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SignInAsMember().Post("/clubs", newClubInput(" \t ")).RequireInvalidField("name")
}

func TestClubNameIsNotCheckedForLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, "Holy Shit", submitClub(server.SignInAsMember(), newClubInput("Holy Shit")).Name)
}

func TestPendingClubLimitHoldsUnderConcurrentSubmissions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	actual := apitest.CountStatuses(clubs.MaxPendingClubCount+5, func(int) *apitest.Response {
		return member.Post("/clubs", newClubInput("Lichthof"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: clubs.MaxPendingClubCount, http.StatusConflict: 5}, actual)
}

func TestSubmittedClubsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	submitClub(member, newClubInput("Older"))
	server.Clock.Advance(time.Minute)
	submitClub(member, newClubInput("Newer"))
	submitClub(server.SignInAsMember(), newClubInput("Another member's"))

	assert.Equal(t, []string{"Newer", "Older"}, listFoundNames(member, "/me/clubs"))
}

func TestRenamedClubIsFoundByItsNewNameOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{Name: "Bernstein"})

	editClub(server.SignInAsManager(clubID), clubID, newClubInput("Goldfisch"))

	assert.Equal(t, []string{"Goldfisch"}, searchClubNames(server.NewGuest(), "gold"))
	assert.Empty(t, searchClubNames(server.NewGuest(), "Bernstein"))
}

func TestEditedHoursReachTheOpenNowFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID, input := server.CreateClub(dbtest.Club{}), newClubInput("Prisma")
	input.Hours = []api.OpeningHours{{Weekday: 5, Open: "18:00", Close: new("22:00")}}

	editClub(server.SignInAsManager(clubID), clubID, input)

	assert.Equal(t, []string{"Prisma"}, listFoundNames(server.NewGuest(), "/clubs?lat=52.52&lng=13.405&openNow=true"))
}

func TestMovedClubGetsANewLocation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})

	actual := editClub(server.SignInAsManager(clubID), clubID, api.ClubInput{Name: "Undertow", Lat: 51.5143, Lng: -0.1355})

	assert.Equal(t, []string{"London", "Europe/London", "gcpv"}, []string{actual.City, actual.TimeZone, actual.Geohash[:4]})
}

func TestCorrectingThePinKeepsAnImportedCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{City: "Cölln", Position: moveNorthOfBerlin(0.03)})

	actual := editClub(server.SignInAsManager(clubID), clubID, newClubInput("Prisma"))

	assert.Equal(t, "Cölln", actual.City)
}

func TestImportedHoursNoteStaysUntilHoursAreSaved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID, input := server.CreateClub(dbtest.Club{}), newClubInput("Prisma")
	manager := server.SignInAsManager(clubID)
	dbtest.Execute(t, server.Store, `UPDATE clubs SET hours_note = 'Summer only'`)
	require.Equal(t, "Summer only", editClub(manager, clubID, input).HoursNote)

	input.Hours = []api.OpeningHours{{Weekday: 5, Open: "23:00"}}

	assert.Empty(t, editClub(manager, clubID, input).HoursNote)
}

func TestEditKeepsAnImportedNoteBesideWeeklyHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newClubInput("Prisma")
	input.Hours = []api.OpeningHours{{Weekday: 5, Open: "23:00"}}
	clubID := server.CreateClub(dbtest.Club{Hours: input.Hours})
	dbtest.Execute(t, server.Store, `UPDATE clubs SET hours_note = 'Public holidays: closed'`)

	actual := editClub(server.SignInAsManager(clubID), clubID, input)

	assert.Equal(t, "Public holidays: closed", actual.HoursNote)
}

func TestImportedHoursNoteCanBeRemovedWithoutSavingHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID, input := server.CreateClub(dbtest.Club{}), newClubInput("Prisma")
	dbtest.Execute(t, server.Store, `UPDATE clubs SET hours_note = 'Summer only'`)

	input.RemoveHoursNote = true

	assert.Empty(t, editClub(server.SignInAsManager(clubID), clubID, input).HoursNote)
}

func TestProfileCountsOwnPendingClubsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	server.CreateClub(dbtest.Club{Status: api.ClubStatusRejected, CreatedBy: member.UserID})
	submitClub(server.SignInAsMember(), newClubInput("Lichthof"))

	submitClub(member, newClubInput("Prisma"))

	assert.Equal(t, 1, getProfile(member).PendingClubCount)
}

func TestEditingAClubSetsEditedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})

	editClub(server.SignInAsManager(clubID), clubID, newClubInput("Prisma"))

	assert.WithinDuration(t, server.Clock.Now(), dbtest.QueryValue[time.Time](t, server.Store, `SELECT edited_at FROM clubs`), 0)
}

func TestOnlyAModeratorsEditIsRecordedAsADecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})

	editClub(server.SignInAsManager(clubID), clubID, newClubInput("Prisma"))
	editClub(server.SignInAsModerator(), clubID, newClubInput("Prisma"))

	assert.Equal(t, []string{"edit_club"}, listDecisionActions(t, server))
}

func TestEditPublishesAnUpdateOnlyForAPublicClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, approvedID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})

	editClub(moderator, server.CreateClub(dbtest.Club{Status: api.ClubStatusPending}), newClubInput("Lichthof"))
	editClub(moderator, approvedID, newClubInput("Prisma"))

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicClub, ClubID: approvedID}}, server.Updates.List())
}
