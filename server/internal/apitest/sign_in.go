package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/db/dbtest"
)

// RequestSignInMail calls POST /auth/magic as a guest.
func (s *Server) RequestSignInMail(email string) *Response {
	s.t.Helper()
	return s.NewGuest().Post("/auth/magic", api.SignInMailInput{Email: email})
}

// ReceiveSignInMail requests a mail and waits for it. The server's workers must be running.
func (s *Server) ReceiveSignInMail(email string) auth.SignInMail {
	s.t.Helper()
	s.RequestSignInMail(email).RequireStatus(http.StatusAccepted)
	return s.Mailbox.WaitForMail()
}

// VerifySignIn calls POST /auth/verify as a guest.
func (s *Server) VerifySignIn(input api.VerifyInput) *Response {
	s.t.Helper()
	return s.NewGuest().Post("/auth/verify", input)
}

// SignInWithPassword calls POST /auth/password as a guest.
func (s *Server) SignInWithPassword(email, password string) *Response {
	s.t.Helper()
	return s.NewGuest().Post("/auth/password", api.PasswordInput{Email: email, Password: password})
}

// CreateUserWithPassword creates a member who has a password, and returns a client with their session.
func (s *Server) CreateUserWithPassword(email, password string) *Client {
	s.t.Helper()
	member := s.SignInAs(dbtest.User{Email: email})
	passwordHash, err := auth.HashPassword(password, s.dependencies.BcryptCost)
	require.NoError(s.t, err)
	dbtest.Execute(s.t, s.Store, `UPDATE users SET password_hash = $1 WHERE id = $2`, passwordHash, member.UserID)
	return member
}

// NewClient returns a client that sends token.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, baseURL: s.URL, t: s.t}
}
