package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/decisions"
	"nightpin.app/server/internal/paging"
	"nightpin.app/server/internal/users"
)

var (
	errUserIsModerator  = apperror.New(api.ErrorCodeForbidden, "A moderator can’t be suspended.")
	errAlreadySuspended = apperror.New(api.ErrorCodeConflict, "This member is already suspended.")
	errNotSuspended     = apperror.New(api.ErrorCodeConflict, "This member isn’t suspended.")
)

// SuspendUser ends the user's sessions and refuses new ones. It refuses to suspend a moderator.
func (s *Service) SuspendUser(ctx context.Context, moderator access.Actor, userID uuid.UUID, reason string) error {
	reason, err := decisions.CleanReason(reason)
	if err != nil {
		return err
	}
	decision := decisions.Decision{
		ModeratorID: moderator.UserID, Action: decisions.SuspendUser, TargetID: userID, Note: reason, CreatedAt: s.now(),
	}
	return s.decideUser(ctx, decision, func(queries *db.Queries, user db.User) error {
		if user.IsModerator {
			return errUserIsModerator
		}
		if user.SuspendedAt != nil {
			return errAlreadySuspended
		}
		return queries.SuspendUser(ctx, db.SuspendUserParams{ID: userID, SuspendedAt: decision.CreatedAt})
	})
}

// ReinstateUser lets a suspended user sign in again.
func (s *Service) ReinstateUser(ctx context.Context, moderator access.Actor, userID uuid.UUID) error {
	decision := decisions.Decision{ModeratorID: moderator.UserID, Action: decisions.ReinstateUser, TargetID: userID, CreatedAt: s.now()}
	return s.decideUser(ctx, decision, func(queries *db.Queries, user db.User) error {
		if user.SuspendedAt == nil {
			return errNotSuspended
		}
		return queries.ReinstateUser(ctx, userID)
	})
}

// ListSuspendedUsers returns a page of the suspended users, latest first.
func (s *Service) ListSuspendedUsers(ctx context.Context, cursor *string) (api.PublicUserList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.PublicUserList{}, err
	}
	rows, err := s.store.ListSuspendedUsers(ctx, db.ListSuspendedUsersParams{CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit})
	if err != nil {
		return api.PublicUserList{}, fmt.Errorf("list suspended users: %w", err)
	}
	page, nextCursor := paging.CutPage(rows, func(user db.User) paging.Key { return paging.Key{Time: *user.SuspendedAt, ID: user.ID} })
	return api.PublicUserList{Items: users.NewPublicUsers(ctx, page), NextCursor: nextCursor}, nil
}

// decideUser locks the user whom decision names, runs apply, and records decision.
func (s *Service) decideUser(ctx context.Context, decision decisions.Decision, apply func(*db.Queries, db.User) error) error {
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		user, err := queries.LockUser(ctx, decision.TargetID)
		if db.IsNotFound(err) {
			return users.ErrNotFound
		}
		if err != nil {
			return err
		}
		if err := apply(queries, user); err != nil {
			return err
		}
		return decisions.Record(ctx, queries, decision)
	})
	if err != nil {
		return fmt.Errorf("apply %s to user %s: %w", decision.Action, decision.TargetID, err)
	}
	return nil
}
