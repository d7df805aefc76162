package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func listHotspots(server *apitest.Server) []api.Hotspot {
	return apitest.Decode[api.HotspotList](server.NewGuest().Get("/hotspots")).Items
}

func searchCities(server *apitest.Server, query string) []api.City {
	return apitest.Decode[api.CityList](server.NewGuest().Get("/geo/cities?q=" + url.QueryEscape(query))).Items
}

func TestBerlinIsTheFirstHotspot(t *testing.T) {
	t.Parallel()

	hotspots := listHotspots(apitest.NewServer(t))

	require.Len(t, hotspots, 20)
	assert.Equal(t, "Berlin, Germany", hotspots[0].City+", "+hotspots[0].CountryName)
}

func TestHotspotCountsApprovedClubsWithin50Km(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateClub(dbtest.Club{Name: "49 km north", Position: api.Coordinates{Lat: 52.96, Lng: 13.405}})
	server.CreateClub(dbtest.Club{Name: "51 km north", Position: api.Coordinates{Lat: 52.98, Lng: 13.405}})
	server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})

	assert.Equal(t, 1, listHotspots(server)[0].ClubCount)
}

func TestHotspotCountFollowsChangesToClubs(t *testing.T) {
	t.Parallel()
	for name, example := range map[string]struct {
		statement                     string
		expectedBerlin, expectedIbiza int
	}{
		"approval": {`UPDATE clubs SET status = 'approved'`, 2, 0},
		"closure":  {`UPDATE clubs SET status = 'closed'`, 0, 0},
		"move":     {`UPDATE clubs SET lat = 38.9, lng = 1.4`, 0, 1},
		"deletion": {`DELETE FROM clubs`, 0, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.CreateClub(dbtest.Club{})
			server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})

			dbtest.Execute(t, server.Store, example.statement)

			hotspots := listHotspots(server)
			assert.Equal(t, example.expectedBerlin, hotspots[0].ClubCount)
			assert.Equal(t, example.expectedIbiza, hotspots[1].ClubCount)
		})
	}
}

func TestCitySearchPutsTheIntendedCityFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for query, expected := range map[string]string{
		"Berl":    "Berlin DE",
		"paris":   "Paris FR",
		"münchen": "Munich DE",
		"Munich":  "Munich DE",
		"lodz":    "Łódź PL",
		"eivissa": "Ibiza ES",
		"NYC":     "New York US",
		"東京":      "Tokyo JP",
		"mykonos": "Mykonos GR",
	} {
		cities := searchCities(server, query)

		require.NotEmpty(t, cities, query)
		assert.Equal(t, expected, cities[0].Name+" "+cities[0].Country, query)
	}
}

func TestHotspotRanksAboveLargerCities(t *testing.T) {
	t.Parallel()

	cities := searchCities(apitest.NewServer(t), "ib")

	require.Len(t, cities, 8)
	assert.Equal(t, []string{"Ibiza", "Ibadan"}, []string{cities[0].Name, cities[1].Name})
}

func TestCitySearchAgreesWithEveryHotspot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{})

	for _, hotspot := range listHotspots(server) {
		actual := searchCities(server, hotspot.City)[0]

		assert.Equal(t, api.City{
			Name: hotspot.City, Region: actual.Region, Country: hotspot.Country, CountryName: hotspot.CountryName,
			Lat: hotspot.Lat, Lng: hotspot.Lng, IsHotspot: true, ClubCount: &hotspot.ClubCount,
		}, actual)
	}
}

func TestSymbolsMatchNoCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, query := range []string{"%", "_", `\`, "🪩"} {
		assert.Empty(t, searchCities(server, query), query)
	}
}

func TestCityIsFoundBesideOtherWords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for query, expected := range map[string]string{
		"ibiza clubs":                  "Ibiza",
		"Bangkok nightlife":            "Bangkok",
		"NYC clubs":                    "New York",
		"clubs in Sitges":              "Sitges",
		"Bar Harbor clubs":             "Bar Harbor",
		"techno berlin":                "Berlin",
		"münchen techno":               "Munich",
		"best house clubs in new york": "New York",
	} {
		cities := searchCities(server, query)

		require.Len(t, cities, 1, query)
		assert.Equal(t, expected, cities[0].Name, query)
	}
}

func TestWordOfAClubNameIsNotReadAsACity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, query := range []string{"Sol Negro", "Ministry of Sound", "Panorama Bar", "club der", "gay clubs", "rock clubs"} {
		assert.Empty(t, searchCities(server, query), query)
	}
}
