// Package redistest gives each test its own Redis namespace.
package redistest

import (
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Server is a Redis server, and a namespace on it that no other test uses.
type Server struct {
	URL       string
	Namespace string
	Client    *redis.Client
}

// NewServer uses the server at REDIS_URL, or starts miniredis if that is unset.
func NewServer(t testing.TB) Server {
	t.Helper()
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err, "parse REDIS_URL")
	server := Server{URL: redisURL, Namespace: "test-" + uuid.NewString(), Client: redis.NewClient(options)}
	t.Cleanup(func() {
		// Fails if the test enqueued nothing, because the queue then does not exist.
		_ = asynq.NewInspectorFromRedisClient(server.Client).DeleteQueue(server.Namespace, true)
		_ = server.Client.Close()
	})
	return server
}
