// Package db connects to PostgreSQL. The queries are in queries/*.sql, and sqlc generates their
// Go methods.
package db

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

const (
	connectTimeout  = 2 * time.Second
	rollbackTimeout = 5 * time.Second
)

// Store runs queries on a connection pool.
type Store struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open creates a pool for databaseURL. It connects on first use.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{Queries: New(pool), Pool: pool}, nil
}

// Close closes every connection.
func (s *Store) Close() {
	s.Pool.Close()
}

// RunInTransaction commits if run returns nil, and rolls back otherwise.
//
// To rule out deadlocks, a transaction locks the user before the club, and several clubs in the
// order of their ids.
func (s *Store) RunInTransaction(ctx context.Context, run func(queries *Queries) error) error {
	transaction, err := s.Pool.Begin(ctx)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer func() {
		// Rolling back with a cancelled ctx would discard the connection.
		rollbackCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		_ = transaction.Rollback(rollbackCtx) // Does nothing after Commit.
	}()

	if err := run(s.WithTx(transaction)); err != nil {
		return err
	}
	if err := transaction.Commit(ctx); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	return nil
}
