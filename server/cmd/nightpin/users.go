package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/db"
)

// findUserID returns the id of the user whose address is the EMAIL argument of a command.
func findUserID(ctx context.Context, store *db.Store, typedEmail string) (uuid.UUID, error) {
	email, err := auth.NormalizeEmail(typedEmail)
	if err != nil {
		return uuid.Nil, fmt.Errorf("EMAIL %q is not an e-mail address", typedEmail)
	}
	userID, err := store.GetUserIDByEmail(ctx, email)
	if db.IsNotFound(err) {
		return uuid.Nil, fmt.Errorf("no user has the address %s; an account exists from its first sign-in", email)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find user %s: %w", email, err)
	}
	return userID, nil
}
