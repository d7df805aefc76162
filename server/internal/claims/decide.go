package claims

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/decisions"
)

var errNotFound = apperror.New(api.ErrorCodeNotFound, "We couldn’t find that claim.")

// ApproveClaim makes the claimant of an open claim a manager of the club.
func (s *Service) ApproveClaim(ctx context.Context, moderator access.Actor, claimID uuid.UUID) error {
	decision := decisions.Decision{ModeratorID: moderator.UserID, Action: decisions.ApproveClaim, TargetID: claimID, CreatedAt: s.now()}
	var claim db.Claim
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if claim, err = decideClaim(ctx, queries, decision, api.ClaimStatusApproved); err != nil {
			return err
		}
		return queries.InsertClubManager(ctx, db.InsertClubManagerParams{
			UserID: claim.UserID, ClubID: claim.ClubID, CreatedAt: decision.CreatedAt,
		})
	})
	if err != nil {
		return fmt.Errorf("approve claim %s: %w", claimID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: claim.ClubID})
	return nil
}

// RejectClaim rejects an open claim. The claimant sees reason.
func (s *Service) RejectClaim(ctx context.Context, moderator access.Actor, claimID uuid.UUID, reason string) error {
	reason, err := decisions.CleanReason(reason)
	if err != nil {
		return err
	}
	decision := decisions.Decision{
		ModeratorID: moderator.UserID, Action: decisions.RejectClaim, TargetID: claimID, Note: reason, CreatedAt: s.now(),
	}
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		_, err := decideClaim(ctx, queries, decision, api.ClaimStatusRejected)
		return err
	})
	if err != nil {
		return fmt.Errorf("reject claim %s: %w", claimID, err)
	}
	return nil
}

// decideClaim sets the status of the open claim that decision names, and records decision.
func decideClaim(ctx context.Context, queries *db.Queries, decision decisions.Decision, status api.ClaimStatus) (db.Claim, error) {
	claim, err := lockClaimant(ctx, queries, decision.TargetID)
	if db.IsNotFound(err) {
		return db.Claim{}, errNotFound
	}
	if err != nil {
		return db.Claim{}, err
	}
	changedRowCount, err := queries.DecideClaim(ctx, db.DecideClaimParams{
		ID: claim.ID, Status: status, RejectionReason: lo.EmptyableToPtr(decision.Note),
	})
	if err != nil {
		return db.Claim{}, err
	}
	if changedRowCount == 0 {
		return db.Claim{}, decisions.ErrAlreadyDecided
	}
	return claim, decisions.Record(ctx, queries, decision)
}

// lockClaimant returns the claim and locks its user, so that a decision cannot interleave with the
// deletion of the account or with another claim of theirs.
func lockClaimant(ctx context.Context, queries *db.Queries, claimID uuid.UUID) (db.Claim, error) {
	claim, err := queries.GetClaim(ctx, claimID)
	if err != nil {
		return db.Claim{}, err
	}
	_, err = queries.LockUser(ctx, claim.UserID)
	return claim, err
}
