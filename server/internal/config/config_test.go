package config_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/config"
)

func buildEnvironment(overrides map[string]string) map[string]string {
	return lo.Assign(map[string]string{
		"DATABASE_URL":     "postgres://localhost/nightpin",
		"REDIS_URL":        "redis://localhost",
		"MEDIA_BUCKET_URL": "file:///var/lib/nightpin/media",
		"PUBLIC_URL":       "https://nightpin.example",
		"JWT_SECRET":       strings.Repeat("s", 32),
		"SMTP_URL":         "smtps://mail.example.com",
		"MAIL_FROM":        "Nightpin <hello@nightpin.example>",
		"SUPPORT_EMAIL":    "support@nightpin.example",
	}, overrides)
}

func loadConfig(t *testing.T, overrides map[string]string) config.Config {
	t.Helper()
	settings, err := config.Load(buildEnvironment(overrides))
	require.NoError(t, err)
	return settings
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	t.Parallel()
	_, err := config.Load(map[string]string{"JWT_SECRET": " "})

	for name := range buildEnvironment(nil) {
		assert.ErrorContains(t, err, name)
	}
}

func TestEveryInvalidVariableIsNamedAtOnce(t *testing.T) {
	t.Parallel()
	invalidValues := map[string]string{
		"REDIS_URL":           "localhost:6379",
		"MEDIA_BUCKET_URL":    "/var/lib/nightpin/media",
		"PUBLIC_URL":          "nightpin.example",
		"JWT_SECRET":          "short",
		"SMTP_URL":            "https://mail.example.com",
		"MAIL_FROM":           "Nightpin",
		"SUPPORT_EMAIL":       "Support <support@nightpin.example>",
		"ALLOWED_ORIGINS":     "*",
		"TRUSTED_PROXY_CIDRS": "proxy.example.com",
		"REQUESTS_PER_MINUTE": "0",
		"LOG_LEVEL":           "warning",
	}

	_, err := config.Load(buildEnvironment(invalidValues))

	for name := range invalidValues {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorOmitsThePasswordOfAMalformedURL(t *testing.T) {
	t.Parallel()
	_, err := config.Load(buildEnvironment(map[string]string{"SMTP_URL": "smtp://user:hunter2/@mail.example.com"}))

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestDefaultsTrustAndExposeNothing(t *testing.T) {
	t.Parallel()
	settings := loadConfig(t, nil)

	assert.Empty(t, settings.AllowedOrigins)
	assert.Empty(t, settings.TrustedProxyCIDRs)
	assert.Empty(t, settings.MetricsAddress)
}

func TestTrailingSlashOfThePublicURLIsRemoved(t *testing.T) {
	t.Parallel()
	settings := loadConfig(t, map[string]string{"PUBLIC_URL": "https://nightpin.example/\n"})

	assert.Equal(t, "https://nightpin.example", settings.PublicURL)
}

func TestListItemsAreTrimmed(t *testing.T) {
	t.Parallel()
	settings := loadConfig(t, map[string]string{"ALLOWED_ORIGINS": "https://a.example/, https://b.example,"})

	assert.Equal(t, []string{"https://a.example", "https://b.example"}, settings.AllowedOrigins)
}

func TestDatabaseURLHasNoDefault(t *testing.T) {
	t.Parallel()
	_, err := config.LoadVariable(map[string]string{}, "DATABASE_URL")

	assert.EqualError(t, err, "missing environment variables: DATABASE_URL")
}
