package geosearch

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/geocoder"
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

// hasWholeCity reports whether the query certainly holds a whole name of a city.
func (q addressQuery) hasWholeCity() bool {
	return q.isCityCertain && q.cities[0].IsExact
}

// parseAddress divides query into a street and the cities that it may name.
func parseAddress(query string, finder cityFinder) addressQuery {
	words := splitAddressWords(query)
	var parsed addressQuery
	if start, country := findTrailingCountry(words, finder); country != "" {
		finder.country = country
		parsed = parseCountryLast(words[:start], joinWords(words[start:]), finder)
	} else {
		parsed = selectBest(
			parseCountryFirst(words, finder), parseCityLast(words, finder), parseInnerCity(words, finder), parseCityFirst(words, finder),
		)
	}
	parsed = narrowToTown(parsed, finder)
	parsed.isCityCertain = parsed.isCityCertain && !finder.isAmbiguous(parsed.cities)
	parsed.text = joinWords(words)
	return parsed
}

// selectBest returns the first of candidates with a whole city, or else the first with any.
func selectBest(candidates ...addressQuery) addressQuery {
	candidates = slices.DeleteFunc(candidates, func(candidate addressQuery) bool { return len(candidate.cities) == 0 })
	return lo.FindOrElse(candidates, lo.FirstOrEmpty(candidates), addressQuery.hasWholeCity)
}

// findTrailingCountry returns the country whose name ends words, or "", and the index of that name.
func findTrailingCountry(words []string, finder cityFinder) (start int, country string) {
	for start = 1; start < len(words); start++ {
		if country = finder.table.FindCountry(joinWords(words[start:])); country == "" {
			continue
		}
		// In "Port of Spain" and "Athens, Georgia" the name is a part of the city's, or its region.
		if parsed := parseCityLast(words, finder); parsed.hasWholeCity() && len(parsed.street) < len(joinWords(words[:start])) {
			return 0, ""
		}
		return start, country
	}
	return 0, ""
}

// parseCountryLast finds a whole city in the words before countryName. Failing that, countryName may be
// a city too, as Singapore is.
func parseCountryLast(words []string, countryName string, finder cityFinder) addressQuery {
	parsed := selectBest(parseCityLast(words, finder), parseInnerCity(words, finder), parseCityFirst(words, finder))
	if parsed.hasWholeCity() {
		return parsed
	}
	cities := finder.findCities(countryName)
	return addressQuery{street: joinWords(words), cities: cities, isCityCertain: len(cities) > 0 && endsSegment(lo.LastOrEmpty(words))}
}

// parseCountryFirst reads "Japan, Tokyo, Shibuya, Maruyamacho, 2-16".
func parseCountryFirst(words []string, finder cityFinder) addressQuery {
	countryWords, rest := cutSegment(words)
	if finder.country = finder.table.FindCountry(joinWords(countryWords)); finder.country == "" {
		return addressQuery{}
	}
	return parseCityFirst(rest, finder)
}

// parseCityLast finds the longest end of words that names a city, or starts its name.
func parseCityLast(words []string, finder cityFinder) addressQuery {
	for start := range words {
		if start > 0 && !slices.ContainsFunc(words[:start], isStreetWord) {
			continue
		}
		parsed := addressQuery{street: joinWords(words[:start]), cities: finder.searchCities(joinWords(words[start:]))}
		previousWord := lo.LastOrEmpty(words[:start])
		switch {
		case len(parsed.cities) == 0:
			continue
		case endsSegment(previousWord):
			parsed.isCityCertain = true
		case !isStreetWord(previousWord):
			parsed.isCityCertain = slices.ContainsFunc(parsed.cities, finder.isWellKnown)
		case parsed.cities[0].IsExact:
			// "Oxford Street London" and "Rue de Paris" have the same form.
			parsed.isCityCertain = finder.isNearOrigin(parsed.cities[0]) || (finder.country != "" && finder.isMajor(parsed.cities[0]))
		default:
			// "Köpenicker Str" does not end in the start of Strasbourg.
			continue
		}
		return parsed
	}
	return addressQuery{}
}

// parseInnerCity finds the last whole name of a city that follows a comma or a number, and skips the
// unknown words after it: "Av. 8 d'Agost, Eivissa, Illes Balears".
func parseInnerCity(words []string, finder cityFinder) addressQuery {
	for start := len(words) - 1; start > 0 && slices.ContainsFunc(words[:start], isStreetWord); start-- {
		if previousWord := words[start-1]; isStreetWord(previousWord) && !endsSegment(previousWord) {
			continue
		}
		segment, _ := cutSegment(words[start:])
		for end := len(segment); end > 0; end-- {
			if cities := finder.findCities(joinWords(segment[:end])); len(cities) > 0 {
				return addressQuery{street: joinWords(words[:start]), cities: cities, isCityCertain: finder.isWellKnown(cities[0])}
			}
			// "Unit 4, Oxford Road" is not in Oxford. An address with a country has a city.
			if !isCode(segment[end-1]) && finder.country == "" {
				break
			}
		}
	}
	return addressQuery{}
}

// parseCityFirst reads "Berlin, Torstraße 1".
func parseCityFirst(words []string, finder cityFinder) addressQuery {
	cityWords, streetWords := cutSegment(words)
	cities := finder.findCities(joinWords(cityWords))
	if !slices.ContainsFunc(cities, finder.isWellKnown) {
		return addressQuery{}
	}
	return addressQuery{street: joinWords(streetWords), cities: cities, isCityCertain: finder.isExpected(cities[0])}
}

// narrowToTown corrects a query whose city is the name of a province or an island, as in "Carrer
// Major 1, Sitges, Barcelona".
func narrowToTown(query addressQuery, finder cityFinder) addressQuery {
	commaIndex := strings.LastIndex(query.street, ",")
	if commaIndex < 0 || !query.hasWholeCity() {
		return query
	}
	for _, town := range finder.findCities(query.street[commaIndex+1:]) {
		if town.Area == query.cities[0].Area && town.ParentName == "" {
			return addressQuery{street: query.street[:commaIndex], cities: []geocoder.Match{town}, isCityCertain: true}
		}
	}
	return query
}
