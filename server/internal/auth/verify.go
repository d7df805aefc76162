package auth

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

var (
	errWrongCode    = apperror.NewInvalidField("code", "That code isn’t right. Check the e-mail and try again.")
	errUnusableCode = apperror.NewInvalidField("code", "That code no longer works. Ask for a new one.")
	errUnusableLink = apperror.NewInvalidField("token", "That link has expired or was already used. Ask for a new one.")
)

// VerifySignIn consumes the link token or the code of a sign-in mail, and creates the account on
// first use. With input.NewPassword it also sets the password and ends the account's other sessions.
func (s *Service) VerifySignIn(ctx context.Context, input api.VerifyInput) (api.Session, error) {
	var newPasswordHash *string
	if input.NewPassword != nil {
		// Hashing is slow, so it happens before the transaction takes a connection.
		hash, err := s.hasher.hashInSlot(ctx, *input.NewPassword)
		if err != nil {
			return api.Session{}, err
		}
		newPasswordHash = &hash
	}
	if input.Token != "" {
		return s.verifyToken(ctx, strings.TrimSpace(input.Token), newPasswordHash)
	}
	email, err := NormalizeEmail(input.Email)
	if err != nil {
		return api.Session{}, err
	}
	code, err := normalizeCode(input.Code)
	if err != nil {
		return api.Session{}, err
	}
	return s.verifyCode(ctx, email, code, newPasswordHash)
}

func (s *Service) verifyToken(ctx context.Context, token string, newPasswordHash *string) (api.Session, error) {
	var session api.Session
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		email, err := queries.ConsumeSignInToken(ctx, db.ConsumeSignInTokenParams{TokenHash: computeHMAC(s.hashKey, token), Now: s.now()})
		if db.IsNotFound(err) {
			return errUnusableLink
		}
		if err != nil {
			return err
		}
		session, err = s.signInVerifiedAddress(ctx, queries, email, newPasswordHash)
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("verify sign-in token: %w", err)
	}
	return session, nil
}

// verifyCode accepts the code of any usable mail, because after a resend the first may arrive last.
func (s *Service) verifyCode(ctx context.Context, email, code string, newPasswordHash *string) (api.Session, error) {
	now := s.now()
	var session api.Session
	var isMatch bool
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if err := wrongCodeLimit.lockAndCheck(ctx, queries, email, now); err != nil {
			return err
		}
		matches, err := queries.GuessSignInCode(ctx, db.GuessSignInCodeParams{
			Email: email, CodeHash: computeHMAC(s.hashKey, code), MaxWrongGuessCount: maxWrongGuessesPerCode, Now: now,
		})
		if err != nil {
			return err
		}
		if len(matches) == 0 {
			return errUnusableCode
		}
		if isMatch = slices.Contains(matches, true); !isMatch {
			// Returning errWrongCode here would roll the counts back.
			_, err = wrongCodeLimit.recordAttempt(ctx, queries, email, now)
			return err
		}
		session, err = s.signInVerifiedAddress(ctx, queries, email, newPasswordHash)
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("verify sign-in code: %w", err)
	}
	if !isMatch {
		return api.Session{}, errWrongCode
	}
	return session, nil
}

func (s *Service) signInVerifiedAddress(ctx context.Context, queries *db.Queries, email string, newPasswordHash *string) (api.Session, error) {
	user, err := queries.UpsertVerifiedUser(ctx, db.UpsertVerifiedUserParams{Email: email, PasswordHash: newPasswordHash, CreatedAt: s.now()})
	if err != nil {
		return api.Session{}, fmt.Errorf("upsert user: %w", err)
	}
	if newPasswordHash != nil {
		if err := queries.RevokeSessions(ctx, user.ID); err != nil {
			return api.Session{}, fmt.Errorf("revoke sessions of user %s: %w", user.ID, err)
		}
	}
	return s.startSession(ctx, queries, user)
}
