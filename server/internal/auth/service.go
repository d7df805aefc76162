package auth

import (
	"context"
	"fmt"
	"time"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/users"
)

// Service signs users in by mail or password. No result depends on whether an address is
// registered, until the caller has proved that it is theirs.
type Service struct {
	store        *db.Store
	sessions     *Sessions
	mailQueue    MailQueue
	mailer       Mailer
	hashKey      []byte
	hasher       hasher
	supportEmail string
	now          func() time.Time
}

// NewService returns a Service.
func NewService(
	store *db.Store, sessions *Sessions, mailQueue MailQueue, mailer Mailer, config config.Config, bcryptCost int, now func() time.Time,
) *Service {
	return &Service{
		store: store, sessions: sessions, mailQueue: mailQueue, mailer: mailer,
		hashKey: deriveHashKey(config.JWTSecret), hasher: newHasher(bcryptCost), supportEmail: config.SupportEmail, now: now,
	}
}

// startSession signs in a user whose row the transaction of queries has locked.
func (s *Service) startSession(ctx context.Context, queries *db.Queries, user db.User) (api.Session, error) {
	if user.SuspendedAt != nil {
		return api.Session{}, apperror.New(api.ErrorCodeForbidden,
			fmt.Sprintf("This account is suspended. If you think that’s a mistake, write to %s.", s.supportEmail))
	}
	token, err := s.sessions.IssueToken(ctx, queries, user.ID)
	if err != nil {
		return api.Session{}, err
	}
	profile, err := users.LoadUser(ctx, queries, user.ID)
	return api.Session{Token: token, User: profile}, err
}
