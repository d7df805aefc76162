package media

import (
	"bytes"
	"context"
	"fmt"
	"image"

	"golang.org/x/sync/semaphore"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
)

const (
	// maxPendingConversions counts running and waiting conversions, each of which holds its upload.
	maxPendingConversions = 64
	// conversionBudgetBytes fits four photos from a phone at once, or one of the most costly kind.
	conversionBudgetBytes = 96_000_000

	// A conversion holds the decoded image, its upright copy and the thumbnail.
	baselineBytesPerPixel = 12
	// A progressive JPEG also holds a 4-byte coefficient for each of up to four components.
	progressiveBytesPerPixel = baselineBytesPerPixel + 16
)

var (
	errOverloaded = apperror.New(api.ErrorCodeUnavailable, "Lots of photos are arriving right now. Try again in a moment.")

	// Photos and pictures share these, because they bound the memory of the process.
	pendingConversions = semaphore.NewWeighted(maxPendingConversions)
	conversionMemory   = semaphore.NewWeighted(conversionBudgetBytes)

	progressiveFrameMarker = []byte{0xFF, 0xC2}
)

// reserveCapacity waits until there is memory to convert content, unless too many others are waiting.
func reserveCapacity(ctx context.Context, content []byte, header image.Config) (release func(), err error) {
	if !pendingConversions.TryAcquire(1) {
		return nil, errOverloaded
	}
	byteCount := estimateConversionBytes(content, header)
	if err := conversionMemory.Acquire(ctx, byteCount); err != nil {
		pendingConversions.Release(1)
		return nil, fmt.Errorf("reserve %d bytes for a conversion: %w", byteCount, err)
	}
	return func() {
		conversionMemory.Release(byteCount)
		pendingConversions.Release(1)
	}, nil
}

func estimateConversionBytes(content []byte, header image.Config) int64 {
	pixelCount := int64(header.Width * header.Height)
	// The same bytes inside metadata only make the estimate too high.
	if bytes.Contains(content, progressiveFrameMarker) {
		return pixelCount * progressiveBytesPerPixel
	}
	return pixelCount * baselineBytesPerPixel
}
