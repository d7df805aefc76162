package httpapi

import (
	"cmp"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/cors"

	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/media"
)

const preflightCacheSeconds = 7200

// setDefaultHeaders sets the strictest values. Images and pages replace those that they must.
func setDefaultHeaders(config config.Config) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			header := w.Header()
			header.Set("Cache-Control", "no-store")
			header.Set("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
			header.Set("Referrer-Policy", "no-referrer")
			header.Set("X-Content-Type-Options", "nosniff")
			if strings.HasPrefix(config.PublicURL, "https://") {
				header.Set("Strict-Transport-Security", "max-age=31536000")
			}
			next.ServeHTTP(w, r)
		})
	}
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
