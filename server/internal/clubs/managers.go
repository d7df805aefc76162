package clubs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

var errNotManager = apperror.New(api.ErrorCodeForbidden, "Only this club’s managers can do that.")

// CheckManager returns a forbidden error unless the actor manages the club. Being a moderator is
// not enough.
func CheckManager(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) error {
	isManager, err := queries.IsClubManager(ctx, db.IsClubManagerParams{UserID: actor.UserID, ClubID: clubID})
	if err != nil {
		return fmt.Errorf("check whether user %s manages club %s: %w", actor.UserID, clubID, err)
	}
	if !isManager {
		return errNotManager
	}
	return nil
}
