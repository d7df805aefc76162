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

func createReport(client *apitest.Client, targetType api.ReportTargetType, targetID uuid.UUID) *apitest.Response {
	return client.Post("/reports", api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: "Spam"})
}

// addReports has reportCount new members report an item, and returns the id of the last report.
func addReports(server *apitest.Server, targetType api.ReportTargetType, targetID uuid.UUID, reportCount int) (reportID uuid.UUID) {
	for range reportCount {
		reportID = apitest.Decode[api.Report](createReport(server.SignInAsMember(), targetType, targetID)).ID
	}
	return reportID
}

// assertOnlyPhotoIsInvisible checks every route by which a club's only photo could reach client.
func assertOnlyPhotoIsInvisible(t *testing.T, client *apitest.Client, photo api.Photo) {
	t.Helper()
	club := getClub(client, photo.ClubID)
	assert.Nil(t, club.Cover)
	assert.Empty(t, club.Photos)
	assert.Zero(t, club.PhotoCount)
	assert.Empty(t, listClubPhotos(client, photo.ClubID))
	assert.Equal(t, http.StatusNotFound, getPhotoFile(client, photo.ID).Status)
}

func TestThirdReportHidesARating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rating := rateClub(author, clubID, 1)

	addReports(server, api.ReportTargetTypeRating, rating.ID, 2)
	assert.Len(t, listClubRatings(server.NewGuest(), clubID), 1)

	addReports(server, api.ReportTargetTypeRating, rating.ID, 1)
	assert.Empty(t, listClubRatings(server.NewGuest(), clubID))
}

func TestHiddenRatingStaysVisibleToItsAuthorAndModerators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)

	assert.True(t, listClubRatings(author, clubID)[0].Hidden)
	assert.True(t, listClubRatings(server.SignInAsModerator(), clubID)[0].Hidden)
}

func TestHiddenStarsStillCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)

	assert.Equal(t, new(1.0), getClub(server.NewGuest(), clubID).AverageRating)
}

func TestHiddenRatingSuppliesNoGenres(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addReports(server, api.ReportTargetTypeRating, rateWithGenres(author, clubID, api.GenreRock).ID, 3)

	assert.Empty(t, getClub(server.NewGuest(), clubID).Genres)
}

func TestEditingDoesNotUnhideARating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)

	assert.True(t, rateClub(author, clubID, 2).Hidden)
}

func TestRepostingDoesNotUnhideARating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)

	deleteRating(author, clubID).RequireSuccess()

	assert.True(t, rateClub(author, clubID, 2).Hidden)
}

func TestHiddenPhotoDoesNotReachOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(author, clubID)

	addReports(server, api.ReportTargetTypePhoto, photo.ID, 3)

	assertOnlyPhotoIsInvisible(t, server.NewGuest(), photo.Photo)
	assertOnlyPhotoIsInvisible(t, server.SignInAsManager(clubID), photo.Photo)
}

func TestHiddenPhotoFileIsServedUncachedToItsAuthorAndModerators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(author, clubID)

	addReports(server, api.ReportTargetTypePhoto, photo.ID, 3)

	for _, client := range []*apitest.Client{author, server.SignInAsModerator()} {
		assert.Equal(t, "private, no-store", getPhotoFile(client, photo.ID).RequireSuccess().Header.Get("Cache-Control"))
	}
}

func TestOnlyTheReportThatHidesPublishesAnUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(author, clubID)
	earlierUpdateCount := len(server.Updates.List())

	addReports(server, api.ReportTargetTypePhoto, photo.ID, 3)

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicPhotos, ClubID: clubID}}, server.Updates.List()[earlierUpdateCount:])
}

func TestSecondReportOfAnItemByOneUserIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	createReport(member, api.ReportTargetTypeClub, clubID).RequireSuccess()

	assert.Equal(t, http.StatusConflict, createReport(member, api.ReportTargetTypeClub, clubID).Status)
}

func TestUserCannotReportThemselvesOrTheirContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	assert.Equal(t, http.StatusForbidden, createReport(author, api.ReportTargetTypeRating, rateClub(author, clubID, 5).ID).Status)
	assert.Equal(t, http.StatusForbidden, createReport(author, api.ReportTargetTypePhoto, addPhoto(author, clubID).ID).Status)
	assert.Equal(t, http.StatusForbidden, createReport(author, api.ReportTargetTypeUser, author.UserID).Status)
}

func TestReportOfAnUnknownItemIsNotFound(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInAsMember()

	for _, targetType := range []api.ReportTargetType{"rating", "photo", "club", "user"} {
		assert.Equal(t, http.StatusNotFound, createReport(member, targetType, uuid.New()).Status, targetType)
	}
}

func TestRatingReportedAsAPhotoIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	response := createReport(server.SignInAsMember(), api.ReportTargetTypePhoto, rateClub(author, clubID, 1).ID)

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestReportWithABlankReasonIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	response := member.Post("/reports", api.ReportInput{TargetType: api.ReportTargetTypeClub, TargetID: clubID, Reason: " \n"})

	response.RequireInvalidField("reason")
}

func TestReportReasonMayQuoteABlockedWord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	input := api.ReportInput{TargetType: api.ReportTargetTypeClub, TargetID: clubID, Reason: "The flyer says “cunt”"}

	assert.Equal(t, input, apitest.Decode[api.Report](member.Post("/reports", input)).ReportInput)
}
