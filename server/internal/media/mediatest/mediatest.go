// Package mediatest creates JPEG files for tests, and lists what a bucket holds.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
)

// NewJPEG returns a black image whose top left quarter is white.
func NewJPEG(width, height int) []byte {
	quarter := imaging.New(width/2, height/2, color.White)
	return EncodeJPEG(imaging.Paste(imaging.New(width, height, color.Black), quarter, image.Point{}), jpeg.DefaultQuality)
}

// EncodeJPEG encodes source at quality.
func EncodeJPEG(source image.Image, quality int) []byte {
	var buffer bytes.Buffer
	lo.Must0(jpeg.Encode(&buffer, source, &jpeg.Options{Quality: quality}))
	return buffer.Bytes()
}

// DecodeJPEG decodes content, and ignores its EXIF orientation.
func DecodeJPEG(t testing.TB, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

// AddEXIF returns content with an EXIF segment that holds orientation (1 to 8) and then comment.
func AddEXIF(content []byte, orientation byte, comment string) []byte {
	payload := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"), // Big-endian TIFF header.
		[]byte{0, 1}, // Entry count.
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}, // Orientation tag, one SHORT.
		[]byte{0, 0, 0, 0}, // No further directory.
		[]byte(comment),
	)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], segmentHeader, payload, content[2:])
}

// NewJPEGWithFalseSize returns a small file whose header declares width and height.
func NewJPEGWithFalseSize(width, height uint16) []byte {
	content := NewJPEG(8, 8)
	startOfFrameMarker := []byte{0xFF, 0xC0}
	_, frameHeader, _ := bytes.Cut(content, startOfFrameMarker)
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return content
}

// ListKeys returns the keys of up to 1,000 files in bucket.
func ListKeys(t testing.TB, bucket *blob.Bucket) []string {
	t.Helper()
	files, _, err := bucket.ListPage(t.Context(), blob.FirstPageToken, 1000, nil)
	require.NoError(t, err)
	return lo.Map(files, func(file *blob.ListObject, _ int) string { return file.Key })
}
