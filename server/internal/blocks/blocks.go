package blocks

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/paging"
	"nightpin.app/server/internal/users"
)

var errSelfBlock = apperror.NewInvalidField("userId", "You can’t block yourself.")

// AddBlock hides another user's ratings and photos from the actor. It is idempotent.
func (s *Service) AddBlock(ctx context.Context, actor access.Actor, userID uuid.UUID) error {
	if userID == actor.UserID {
		return errSelfBlock
	}
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		userExists, err := users.LockUserPair(ctx, queries, actor.UserID, userID)
		if err != nil {
			return err
		}
		if !userExists {
			return users.ErrNotFound
		}
		return queries.InsertBlock(ctx, db.InsertBlockParams{BlockerID: actor.UserID, BlockedID: userID, CreatedAt: s.now()})
	})
	if err != nil {
		return fmt.Errorf("block user %s: %w", userID, err)
	}
	return nil
}

// RemoveBlock reverses AddBlock. It is idempotent.
func (s *Service) RemoveBlock(ctx context.Context, actor access.Actor, userID uuid.UUID) error {
	if err := s.store.DeleteBlock(ctx, db.DeleteBlockParams{BlockerID: actor.UserID, BlockedID: userID}); err != nil {
		return fmt.Errorf("unblock user %s: %w", userID, err)
	}
	return nil
}

// ListBlocks returns a page of the users whom the actor blocked, latest first.
func (s *Service) ListBlocks(ctx context.Context, actor access.Actor, cursor *string) (api.PublicUserList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.PublicUserList{}, err
	}
	rows, err := s.store.ListBlockedUsers(ctx, db.ListBlockedUsersParams{
		BlockerID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.PublicUserList{}, fmt.Errorf("list blocks of user %s: %w", actor.UserID, err)
	}
	page, nextCursor := paging.CutPage(rows, func(row db.ListBlockedUsersRow) paging.Key {
		return paging.Key{Time: row.BlockedAt, ID: row.User.ID}
	})
	items := lo.Map(page, func(row db.ListBlockedUsersRow, _ int) api.PublicUser { return users.NewPublicUser(ctx, row.User) })
	return api.PublicUserList{Items: items, NextCursor: nextCursor}, nil
}
