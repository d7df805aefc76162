package ratings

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

// ListClubRatings returns a page of a club's ratings, newest first. It leaves out those of users
// whom the actor blocked, and hidden ones unless the actor wrote them or is a moderator. Only its
// author gets a removed one.
func (s *Service) ListClubRatings(ctx context.Context, actor access.Actor, clubID uuid.UUID, cursor *string) (api.RatingList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.RatingList{}, err
	}
	if _, err := clubs.GetVisibleClub(ctx, s.store.Queries, actor, clubID); err != nil {
		return api.RatingList{}, err
	}
	rows, err := s.store.ListClubRatings(ctx, db.ListClubRatingsParams{
		ClubID: clubID, ViewerID: actor.UserID, IsModerator: actor.IsModerator,
		CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.RatingList{}, fmt.Errorf("list ratings of club %s: %w", clubID, err)
	}
	ratings := lo.Map(rows, func(row db.ListClubRatingsRow, _ int) api.Rating { return newRating(ctx, row.Rating, row.User) })
	page, nextCursor := paging.CutPage(ratings, getPagingKey)
	return api.RatingList{Items: page, NextCursor: nextCursor}, nil
}

// ListOwnRatings returns a page of the actor's ratings with their clubs, newest first.
func (s *Service) ListOwnRatings(ctx context.Context, actor access.Actor, cursor *string) (api.OwnRatingList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.OwnRatingList{}, err
	}
	rows, err := s.store.ListOwnRatings(ctx, db.ListOwnRatingsParams{
		UserID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.OwnRatingList{}, fmt.Errorf("list ratings of user %s: %w", actor.UserID, err)
	}
	ratings := lo.Map(rows, func(row db.ListOwnRatingsRow, _ int) api.Rating { return newRating(ctx, row.Rating, row.User) })
	page, nextCursor := paging.CutPage(ratings, getPagingKey)
	clubIDs := lo.Map(page, func(rating api.Rating, _ int) uuid.UUID { return rating.ClubID })
	clubsByID, err := clubs.LoadSummariesByID(ctx, s.store.Queries, actor, s.now(), clubIDs)
	if err != nil {
		return api.OwnRatingList{}, err
	}
	items := lo.Map(page, func(rating api.Rating, _ int) api.OwnRating {
		return api.OwnRating{Rating: rating, Club: clubsByID[rating.ClubID]}
	})
	return api.OwnRatingList{Items: items, NextCursor: nextCursor}, nil
}

// FindOwnRating returns the actor's rating of a club, or nil.
func FindOwnRating(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) (*api.Rating, error) {
	if actor.IsGuest() {
		return nil, nil
	}
	row, err := queries.GetOwnRating(ctx, db.GetOwnRatingParams{UserID: actor.UserID, ClubID: clubID})
	if db.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("load rating of club %s by user %s: %w", clubID, actor.UserID, err)
	}
	return new(newRating(ctx, row.Rating, row.User)), nil
}

// LoadRatingsByID returns those of ratingIDs that exist, hidden ones included. It is for moderators.
func LoadRatingsByID(ctx context.Context, queries *db.Queries, ratingIDs []uuid.UUID) (map[uuid.UUID]api.Rating, error) {
	rows, err := queries.ListRatingsByID(ctx, ratingIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d ratings: %w", len(ratingIDs), err)
	}
	return lo.SliceToMap(rows, func(row db.ListRatingsByIDRow) (uuid.UUID, api.Rating) {
		return row.Rating.ID, newRating(ctx, row.Rating, row.User)
	}), nil
}

func getPagingKey(rating api.Rating) paging.Key {
	return paging.Key{Time: rating.CreatedAt, ID: rating.ID}
}

func newRating(ctx context.Context, rating db.Rating, author db.User) api.Rating {
	return api.Rating{
		ID:            rating.ID,
		ClubID:        rating.ClubID,
		Author:        users.NewPublicUser(ctx, author),
		Stars:         rating.Stars,
		DressCodeSeen: rating.DressCodeSeen,
		GenresHeard:   rating.GenresHeard,
		Text:          rating.Text,
		Hidden:        rating.Hidden,
		IsRemoved:     rating.IsRemoved,
		CreatedAt:     rating.CreatedAt,
		UpdatedAt:     rating.UpdatedAt,
	}
}
