package geocoder

import (
	"cmp"
	"iter"
	"math"
	"slices"
	"strings"

	"nightpin.app/server/internal/searchtext"
)

const (
	// Large cities have hundreds of obscure alternate names, so the start of one is weak evidence.
	partialAlternateDivisor = 20
	minAlternatePrefixBytes = 3
	// GeoNames does not mark historic names, such as Manchester for Richmond. An alternate name that
	// is another city's own name ranks last, unless its city is this many times as large: Roma is Rome.
	minAlternatePopulationRatio = 50
	// rankOffset exceeds every population.
	rankOffset = 100_000_000
)

// Match is a city that a search found.
type Match struct {
	*City
	// IsExact means that the query holds a whole name of the city, not only the start of one.
	IsExact bool
	score   int
}

// SearchCities returns up to limit cities with a name, or a word of their primary name, that starts
// with query: those with a GeoNames id in preferredIDs first, then by population, and a city's own
// name above another's alternate one. A whole name can be followed by a region or country, as in
// "Paris, Texas".
func (t *Table) SearchCities(query string, preferredIDs []int, limit int) []Match {
	text := searchtext.Normalize(query)
	if text == "" {
		return nil
	}
	if matches := t.rankEntries(t.findCandidates(text), text, preferredIDs, limit); len(matches) > 0 {
		return matches
	}
	words := strings.Fields(text)
	for wordCount := len(words) - 1; wordCount > 0; wordCount-- {
		matches := slices.DeleteFunc(t.rankByName(strings.Join(words[:wordCount], " "), preferredIDs), func(match Match) bool {
			return !match.matchesWords(words[wordCount:])
		})
		if len(matches) > 0 {
			return matches[:min(len(matches), limit)]
		}
	}
	return nil
}

// FindCities returns every city of which name is a whole name, in the order of SearchCities.
func (t *Table) FindCities(name string, preferredIDs []int) []Match {
	return slices.DeleteFunc(t.rankByName(searchtext.Normalize(name), preferredIDs), func(match Match) bool { return !match.IsExact })
}

// findCandidates returns the entries that text can match, equal names first. A short text matches an
// alternate name only in full, as "LA" does.
func (t *Table) findCandidates(text string) []iter.Seq[nameEntry] {
	if len(text) < minAlternatePrefixBytes {
		return []iter.Seq[nameEntry]{t.names.findByName(text), t.primaryNames.findByPrefix(text)}
	}
	return []iter.Seq[nameEntry]{t.names.findByPrefix(text)}
}

func (t *Table) rankByName(text string, preferredIDs []int) []Match {
	return t.rankEntries([]iter.Seq[nameEntry]{t.names.findByName(text)}, text, preferredIDs, math.MaxInt)
}

// rankEntries returns the best limit cities of candidates, whose names start with text.
func (t *Table) rankEntries(candidates []iter.Seq[nameEntry], text string, preferredIDs []int, limit int) []Match {
	minAlternatePopulation := minAlternatePopulationRatio * t.findMaxPopulation(text)
	var matches []Match
	for _, entries := range candidates {
		for entry := range entries {
			city := &t.cities[entry.cityIndex]
			match := Match{City: city, IsExact: entry.name == text && entry.kind != nameSuffix, score: city.Population}
			switch {
			case entry.kind == alternateName && city.Population < minAlternatePopulation:
				match.score -= rankOffset
			case entry.kind == alternateName && !match.IsExact:
				match.score /= partialAlternateDivisor
			case slices.Contains(preferredIDs, city.GeoNamesID):
				match.score += rankOffset
			}
			matches = insertMatch(matches, match, limit)
		}
	}
	return matches
}

// findMaxPopulation returns the population of the largest city whose primary name is text, or 0.
func (t *Table) findMaxPopulation(text string) int {
	population := 0
	for entry := range t.primaryNames.findByName(text) {
		if entry.kind != nameSuffix {
			population = max(population, t.cities[entry.cityIndex].Population)
		}
	}
	return population
}

// insertMatch keeps matches sorted by score, with one entry per city and at most limit entries.
func insertMatch(matches []Match, match Match, limit int) []Match {
	if len(matches) == limit && match.score <= matches[limit-1].score {
		return matches
	}
	if index := slices.IndexFunc(matches, func(other Match) bool { return other.City == match.City }); index >= 0 {
		matches[index].score = max(matches[index].score, match.score)
	} else {
		matches = append(matches, match)
	}
	slices.SortStableFunc(matches, func(a, b Match) int { return cmp.Compare(b.score, a.score) })
	return matches[:min(len(matches), limit)]
}
