// Package telemetry logs and measures the server's work. Requests are identified by their route
// pattern, because paths, query strings and headers hold ids, coordinates and tokens.
package telemetry

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
)

// statusClientClosedRequest is nginx's code. It keeps cancelled requests out of the 5xx rate.
const statusClientClosedRequest = 499

// ObserveRequests returns chi middleware that gives each request an id, one log line and one
// measurement.
func ObserveRequests(logger *slog.Logger, metrics *Metrics) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			// middleware.RequestID would log whatever the client sent, and reveal the host name.
			startTime, requestID := time.Now(), uuid.NewString()
			ctx := context.WithValue(r.Context(), middleware.RequestIDKey, requestID)
			w.Header().Set(middleware.RequestIDHeader, requestID)
			response := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			next.ServeHTTP(response, r.WithContext(ctx))

			route, status, duration := describeRoute(r), getStatus(ctx, response), time.Since(startTime)
			metrics.observeRequest(route, status, duration)
			logger.LogAttrs(ctx, slog.LevelInfo, "request",
				slog.String("route", route),
				slog.Int("status", status),
				slog.Int("bytes", response.BytesWritten()),
				slog.Float64("durationMs", float64(duration.Microseconds())/1000),
			)
		})
	}
}

func describeRoute(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return r.Method + " " + pattern
}

func getStatus(ctx context.Context, response middleware.WrapResponseWriter) int {
	if response.Status() >= http.StatusInternalServerError && errors.Is(ctx.Err(), context.Canceled) {
		return statusClientClosedRequest
	}
	// A WebSocket upgrade writes its status to the hijacked connection, where response cannot see it.
	return cmp.Or(response.Status(), http.StatusSwitchingProtocols)
}
