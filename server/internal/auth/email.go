package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"

	"nightpin.app/server/internal/apperror"
)

var errInvalidEmail = apperror.NewInvalidField("email", "Enter an e-mail address like name@example.com.")

// NormalizeEmail returns the form of a typed or pasted address that keys accounts and limits:
// lower case, without surrounding spaces or a display name.
func NormalizeEmail(text string) (string, error) {
	parsed, err := mail.ParseAddress(strings.TrimFunc(width.Fold.String(text), isInvisible))
	if err != nil {
		return "", errInvalidEmail
	}
	email := norm.NFC.String(strings.ToLower(parsed.Address))
	// The first parse removes the quotes of a local part such as "a b", which is invalid without them.
	if reparsed, err := mail.ParseAddress(email); err != nil || reparsed.Address != email {
		return "", errInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") || strings.ContainsFunc(email, isInvisible) {
		return "", errInvalidEmail
	}
	return email, nil
}

// isInvisible matches spaces, and the zero-width and direction marks that pasted text carries.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
