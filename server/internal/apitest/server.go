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
	"golang.org/x/crypto/bcrypt"

	"nightpin.app/server/internal/apitest/redistest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/httpapi"
	"nightpin.app/server/internal/media"
)

// SupportEmail is the SUPPORT_EMAIL of a test server.
const SupportEmail = "support@nightpin.example"

// Server is a running server with its own database and media directory.
type Server struct {
	URL         string
	Application *app.App
	Config      config.Config
	Store       *db.Store
	Bucket      *blob.Bucket
	Services    httpapi.Services
	Clock       *Clock
	Updates     *UpdateRecorder
	// Mailbox receives mail only after StartWorkers.
	Mailbox *Mailbox

	dependencies app.Dependencies
	t            testing.TB
}

// NewServer starts a server whose clock stands at dbtest.StartTime. Each override can replace
// dependencies or settings.
func NewServer(t testing.TB, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	cities, err := geocoder.Load()
	require.NoError(t, err)
	bucketURL := "file://" + t.TempDir()
	bucket, err := media.OpenBucket(t.Context(), bucketURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = bucket.Close() })

	clock, updates, mailbox := &Clock{now: dbtest.StartTime}, &UpdateRecorder{}, newMailbox(t)
	redisServer := redistest.NewServer(t)
	dependencies := app.Dependencies{
		Config: config.Config{
			RedisURL: redisServer.URL, RedisNamespace: redisServer.Namespace, MediaBucketURL: bucketURL,
			JWTSecret: "a-test-secret-of-at-least-32-bytes", SupportEmail: SupportEmail, RequestsPerMinute: 1_000_000,
		},
		Redis:     redisServer.Client,
		Mailer:    mailbox,
		Store:     dbtest.NewStore(t),
		Bucket:    bucket,
		Cities:    cities,
		Publisher: updates,
		Logger:    slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:       clock.Now,
		// At the default cost, concurrent sign-ins exceed the request timeout under the race detector.
		BcryptCost: bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	server := &Server{
		Config: dependencies.Config, Store: dependencies.Store, Bucket: dependencies.Bucket,
		Clock: clock, Updates: updates, Mailbox: mailbox, dependencies: dependencies, t: t,
	}
	server.startApplication()
	return server
}

// StartPeer starts a second server on the same database, Redis, media directory and clock.
func (s *Server) StartPeer() *Server {
	s.t.Helper()
	peer := *s
	peer.startApplication()
	return &peer
}

// StartWorkers runs the job worker and the live-update relay until the test ends.
func (s *Server) StartWorkers() *Server {
	workerErrors := make(chan error, 1)
	go func() { workerErrors <- s.Application.RunWorkers(s.t.Context()) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-workerErrors) })
	return s
}

func (s *Server) startApplication() {
	s.t.Helper()
	application, err := app.New(s.dependencies)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(application.Handler)
	s.t.Cleanup(httpServer.Close)
	s.URL, s.Application, s.Services = httpServer.URL, application, application.Services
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
