package users

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

// LockUser locks the caller's row until the transaction ends, which serialises that user's writes.
// It returns apperror.ErrUnauthenticated if the account was deleted during the request.
func LockUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) (db.User, error) {
	user, err := queries.LockUser(ctx, userID)
	if db.IsNotFound(err) {
		return db.User{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return db.User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}

// LockUserPair is LockUser for a write that also concerns another user. It locks both in the order
// of their ids, so that two users who act on each other cannot deadlock.
func LockUserPair(ctx context.Context, queries *db.Queries, callerID, otherID uuid.UUID) (otherExists bool, err error) {
	lockedIDs, err := queries.LockUsersInOrder(ctx, []uuid.UUID{callerID, otherID})
	if err != nil {
		return false, fmt.Errorf("lock users %s and %s: %w", callerID, otherID, err)
	}
	if !slices.Contains(lockedIDs, callerID) {
		return false, apperror.ErrUnauthenticated
	}
	return slices.Contains(lockedIDs, otherID), nil
}
