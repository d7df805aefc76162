package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/paging"
)

// ListClubEvents returns a page of the club's events: by default those that have not ended, by start
// time, or else the past ones, latest first.
func (s *Service) ListClubEvents(ctx context.Context, actor access.Actor, clubID uuid.UUID, params api.ListClubEventsParams) (api.ClubEventList, error) {
	club, err := clubs.GetVisibleClub(ctx, s.store.Queries, actor, clubID)
	if err != nil {
		return api.ClubEventList{}, err
	}
	location, err := geo.LoadTimeZone(club.TimeZone)
	if err != nil {
		return api.ClubEventList{}, err
	}
	listRows := s.listUpcomingRows
	if lo.FromPtr(params.Period) == api.EventPeriodPast {
		listRows = s.listPastRows
	}
	rows, err := listRows(ctx, clubID, params.Cursor)
	if err != nil {
		return api.ClubEventList{}, fmt.Errorf("list events of club %s: %w", clubID, err)
	}
	page, nextCursor := paging.CutPage(rows, getPagingKey)
	return api.ClubEventList{Items: newClubEvents(page, location), NextCursor: nextCursor}, nil
}

// ListFeed returns a page of the events of the actor's followed clubs that have not ended, by start
// time. It leaves out clubs that have closed.
func (s *Service) ListFeed(ctx context.Context, actor access.Actor, params api.ListFeedParams) (api.FeedEventList, error) {
	key, err := paging.DecodeCursor(params.Cursor, paging.AscendingStart)
	if err != nil {
		return api.FeedEventList{}, err
	}
	now := s.now()
	rows, err := s.store.ListFeedEvents(ctx, db.ListFeedEventsParams{
		UserID: actor.UserID, Kind: (*string)(params.Kind), Now: now,
		CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.FeedEventList{}, fmt.Errorf("list feed of user %s: %w", actor.UserID, err)
	}
	page, nextCursor := paging.CutPage(rows, func(row db.ListFeedEventsRow) paging.Key { return getPagingKey(row.Event) })
	clubIDs := lo.UniqMap(page, func(row db.ListFeedEventsRow, _ int) uuid.UUID { return row.Event.ClubID })
	summariesByID, err := clubs.LoadSummariesByID(ctx, s.store.Queries, actor, now, clubIDs)
	if err != nil {
		return api.FeedEventList{}, err
	}
	items := make([]api.FeedEvent, len(page))
	for index, row := range page {
		location, err := geo.LoadTimeZone(row.TimeZone)
		if err != nil {
			return api.FeedEventList{}, err
		}
		items[index] = api.FeedEvent{ClubEvent: NewClubEvent(row.Event, location), Club: summariesByID[row.Event.ClubID]}
	}
	return api.FeedEventList{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) listUpcomingRows(ctx context.Context, clubID uuid.UUID, cursor *string) ([]db.Event, error) {
	key, err := paging.DecodeCursor(cursor, paging.AscendingStart)
	if err != nil {
		return nil, err
	}
	return s.store.ListUpcomingEvents(ctx, db.ListUpcomingEventsParams{
		ClubID: clubID, Now: s.now(), CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
}

func (s *Service) listPastRows(ctx context.Context, clubID uuid.UUID, cursor *string) ([]db.Event, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return nil, err
	}
	return s.store.ListPastEvents(ctx, db.ListPastEventsParams{
		ClubID: clubID, Now: s.now(), CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
}

func getPagingKey(event db.Event) paging.Key {
	return paging.Key{Time: event.StartsAt, ID: event.ID}
}
