// Package config reads the server's settings from the environment.
package config

// Config holds the settings of the server.
type Config struct {
	// PublicURL has no trailing slash. It is empty only in development, where links use the host
	// that the request named, so that they work for the browser preview and for phones alike.
	PublicURL         string
	JWTSecret         string
	AllowedOrigins    []string
	TrustedProxyCIDRs []string
	RequestsPerMinute int
}
