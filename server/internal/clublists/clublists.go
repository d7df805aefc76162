// Package clublists holds what favourites and follows share: each is a user's list of clubs, with a
// counter on the club.
package clublists

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/live"
	"nightpin.app/server/internal/paging"
)

// Write adds a club to a list or removes it.
type Write func(queries *db.Queries) (changedRowCount int64, err error)

// ApplyWrite runs write in a transaction, and announces the club's counters if a row changed.
func ApplyWrite(ctx context.Context, store *db.Store, publisher live.Publisher, clubID uuid.UUID, write Write) error {
	var changedRowCount int64
	err := store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		changedRowCount, err = write(queries)
		return err
	})
	if err != nil {
		return fmt.Errorf("change list entry of club %s: %w", clubID, err)
	}
	if changedRowCount > 0 {
		publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
	}
	return nil
}

// LoadPage returns the page for up to paging.RowLimit keys, whose ids are club ids.
func LoadPage(ctx context.Context, queries *db.Queries, actor access.Actor, now time.Time, keys []paging.Key) (api.ClubList, error) {
	page, nextCursor := paging.CutPage(keys, func(key paging.Key) paging.Key { return key })
	clubIDs := lo.Map(page, func(key paging.Key, _ int) uuid.UUID { return key.ID })
	summaries, err := clubs.ListSummaries(ctx, queries, actor, now, clubIDs)
	return api.ClubList{Items: summaries, NextCursor: nextCursor}, err
}
