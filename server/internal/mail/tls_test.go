package mail

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apitest/smtptest"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/config"
)

const loopbackHost = "127.0.0.1"

// newTLSConfigs uses httptest's self-signed certificate, which only clientConfig trusts.
func newTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(server.Certificate())
	return server.TLS, &tls.Config{RootCAs: rootCAs, ServerName: loopbackHost}
}

// sendAsToRemoteRelay sends a mail to server, with the options that a host outside loopback gets.
func sendAsToRemoteRelay(t *testing.T, scheme string, server *smtptest.Server, extraOptions ...gomail.Option) error {
	t.Helper()
	smtpURL, err := url.Parse(smtptest.BuildURL(server.Address))
	require.NoError(t, err)
	smtpURL.Scheme, smtpURL.Host = scheme, net.JoinHostPort("relay.invalid", smtpURL.Port())
	mailer, err := NewSMTPMailer(config.Config{SMTPURL: smtpURL.String(), MailFrom: "hello@nightpin.example", SupportEmail: apitest.SupportEmail})
	require.NoError(t, err)
	mailer.host, mailer.clientOptions = loopbackHost, append(mailer.clientOptions, extraOptions...)
	return mailer.SendSignInMail(t.Context(), auth.SignInMail{Recipient: "mia@example.com"})
}

func TestMailIsDeliveredOverSTARTTLS(t *testing.T) {
	t.Parallel()
	serverConfig, clientConfig := newTLSConfigs()
	server := smtptest.NewSTARTTLSServer(t, serverConfig)

	require.NoError(t, sendAsToRemoteRelay(t, "smtp", server, gomail.WithTLSConfig(clientConfig)))

	assert.Equal(t, []string{"<mia@example.com>"}, server.WaitForMessage().GetToString())
}

func TestMailIsDeliveredOverImplicitTLS(t *testing.T) {
	t.Parallel()
	serverConfig, clientConfig := newTLSConfigs()
	server := smtptest.NewImplicitTLSServer(t, serverConfig)

	require.NoError(t, sendAsToRemoteRelay(t, "smtps", server, gomail.WithTLSConfig(clientConfig)))

	assert.Equal(t, []string{"<mia@example.com>"}, server.WaitForMessage().GetToString())
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	t.Parallel()
	serverConfig, _ := newTLSConfigs()

	for scheme, server := range map[string]*smtptest.Server{
		"smtp":  smtptest.NewSTARTTLSServer(t, serverConfig),
		"smtps": smtptest.NewImplicitTLSServer(t, serverConfig),
	} {
		assert.ErrorContains(t, sendAsToRemoteRelay(t, scheme, server), "failed to verify certificate", scheme)
	}
}

func TestNeitherSchemeFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)

	for scheme, expected := range map[string]string{"smtp": "does not support STARTTLS", "smtps": "TLS handshake"} {
		assert.ErrorContains(t, sendAsToRemoteRelay(t, scheme, server), expected, scheme)
	}
}
