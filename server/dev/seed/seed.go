// Package seed loads the demo data of the repository's dev/seed directory.
package seed

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db"
)

// Load loads the users, clubs and community content in directory, unless an earlier call has done
// so. Every call creates the events that are missing around the current date.
func Load(ctx context.Context, dependencies app.Dependencies, directory string) error {
	data, err := readDataset(directory)
	if err != nil {
		return err
	}
	// The empty table demo_data_loaded is created last, so an interrupted load lacks it.
	var isLoaded bool
	err = dependencies.Store.Pool.QueryRow(ctx, `SELECT to_regclass('demo_data_loaded') IS NOT NULL`).Scan(&isLoaded)
	if err != nil {
		return fmt.Errorf("check for demo data: %w", err)
	}
	if !isLoaded {
		if err := loadContent(ctx, dependencies, data); err != nil {
			return fmt.Errorf("load demo data from %s: %w", directory, err)
		}
	}
	return newLoader(dependencies, data, nil).createMissingEvents(ctx)
}

func loadContent(ctx context.Context, dependencies app.Dependencies, data dataset) error {
	if err := deleteInterruptedLoad(ctx, dependencies.Store, data.users); err != nil {
		return fmt.Errorf("delete interrupted load: %w", err)
	}
	actorsByName, err := createUsers(ctx, dependencies, data.users)
	if err != nil {
		return err
	}
	loader := newLoader(dependencies, data, actorsByName)
	steps := []func(context.Context) error{
		loader.createClubs,
		loader.addCommunityContent,
		loader.addMemberActivity,
		loader.fillModerationQueue,
		loader.closeClubs,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	_, err = dependencies.Store.Pool.Exec(ctx, `CREATE TABLE demo_data_loaded ()`)
	return err
}

// deleteInterruptedLoad deletes the demo users and all that they created. The server's scheduled job
// deletes the photo files that this orphans.
func deleteInterruptedLoad(ctx context.Context, store *db.Store, users userFile) error {
	emails := lo.Map(users.listAccounts(), func(user account, _ int) string { return user.Email })
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM clubs WHERE created_by IN (SELECT id FROM users WHERE email = ANY ($1))`, emails)
	batch.Queue(`DELETE FROM decisions WHERE moderator_id IN (SELECT id FROM users WHERE email = ANY ($1))`, emails)
	batch.Queue(`DELETE FROM users WHERE email = ANY ($1)`, emails)
	return store.Pool.SendBatch(ctx, batch).Close()
}
