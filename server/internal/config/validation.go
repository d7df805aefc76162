package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
)

const minSecretBytes = 32

// validate reports every setting that has an invalid value. Empty settings pass.
func (c Config) validate() error {
	errs := []error{
		checkServiceURL("REDIS_URL", c.RedisURL, "redis", "rediss", "unix"),
		checkServiceURL("MEDIA_BUCKET_URL", c.MediaBucketURL, "file", "s3"),
		checkServiceURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		checkServiceURL("PUBLIC_URL", c.PublicURL, "https", "http"),
	}
	if c.JWTSecret != "" && len(c.JWTSecret) < minSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET has %d bytes and needs at least %d", len(c.JWTSecret), minSecretBytes))
	}
	if _, err := mail.ParseAddress(c.MailFrom); c.MailFrom != "" && err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM %q is not an e-mail address", c.MailFrom))
	}
	if parsed, err := mail.ParseAddress(c.SupportEmail); c.SupportEmail != "" && (err != nil || parsed.Address != c.SupportEmail) {
		errs = append(errs, fmt.Errorf("SUPPORT_EMAIL %q is not an e-mail address without a display name", c.SupportEmail))
	}
	if c.RequestsPerMinute < 1 {
		errs = append(errs, fmt.Errorf("REQUESTS_PER_MINUTE is %d and must be at least 1", c.RequestsPerMinute))
	}
	for _, origin := range c.AllowedOrigins {
		errs = append(errs, checkServiceURL(fmt.Sprintf("ALLOWED_ORIGINS item %q", origin), origin, "https", "http"))
	}
	for _, cidr := range c.TrustedProxyCIDRs {
		if _, err := netip.ParsePrefix(cidr); err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXY_CIDRS item %q is not a CIDR prefix such as 127.0.0.1/32", cidr))
		}
	}
	return errors.Join(errs...)
}

// checkServiceURL never quotes value, which can hold a password.
func checkServiceURL(name, value string, schemes ...string) error {
	if value == "" {
		return nil
	}
	parsedURL, err := url.Parse(value)
	if err != nil {
		return fmt.Errorf("%s is not a URL; percent-encode the special characters of a password", name)
	}
	if !slices.Contains(schemes, parsedURL.Scheme) || parsedURL.Host+parsedURL.Path == "" {
		return fmt.Errorf("%s must be a URL that starts with %s://", name, strings.Join(schemes, ":// or "))
	}
	return nil
}
