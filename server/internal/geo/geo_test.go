package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geo"
)

var berlin = api.Coordinates{Lat: 52.52, Lng: 13.405}

func TestDistanceFollowsTheGreatCircle(t *testing.T) {
	t.Parallel()
	for name, example := range map[string]struct {
		from, to   api.Coordinates
		expectedKm float64
	}{
		"same position":           {berlin, berlin, 0},
		"Berlin to Paris":         {berlin, api.Coordinates{Lat: 48.8566, Lng: 2.3522}, 877.5},
		"across the antimeridian": {api.Coordinates{Lat: -16.8, Lng: 179.99}, api.Coordinates{Lat: -16.8, Lng: -179.99}, 2.1},
		"antipodes":               {berlin, api.Coordinates{Lat: -52.52, Lng: -166.595}, 20015.1},
	} {
		assert.InDelta(t, example.expectedKm, geo.ComputeDistanceKm(example.from, example.to), 0.05, name)
	}
}

func TestGeohashHasNineCharacters(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "u4pruydqq", geo.EncodeGeohash(api.Coordinates{Lat: 57.64911, Lng: 10.40744}))
}

func TestBoundingBoxExtendsByTheRadius(t *testing.T) {
	t.Parallel()
	box := geo.ComputeBoundingBox(berlin, 30)

	assert.InDelta(t, 30, geo.ComputeDistanceKm(berlin, api.Coordinates{Lat: box.NorthEast.Lat, Lng: berlin.Lng}), 0.01)
	assert.InDelta(t, 30, geo.ComputeDistanceKm(berlin, api.Coordinates{Lat: berlin.Lat, Lng: box.SouthWest.Lng}), 0.01)
}

func TestBoundingBoxEndsAtThePole(t *testing.T) {
	t.Parallel()
	assert.Equal(t, geo.WorldBox.NorthEast, geo.ComputeBoundingBox(api.Coordinates{Lat: 90}, 30).NorthEast)
}

func TestUnknownTimeZoneIsNamedInTheError(t *testing.T) {
	t.Parallel()
	_, err := geo.LoadTimeZone("Europe/Atlantis")

	assert.ErrorContains(t, err, `"Europe/Atlantis"`)
}
