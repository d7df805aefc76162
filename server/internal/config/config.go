// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
)

// Config holds the settings of the server. docs/deployment.md describes each variable.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL"`
	RedisURL    string `env:"REDIS_URL"`
	// RedisNamespace names the job queue and the live-update channel. A database number in RedisURL
	// cannot separate two deployments, because channels ignore it.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"nightpin"`
	MediaBucketURL string `env:"MEDIA_BUCKET_URL"`

	HTTPAddress    string `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// PublicURL has no trailing slash. It is empty only in development, where links use the host
	// that the request named, so that they work for the browser preview and for phones alike.
	PublicURL         string   `env:"PUBLIC_URL"`
	JWTSecret         string   `env:"JWT_SECRET"`
	AllowedOrigins    []string `env:"ALLOWED_ORIGINS"`
	TrustedProxyCIDRs []string `env:"TRUSTED_PROXY_CIDRS"`
	// RequestsPerMinute is the limit for one client IP address on one server.
	RequestsPerMinute int `env:"REQUESTS_PER_MINUTE" envDefault:"12000"`

	SMTPURL      string `env:"SMTP_URL"`
	MailFrom     string `env:"MAIL_FROM"`
	SupportEmail string `env:"SUPPORT_EMAIL"`

	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Load returns the settings of a production server. The error names every variable of environment
// that is missing or invalid.
func Load(environment map[string]string) (Config, error) {
	missingError := requireVariables(environment,
		"DATABASE_URL", "REDIS_URL", "MEDIA_BUCKET_URL", "PUBLIC_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "SUPPORT_EMAIL")
	config, invalidError := Parse(environment)
	return config, errors.Join(missingError, invalidError)
}

// LoadVariable returns one required variable, for the commands that do not need every setting.
func LoadVariable(environment map[string]string, name string) (string, error) {
	return strings.TrimSpace(environment[name]), requireVariables(environment, name)
}

// Parse reads and validates the variables that environment has, and requires none.
func Parse(environment map[string]string) (Config, error) {
	trimmedEnvironment := lo.MapValues(environment, func(value, _ string) string { return strings.TrimSpace(value) })
	config, parseError := env.ParseAsWithOptions[Config](env.Options{Environment: trimmedEnvironment})
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.AllowedOrigins = trimItems(config.AllowedOrigins)
	config.TrustedProxyCIDRs = trimItems(config.TrustedProxyCIDRs)
	return config, errors.Join(nameUnparsedVariables(parseError), config.validate())
}

// nameUnparsedVariables rewrites the errors of package env, which name the fields of Config.
func nameUnparsedVariables(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	return errors.Join(lo.Map(aggregate.Errors, func(fieldError error, _ int) error {
		parseError, ok := errors.AsType[env.ParseError](fieldError)
		if !ok {
			return fieldError
		}
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	})...)
}

func requireVariables(environment map[string]string, names ...string) error {
	missingNames := lo.Filter(names, func(name string, _ int) bool { return strings.TrimSpace(environment[name]) == "" })
	if len(missingNames) > 0 {
		return fmt.Errorf("missing environment variables: %s", strings.Join(missingNames, ", "))
	}
	return nil
}

// trimItems removes the spaces and slashes around each item of a list, and drops empty items.
func trimItems(items []string) []string {
	return lo.Compact(lo.Map(items, func(item string, _ int) string { return strings.Trim(item, " /") }))
}
