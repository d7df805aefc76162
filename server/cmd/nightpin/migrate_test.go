package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

func TestMigrateCanRunTwiceWithOnlyTheDatabaseURL(t *testing.T) {
	t.Parallel()
	databaseURL := dbtest.CreateEmptyDatabase(t)

	for range 2 {
		output, err := runOnDatabase(t, databaseURL, "migrate")
		require.NoError(t, err, output)
	}

	store, err := db.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer store.Close()
	assert.NoError(t, store.CheckMigrated(t.Context()))
}
