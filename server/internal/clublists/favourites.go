package clublists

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
)

// AddFavourite makes an approved club a favourite of the actor. It is idempotent.
func (s *Service) AddFavourite(ctx context.Context, actor access.Actor, clubID uuid.UUID) error {
	return s.changeList(ctx, clubID, func(queries *db.Queries) (int64, error) {
		if _, err := clubs.LockForContribution(ctx, queries, actor, clubID); err != nil {
			return 0, err
		}
		return queries.InsertFavourite(ctx, db.InsertFavouriteParams{UserID: actor.UserID, ClubID: clubID, CreatedAt: s.now()})
	})
}

// RemoveFavourite removes a club from the actor's favourites. It is idempotent.
func (s *Service) RemoveFavourite(ctx context.Context, actor access.Actor, clubID uuid.UUID) error {
	return s.changeList(ctx, clubID, func(queries *db.Queries) (int64, error) {
		if err := clubs.LockForRemoval(ctx, queries, actor, clubID); err != nil {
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
	keys := lo.Map(rows, func(row db.Favourite, _ int) paging.Key { return paging.Key{Time: row.CreatedAt, ID: row.ClubID} })
	return s.loadPage(ctx, actor, keys)
}
