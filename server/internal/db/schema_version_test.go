package db_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/db/dbtest"
)

func checkMigratedAfter(t *testing.T, statement string) error {
	t.Helper()
	store := dbtest.NewStore(t)
	dbtest.Execute(t, store, statement)
	return store.CheckMigrated(t.Context())
}

func TestOlderSchemaIsRefused(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, checkMigratedAfter(t, `UPDATE schema_migrations SET version = version - 1`), "nightpin migrate")
}

func TestUnfinishedMigrationIsRefused(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, checkMigratedAfter(t, `UPDATE schema_migrations SET dirty = true`), "did not finish")
}

func TestNewerSchemaIsAccepted(t *testing.T) {
	t.Parallel()
	assert.NoError(t, checkMigratedAfter(t, `UPDATE schema_migrations SET version = version + 1`))
}
