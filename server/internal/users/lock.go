package users

import (
	"context"
	"fmt"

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
