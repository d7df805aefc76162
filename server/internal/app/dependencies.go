package app

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"gocloud.dev/blob"
	"golang.org/x/crypto/bcrypt"

	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/live"
	"nightpin.app/server/internal/media"
)

func init() {
	// go-redis prints unstructured lines to standard error. Its callers log the same failures.
	logging.Disable()
}

// Dependencies are what an entry point provides. It also closes them.
type Dependencies struct {
	Config config.Config
	Store  *db.Store
	Redis  *redis.Client
	Bucket *blob.Bucket
	Cities *geocoder.Table
	Mailer auth.Mailer
	// Publisher, if set, receives the live updates instead of the connected clients.
	Publisher live.Publisher
	Logger    *slog.Logger
	Now       func() time.Time
	// BcryptCost is the work factor of password hashes.
	BcryptCost int
}

// OpenDependencies adds what production and development open alike: Redis, the media bucket, the
// city table and the system clock. It returns a function that closes what it opened.
func OpenDependencies(
	ctx context.Context, config config.Config, store *db.Store, mailer auth.Mailer, logger *slog.Logger,
) (Dependencies, func(), error) {
	cities, err := geocoder.Load()
	if err != nil {
		return Dependencies{}, nil, err
	}
	redisClient, err := NewRedisClient(config.RedisURL)
	if err != nil {
		return Dependencies{}, nil, err
	}
	bucket, err := media.OpenBucket(ctx, config.MediaBucketURL)
	if err != nil {
		_ = redisClient.Close()
		return Dependencies{}, nil, err
	}
	closeDependencies := func() {
		_ = bucket.Close()
		_ = redisClient.Close()
	}
	return Dependencies{
		Config: config, Store: store, Redis: redisClient, Bucket: bucket,
		Cities: cities, Mailer: mailer, Logger: logger, Now: time.Now, BcryptCost: bcrypt.DefaultCost,
	}, closeDependencies, nil
}

// NewRedisClient returns a client that connects on first use, so the server starts while Redis is down.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
