// Package auth signs users in, and resolves their session tokens.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

const (
	sessionLifetime = 180 * 24 * time.Hour
	tokenIssuer     = "nightpin"
	tokenAudience   = "nightpin-app"
)

// Sessions issues JWTs that each name a row of the sessions table.
type Sessions struct {
	store  *db.Store
	secret []byte
	now    func() time.Time
}

// NewSessions returns Sessions that sign tokens with secret.
func NewSessions(store *db.Store, secret string, now func() time.Time) *Sessions {
	return &Sessions{store: store, secret: []byte(secret), now: now}
}

// IssueToken creates a session of the user through queries, and returns its token.
func (s *Sessions) IssueToken(ctx context.Context, queries *db.Queries, userID uuid.UUID) (string, error) {
	now := s.now()
	expiresAt := now.Add(sessionLifetime)
	sessionID, err := queries.InsertSession(ctx, db.InsertSessionParams{UserID: userID, CreatedAt: now, ExpiresAt: expiresAt})
	if err != nil {
		return "", fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign token of session %s: %w", sessionID, err)
	}
	return token, nil
}

// ResolveToken returns the actor that token belongs to. It returns apperror.ErrUnauthenticated if
// the token is invalid or expired, the session has ended, or the user is suspended.
func (s *Sessions) ResolveToken(ctx context.Context, token string) (access.Actor, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	user, err := s.store.GetSessionUser(ctx, sessionID)
	if db.IsNotFound(err) {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	return access.Actor{UserID: user.ID, SessionID: sessionID, IsModerator: user.IsModerator}, nil
}

// SignOut ends the actor's session. Their other sessions continue.
func (s *Sessions) SignOut(ctx context.Context, actor access.Actor) error {
	if err := s.store.DeleteSession(ctx, actor.SessionID); err != nil {
		return fmt.Errorf("delete session %s: %w", actor.SessionID, err)
	}
	return nil
}

func (s *Sessions) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
