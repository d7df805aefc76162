package db

import (
	"context"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"

	"nightpin.app/server/migrations"
)

// CheckMigrated returns an error unless the database has every migration of this binary. A newer
// schema passes, so that old servers can restart during a rolling upgrade.
func (s *Store) CheckMigrated(ctx context.Context) error {
	requiredVersion, err := findLatestMigrationVersion()
	if err != nil {
		return err
	}
	// golang-migrate's own Version method would create its table in an unmigrated database.
	var version uint
	var isDirty bool
	err = s.Pool.QueryRow(ctx, `SELECT version, dirty FROM schema_migrations`).Scan(&version, &isDirty)
	switch {
	case err != nil && !IsNotFound(err) && !hasSQLState(err, pgerrcode.UndefinedTable):
		return fmt.Errorf("read schema version: %w", err)
	case isDirty:
		return fmt.Errorf("migration %d of the database at DATABASE_URL did not finish; see Upgrades in docs/deployment.md", version)
	case version < requiredVersion:
		return fmt.Errorf("the database at DATABASE_URL has schema version %d and needs %d; run `nightpin migrate`", version, requiredVersion)
	default:
		return nil
	}
}

func findLatestMigrationVersion() (uint, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	latestName := entries[len(entries)-1].Name()
	migration, err := source.Parse(latestName)
	if err != nil {
		return 0, fmt.Errorf("parse migration name %s: %w", latestName, err)
	}
	return migration.Version, nil
}
