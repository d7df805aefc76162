package auth

import (
	"context"
	"fmt"
	"time"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

// attemptLimit is a limit per e-mail address. PostgreSQL counts it, so it holds across servers.
type attemptLimit struct {
	kind     string
	maxCount int
	window   time.Duration
	message  string
}

var (
	mailLimit = attemptLimit{
		kind: "mail", maxCount: 5, window: time.Hour,
		message: "We’ve already sent you several e-mails. Check your spam, or try again in an hour.",
	}
	wrongCodeLimit = attemptLimit{
		kind: "wrong_code", maxCount: 20, window: 24 * time.Hour,
		message: "That’s too many wrong codes for one day. Tap the link in the e-mail instead.",
	}
	wrongPasswordLimit = attemptLimit{
		kind: "wrong_password", maxCount: 10, window: 15 * time.Minute,
		message: "That’s too many wrong passwords. Try again in 15 minutes, or sign in with an e-mail link.",
	}
)

// lockAndCheck returns a rate-limit error if email has no attempt left. It locks email until the
// transaction ends, so concurrent requests cannot share the last attempt.
func (l attemptLimit) lockAndCheck(ctx context.Context, queries *db.Queries, email string, now time.Time) error {
	if err := queries.LockEmailAddress(ctx, email); err != nil {
		return fmt.Errorf("lock e-mail address: %w", err)
	}
	attemptCount, err := queries.CountSignInAttempts(ctx, db.CountSignInAttemptsParams{
		Email: email, Kind: l.kind, WindowStart: now.Add(-l.window),
	})
	if err != nil {
		return fmt.Errorf("count %s attempts: %w", l.kind, err)
	}
	if attemptCount >= l.maxCount {
		return apperror.New(api.ErrorCodeRateLimited, l.message)
	}
	return nil
}

// recordAttempt counts one attempt of email, and returns its id.
func (l attemptLimit) recordAttempt(ctx context.Context, queries *db.Queries, email string, now time.Time) (int64, error) {
	attemptID, err := queries.InsertSignInAttempt(ctx, db.InsertSignInAttemptParams{Email: email, Kind: l.kind, CreatedAt: now})
	if err != nil {
		return 0, fmt.Errorf("record %s attempt: %w", l.kind, err)
	}
	return attemptID, nil
}
