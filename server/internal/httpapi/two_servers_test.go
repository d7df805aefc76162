package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db/dbtest"
)

// publishToSockets makes a test server deliver its live updates instead of recording them.
func publishToSockets(dependencies *app.Dependencies) {
	dependencies.Publisher = nil
}

// requireUpdateReachesPeer repeats a change on server until a client of peer receives it. The peer
// subscribes to Redis in the background, so it can miss the first ones.
func requireUpdateReachesPeer(t *testing.T, server, peer *apitest.Server) {
	t.Helper()
	clubID := server.CreateClub(dbtest.Club{})
	socket := apitest.OpenSocket(t, peer.URL, clubID)
	require.Eventually(t, func() bool {
		addFavourite(server.SignInAsMember(), clubID)
		return socket.HasUpdate()
	}, apitest.WaitTimeout, apitest.PollInterval)
	require.Equal(t, api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID}, socket.WaitForUpdate())
}

func TestLiveUpdateReachesTheClientOfAnotherServer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, publishToSockets).StartWorkers()

	requireUpdateReachesPeer(t, server, server.StartPeer().StartWorkers())
}

func TestMailRequestedOnOneServerIsSentByAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartPeer().StartWorkers()

	verifyCode(server, server.ReceiveSignInMail(signInEmail).Code).RequireStatus(http.StatusOK)
}

func TestSignOutOnOneServerEndsTheSessionOnAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	memberOnPeer := server.StartPeer().NewClient(member.Token)
	memberOnPeer.Get("/me").RequireSuccess()

	member.Delete("/auth/session").RequireSuccess()

	memberOnPeer.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestServersShareTheLimitOfAnAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	servers := []*apitest.Server{server, server.StartPeer()}

	actual := apitest.CountStatuses(20, func(index int) *apitest.Response { return servers[index%2].RequestSignInMail(signInEmail) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 15}, actual)
}

func TestPhotoUploadedToOneServerIsServedByAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	photo := addPhoto(server.SignInAsMember(), server.CreateClub(dbtest.Club{}))

	getPhotoFile(server.StartPeer().NewGuest(), photo.ID).RequireStatus(http.StatusOK)
}
