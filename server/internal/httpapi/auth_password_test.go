package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

const signInPassword = "disco all night"

func setPasswordByMail(server *apitest.Server, password string) api.Session {
	code := server.ReceiveSignInMail(signInEmail).Code
	return apitest.Decode[api.Session](server.VerifySignIn(api.VerifyInput{Email: signInEmail, Code: code, NewPassword: &password}))
}

func TestPasswordSetAtSignUpSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	expected := setPasswordByMail(server, signInPassword).User

	actual := apitest.Decode[api.Session](server.SignInWithPassword(" MIA@example.com ", signInPassword)).User

	assert.Equal(t, expected, actual)
}

func TestNewPasswordReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	server.CreateUserWithPassword(signInEmail, signInPassword)

	setPasswordByMail(server, "a new password")

	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusUnauthorized)
}

func TestSettingAPasswordEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	otherPhone := server.SignInAs(dbtest.User{Email: signInEmail})

	thisPhone := server.NewClient(setPasswordByMail(server, signInPassword).Token)

	otherPhone.Get("/me").RequireStatus(http.StatusUnauthorized)
	thisPhone.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignInByMailKeepsThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	server.CreateUserWithPassword(signInEmail, signInPassword)

	verifyCode(server, server.ReceiveSignInMail(signInEmail).Code).RequireSuccess()

	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusOK)
}

func TestWrongCodeSetsNoPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	server.SignInAs(dbtest.User{Email: signInEmail})
	wrongCode := makeWrongCode(server.ReceiveSignInMail(signInEmail).Code)

	server.VerifySignIn(api.VerifyInput{Email: signInEmail, Code: wrongCode, NewPassword: new(signInPassword)}).RequireInvalidField("code")

	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusUnauthorized)
}

func TestPasswordOverTheByteLimitLeavesTheLinkUsable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	token := server.ReceiveSignInMail(signInEmail).Token

	server.VerifySignIn(api.VerifyInput{Token: token, NewPassword: new(strings.Repeat("ü", 40))}).RequireInvalidField("newPassword")

	verifyToken(server, token).RequireStatus(http.StatusOK)
}

func TestWrongPasswordHasItsOwnErrorCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWithPassword(signInEmail, signInPassword)

	response := server.SignInWithPassword(signInEmail, "wrong password")

	assert.Equal(t, api.ErrorCodeWrongCredentials, response.RequireStatus(http.StatusUnauthorized).DecodeError().Code)
}

func TestWrongPasswordRevealsNothingAboutTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWithPassword("suspended@example.com", signInPassword)
	suspendAllUsers(t, server)
	server.CreateUserWithPassword(signInEmail, signInPassword)
	server.SignInAs(dbtest.User{Email: "no-password@example.com"})
	expected := server.SignInWithPassword("unknown@example.com", "wrong password")

	for _, email := range []string{signInEmail, "no-password@example.com", "suspended@example.com"} {
		actual := server.SignInWithPassword(email, "wrong password")

		assert.Equal(t, expected.Body, actual.RequireStatus(expected.Status).Body, email)
	}
}

func TestSuspendedUserWithAPasswordIsReferredToSupport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWithPassword(signInEmail, signInPassword)
	suspendAllUsers(t, server)

	response := server.SignInWithPassword(signInEmail, signInPassword)

	assert.Contains(t, response.RequireStatus(http.StatusForbidden).DecodeError().Message, apitest.SupportEmail)
}

func TestStaleTokenDoesNotPreventSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWithPassword(signInEmail, signInPassword)

	response := server.NewClient("stale").Post("/auth/password", api.PasswordInput{Email: signInEmail, Password: signInPassword})

	response.RequireStatus(http.StatusOK)
}
