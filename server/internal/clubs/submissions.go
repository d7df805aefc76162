package clubs

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/paging"
	"nightpin.app/server/internal/searchtext"
	"nightpin.app/server/internal/users"
)

// MaxPendingClubCount limits one member's share of the moderation queue.
const MaxPendingClubCount = 20

var errTooManyPendingClubs = apperror.New(api.ErrorCodeConflict, fmt.Sprintf(
	"You already have %d clubs waiting for review. You can add more once we’ve looked at them.", MaxPendingClubCount))

// CreateClub submits a pending club and returns its id.
func (s *Service) CreateClub(ctx context.Context, actor access.Actor, input api.ClubInput) (uuid.UUID, error) {
	input, err := cleanInput(input)
	if err != nil {
		return uuid.Nil, err
	}
	var clubID uuid.UUID
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if _, err := users.LockUser(ctx, queries, actor.UserID); err != nil {
			return err
		}
		pendingClubCount, err := queries.CountPendingClubsOfCreator(ctx, actor.UserID)
		if err != nil {
			return err
		}
		if pendingClubCount >= MaxPendingClubCount {
			return errTooManyPendingClubs
		}
		clubID, err = queries.InsertSubmittedClub(ctx, s.buildSubmission(actor, input))
		return err
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create club for user %s: %w", actor.UserID, err)
	}
	return clubID, nil
}

// ListSubmittedClubs returns a page of the clubs that the actor added, newest first.
func (s *Service) ListSubmittedClubs(ctx context.Context, actor access.Actor, cursor *string) (api.SubmittedClubList, error) {
	key, err := paging.DecodeCursor(cursor, paging.DescendingStart)
	if err != nil {
		return api.SubmittedClubList{}, err
	}
	rows, err := s.store.ListSubmittedClubs(ctx, db.ListSubmittedClubsParams{
		CreatedBy: actor.UserID, CursorTime: key.Time, CursorID: key.ID, RowLimit: paging.RowLimit,
	})
	if err != nil {
		return api.SubmittedClubList{}, fmt.Errorf("list clubs submitted by user %s: %w", actor.UserID, err)
	}
	page, nextCursor := paging.CutPage(rows, func(row db.ListSubmittedClubsRow) paging.Key {
		return paging.Key{Time: row.CreatedAt, ID: row.ID}
	})
	clubIDs := lo.Map(page, func(row db.ListSubmittedClubsRow, _ int) uuid.UUID { return row.ID })
	summariesByID, err := LoadSummariesByID(ctx, s.store.Queries, actor, s.now(), clubIDs)
	if err != nil {
		return api.SubmittedClubList{}, err
	}
	items := lo.FilterMap(page, func(row db.ListSubmittedClubsRow, _ int) (api.SubmittedClub, bool) {
		summary, exists := summariesByID[row.ID]
		return api.SubmittedClub{ClubSummary: summary, CreatedAt: row.CreatedAt, RejectionReason: row.RejectionReason}, exists
	})
	return api.SubmittedClubList{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) buildSubmission(actor access.Actor, input api.ClubInput) db.InsertSubmittedClubParams {
	position := api.Coordinates{Lat: input.Lat, Lng: input.Lng}
	location := s.cities.Locate(position)
	return db.InsertSubmittedClubParams{
		Name:            input.Name,
		SearchName:      searchtext.Normalize(input.Name),
		Address:         input.Address,
		SearchAddress:   searchtext.Normalize(input.Address),
		Lat:             input.Lat,
		Lng:             input.Lng,
		Geohash:         geo.EncodeGeohash(position),
		City:            location.City,
		Country:         location.Country,
		TimeZone:        location.TimeZone,
		Website:         input.Website,
		StatedGenres:    input.Genres,
		StatedDressCode: input.DressCode,
		PriceLevel:      input.PriceLevel,
		Hours:           input.Hours,
		OpenMinutes:     db.NewOpenMinutes(input.Hours),
		CreatedBy:       actor.UserID,
		CreatedAt:       s.now(),
	}
}
