package auth

import "context"

// SignInMail is the content of one sign-in mail.
type SignInMail struct {
	Recipient string
	// Code is typed into the app, and Token is the secret of the link. Using one consumes both.
	Code, Token string
}

// Mailer delivers sign-in mail.
type Mailer interface {
	SendSignInMail(ctx context.Context, mail SignInMail) error
}
