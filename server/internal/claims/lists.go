package claims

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
	"nightpin.app/server/internal/users"
)

// ListOwnClaims returns a page of the actor's claims, newest first.
func (s *Service) ListOwnClaims(ctx context.Context, actor access.Actor, cursor *string) (api.ClaimList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.ClaimList{}, err
	}
	rows, err := s.store.ListOwnClaims(ctx, db.ListOwnClaimsParams{
		UserID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.ClaimList{}, fmt.Errorf("list claims of user %s: %w", actor.UserID, err)
	}
	return s.buildPage(ctx, actor, rows)
}

// ListOpenClaims returns a page of the moderators' queue of claims, oldest first, each with the
// managers that its club already has.
func (s *Service) ListOpenClaims(ctx context.Context, moderator access.Actor, cursor *string) (api.ClaimList, error) {
	key, err := paging.DecodeCursor(cursor, paging.AscendingStart)
	if err != nil {
		return api.ClaimList{}, err
	}
	rows, err := s.store.ListOpenClaims(ctx, db.ListOpenClaimsParams{CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit})
	if err != nil {
		return api.ClaimList{}, fmt.Errorf("list open claims: %w", err)
	}
	page, err := s.buildPage(ctx, moderator, rows)
	if err != nil {
		return api.ClaimList{}, err
	}
	clubIDs := lo.Map(page.Items, func(claim api.Claim, _ int) uuid.UUID { return claim.Club.ID })
	managersByClubID, err := s.loadManagersByClubID(ctx, clubIDs)
	if err != nil {
		return api.ClaimList{}, err
	}
	for index, claim := range page.Items {
		page.Items[index].Managers = managersByClubID[claim.Club.ID]
	}
	return page, nil
}

func (s *Service) buildPage(ctx context.Context, actor access.Actor, rows []db.Claim) (api.ClaimList, error) {
	page, nextCursor := paging.CutPage(rows, func(row db.Claim) paging.Key { return paging.Key{Time: row.CreatedAt, ID: row.ID} })
	items, err := s.buildClaims(ctx, s.store.Queries, actor, page)
	return api.ClaimList{Items: items, NextCursor: nextCursor}, err
}

// buildClaims adds the club and the claimant to each row. It leaves out the claim of an account that
// was deleted during the request.
func (s *Service) buildClaims(ctx context.Context, queries *db.Queries, actor access.Actor, rows []db.Claim) ([]api.Claim, error) {
	clubIDs := lo.Map(rows, func(row db.Claim, _ int) uuid.UUID { return row.ClubID })
	summariesByID, err := clubs.LoadSummariesByID(ctx, queries, actor, s.now(), clubIDs)
	if err != nil {
		return nil, err
	}
	claimantIDs := lo.Map(rows, func(row db.Claim, _ int) uuid.UUID { return row.UserID })
	claimantsByID, err := users.LoadPublicUsersByID(ctx, queries, claimantIDs)
	if err != nil {
		return nil, err
	}
	return lo.FilterMap(rows, func(row db.Claim, _ int) (api.Claim, bool) {
		claimant, exists := claimantsByID[row.UserID]
		return api.Claim{
			ID:              row.ID,
			Club:            summariesByID[row.ClubID],
			Claimant:        claimant,
			Note:            row.Note,
			Status:          row.Status,
			RejectionReason: row.RejectionReason,
			CreatedAt:       row.CreatedAt,
		}, exists
	}), nil
}
