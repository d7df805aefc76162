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

func upholdReport(moderator *apitest.Client, reportID uuid.UUID) *apitest.Response {
	return moderator.Post("/moderation/reports/"+reportID.String()+"/approve", nil)
}

func dismissReport(moderator *apitest.Client, reportID uuid.UUID) *apitest.Response {
	return moderator.Post("/moderation/reports/"+reportID.String()+"/reject", nil)
}

// addUpheldReport has a new member report an item, and a moderator uphold the report.
func addUpheldReport(server *apitest.Server, targetType api.ReportTargetType, targetID uuid.UUID) {
	upholdReport(server.SignInAsModerator(), addReports(server, targetType, targetID, 1)).RequireSuccess()
}

func TestUpholdingASingleReportHidesTheItem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)
	addUpheldReport(server, api.ReportTargetTypePhoto, addPhoto(author, clubID).ID)

	assert.Empty(t, listClubRatings(server.NewGuest(), clubID))
	assert.Empty(t, listClubPhotos(server.NewGuest(), clubID))
}

func TestRemovedPhotoLeavesTheClubForItsAuthorAndModerators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypePhoto, addPhoto(author, clubID).ID)

	for _, viewer := range []*apitest.Client{author, server.SignInAsModerator()} {
		assert.Empty(t, listClubPhotos(viewer, clubID))
		assert.Zero(t, getClub(viewer, clubID).PhotoCount)
	}
}

func TestRemovedRatingIsListedOnlyForItsAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)

	assert.Len(t, listClubRatings(author, clubID), 1)
	assert.Empty(t, listClubRatings(server.SignInAsModerator(), clubID))
}

func TestHiddenRatingIsMarkedRemovedOnlyOnceAReportIsUpheld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reportID := addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)
	assert.False(t, getClub(author, clubID).OwnRating.IsRemoved)

	upholdReport(server.SignInAsModerator(), reportID).RequireSuccess()

	assert.True(t, getClub(author, clubID).OwnRating.IsRemoved)
}

func TestUpholdingRemovesTheStars(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(server.SignInAsMember(), clubID, 5)

	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)

	assert.Equal(t, new(5.0), getClub(author, clubID).AverageRating)
}

func TestUpholdingRevokesThePoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)
	addUpheldReport(server, api.ReportTargetTypePhoto, addPhoto(author, clubID).ID)

	assert.Zero(t, getPointTotal(author))
}

func TestDeletingARemovedRatingSubtractsNothingMore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)

	deleteRating(author, clubID).RequireSuccess()

	assert.Zero(t, getClub(author, clubID).RatingCount)
	assert.Zero(t, getPointTotal(author))
}

func TestEditingARemovedRatingRegainsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)

	edited := rateClub(author, clubID, 2)

	assert.Zero(t, edited.PointsAwarded)
	assert.Zero(t, getClub(author, clubID).RatingCount)
}

func TestRepostingARemovedRatingRegainsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)
	deleteRating(author, clubID).RequireSuccess()

	reposted := rateClub(author, clubID, 2)

	assert.True(t, reposted.Hidden)
	assert.Zero(t, reposted.PointsAwarded)
	assert.Zero(t, getClub(author, clubID).RatingCount)
}

func TestDeletingARatingBeforeTheDecisionDoesNotAvoidItsRemoval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reportID := addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 1)
	deleteRating(author, clubID).RequireSuccess()

	upholdReport(server.SignInAsModerator(), reportID).RequireSuccess()

	assert.True(t, rateClub(author, clubID, 1).Hidden)
}

func TestRemovedPhotoCannotBeReportedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(author, clubID)
	addUpheldReport(server, api.ReportTargetTypePhoto, photo.ID)

	assert.Equal(t, http.StatusNotFound, createReport(server.SignInAsMember(), api.ReportTargetTypePhoto, photo.ID).Status)
}

func TestUpholdingAClubReportLeavesTheClubListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypeClub, clubID)

	assert.Equal(t, api.ClubStatusApproved, getClub(member, clubID).Status)
}

func TestDismissingRestoresARatingWithItsGenres(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reportID := addReports(server, api.ReportTargetTypeRating, rateWithGenres(author, clubID, api.GenreRock).ID, 3)

	dismissReport(server.SignInAsModerator(), reportID).RequireSuccess()

	assert.Len(t, listClubRatings(server.NewGuest(), clubID), 1)
	assert.Equal(t, []api.Genre{api.GenreRock}, getClub(server.NewGuest(), clubID).Genres)
}

func TestDismissingRestoresAPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(author, clubID)

	dismissReport(server.SignInAsModerator(), addReports(server, api.ReportTargetTypePhoto, photo.ID, 3)).RequireSuccess()

	assert.Equal(t, http.StatusOK, getPhotoFile(server.NewGuest(), photo.ID).Status)
}

func TestDismissedReportsDoNotCountTowardsHiding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rating := rateClub(author, clubID, 1)
	dismissReport(server.SignInAsModerator(), addReports(server, api.ReportTargetTypeRating, rating.ID, 2)).RequireSuccess()

	addReports(server, api.ReportTargetTypeRating, rating.ID, 2)

	assert.Len(t, listClubRatings(server.NewGuest(), clubID), 1)
}

func TestDismissedReportOfARatingCannotBeRepeated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, rating := server.SignInAsMember(), rateClub(server.SignInAsMember(), server.CreateClub(dbtest.Club{}), 1)
	report := apitest.Decode[api.Report](createReport(reporter, api.ReportTargetTypeRating, rating.ID))

	dismissReport(server.SignInAsModerator(), report.ID).RequireSuccess()

	assert.Equal(t, http.StatusConflict, createReport(reporter, api.ReportTargetTypeRating, rating.ID).Status)
}

func TestSecondDecisionOnAReportedItemIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})
	firstReportID := addReports(server, api.ReportTargetTypeClub, clubID, 1)
	secondReportID := addReports(server, api.ReportTargetTypeClub, clubID, 1)

	upholdReport(moderator, firstReportID).RequireSuccess()

	assert.Equal(t, http.StatusConflict, dismissReport(moderator, secondReportID).Status)
}

func TestDecisionOnAnUnknownReportIsNotFound(t *testing.T) {
	t.Parallel()
	moderator := apitest.NewServer(t).SignInAsModerator()

	assert.Equal(t, http.StatusNotFound, upholdReport(moderator, uuid.New()).Status)
}

func TestReportDecisionRecordsItsModerator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})

	dismissReport(moderator, addReports(server, api.ReportTargetTypeClub, clubID, 1)).RequireSuccess()

	actual := dbtest.QueryValue[uuid.UUID](t, server.Store, `SELECT moderator_id FROM decisions WHERE action = 'dismiss_report'`)
	assert.Equal(t, moderator.UserID, actual)
}
