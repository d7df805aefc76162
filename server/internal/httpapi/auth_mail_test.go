package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/mail"
)

const signInEmail = "mia@example.com"

func verifyCode(server *apitest.Server, code string) *apitest.Response {
	return server.VerifySignIn(api.VerifyInput{Email: signInEmail, Code: code})
}

func verifyToken(server *apitest.Server, token string) *apitest.Response {
	return server.VerifySignIn(api.VerifyInput{Token: token})
}

func TestFirstSignInCreatesAMemberWhoNeedsADisplayName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()

	session := apitest.Decode[api.Session](verifyCode(server, server.ReceiveSignInMail(signInEmail).Code))

	user := getProfile(server.NewClient(session.Token))
	assert.Equal(t, signInEmail, user.Email)
	assert.True(t, user.NeedsDisplayName)
}

func TestLinkSignsInToTheExistingAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	member := server.SignInAs(dbtest.User{Email: signInEmail})

	session := apitest.Decode[api.Session](verifyToken(server, server.ReceiveSignInMail(signInEmail).Token))

	assert.Equal(t, member.UserID, session.User.ID)
}

func TestRequestingAMailCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()

	server.ReceiveSignInMail(signInEmail)

	assert.Zero(t, dbtest.QueryValue[int](t, server.Store, `SELECT count(*) FROM users`))
}

func TestMailResponseIsTheSameForRegisteredAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInAs(dbtest.User{Email: signInEmail})

	expected, actual := server.RequestSignInMail(signInEmail), server.RequestSignInMail("unknown@example.com")

	assert.Equal(t, expected.Body, actual.RequireStatus(expected.Status).Body)
}

func TestMalformedAddressIsAnInvalidField(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).RequestSignInMail("mia@example").RequireInvalidField("email")
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(" Mia@Example.com")

	session := apitest.Decode[api.Session](server.VerifySignIn(api.VerifyInput{Email: "MIA@example.com ", Code: mail.Code}))

	assert.Equal(t, signInEmail, session.User.Email)
}

func TestCodeTypedWithSpacesSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	code := server.ReceiveSignInMail(signInEmail).Code

	verifyCode(server, code[:3]+" "+code[3:]+" ").RequireStatus(http.StatusOK)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()

	verifyCode(server, server.ReceiveSignInMail("ben@example.com").Code).RequireInvalidField("code")
}

func TestUsingTheCodeConsumesTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(signInEmail)
	verifyCode(server, mail.Code).RequireSuccess()

	verifyToken(server, mail.Token).RequireInvalidField("token")
}

func TestUsingTheLinkConsumesTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(signInEmail)
	verifyToken(server, mail.Token).RequireSuccess()

	verifyCode(server, mail.Code).RequireInvalidField("code")
}

func TestOpeningTheLinksPageDoesNotConsumeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	token := server.ReceiveSignInMail(signInEmail).Token

	server.NewGuest().Get(mail.BuildSignInLink("", token)).RequireStatus(http.StatusOK)

	verifyToken(server, token).RequireStatus(http.StatusOK)
}

func TestQueuedMailHoldsOnlyTheIDOfItsCode(t *testing.T) {
	t.Parallel()
	var inspector *asynq.Inspector
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		inspector = asynq.NewInspectorFromRedisClient(dependencies.Redis)
	})
	server.RequestSignInMail(signInEmail).RequireSuccess()

	tasks, err := inspector.ListPendingTasks(server.Config.RedisNamespace)

	require.NoError(t, err)
	require.Len(t, tasks, 1)
	assert.Equal(t, dbtest.QueryValue[string](t, server.Store, `SELECT id::text FROM sign_in_codes`), string(tasks[0].Payload))
}

func TestConcurrentUsesOfOneMailCreateOneSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(signInEmail)
	inputs := []api.VerifyInput{{Token: mail.Token}, {Email: signInEmail, Code: mail.Code}}

	actual := apitest.CountStatuses(20, func(index int) *apitest.Response { return server.VerifySignIn(inputs[index%2]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 19}, actual)
}

func TestCodeWorksUntilFifteenMinutesHavePassed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(signInEmail)

	server.Clock.Advance(15*time.Minute - time.Second)

	verifyCode(server, mail.Code).RequireStatus(http.StatusOK)
}

func TestMailExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(signInEmail)

	server.Clock.Advance(15 * time.Minute)

	verifyCode(server, mail.Code).RequireInvalidField("code")
	verifyToken(server, mail.Token).RequireInvalidField("token")
}

func TestDelayedMailWorksForItsFullLifetime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestSignInMail(signInEmail).RequireSuccess()
	server.Clock.Advance(10 * time.Minute)
	mail := server.StartWorkers().Mailbox.WaitForMail()

	server.Clock.Advance(14 * time.Minute)

	verifyCode(server, mail.Code).RequireStatus(http.StatusOK)
}

func TestRequestOlderThanFifteenMinutesGetsNoCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestSignInMail(signInEmail).RequireSuccess()
	codeID := dbtest.QueryValue[uuid.UUID](t, server.Store, `SELECT id FROM sign_in_codes`)
	server.Clock.Advance(15 * time.Minute)

	require.NoError(t, server.Services.Auth.DeliverSignInMail(t.Context(), codeID))

	assert.Nil(t, dbtest.QueryValue[[]byte](t, server.Store, `SELECT code_hash FROM sign_in_codes`))
}

func TestFirstCodeStillWorksAfterAResend(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	firstMail := server.ReceiveSignInMail(signInEmail)

	server.ReceiveSignInMail(signInEmail)

	verifyCode(server, firstMail.Code).RequireStatus(http.StatusOK)
}

func TestStoredHashesAreUselessWithoutTheSecret(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	mail := server.ReceiveSignInMail(signInEmail)

	otherServer := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Store, dependencies.Config.JWTSecret = server.Store, "another-secret-of-at-least-32-bytes"
	})

	verifyCode(otherServer, mail.Code).RequireInvalidField("code")
	verifyToken(otherServer, mail.Token).RequireInvalidField("token")
}

func TestSuspendedUserWithACodeIsReferredToSupport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	server.SignInAs(dbtest.User{Email: signInEmail})
	suspendAllUsers(t, server)

	response := verifyCode(server, server.ReceiveSignInMail(signInEmail).Code)

	assert.Contains(t, response.RequireStatus(http.StatusForbidden).DecodeError().Message, apitest.SupportEmail)
}
