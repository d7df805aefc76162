// Package usertext cleans and checks the text that users type.
package usertext

import (
	_ "embed" // for the go:embed directive
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/internal/apperror"
)

// The app imports the same file.
//
//go:embed blocked_words.json
var blockedWordsJSON []byte

var loadBlockedWords = sync.OnceValue(func() []string {
	var words []string
	if err := json.Unmarshal(blockedWordsJSON, &words); err != nil {
		panic(fmt.Sprintf("parse blocked_words.json: %v", err))
	}
	return words
})

// invisibleMarkPattern matches the soft hyphen, zero-width spaces and direction marks. It leaves out
// the zero-width joiners, which emoji and Persian need.
var invisibleMarkPattern = regexp.MustCompile("[\u00ad\u200b\u2060\ufeff\u200e\u200f\u202a-\u202e\u2066-\u2069]")

// CleanLine trims text, replaces each run of white space or control characters with one space, and
// removes the invisible marks that pasted text carries.
func CleanLine(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(invisibleMarkPattern.ReplaceAllString(text, ""), isSeparator), " ")
}

// CleanParagraphs trims text and writes each line break as "\n".
func CleanParagraphs(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\r\n", "\n"))
}

// CheckNotBlank returns a validation error for field if text has no visible character.
func CheckNotBlank(field, text string) error {
	if !strings.ContainsFunc(text, isVisible) {
		return apperror.NewInvalidField(field, "This can't be empty.")
	}
	return nil
}

// isVisible also excludes marks, which need a base character, and blank letters such as the Hangul filler.
func isVisible(character rune) bool {
	return unicode.IsGraphic(character) &&
		!unicode.In(character, unicode.White_Space, unicode.Mark, unicode.Other_Default_Ignorable_Code_Point)
}

// CheckLanguage returns a validation error for field if a whole word of text is a blocked word.
func CheckLanguage(field, text string) error {
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Number) }
	for word := range strings.FieldsFuncSeq(norm.NFC.String(strings.ToLower(text)), isSeparator) {
		if slices.Contains(loadBlockedWords(), word) {
			return apperror.NewInvalidField(field, fmt.Sprintf("Keep it friendly: please leave out “%s”.", word))
		}
	}
	return nil
}
