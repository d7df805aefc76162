package reports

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
	"nightpin.app/server/internal/photos"
	"nightpin.app/server/internal/ratings"
	"nightpin.app/server/internal/users"
)

const maxReasonCount = 10

// ListReportedItems returns a page of the items with open reports: hidden ones first, then the oldest.
func (s *Service) ListReportedItems(ctx context.Context, moderator access.Actor, cursor *string) (api.ReportedItemList, error) {
	key, err := paging.DecodeCursor(cursor, paging.AscendingStart)
	if err != nil {
		return api.ReportedItemList{}, err
	}
	rows, err := s.store.ListReportedItems(ctx, db.ListReportedItemsParams{
		CursorRank: int(key.Rank), CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.ReportedItemList{}, fmt.Errorf("list reported items: %w", err)
	}
	page, nextCursor := paging.CutPage(rows, func(row db.ReportedItem) paging.Key {
		return paging.Key{Rank: int32(row.QueueRank), Time: row.FirstReportedAt, ID: row.ID}
	})
	details, err := s.loadItemDetails(ctx, moderator, page)
	if err != nil {
		return api.ReportedItemList{}, err
	}
	return api.ReportedItemList{Items: lo.FilterMap(page, details.newItem), NextCursor: nextCursor}, nil
}

// itemDetails holds what the items of one page refer to.
type itemDetails struct {
	ratingsByID       map[uuid.UUID]api.Rating
	photosByID        map[uuid.UUID]api.Photo
	clubsByID         map[uuid.UUID]api.ClubSummary
	usersByID         map[uuid.UUID]reportedUser
	reasonsByTargetID map[uuid.UUID][]api.ReasonCount
}

// reportedUser is a reported user, or the author of a reported rating or photo.
type reportedUser struct {
	profile     *api.PublicUser
	isSuspended bool
}

func (s *Service) loadItemDetails(ctx context.Context, moderator access.Actor, rows []db.ReportedItem) (details itemDetails, err error) {
	queries := s.store.Queries
	targetIDs := lo.Map(rows, func(row db.ReportedItem, _ int) uuid.UUID { return row.TargetID })
	clubIDs := lo.Map(rows, func(row db.ReportedItem, _ int) uuid.UUID { return lo.FromPtr(row.ClubID) })
	authorIDs := lo.Map(rows, func(row db.ReportedItem, _ int) uuid.UUID { return lo.FromPtr(row.AuthorID) })

	if details.ratingsByID, err = ratings.LoadRatingsByID(ctx, queries, targetIDs); err != nil {
		return itemDetails{}, err
	}
	if details.photosByID, err = photos.LoadPhotosByID(ctx, queries, targetIDs); err != nil {
		return itemDetails{}, err
	}
	if details.clubsByID, err = clubs.LoadSummariesByID(ctx, queries, moderator, s.now(), clubIDs); err != nil {
		return itemDetails{}, err
	}
	if details.usersByID, err = loadReportedUsersByID(ctx, queries, authorIDs); err != nil {
		return itemDetails{}, err
	}
	reasons, err := queries.ListReportReasons(ctx, db.ListReportReasonsParams{IDs: targetIDs, ReasonLimit: maxReasonCount})
	if err != nil {
		return itemDetails{}, fmt.Errorf("list reasons of %d reported items: %w", len(rows), err)
	}
	details.reasonsByTargetID = lo.GroupByMap(reasons, func(row db.ListReportReasonsRow) (uuid.UUID, api.ReasonCount) {
		return row.TargetID, api.ReasonCount{Reason: row.Reason, ReportCount: row.ReportCount}
	})
	return details, nil
}

func loadReportedUsersByID(ctx context.Context, queries *db.Queries, userIDs []uuid.UUID) (map[uuid.UUID]reportedUser, error) {
	rows, err := queries.ListUsersByID(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("load %d reported users: %w", len(userIDs), err)
	}
	return lo.SliceToMap(rows, func(user db.User) (uuid.UUID, reportedUser) {
		return user.ID, reportedUser{profile: new(users.NewPublicUser(ctx, user)), isSuspended: user.SuspendedAt != nil}
	}), nil
}

// newItem reports false for an item that was deleted or decided after row was read.
func (d itemDetails) newItem(row db.ReportedItem, _ int) (item api.ReportedItem, isOpen bool) {
	user := d.usersByID[lo.FromPtr(row.AuthorID)]
	item = api.ReportedItem{
		ID:              row.ID,
		TargetType:      api.ReportTargetType(row.TargetType),
		TargetID:        row.TargetID,
		Hidden:          row.Hidden,
		ReportCount:     row.ReportCount,
		FirstReportedAt: row.FirstReportedAt,
		Reasons:         d.reasonsByTargetID[row.TargetID],
		Rating:          findByID(d.ratingsByID, row.TargetID),
		Photo:           findByID(d.photosByID, row.TargetID),
		Club:            findByID(d.clubsByID, lo.FromPtr(row.ClubID)),
		User:            user.profile,
		IsUserSuspended: user.isSuspended,
	}
	// Deleting any other item deletes its reports, and so its reasons.
	isDeletedRating := item.TargetType == api.ReportTargetTypeRating && item.Rating == nil
	return item, len(item.Reasons) > 0 && !isDeletedRating
}

func findByID[Value any](valuesByID map[uuid.UUID]Value, id uuid.UUID) *Value {
	if value, exists := valuesByID[id]; exists {
		return &value
	}
	return nil
}
