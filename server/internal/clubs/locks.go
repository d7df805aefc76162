package clubs

import (
	"context"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/users"
)

var (
	errNotApproved = apperror.New(api.ErrorCodeForbidden, "This club hasn’t been approved.")
	errClosed      = apperror.New(api.ErrorCodeForbidden, "This club has closed permanently.")
)

// LockVisibleClub is GetVisibleClub, and locks the row until the transaction ends.
func LockVisibleClub(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) (db.Club, error) {
	return loadVisibleClub(ctx, queries.LockClub, actor, clubID)
}

// LockForContribution begins a write that adds something of the actor's to a club, such as a
// rating or a follow. It locks the user, then the club, and refuses a club that is not approved.
func LockForContribution(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) (db.Club, error) {
	if _, err := users.LockUser(ctx, queries, actor.UserID); err != nil {
		return db.Club{}, err
	}
	club, err := LockVisibleClub(ctx, queries, actor, clubID)
	if err != nil {
		return db.Club{}, err
	}
	switch club.Status {
	case api.ClubStatusApproved:
		return club, nil
	case api.ClubStatusClosed:
		return db.Club{}, errClosed
	default:
		return db.Club{}, errNotApproved
	}
}

// LockForRemoval begins a write that removes something of the actor's from a club. Unlike
// LockForContribution, it accepts a closed club.
func LockForRemoval(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) error {
	if _, err := users.LockUser(ctx, queries, actor.UserID); err != nil {
		return err
	}
	_, err := LockVisibleClub(ctx, queries, actor, clubID)
	return err
}
