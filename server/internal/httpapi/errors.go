package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeUnauthenticated:  http.StatusUnauthorized,
	api.ErrorCodeWrongCredentials: http.StatusUnauthorized,
	api.ErrorCodeForbidden:        http.StatusForbidden,
	api.ErrorCodeNotFound:         http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed: http.StatusMethodNotAllowed,
	api.ErrorCodeConflict:         http.StatusConflict,
	api.ErrorCodeTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeInvalid:          http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:      http.StatusTooManyRequests,
	api.ErrorCodeInternal:         http.StatusInternalServerError,
	api.ErrorCodeUnavailable:      http.StatusServiceUnavailable,
}

// errorWriter is the only mapping from errors to responses.
type errorWriter struct {
	logger *slog.Logger
}

func (e errorWriter) writeError(w http.ResponseWriter, r *http.Request, err error) {
	body := newErrorBody(err)
	status := statusByErrorCode[body.Code]
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		e.logger.ErrorContext(r.Context(), "request failed", "error", err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // Fails only if the client has disconnected.
}

// writeDecodingError answers a request that the generated code could not decode.
func (e errorWriter) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	e.writeError(w, r, translateValidationError(err))
}

// newHandler returns a handler that answers every request with err.
func (e errorWriter) newHandler(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { e.writeError(w, r, err) }
}

// recoverPanics answers a panic like any other internal error. chi's Recoverer sends no JSON.
func (e errorWriter) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				e.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func newErrorBody(err error) api.ErrorBody {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return api.ErrorBody{Code: appError.Code, Message: appError.Message, Fields: appError.Fields}
	}
	if db.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return api.ErrorBody{Code: api.ErrorCodeUnavailable, Message: "Nightpin is busy right now. Try again in a moment."}
	}
	return api.ErrorBody{Code: api.ErrorCodeInternal, Message: "Something went wrong on our side. Try again."}
}
