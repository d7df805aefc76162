// Package httpapi serves openapi.yaml. A request passes authentication and validation, both driven
// by that file, and then reaches a handler, which calls one feature service.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/pages"
	"nightpin.app/server/internal/telemetry"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

// Options are the dependencies of the router.
type Options struct {
	Config   config.Config
	Services Services
	Store    *db.Store
	// LiveHandler serves the WebSocket.
	LiveHandler http.Handler
	Metrics     *telemetry.Metrics
	Logger      *slog.Logger
}

// handlers implements StrictServerInterface, with one file for each resource.
type handlers struct {
	Services
	store *db.Store
}

// NewRouter returns the handler of every route.
func NewRouter(options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}))
	if err != nil {
		return nil, fmt.Errorf("create compression middleware: %w", err)
	}
	errorWriter := errorWriter{logger: options.Logger}
	limiters := newRateLimiters(options.Config.RequestsPerMinute)
	guard := requestGuard{operations: operations, limiters: limiters, sessions: options.Services.Sessions, errorWriter: errorWriter}
	server := NewStrictHandlerWithOptions(&handlers{Services: options.Services, store: options.Store}, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  errorWriter.writeDecodingError,
		ResponseErrorHandlerFunc: errorWriter.writeError,
	})

	router := chi.NewRouter()
	router.Use(
		telemetry.ObserveRequests(options.Logger, options.Metrics),
		errorWriter.recoverPanics,
		setDefaultHeaders(options.Config),
		newCORS(options.Config),
		resolveClientIP(options.Config),
		setBaseURL(options.Config),
	)
	router.NotFound(errorWriter.newHandler(apperror.New(api.ErrorCodeNotFound, "We couldn’t find that.")))
	router.MethodNotAllowed(errorWriter.newHandler(apperror.New(api.ErrorCodeMethodNotAllowed, "That isn’t possible here.")))
	router.Head("/healthz", server.GetHealth)
	router.Group(func(router chi.Router) {
		router.Use(func(next http.Handler) http.Handler { return compress(next) }, guard.wrap)
		HandlerWithOptions(server, ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: errorWriter.writeDecodingError})
	})
	router.Group(func(router chi.Router) {
		router.Use(limitRequests(limiters.general, errorWriter))
		router.Method(http.MethodGet, "/live", options.LiveHandler)
		pages.AddRoutes(router, options.Config.SupportEmail)
	})
	return router, nil
}
