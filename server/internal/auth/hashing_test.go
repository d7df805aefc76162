package auth

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

var hasherCalls = map[string]func(context.Context, hasher) error{
	"hash": func(ctx context.Context, hasher hasher) error {
		_, err := hasher.hashInSlot(ctx, "correct horse")
		return err
	},
	"match": func(ctx context.Context, hasher hasher) error {
		_, err := hasher.matchInSlot(ctx, nil, "correct horse")
		return err
	},
}

func newSingleSlotHasher() hasher {
	return hasher{bcryptCost: bcrypt.MinCost, slots: semaphore.NewWeighted(1)}
}

func TestHasherWaitsWhileEverySlotIsTaken(t *testing.T) {
	t.Parallel()
	for name, callHasher := range hasherCalls {
		synctest.Test(t, func(t *testing.T) {
			hasher := newSingleSlotHasher()
			require.True(t, hasher.slots.TryAcquire(1))
			ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
			defer cancel()

			assert.ErrorIs(t, callHasher(ctx, hasher), context.DeadlineExceeded, name)
		})
	}
}

func TestHasherReleasesItsSlot(t *testing.T) {
	t.Parallel()
	for name, callHasher := range hasherCalls {
		hasher := newSingleSlotHasher()

		require.NoError(t, callHasher(t.Context(), hasher))

		assert.True(t, hasher.slots.TryAcquire(1), name)
	}
}
