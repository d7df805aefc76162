package importer_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/importer"
)

const (
	fullTable = "osm_id,name,lat,lng,address,website,hours,genres,dress_code,price_level\n" +
		"node/1,Kühlhaus,52.51,13.42,Uferstraße 7,example.com,Fr 23:00-06:00,techno,casual,2\n"
	minimalTable = "name,lat,lng\nKühlhaus,52.51,13.42\n"
)

type fixture struct {
	t       *testing.T
	store   *db.Store
	service *importer.Service
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	cities, err := geocoder.Load()
	require.NoError(t, err)
	store := dbtest.NewStore(t)
	return fixture{t: t, store: store, service: importer.NewService(store, cities, func() time.Time { return dbtest.StartTime })}
}

func (f fixture) tryImport(content string) (importer.Report, error) {
	return f.service.ImportClubs(f.t.Context(), []byte(content), func(int, int) {})
}

func (f fixture) importClubs(content string) importer.Report {
	f.t.Helper()
	report, err := f.tryImport(content)
	require.NoError(f.t, err)
	return report
}

func (f fixture) countClubs() int {
	return dbtest.QueryValue[int](f.t, f.store, `SELECT count(*) FROM clubs`)
}

func (f fixture) getOnlyClub() db.Club {
	f.t.Helper()
	require.Equal(f.t, 1, f.countClubs())
	club, err := f.store.GetClub(f.t.Context(), dbtest.QueryValue[uuid.UUID](f.t, f.store, `SELECT id FROM clubs`))
	require.NoError(f.t, err)
	return club
}

func generateTable(clubCount int) string {
	var table strings.Builder
	table.WriteString("name,lat,lng\n")
	for number := 1; number <= clubCount; number++ {
		fmt.Fprintf(&table, "Club %d,52.51,13.42\n", number)
	}
	return table.String()
}

func TestImportStoresAnApprovedClubWithItsDerivedValues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	hours := []api.OpeningHours{{Weekday: 5, Open: "23:00", Close: new("06:00")}}

	f.importClubs(fullTable)

	actual := f.getOnlyClub()
	expected := actual
	expected.Status, expected.OSMID, expected.Website = api.ClubStatusApproved, new("node/1"), "https://example.com"
	expected.Name, expected.SearchName = "Kühlhaus", "kuhlhaus"
	expected.Address, expected.SearchAddress = "Uferstraße 7", "uferstrasse 7"
	expected.Lat, expected.Lng, expected.Geohash = 52.51, 13.42, "u33d9rhhu"
	expected.City, expected.Country, expected.TimeZone = "Berlin", "DE", "Europe/Berlin"
	expected.Genres, expected.DressCode, expected.PriceLevel = []api.Genre{"techno"}, new(api.DressCodeCasual), new(2)
	expected.Hours, expected.OpenMinutes = hours, db.NewOpenMinutes(hours)
	assert.Equal(t, expected, actual)
}

func TestStatedCityAndCountryOverrideTheCityTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.importClubs("name,lat,lng,city,country\nA,51.86,6.48,Dinxperlo,nl\n")

	club := f.getOnlyClub()
	assert.Equal(t, "Dinxperlo NL", club.City+" "+club.Country)
}

func TestImportingAgainCorrectsAnAlternateCityName(t *testing.T) {
	t.Parallel()
	const table = "name,lat,lng,city\nA,52.08,4.31,Den Haag\n"
	f := newFixture(t)
	f.importClubs(table)
	dbtest.Execute(t, f.store, `UPDATE clubs SET city = 'Den Haag'`)

	f.importClubs(table)

	assert.Equal(t, "The Hague", f.getOnlyClub().City)
}

func TestImportingAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importClubs(fullTable)

	assert.Equal(t, "0 created, 0 updated, 1 unchanged, 0 skipped\n", f.importClubs(fullTable).String())
}

func TestColumnThatAFileLacksErasesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importClubs(fullTable)
	expected := f.getOnlyClub()
	expected.PriceLevel = new(4)

	f.importClubs("name,lat,lng,price_level\nKühlhaus,52.51,13.42,4\n")

	assert.Equal(t, expected, f.getOnlyClub())
}

func TestHoursNoteReplacesOutdatedHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importClubs(fullTable)

	f.importClubs("name,lat,lng,hours\nKühlhaus,52.51,13.42,During events\n")

	club := f.getOnlyClub()
	assert.Empty(t, club.Hours)
	assert.Equal(t, "During events", club.HoursNote)
}

func TestOpenStreetMapIDMatchesARenamedAndMovedClub(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importClubs(fullTable)

	f.importClubs("osm_id,name,lat,lng\nnode/1,Cold Store,51.51,-0.12\n")

	club := f.getOnlyClub()
	assert.Equal(t, []string{"Cold Store", "London", "Europe/London"}, []string{club.Name, club.City, club.TimeZone})
}

func TestNameMatchesOnlyWithin100Metres(t *testing.T) {
	t.Parallel()
	for row, expectedClubCount := range map[string]int{"KUHLHAUS,52.5092,13.42": 1, "Kühlhaus,52.511,13.42": 2, "Other,52.51,13.42": 2} {
		f := newFixture(t)
		f.importClubs(minimalTable)

		f.importClubs("name,lat,lng\n" + row)

		assert.Equal(t, expectedClubCount, f.countClubs(), row)
	}
}

func TestClubMappedAsANodeAndABuildingIsCreatedOnce(t *testing.T) {
	t.Parallel()

	report := newFixture(t).importClubs("osm_id,name,lat,lng\nnode/1,A,52.51,13.42\nway/2,A,52.5101,13.42\n")

	assert.Equal(t, `Skipped, duplicate in the file: 1
  row 3 "A": the same club as row 2
1 created, 0 updated, 0 unchanged, 1 skipped
`, report.String())
}

func TestClubThatAPersonRenamedIsNeitherOverwrittenNorDuplicated(t *testing.T) {
	t.Parallel()
	for _, table := range []string{fullTable, minimalTable} {
		f := newFixture(t)
		f.importClubs(table)
		dbtest.Execute(t, f.store, `UPDATE clubs SET name = 'Renamed', edited_at = $1`, dbtest.StartTime)

		f.importClubs(table)

		assert.Equal(t, "Renamed", f.getOnlyClub().Name)
	}
}

func TestClosedClubStaysClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importClubs(minimalTable)
	dbtest.Execute(t, f.store, `UPDATE clubs SET status = 'closed'`)

	f.importClubs(fullTable)

	assert.Equal(t, api.ClubStatusClosed, f.getOnlyClub().Status)
}

func TestRejectedSubmissionDoesNotBlockTheClub(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	dbtest.CreateClub(t, f.store, dbtest.Club{
		Name: "Kühlhaus", Position: api.Coordinates{Lat: 52.51, Lng: 13.42}, Status: api.ClubStatusRejected,
	})

	assert.Equal(t, 1, f.importClubs(minimalTable).CreatedCount)
}

func TestFailedUpdateRollsTheCreatedClubsBack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importClubs(minimalTable)
	dbtest.Execute(t, f.store, `ALTER TABLE clubs ADD CONSTRAINT injected_fault CHECK (price_level IS NULL)`)

	_, err := f.tryImport(fullTable + "node/2,New,52.52,13.43\n")

	require.ErrorContains(t, err, "injected_fault")
	assert.Equal(t, 1, f.countClubs())
}

func TestSimultaneousImportsCreateEachClubOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			_, err := f.tryImport(generateTable(50))
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 50, f.countClubs())
}

func TestImportedClubsCountTowardsTheirHotspot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.importClubs(generateTable(3))

	assert.Equal(t, 3, dbtest.QueryValue[int](t, f.store, `SELECT club_count FROM hotspots WHERE city = 'Berlin'`))
}

func TestProgressIsReportedAfterEachBatch(t *testing.T) {
	t.Parallel()
	var steps [][2]int

	_, err := newFixture(t).service.ImportClubs(t.Context(), []byte(generateTable(1001)), func(completedCount, totalCount int) {
		steps = append(steps, [2]int{completedCount, totalCount})
	})

	require.NoError(t, err)
	assert.Equal(t, [][2]int{{1000, 1001}, {1001, 1001}}, steps)
}
