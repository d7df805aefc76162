package apitest

import (
	"context"
	"testing"

	"nightpin.app/server/internal/auth"
)

const mailboxCapacity = 100

// Mailbox is an auth.Mailer that keeps what it is given.
type Mailbox struct {
	mails chan auth.SignInMail
	t     testing.TB
}

func newMailbox(t testing.TB) *Mailbox {
	return &Mailbox{mails: make(chan auth.SignInMail, mailboxCapacity), t: t}
}

// SendSignInMail keeps mail.
func (m *Mailbox) SendSignInMail(_ context.Context, mail auth.SignInMail) error {
	m.mails <- mail
	return nil
}

// WaitForMail returns the next mail.
func (m *Mailbox) WaitForMail() auth.SignInMail {
	m.t.Helper()
	return ReceiveValue(m.t, m.mails)
}
