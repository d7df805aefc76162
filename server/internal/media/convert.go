package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
)

const (
	// MaxFileBytes limits both an uploaded and a stored file.
	MaxFileBytes = 1_500_000

	maxEdgePixels       = 1600
	thumbnailEdgePixels = 480
	// maxScanCount bounds the decoding time, since each scan is a pass over the whole image. A
	// progressive JPEG has about 10.
	maxScanCount = 200
)

var (
	// ErrFileTooLarge answers a file of more than MaxFileBytes.
	ErrFileTooLarge = apperror.New(api.ErrorCodeTooLarge, "That photo is too large. The limit is 1.5 MB.")

	errNotJPEG       = apperror.NewInvalidField("file", "That file isn’t a JPEG photo.")
	errDamaged       = apperror.NewInvalidField("file", "That photo is damaged or incomplete. Try another one.")
	errTooManyPixels = apperror.NewInvalidField("file", "That photo is too large. The limit is 1,600 pixels on the long edge.")

	// jpegQualities are tried in order, because re-encoding can grow a file beyond MaxFileBytes.
	jpegQualities = []int{85, 70, 50, 25}

	startOfImageMarker = []byte{0xFF, 0xD8}
	startOfScanMarker  = []byte{0xFF, 0xDA}
)

// Photo is a club photo that is ready to store.
type Photo struct {
	Full, Thumbnail []byte
	Width, Height   int
}

// ConvertPhoto checks an uploaded JPEG, and re-encodes it upright and without metadata.
func ConvertPhoto(ctx context.Context, content []byte) (Photo, error) {
	return convertImage(ctx, content, func(upright image.Image) (Photo, error) {
		full, err := encodeJPEG(upright)
		if err != nil {
			return Photo{}, err
		}
		thumbnail, err := encodeJPEG(imaging.Fit(upright, thumbnailEdgePixels, thumbnailEdgePixels, imaging.CatmullRom))
		return Photo{Full: full, Thumbnail: thumbnail, Width: upright.Bounds().Dx(), Height: upright.Bounds().Dy()}, err
	})
}

// ConvertPicture is ConvertPhoto for a profile picture, of which only a square thumbnail is kept.
func ConvertPicture(ctx context.Context, content []byte) ([]byte, error) {
	return convertImage(ctx, content, func(upright image.Image) ([]byte, error) {
		edgePixels := min(upright.Bounds().Dx(), upright.Bounds().Dy(), thumbnailEdgePixels)
		square := imaging.Fill(upright, edgePixels, edgePixels, imaging.Center, imaging.CatmullRom)
		return encodeJPEG(square)
	})
}

func convertImage[Result any](ctx context.Context, content []byte, encode func(upright image.Image) (Result, error)) (Result, error) {
	var zero Result
	header, err := decodeHeader(content)
	if err != nil {
		return zero, err
	}
	release, err := reserveCapacity(ctx, content, header)
	if err != nil {
		return zero, err
	}
	defer release()

	upright, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return zero, errDamaged
	}
	return encode(upright)
}

// decodeHeader checks content before any pixel is decoded, because a few hundred bytes can declare
// an image of several gigabytes.
func decodeHeader(content []byte) (image.Config, error) {
	if len(content) > MaxFileBytes {
		return image.Config{}, ErrFileTooLarge
	}
	if !bytes.HasPrefix(content, startOfImageMarker) {
		return image.Config{}, errNotJPEG
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || min(header.Width, header.Height) == 0 || bytes.Count(content, startOfScanMarker) > maxScanCount {
		return image.Config{}, errDamaged
	}
	if max(header.Width, header.Height) > maxEdgePixels {
		return image.Config{}, errTooManyPixels
	}
	return header, nil
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	for _, quality := range jpegQualities {
		buffer.Reset()
		if err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
			return nil, fmt.Errorf("encode JPEG at quality %d: %w", quality, err)
		}
		if buffer.Len() <= MaxFileBytes {
			return buffer.Bytes(), nil
		}
	}
	return nil, ErrFileTooLarge
}
