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

// ErrNotFound also answers a club that the caller may not see.
var ErrNotFound = apperror.New(api.ErrorCodeNotFound, "We couldn’t find that club.")

// IsPublic reports whether everyone can see a club with status.
func IsPublic(status api.ClubStatus) bool {
	return status == api.ClubStatusApproved || status == api.ClubStatusClosed
}

// GetVisibleClub returns the club, or ErrNotFound. Only its creator and moderators can see a
// pending or rejected club.
func GetVisibleClub(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) (db.Club, error) {
	return loadVisibleClub(ctx, queries.GetClub, actor, clubID)
}

type clubQuery func(ctx context.Context, clubID uuid.UUID) (db.Club, error)

func loadVisibleClub(ctx context.Context, runQuery clubQuery, actor access.Actor, clubID uuid.UUID) (db.Club, error) {
	club, err := runQuery(ctx, clubID)
	if db.IsNotFound(err) {
		return db.Club{}, ErrNotFound
	}
	if err != nil {
		return db.Club{}, fmt.Errorf("load club %s: %w", clubID, err)
	}
	if !canSeeClub(actor, club.Status, club.CreatedBy) {
		return db.Club{}, ErrNotFound
	}
	return club, nil
}

func canSeeClub(actor access.Actor, status api.ClubStatus, creatorID *uuid.UUID) bool {
	isCreator := creatorID != nil && *creatorID == actor.UserID
	return IsPublic(status) || isCreator || actor.IsModerator
}
