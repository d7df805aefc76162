package clubs

import (
	"context"

	"github.com/google/uuid"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/users"
)

// LockForRemoval begins a write that removes something of the actor's from a club. Unlike
// LockForContribution, it accepts a closed club.
func LockForRemoval(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) error {
	if _, err := users.LockUser(ctx, queries, actor.UserID); err != nil {
		return err
	}
	_, err := LockVisibleClub(ctx, queries, actor, clubID)
	return err
}
