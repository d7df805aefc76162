// Package apperror defines the errors that a user is told about. Any other error is logged and
// reported as an internal one.
package apperror

import (
	"errors"
	"fmt"

	"nightpin.app/server/api"
)

// Error has a code for programs and a message for the user.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Fields maps the name of each invalid field to its message.
	Fields map[string]string
	// Cause is logged, and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// ErrUnauthenticated means that the request has no valid session.
var ErrUnauthenticated = New(api.ErrorCodeUnauthenticated, "Sign in to continue.")

// New returns an error with code and message.
func New(code api.ErrorCode, message string) error {
	return &Error{Code: code, Message: message}
}

// NewInvalidField returns a validation error for one field or parameter.
func NewInvalidField(field, message string) error {
	return &Error{Code: api.ErrorCodeInvalid, Message: message, Fields: map[string]string{field: message}}
}

// NewUnavailable returns an error for a dependency that failed with cause.
func NewUnavailable(message string, cause error) error {
	return &Error{Code: api.ErrorCodeUnavailable, Message: message, Cause: cause}
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
