package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"nightpin.app/server/internal/config"
)

func newClient(t *testing.T, smtpURL string) *gomail.Client {
	t.Helper()
	mailer, err := NewSMTPMailer(config.Config{SMTPURL: smtpURL})
	require.NoError(t, err)
	client, err := gomail.NewClient(mailer.host, mailer.clientOptions...)
	require.NoError(t, err)
	return client
}

func TestTLSIsRequiredExceptOnLoopback(t *testing.T) {
	t.Parallel()
	for smtpURL, expected := range map[string]gomail.TLSPolicy{
		"smtp://mail.example.com":      gomail.TLSMandatory,
		"smtp://localhost.example.com": gomail.TLSMandatory,
		"smtp://192.0.2.1":             gomail.TLSMandatory,
		"smtp://localhost":             gomail.NoTLS,
		"smtp://127.0.0.1":             gomail.NoTLS,
		"smtp://[::1]":                 gomail.NoTLS,
	} {
		assert.Equal(t, expected.String(), newClient(t, smtpURL).TLSPolicy(), smtpURL)
	}
}

func TestPortDefaultsToThatOfTheScheme(t *testing.T) {
	t.Parallel()
	for smtpURL, expected := range map[string]string{
		"smtp://mail.example.com":      "mail.example.com:587",
		"smtps://mail.example.com":     "mail.example.com:465",
		"smtp://mail.example.com:2525": "mail.example.com:2525",
	} {
		assert.Equal(t, expected, newClient(t, smtpURL).ServerAddr())
	}
}
