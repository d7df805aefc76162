package auth

import (
	"context"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/internal/apperror"
)

// maxPasswordBytes is bcrypt's limit. Its comparison ignores any further bytes.
const maxPasswordBytes = 72

// hasher bounds concurrent bcrypt calls, so that a burst of sign-ins leaves a processor to the other
// requests.
type hasher struct {
	bcryptCost int
	slots      *semaphore.Weighted
}

func newHasher(bcryptCost int) hasher {
	slotCount := max(runtime.GOMAXPROCS(0)-1, 1)
	return hasher{bcryptCost: bcryptCost, slots: semaphore.NewWeighted(int64(slotCount))}
}

// hashInSlot is HashPassword once a slot is free. It fails if ctx is done first.
func (h hasher) hashInSlot(ctx context.Context, password string) (string, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait to hash password: %w", err)
	}
	defer h.slots.Release(1)
	return HashPassword(password, h.bcryptCost)
}

// matchInSlot is matchPassword once a slot is free. It fails if ctx is done first.
func (h hasher) matchInSlot(ctx context.Context, hash *string, password string) (bool, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return false, fmt.Errorf("wait to compare password: %w", err)
	}
	defer h.slots.Release(1)
	return matchPassword(hash, password, h.bcryptCost), nil
}

// HashPassword returns the bcrypt hash of password at bcryptCost, or a validation error for
// newPassword if it is too long.
func HashPassword(password string, bcryptCost int) (string, error) {
	encodedPassword := encodePassword(password)
	if len(encodedPassword) > maxPasswordBytes {
		return "", apperror.NewInvalidField("newPassword", "That password is too long. Try a shorter one.")
	}
	hash, err := bcrypt.GenerateFromPassword(encodedPassword, bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// matchPassword takes equally long whether or not hash is nil.
func matchPassword(hash *string, password string, bcryptCost int) bool {
	encodedPassword := encodePassword(password)
	if len(encodedPassword) > maxPasswordBytes {
		return false
	}
	if hash == nil {
		_, _ = HashPassword(password, bcryptCost) // Hashing costs as much as comparing.
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), encodedPassword) == nil
}

// encodePassword normalises password, because keyboards encode an accented letter in two ways.
func encodePassword(password string) []byte {
	return norm.NFC.Bytes([]byte(password))
}
