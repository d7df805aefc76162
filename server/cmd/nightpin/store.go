package main

import (
	"context"
	"os"

	"github.com/caarlos0/env/v11"

	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
)

// openStore connects to DATABASE_URL, and refuses a database that lacks a migration.
func openStore(ctx context.Context) (*db.Store, error) {
	store, err := connectToDatabase(ctx)
	if err != nil {
		return nil, err
	}
	if err := store.CheckMigrated(ctx); err != nil {
		store.Close()
		return nil, err
	}
	return store, nil
}

func connectToDatabase(ctx context.Context) (*db.Store, error) {
	databaseURL, err := config.LoadVariable(env.ToMap(os.Environ()), "DATABASE_URL")
	if err != nil {
		return nil, err
	}
	store, err := db.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := store.CheckConnection(ctx); err != nil {
		store.Close()
		return nil, err
	}
	return store, nil
}
