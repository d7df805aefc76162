package httpapi_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/geo"
)

func moveNorthOfBerlin(distanceKm float64) api.Coordinates {
	return api.Coordinates{Lat: dbtest.Berlin.Lat + distanceKm/geo.EarthRadiusKm*180/math.Pi, Lng: dbtest.Berlin.Lng}
}

// requireOneClub returns the only club in the list at path.
func requireOneClub(t *testing.T, client *apitest.Client, path string) api.ClubSummary {
	t.Helper()
	items := apitest.Decode[api.ClubList](client.Get(path)).Items
	require.Len(t, items, 1)
	return items[0]
}

func TestNearbyClubsAscendByDistance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Position: moveNorthOfBerlin(1.8)})
	server.CreateClub(dbtest.Club{Position: moveNorthOfBerlin(0.4)})

	items := apitest.Decode[api.ClubList](server.NewGuest().Get("/clubs?" + berlinQuery)).Items

	require.Len(t, items, 2)
	assert.InDelta(t, 0.4, *items[0].DistanceKm, 0.001)
	assert.InDelta(t, 1.8, *items[1].DistanceKm, 0.001)
}

func TestRadiusDefaultsTo50Km(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Inside", Position: moveNorthOfBerlin(49.99)})
	server.CreateClub(dbtest.Club{Name: "Outside", Position: moveNorthOfBerlin(50.01)})

	assert.Equal(t, []string{"Inside"}, listFoundNames(server.NewGuest(), "/clubs?"+berlinQuery))
	assert.Equal(t, []string{"Inside"}, listFoundNames(server.NewGuest(), "/clubs/pins?"+berlinQuery))
}

func TestRadiusExcludesTheCornersOfItsBoundingBox(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	north := moveNorthOfBerlin(4.9)
	server.CreateClub(dbtest.Club{Name: "Club North", Position: north})
	server.CreateClub(dbtest.Club{Name: "Club North-East", Position: api.Coordinates{Lat: north.Lat, Lng: north.Lng + 0.06}})

	assertFilterPasses(t, server.NewGuest(), "radius=5", "Club North")
}

func TestNearbySearchCrossesTheAntimeridianAndThePoles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, example := range []struct {
		centre     string
		position   api.Coordinates
		expectedKm float64
	}{
		{"lat=-16.8&lng=179.99", api.Coordinates{Lat: -16.8, Lng: -179.99}, 2.1},
		{"lat=16.8&lng=-179.99", api.Coordinates{Lat: 16.8, Lng: 179.99}, 2.1},
		{"lat=0&lng=-180", api.Coordinates{Lat: 0, Lng: 180}, 0},
		{"lat=89.99&lng=10", api.Coordinates{Lat: 89.99, Lng: -170}, 2.2},
		{"lat=-90&lng=0", api.Coordinates{Lat: -89.99, Lng: 135}, 1.1},
	} {
		server.CreateClub(dbtest.Club{Position: example.position})

		club := requireOneClub(t, server.NewGuest(), "/clubs?radius=5&"+example.centre)

		assert.InDelta(t, example.expectedKm, *club.DistanceKm, 0.05, example.centre)
	}
}

func TestListStopsAt20AndPinsAt2000(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	dbtest.Execute(t, server.Store, `
		INSERT INTO clubs (name, search_name, lat, lng, geohash, city, country, time_zone, status, created_at)
		SELECT rank, rank, 52.52 + rank * 0.0001, 13.405, '', 'Berlin', 'DE', 'Europe/Berlin', 'approved', $1
		FROM generate_series(2001, 1, -1) AS rank`, dbtest.StartTime)

	listed := listFoundNames(server.NewGuest(), "/clubs?"+berlinQuery)
	pinned := listFoundNames(server.NewGuest(), "/clubs/pins?"+berlinQuery)

	require.Len(t, pinned, 2000)
	assert.Equal(t, "2000", pinned[1999])
	assert.Equal(t, pinned[:20], listed)
}

func TestPinsShowTheRoundedAverageAndAnActivePromotion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	north := api.Coordinates{Lat: 52.53, Lng: 13.405}
	ratedID := server.CreateClub(dbtest.Club{Name: "Rated", RatingSum: 87, RatingCount: 20})
	unratedID := server.CreateClub(dbtest.Club{Name: "Unrated", Position: north})
	dbtest.CreateEvent(t, server.Store, ratedID, dbtest.Event{Kind: api.EventKindPromotion, StartsAt: server.Clock.Now()})

	actual := apitest.Decode[api.ClubPinList](server.NewGuest().Get("/clubs/pins?" + berlinQuery)).Items

	assert.Equal(t, []api.ClubPin{
		{ID: ratedID, Name: "Rated", Lat: dbtest.Berlin.Lat, Lng: dbtest.Berlin.Lng, AverageRating: new(4.4), HasPromotion: true},
		{ID: unratedID, Name: "Unrated", Lat: north.Lat, Lng: north.Lng},
	}, actual)
}

func TestPinCoordinatesHaveFiveDecimals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Position: api.Coordinates{Lat: 52.5111234, Lng: 13.4430567}})

	pin := apitest.Decode[api.ClubPinList](server.NewGuest().Get("/clubs/pins?" + berlinQuery)).Items[0]

	assert.Equal(t, api.Coordinates{Lat: 52.51112, Lng: 13.44306}, api.Coordinates{Lat: pin.Lat, Lng: pin.Lng})
}

func TestListedOpeningIntervalsHaveTheClubsOffset(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Hours: []api.OpeningHours{{Weekday: int(time.Friday), Open: "23:00", Close: new("06:00")}}})
	server.Clock.Set(time.Date(2027, time.January, 9, 0, 30, 0, 0, time.UTC))

	club := requireOneClub(t, server.NewGuest(), "/clubs?"+berlinQuery)

	assert.Equal(t, "2027-01-09T06:00:00+01:00", club.OpeningIntervals[0].ClosesAt.Format(time.RFC3339))
}
