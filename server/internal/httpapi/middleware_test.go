package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
)

const previewOrigin = "https://preview.example"

func sendPreflight(t *testing.T, allowedOrigins ...string) http.Header {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.AllowedOrigins = allowedOrigins })
	return server.NewGuest().Send(http.MethodOptions, "/photos", http.Header{
		"Origin":                         {previewOrigin},
		"Access-Control-Request-Method":  {http.MethodPost},
		"Access-Control-Request-Headers": {"authorization,idempotency-key"},
	}, nil).Header
}

func TestAllowedOriginPassesThePreflight(t *testing.T) {
	t.Parallel()
	assert.Equal(t, previewOrigin, sendPreflight(t, previewOrigin).Get("Access-Control-Allow-Origin"))
}

func TestOtherOriginFailsThePreflight(t *testing.T) {
	t.Parallel()
	assert.Empty(t, sendPreflight(t, "https://other.example").Get("Access-Control-Allow-Origin"))
}

func TestNoOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()
	assert.Empty(t, sendPreflight(t).Get("Access-Control-Allow-Origin"))
}

func TestJSONIsNeverCached(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).SignInAsMember().Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestBrowsersCannotRunOrFrameAResponse(t *testing.T) {
	t.Parallel()
	header := apitest.NewServer(t).NewGuest().Get("/hotspots").Header

	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "default-src 'none'; frame-ancestors 'none'", header.Get("Content-Security-Policy"))
}

func TestStrictTransportSecurityFollowsThePublicURL(t *testing.T) {
	t.Parallel()
	for publicURL, expected := range map[string]string{"https://nightpin.example": "max-age=31536000", "http://localhost": ""} {
		server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.PublicURL = publicURL })

		assert.Equal(t, expected, server.NewGuest().Get("/healthz").Header.Get("Strict-Transport-Security"), publicURL)
	}
}
