package main

import (
	"context"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

// chooseDatabaseName returns an unused name, and drops that database when the test ends.
func chooseDatabaseName(t *testing.T) string {
	t.Helper()
	name, otherStore := "nightpin-test-"+uuid.NewString(), dbtest.NewStore(t)
	t.Cleanup(func() {
		_, err := otherStore.Pool.Exec(context.WithoutCancel(t.Context()), `DROP DATABASE "`+name+`" WITH (FORCE)`)
		require.NoError(t, err)
	})
	return name
}

func prepareTestDatabase(t *testing.T, serverURL string, options options) *db.Store {
	t.Helper()
	store, err := prepareDatabase(t.Context(), serverURL, options)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

func countUsers(t *testing.T, store *db.Store) int {
	t.Helper()
	return dbtest.QueryValue[int](t, store, `SELECT count(*) FROM users`)
}

func countUsersAfterRestart(t *testing.T, shouldReset bool) int {
	t.Helper()
	serverURL, options := os.Getenv("DATABASE_URL"), options{databaseName: chooseDatabaseName(t), shouldReset: shouldReset}
	dbtest.CreateUser(t, prepareTestDatabase(t, serverURL, options), dbtest.User{})
	return countUsers(t, prepareTestDatabase(t, serverURL, options))
}

func TestRestartKeepsTheData(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 1, countUsersAfterRestart(t, false))
}

func TestResetDeletesTheData(t *testing.T) {
	t.Parallel()
	assert.Zero(t, countUsersAfterRestart(t, true))
}

func TestDatabaseNamedInTheURLIsNotUsed(t *testing.T) {
	t.Parallel()
	expected := chooseDatabaseName(t)

	store := prepareTestDatabase(t, dbtest.CreateDatabase(t), options{databaseName: expected})

	assert.Equal(t, expected, dbtest.QueryValue[string](t, store, `SELECT current_database()`))
}

func TestResetRefusesAnUnrelatedDatabase(t *testing.T) {
	t.Parallel()
	unrelatedStore := dbtest.NewStore(t)
	dbtest.CreateUser(t, unrelatedStore, dbtest.User{})
	name := unrelatedStore.Pool.Config().ConnConfig.Database

	_, err := prepareDatabase(t.Context(), os.Getenv("DATABASE_URL"), options{databaseName: name, shouldReset: true})

	require.ErrorContains(t, err, "was not created by the development server")
	assert.Equal(t, 1, countUsers(t, unrelatedStore))
}

func TestUnreachablePostgreSQLIsOneLineThatNamesTheVariable(t *testing.T) {
	t.Parallel()
	_, err := prepareDatabase(t.Context(), "host="+t.TempDir()+","+t.TempDir(), options{databaseName: "nightpin_dev"})

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
