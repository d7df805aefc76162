package discovery

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"nightpin.app/server/internal/searchtext"
)

const (
	// A common prefix such as "club" fills the list from within regionRadiusKm, which spares
	// sorting its matches in the rest of the world.
	regionRadiusKm = 500
	// Unless it is generic, a word of minRareWordLength has too few matches for that to save time.
	minRareWordLength = 5
)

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

// buildMatchTiers returns the ways in which a name can match words, best first. docs/performance.md
// lists them. words are normalised, so they hold no anchor or LIKE wildcard.
func buildMatchTiers(words []string) []matchTier {
	text := strings.Join(words, " ")
	wordStarts := buildWordStartsTier(words)
	tiers := []matchTier{
		{Prefixes: []string{"^" + text + "$"}},
		{Prefixes: []string{"^" + text}, RadiusKm: regionRadiusKm},
		{Prefixes: []string{"^" + text}},
		{Prefixes: listSpacingVariants(text)},
		{Prefixes: wordStarts.Prefixes, Patterns: wordStarts.Patterns, RadiusKm: regionRadiusKm},
		wordStarts,
		{Prefixes: listBareNamePrefixes(words)},
		{Prefixes: listMisspellings(text), IsFallback: true},
	}
	tiers = append(tiers, buildBareNameFallbacks(words)...)
	hasRareWord := slices.ContainsFunc(words, isRareWord)
	return slices.DeleteFunc(tiers, func(tier matchTier) bool { return len(tier.Prefixes) == 0 || (tier.RadiusKm > 0 && hasRareWord) })
}

func isRareWord(word string) bool {
	return utf8.RuneCountInString(word) >= minRareWordLength && !searchtext.StartsGenericWord(word)
}

// buildWordStartsTier matches the names in which each of words starts a word.
func buildWordStartsTier(words []string) matchTier {
	// The longest word is likely to match the fewest keys.
	longestWord := lo.MaxBy(words, func(word, longest string) bool { return len(word) >= len(longest) })
	return matchTier{
		Prefixes: []string{longestWord},
		Patterns: lo.Map(words, func(word string, _ int) string { return "% " + word + "%" }),
	}
}

// listBareNamePrefixes matches the names that start with the bare name: words without its generic ones,
// if it has any. Only whole words match, so that "club be" does not list Berghain.
func listBareNamePrefixes(words []string) []string {
	bareWords := searchtext.RemoveGenericWords(words)
	bareName := strings.Join(bareWords, " ")
	if len(bareName) <= 1 || len(bareWords) == len(words) {
		return nil
	}
	return []string{"^" + bareName + "$", "^" + bareName + " "}
}

// buildBareNameFallbacks matches words without the generic ones, of which the last may be incomplete.
func buildBareNameFallbacks(words []string) []matchTier {
	bareWords := searchtext.RemoveGenericWords(lo.DropRightWhile(words, searchtext.StartsGenericWord))
	if len(bareWords) == 0 || len(bareWords) == len(words) {
		return nil
	}
	wordStarts := buildWordStartsTier(bareWords)
	wordStarts.IsFallback = true
	return []matchTier{wordStarts, {Prefixes: listMisspellings(strings.Join(bareWords, " ")), IsFallback: true}}
}
