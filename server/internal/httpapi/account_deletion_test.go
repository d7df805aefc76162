package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media/mediatest"
)

// listTablesContaining returns the tables in which some row holds text.
func listTablesContaining(t *testing.T, server *apitest.Server, text string) []string {
	t.Helper()
	tables := dbtest.QueryValue[[]string](t, server.Store, `SELECT array_agg(quote_ident(tablename)) FROM pg_tables WHERE schemaname = 'public'`)
	return lo.Filter(tables, func(table string, _ int) bool {
		return dbtest.QueryValue[bool](t, server.Store, `SELECT EXISTS (SELECT FROM `+table+` AS entry WHERE strpos(entry::text, $1) > 0)`, text)
	})
}

// signInAsContributor returns a member with a picture, who has made every contribution to the club.
func signInAsContributor(server *apitest.Server, clubID uuid.UUID) *apitest.Client {
	member := server.SignInAsMember()
	addPicture(member)
	for _, contribution := range contributions {
		contribution.send(member, clubID).RequireSuccess()
	}
	return member
}

func TestDeletedAccountsTokenIsUnauthenticated(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInAsMember()

	member.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, member.Get("/me").Status)
}

func TestAccountDeletionLeavesNoRowThatNamesTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	member, moderator := signInAsContributor(server, clubID), server.SignInAsModerator()
	addBlock(member, moderator.UserID).RequireSuccess()
	addBlock(moderator, member.UserID).RequireSuccess()
	createReport(member, api.ReportTargetTypeClub, clubID).RequireSuccess()
	addUpheldReport(server, api.ReportTargetTypeUser, member.UserID)
	postDecision(moderator, "claims", createClaim(member, clubID), "approve").RequireSuccess()
	require.Subset(t, listTablesContaining(t, server, member.UserID.String()), []string{"ratings", "reports", "decisions"})

	member.Delete("/me").RequireSuccess()

	assert.Empty(t, listTablesContaining(t, server, member.UserID.String()))
}

func TestAccountDeletionLeavesNoRowWithTheEmailAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const email = "mia@example.com"
	member := server.SignInAs(dbtest.User{Email: email})
	dbtest.Execute(t, server.Store, `INSERT INTO sign_in_codes (email, created_at, expires_at) VALUES ($1, $2, $2)`, email, dbtest.StartTime)
	dbtest.Execute(t, server.Store, `INSERT INTO sign_in_attempts (email, kind, created_at) VALUES ($1, 'mail', $2)`, email, dbtest.StartTime)

	member.Delete("/me").RequireSuccess()

	assert.Empty(t, listTablesContaining(t, server, email))
}

func TestAccountDeletionDeletesOnlyTheUsersFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	signInAsContributor(server, clubID)
	expected := mediatest.ListKeys(t, server.Bucket)

	signInAsContributor(server, clubID).Delete("/me").RequireSuccess()

	assert.Equal(t, expected, mediatest.ListKeys(t, server.Bucket))
}

func TestAccountDeletionReturnsTheClubToItsEarlierState(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	signInAsContributor(server, clubID)
	expected := getClub(server.NewGuest(), clubID)
	member := signInAsContributor(server, clubID)
	rateWithGenres(member, clubID, api.GenreRock)

	member.Delete("/me").RequireSuccess()

	assert.Equal(t, expected, getClub(server.NewGuest(), clubID))
}

func TestAccountDeletionKeepsOnlyTheUsersPublicClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	for _, status := range []api.ClubStatus{"pending", "rejected", "approved", "closed"} {
		server.CreateClub(dbtest.Club{Status: status, CreatedBy: member.UserID})
	}

	member.Delete("/me").RequireSuccess()

	actual := dbtest.QueryValue[[]string](t, server.Store, `SELECT array_agg(status) FROM clubs`)
	assert.ElementsMatch(t, []string{"approved", "closed"}, actual)
}

func TestAccountDeletionKeepsTheUsersEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})
	dbtest.Execute(t, server.Store, `UPDATE events SET created_by = $1`, member.UserID)

	member.Delete("/me").RequireSuccess()

	assert.Len(t, getClub(server.NewGuest(), clubID).Events, 1)
}

func TestAccountDeletionPublishesUpdatesOnlyForPublicClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	server.CreateClub(dbtest.Club{Status: api.ClubStatusPending, CreatedBy: member.UserID})
	rateClub(member, clubID, 4)
	earlierUpdateCount := len(server.Updates.List())

	member.Delete("/me").RequireSuccess()

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicRatings, ClubID: clubID}}, server.Updates.List()[earlierUpdateCount:])
}

func TestAccountDeletionRestoresContentThatTheUsersReportHid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reporter := server.SignInAsMember()
	for targetType, targetID := range map[api.ReportTargetType]uuid.UUID{
		api.ReportTargetTypeRating: rateClub(author, clubID, 1).ID,
		api.ReportTargetTypePhoto:  addPhoto(author, clubID).ID,
	} {
		createReport(reporter, targetType, targetID).RequireSuccess()
		addReports(server, targetType, targetID, 2)
	}

	reporter.Delete("/me").RequireSuccess()

	assert.Len(t, listClubRatings(server.NewGuest(), clubID), 1)
	assert.Len(t, listClubPhotos(server.NewGuest(), clubID), 1)
}

func TestAccountDeletionKeepsContentWithThreeOtherReportsHidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reporter, rating := server.SignInAsMember(), rateClub(author, clubID, 1)
	addReports(server, api.ReportTargetTypeRating, rating.ID, 3)
	createReport(reporter, api.ReportTargetTypeRating, rating.ID).RequireSuccess()

	reporter.Delete("/me").RequireSuccess()

	assert.True(t, listReportedItems(server.SignInAsModerator())[0].Hidden)
}

func TestRemovalPersistsAfterItsReporterAndModeratorAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reporter, moderator := server.SignInAsMember(), server.SignInAsModerator()
	report := apitest.Decode[api.Report](createReport(reporter, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID))
	upholdReport(moderator, report.ID).RequireSuccess()

	reporter.Delete("/me").RequireSuccess()
	moderator.Delete("/me").RequireSuccess()
	deleteRating(author, clubID).RequireSuccess()

	assert.True(t, rateClub(author, clubID, 1).Hidden)
}

func TestAccountDeletionDoesNotSubtractARemovedRatingAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.SignInAsMember()
	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, server.CreateClub(dbtest.Club{}), 4).ID)

	author.Delete("/me").RequireSuccess()

	assertCountersEqualRows(t, server)
}

func TestAccountDeletionCountsTheGenresOfARestoredRating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reporter, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	ratingID := rateWithGenres(server.SignInAsMember(), clubID, api.GenreRock).ID
	createReport(reporter, api.ReportTargetTypeRating, ratingID).RequireSuccess()
	addReports(server, api.ReportTargetTypeRating, ratingID, 2)

	reporter.Delete("/me").RequireSuccess()

	assert.Equal(t, []api.Genre{api.GenreRock}, getClub(server.NewGuest(), clubID).Genres)
}
