package media

import (
	"context"
	"image"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/media/mediatest"
)

// These tests are not parallel, because they exhaust the package's semaphores.

func TestConversionIsRefusedWhenTooManyArePending(t *testing.T) {
	require.True(t, pendingConversions.TryAcquire(maxPendingConversions))
	defer pendingConversions.Release(maxPendingConversions)

	_, err := ConvertPhoto(t.Context(), mediatest.NewJPEG(8, 8))

	assert.ErrorIs(t, err, errOverloaded)
}

func TestConversionWaitsWhileTheMemoryBudgetIsInUse(t *testing.T) {
	require.True(t, conversionMemory.TryAcquire(conversionBudgetBytes))
	defer conversionMemory.Release(conversionBudgetBytes)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, err := ConvertPhoto(ctx, mediatest.NewJPEG(8, 8))

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestMostCostlyImageFitsTheMemoryBudget(t *testing.T) {
	actual := estimateConversionBytes(progressiveFrameMarker, image.Config{Width: maxEdgePixels, Height: maxEdgePixels})

	assert.LessOrEqual(t, actual, int64(conversionBudgetBytes))
}
