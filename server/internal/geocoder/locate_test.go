package geocoder

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
)

func loadTable(t testing.TB) *Table {
	t.Helper()
	table, err := Load()
	require.NoError(t, err)
	return table
}

func TestLocateNamesTheCityThatAVisitorWould(t *testing.T) {
	t.Parallel()
	for _, example := range []struct {
		name     string
		lat, lng float64
		expected Location
	}{
		{"Kreuzberg", 52.4997, 13.4034, Location{"Berlin", "DE", "Europe/Berlin"}},
		{"Köpenick", 52.4450, 13.5750, Location{"Berlin", "DE", "Europe/Berlin"}},
		{"Potsdam", 52.3990, 13.0660, Location{"Potsdam", "DE", "Europe/Berlin"}},
		{"Bushwick", 40.7068, -73.9236, Location{"New York", "US", "America/New_York"}},
		{"Hoboken", 40.7440, -74.0324, Location{"Hoboken", "US", "America/New_York"}},
		{"Islington", 51.5362, -0.1030, Location{"London", "GB", "Europe/London"}},
		{"Pigalle", 48.8822, 2.3374, Location{"Paris", "FR", "Europe/Paris"}},
		{"Las Vegas Strip", 36.1024, -115.1700, Location{"Las Vegas", "US", "America/Los_Angeles"}},
		{"Roma Norte", 19.4190, -99.1620, Location{"Mexico City", "MX", "America/Mexico_City"}},
		{"Shibuya", 35.6595, 139.7005, Location{"Tokyo", "JP", "Asia/Tokyo"}},
		{"Gangnam", 37.5040, 127.0250, Location{"Seoul", "KR", "Asia/Seoul"}},
		{"Playa d'en Bossa", 38.8857, 1.4045, Location{"Ibiza", "ES", "Europe/Madrid"}},
		{"Paradise Beach", 37.4100, 25.3570, Location{"Mykonos", "GR", "Europe/Athens"}},
	} {
		actual := loadTable(t).Locate(api.Coordinates{Lat: example.lat, Lng: example.lng})

		assert.Equal(t, example.expected, actual, example.name)
	}
}

func TestLocateSearchesAcrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "FJ", loadTable(t).Locate(api.Coordinates{Lat: -16.8, Lng: -179.99}).Country)
}

func TestLocateAnswersFarFromAnyCity(t *testing.T) {
	t.Parallel()
	for _, position := range []api.Coordinates{{}, {Lat: -48.9, Lng: -123.4}, {Lat: 90, Lng: 180}, {Lat: -90, Lng: -180}} {
		assert.NotEmpty(t, loadTable(t).Locate(position).TimeZone, "%v", position)
	}
}

func BenchmarkLocate(b *testing.B) {
	table := loadTable(b)
	for b.Loop() {
		table.Locate(api.Coordinates{Lat: 52.4997, Lng: 13.4034})
	}
}

func BenchmarkNewTable(b *testing.B) {
	for b.Loop() {
		_, err := newTable()
		require.NoError(b, err)
	}
}
