package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/db/dbtest"
)

func TestClubsOfOneCityAreStoredTogether(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.importClubs("name,lat,lng\nOhm,52.51,13.42\nFold,51.51,-0.12\nElse,52.52,13.41\n")

	actual := dbtest.QueryValue[[]string](t, f.store, `SELECT array_agg(city ORDER BY ctid) FROM clubs`)
	assert.Equal(t, []string{"London", "Berlin", "Berlin"}, actual)
}

func TestImportUpdatesThePlannerStatistics(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.importClubs(generateTable(30))

	assert.Equal(t, 30, dbtest.QueryValue[int](t, f.store, `SELECT reltuples::integer FROM pg_class WHERE relname = 'clubs'`))
}
