package geosearch

import (
	"slices"
	"strings"
	"unicode"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/geocoder"
)

const (
	// Smaller towns too often share a name with a street: Rivoli, Broadway, Street.
	minMajorPopulation = 100_000
	// When the best match is within regionRadiusKm of the origin, the ones beyond it are left out.
	regionRadiusKm = 2000
	// A name means its largest city if that is minDominanceRatio times as large as the next, or has
	// minDominantPopulation.
	minDominanceRatio     = 5
	minDominantPopulation = 300_000
)

// cityFinder looks up the cities that a part of an address can name.
type cityFinder struct {
	table      *geocoder.Table
	hotspotIDs []int
	// origin is the position that the user is looking at, or nil.
	origin *api.Coordinates
	// country is the one that the address states, or "".
	country string
}

// findCities returns the cities of which name is a whole name.
func (f cityFinder) findCities(name string) []geocoder.Match {
	return f.selectPlausible(name, f.table.FindCities(name, f.hotspotIDs))
}

// searchCities also accepts the start of a name, and a name with its region. Once the best match is
// typed in full, it drops the partial ones, such as New Berlin.
func (f cityFinder) searchCities(text string) []geocoder.Match {
	if cities := f.findCities(text); slices.ContainsFunc(cities, f.isExpected) {
		return cities
	}
	cities := f.table.SearchCities(text, f.hotspotIDs, resultLimit)
	if len(cities) > 0 && cities[0].IsExact {
		cities = slices.DeleteFunc(cities, func(city geocoder.Match) bool { return !city.IsExact })
	}
	return f.selectPlausible(text, cities)
}

// selectPlausible narrows the cities that text matches to the stated country, and then to the
// surroundings of the origin.
func (f cityFinder) selectPlausible(text string, cities []geocoder.Match) []geocoder.Match {
	// Some alternate names are numbers.
	if !strings.ContainsFunc(text, unicode.IsLetter) {
		return nil
	}
	if f.country != "" {
		cities = slices.DeleteFunc(cities, func(city geocoder.Match) bool { return city.Country != f.country })
	}
	if slices.ContainsFunc(cities, f.isNearOrigin) {
		return slices.DeleteFunc(cities, func(city geocoder.Match) bool { return !f.isNearOrigin(city) })
	}
	if len(cities) > 0 && f.isInOriginRegion(cities[0]) {
		return slices.DeleteFunc(cities, func(city geocoder.Match) bool { return !f.isInOriginRegion(city) })
	}
	return cities
}

// isAmbiguous reports whether cities, best first, are distant namesakes in several countries, none of
// which stands out. The address is then more likely in a village near the origin that the table lacks.
func (f cityFinder) isAmbiguous(cities []geocoder.Match) bool {
	if f.origin == nil || len(cities) < 2 || f.isInOriginRegion(cities[0]) || f.isHotspot(cities[0]) {
		return false
	}
	best, next := cities[0], cities[1]
	return best.Country != next.Country && best.Population < min(minDominanceRatio*next.Population, minDominantPopulation)
}

func (f cityFinder) isWellKnown(city geocoder.Match) bool {
	return city.IsExact && (f.isMajor(city) || f.isExpected(city))
}

func (f cityFinder) isMajor(city geocoder.Match) bool {
	return city.Population >= minMajorPopulation || f.isHotspot(city)
}

func (f cityFinder) isHotspot(city geocoder.Match) bool {
	return slices.Contains(f.hotspotIDs, city.GeoNamesID)
}

// isExpected reports whether the stated country or the origin points to city.
func (f cityFinder) isExpected(city geocoder.Match) bool {
	return city.Country == f.country || f.isNearOrigin(city)
}

func (f cityFinder) isNearOrigin(city geocoder.Match) bool {
	return f.origin != nil && city.IsNear(*f.origin)
}

func (f cityFinder) isInOriginRegion(city geocoder.Match) bool {
	return f.origin != nil && geo.ComputeDistanceKm(*f.origin, city.Position) <= regionRadiusKm
}
