package clublists

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/paging"
	"nightpin.app/server/internal/points"
)

// AddFollow makes the actor follow an approved club. It is idempotent, and only the first follow of
// a club earns points.
func (s *Service) AddFollow(ctx context.Context, actor access.Actor, clubID uuid.UUID) (api.PointsResult, error) {
	var result api.PointsResult
	err := s.changeList(ctx, clubID, func(queries *db.Queries) (int64, error) {
		club, err := clubs.LockForContribution(ctx, queries, actor, clubID)
		if err != nil {
			return 0, err
		}
		now := s.now()
		result.PointsAwarded, err = points.AwardPoints(ctx, queries, points.Contribution{
			Rule: points.FollowRule, UserID: actor.UserID, Club: club, CreatedAt: now,
		})
		if err != nil {
			return 0, err
		}
		return queries.InsertFollow(ctx, db.InsertFollowParams{UserID: actor.UserID, ClubID: clubID, CreatedAt: now})
	})
	return result, err
}

// RemoveFollow makes the actor stop following a club. It is idempotent, and keeps the points.
func (s *Service) RemoveFollow(ctx context.Context, actor access.Actor, clubID uuid.UUID) error {
	return s.changeList(ctx, clubID, func(queries *db.Queries) (int64, error) {
		if err := clubs.LockForRemoval(ctx, queries, actor, clubID); err != nil {
			return 0, err
		}
		return queries.DeleteFollow(ctx, db.DeleteFollowParams{UserID: actor.UserID, ClubID: clubID})
	})
}

// ListFollows returns a page of the clubs that the actor follows, latest first.
func (s *Service) ListFollows(ctx context.Context, actor access.Actor, cursor *string) (api.ClubList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.ClubList{}, err
	}
	rows, err := s.store.ListFollows(ctx, db.ListFollowsParams{
		UserID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.ClubList{}, fmt.Errorf("list follows of user %s: %w", actor.UserID, err)
	}
	keys := lo.Map(rows, func(row db.Follow, _ int) paging.Key { return paging.Key{Time: row.CreatedAt, ID: row.ClubID} })
	return s.loadPage(ctx, actor, keys)
}
