package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func TestDeleteUserDeletesOnlyThatAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInAs(dbtest.User{Email: "mia@example.com"})
	server.SignInAs(dbtest.User{Email: "ben@example.com"})

	output, err := newProcess(t, buildServeEnvironment(t, server), "delete-user", "mia@example.com").CombinedOutput()

	require.NoError(t, err, string(output))
	assert.Equal(t, []string{"ben@example.com"}, dbtest.QueryValue[[]string](t, server.Store, `SELECT array_agg(email) FROM users`))
}

func TestDeleteUserNeedsTheMediaBucket(t *testing.T) {
	t.Parallel()
	output, err := runOnDatabase(t, dbtest.CreateDatabase(t), "delete-user", "mia@example.com")

	require.Error(t, err)
	assert.Contains(t, output, "missing environment variables: MEDIA_BUCKET_URL")
}
