package auth

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

// maxPasswordBytes is bcrypt's limit. Its comparison ignores any further bytes.
const maxPasswordBytes = 72

var errWrongCredentials = apperror.New(api.ErrorCodeWrongCredentials, "That e-mail address or password isn’t right.")

// HashPassword returns the bcrypt hash of password at bcryptCost, or a validation error for
// newPassword if it is too long.
func HashPassword(password string, bcryptCost int) (string, error) {
	encodedPassword := encodePassword(password)
	if len(encodedPassword) > maxPasswordBytes {
		return "", apperror.NewInvalidField("newPassword", "That password is too long. Try a shorter one.")
	}
	hash, err := bcrypt.GenerateFromPassword(encodedPassword, bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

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
	isMatch, now := matchPassword(passwordHash, input.Password, s.bcryptCost), s.now()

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

// matchPassword takes equally long whether or not hash is nil.
func matchPassword(hash *string, password string, bcryptCost int) bool {
	encodedPassword := encodePassword(password)
	if len(encodedPassword) > maxPasswordBytes {
		return false
	}
	if hash == nil {
		_, _ = HashPassword(password, bcryptCost) // Hashing costs as much as comparing.
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), encodedPassword) == nil
}

// encodePassword normalises password, because keyboards encode an accented letter in two ways.
func encodePassword(password string) []byte {
	return norm.NFC.Bytes([]byte(password))
}
