// Package geo holds the geometry of coordinates on a spherical Earth.
package geo

import (
	"math"

	"github.com/pierrre/geohash"

	"nightpin.app/server/api"
)

const (
	// EarthRadiusKm is the mean radius. The app uses the same value.
	EarthRadiusKm = 6371.0088

	radiansPerDegree = math.Pi / 180
	geohashLength    = 9
)

// ComputeDistanceKm returns the great-circle distance, by the haversine formula.
func ComputeDistanceKm(from, to api.Coordinates) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine +
		math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * EarthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// EncodeGeohash returns the value of clubs.geohash for position.
func EncodeGeohash(position api.Coordinates) string {
	return geohash.Encode(position.Lat, position.Lng, geohashLength)
}
