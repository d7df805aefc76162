package claims

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/decisions"
	"nightpin.app/server/internal/users"
)

var errNoLongerManager = apperror.New(api.ErrorCodeConflict, "This member doesn’t manage the club any more.")

// ListManagedClubs returns the clubs that the actor manages, by name.
func (s *Service) ListManagedClubs(ctx context.Context, actor access.Actor) (api.ClubList, error) {
	clubIDs, err := s.store.ListManagedClubIDs(ctx, actor.UserID)
	if err != nil {
		return api.ClubList{}, fmt.Errorf("list clubs managed by user %s: %w", actor.UserID, err)
	}
	summaries, err := clubs.ListSummaries(ctx, s.store.Queries, actor, s.now(), clubIDs)
	return api.ClubList{Items: summaries}, err
}

// ListClubManagers returns the club's managers, in the order in which they were approved.
func (s *Service) ListClubManagers(ctx context.Context, moderator access.Actor, clubID uuid.UUID) (api.PublicUserList, error) {
	if _, err := clubs.GetVisibleClub(ctx, s.store.Queries, moderator, clubID); err != nil {
		return api.PublicUserList{}, err
	}
	managersByClubID, err := s.loadManagersByClubID(ctx, []uuid.UUID{clubID})
	return api.PublicUserList{Items: lo.CoalesceSliceOrEmpty(managersByClubID[clubID])}, err
}

func (s *Service) loadManagersByClubID(ctx context.Context, clubIDs []uuid.UUID) (map[uuid.UUID][]api.PublicUser, error) {
	rows, err := s.store.ListClubManagers(ctx, clubIDs)
	if err != nil {
		return nil, fmt.Errorf("list managers of %d clubs: %w", len(clubIDs), err)
	}
	return lo.GroupByMap(rows, func(row db.ListClubManagersRow) (uuid.UUID, api.PublicUser) {
		return row.ClubID, users.NewPublicUser(ctx, row.User)
	}), nil
}

// RemoveClubManager ends the user's management of the club. The events that they created stay.
func (s *Service) RemoveClubManager(ctx context.Context, moderator access.Actor, clubID, userID uuid.UUID) error {
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if _, err := clubs.LockVisibleClub(ctx, queries, moderator, clubID); err != nil {
			return err
		}
		deletedRowCount, err := queries.DeleteClubManager(ctx, db.DeleteClubManagerParams{UserID: userID, ClubID: clubID})
		if err != nil {
			return err
		}
		if deletedRowCount == 0 {
			return errNoLongerManager
		}
		return decisions.Record(ctx, queries, decisions.Decision{
			ModeratorID: moderator.UserID, Action: decisions.RemoveManager, TargetID: userID,
			Note: "club " + clubID.String(), CreatedAt: s.now(),
		})
	})
	if err != nil {
		return fmt.Errorf("remove manager %s of club %s: %w", userID, clubID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
	return nil
}
