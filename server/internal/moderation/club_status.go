package moderation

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
)

// transition is a change of a club's status.
type transition struct {
	from, to api.ClubStatus
	// conflictError answers a club whose status is not from.
	conflictError error
}

var (
	errNotListed = apperror.New(api.ErrorCodeConflict, "This club isn’t listed, so it can’t be closed.")
	errNotClosed = apperror.New(api.ErrorCodeConflict, "This club isn’t marked as closed.")
)

var transitionsByAction = map[decisions.Action]transition{
	decisions.ApproveClub: {api.ClubStatusPending, api.ClubStatusApproved, decisions.ErrAlreadyDecided},
	decisions.RejectClub:  {api.ClubStatusPending, api.ClubStatusRejected, decisions.ErrAlreadyDecided},
	decisions.CloseClub:   {api.ClubStatusApproved, api.ClubStatusClosed, errNotListed},
	decisions.ReopenClub:  {api.ClubStatusClosed, api.ClubStatusApproved, errNotClosed},
}

// ApproveClub makes a pending club public.
func (s *Service) ApproveClub(ctx context.Context, moderator access.Actor, clubID uuid.UUID) error {
	return s.decideClub(ctx, moderator, decisions.ApproveClub, clubID, "")
}

// RejectClub rejects a pending club. Its creator sees reason.
func (s *Service) RejectClub(ctx context.Context, moderator access.Actor, clubID uuid.UUID, reason string) error {
	reason, err := decisions.CleanReason(reason)
	if err != nil {
		return err
	}
	return s.decideClub(ctx, moderator, decisions.RejectClub, clubID, reason)
}

// CloseClub marks an approved club as permanently closed.
func (s *Service) CloseClub(ctx context.Context, moderator access.Actor, clubID uuid.UUID) error {
	return s.decideClub(ctx, moderator, decisions.CloseClub, clubID, "")
}

// ReopenClub reverses CloseClub.
func (s *Service) ReopenClub(ctx context.Context, moderator access.Actor, clubID uuid.UUID) error {
	return s.decideClub(ctx, moderator, decisions.ReopenClub, clubID, "")
}

func (s *Service) decideClub(ctx context.Context, moderator access.Actor, action decisions.Action, clubID uuid.UUID, rejectionReason string) error {
	transition := transitionsByAction[action]
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		club, err := clubs.LockVisibleClub(ctx, queries, moderator, clubID)
		if err != nil {
			return err
		}
		if club.Status != transition.from {
			return transition.conflictError
		}
		err = queries.UpdateClubStatus(ctx, db.UpdateClubStatusParams{
			ID: clubID, Status: transition.to, RejectionReason: lo.EmptyableToPtr(rejectionReason),
		})
		if err != nil {
			return err
		}
		return decisions.Record(ctx, queries, decisions.Decision{
			ModeratorID: moderator.UserID, Action: action, TargetID: clubID, Note: rejectionReason, CreatedAt: s.now(),
		})
	})
	if err != nil {
		return fmt.Errorf("apply %s to club %s: %w", action, clubID, err)
	}
	if clubs.IsPublic(transition.to) {
		s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
		// Closing and reopening also change which events the followers' feeds list.
		s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicEvents, ClubID: clubID})
	}
	return nil
}
