package discovery

import (
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/searchtext"
)

const (
	maxCityWordCount = 3
	// Almost any text below minCityNameLength is an alternate name of some city.
	minCityNameLength = 3
	// cityCandidateLimit is the number of matches among which the city at the centre is looked for.
	cityCandidateLimit = 20
	// maxCitySplitCount bounds the queries of one search.
	maxCitySplitCount = 4
)

// citySplit is a search text read as a club's name and its city.
type citySplit struct {
	nameWords []string
	city      *geocoder.City
}

// listWholeCitySplits reads the last words as the whole name of a city.
func listWholeCitySplits(words []string, cities *geocoder.Table, centre *api.Coordinates) []citySplit {
	var splits []citySplit
	for start := max(1, len(words)-maxCityWordCount); start < len(words); start++ {
		if cityName := strings.Join(words[start:], " "); utf8.RuneCountInString(cityName) >= minCityNameLength && !searchtext.StartsGenericWord(cityName) {
			splits = append(splits, buildCitySplits(words[:start], cities.FindCities(cityName, nil), centre)...)
		}
	}
	return lo.Slice(splits, 0, maxCitySplitCount)
}

// listPartialCitySplits reads the last words as the start of a city's name, and then the first words as
// a whole one.
func listPartialCitySplits(words []string, cities *geocoder.Table, centre *api.Coordinates) []citySplit {
	var trailing, leading []citySplit
	for wordCount := min(maxCityWordCount, len(words)-1); wordCount > 0; wordCount-- {
		start := len(words) - wordCount
		trailingCities := cities.SearchCities(strings.Join(words[start:], " "), nil, cityCandidateLimit)
		trailing = append(trailing, buildCitySplits(words[:start], trailingCities, centre)...)
		leadingCities := cities.FindCities(strings.Join(words[:wordCount], " "), nil)
		leading = append(leading, buildCitySplits(words[wordCount:], leadingCities, centre)...)
	}
	return lo.Slice(append(trailing, leading...), 0, maxCitySplitCount)
}

// buildCitySplits pairs nameWords with up to three of matches: the first near centre, the first whose whole
// name matches, and the first of all. Generic words alone name no club.
func buildCitySplits(nameWords []string, matches []geocoder.Match, centre *api.Coordinates) []citySplit {
	nameWords = lo.DropRightWhile(nameWords, func(word string) bool { return word == "in" })
	if len(matches) == 0 || len(searchtext.RemoveGenericWords(nameWords)) == 0 {
		return nil
	}
	exact := lo.FindOrElse(matches, matches[0], func(match geocoder.Match) bool { return match.IsExact })
	near := lo.FindOrElse(matches, exact, func(match geocoder.Match) bool { return centre != nil && match.IsNear(*centre) })
	return lo.Map(lo.Uniq([]*geocoder.City{near.City, exact.City, matches[0].City}), func(city *geocoder.City, _ int) citySplit {
		return citySplit{nameWords: nameWords, city: city}
	})
}
