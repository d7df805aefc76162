// Package httpapi serves openapi.yaml. A request passes authentication and validation, both driven
// by that file, and then reaches a handler, which calls one feature service.
package httpapi

import (
	"cmp"
	"fmt"
	"log/slog"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/klauspost/compress/gzhttp"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

const preflightCacheSeconds = 7200

// Options are the dependencies of the router.
type Options struct {
	Config   config.Config
	Services Services
	Store    *db.Store
	Logger   *slog.Logger
}

// handlers implements StrictServerInterface, with one file for each resource.
type handlers struct {
	StrictServerInterface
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
	guard := requestGuard{operations: operations, sessions: options.Services.Sessions, errorWriter: errorWriter}
	server := NewStrictHandlerWithOptions(&handlers{Services: options.Services, store: options.Store}, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  errorWriter.writeDecodingError,
		ResponseErrorHandlerFunc: errorWriter.writeError,
	})

	router := chi.NewRouter()
	router.Use(middleware.Recoverer, newCORS(options.Config), setBaseURL(options.Config))
	router.NotFound(errorWriter.newHandler(apperror.New(api.ErrorCodeNotFound, "We couldn't find that.")))
	router.MethodNotAllowed(errorWriter.newHandler(apperror.New(api.ErrorCodeMethodNotAllowed, "That isn't possible here.")))
	router.Head("/healthz", server.GetHealth)
	router.Group(func(router chi.Router) {
		router.Use(func(next http.Handler) http.Handler { return compress(next) }, guard.wrap)
		HandlerWithOptions(server, ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: errorWriter.writeDecodingError})
	})
	return router, nil
}

func newCORS(config config.Config) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		// An empty AllowedOrigins option would allow every origin.
		AllowOriginFunc: func(_ *http.Request, origin string) bool { return slices.Contains(config.AllowedOrigins, origin) },
		AllowedMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders:  []string{"Authorization", "Content-Type", "Idempotency-Key"},
		MaxAge:          preflightCacheSeconds,
	})
}

func setBaseURL(config config.Config) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			baseURL := cmp.Or(config.PublicURL, "http://"+r.Host)
			next.ServeHTTP(w, r.WithContext(media.WithBaseURL(r.Context(), baseURL)))
		})
	}
}
