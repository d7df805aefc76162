package ratings

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/points"
)

// RefreshVisibility hides, restores or removes a rating according to its reports, and does nothing
// if it has been deleted. The caller has locked its author and its club.
func RefreshVisibility(ctx context.Context, queries *db.Queries, ratingID uuid.UUID) (isHidden bool, err error) {
	previous, err := queries.GetRating(ctx, ratingID)
	if db.IsNotFound(err) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("load rating %s: %w", ratingID, err)
	}
	current, err := queries.RefreshRatingVisibility(ctx, ratingID)
	if err != nil {
		return false, fmt.Errorf("refresh visibility of rating %s: %w", ratingID, err)
	}
	if current.IsRemoved {
		if err := points.RevokePoints(ctx, queries, ratingID); err != nil {
			return false, err
		}
	}
	return current.Hidden, updateAggregates(ctx, queries, current.ClubID, previous, current)
}
