// Package apitest runs the whole server for a test, and calls it over HTTP. Every response is
// checked against openapi.yaml.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/httpapi"
	"nightpin.app/server/internal/media"
)

// Server is a running server with its own database and media directory.
type Server struct {
	URL      string
	Store    *db.Store
	Bucket   *blob.Bucket
	Services httpapi.Services
	Clock    *Clock
	Updates  *UpdateRecorder

	t testing.TB
}

// NewServer starts a server whose clock stands at dbtest.StartTime. Each override can replace
// dependencies or settings.
func NewServer(t testing.TB, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	cities, err := geocoder.Load()
	require.NoError(t, err)
	bucket, err := media.OpenBucket(t.Context(), "file://"+t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { _ = bucket.Close() })

	clock, updates := &Clock{now: dbtest.StartTime}, &UpdateRecorder{}
	dependencies := app.Dependencies{
		Config:    config.Config{JWTSecret: "a-test-secret-of-at-least-32-bytes", RequestsPerMinute: 1_000_000},
		Store:     dbtest.NewStore(t),
		Bucket:    bucket,
		Cities:    cities,
		Publisher: updates,
		Logger:    slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:       clock.Now,
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	application, err := app.New(dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(application.Handler)
	t.Cleanup(httpServer.Close)

	return &Server{
		URL: httpServer.URL, Store: dependencies.Store, Bucket: dependencies.Bucket,
		Services: application.Services, Clock: clock, Updates: updates, t: t,
	}
}

// CreateClub inserts club and returns its id.
func (s *Server) CreateClub(club dbtest.Club) uuid.UUID {
	s.t.Helper()
	return dbtest.CreateClub(s.t, s.Store, club)
}

// NewGuest returns a client without a session.
func (s *Server) NewGuest() *Client {
	return &Client{baseURL: s.URL, t: s.t}
}

// SignInAs creates user and returns a client with their session.
func (s *Server) SignInAs(user dbtest.User) *Client {
	s.t.Helper()
	userID := dbtest.CreateUser(s.t, s.Store, user)
	token, err := s.Services.Sessions.IssueToken(s.t.Context(), s.Store.Queries, userID)
	require.NoError(s.t, err)
	return &Client{UserID: userID, Token: token, baseURL: s.URL, t: s.t}
}

// SignInAsMember returns the client of a new member.
func (s *Server) SignInAsMember() *Client {
	s.t.Helper()
	return s.SignInAs(dbtest.User{})
}

// SignInAsModerator returns the client of a new moderator.
func (s *Server) SignInAsModerator() *Client {
	s.t.Helper()
	return s.SignInAs(dbtest.User{IsModerator: true})
}

// SignInAsManager returns the client of a new manager of the club.
func (s *Server) SignInAsManager(clubID uuid.UUID) *Client {
	s.t.Helper()
	manager := s.SignInAsMember()
	dbtest.Execute(s.t, s.Store, `INSERT INTO club_managers (user_id, club_id, created_at) VALUES ($1, $2, $3)`,
		manager.UserID, clubID, s.Clock.Now())
	return manager
}
