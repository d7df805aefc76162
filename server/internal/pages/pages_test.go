package pages

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var assetPattern = regexp.MustCompile(`assets/[\w.-]+`)

func getPage(t *testing.T, supportEmail, path string) string {
	t.Helper()
	router, response := chi.NewRouter(), httptest.NewRecorder()
	AddRoutes(router, supportEmail)
	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, path, nil))
	require.Equal(t, http.StatusOK, response.Code, path)
	return response.Body.String()
}

func TestEveryPageEndsWithTheSupportAddress(t *testing.T) {
	t.Parallel()
	for path := range templateByPath {
		assert.Contains(t, getPage(t, "help@example.com", path), `<a href="mailto:help@example.com">Contact</a>`, path)
	}
}

func TestSupportAddressStaysText(t *testing.T) {
	t.Parallel()
	assert.Contains(t, getPage(t, "q&a@example.com", "/privacy"), ">q&amp;a@example.com<")
}

func TestAssetsOfTheSignInPageAreServed(t *testing.T) {
	t.Parallel()
	assetPaths := assetPattern.FindAllString(getPage(t, "", "/sign-in"), -1)

	require.NotEmpty(t, assetPaths)
	for _, assetPath := range assetPaths {
		assert.NotEmpty(t, getPage(t, "", "/"+assetPath), assetPath)
	}
}

func TestEveryPageAnswersHEAD(t *testing.T) {
	t.Parallel()
	router := chi.NewRouter()
	AddRoutes(router, "help@example.com")

	for path := range templateByPath {
		assert.HTTPSuccess(t, router.ServeHTTP, http.MethodHead, path, nil)
	}
}
