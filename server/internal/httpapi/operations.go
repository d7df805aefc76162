package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"nightpin.app/server/api"
)

const (
	maxJSONBodyBytes = 64_000
	// maxMultipartBodyBytes leaves room for the other fields beside a file of 1,500,000 bytes.
	maxMultipartBodyBytes = 1_520_000

	// requestTimeout is below the app's 15 s, so that the user sees the server's message.
	requestTimeout = 10 * time.Second
	// TransferTimeout lets a photo of 1.5 MB pass through a connection of 100 kbit/s.
	TransferTimeout = 150 * time.Second
)

// accessLevel is who may call an operation.
type accessLevel int

const (
	// accessPublic ignores the Authorization header, so a stale token cannot prevent a sign-in.
	accessPublic accessLevel = iota
	accessGuestOrMember
	accessMember
	accessModerator
)

type operationKey struct{ method, pathPattern string }

// operation is what requestGuard needs to know of one operation of openapi.yaml.
type operation struct {
	route       *routers.Route
	accessLevel accessLevel
	// isMultipart marks an upload, whose handler reads and checks the body as a stream.
	isMultipart bool
	servesImage bool
}

func (o operation) getMaxBodyBytes() int64 {
	if o.isMultipart {
		return maxMultipartBodyBytes
	}
	return maxJSONBodyBytes
}

func (o operation) getTimeout() time.Duration {
	if o.isMultipart || o.servesImage {
		return TransferTimeout
	}
	return requestTimeout
}

// loadOperations parses openapi.yaml on the first call. Callers must not modify the result.
var loadOperations = sync.OnceValues(parseOperations)

func parseOperations() (map[operationKey]operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	operations := map[operationKey]operation{}
	for pathPattern, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[operationKey{method, pathPattern}] = operation{
				route:       &routers.Route{Spec: document, Path: pathPattern, PathItem: pathItem, Method: method, Operation: definition},
				accessLevel: readAccessLevel(definition),
				isMultipart: definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
				servesImage: hasImageResponse(definition),
			}
			// requestGuard authenticates. The validator would do so again, and buffer the body for it.
			definition.Security = openapi3.NewSecurityRequirements()
		}
	}
	return operations, nil
}

func hasImageResponse(definition *openapi3.Operation) bool {
	response := definition.Responses.Status(http.StatusOK)
	return response != nil && response.Value.Content["image/jpeg"] != nil
}

func readAccessLevel(definition *openapi3.Operation) accessLevel {
	allowsGuest := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	switch {
	case slices.Contains(definition.Tags, "moderation"):
		return accessModerator
	case definition.Security != nil && len(*definition.Security) == 0:
		return accessPublic
	case definition.Security != nil && slices.ContainsFunc(*definition.Security, allowsGuest):
		return accessGuestOrMember
	default:
		return accessMember
	}
}
