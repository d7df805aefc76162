package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEnvironmentReplacesThePreviewOrigins(t *testing.T) {
	t.Setenv("ALLOWED_ORIGINS", "http://localhost:9000")

	settings, err := loadSettings("nightpin_dev")

	require.NoError(t, err)
	assert.Equal(t, []string{"http://localhost:9000"}, settings.AllowedOrigins)
}

func TestEnvironmentCannotReplaceTheMediaDirectory(t *testing.T) {
	t.Setenv("MEDIA_BUCKET_URL", "file:///var/lib/nightpin/media")

	settings, err := loadSettings("nightpin_dev")

	require.NoError(t, err)
	assert.Regexp(t, `/\.media/nightpin_dev$`, settings.MediaBucketURL)
}
