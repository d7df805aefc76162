package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"nightpin.app/server/internal/apperror"
)

const unstorableTextMessage = "This contains a character that we can’t store."

func init() {
	// kin-openapi checks only the formats that are registered with it.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// validateRequest checks r against its operation, and then for what a schema cannot express.
func validateRequest(r *http.Request, operation operation) error {
	pathParams := map[string]string{}
	for _, name := range chi.RouteContext(r.Context()).URLParams.Keys {
		pathParams[name] = chi.URLParam(r, name)
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParams,
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: operation.isMultipart, SkipSettingDefaults: true},
	}
	if err := openapi3filter.ValidateRequest(r.Context(), input); err != nil {
		return translateValidationError(err)
	}
	for name, values := range input.GetQueryParams() {
		if slices.ContainsFunc(values, isUnstorable) {
			return apperror.NewInvalidField(name, unstorableTextMessage)
		}
	}
	if requestBody := operation.route.Operation.RequestBody; requestBody != nil && !operation.isMultipart {
		return checkJSONBody(r, requestBody.Value.Content["application/json"].Schema.Value)
	}
	return nil
}

// isUnstorable reports whether PostgreSQL would refuse text.
func isUnstorable(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

func checkJSONBody(r *http.Request, schema *openapi3.Schema) error {
	content, err := io.ReadAll(r.Body)
	if err != nil {
		return translateValidationError(err)
	}
	r.Body = io.NopCloser(bytes.NewReader(content))

	var body any
	if err := json.Unmarshal(content, &body); err != nil {
		return errUnreadableRequest
	}
	return checkJSONValue("body", body, schema)
}

// checkJSONValue rejects unstorable strings, and keys that differ from a property only in case:
// the validator ignores "Stars" as unknown, and encoding/json would decode it into stars.
func checkJSONValue(field string, value any, schema *openapi3.Schema) error {
	for _, part := range schema.AllOf {
		if err := checkJSONValue(field, value, part.Value); err != nil {
			return err
		}
	}
	switch value := value.(type) {
	case string:
		if isUnstorable(value) {
			return apperror.NewInvalidField(field, unstorableTextMessage)
		}
	case []any:
		for _, item := range value {
			if err := checkJSONValue(field, item, schema.Items.Value); err != nil {
				return err
			}
		}
	case map[string]any:
		return checkJSONObject(value, schema)
	}
	return nil
}

func checkJSONObject(object map[string]any, schema *openapi3.Schema) error {
	for name, property := range schema.Properties {
		for key := range object {
			if key != name && strings.EqualFold(key, name) {
				return apperror.NewInvalidField(name, "The name of this field is case-sensitive.")
			}
		}
		if err := checkJSONValue(name, object[name], property.Value); err != nil {
			return err
		}
	}
	return nil
}
