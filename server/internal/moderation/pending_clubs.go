package moderation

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

// ListPendingClubs returns a page of the moderators' queue of clubs, oldest first.
func (s *Service) ListPendingClubs(ctx context.Context, moderator access.Actor, cursor *string) (api.PendingClubList, error) {
	key, err := paging.DecodeCursor(cursor, paging.AscendingStart)
	if err != nil {
		return api.PendingClubList{}, err
	}
	rows, err := s.store.ListPendingClubs(ctx, db.ListPendingClubsParams{CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit})
	if err != nil {
		return api.PendingClubList{}, fmt.Errorf("list pending clubs: %w", err)
	}
	page, nextCursor := paging.CutPage(rows, func(club db.Club) paging.Key { return paging.Key{Time: club.CreatedAt, ID: club.ID} })
	items, err := s.buildPendingClubs(ctx, moderator, page)
	return api.PendingClubList{Items: items, NextCursor: nextCursor}, err
}

// buildPendingClubs adds the creator and the likely duplicates to each row.
func (s *Service) buildPendingClubs(ctx context.Context, moderator access.Actor, rows []db.Club) ([]api.PendingClub, error) {
	queries, now := s.store.Queries, s.now()
	clubIDs := lo.Map(rows, func(club db.Club, _ int) uuid.UUID { return club.ID })
	summariesByID, err := clubs.LoadSummariesByID(ctx, queries, moderator, now, clubIDs)
	if err != nil {
		return nil, err
	}
	creatorIDs := lo.Map(rows, func(club db.Club, _ int) uuid.UUID { return lo.FromPtr(club.CreatedBy) })
	creatorsByID, err := users.LoadPublicUsersByID(ctx, queries, creatorIDs)
	if err != nil {
		return nil, err
	}
	duplicateChecks := lo.Map(rows, func(club db.Club, _ int) clubs.DuplicateCheck {
		return clubs.DuplicateCheck{ID: club.ID, Name: club.Name, Position: api.Coordinates{Lat: club.Lat, Lng: club.Lng}}
	})
	duplicates, err := clubs.FindDuplicates(ctx, queries, moderator, now, duplicateChecks)
	if err != nil {
		return nil, err
	}

	return lo.FilterMap(rows, func(club db.Club, index int) (api.PendingClub, bool) {
		summary, exists := summariesByID[club.ID]
		pendingClub := api.PendingClub{
			ClubSummary: summary,
			CreatedAt:   club.CreatedAt,
			Hours:       club.Hours,
			Website:     club.Website,
			Duplicates:  duplicates[index],
		}
		if creator, hasCreator := creatorsByID[creatorIDs[index]]; hasCreator {
			pendingClub.Creator = &creator
		}
		return pendingClub, exists
	}), nil
}
