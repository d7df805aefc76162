package discovery

import (
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/searchtext"
)

const (
	// Below minTypoLength, one edit turns a text into the start of almost any name.
	minTypoLength = 4
	// maxTypoLength bounds the number of variants, each of which is an index lookup.
	maxTypoLength = 40
	// minSpacedSuffixLength keeps "bars" from matching "Bar Soho".
	minSpacedSuffixLength = 2
)

// alphabets hold the characters that a typo may have replaced or dropped.
var alphabets = []string{
	"abcdefghijklmnopqrstuvwxyz",
	"0123456789",
	"αβγδεζηθικλμνξοπρστυφχψω",
	"абвгдежзиіјклмнопрстуфхцчшщъыьэєюя",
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

// listSpaceEdits returns the texts that have one space more or less than text.
func listSpaceEdits(text string) []string {
	characters := strings.Split(text, "")
	if len(characters) < minTypoLength || len(characters) > maxTypoLength {
		return nil
	}
	var variants []string
	for index := 1; index <= len(characters)-minSpacedSuffixLength; index++ {
		head, tail := strings.Join(characters[:index], ""), strings.Join(characters[index:], "")
		if joinedHead, hasSpace := strings.CutSuffix(head, " "); hasSpace {
			variants = append(variants, joinedHead+tail)
		} else if characters[index] != " " {
			variants = append(variants, head+" "+tail)
		}
	}
	return variants
}

// listSpacingVariants returns the likely ways to write text with other spaces: with one more or less,
// with none, and with one more after separating a generic word, so that "kitkatclub" is "kit kat club".
func listSpacingVariants(text string) []string {
	var variants []string
	for _, variant := range listSpaceEdits(text) {
		variants = append(variants, variant)
		if countGenericWords(variant) > countGenericWords(text) {
			variants = append(variants, listSpaceEdits(variant)...)
		}
	}
	if strings.Count(text, " ") > 1 {
		variants = append(variants, strings.ReplaceAll(text, " ", ""))
	}
	return lo.Without(variants, text)
}

func countGenericWords(text string) int {
	words := strings.Fields(text)
	return len(words) - len(searchtext.RemoveGenericWords(words))
}

// listMisspellings returns the texts that differ from text by one typo or by two spaces.
func listMisspellings(text string) []string {
	variants := listTypoVariants(text)
	for _, variant := range listSpaceEdits(text) {
		variants = append(variants, listSpaceEdits(variant)...)
	}
	return lo.Uniq(variants)
}
