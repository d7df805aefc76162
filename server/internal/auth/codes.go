package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/width"

	"nightpin.app/server/internal/apperror"
)

// CodeLifetime is how long the code and the link of a sign-in mail work after it was sent.
const CodeLifetime = 15 * time.Minute

const maxWrongGuessesPerCode = 5

var codePattern = regexp.MustCompile(`^\d{6}$`)

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// normalizeCode returns the six digits of a typed or pasted code, such as "123 456".
func normalizeCode(text string) (string, error) {
	isSeparator := func(character rune) bool { return isInvisible(character) || unicode.IsPunct(character) }
	code := strings.Join(strings.FieldsFunc(width.Fold.String(text), isSeparator), "")
	if !codePattern.MatchString(code) {
		return "", apperror.NewInvalidField("code", "Enter the 6-digit code from the e-mail.")
	}
	return code, nil
}

// deriveHashKey returns the key for hashing codes and link tokens. Without a key, whoever reads the
// database could find a code by hashing all of the million.
func deriveHashKey(secret string) []byte {
	return computeHMAC([]byte(secret), "sign-in codes")
}

func computeHMAC(key []byte, text string) []byte {
	hash := hmac.New(sha256.New, key)
	hash.Write([]byte(text))
	return hash.Sum(nil)
}
