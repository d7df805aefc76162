package main

import (
	"context"
	"fmt"

	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/mail"
)

// newMailer returns a mailer whose links start with apiURL. It uses SMTP if SMTP_URL is set.
func newMailer(settings config.Config, apiURL string) (auth.Mailer, error) {
	if settings.SMTPURL == "" {
		return terminalMailer{apiURL: apiURL}, nil
	}
	settings.PublicURL = apiURL
	return mail.NewSMTPMailer(settings)
}

// terminalMailer prints each mail instead of sending it.
type terminalMailer struct {
	apiURL string
}

func (m terminalMailer) SendSignInMail(_ context.Context, signInMail auth.SignInMail) error {
	_, err := fmt.Printf("\nSign-in mail for %s\n  Code  %s\n  Link  %s\n\n",
		signInMail.Recipient, signInMail.Code, mail.BuildSignInLink(m.apiURL, signInMail.Token))
	return err
}
