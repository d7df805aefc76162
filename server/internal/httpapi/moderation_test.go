package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db/dbtest"
)

const decisionReason = "We couldn’t verify this."

// postDecision posts to /moderation/{queue}/{targetID}/{verb}, with decisionReason if the verb takes one.
func postDecision(moderator *apitest.Client, queue string, targetID uuid.UUID, verb string) *apitest.Response {
	path := fmt.Sprintf("/moderation/%s/%s/%s", queue, targetID, verb)
	if verb == "reject" || verb == "suspend" {
		return moderator.Post(path, api.ReasonInput{Reason: decisionReason})
	}
	return moderator.Post(path, nil)
}

func listDecisionActions(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	return dbtest.QueryValue[[]string](t, server.Store, `SELECT ARRAY(SELECT action FROM decisions)`)
}

func TestConcurrentDecisionsOnOneItemApplyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, member, clubID := server.SignInAsModerator(), server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	// In this order, reopen and reinstate each find the state that they reverse.
	steps := []struct {
		queue, verb string
		targetID    uuid.UUID
	}{
		{"clubs", "approve", server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})},
		{"clubs", "reject", server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})},
		{"clubs", "close", clubID},
		{"clubs", "reopen", clubID},
		{"claims", "approve", createClaim(member, clubID)},
		{"claims", "reject", createClaim(server.SignInAsMember(), clubID)},
		{"users", "suspend", member.UserID},
		{"users", "reinstate", member.UserID},
	}

	for _, step := range steps {
		actual := apitest.CountStatuses(10, func(int) *apitest.Response { return postDecision(moderator, step.queue, step.targetID, step.verb) })
		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 9}, actual, "%s %s", step.verb, step.queue)
	}

	assert.ElementsMatch(t, []string{
		"approve_club", "reject_club", "close_club", "reopen_club", "approve_claim", "reject_claim", "suspend_user", "reinstate_user",
	}, listDecisionActions(t, server))
}

func TestDecisionRecordsWhoMadeItAndWhen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})
	server.Clock.Advance(time.Hour)

	postDecision(moderator, "clubs", clubID, "approve").RequireSuccess()

	assert.Equal(t, moderator.UserID, dbtest.QueryValue[uuid.UUID](t, server.Store, `SELECT moderator_id FROM decisions WHERE target_id = $1`, clubID))
	assert.WithinDuration(t, server.Clock.Now(), dbtest.QueryValue[time.Time](t, server.Store, `SELECT created_at FROM decisions`), 0)
}

func TestModeratorDeletedDuringADecisionIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})
	authenticatedActor := access.Actor{UserID: moderator.UserID, IsModerator: true}
	moderator.Delete("/me").RequireSuccess()

	err := server.Services.Moderation.ApproveClub(t.Context(), authenticatedActor, clubID)

	assert.ErrorIs(t, err, apperror.ErrUnauthenticated)
}

func TestDecisionOnAMissingItemIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.SignInAsModerator()

	for queue, verb := range map[string]string{"clubs": "approve", "claims": "approve", "users": "suspend"} {
		assert.Equal(t, http.StatusNotFound, postDecision(moderator, queue, uuid.New(), verb).Status, queue)
	}
}

func TestPendingClubCannotBeMadePublicByClosingOrReopeningIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})

	for _, verb := range []string{"close", "reopen"} {
		assert.Equal(t, http.StatusConflict, postDecision(moderator, "clubs", clubID, verb).Status, verb)
	}
}

func TestCreatorSeesWhyTheirClubWasRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInAsMember()

	postDecision(server.SignInAsModerator(), "clubs", submitClub(creator, newClubInput("Lichthof")).ID, "reject").RequireSuccess()

	actual := apitest.Decode[api.SubmittedClubList](creator.Get("/me/clubs")).Items[0]
	assert.Equal(t, api.ClubStatusRejected, actual.Status)
	assert.Equal(t, new(decisionReason), actual.RejectionReason)
}

func TestRejectingAClubPublishesNoUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postDecision(server.SignInAsModerator(), "clubs", submitClub(server.SignInAsMember(), newClubInput("Lichthof")).ID, "reject").RequireSuccess()

	assert.Empty(t, server.Updates.List())
}

func TestClosingAClubPublishesAnUpdateOfItsEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})

	postDecision(server.SignInAsModerator(), "clubs", clubID, "close").RequireSuccess()

	assert.Contains(t, server.Updates.List(), api.LiveUpdate{Topic: api.LiveTopicEvents, ClubID: clubID})
}

func TestBlankRejectionReasonIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := fmt.Sprintf("/moderation/clubs/%s/reject", server.CreateClub(dbtest.Club{Status: api.ClubStatusPending}))

	server.SignInAsModerator().Post(path, api.ReasonInput{Reason: "  "}).RequireInvalidField("reason")
}
