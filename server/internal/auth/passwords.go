package auth

import (
	"errors"
	"fmt"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/internal/apperror"
)

// HashPassword returns the bcrypt hash of password, or a validation error for newPassword if it is
// too long. Keyboards encode accents in two ways, so the password is normalised first.
func HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword(norm.NFC.Bytes([]byte(password)), bcrypt.DefaultCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.NewInvalidField("newPassword", "That password is too long. Try a shorter one.")
	}
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}
