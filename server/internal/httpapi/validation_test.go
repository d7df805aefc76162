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

func putRatingJSON(t *testing.T, content string) *apitest.Response {
	t.Helper()
	server := apitest.NewServer(t)
	path := "/clubs/" + server.CreateClub(dbtest.Club{}).String() + "/rating"
	return server.SignInAsMember().Send(http.MethodPut, path, http.Header{"Content-Type": {"application/json; charset=utf-8"}}, []byte(content))
}

func TestInvalidBodyGetsAMessageForItsField(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ content, field, expected string }{
		"missing":       {`{}`, "stars", "This is required."},
		"below minimum": {`{"stars": 0}`, "stars", "Use 1 or more."},
		"above maximum": {`{"stars": 6}`, "stars", "Use 5 or less."},
		"wrong type":    {`{"stars": "4"}`, "stars", "This value isn’t valid."},
		"other case":    {`{"stars": 4, "Stars": 9}`, "stars", "The name of this field is case-sensitive."},
		"too long":      {`{"stars": 4, "text": "` + strings.Repeat("a", 1001) + `"}`, "text", "Use at most 1000 characters."},
		"NUL":           {`{"stars": 4, "text": "a\u0000"}`, "text", "This contains a character that we can’t store."},
		"truncated":     {`{"stars":`, "body", "We couldn’t read that request."},
		"trailing data": {`{"stars": 4} {}`, "body", "We couldn’t read that request."},
		"empty":         {``, "body", "We couldn’t read that request."},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			response := putRatingJSON(t, testCase.content).RequireStatus(http.StatusUnprocessableEntity)

			assert.Equal(t, map[string]string{testCase.field: testCase.expected}, response.DecodeError().Fields)
		})
	}
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t).NewGuest()
	for path, expected := range map[string]string{
		"/clubs?lng=13":                     "lat",
		"/clubs?lat=91&lng=13":              "lat",
		"/clubs?lat=NaN&lng=13":             "lat",
		"/clubs?lat=52&lat=53&lng=13":       "lat",
		"/clubs?lat=52&lng=13&genres=polka": "genres",
		"/clubs/search?q=%00":               "q",
		"/clubs/search?q=%FF":               "q",
		"/clubs/tresor":                     "id",
	} {
		assert.Contains(t, guest.Get(path).DecodeError().Fields, expected, path)
	}
}

func TestMaximumLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	putRatingJSON(t, `{"stars": 4, "text": "`+strings.Repeat("🪩", 1000)+`"}`).RequireStatus(http.StatusOK)
}

func TestUnknownPropertyIsIgnored(t *testing.T) {
	t.Parallel()
	putRatingJSON(t, `{"stars": 4, "addedByANewerApp": true}`).RequireStatus(http.StatusOK)
}

func TestJSONBodyOverTheLimitIsTooLarge(t *testing.T) {
	t.Parallel()
	putRatingJSON(t, `{"stars": 4}`+strings.Repeat(" ", 64_000)).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestRejectedPasswordIsNeitherReturnedNorLogged(t *testing.T) {
	t.Parallel()
	server, lines := startServerWithLog(t)

	response := server.VerifySignIn(api.VerifyInput{Token: "token", NewPassword: new("hunter2")})

	response.RequireInvalidField("newPassword")
	assert.NotContains(t, string(response.Body)+apitest.ReceiveValue(t, lines), "hunter2")
}
