package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
)

// startLimitedServer allows one request a minute.
func startLimitedServer(t *testing.T, trustedProxyCIDRs ...string) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.RequestsPerMinute, dependencies.Config.TrustedProxyCIDRs = 1, trustedProxyCIDRs
	})
}

func sendForwardedRequest(server *apitest.Server, clientAddress string) *apitest.Response {
	return server.NewGuest().Send(http.MethodGet, "/healthz", http.Header{"X-Forwarded-For": {clientAddress}}, nil)
}

func TestRequestOverTheLimitSaysWhenToRetry(t *testing.T) {
	t.Parallel()
	guest := startLimitedServer(t).NewGuest()
	guest.Get("/hotspots").RequireSuccess()

	response := guest.Get("/hotspots")

	assert.Equal(t, api.ErrorCodeRateLimited, response.DecodeError().Code)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestPagesAreRateLimited(t *testing.T) {
	t.Parallel()
	guest := startLimitedServer(t).NewGuest()
	guest.Get("/terms").RequireSuccess()

	guest.Get("/terms").RequireStatus(http.StatusTooManyRequests)
}

func TestImagesDoNotCountTowardsTheLimitOfOtherRequests(t *testing.T) {
	t.Parallel()
	guest := startLimitedServer(t).NewGuest()
	getPhotoFile(guest, uuid.New())
	getPhotoFile(guest, uuid.New()).RequireStatus(http.StatusTooManyRequests)

	guest.Get("/hotspots").RequireStatus(http.StatusOK)
}

func TestOneNetworkAlwaysGets120SignInRequestsAMinute(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t)

	statusCounts := apitest.CountStatuses(200, func(int) *apitest.Response { return server.RequestSignInMail("malformed") })

	assert.GreaterOrEqual(t, statusCounts[http.StatusUnprocessableEntity], 120)
	assert.Positive(t, statusCounts[http.StatusTooManyRequests])
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, "127.0.0.0/8")
	sendForwardedRequest(server, "192.0.2.1").RequireSuccess()

	sendForwardedRequest(server, "192.0.2.2").RequireStatus(http.StatusNoContent)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t)
	sendForwardedRequest(server, "192.0.2.1").RequireSuccess()

	sendForwardedRequest(server, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredFromOutsideTheTrustedProxies(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, "198.51.100.0/24")
	sendForwardedRequest(server, "192.0.2.1").RequireSuccess()

	sendForwardedRequest(server, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}
