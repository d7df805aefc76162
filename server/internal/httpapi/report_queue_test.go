package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/paging"
)

func listReportedItems(moderator *apitest.Client) []api.ReportedItem {
	return apitest.Decode[api.ReportedItemList](moderator.Get("/moderation/reports")).Items
}

func getModerationCounts(moderator *apitest.Client) api.ModerationCounts {
	return apitest.Decode[api.ModerationCounts](moderator.Get("/moderation/counts"))
}

func TestQueueGroupsAnItemsReasonsByFrequency(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	for _, reason := range []string{"Closed", "Duplicate", " Duplicate "} {
		input := api.ReportInput{TargetType: api.ReportTargetTypeClub, TargetID: clubID, Reason: reason}
		server.SignInAsMember().Post("/reports", input).RequireSuccess()
	}

	items := listReportedItems(server.SignInAsModerator())

	require.Len(t, items, 1)
	assert.Equal(t, 3, items[0].ReportCount)
	assert.Equal(t, []api.ReasonCount{{Reason: "Duplicate", ReportCount: 2}, {Reason: "Closed", ReportCount: 1}}, items[0].Reasons)
}

func TestReportedPhotoComesWithItsClubAndAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(author, clubID)
	addReports(server, api.ReportTargetTypePhoto, photo.ID, 1)

	item := listReportedItems(server.SignInAsModerator())[0]

	assert.Equal(t, &photo.Photo, item.Photo)
	assert.Equal(t, clubID, item.Club.ID)
	assert.Equal(t, author.UserID, item.User.ID)
}

func TestReportedItemSaysWhetherItsAuthorIsSuspended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, author := server.SignInAsModerator(), server.SignInAsMember()
	addReports(server, api.ReportTargetTypeRating, rateClub(author, server.CreateClub(dbtest.Club{}), 1).ID, 1)
	require.False(t, listReportedItems(moderator)[0].IsUserSuspended)

	postDecision(moderator, "users", author.UserID, "suspend").RequireSuccess()

	assert.True(t, listReportedItems(moderator)[0].IsUserSuspended)
}

func TestModeratorCanReviewThePhotoOfAUserWhomTheyBlocked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	moderator, photo := server.SignInAsModerator(), addPhoto(author, clubID)

	addBlock(moderator, author.UserID).RequireSuccess()

	assert.Equal(t, http.StatusOK, getPhotoFile(moderator, photo.ID).Status)
}

func TestQueuePagesThroughHiddenItemsFirstThenTheOldest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	moderator := server.SignInAsModerator()
	var expected []uuid.UUID
	for range paging.PageSize + 1 {
		reportedClubID := server.CreateClub(dbtest.Club{})
		createReport(author, api.ReportTargetTypeClub, reportedClubID).RequireSuccess()
		expected = append(expected, reportedClubID)
		server.Clock.Advance(time.Minute)
	}
	hiddenRatingID := rateClub(author, clubID, 1).ID
	addReports(server, api.ReportTargetTypeRating, hiddenRatingID, 3)
	expected = slices.Insert(expected, 0, hiddenRatingID)

	firstPage := apitest.Decode[api.ReportedItemList](moderator.Get("/moderation/reports"))
	lastPage := apitest.Decode[api.ReportedItemList](moderator.Get("/moderation/reports?cursor=" + firstPage.NextCursor))

	actual := lo.Map(slices.Concat(firstPage.Items, lastPage.Items), func(item api.ReportedItem, _ int) uuid.UUID { return item.TargetID })
	assert.Equal(t, expected, actual)
}

func TestDecidedItemLeavesTheQueue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	addUpheldReport(server, api.ReportTargetTypeUser, server.SignInAsMember().UserID)

	assert.Empty(t, listReportedItems(server.SignInAsModerator()))
}

func TestDeletedContentLeavesTheQueue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	moderator, photo := server.SignInAsModerator(), addPhoto(author, clubID)
	addReports(server, api.ReportTargetTypePhoto, photo.ID, 1)
	addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 1)

	deletePhoto(author, photo.ID).RequireSuccess()
	deleteRating(author, clubID).RequireSuccess()

	assert.Empty(t, listReportedItems(moderator))
	assert.Zero(t, getModerationCounts(moderator).Reports)
}

func TestRepostedRatingReturnsToTheQueue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)
	deleteRating(author, clubID).RequireSuccess()

	reposted := rateClub(author, clubID, 2)

	assert.Equal(t, &reposted.Rating, listReportedItems(server.SignInAsModerator())[0].Rating)
}

func TestModerationCountsAreTheLengthsOfTheQueues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	for range 3 {
		server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})
	}
	createClaim(member, clubID)
	addReports(server, api.ReportTargetTypeClub, clubID, 2)
	addReports(server, api.ReportTargetTypeUser, member.UserID, 2)

	assert.Equal(t, api.ModerationCounts{Clubs: 3, Claims: 1, Reports: 2}, getModerationCounts(server.SignInAsModerator()))
}
