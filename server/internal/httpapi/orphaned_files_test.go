package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/media/mediatest"
)

// deleteOrphanedFiles runs the job as if every file were fileAge old. Files carry the real time.
func deleteOrphanedFiles(t *testing.T, server *apitest.Server, fileAge time.Duration) int {
	t.Helper()
	deletedCount, err := media.DeleteOrphanedFiles(t.Context(), server.Store, server.Bucket, time.Now().Add(fileAge))
	require.NoError(t, err)
	return deletedCount
}

func TestOnlyFilesWithoutARowAreDeletedAsOrphans(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addPhoto(member, clubID)
	addPicture(member)
	expected := mediatest.ListKeys(t, server.Bucket)
	for _, key := range append(media.ListPhotoKeys(media.BuildStorageKey(uuid.New())), media.BuildPictureKey(uuid.Max)) {
		require.NoError(t, media.WriteFile(t.Context(), server.Bucket, key, smallJPEG))
	}

	assert.Equal(t, 3, deleteOrphanedFiles(t, server, 2*media.OrphanGracePeriod))
	assert.Equal(t, expected, mediatest.ListKeys(t, server.Bucket))
}

func TestOrphanedFileIsKeptDuringTheGracePeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, media.WriteFile(t.Context(), server.Bucket, media.BuildPictureKey(uuid.New()), smallJPEG))

	assert.Zero(t, deleteOrphanedFiles(t, server, media.OrphanGracePeriod/2))
}

func TestOperatorsOwnFilesAreNotOrphans(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, key := range []string{"backup.sql", "photos/00/notes.txt"} {
		require.NoError(t, server.Bucket.WriteAll(t.Context(), key, []byte("text"), nil))
	}

	assert.Zero(t, deleteOrphanedFiles(t, server, 2*media.OrphanGracePeriod))
}
