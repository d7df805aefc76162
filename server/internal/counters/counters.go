// Package counters recomputes club counters and users' point totals from their rows. Each write
// maintains them itself, so a difference means that rows were changed outside the server.
package counters

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"nightpin.app/server/internal/db"
)

// repairBatchSize keeps the locks of one repair transaction brief.
const repairBatchSize = 100

// Repair corrects every club and user whose counters differ from their rows, and returns how many it
// found. The audit takes no locks, and each correction counts again under the lock that writes take,
// so Repair is safe beside live writes and beside itself.
func Repair(ctx context.Context, store *db.Store) (repairedCount int, err error) {
	clubIDs, err := store.ListMiscountedClubIDs(ctx)
	if err != nil {
		return 0, fmt.Errorf("audit club counters: %w", err)
	}
	if err := recountInBatches(ctx, store, clubIDs, recountClubs); err != nil {
		return 0, err
	}
	userIDs, err := store.ListMiscountedUserIDs(ctx)
	if err != nil {
		return len(clubIDs), fmt.Errorf("audit point totals: %w", err)
	}
	if err := recountInBatches(ctx, store, userIDs, recountUsers); err != nil {
		return len(clubIDs), err
	}
	return len(clubIDs) + len(userIDs), nil
}

// recountClubs locks the clubs, and sets their counters and member values from their rows.
func recountClubs(ctx context.Context, queries *db.Queries, clubIDs []uuid.UUID) error {
	if err := queries.LockClubsInOrder(ctx, clubIDs); err != nil {
		return fmt.Errorf("lock %d clubs: %w", len(clubIDs), err)
	}
	if err := queries.RecountClubs(ctx, clubIDs); err != nil {
		return fmt.Errorf("recount %d clubs: %w", len(clubIDs), err)
	}
	if err := queries.RefreshMemberValues(ctx, clubIDs); err != nil {
		return fmt.Errorf("refresh member values of %d clubs: %w", len(clubIDs), err)
	}
	return nil
}

func recountUsers(ctx context.Context, queries *db.Queries, userIDs []uuid.UUID) error {
	if _, err := queries.LockUsersInOrder(ctx, userIDs); err != nil {
		return fmt.Errorf("lock %d users: %w", len(userIDs), err)
	}
	if err := queries.RecountUserPoints(ctx, userIDs); err != nil {
		return fmt.Errorf("recount points of %d users: %w", len(userIDs), err)
	}
	return nil
}

func recountInBatches(ctx context.Context, store *db.Store, ids []uuid.UUID, recount func(context.Context, *db.Queries, []uuid.UUID) error) error {
	for batch := range slices.Chunk(ids, repairBatchSize) {
		if err := store.RunInTransaction(ctx, func(queries *db.Queries) error { return recount(ctx, queries, batch) }); err != nil {
			return err
		}
	}
	return nil
}
