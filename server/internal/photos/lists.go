package photos

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/paging"
	"nightpin.app/server/internal/users"
)

// ListClubPhotos returns a page of a club's photos, newest first. It leaves out those of users whom
// the actor blocked, removed ones, and hidden ones unless the actor took them or is a moderator.
func (s *Service) ListClubPhotos(ctx context.Context, actor access.Actor, clubID uuid.UUID, cursor *string) (api.PhotoList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.PhotoList{}, err
	}
	if _, err := clubs.GetVisibleClub(ctx, s.store.Queries, actor, clubID); err != nil {
		return api.PhotoList{}, err
	}
	photos, err := ListVisiblePhotos(ctx, s.store.Queries, actor, clubID, key, paging.RowLimit)
	if err != nil {
		return api.PhotoList{}, err
	}
	page, nextCursor := paging.CutPage(photos, getPagingKey)
	return api.PhotoList{Items: page, NextCursor: nextCursor}, nil
}

// ListOwnPhotos returns a page of the actor's photos with their clubs, newest first.
func (s *Service) ListOwnPhotos(ctx context.Context, actor access.Actor, cursor *string) (api.OwnPhotoList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.OwnPhotoList{}, err
	}
	rows, err := s.store.ListOwnPhotos(ctx, db.ListOwnPhotosParams{
		UserID: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.OwnPhotoList{}, fmt.Errorf("list photos of user %s: %w", actor.UserID, err)
	}
	photos := lo.Map(rows, func(row db.ListOwnPhotosRow, _ int) api.Photo { return newPhoto(ctx, row.Photo, row.User) })
	page, nextCursor := paging.CutPage(photos, getPagingKey)
	clubIDs := lo.UniqMap(page, func(photo api.Photo, _ int) uuid.UUID { return photo.ClubID })
	clubsByID, err := clubs.LoadSummariesByID(ctx, s.store.Queries, actor, s.now(), clubIDs)
	if err != nil {
		return api.OwnPhotoList{}, err
	}
	items := lo.Map(page, func(photo api.Photo, _ int) api.OwnPhoto {
		return api.OwnPhoto{Photo: photo, Club: clubsByID[photo.ClubID]}
	})
	return api.OwnPhotoList{Items: items, NextCursor: nextCursor}, nil
}

// ListVisiblePhotos returns up to rowLimit photos of ListClubPhotos that follow key. The caller has
// checked that actor can see the club.
func ListVisiblePhotos(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID, key paging.Key, rowLimit int32) ([]api.Photo, error) {
	rows, err := queries.ListClubPhotos(ctx, db.ListClubPhotosParams{
		ClubID: clubID, ViewerID: actor.UserID, IsModerator: actor.IsModerator,
		CursorTime: key.Time, CursorID: key.ID, RowLimit: rowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list photos of club %s: %w", clubID, err)
	}
	return lo.Map(rows, func(row db.ListClubPhotosRow, _ int) api.Photo { return newPhoto(ctx, row.Photo, row.User) }), nil
}

// LoadPhotosByID returns those of photoIDs that exist, hidden ones included. It is for moderators.
func LoadPhotosByID(ctx context.Context, queries *db.Queries, photoIDs []uuid.UUID) (map[uuid.UUID]api.Photo, error) {
	rows, err := queries.ListPhotosByID(ctx, photoIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d photos: %w", len(photoIDs), err)
	}
	return lo.SliceToMap(rows, func(row db.ListPhotosByIDRow) (uuid.UUID, api.Photo) {
		return row.Photo.ID, newPhoto(ctx, row.Photo, row.User)
	}), nil
}

func getPagingKey(photo api.Photo) paging.Key {
	return paging.Key{Time: photo.CreatedAt, ID: photo.ID}
}

func newPhoto(ctx context.Context, photo db.Photo, author db.User) api.Photo {
	return api.Photo{
		ImageURLs: media.BuildPhotoURLs(ctx, photo.ID),
		ID:        photo.ID,
		ClubID:    photo.ClubID,
		Author:    users.NewPublicUser(ctx, author),
		Caption:   photo.Caption,
		Width:     photo.Width,
		Height:    photo.Height,
		Hidden:    photo.Hidden,
		CreatedAt: photo.CreatedAt,
	}
}
