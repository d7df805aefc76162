package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %.500s", r.Body)
	return r
}

// RequireInvalidField stops the test unless the response is a 422 that names field.
func (r *Response) RequireInvalidField(field string) {
	r.t.Helper()
	require.Contains(r.t, r.RequireStatus(http.StatusUnprocessableEntity).DecodeError().Fields, field)
}

// DecodeError returns the body of a failed request.
func (r *Response) DecodeError() api.ErrorBody {
	r.t.Helper()
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// Decode returns the body of a successful response.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

func (r *Response) requireMatchesContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // The HTML pages are not in the contract.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: r.Header.Get("Content-Type") == "image/jpeg"},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
}
