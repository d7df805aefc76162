package httpapi_test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db/dbtest"
)

// logLines receives each line that a server logs.
type logLines chan string

func (l logLines) Write(line []byte) (int, error) {
	l <- string(line)
	return len(line), nil
}

func startServerWithLog(t *testing.T, overrides ...func(*app.Dependencies)) (*apitest.Server, logLines) {
	t.Helper()
	lines := make(logLines, 100)
	return apitest.NewServer(t, append(overrides, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(lines, nil))
	})...), lines
}

// waitForMetric waits because a request or job is counted after its result is visible.
func waitForMetric(t *testing.T, server *apitest.Server, expected string) {
	t.Helper()
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.HTTPBodyContains(t, server.Application.Metrics.NewHandler().ServeHTTP, http.MethodGet, "/metrics", nil, expected)
	}, apitest.WaitTimeout, apitest.PollInterval)
}

func TestRequestLogHasTheIDOfTheResponse(t *testing.T) {
	t.Parallel()
	server, lines := startServerWithLog(t)

	requestID := server.NewGuest().Get("/healthz").Header.Get("X-Request-Id")

	assert.Contains(t, apitest.ReceiveValue(t, lines), `"requestId":"`+requestID+`"`)
}

func TestRequestLogNamesTheRoutePatternAndStatus(t *testing.T) {
	t.Parallel()
	server, lines := startServerWithLog(t)

	server.NewGuest().Get("/clubs/" + uuid.NewString())

	assert.Contains(t, apitest.ReceiveValue(t, lines), `"route":"GET /clubs/{id}","status":404`)
}

func TestRequestLogHasNoTokenAddressOrCoordinates(t *testing.T) {
	t.Parallel()
	server, lines := startServerWithLog(t)
	member := server.SignInAs(dbtest.User{Email: signInEmail})

	member.Get("/clubs?lat=52.512345&lng=13.412345").RequireSuccess()

	line := apitest.ReceiveValue(t, lines)
	for _, privateValue := range []string{member.Token, signInEmail, "127.0.0.1", "52.512345", "13.412345"} {
		assert.NotContains(t, line, privateValue)
	}
}

func TestRequestsAreMeasuredByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewGuest().Get("/clubs/" + uuid.NewString())
	server.NewGuest().Get("/clubs/" + uuid.NewString())

	waitForMetric(t, server, `nightpin_http_request_duration_seconds_count{route="GET /clubs/{id}",status="404"} 2`)
}

func TestUnknownPathsShareOneMetricLabel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewGuest().Get("/one")
	server.NewGuest().Post("/two", nil)

	waitForMetric(t, server, `nightpin_http_request_duration_seconds_count{route="unmatched",status="404"} 2`)
}

func TestOpenSocketsAreMeasured(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	apitest.OpenSocket(t, server.URL)

	waitForMetric(t, server, "nightpin_live_clients 1")
}

func TestPublicAddressServesNoMetrics(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewGuest().Get("/metrics").RequireStatus(http.StatusNotFound)
}
