// Package searchtext reduces names and queries to the form in which they are compared.
package searchtext

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer spells out the letters that Unicode does not decompose.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i",
	"ħ", "h", "ς", "σ",
)

// apostropheRemover makes "Ben's" one word.
var apostropheRemover = strings.NewReplacer("'", "", "’", "", "‘", "", "ʼ", "", "`", "", "´", "")

// abbreviationPattern matches single letters that full stops separate, such as "m.i.a".
var abbreviationPattern = regexp.MustCompile(`\b[a-z](?:\.[a-z]\b)+`)

// Normalize returns the words of text in lower case, without accents or punctuation, separated by
// single spaces. The city table stores its results, so a change here needs cmd/build-cities.
func Normalize(text string) string {
	decomposed := strings.ToLower(norm.NFKD.String(apostropheRemover.Replace(text)))
	unaccented := letterReplacer.Replace(strings.Map(dropAccent, decomposed))
	joined := abbreviationPattern.ReplaceAllStringFunc(unaccented, removeFullStops)
	return norm.NFC.String(strings.Join(strings.FieldsFunc(joined, isSeparator), " "))
}

func removeFullStops(text string) string {
	return strings.ReplaceAll(text, ".", "")
}

// dropAccent removes the block Combining Diacritical Marks. The marks of Thai, Japanese and other
// scripts distinguish words, and stay.
func dropAccent(character rune) rune {
	if character >= '\u0300' && character <= '\u036f' {
		return -1
	}
	return character
}

func isSeparator(character rune) bool {
	return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark) ||
		unicode.Is(unicode.Variation_Selector, character)
}
