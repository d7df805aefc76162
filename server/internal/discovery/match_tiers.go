package discovery

import (
	"strings"

	"github.com/samber/lo"
)

const (
	// Below minTypoLength, one edit turns a text into the start of almost any name.
	minTypoLength = 4
	// maxTypoLength bounds the number of variants, each of which is an index lookup.
	maxTypoLength = 40
	// A common prefix such as "club" fills the list from within regionRadiusKm, which spares
	// sorting its matches in the rest of the world.
	regionRadiusKm = 500
)

// alphabets hold the characters that a typo may have replaced or dropped.
var alphabets = []string{
	"abcdefghijklmnopqrstuvwxyz",
	"0123456789",
	"αβγδεζηθικλμνξοπρστυφχψω",
	"абвгдежзиіјклмнопрстуфхцчшщъыьэєюя",
}

// matchTier is one level of match quality, as the SQL function search_clubs reads it.
type matchTier struct {
	// Prefixes match a club if one of them starts one of its keys in club_search_keys.
	Prefixes []string `json:"prefixes,omitempty"`
	// Patterns are LIKE patterns that must all match the name, with a space before it.
	Patterns []string `json:"patterns,omitempty"`
	// RadiusKm limits the tier to the clubs around the centre, unless it is 0.
	RadiusKm float64 `json:"radiusKm,omitempty"`
	// IsFallback skips the tier when an earlier one has matched.
	IsFallback bool `json:"isFallback"`
}

// buildMatchTiers returns the ways in which a name can match text, best first: the whole name, its
// start, the starts of its words in any order, and one typo. text is normalised, so it holds no
// anchor or LIKE wildcard.
func buildMatchTiers(text string) []matchTier {
	words := strings.Fields(text)
	if len(words) == 0 {
		return []matchTier{}
	}
	// The longest word is likely to match the fewest keys.
	longestWord := lo.MaxBy(words, func(word, longest string) bool { return len(word) >= len(longest) })
	wordPatterns := lo.Map(words, func(word string, _ int) string { return "% " + word + "%" })
	return []matchTier{
		{Prefixes: []string{"^" + text + "$"}},
		{Prefixes: []string{"^" + text}, RadiusKm: regionRadiusKm},
		{Prefixes: []string{"^" + text}},
		{Prefixes: []string{longestWord}, Patterns: wordPatterns, RadiusKm: regionRadiusKm},
		{Prefixes: []string{longestWord}, Patterns: wordPatterns},
		{Prefixes: listTypoVariants(text), IsFallback: true},
	}
}

// listTypoVariants returns the texts that are one deletion, transposition, substitution or
// insertion away from text. It inserts spaces, and the characters of the alphabets that text uses.
func listTypoVariants(text string) []string {
	characters := strings.Split(text, "")
	if len(characters) < minTypoLength || len(characters) > maxTypoLength {
		return nil
	}
	usedAlphabets := lo.Filter(alphabets, func(alphabet string, _ int) bool { return strings.ContainsAny(text, alphabet) })
	insertions := strings.Split(" "+strings.Join(usedAlphabets, ""), "")

	// Variants are prefixes, so deleting the last character covers every other edit of it.
	lastIndex := len(characters) - 1
	variants := []string{strings.Join(characters[:lastIndex], "")}
	for index := range lastIndex {
		head, tail := strings.Join(characters[:index], ""), strings.Join(characters[index+2:], "")
		current, next := characters[index], characters[index+1]
		variants = append(variants, head+next+tail, head+next+current+tail)
		for _, inserted := range insertions {
			variants = append(variants, head+inserted+next+tail, head+inserted+current+next+tail)
		}
	}
	return lo.Uniq(variants)
}
