package usertext

import (
	_ "embed" // for the go:embed directive
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/internal/apperror"
)

// The app imports the same file.
//
//go:embed blocked_words.json
var blockedWordsJSON []byte

var blockedWords = parseBlockedWords()

// CheckLanguage returns a validation error for field if a whole word of text, as it is displayed, is
// a blocked word.
func CheckLanguage(field, text string) error {
	displayedText := strings.ToLower(norm.NFKC.String(strings.Map(dropZeroWidthCharacter, text)))
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Number) }
	for word := range strings.FieldsFuncSeq(displayedText, isSeparator) {
		if slices.Contains(blockedWords, word) {
			return apperror.NewInvalidField(field, fmt.Sprintf("Keep it friendly: please leave out “%s”.", word))
		}
	}
	return nil
}

func dropZeroWidthCharacter(character rune) rune {
	if unicode.In(character, unicode.Cf, unicode.Variation_Selector) {
		return -1
	}
	return character
}

func parseBlockedWords() (words []string) {
	lo.Must0(json.Unmarshal(blockedWordsJSON, &words), "parse blocked_words.json")
	return words
}
