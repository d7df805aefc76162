// Package mail renders the sign-in mail and delivers it over SMTP.
package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/config"
)

// SMTP reply codes from 400 are temporary failures, such as greylisting.
const minPermanentFailureCode = 500

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// SMTPMailer is an auth.Mailer that opens one connection for each mail.
type SMTPMailer struct {
	config        config.Config
	host          string
	clientOptions []gomail.Option
}

// NewSMTPMailer returns a mailer for config.SMTPURL. smtps:// uses implicit TLS. smtp:// requires
// STARTTLS, except on loopback.
func NewSMTPMailer(config config.Config) (*SMTPMailer, error) {
	smtpURL, err := url.Parse(config.SMTPURL)
	if err != nil || smtpURL.Hostname() == "" {
		return nil, errors.New("SMTP_URL is not a URL with a host") // err would quote the password.
	}
	port, err := strconv.ParseUint(cmp.Or(smtpURL.Port(), defaultPortByScheme[smtpURL.Scheme]), 10, 16)
	if err != nil {
		return nil, fmt.Errorf("parse port of SMTP_URL: %w", err)
	}

	encryption, authType := gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.SMTPAuthAutoDiscover
	if smtpURL.Scheme == "smtps" {
		encryption = gomail.WithSSL()
	} else if isLoopback(smtpURL.Hostname()) {
		// Without TLS, discovery never chooses PLAIN, the mechanism that local relays offer.
		encryption, authType = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlainNoEnc
	}
	clientOptions := []gomail.Option{gomail.WithPort(int(port)), encryption}
	if username := smtpURL.User.Username(); username != "" {
		password, _ := smtpURL.User.Password()
		clientOptions = append(clientOptions, gomail.WithSMTPAuth(authType), gomail.WithUsername(username), gomail.WithPassword(password))
	}
	return &SMTPMailer{config: config, host: smtpURL.Hostname(), clientOptions: clientOptions}, nil
}

// SendSignInMail implements auth.Mailer.
func (m *SMTPMailer) SendSignInMail(ctx context.Context, mail auth.SignInMail) error {
	err := m.sendMessage(ctx, mail)
	if err == nil {
		return nil
	}
	// SMTP errors quote the recipient, and this error is written to the log and to Redis.
	cause := strings.ReplaceAll(err.Error(), mail.Recipient, "[recipient]")
	if isRecipientRejected(err) {
		return fmt.Errorf("send sign-in mail: %w: %s", auth.ErrRecipientRejected, cause)
	}
	return fmt.Errorf("send sign-in mail: %s", cause)
}

func (m *SMTPMailer) sendMessage(ctx context.Context, mail auth.SignInMail) error {
	message, err := newSignInMessage(m.config, mail)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(m.host, m.clientOptions...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}

func isRecipientRejected(err error) bool {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentFailureCode
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
