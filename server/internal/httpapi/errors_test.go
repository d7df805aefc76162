package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

type panickingPublisher struct{}

func (panickingPublisher) Publish(api.LiveUpdate) {
	panic("publisher defect")
}

func causePanic(t *testing.T) (*apitest.Response, logLines) {
	t.Helper()
	server, lines := startServerWithLog(t, func(dependencies *app.Dependencies) { dependencies.Publisher = panickingPublisher{} })
	return addFavourite(server.SignInAsMember(), server.CreateClub(dbtest.Club{})), lines
}

func TestPanicIsAnsweredAsAnInternalError(t *testing.T) {
	t.Parallel()
	response, _ := causePanic(t)

	assert.Equal(t, api.ErrorCodeInternal, response.RequireStatus(http.StatusInternalServerError).DecodeError().Code)
}

func TestPanicIsLoggedWithItsStackAndRequestID(t *testing.T) {
	t.Parallel()
	response, lines := causePanic(t)

	assert.Regexp(t, `publisher defect.*AddFavourite.*`+response.Header.Get("X-Request-Id"), apitest.ReceiveValue(t, lines))
}

func TestInternalErrorRevealsNoCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	dbtest.Execute(t, server.Store, `ALTER TABLE favourites RENAME TO missing`)

	response := server.SignInAsMember().Get("/favourites").RequireStatus(http.StatusInternalServerError)

	assert.JSONEq(t, `{"code":"internal","message":"Something went wrong on our side. Try again."}`, string(response.Body))
}

func TestUnknownPathIsAJSONError(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().Get("/unknown")

	assert.Equal(t, api.ErrorCodeNotFound, response.RequireStatus(http.StatusNotFound).DecodeError().Code)
}

func TestUnsupportedMethodIsAJSONError(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().Delete("/hotspots")

	assert.Equal(t, api.ErrorCodeMethodNotAllowed, response.RequireStatus(http.StatusMethodNotAllowed).DecodeError().Code)
}

func TestRequestBlockedByALockTimesOutAsUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	err := server.Store.RunInTransaction(t.Context(), func(queries *db.Queries) error {
		require.NoError(t, queries.LockEmailAddress(t.Context(), signInEmail))
		server.RequestSignInMail(signInEmail).RequireStatus(http.StatusServiceUnavailable)
		return nil
	})

	require.NoError(t, err)
}
