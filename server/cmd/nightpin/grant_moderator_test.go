package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db/dbtest"
)

func TestGrantModeratorAcceptsTheAddressInAnyCase(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	dbtest.CreateUser(t, store, dbtest.User{Email: "mia@example.com"})
	dbtest.CreateUser(t, store, dbtest.User{Email: "ben@example.com"})

	output, err := runOnDatabase(t, store.Pool.Config().ConnString(), "grant-moderator", "Mia@Example.com")

	require.NoError(t, err, output)
	actual := dbtest.QueryValue[[]string](t, store, `SELECT array_agg(email) FROM users WHERE is_moderator`)
	assert.Equal(t, []string{"mia@example.com"}, actual)
}

func TestGrantModeratorRefusesAnUnknownAddress(t *testing.T) {
	t.Parallel()
	output, err := runOnDatabase(t, dbtest.CreateDatabase(t), "grant-moderator", "mia@example.com")

	require.Error(t, err)
	assert.Contains(t, output, "no user has the address mia@example.com")
}
