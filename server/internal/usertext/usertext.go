// Package usertext cleans and checks the text that users type.
package usertext

import (
	"regexp"
	"strings"
	"unicode"

	"nightpin.app/server/internal/apperror"
)

// invisibleMarkPattern matches the soft hyphen, zero-width spaces and direction marks. It leaves out
// the zero-width joiners, which emoji and Persian need.
var invisibleMarkPattern = regexp.MustCompile("[\u00ad\u200b\u2060\ufeff\u200e\u200f\u202a-\u202e\u2066-\u2069]")

// blankLinesPattern matches three or more line breaks with nothing visible between them.
var blankLinesPattern = regexp.MustCompile(`\n(?:[\t\p{Z}\p{Cf}]*\n){2,}`)

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// CleanLine trims text, replaces each run of white space or control characters with one space, and
// removes the invisible marks that pasted text carries.
func CleanLine(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(invisibleMarkPattern.ReplaceAllString(text, ""), isSeparator), " ")
}

// CleanParagraphs trims text, normalizes its line breaks, and reduces consecutive blank lines to one.
func CleanParagraphs(text string) string {
	return strings.TrimSpace(blankLinesPattern.ReplaceAllString(NormalizeLineBreaks(text), "\n\n"))
}

// NormalizeLineBreaks writes each line break of text as "\n".
func NormalizeLineBreaks(text string) string {
	return lineBreakReplacer.Replace(text)
}

// CheckNotBlank returns a validation error for field if text has no visible character.
func CheckNotBlank(field, text string) error {
	if !strings.ContainsFunc(text, isVisible) {
		return apperror.NewInvalidField(field, "This can’t be empty.")
	}
	return nil
}

// isVisible also excludes marks, which need a base character, and blank letters such as the Hangul filler.
func isVisible(character rune) bool {
	return unicode.IsGraphic(character) &&
		!unicode.In(character, unicode.White_Space, unicode.Mark, unicode.Other_Default_Ignorable_Code_Point)
}
