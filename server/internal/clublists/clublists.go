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

// listWriter adds a club to a list or removes it.
type listWriter func(queries *db.Queries) (changedRowCount int64, err error)

// changeList runs write in a transaction, and publishes an update of the club if a row changed.
func (s *Service) changeList(ctx context.Context, clubID uuid.UUID, write listWriter) error {
	var changedRowCount int64
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		changedRowCount, err = write(queries)
		return err
	})
	if err != nil {
		return fmt.Errorf("change list entry of club %s: %w", clubID, err)
	}
	if changedRowCount > 0 {
		s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
	}
	return nil
}

// loadPage returns the page for up to paging.RowLimit keys, whose ids are club ids.
func (s *Service) loadPage(ctx context.Context, actor access.Actor, keys []paging.Key) (api.ClubList, error) {
	page, nextCursor := paging.CutPage(keys, func(key paging.Key) paging.Key { return key })
	clubIDs := lo.Map(page, func(key paging.Key, _ int) uuid.UUID { return key.ID })
	summaries, err := clubs.ListSummaries(ctx, s.store.Queries, actor, s.now(), clubIDs)
	return api.ClubList{Items: summaries, NextCursor: nextCursor}, err
}
