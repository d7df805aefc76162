package db_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/migrations"
)

func TestMigrationsApplyAgainAfterTheirDownFiles(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		dbtest.Execute(t, store, string(statements))
	}
	dbtest.Execute(t, store, `DELETE FROM schema_migrations`)

	assert.NoError(t, store.Migrate())
}
