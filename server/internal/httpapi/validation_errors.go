package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
)

const (
	invalidValueMessage = "This value isn’t valid."
	missingValueMessage = "This is required."
)

var (
	errUnreadableRequest = apperror.NewInvalidField("body", "We couldn’t read that request.")
	errBodyTooLarge      = apperror.New(api.ErrorCodeTooLarge, "That is too large to send.")
)

// translateValidationError turns an error of the validator or of a generated decoder into one that
// names the field. It never uses the text of err, which can hold the rejected value: a password.
func translateValidationError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	field := findInvalidField(err)
	if field == "" {
		return errUnreadableRequest
	}
	message := describeViolation(err)
	return &apperror.Error{
		Code:    api.ErrorCodeInvalid,
		Message: fmt.Sprintf("Check “%s”. %s", field, message),
		Fields:  map[string]string{field: message},
	}
}

// findInvalidField returns the parameter or top-level property that err is about, or "".
func findInvalidField(err error) string {
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		return requestError.Parameter.Name
	}
	if schemaError, ok := findSchemaError(err); ok && len(schemaError.JSONPointer()) > 0 {
		return schemaError.JSONPointer()[0]
	}
	if formatError, ok := errors.AsType[*InvalidParamFormatError](err); ok {
		return formatError.ParamName
	}
	if countError, ok := errors.AsType[*TooManyValuesForParamError](err); ok {
		return countError.ParamName
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field, _, _ := strings.Cut(typeError.Field, ".")
		return field
	}
	return ""
}

// findSchemaError looks through allOf, whose own error names neither the property nor the violation.
func findSchemaError(err error) (*openapi3.SchemaError, bool) {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if ok && schemaError.SchemaField == "allOf" {
		return findSchemaError(schemaError.Origin)
	}
	return schemaError, ok
}

func describeViolation(err error) string {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) || errors.Is(err, openapi3filter.ErrInvalidEmptyValue) {
		return missingValueMessage
	}
	schemaError, ok := findSchemaError(err)
	if !ok {
		return invalidValueMessage
	}
	switch schema := schemaError.Schema; schemaError.SchemaField {
	case "required":
		return missingValueMessage
	case "minLength":
		if schema.MinLength == 1 {
			return missingValueMessage
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Use %g or more.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Use %g or less.", *schema.Max)
	case "maxItems":
		return fmt.Sprintf("Choose at most %d.", *schema.MaxItems)
	default:
		return invalidValueMessage
	}
}
