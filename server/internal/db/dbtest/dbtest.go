// Package dbtest gives each test its own migrated database on a real PostgreSQL server.
package dbtest

import (
	"context"
	"database/sql"
	"flag"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/migrations"
)

const (
	maxParallelTestCount = 4

	// PoolOptions are the query parameters of a test database's URL. A busy machine can take longer
	// to connect than the server allows by default.
	PoolOptions = "pool_max_conns=4&connect_timeout=30"
)

// RunTests is the TestMain of a package with more than a few database tests. By default, go test
// runs one package for each processor and as many tests in each, which on a large machine exceeds
// the 100 connections that PostgreSQL allows by default. The -parallel flag still overrides this.
func RunTests(m *testing.M) {
	lo.Must0(flag.Set("test.parallel", strconv.Itoa(maxParallelTestCount)))
	m.Run()
}

// NewStore returns a store on a new database.
func NewStore(t testing.TB) *db.Store {
	t.Helper()
	store, err := db.Open(context.Background(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// CreateDatabase clones the migrated template on the server at DATABASE_URL, by default the local
// socket, and returns the clone's URL. The database is dropped if the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneTemplate(t, migrator{})
}

// CreateEmptyDatabase is like CreateDatabase, without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneTemplate(t, pgtestdb.NoopMigrator{})
}

func cloneTemplate(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	t.Helper()
	server, err := pgconn.ParseConfig(os.Getenv("DATABASE_URL"))
	require.NoError(t, err, "parse DATABASE_URL")
	// pgtestdb puts the password into a URL without escaping it.
	escapedPassword := url.User(server.Password).String()

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		User:       server.User,
		Password:   escapedPassword,
		Port:       strconv.Itoa(int(server.Port)),
		Database:   "postgres",
		// The host of a URL cannot be a socket directory; the host parameter can.
		Host:    "localhost",
		Options: url.Values{"host": {server.Host}}.Encode(),
		// pgtestdb's own role would fail peer authentication.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: escapedPassword},
		ForceTerminateConnections: true,
	}, templateMigrator).URL() + "&" + PoolOptions
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	database, err := template.Connect()
	if err != nil {
		return err
	}
	return db.MigrateAndClose(database)
}
