package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/apitest"
)

func TestSuspensionTakesEffectOnTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	postDecision(server.SignInAsModerator(), "users", member.UserID, "suspend").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, member.Get("/me").Status)
}

func TestReinstatementDoesNotRestoreOldSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, member := server.SignInAsModerator(), server.SignInAsMember()
	postDecision(moderator, "users", member.UserID, "suspend").RequireSuccess()

	postDecision(moderator, "users", member.UserID, "reinstate").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, member.Get("/me").Status)
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := postDecision(server.SignInAsModerator(), "users", server.SignInAsModerator().UserID, "suspend")

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestSuspendedUsersAreListedLatestFirstUntilReinstated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.SignInAsModerator()
	userIDs := lo.Times(3, func(int) uuid.UUID { return server.SignInAsMember().UserID })
	for _, userID := range userIDs {
		server.Clock.Advance(time.Minute)
		postDecision(moderator, "users", userID, "suspend").RequireSuccess()
	}

	postDecision(moderator, "users", userIDs[1], "reinstate").RequireSuccess()

	assert.Equal(t, []uuid.UUID{userIDs[2], userIDs[0]}, listIDsOfAllPages(moderator, "/moderation/users"))
}

func TestReinstatedUserCanSignInAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, member := server.SignInAsModerator(), server.CreateUserWithPassword(signInEmail, signInPassword)
	postDecision(moderator, "users", member.UserID, "suspend").RequireSuccess()

	postDecision(moderator, "users", member.UserID, "reinstate").RequireSuccess()

	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusOK)
}
