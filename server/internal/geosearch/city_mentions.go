package geosearch

import (
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/searchtext"
)

// Almost any word below minMentionBytes is an alternate name of a major city.
const minMentionBytes = 4

// findMentionedCity returns at most one city, whose whole name query holds beside other words.
func findMentionedCity(query string, finder cityFinder) []geocoder.Match {
	allWords := strings.Fields(searchtext.Normalize(query))
	words := lo.Without(lo.Without(allWords, searchtext.CollectiveWords...), "in")
	var cities []geocoder.Match
	if len(words) < len(allWords) {
		cities = findNamedCities(strings.Join(words, " "), finder)
	}
	return lo.Slice(append(cities, findMajorCitiesAtEnds(words, finder)...), 0, 1)
}

// findNamedCities reads what remains of "clubs in Sitges": a city's own name, or any name of a hotspot.
func findNamedCities(name string, finder cityFinder) []geocoder.Match {
	return lo.Filter(finder.findCities(name), func(city geocoder.Match, _ int) bool {
		return finder.isHotspot(city) || (len(name) >= minMentionBytes && searchtext.Normalize(city.Name) == name)
	})
}

// findMajorCitiesAtEnds reads "techno berlin" and "berlin techno". Longer names come first.
func findMajorCitiesAtEnds(words []string, finder cityFinder) []geocoder.Match {
	var cities []geocoder.Match
	for wordCount := len(words); wordCount > 0; wordCount-- {
		for _, nameWords := range [][]string{words[len(words)-wordCount:], words[:wordCount]} {
			if name := strings.Join(nameWords, " "); len(name) >= minMentionBytes {
				cities = append(cities, finder.findCities(name)...)
			}
		}
	}
	return lo.Filter(cities, func(city geocoder.Match, _ int) bool { return finder.isMajor(city) })
}
