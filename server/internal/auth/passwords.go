package auth

import (
	"context"
	"fmt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

var errWrongCredentials = apperror.New(api.ErrorCodeWrongCredentials, "That e-mail address or password isn’t right.")

// SignInWithPassword returns the same error for an unknown address, an account without a password
// and a wrong password.
func (s *Service) SignInWithPassword(ctx context.Context, input api.PasswordInput) (api.Session, error) {
	email, err := NormalizeEmail(input.Email)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.store.GetPasswordHash(ctx, email)
	if err != nil && !db.IsNotFound(err) {
		return api.Session{}, fmt.Errorf("load password hash: %w", err)
	}
	// The slow comparison holds no connection. Its result is used only after the limit has been checked.
	isMatch, err := s.hasher.matchInSlot(ctx, passwordHash, input.Password)
	if err != nil {
		return api.Session{}, err
	}
	now := s.now()

	var session api.Session
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if err := wrongPasswordLimit.lockAndCheck(ctx, queries, email, now); err != nil {
			return err
		}
		if !isMatch {
			// Returning errWrongCredentials here would roll the count back.
			_, err := wrongPasswordLimit.recordAttempt(ctx, queries, email, now)
			return err
		}
		user, err := queries.LockUserByCredentials(ctx, db.LockUserByCredentialsParams{Email: email, PasswordHash: passwordHash})
		if db.IsNotFound(err) {
			return errWrongCredentials // The password was changed during the comparison.
		}
		if err != nil {
			return err
		}
		session, err = s.startSession(ctx, queries, user)
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("sign in with password: %w", err)
	}
	if !isMatch {
		return api.Session{}, errWrongCredentials
	}
	return session, nil
}
