package migrations_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/migrations"
)

// createVersion7Database returns a database with four clubs, of which only "Active" has a promotion
// at dbtest.StartTime.
func createVersion7Database(t *testing.T) (*db.Store, *migrate.Migrate) {
	t.Helper()
	store, err := db.Open(t.Context(), dbtest.CreateEmptyDatabase(t))
	require.NoError(t, err)
	t.Cleanup(store.Close)
	migrator := newMigrator(t, store)
	require.NoError(t, migrator.Migrate(7))

	for name, dayOffsets := range map[string][]int{"Active": {-7, 0, 7}, "Between": {-7, 7}, "Ended": {-7}, "Never": {}} {
		clubID := dbtest.CreateClub(t, store, dbtest.Club{Name: name, Genres: []api.Genre{api.GenreTechno}, RatingSum: 9, RatingCount: 2})
		dbtest.CreateEvent(t, store, clubID, dbtest.Event{Kind: api.EventKindParty, StartsAt: dbtest.StartTime})
		for _, dayOffset := range dayOffsets {
			dbtest.CreateEvent(t, store, clubID, dbtest.Event{Kind: api.EventKindPromotion, StartsAt: dbtest.StartTime.AddDate(0, 0, dayOffset)})
		}
	}
	return store, migrator
}

func newMigrator(t *testing.T, store *db.Store) *migrate.Migrate {
	t.Helper()
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(store.Pool), &migratepgx.Config{})
	require.NoError(t, err)
	t.Cleanup(func() { _ = driver.Close() })
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	require.NoError(t, err)
	return migrator
}

// dumpRows returns the columns of clubs and events that version 7 has, as JSON.
func dumpRows(t *testing.T, store *db.Store) string {
	t.Helper()
	return dbtest.QueryValue[string](t, store, `
		SELECT jsonb_build_array(
			(SELECT jsonb_agg(to_jsonb(clubs) - 'promotions_start_at' - 'promotions_end_at' ORDER BY id) FROM clubs),
			(SELECT jsonb_agg(to_jsonb(events) - 'series_id' - 'week_index' ORDER BY id) FROM events)
		)::text`)
}

// listNamesWithPromotion calls list_nearest_clubs as a server of either version does.
func listNamesWithPromotion(t *testing.T, store *db.Store) []string {
	t.Helper()
	return dbtest.QueryValue[[]string](t, store,
		`SELECT array_agg(name) FROM list_nearest_clubs($1, $2, 50, 20, '{"hasPromotion": true}', NULL, $3)`,
		dbtest.Berlin.Lat, dbtest.Berlin.Lng, dbtest.StartTime)
}

func TestUpgradeKeepsClubsAndEvents(t *testing.T) {
	t.Parallel()
	store, migrator := createVersion7Database(t)
	expected := dumpRows(t, store)

	require.NoError(t, migrator.Up())

	assert.JSONEq(t, expected, dumpRows(t, store))
}

func TestVersion8FindsExistingPromotions(t *testing.T) {
	t.Parallel()
	store, migrator := createVersion7Database(t)

	require.NoError(t, migrator.Migrate(8))

	assert.Equal(t, []string{"Active"}, listNamesWithPromotion(t, store))
}

func TestUpgradeCanBeRolledBack(t *testing.T) {
	t.Parallel()
	store, migrator := createVersion7Database(t)
	expected := dumpRows(t, store)
	require.NoError(t, migrator.Up())

	require.NoError(t, migrator.Migrate(7))

	assert.JSONEq(t, expected, dumpRows(t, store))
	assert.Equal(t, []string{"Active"}, listNamesWithPromotion(t, store))
}

func TestMigrationsApplyAgainAfterAllAreRolledBack(t *testing.T) {
	t.Parallel()
	migrator := newMigrator(t, dbtest.NewStore(t))

	require.NoError(t, migrator.Down())

	assert.NoError(t, migrator.Up())
}
