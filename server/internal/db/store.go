// Package db connects to PostgreSQL. The queries are in queries/*.sql, and sqlc generates their
// Go methods.
package db

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	gojson "github.com/goccy/go-json"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

const (
	connectTimeout  = 2 * time.Second
	rollbackTimeout = 5 * time.Second
	// defaultMaxConnectionCount lets five servers share PostgreSQL's default of 100 connections.
	// pgx's own default follows the processor count, which is too few on a small machine.
	defaultMaxConnectionCount = 16
)

// Store runs queries on a connection pool.
type Store struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open creates a pool for databaseURL. It connects on first use.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	return OpenDatabase(ctx, databaseURL, "")
}

// OpenDatabase is like Open, but a non-empty databaseName replaces the one in databaseURL.
func OpenDatabase(ctx context.Context, databaseURL, databaseName string) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.Database = cmp.Or(databaseName, poolConfig.ConnConfig.Database)
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, connectTimeout)
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnectionCount
	}
	poolConfig.AfterConnect = func(ctx context.Context, connection *pgx.Conn) error {
		registerUUIDCodec(connection.TypeMap())
		registerJSONBCodec(connection.TypeMap())
		return configureUTC(ctx, connection)
	}

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{Queries: New(pool), Pool: pool}, nil
}

// registerJSONBCodec replaces encoding/json with go-json, which decodes clubs.hours five times as fast.
func registerJSONBCodec(typeMap *pgtype.Map) {
	typeMap.RegisterType(&pgtype.Type{
		Name: "jsonb", OID: pgtype.JSONBOID, Codec: &pgtype.JSONBCodec{Marshal: gojson.Marshal, Unmarshal: gojson.Unmarshal},
	})
}

// configureUTC keeps the time zones of this host and of PostgreSQL out of the responses.
func configureUTC(ctx context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := connection.Exec(ctx, `SET TIME ZONE 'UTC'`)
	return err
}

// CheckConnection returns a one-line error that names DATABASE_URL if PostgreSQL is unreachable.
func (s *Store) CheckConnection(ctx context.Context) error {
	if err := s.Pool.Ping(ctx); err != nil {
		// pgx writes one line for each address that it tried.
		return fmt.Errorf("cannot connect to PostgreSQL; start it or correct DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
	}
	return nil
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
