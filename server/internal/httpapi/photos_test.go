package httpapi_test

import (
	"image"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media/mediatest"
	"nightpin.app/server/internal/paging"
)

func deletePhoto(client *apitest.Client, photoID uuid.UUID) *apitest.Response {
	return client.Delete("/photos/" + photoID.String())
}

func getPhotoFile(client *apitest.Client, photoID uuid.UUID) *apitest.Response {
	return client.Get("/photos/" + photoID.String() + "/full")
}

func listClubPhotos(client *apitest.Client, clubID uuid.UUID) []api.Photo {
	return apitest.Decode[api.PhotoList](client.Get("/clubs/" + clubID.String() + "/photos")).Items
}

func getImageAsGuest(server *apitest.Server, imageURL string) *apitest.Response {
	return server.NewGuest().Get(strings.TrimPrefix(imageURL, server.URL))
}

func TestPhotoURLsServeBothSizes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	photo := apitest.Decode[api.SavedPhoto](postPhotoForm(member, newClubIDField(clubID), formField{"file", mediatest.NewJPEG(800, 600)}))

	assert.Equal(t, image.Pt(800, 600), mediatest.DecodeJPEG(t, getImageAsGuest(server, photo.URL).Body).Bounds().Size())
	assert.Equal(t, image.Pt(480, 360), mediatest.DecodeJPEG(t, getImageAsGuest(server, photo.ThumbnailURL).Body).Bounds().Size())
}

func TestPhotoFileIsCachedPrivately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	response := getPhotoFile(server.NewGuest(), addPhoto(member, clubID).ID)

	assert.Equal(t, "private, max-age=604800, immutable", response.Header.Get("Cache-Control"))
}

func TestPhotoFileIsUnavailableWhileTheMediaStoreFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(member, clubID)

	require.NoError(t, server.Bucket.Close())

	assert.Equal(t, http.StatusServiceUnavailable, getPhotoFile(member, photo.ID).Status)
}

func TestDeletingAPhotoDeletesItsFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(member, clubID)

	deletePhoto(member, photo.ID).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, getPhotoFile(member, photo.ID).Status)
	assert.Empty(t, mediatest.ListKeys(t, server.Bucket))
}

func TestOnlyItsAuthorCanDeleteAPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	photo := addPhoto(member, clubID)

	assert.Equal(t, http.StatusForbidden, deletePhoto(server.SignInAsManager(clubID), photo.ID).Status)
	assert.Equal(t, http.StatusForbidden, deletePhoto(server.SignInAsModerator(), photo.ID).Status)
}

func TestOldestPhotoIsOnTheLastPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	oldest := addPhoto(member, clubID)
	server.Clock.Advance(time.Minute)
	for range paging.PageSize {
		addPhoto(member, clubID)
	}

	for _, path := range []string{"/clubs/" + clubID.String() + "/photos", "/me/photos"} {
		firstPage := apitest.Decode[api.PhotoList](member.Get(path))
		lastPage := apitest.Decode[api.PhotoList](member.Get(path + "?cursor=" + firstPage.NextCursor))

		assert.Equal(t, api.PhotoList{Items: []api.Photo{oldest.Photo}}, lastPage, path)
	}
}

func TestOwnPhotosAreListedWithTheirClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addPhoto(member, clubID)
	addPhoto(server.SignInAsMember(), clubID)

	photos := apitest.Decode[api.OwnPhotoList](member.Get("/me/photos")).Items

	require.Len(t, photos, 1)
	assert.Equal(t, clubID, photos[0].Club.ID)
}
