package points

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/levels"
	"nightpin.app/server/internal/paging"
)

// GetPointRules returns what each action earns and where each level starts.
func (s *Service) GetPointRules() api.PointRules {
	return api.PointRules{Actions: []api.ActionRule{RateRule, PhotoRule, FollowRule, RecommendRule}, Levels: levels.Rules}
}

// RecommendClub awards the points for sharing an approved club.
func (s *Service) RecommendClub(ctx context.Context, actor access.Actor, clubID uuid.UUID) (api.PointsResult, error) {
	var result api.PointsResult
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		club, err := clubs.LockForContribution(ctx, queries, actor, clubID)
		if err != nil {
			return err
		}
		result.PointsAwarded, err = AwardPoints(ctx, queries, Contribution{
			Rule: RecommendRule, UserID: actor.UserID, Club: club, CreatedAt: s.now(),
		})
		return err
	})
	if err != nil {
		return api.PointsResult{}, fmt.Errorf("recommend club %s: %w", clubID, err)
	}
	return result, nil
}

// ListPointEntries returns a page of the actor's ledger, newest first.
func (s *Service) ListPointEntries(ctx context.Context, actor access.Actor, cursor *string) (api.PointEntryList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.PointEntryList{}, err
	}
	rows, err := s.store.ListPointEntries(ctx, db.ListPointEntriesParams{
		UserID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.PointEntryList{}, fmt.Errorf("list point entries of user %s: %w", actor.UserID, err)
	}
	entries, nextCursor := paging.CutPage(lo.Map(rows, newPointEntry), func(entry api.PointEntry) paging.Key {
		return paging.Key{Time: entry.CreatedAt, ID: entry.ID}
	})
	return api.PointEntryList{Items: entries, NextCursor: nextCursor}, nil
}

func newPointEntry(row db.ListPointEntriesRow, _ int) api.PointEntry {
	return api.PointEntry{
		ID: row.ID, Action: row.Action, ClubID: row.ClubID, ClubName: row.ClubName, Points: row.Points, CreatedAt: row.CreatedAt,
	}
}
