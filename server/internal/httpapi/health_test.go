package httpapi_test

import (
	"net/http"
	"testing"

	"nightpin.app/server/internal/apitest"
)

func TestHealthCheckAnswersHEAD(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewGuest().SendJSON(http.MethodHead, "/healthz", nil).RequireStatus(http.StatusNoContent)
}
