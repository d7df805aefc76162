package httpapi_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media/mediatest"
)

var smallJPEG = mediatest.NewJPEG(64, 48)

type formField struct {
	name    string
	content []byte
}

// encodeForm returns the header and body of a multipart request with fields in that order.
func encodeForm(fields ...formField) (http.Header, []byte) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for _, field := range fields {
		lo.Must0(writer.WriteField(field.name, string(field.content)))
	}
	lo.Must0(writer.Close())
	return http.Header{"Content-Type": {writer.FormDataContentType()}}, body.Bytes()
}

func newClubIDField(clubID uuid.UUID) formField {
	return formField{"clubId", []byte(clubID.String())}
}

func postPhotoForm(client *apitest.Client, fields ...formField) *apitest.Response {
	header, body := encodeForm(fields...)
	return client.Send(http.MethodPost, "/photos", header, body)
}

func uploadPhoto(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	return postPhotoForm(client, newClubIDField(clubID), formField{"file", smallJPEG})
}

func uploadPhotoWithCaption(client *apitest.Client, clubID uuid.UUID, caption string) *apitest.Response {
	return postPhotoForm(client, newClubIDField(clubID), formField{"caption", []byte(caption)}, formField{"file", smallJPEG})
}

// uploadDraft sends the same Idempotency-Key each time.
func uploadDraft(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	header, body := encodeForm(newClubIDField(clubID), formField{"file", smallJPEG})
	header.Set("Idempotency-Key", "draft-1")
	return client.Send(http.MethodPost, "/photos", header, body)
}

func addPhoto(client *apitest.Client, clubID uuid.UUID) api.SavedPhoto {
	return apitest.Decode[api.SavedPhoto](uploadPhoto(client, clubID))
}

func TestUploadedPhotoAppearsInTheCarousel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	saved := addPhoto(member, clubID)

	assert.Equal(t, []api.Photo{saved.Photo}, getClub(server.NewGuest(), clubID).Photos)
}

func TestUploadPublishesAnUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addPhoto(member, clubID)

	assert.Equal(t, []api.LiveUpdate{{Topic: api.LiveTopicPhotos, ClubID: clubID}}, server.Updates.List())
}

func TestUploadFieldsMayFollowTheFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	response := postPhotoForm(member, formField{"file", smallJPEG}, formField{"caption", []byte("Main floor")}, newClubIDField(clubID))

	assert.Equal(t, "Main floor", apitest.Decode[api.SavedPhoto](response).Caption)
}

func TestCaptionLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	uploadPhotoWithCaption(member, clubID, strings.Repeat("🪩", 200)).RequireSuccess()
	uploadPhotoWithCaption(member, clubID, strings.Repeat("🪩", 201)).RequireInvalidField("caption")
}

func TestLineBreakInACaptionCountsAsOneCharacter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	// FormData sends each line break as CRLF.
	response := uploadPhotoWithCaption(member, clubID, strings.Repeat("a", 198)+"\r\nb")

	assert.Len(t, apitest.Decode[api.SavedPhoto](response).Caption, 200)
}

func TestInvalidUploadNamesTheField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	club, file := newClubIDField(clubID), formField{"file", smallJPEG}

	for name, testCase := range map[string]struct {
		fields   []formField
		expected string
	}{
		"missing file":         {[]formField{club}, "file"},
		"empty file":           {[]formField{club, {"file", nil}}, "file"},
		"two files":            {[]formField{club, file, file}, "file"},
		"text file":            {[]formField{club, {"file", []byte("hello")}}, "file"},
		"truncated file":       {[]formField{club, {"file", smallJPEG[:len(smallJPEG)-20]}}, "file"},
		"declares 20000x20000": {[]formField{club, {"file", mediatest.NewJPEGWithFalseSize(20000, 20000)}}, "file"},
		"missing club":         {[]formField{file}, "clubId"},
		"malformed club":       {[]formField{file, {"clubId", []byte("berghain")}}, "clubId"},
		"NUL":                  {[]formField{club, file, {"caption", []byte("a\x00b")}}, "caption"},
		"invalid UTF-8":        {[]formField{club, file, {"caption", []byte("caf\xe9")}}, "caption"},
		"blocked word":         {[]formField{club, file, {"caption", []byte("What a cunt")}}, "caption"},
	} {
		response := postPhotoForm(member, testCase.fields...)

		assert.Equal(t, http.StatusUnprocessableEntity, response.Status, name)
		assert.Contains(t, response.DecodeError().Fields, testCase.expected, name)
	}
}

func TestUploadLimitIs1500000Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	for byteCount, expected := range map[int]int{
		1_500_000: http.StatusCreated,
		1_500_001: http.StatusRequestEntityTooLarge,
		1_600_000: http.StatusRequestEntityTooLarge,
	} {
		content := slices.Concat(smallJPEG, make([]byte, byteCount-len(smallJPEG)))

		assert.Equal(t, expected, postPhotoForm(member, newClubIDField(clubID), formField{"file", content}).Status, "%d bytes", byteCount)
	}
}

func TestTruncatedMultipartBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	header, body := encodeForm(newClubIDField(clubID), formField{"file", smallJPEG})

	member.Send(http.MethodPost, "/photos", header, body[:len(body)-100]).RequireInvalidField("body")
}

func TestUploadThatIsNotMultipartIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	member.Post("/photos", api.ClubIDInput{ClubID: clubID}).RequireInvalidField("body")
}

func TestRetriedUploadReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	expected := apitest.Decode[api.SavedPhoto](uploadDraft(member, clubID))

	assert.Equal(t, expected, apitest.Decode[api.SavedPhoto](uploadDraft(member, clubID)))
}

func TestIdempotencyKeyIsScopedToItsUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	uploadDraft(member, clubID).RequireSuccess()
	uploadDraft(server.SignInAsMember(), clubID).RequireSuccess()

	assert.Len(t, listClubPhotos(member, clubID), 2)
}

func TestRefusedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	uploadPhoto(server.SignInAsMember(), uuid.New()).RequireStatus(http.StatusNotFound)

	assert.Empty(t, mediatest.ListKeys(t, server.Bucket))
}

func TestFailingMediaStoreLeavesNoPhotoRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	require.NoError(t, server.Bucket.Close())

	uploadPhoto(member, clubID).RequireStatus(http.StatusServiceUnavailable)

	assert.Empty(t, listClubPhotos(member, clubID))
}
