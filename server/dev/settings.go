package main

import (
	"fmt"
	"net/url"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"

	"nightpin.app/server/internal/config"
)

// loadSettings reads the environment, with development defaults for the variables that it lacks.
func loadSettings(databaseName string) (config.Config, error) {
	mediaDirectory, err := filepath.Abs(getMediaDirectory(databaseName))
	if err != nil {
		return config.Config{}, fmt.Errorf("resolve media directory: %w", err)
	}
	defaults := map[string]string{
		"JWT_SECRET":      "a-development-secret-that-protects-nothing",
		"ALLOWED_ORIGINS": "http://localhost:8082,http://127.0.0.1:8082",
		"MAIL_FROM":       "Nightpin <hello@nightpin.example>",
		"SUPPORT_EMAIL":   "support@nightpin.example",
		"LOG_LEVEL":       "warn",
	}
	// The environment cannot replace these two. On another deployment's queue or bucket, the jobs
	// would discard its sign-in mail and delete its files as orphans.
	overrides := map[string]string{
		"REDIS_NAMESPACE":  "dev-" + databaseName,
		"MEDIA_BUCKET_URL": (&url.URL{Scheme: "file", Path: filepath.ToSlash(mediaDirectory)}).String(),
	}
	return config.Parse(lo.Assign(defaults, lo.OmitByValues(env.ToMap(os.Environ()), []string{""}), overrides))
}

func getMediaDirectory(databaseName string) string {
	return filepath.Join(".media", databaseName)
}
