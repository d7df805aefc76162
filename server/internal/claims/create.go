package claims

import (
	"cmp"
	"context"
	"fmt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/usertext"
)

// MaxOpenClaimCount limits one member's share of the moderation queue.
const MaxOpenClaimCount = 10

var (
	errAlreadyManager = apperror.New(api.ErrorCodeConflict, "You already manage this club.")
	errAlreadyClaimed = apperror.New(api.ErrorCodeConflict, "You’ve already claimed this club. We’ll review your claim soon.")
	errTooManyClaims  = apperror.New(api.ErrorCodeConflict, fmt.Sprintf(
		"You already have %d claims waiting for review. You can send more once we’ve looked at them.", MaxOpenClaimCount))
)

// CreateClaim asks the moderators to make the actor a manager of an approved club.
func (s *Service) CreateClaim(ctx context.Context, actor access.Actor, input api.ClaimInput) (api.Claim, error) {
	input.Note = usertext.CleanParagraphs(input.Note)
	if err := cmp.Or(usertext.CheckNotBlank("note", input.Note), usertext.CheckLanguage("note", input.Note)); err != nil {
		return api.Claim{}, err
	}
	var created []api.Claim
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if _, err := clubs.LockForContribution(ctx, queries, actor, input.ClubID); err != nil {
			return err
		}
		if err := checkClaimant(ctx, queries, actor, input); err != nil {
			return err
		}
		row, err := queries.InsertClaim(ctx, db.InsertClaimParams{
			ClubID: input.ClubID, UserID: actor.UserID, Note: input.Note, CreatedAt: s.now(),
		})
		if db.IsNotFound(err) {
			return errAlreadyClaimed
		}
		if err != nil {
			return err
		}
		created, err = s.buildClaims(ctx, queries, actor, []db.Claim{row})
		return err
	})
	if err != nil {
		return api.Claim{}, fmt.Errorf("claim club %s: %w", input.ClubID, err)
	}
	return created[0], nil
}

func checkClaimant(ctx context.Context, queries *db.Queries, actor access.Actor, input api.ClaimInput) error {
	isManager, err := queries.IsClubManager(ctx, db.IsClubManagerParams{UserID: actor.UserID, ClubID: input.ClubID})
	if err != nil {
		return err
	}
	if isManager {
		return errAlreadyManager
	}
	openClaimCount, err := queries.CountOpenClaimsOfUser(ctx, actor.UserID)
	if err != nil {
		return err
	}
	if openClaimCount >= MaxOpenClaimCount {
		return errTooManyClaims
	}
	return nil
}
