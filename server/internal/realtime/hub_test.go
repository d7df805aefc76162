package realtime_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/realtime"
)

const allowedOrigin = "https://preview.example"

func startHub(t *testing.T) (*realtime.Hub, string) {
	t.Helper()
	hub := realtime.NewHub([]string{allowedOrigin})
	server := httptest.NewServer(hub)
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return hub, server.URL
}

func newUpdate() api.LiveUpdate {
	return api.LiveUpdate{Topic: api.LiveTopicRatings, ClubID: uuid.New()}
}

func generateClubIDs(clubCount int) []uuid.UUID {
	return lo.Times(clubCount, func(int) uuid.UUID { return uuid.New() })
}

func TestClientGetsOnlyTheUpdatesOfItsClubs(t *testing.T) {
	t.Parallel()
	hub, hubURL := startHub(t)
	expected := newUpdate()
	socket := apitest.OpenSocket(t, hubURL, expected.ClubID)

	hub.Broadcast(newUpdate())
	hub.Broadcast(expected)

	assert.Equal(t, expected, socket.WaitForUpdate())
}

func TestSubscriptionReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	hub, hubURL := startHub(t)
	previous, expected := newUpdate(), newUpdate()
	socket := apitest.OpenSocket(t, hubURL, previous.ClubID)

	socket.Subscribe(expected.ClubID)
	hub.Broadcast(previous)
	hub.Broadcast(expected)

	assert.Equal(t, expected, socket.WaitForUpdate())
}

func TestBurstForFiveHundredClubsArrivesCompletely(t *testing.T) {
	t.Parallel()
	hub, hubURL := startHub(t)
	expected := generateClubIDs(500)
	socket := apitest.OpenSocket(t, hubURL, expected...)

	for _, clubID := range expected {
		hub.Broadcast(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
	}

	assert.ElementsMatch(t, expected, lo.Times(len(expected), func(int) uuid.UUID { return socket.WaitForUpdate().ClubID }))
}

func TestInvalidSubscriptionClosesTheConnection(t *testing.T) {
	t.Parallel()
	_, hubURL := startHub(t)
	for name, message := range map[string]any{
		"not an object":  "hello",
		"malformed id":   map[string]any{"clubIds": []string{"tresor"}},
		"too many clubs": api.LiveSubscription{ClubIDs: generateClubIDs(501)},
	} {
		socket := apitest.OpenSocket(t, hubURL)

		require.NoError(t, socket.Connection.WriteJSON(message))

		assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForCloseCode(), name)
	}
}

func TestPhonesAndAllowedOriginsCanConnect(t *testing.T) {
	t.Parallel()
	_, hubURL := startHub(t)
	for _, origin := range []string{"", hubURL, allowedOrigin} {
		connection, err := apitest.DialSocket(hubURL, http.Header{"Origin": {origin}})

		require.NoError(t, err, "origin %q", origin)
		_ = connection.Close()
	}
}

func TestOtherOriginsAreRefused(t *testing.T) {
	t.Parallel()
	_, hubURL := startHub(t)

	_, err := apitest.DialSocket(hubURL, http.Header{"Origin": {"https://other.example"}})

	assert.ErrorIs(t, err, websocket.ErrBadHandshake)
}

func TestDisconnectedClientIsRemoved(t *testing.T) {
	t.Parallel()
	hub, hubURL := startHub(t)
	socket := apitest.OpenSocket(t, hubURL, uuid.New())
	require.Equal(t, 1, hub.CountClients())

	require.NoError(t, socket.Connection.Close())

	assert.Eventually(t, func() bool { return hub.CountClients() == 0 }, apitest.WaitTimeout, apitest.PollInterval)
}

func TestCloseTellsClientsThatTheServerIsGoingAway(t *testing.T) {
	t.Parallel()
	hub, hubURL := startHub(t)
	socket := apitest.OpenSocket(t, hubURL)

	hub.Close()

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForCloseCode())
}
