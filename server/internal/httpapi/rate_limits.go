package httpapi

import (
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/config"
)

const (
	// signInRequestCost is how many ordinary requests take as much work as one password comparison.
	signInRequestCost          = 50
	minSignInRequestsPerMinute = 120
)

var errTooManyRequests = apperror.New(api.ErrorCodeRateLimited, "Your network is very busy. Try again in a minute.")

// rateLimiters count the requests of each client IP address on this server. Each has its own count,
// so a list full of thumbnails cannot block a sign-in or a rating.
type rateLimiters struct {
	general, images, signIn *httprate.RateLimiter
}

func newRateLimiters(requestsPerMinute int) rateLimiters {
	headers := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	signInRequestsPerMinute := max(requestsPerMinute/signInRequestCost, minSignInRequestsPerMinute)
	return rateLimiters{
		general: httprate.NewRateLimiter(requestsPerMinute, time.Minute, headers),
		images:  httprate.NewRateLimiter(requestsPerMinute, time.Minute, headers),
		signIn:  httprate.NewRateLimiter(signInRequestsPerMinute, time.Minute, headers),
	}
}

func (l rateLimiters) selectLimiter(operation operation) *httprate.RateLimiter {
	switch {
	case operation.servesImage:
		return l.images
	case slices.Contains(operation.route.Operation.Tags, "auth"):
		return l.signIn
	default:
		return l.general
	}
}

// checkRateLimit counts r, and sets Retry-After if it exceeds the limit.
func checkRateLimit(w http.ResponseWriter, r *http.Request, limiter *httprate.RateLimiter) error {
	if limiter.OnLimit(w, r, httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))) {
		return errTooManyRequests
	}
	return nil
}

// limitRequests applies limiter to the routes outside openapi.yaml, which requestGuard does not see.
func limitRequests(limiter *httprate.RateLimiter, errorWriter errorWriter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if err := checkRateLimit(w, r, limiter); err != nil {
				errorWriter.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// resolveClientIP reads X-Forwarded-For only from trusted proxies, since any client can send it.
func resolveClientIP(config config.Config) func(http.Handler) http.Handler {
	if len(config.TrustedProxyCIDRs) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(config.TrustedProxyCIDRs...)
}
