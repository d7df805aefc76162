package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media/mediatest"
)

func TestUpholdingAUserReportShowsThemAsANewMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addPicture(member)
	rateClub(member, clubID, 4)

	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)

	expected := api.PublicUser{ID: member.UserID, DisplayName: "New member", Level: api.LevelNewcomer}
	assert.Equal(t, expected, listClubRatings(server.NewGuest(), clubID)[0].Author)
}

func TestUpholdingAUserReportAsksThemForANewName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)

	assert.True(t, getProfile(member).NeedsDisplayName)
}

func TestUpholdingAUserReportDeletesTheirPictureFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	addPicture(member)

	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)

	assert.Empty(t, mediatest.ListKeys(t, server.Bucket))
}

func TestUpholdingAUserReportLeavesTheUserSignedIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)

	assert.Equal(t, http.StatusOK, member.Get("/me").Status)
}

func TestDismissingAUserReportKeepsTheirProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	addPicture(member)
	expected := getProfile(member)

	dismissReport(server.SignInAsModerator(), addReports(server, api.ReportTargetTypeUser, member.UserID, 1)).RequireSuccess()

	assert.Equal(t, expected, getProfile(member))
}

func TestUpholdingARatingReportKeepsItsAuthorsName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAs(dbtest.User{DisplayName: "Mara"}), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)

	assert.Equal(t, "Mara", getProfile(author).DisplayName)
}

func TestNameChosenAfterAnUpheldReportCanBeClearedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)
	member.Patch("/me", api.UserInput{DisplayName: new("Second Name")}).RequireSuccess()

	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)

	assert.Equal(t, "New member", getProfile(member).DisplayName)
}

func TestReporterCanReportAUserAgainAfterADecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, moderator, userID := server.SignInAsMember(), server.SignInAsModerator(), server.SignInAsMember().UserID
	firstReport := apitest.Decode[api.Report](createReport(reporter, api.ReportTargetTypeUser, userID))
	upholdReport(moderator, firstReport.ID).RequireSuccess()

	reporter.Post("/reports", api.ReportInput{TargetType: api.ReportTargetTypeUser, TargetID: userID, Reason: "Same name"}).RequireSuccess()

	assert.Equal(t, []api.ReasonCount{{Reason: "Same name", ReportCount: 1}}, listReportedItems(moderator)[0].Reasons)
}

func TestRepeatedDecisionDoesNotApplyToALaterReportOfTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, moderator, userID := server.SignInAsMember(), server.SignInAsModerator(), server.SignInAsMember().UserID
	firstReport := apitest.Decode[api.Report](createReport(reporter, api.ReportTargetTypeUser, userID))
	dismissReport(moderator, firstReport.ID).RequireSuccess()

	createReport(reporter, api.ReportTargetTypeUser, userID).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, dismissReport(moderator, firstReport.ID).Status)
}

func TestSecondOpenReportOfAUserByOneReporterIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, userID := server.SignInAsMember(), server.SignInAsMember().UserID
	createReport(reporter, api.ReportTargetTypeUser, userID).RequireSuccess()

	assert.Equal(t, http.StatusConflict, createReport(reporter, api.ReportTargetTypeUser, userID).Status)
}

func TestExportHoldsTheDecisionInsteadOfAClearedName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAs(dbtest.User{DisplayName: "Offensive Name"})
	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)

	export := string(member.Get("/me/export").RequireSuccess().Body)

	assert.Contains(t, export, "uphold_report")
	assert.NotContains(t, export, "Offensive Name")
}
