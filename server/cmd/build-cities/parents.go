package main

import (
	"math"
	"slices"
	"strings"

	"nightpin.app/server/internal/geo"
)

const (
	// A city's extent is estimated as a disc of this density, up to maxRadiusKm.
	inhabitantsPerSquareKm = 2000
	maxRadiusKm            = 20

	minParentPopulation      = 200_000
	minParentPopulationRatio = 2
	maxDistrictDistanceKm    = 30
)

// assignParents names the larger city that each entry is part of, and drops the districts that
// have none. cities are sorted largest first.
func assignParents(cities []city) []city {
	parentsByRegion := map[string][]city{}
	for index, child := range cities {
		parents := parentsByRegion[child.getRegionKey()]
		if parentIndex := slices.IndexFunc(parents, child.isPartOf); parentIndex >= 0 {
			cities[index].parentName = parents[parentIndex].name
		} else if !child.isDistrict {
			parentsByRegion[child.getRegionKey()] = append(parents, child)
		}
	}
	return slices.DeleteFunc(cities, func(entry city) bool { return entry.isDistrict && entry.parentName == "" })
}

// isPartOf also recognises the boroughs that GeoNames lists as cities, such as Brooklyn and
// Islington: they lie within the division and the extent of a much larger city.
func (c city) isPartOf(parent city) bool {
	if !strings.HasPrefix(c.divisionPath, parent.divisionPath) {
		return false
	}
	distanceKm := geo.ComputeDistanceKm(c.position, parent.position)
	if c.isDistrict {
		return distanceKm <= maxDistrictDistanceKm
	}
	radiusKm := math.Sqrt(float64(parent.population) / inhabitantsPerSquareKm / math.Pi)
	return distanceKm <= min(radiusKm, maxRadiusKm) &&
		parent.population >= max(minParentPopulation, minParentPopulationRatio*c.population)
}
