package db_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

func TestTimestampsAreReadInUTC(t *testing.T) {
	t.Parallel()
	actual := dbtest.QueryValue[time.Time](t, dbtest.NewStore(t), `SELECT timestamptz '2027-01-09 04:00+09'`)

	assert.Same(t, time.UTC, actual.Location())
}

func TestTimestampsInJSONIgnoreTheTimeZoneOfPostgreSQL(t *testing.T) {
	t.Parallel()
	store, err := db.Open(t.Context(), dbtest.CreateDatabase(t)+"&timezone=Asia/Tokyo")
	require.NoError(t, err)
	t.Cleanup(store.Close)

	actual := dbtest.QueryValue[string](t, store, `SELECT to_jsonb(timestamptz '2027-01-09 04:00+09')::text`)

	assert.Equal(t, `"2027-01-08T19:00:00+00:00"`, actual)
}
