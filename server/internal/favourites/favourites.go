package favourites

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

// AddFavourite makes an approved club a favourite of the actor. It is idempotent.
func (s *Service) AddFavourite(ctx context.Context, actor access.Actor, clubID uuid.UUID) error {
	return s.changeFavourite(ctx, clubID, func(queries *db.Queries) (int64, error) {
		if _, err := clubs.LockForContribution(ctx, queries, actor, clubID); err != nil {
			return 0, err
		}
		return queries.InsertFavourite(ctx, db.InsertFavouriteParams{UserID: actor.UserID, ClubID: clubID, CreatedAt: s.now()})
	})
}

// RemoveFavourite removes a club from the actor's favourites. It is idempotent.
func (s *Service) RemoveFavourite(ctx context.Context, actor access.Actor, clubID uuid.UUID) error {
	return s.changeFavourite(ctx, clubID, func(queries *db.Queries) (int64, error) {
		if _, err := users.LockUser(ctx, queries, actor.UserID); err != nil {
			return 0, err
		}
		return queries.DeleteFavourite(ctx, db.DeleteFavouriteParams{UserID: actor.UserID, ClubID: clubID})
	})
}

// ListFavourites returns a page of the actor's favourite clubs, latest first.
func (s *Service) ListFavourites(ctx context.Context, actor access.Actor, cursor *string) (api.ClubList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.ClubList{}, err
	}
	rows, err := s.store.ListFavourites(ctx, db.ListFavouritesParams{
		UserID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.ClubList{}, fmt.Errorf("list favourites of user %s: %w", actor.UserID, err)
	}
	page, nextCursor := paging.CutPage(rows, func(row db.Favourite) paging.Key {
		return paging.Key{Time: row.CreatedAt, ID: row.ClubID}
	})
	clubIDs := lo.Map(page, func(row db.Favourite, _ int) uuid.UUID { return row.ClubID })
	summaries, err := clubs.ListSummaries(ctx, s.store.Queries, actor, s.now(), clubIDs)
	return api.ClubList{Items: summaries, NextCursor: nextCursor}, err
}

// changeFavourite runs write in a transaction, and announces the club's count if a row changed.
func (s *Service) changeFavourite(ctx context.Context, clubID uuid.UUID, write func(*db.Queries) (int64, error)) error {
	var changedRowCount int64
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		changedRowCount, err = write(queries)
		return err
	})
	if err != nil {
		return fmt.Errorf("change favourite of club %s: %w", clubID, err)
	}
	if changedRowCount > 0 {
		s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
	}
	return nil
}
