package media_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/media"
)

func TestDirectoryURLWithoutItsThirdSlashIsRefused(t *testing.T) {
	t.Parallel()
	_, err := media.OpenBucket(t.Context(), "file://var"+t.TempDir())

	assert.ErrorContains(t, err, `MEDIA_BUCKET_URL has the host "var"`)
}
