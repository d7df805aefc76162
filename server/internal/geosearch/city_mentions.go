package geosearch

import (
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/searchtext"
)

// Almost any word below minMentionBytes is an alternate name of a major city.
const minMentionBytes = 4

// findMentionedCity returns at most one city, whose whole name query holds beside other words. Beside
// generic words, as in "clubs in Sitges", it can be any city. Beside others, as in "techno berlin",
// it is a major one at either end.
func findMentionedCity(query string, finder cityFinder) []geocoder.Match {
	words := lo.Without(searchtext.RemoveGenericWords(strings.Fields(searchtext.Normalize(query))), "in")
	for wordCount := len(words); wordCount > 0; wordCount-- {
		for _, nameWords := range [][]string{words[len(words)-wordCount:], words[:wordCount]} {
			name := strings.Join(nameWords, " ")
			cities := finder.findCities(name)
			if len(cities) > 0 && (wordCount == len(words) || (len(name) >= minMentionBytes && finder.isMajor(cities[0]))) {
				return cities[:1]
			}
		}
	}
	return nil
}
