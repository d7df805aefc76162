package media_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/media/mediatest"
)

func convertPhoto(t *testing.T, content []byte) media.Photo {
	t.Helper()
	photo, err := media.ConvertPhoto(t.Context(), content)
	require.NoError(t, err)
	return photo
}

func TestEachEXIFOrientationIsApplied(t *testing.T) {
	t.Parallel()
	topLeft, topRight, bottomRight, bottomLeft := image.Pt(8, 8), image.Pt(56, 8), image.Pt(56, 56), image.Pt(8, 56)
	whiteCornerByOrientation := map[byte]image.Point{
		1: topLeft, 2: topRight, 3: bottomRight, 4: bottomLeft, 5: topLeft, 6: topRight, 7: bottomRight, 8: bottomLeft,
	}
	for orientation, corner := range whiteCornerByOrientation {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			t.Parallel()
			photo := convertPhoto(t, mediatest.AddEXIF(mediatest.NewJPEG(64, 64), orientation, ""))

			pixel := color.GrayModel.Convert(mediatest.DecodeJPEG(t, photo.Full).At(corner.X, corner.Y))
			assert.InDelta(t, 255, pixel.(color.Gray).Y, 10)
		})
	}
}

func TestRotatedPhotoReportsItsUprightSize(t *testing.T) {
	t.Parallel()
	photo := convertPhoto(t, mediatest.AddEXIF(mediatest.NewJPEG(80, 60), 6, ""))

	assert.Equal(t, image.Pt(60, 80), image.Pt(photo.Width, photo.Height))
}

func TestMetadataIsStripped(t *testing.T) {
	t.Parallel()
	photo := convertPhoto(t, mediatest.AddEXIF(mediatest.NewJPEG(80, 60), 1, "52.5111,13.4430"))

	assert.NotContains(t, string(slices.Concat(photo.Full, photo.Thumbnail)), "52.5111")
}

func TestThumbnailFits480Pixels(t *testing.T) {
	t.Parallel()
	for size, expected := range map[image.Point]image.Point{
		image.Pt(960, 720): image.Pt(480, 360),
		image.Pt(480, 960): image.Pt(240, 480),
		image.Pt(1600, 1):  image.Pt(480, 1),
		image.Pt(80, 60):   image.Pt(80, 60),
	} {
		t.Run(size.String(), func(t *testing.T) {
			t.Parallel()
			photo := convertPhoto(t, mediatest.NewJPEG(size.X, size.Y))

			assert.Equal(t, expected, mediatest.DecodeJPEG(t, photo.Thumbnail).Bounds().Size())
		})
	}
}

func TestPhotoThatGrowsWhenReencodedStaysWithinTheLimit(t *testing.T) {
	t.Parallel()
	noise := image.NewGray(image.Rect(0, 0, 1600, 1600))
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix) // Never fails.
	content := mediatest.EncodeJPEG(noise, 65)
	require.Greater(t, len(mediatest.EncodeJPEG(mediatest.DecodeJPEG(t, content), 85)), media.MaxFileBytes)

	assert.LessOrEqual(t, len(convertPhoto(t, content).Full), media.MaxFileBytes)
}

func TestPictureIsCroppedToASquare(t *testing.T) {
	t.Parallel()
	picture, err := media.ConvertPicture(t.Context(), mediatest.NewJPEG(960, 720))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(480, 480), mediatest.DecodeJPEG(t, picture).Bounds().Size())
}

func TestUnacceptableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	valid := mediatest.NewJPEG(400, 300)
	for name, testCase := range map[string]struct {
		content  []byte
		expected string
	}{
		"PNG":                  {[]byte("\x89PNG\r\n\x1a\n"), "isn’t a JPEG"},
		"truncated header":     {valid[:20], "damaged or incomplete"},
		"truncated pixels":     {valid[:len(valid)-200], "damaged or incomplete"},
		"no pixels":            {mediatest.NewJPEGWithFalseSize(0, 0), "damaged or incomplete"},
		"1,000 scans":          {slices.Concat(valid, bytes.Repeat([]byte{0xFF, 0xDA}, 1000)), "damaged or incomplete"},
		"1,601 pixels":         {mediatest.NewJPEG(8, 1601), "1,600 pixels"},
		"declares 20000x20000": {mediatest.NewJPEGWithFalseSize(20000, 20000), "1,600 pixels"},
		"1,500,001 bytes":      {slices.Concat(valid, make([]byte, media.MaxFileBytes+1-len(valid))), "1.5 MB"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := media.ConvertPhoto(t.Context(), testCase.content)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}
