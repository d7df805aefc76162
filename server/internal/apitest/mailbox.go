package apitest

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/auth"
)

const (
	// WaitTimeout bounds a wait for background work. Only a failing test waits that long.
	WaitTimeout = 30 * time.Second
	// PollInterval is the time between two checks during such a wait.
	PollInterval = 20 * time.Millisecond

	mailboxCapacity = 100
)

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
	require.Eventually(m.t, func() bool { return len(m.mails) > 0 }, WaitTimeout, PollInterval, "no mail was sent")
	return <-m.mails
}
