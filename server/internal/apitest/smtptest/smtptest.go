// Package smtptest receives mail on a real SMTP listener.
package smtptest

import (
	"bytes"
	"crypto/tls"
	"io"
	"net"
	"net/url"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"nightpin.app/server/internal/apitest"
)

const (
	requiredUsername = "nightpin"
	requiredPassword = "p@ss/word"
)

// RejectedRecipient is an address that the server refuses, with a reply that quotes it.
const RejectedRecipient = "rejected@example.com"

// GreylistedRecipient is an address for which the server asks the sender to try again later.
const GreylistedRecipient = "greylisted@example.com"

const messageCapacity = 100

// Server is an SMTP server on loopback that requires authentication.
type Server struct {
	Address string

	messages chan []byte
	t        testing.TB
}

// NewServer starts a server without TLS, which runs until the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return startServer(t, listenOnLoopback(t), nil)
}

// NewSTARTTLSServer is NewServer for a server that accepts credentials only after STARTTLS.
func NewSTARTTLSServer(t testing.TB, tlsConfig *tls.Config) *Server {
	t.Helper()
	return startServer(t, listenOnLoopback(t), tlsConfig)
}

// NewImplicitTLSServer is NewServer for a server whose connections begin with the TLS handshake.
func NewImplicitTLSServer(t testing.TB, tlsConfig *tls.Config) *Server {
	t.Helper()
	return startServer(t, tls.NewListener(listenOnLoopback(t), tlsConfig), tlsConfig)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func startServer(t testing.TB, listener net.Listener, tlsConfig *tls.Config) *Server {
	server := &Server{Address: listener.Addr().String(), messages: make(chan []byte, messageCapacity), t: t}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: server.messages}, nil
	}))
	smtpServer.TLSConfig, smtpServer.AllowInsecureAuth = tlsConfig, tlsConfig == nil
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// BuildURL returns the SMTP_URL for a server that is reached at address.
func BuildURL(address string) string {
	return (&url.URL{Scheme: "smtp", User: url.UserPassword(requiredUsername, requiredPassword), Host: address}).String()
}

// WaitForMessage returns the next message.
func (s *Server) WaitForMessage() *gomail.Msg {
	s.t.Helper()
	message, err := gomail.EMLToMsgFromReader(bytes.NewReader(apitest.ReceiveValue(s.t, s.messages)))
	require.NoError(s.t, err)
	return message
}

// WaitForCode returns the sign-in code in the subject of the next message.
func (s *Server) WaitForCode() string {
	s.t.Helper()
	code, _, _ := strings.Cut(s.WaitForMessage().GetGenHeader(gomail.HeaderSubject)[0], " ")
	return code
}

type session struct {
	messages        chan<- []byte
	isAuthenticated bool
}

func (*session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == requiredUsername && password == requiredPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch recipient {
	case RejectedRecipient:
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	case GreylistedRecipient:
		return &smtp.SMTPError{Code: 450, Message: "try again later"}
	default:
		return nil
	}
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}

func (*session) Reset() {}

func (*session) Logout() error {
	return nil
}
