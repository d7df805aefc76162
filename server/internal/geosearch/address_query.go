package geosearch

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/geocoder"
)

const (
	cityRadiusKm = 30
	// Smaller towns too often share a name with a street: Rivoli, Broadway, Street.
	minWellKnownPopulation = 100_000
)

var (
	// postcodePattern matches 10179, 01305-000, 1200-109, 150-0043, 1017 SG and EC1M 6HJ.
	postcodePattern = regexp.MustCompile(
		`[ ,]+(\d{5,6}(-\d{3,4})?|\d{4}-\d{3}|\d{3}-\d{4}|\d{4} ?[A-Z]{2}|(?i:[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}))([ ,]+|$)`)
	// Four digits are a postcode only after a house number.
	shortPostcodePattern = regexp.MustCompile(`(\d[a-zA-Z]?)[ ,]+\d{4}([ ,]+|$)`)
	commaPattern         = regexp.MustCompile(` *,[ ,]*`)
)

// addressQuery is typed text, divided into a street and a city.
type addressQuery struct {
	// text is the whole query without its postcode.
	text string
	// street is the text before the city's name. It is empty if text is only a city.
	street string
	cities []geocoder.Match
	// isCityCertain is false if the whole text could also be a street.
	isCityCertain bool
}

// addressParser holds what tells a city's name from a street's.
type addressParser struct {
	cities     *geocoder.Table
	hotspotIDs []int
	// origin is the position that the user is looking at, or nil.
	origin *api.Coordinates
}

// parseQuery finds the longest end of query that names a city, or else a city before its first comma.
func (p addressParser) parseQuery(query string) addressQuery {
	words := splitAddressWords(query)
	text := strings.Join(words, " ")
	for start := range words {
		if cities, isCertain := p.matchCities(words[:start], words[start:]); len(cities) > 0 {
			street := strings.TrimSuffix(strings.Join(words[:start], " "), ",")
			return addressQuery{text: text, street: street, cities: cities, isCityCertain: isCertain}
		}
	}
	if cityName, street, hasComma := strings.Cut(text, ", "); hasComma {
		if cities := p.searchCities(cityName); slices.ContainsFunc(cities, p.isWellKnown) {
			return addressQuery{text: text, street: street, cities: cities, isCityCertain: p.isNearOrigin(cities[0])}
		}
	}
	return addressQuery{text: text}
}

// matchCities returns the cities that cityWords can name when they follow streetWords.
func (p addressParser) matchCities(streetWords, cityWords []string) (cities []geocoder.Match, isCertain bool) {
	if len(streetWords) > 0 && !slices.ContainsFunc(streetWords, isStreetWord) {
		return nil, false
	}
	cities = p.searchCities(strings.Join(cityWords, " "))
	previousWord := lo.LastOrEmpty(streetWords)
	switch {
	case strings.HasSuffix(previousWord, ","):
		return cities, true
	case !isStreetWord(previousWord):
		return cities, slices.ContainsFunc(cities, p.isWellKnown)
	case len(cities) > 0 && cities[0].IsExact:
		// "Oxford Street London" and "Rue de Paris" have the same form.
		return cities, p.isNearOrigin(cities[0])
	default:
		// "Köpenicker Str" does not end in the start of Strasbourg.
		return nil, false
	}
}

// searchCities puts the cities near the origin first. Once the best match is typed in full, it
// drops the partial ones, such as New Berlin.
func (p addressParser) searchCities(name string) []geocoder.Match {
	cities := p.cities.SearchCities(name, p.hotspotIDs, resultLimit)
	if len(cities) > 0 && cities[0].IsExact {
		cities = slices.DeleteFunc(cities, func(city geocoder.Match) bool { return !city.IsExact })
	}
	near, far := lo.FilterReject(cities, func(city geocoder.Match, _ int) bool { return p.isNearOrigin(city) })
	return slices.Concat(near, far)
}

func (p addressParser) isWellKnown(city geocoder.Match) bool {
	return city.IsExact &&
		(city.Population >= minWellKnownPopulation || slices.Contains(p.hotspotIDs, city.GeoNamesID) || p.isNearOrigin(city))
}

func (p addressParser) isNearOrigin(city geocoder.Match) bool {
	return p.origin != nil && geo.ComputeDistanceKm(*p.origin, city.Position) <= cityRadiusKm
}

// splitAddressWords replaces a postcode with a comma. Each comma stays on the word before it.
func splitAddressWords(query string) []string {
	text := postcodePattern.ReplaceAllString(strings.Join(strings.Fields(query), " "), ",")
	text = shortPostcodePattern.ReplaceAllString(text, "$1,")
	return strings.Fields(strings.Trim(commaPattern.ReplaceAllString(text, ", "), ", "))
}

// isStreetWord is false for house numbers, such as 70 and 12a, and for punctuation.
func isStreetWord(word string) bool {
	return strings.ContainsFunc(word, unicode.IsLetter) && strings.IndexFunc(word, unicode.IsDigit) != 0
}
