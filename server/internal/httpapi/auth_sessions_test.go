package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/db/dbtest"
)

const sessionLifetime = 180 * 24 * time.Hour

func suspendAllUsers(t *testing.T, server *apitest.Server) {
	t.Helper()
	dbtest.Execute(t, server.Store, `UPDATE users SET suspended_at = $1`, server.Clock.Now())
}

func deleteExpiredRecords(t *testing.T, server *apitest.Server) int {
	t.Helper()
	deletedCount, err := server.Services.Auth.DeleteExpiredRecords(t.Context())
	require.NoError(t, err)
	return deletedCount
}

func TestSignOutEndsTheSessionAtOnce(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInAsMember()

	member.Delete("/auth/session").RequireSuccess()

	assert.Equal(t, api.ErrorCodeUnauthenticated, member.Get("/me").DecodeError().Code)
}

func TestSignOutKeepsTheSessionOfAnotherPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	thisPhone := server.CreateUserWithPassword(signInEmail, signInPassword)
	otherSession := apitest.Decode[api.Session](server.SignInWithPassword(signInEmail, signInPassword))

	thisPhone.Delete("/auth/session").RequireSuccess()

	server.NewClient(otherSession.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionOfASuspendedUserIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	suspendAllUsers(t, server)

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestRoleChangeAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	formerModerator := server.SignInAsModerator()

	dbtest.Execute(t, server.Store, `UPDATE users SET is_moderator = false`)

	formerModerator.Get("/moderation/counts").RequireStatus(http.StatusForbidden)
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	server.Clock.Advance(sessionLifetime)

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherSessions := auth.NewSessions(server.Store, "another-secret-of-at-least-32-bytes", server.Clock.Now)
	token, err := otherSessions.IssueToken(t.Context(), server.Store.Queries, server.SignInAsMember().UserID)
	require.NoError(t, err)

	server.NewClient(token).Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInAsMember()
	server.Clock.Advance(sessionLifetime)
	recentMember := server.SignInAsMember()

	assert.Equal(t, 1, deleteExpiredRecords(t, server))
	recentMember.Get("/me").RequireStatus(http.StatusOK)
}

func TestCleanupDeletesTheCodeAndTheAttemptOfADayAgo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestSignInMail(signInEmail).RequireSuccess()
	server.Clock.Advance(24 * time.Hour)
	server.RequestSignInMail(signInEmail).RequireSuccess()

	assert.Equal(t, 2, deleteExpiredRecords(t, server))
}

func TestCleanupDoesNotResetALimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	exhaustDailyGuesses(server)
	server.Clock.Advance(23 * time.Hour)

	deleteExpiredRecords(t, server)

	verifyCode(server, "123456").RequireStatus(http.StatusTooManyRequests)
}
