package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"
	jwtrequest "github.com/golang-jwt/jwt/v5/request"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/auth"
)

var errNotModerator = apperror.New(api.ErrorCodeForbidden, "Only moderators can do that.")

type actorKey struct{}

// getActor returns the caller that requestGuard authenticated.
func getActor(ctx context.Context) access.Actor {
	actor, _ := ctx.Value(actorKey{}).(access.Actor)
	return actor
}

// requestGuard limits, authenticates, authorises and validates a request that chi has routed.
type requestGuard struct {
	operations  map[operationKey]operation
	limiters    rateLimiters
	sessions    *auth.Sessions
	errorWriter errorWriter
}

func (g requestGuard) wrap(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		key := operationKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}
		operation, exists := g.operations[key]
		if !exists {
			g.errorWriter.writeError(w, r, fmt.Errorf("openapi.yaml has no operation %s %s", key.method, key.pathPattern))
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), operation.getTimeout())
		defer cancel()
		r = r.WithContext(ctx)

		actor, err := g.checkRequest(w, r, operation)
		if err != nil {
			g.errorWriter.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(ctx, actorKey{}, actor)))
	})
}

func (g requestGuard) checkRequest(w http.ResponseWriter, r *http.Request, operation operation) (access.Actor, error) {
	if err := checkRateLimit(w, r, g.limiters.selectLimiter(operation)); err != nil {
		return access.Actor{}, err
	}
	actor, err := g.authenticate(r, operation.accessLevel)
	if err != nil {
		return access.Actor{}, err
	}
	if operation.accessLevel == accessModerator && !actor.IsModerator {
		return access.Actor{}, errNotModerator
	}
	r.Body = http.MaxBytesReader(w, r.Body, operation.getMaxBodyBytes())
	return actor, validateRequest(r, operation)
}

func (g requestGuard) authenticate(r *http.Request, level accessLevel) (access.Actor, error) {
	if level == accessPublic || level == accessGuestOrMember && r.Header.Get("Authorization") == "" {
		return access.Actor{}, nil
	}
	token, err := jwtrequest.BearerExtractor{}.ExtractToken(r)
	if err != nil {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	return g.sessions.ResolveToken(r.Context(), token)
}
