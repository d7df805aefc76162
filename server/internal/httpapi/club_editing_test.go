package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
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

func listDuplicateNames(client *apitest.Client, name string, position api.Coordinates) []string {
	return listFoundNames(client, fmt.Sprintf("/clubs/duplicates?name=%s&lat=%f&lng=%f", url.QueryEscape(name), position.Lat, position.Lng))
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

	actual := countConcurrentStatuses(clubs.MaxPendingClubCount+5, func() *apitest.Response {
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

func TestEditIsAnnouncedOnlyForAPublicClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, approvedID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})

	editClub(moderator, server.CreateClub(dbtest.Club{Status: api.ClubStatusPending}), newClubInput("Lichthof"))
	editClub(moderator, approvedID, newClubInput("Prisma"))

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicClub, ClubID: approvedID}}, server.Updates.List())
}

func TestSimilarName30MetresAwayIsADuplicate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Tresor"})
	server.CreateClub(dbtest.Club{Name: "Ohm Club"})
	member := server.SignInAsMember()

	for _, name := range []string{"TRESOR", "Tresor Club"} {
		assert.Equal(t, []string{"Tresor"}, listDuplicateNames(member, name, moveNorthOfBerlin(0.03)), name)
	}
}

func TestSameNameInAnotherStreetIsNoDuplicate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Tresor"})

	assert.Empty(t, listDuplicateNames(server.SignInAsMember(), "Tresor", moveNorthOfBerlin(0.3)))
}

func TestDuplicatesAreTheNearestThree(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, metres := range []int{120, 30, 200, 60} {
		server.CreateClub(dbtest.Club{Name: fmt.Sprint("Tresor ", metres), Position: moveNorthOfBerlin(float64(metres) / 1000)})
	}

	actual := listDuplicateNames(server.SignInAsMember(), "Tresor", dbtest.Berlin)

	assert.Equal(t, []string{"Tresor 30", "Tresor 60", "Tresor 120"}, actual)
}

func TestDuplicateIsFoundAcrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Dateline", Position: api.Coordinates{Lat: -16.8, Lng: -179.9995}})

	actual := listDuplicateNames(server.SignInAsMember(), "Dateline", api.Coordinates{Lat: -16.8, Lng: 179.9995})

	assert.Equal(t, []string{"Dateline"}, actual)
}

func TestPendingClubIsADuplicateOnlyForItsCreator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInAsMember()
	submitClub(creator, newClubInput("Lichthof"))

	assert.Equal(t, []string{"Lichthof"}, listDuplicateNames(creator, "Lichthof", dbtest.Berlin))
	assert.Empty(t, listDuplicateNames(server.SignInAsMember(), "Lichthof", dbtest.Berlin))
}
