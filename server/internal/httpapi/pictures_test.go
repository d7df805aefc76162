package httpapi_test

import (
	"image"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/media/mediatest"
)

func savePicture(client *apitest.Client, content []byte) *apitest.Response {
	header, body := encodeForm(formField{"file", content})
	return client.Send(http.MethodPut, "/me/picture", header, body)
}

// addPicture returns the URL of the new picture.
func addPicture(client *apitest.Client) string {
	return lo.FromPtr(apitest.Decode[api.User](savePicture(client, smallJPEG)).PhotoURL)
}

func TestSavedPictureIsServedToGuests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := getImageAsGuest(server, addPicture(server.SignInAsMember()))

	assert.Equal(t, image.Pt(48, 48), mediatest.DecodeJPEG(t, response.Body).Bounds().Size())
}

func TestSuspendedUsersPictureIsNotServed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	pictureURL := addPicture(member)

	postDecision(server.SignInAsModerator(), "users", member.UserID, "suspend").RequireSuccess()

	assert.Equal(t, http.StatusNotFound, getImageAsGuest(server, pictureURL).Status)
}

func TestReplacingAPictureDeletesThePreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	previousURL := addPicture(member)

	addPicture(member)

	assert.Equal(t, http.StatusNotFound, getImageAsGuest(server, previousURL).Status)
	assert.Len(t, mediatest.ListKeys(t, server.Bucket), 1)
}

func TestDeletingAPictureRemovesItsURLAndFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	addPicture(member)

	user := apitest.Decode[api.User](member.Delete("/me/picture"))

	assert.Nil(t, user.PhotoURL)
	assert.Empty(t, mediatest.ListKeys(t, server.Bucket))
}

func TestInvalidPictureKeepsThePreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	previousURL := addPicture(member)

	savePicture(member, []byte("GIF89a")).RequireInvalidField("file")

	assert.Equal(t, http.StatusOK, getImageAsGuest(server, previousURL).Status)
}

func TestFailingMediaStoreLeavesTheProfileWithoutAPicture(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	require.NoError(t, server.Bucket.Close())

	savePicture(member, smallJPEG).RequireStatus(http.StatusServiceUnavailable)

	assert.Nil(t, getProfile(member).PhotoURL)
}
