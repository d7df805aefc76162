package points

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
)

// What each action earns. A rule without a DailyLimit earns once for each club.
var (
	RateRule      = api.ActionRule{Action: api.PointActionRate, Points: 10}
	PhotoRule     = api.ActionRule{Action: api.PointActionPhoto, Points: 5, DailyLimit: new(3)}
	FollowRule    = api.ActionRule{Action: api.PointActionFollow, Points: 2}
	RecommendRule = api.ActionRule{Action: api.PointActionRecommend, Points: 5, DailyLimit: new(1)}
)

// Contribution is something that a user did for a club.
type Contribution struct {
	Rule   api.ActionRule
	UserID uuid.UUID
	Club   db.Club
	// SourceID is the rating or photo, for RevokePoints.
	SourceID  *uuid.UUID
	CreatedAt time.Time
}

// AwardPoints writes the ledger entry, adds it to the user's total and returns its points. It returns
// 0 once the rule's limit is reached; a day is a date in the club's time zone. The caller has locked
// the user.
func AwardPoints(ctx context.Context, queries *db.Queries, contribution Contribution) (int, error) {
	location, err := geo.LoadTimeZone(contribution.Club.TimeZone)
	if err != nil {
		return 0, err
	}
	rule := contribution.Rule
	insertedRowCount, err := queries.InsertPointEntry(ctx, db.InsertPointEntryParams{
		UserID:     contribution.UserID,
		ClubID:     contribution.Club.ID,
		Action:     rule.Action,
		Points:     rule.Points,
		DailyLimit: rule.DailyLimit,
		SourceID:   contribution.SourceID,
		ClubDate:   contribution.CreatedAt.In(location),
		CreatedAt:  contribution.CreatedAt,
	})
	if err != nil {
		return 0, fmt.Errorf("award %s points to user %s: %w", rule.Action, contribution.UserID, err)
	}
	if insertedRowCount == 0 {
		return 0, nil
	}
	return rule.Points, nil
}

// RevokePoints deletes the entry that a rating or photo earned, if any, and subtracts it from its
// author's total. The caller has locked the author.
func RevokePoints(ctx context.Context, queries *db.Queries, sourceID uuid.UUID) error {
	if err := queries.DeletePointEntry(ctx, sourceID); err != nil {
		return fmt.Errorf("revoke points of source %s: %w", sourceID, err)
	}
	return nil
}
