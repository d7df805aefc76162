package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// countExportedRecords returns the length of each list in the export that has records.
func countExportedRecords(client *apitest.Client) map[string]int {
	countsByKind := map[string]int{}
	for kind, value := range apitest.Decode[map[string]any](client.Get("/me/export")) {
		if records, _ := value.([]any); len(records) > 0 {
			countsByKind[kind] = len(records)
		}
	}
	return countsByKind
}

func TestExportHoldsEveryKindOfTheUsersRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAs(dbtest.User{Email: "mara@example.com"}), server.CreateClub(dbtest.Club{})
	server.RequestSignInMail("mara@example.com").RequireSuccess()
	rateClub(member, clubID, 4)
	addPhoto(member, clubID)
	addFavourite(member, clubID).RequireSuccess()
	addFollow(member, clubID).RequireSuccess()
	submitClub(member, newClubInput("Lichthof"))
	postDecision(server.SignInAsModerator(), "claims", createClaim(member, clubID), "approve").RequireSuccess()
	member.Post(buildEventsPath(clubID), newPartyInput("2027-01-09T23:00", "2027-01-10T06:00")).RequireSuccess()
	createReport(member, api.ReportTargetTypeUser, server.SignInAsMember().UserID).RequireSuccess()
	addBlock(member, server.SignInAsMember().UserID).RequireSuccess()

	assert.Equal(t, map[string]int{
		"ratings": 1, "photos": 1, "favourites": 1, "follows": 1, "pointEntries": 3, "clubs": 1, "claims": 1,
		"events": 1, "reports": 1, "blocks": 1, "sessions": 1, "signInAttempts": 1,
	}, countExportedRecords(member))
}

func TestExportHoldsNoRecordOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, otherMember := server.SignInAsMember(), signInAsContributor(server, server.CreateClub(dbtest.Club{}))
	createReport(otherMember, api.ReportTargetTypeUser, member.UserID).RequireSuccess()
	addBlock(otherMember, member.UserID).RequireSuccess()

	assert.Equal(t, map[string]int{"sessions": 1}, countExportedRecords(member))
}

func TestExportHoldsTheProfileWithoutItsPasswordHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateUserWithPassword("mara@example.com", "correct horse")

	export := string(member.Get("/me/export").RequireSuccess().Body)

	assert.Contains(t, export, "mara@example.com")
	assert.NotContains(t, export, dbtest.QueryValue[string](t, server.Store, `SELECT password_hash FROM users`))
}
