package main

import (
	"context"
	"fmt"
	"regexp"

	"github.com/jackc/pgx/v5"

	"nightpin.app/server/internal/db"
)

// ownershipComment marks the databases that this command may migrate, seed and drop.
const ownershipComment = "Nightpin development data"

// The name is also that of the media directory.
var databaseNamePattern = regexp.MustCompile(`^[\w-]{1,63}$`)

// prepareDatabase returns a store on the migrated development database. serverURL provides the
// server and the credentials; the database that it names is ignored.
func prepareDatabase(ctx context.Context, serverURL string, options options) (*db.Store, error) {
	if !databaseNamePattern.MatchString(options.databaseName) {
		return nil, fmt.Errorf("-database %q must have 1 to 63 letters, digits, underscores or hyphens", options.databaseName)
	}
	if err := ensureDatabase(ctx, serverURL, options); err != nil {
		return nil, err
	}
	store, err := db.OpenDatabase(ctx, serverURL, options.databaseName)
	if err != nil {
		return nil, err
	}
	if err := claimDatabase(ctx, store, options.databaseName); err != nil {
		store.Close()
		return nil, err
	}
	if err := store.Migrate(); err != nil {
		store.Close()
		return nil, fmt.Errorf("migrate database %s (-reset recreates it): %w", options.databaseName, err)
	}
	return store, nil
}

// ensureDatabase creates the database if it is missing. A reset drops it first, but only if it has
// the ownership comment.
func ensureDatabase(ctx context.Context, serverURL string, options options) error {
	server, err := db.OpenDatabase(ctx, serverURL, "postgres")
	if err != nil {
		return err
	}
	defer server.Close()
	if err := server.CheckConnection(ctx); err != nil {
		return err
	}

	name, quotedName := options.databaseName, pgx.Identifier{options.databaseName}.Sanitize()
	isOwned, err := hasOwnershipComment(ctx, server, name)
	switch {
	case db.IsNotFound(err):
	case err != nil:
		return err
	case isOwned && options.shouldReset:
		if _, err := server.Pool.Exec(ctx, "DROP DATABASE "+quotedName+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	default:
		return nil
	}
	if _, err := server.Pool.Exec(ctx, "CREATE DATABASE "+quotedName+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %s (the role in DATABASE_URL needs CREATEDB): %w", name, err)
	}
	return nil
}

// claimDatabase sets the ownership comment on an empty database, and refuses any other that lacks it.
func claimDatabase(ctx context.Context, store *db.Store, name string) error {
	if isOwned, err := hasOwnershipComment(ctx, store, name); err != nil || isOwned {
		return err
	}
	var isInUse bool
	err := store.Pool.QueryRow(ctx, `
		SELECT current_database() IN ('postgres', 'template1') OR EXISTS (SELECT FROM pg_stat_user_tables)`).Scan(&isInUse)
	if err != nil {
		return fmt.Errorf("list tables of database %s: %w", name, err)
	}
	if isInUse {
		return fmt.Errorf("database %s was not created by the development server; choose another name with -database", name)
	}
	statement := fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", pgx.Identifier{name}.Sanitize(), ownershipComment)
	if _, err := store.Pool.Exec(ctx, statement); err != nil {
		return fmt.Errorf("set comment of database %s: %w", name, err)
	}
	return nil
}

// hasOwnershipComment returns a not-found error if the database does not exist.
func hasOwnershipComment(ctx context.Context, store *db.Store, name string) (bool, error) {
	var comment string
	err := store.Pool.QueryRow(ctx, `
		SELECT coalesce(shobj_description(oid, 'pg_database'), '') FROM pg_database WHERE datname = $1`, name).Scan(&comment)
	if err != nil {
		return false, fmt.Errorf("read comment of database %s: %w", name, err)
	}
	return comment == ownershipComment, nil
}
