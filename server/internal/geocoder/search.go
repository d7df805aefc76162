package geocoder

import (
	"cmp"
	"iter"
	"slices"
	"strings"

	"nightpin.app/server/internal/searchtext"
)

const (
	// Large cities have hundreds of obscure alternate names, so the start of one is weak evidence.
	partialAlternateDivisor = 20
	minAlternatePrefixBytes = 3
	// preferredBonus exceeds every population.
	preferredBonus = 100_000_000
)

// Match is a city that a search found.
type Match struct {
	*City
	// IsExact means that the query holds a whole name of the city, not only the start of one.
	IsExact bool
	score   int
}

// SearchCities returns up to limit cities with a name, or a word of their primary name, that starts
// with query: those with a GeoNames id in preferredIDs first, then by population. A whole name can
// be followed by a region or country, as in "Paris, Texas".
func (t *Table) SearchCities(query string, preferredIDs []int, limit int) []Match {
	text := searchtext.Normalize(query)
	if text == "" {
		return nil
	}
	var matches []Match
	for _, entries := range t.findCandidates(text) {
		for entry := range entries {
			matches = insertMatch(matches, t.newMatch(entry, text, preferredIDs), limit)
		}
	}
	if len(matches) > 0 {
		return matches
	}

	words := strings.Fields(text)
	for wordCount := len(words) - 1; wordCount > 0 && len(matches) == 0; wordCount-- {
		name := strings.Join(words[:wordCount], " ")
		for entry := range t.names.findByName(name) {
			if t.cities[entry.cityIndex].matchesWords(words[wordCount:]) {
				matches = insertMatch(matches, t.newMatch(entry, name, preferredIDs), limit)
			}
		}
	}
	return matches
}

// findCandidates returns the entries that text can match, equal names first. A short text matches an
// alternate name only in full, as "LA" does.
func (t *Table) findCandidates(text string) []iter.Seq[nameEntry] {
	if len(text) < minAlternatePrefixBytes {
		return []iter.Seq[nameEntry]{t.names.findByName(text), t.primaryNames.findByPrefix(text)}
	}
	return []iter.Seq[nameEntry]{t.names.findByPrefix(text)}
}

func (t *Table) newMatch(entry nameEntry, text string, preferredIDs []int) Match {
	city := &t.cities[entry.cityIndex]
	match := Match{City: city, IsExact: entry.name == text && entry.kind != nameSuffix, score: city.Population}
	if entry.kind == alternateName && !match.IsExact {
		match.score /= partialAlternateDivisor
	} else if slices.Contains(preferredIDs, city.GeoNamesID) {
		match.score += preferredBonus
	}
	return match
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
