package auth

import (
	"context"
	"fmt"
)

// DeleteExpiredRecords deletes expired sessions and sign-in codes, and the attempts that no limit
// counts any more. It returns the number of deleted rows.
func (s *Service) DeleteExpiredRecords(ctx context.Context) (int, error) {
	now := s.now()
	sessionCount, err := s.store.DeleteExpiredSessions(ctx, now)
	if err != nil {
		return 0, fmt.Errorf("delete expired sessions: %w", err)
	}
	codeCount, err := s.store.DeleteExpiredSignInCodes(ctx, now)
	if err != nil {
		return 0, fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	longestWindow := max(mailLimit.window, wrongCodeLimit.window, wrongPasswordLimit.window)
	attemptCount, err := s.store.DeleteOldSignInAttempts(ctx, now.Add(-longestWindow))
	if err != nil {
		return 0, fmt.Errorf("delete old sign-in attempts: %w", err)
	}
	return int(sessionCount + codeCount + attemptCount), nil
}
