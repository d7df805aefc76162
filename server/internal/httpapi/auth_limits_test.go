package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/db/dbtest"
)

func makeWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

// receiveMailAndGuessWrongly returns a mail against which guessCount wrong codes have been tried.
func receiveMailAndGuessWrongly(server *apitest.Server, guessCount int) auth.SignInMail {
	mail := server.ReceiveSignInMail(signInEmail)
	for range guessCount {
		verifyCode(server, makeWrongCode(mail.Code)).RequireInvalidField("code")
	}
	return mail
}

func exhaustDailyGuesses(server *apitest.Server) {
	for range 4 {
		receiveMailAndGuessWrongly(server, 5)
	}
}

func requestMailsConcurrently(server *apitest.Server, requestCount int) map[int]int {
	return apitest.CountStatuses(requestCount, func(int) *apitest.Response { return server.RequestSignInMail(signInEmail) })
}

func tryPasswordConcurrently(server *apitest.Server, password string, requestCount int) map[int]int {
	return apitest.CountStatuses(requestCount, func(int) *apitest.Response { return server.SignInWithPassword(signInEmail, password) })
}

func TestConcurrentRequestsGetFiveMails(t *testing.T) {
	t.Parallel()
	actual := requestMailsConcurrently(apitest.NewServer(t), 30)

	assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 25}, actual)
}

func TestMailLimitEndsAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestMailsConcurrently(server, 5)
	server.Clock.Advance(59 * time.Minute)
	server.RequestSignInMail(signInEmail).RequireStatus(http.StatusTooManyRequests)

	server.Clock.Advance(time.Minute)

	server.RequestSignInMail(signInEmail).RequireStatus(http.StatusAccepted)
}

func TestMailLimitCoversEverySpellingOfTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestMailsConcurrently(server, 5)

	server.RequestSignInMail("Mia <MIA@example.com>").RequireStatus(http.StatusTooManyRequests)
}

func TestMailLimitDoesNotAffectOtherAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestMailsConcurrently(server, 5)

	server.RequestSignInMail("ben@example.com").RequireStatus(http.StatusAccepted)
}

func TestCodeWorksAfterFourWrongGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()

	verifyCode(server, receiveMailAndGuessWrongly(server, 4).Code).RequireStatus(http.StatusOK)
}

func TestCodeIsRefusedAfterFiveWrongGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()

	verifyCode(server, receiveMailAndGuessWrongly(server, 5).Code).RequireInvalidField("code")
}

func TestLinkWorksAfterFiveWrongGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()

	verifyToken(server, receiveMailAndGuessWrongly(server, 5).Token).RequireStatus(http.StatusOK)
}

func TestOnlyFiveConcurrentGuessesAreCompared(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	wrongCode := makeWrongCode(server.ReceiveSignInMail(signInEmail).Code)

	apitest.CountStatuses(50, func(int) *apitest.Response { return verifyCode(server, wrongCode) })

	assert.Equal(t, 5, dbtest.QueryValue[int](t, server.Store, `SELECT wrong_guess_count FROM sign_in_codes`))
}

func TestTwentyWrongGuessesInADayLeaveOnlyTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	exhaustDailyGuesses(server)
	server.Clock.Advance(23 * time.Hour)

	mail := server.ReceiveSignInMail(signInEmail)

	verifyCode(server, mail.Code).RequireStatus(http.StatusTooManyRequests)
	verifyToken(server, mail.Token).RequireStatus(http.StatusOK)
}

func TestGuessLimitEndsAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	exhaustDailyGuesses(server)

	server.Clock.Advance(24 * time.Hour)

	verifyCode(server, server.ReceiveSignInMail(signInEmail).Code).RequireStatus(http.StatusOK)
}

func TestOnlyTenConcurrentWrongPasswordsAreAnsweredEvenForAnUnknownAddress(t *testing.T) {
	t.Parallel()
	actual := tryPasswordConcurrently(apitest.NewServer(t), "wrong password", 14)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 4}, actual)
}

func TestTenWrongPasswordsBlockTheRightOneForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWithPassword(signInEmail, signInPassword)
	tryPasswordConcurrently(server, "wrong password", 10)
	server.Clock.Advance(14 * time.Minute)
	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusTooManyRequests)

	server.Clock.Advance(time.Minute)

	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusOK)
}

func TestRightPasswordsDoNotCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWithPassword(signInEmail, signInPassword)

	assert.Equal(t, map[int]int{http.StatusOK: 11}, tryPasswordConcurrently(server, signInPassword, 11))
}
