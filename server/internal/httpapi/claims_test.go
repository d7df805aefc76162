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
	"nightpin.app/server/internal/claims"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/paging"
)

func postClaim(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return client.Post("/claims", api.ClaimInput{ClubID: clubID, Note: "I run the bookings."})
}

func createClaim(client *apitest.Client, clubID uuid.UUID) uuid.UUID {
	return apitest.Decode[api.Claim](postClaim(client, clubID)).ID
}

func removeManager(moderator *apitest.Client, clubID, userID uuid.UUID) *apitest.Response {
	return moderator.Delete(fmt.Sprintf("/moderation/clubs/%s/managers/%s", clubID, userID))
}

func TestApprovedClaimMakesTheMemberAManager(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	postDecision(server.SignInAsModerator(), "claims", createClaim(member, clubID), "approve").RequireSuccess()

	actual := getProfile(member)
	assert.Equal(t, api.RoleManager, actual.Role)
	assert.Equal(t, []uuid.UUID{clubID}, actual.ManagedClubIDs)
}

func TestApprovedClaimDoesNotDemoteAModerator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	claimant, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})

	postDecision(server.SignInAsModerator(), "claims", createClaim(claimant, clubID), "approve").RequireSuccess()

	actual := getProfile(claimant)
	assert.Equal(t, api.RoleModerator, actual.Role)
	assert.Equal(t, []uuid.UUID{clubID}, actual.ManagedClubIDs)
}

func TestClaimantSeesWhyTheirClaimWasRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	postDecision(server.SignInAsModerator(), "claims", createClaim(member, server.CreateClub(dbtest.Club{})), "reject").RequireSuccess()

	actual := apitest.Decode[api.ClaimList](member.Get("/me/claims")).Items[0]
	assert.Equal(t, api.ClaimStatusRejected, actual.Status)
	assert.Equal(t, new(decisionReason), actual.RejectionReason)
}

func TestQueuedClaimHasTheManagersOfItsClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	managedClubID, otherClubID := server.CreateClub(dbtest.Club{}), server.CreateClub(dbtest.Club{})
	manager, claimant := server.SignInAsManager(managedClubID), server.SignInAsMember()
	createClaim(claimant, managedClubID)
	server.Clock.Advance(time.Minute)
	createClaim(claimant, otherClubID)

	actual := apitest.Decode[api.ClaimList](server.SignInAsModerator().Get("/moderation/claims")).Items

	assert.Equal(t, []api.PublicUser{getProfile(manager).PublicUser}, actual[0].Managers)
	assert.Empty(t, actual[1].Managers)
}

func TestClaimantDoesNotSeeWhoManagesTheClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	claimant, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	server.SignInAsManager(clubID)

	created := apitest.Decode[api.Claim](postClaim(claimant, clubID))

	assert.Empty(t, created.Managers)
	assert.Empty(t, apitest.Decode[api.ClaimList](claimant.Get("/me/claims")).Items[0].Managers)
}

func TestProfileListsTheClubsOfOwnOpenClaimsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	postDecision(server.SignInAsModerator(), "claims", createClaim(member, server.CreateClub(dbtest.Club{})), "reject").RequireSuccess()
	createClaim(server.SignInAsMember(), server.CreateClub(dbtest.Club{}))

	createClaim(member, clubID)

	assert.Equal(t, []uuid.UUID{clubID}, getProfile(member).OpenClaimClubIDs)
}

func TestClubCanBeClaimedAgainAfterARejection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	postDecision(server.SignInAsModerator(), "claims", createClaim(member, clubID), "reject").RequireSuccess()

	assert.Equal(t, http.StatusCreated, postClaim(member, clubID).Status)
}

func TestConcurrentClaimsOfOneClubCreateOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	actual := apitest.CountStatuses(10, func(int) *apitest.Response { return postClaim(member, clubID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, actual)
}

func TestOpenClaimsOfOneMemberAreLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	for range claims.MaxOpenClaimCount {
		createClaim(member, server.CreateClub(dbtest.Club{}))
	}

	response := postClaim(member, server.CreateClub(dbtest.Club{})).RequireStatus(http.StatusConflict)

	assert.Contains(t, response.DecodeError().Message, "10 claims")
}

func TestBlankClaimNoteIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := api.ClaimInput{ClubID: server.CreateClub(dbtest.Club{}), Note: " \n"}

	server.SignInAsMember().Post("/claims", input).RequireInvalidField("note")
}

func TestClaimQueueHoldsOpenClaimsOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})
	claimIDs := lo.Times(paging.PageSize+2, func(int) uuid.UUID {
		server.Clock.Advance(time.Minute)
		return createClaim(server.SignInAsMember(), clubID)
	})

	postDecision(moderator, "claims", claimIDs[0], "approve").RequireSuccess()

	assert.Equal(t, claimIDs[1:], listIDsOfAllPages(moderator, "/moderation/claims"))
}

func TestManagedClubsAreListedByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, moderator := server.SignInAsMember(), server.SignInAsModerator()
	for _, name := range []string{"Prisma", "Äther", "goldfisch"} {
		postDecision(moderator, "claims", createClaim(member, server.CreateClub(dbtest.Club{Name: name})), "approve").RequireSuccess()
	}

	assert.Equal(t, []string{"Äther", "goldfisch", "Prisma"}, listFoundNames(member, "/me/managed-clubs"))
}

func TestRemovedManagerCannotEditTheClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	manager := server.SignInAsManager(clubID)

	removeManager(server.SignInAsModerator(), clubID, manager.UserID).RequireSuccess()

	assert.Equal(t, http.StatusForbidden, manager.Put("/clubs/"+clubID.String(), newClubInput("Prisma")).Status)
}

func TestRemovingOneManagerKeepsTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})
	keptManager := server.SignInAsManager(clubID)

	removeManager(moderator, clubID, server.SignInAsManager(clubID).UserID).RequireSuccess()

	actual := listIDsOfAllPages(moderator, fmt.Sprintf("/moderation/clubs/%s/managers", clubID))
	assert.Equal(t, []uuid.UUID{keptManager.UserID}, actual)
}

func TestConcurrentRemovalsOfAManagerAreRecordedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})
	manager := server.SignInAsManager(clubID)

	actual := apitest.CountStatuses(10, func(int) *apitest.Response { return removeManager(moderator, clubID, manager.UserID) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 9}, actual)
	assert.Equal(t, []string{"remove_manager"}, listDecisionActions(t, server))
}
