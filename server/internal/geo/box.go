package geo

import (
	"math"

	"nightpin.app/server/api"
)

// Box is a range of latitudes and longitudes.
type Box struct {
	SouthWest, NorthEast api.Coordinates
}

// WorldBox holds every position.
var WorldBox = Box{SouthWest: api.Coordinates{Lat: -90, Lng: -180}, NorthEast: api.Coordinates{Lat: 90, Lng: 180}}

// ComputeBoundingBox returns the box that extends radiusKm from centre in each direction. It ends
// at the poles and at the antimeridian.
func ComputeBoundingBox(centre api.Coordinates, radiusKm float64) Box {
	latSpan := radiusKm / EarthRadiusKm / radiansPerDegree
	lngSpan := latSpan / math.Cos(centre.Lat*radiansPerDegree)
	return Box{
		SouthWest: api.Coordinates{Lat: max(centre.Lat-latSpan, -90), Lng: max(centre.Lng-lngSpan, -180)},
		NorthEast: api.Coordinates{Lat: min(centre.Lat+latSpan, 90), Lng: min(centre.Lng+lngSpan, 180)},
	}
}
