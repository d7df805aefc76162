package httpapi_test

import (
	"fmt"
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

func getClub(client *apitest.Client, clubID uuid.UUID) api.Club {
	return apitest.Decode[api.Club](client.Get("/clubs/" + clubID.String()))
}

func listDetailEventTitles(server *apitest.Server, clubID uuid.UUID) []string {
	return lo.Map(getClub(server.NewGuest(), clubID).Events, func(event api.ClubEvent, _ int) string { return event.Title })
}

func TestClubDetailShowsAnotherUsersFavourite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addFavourite(member, clubID).RequireSuccess()

	assert.Equal(t, 1, getClub(server.SignInAsMember(), clubID).FavCount)
}

func TestClubDetailHasTheCallersOwnRatingOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	saved := rateClub(member, clubID, 4)

	assert.Equal(t, &saved.Rating, getClub(member, clubID).OwnRating)
	assert.Nil(t, getClub(server.SignInAsMember(), clubID).OwnRating)
}

func TestClubDetailHasTheNewestTenOfItsPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	oldest := addPhoto(member, clubID)
	server.Clock.Advance(time.Minute)
	for range 10 {
		addPhoto(member, clubID)
	}

	club := getClub(server.NewGuest(), clubID)

	assert.Equal(t, 11, club.PhotoCount)
	assert.Len(t, club.Photos, 10)
	assert.NotContains(t, club.Photos, oldest.Photo)
}

func TestClubDetailHasTheNextFiveParties(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	for _, startHour := range []int{96, 72, 48, 24, 3, -1, -24} {
		startsAt := dbtest.StartTime.Add(time.Duration(startHour) * time.Hour)
		dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{Title: fmt.Sprint(startHour), StartsAt: startsAt})
	}

	assert.Equal(t, []string{"-1", "3", "24", "48", "72"}, listDetailEventTitles(server, clubID))
}

func TestClubDetailHasOnlyActivePromotions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	for title, startOffset := range map[string]time.Duration{"Ended": -24 * time.Hour, "Active": -time.Hour, "Future": time.Hour} {
		promotion := dbtest.Event{Kind: api.EventKindPromotion, Title: title, StartsAt: dbtest.StartTime.Add(startOffset)}
		dbtest.CreateEvent(t, server.Store, clubID, promotion)
	}

	assert.Equal(t, []string{"Active"}, listDetailEventTitles(server, clubID))
}

func TestClubDetailEventsUseTheClubsOffset(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{TimeZone: "Asia/Tokyo"})
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{StartsAt: time.Date(2027, time.January, 9, 14, 0, 0, 0, time.UTC)})

	assert.Equal(t, "2027-01-09T23:00:00+09:00", getClub(server.NewGuest(), clubID).Events[0].StartsAt.Format(time.RFC3339))
}

func TestClubDetailHasItsCountrysCurrencySymbol(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, "£", getClub(server.NewGuest(), server.CreateClub(dbtest.Club{Country: "GB"})).CurrencySymbol)
}

func TestClubDetailReportsWhetherItHasAManager(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	managedClubID, otherClubID := server.CreateClub(dbtest.Club{}), server.CreateClub(dbtest.Club{})

	server.SignInAsManager(managedClubID)

	assert.True(t, getClub(server.NewGuest(), managedClubID).HasManager)
	assert.False(t, getClub(server.NewGuest(), otherClubID).HasManager)
}

func TestPendingClubIsReadableOnlyByItsCreatorAndModerators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator, moderator, otherMember := server.SignInAsMember(), server.SignInAsModerator(), server.SignInAsMember()
	clubPath := "/clubs/" + server.CreateClub(dbtest.Club{Status: api.ClubStatusPending, CreatedBy: creator.UserID}).String()

	for _, path := range []string{clubPath, clubPath + "/ratings", clubPath + "/photos"} {
		assert.Equal(t, http.StatusOK, creator.Get(path).Status, path)
		assert.Equal(t, http.StatusOK, moderator.Get(path).Status, path)
		assert.Equal(t, http.StatusNotFound, otherMember.Get(path).Status, path)
		assert.Equal(t, http.StatusNotFound, server.NewGuest().Get(path).Status, path)
	}
}
