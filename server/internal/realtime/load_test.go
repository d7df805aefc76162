package realtime_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"runtime"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/realtime"
)

// startHubWithSmallSendBuffers makes writes to a client that never reads block after a few updates.
func startHubWithSmallSendBuffers(t *testing.T) (*realtime.Hub, string) {
	t.Helper()
	hub := realtime.NewHub(nil)
	server := httptest.NewUnstartedServer(hub)
	server.Config.ConnState = func(connection net.Conn, _ http.ConnState) { _ = connection.(*net.TCPConn).SetWriteBuffer(1) }
	server.Start()
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return hub, server.URL
}

// openSocketThatNeverReads subscribes to clubIDs, with a receive buffer that is soon full.
func openSocketThatNeverReads(t *testing.T, hubURL string, clubIDs ...uuid.UUID) {
	t.Helper()
	connection, err := apitest.DialSocket(hubURL, nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.NetConn().(*net.TCPConn).SetReadBuffer(1))
	require.NoError(t, connection.WriteJSON(api.LiveSubscription{ClubIDs: clubIDs}))
}

func measureHeapBytes() int {
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc)
}

// startLoadedHub returns a hub with 2,000 sockets. 1,980 read and subscribe to readerClubID. The
// others never read, and each round of the returned function sends them about 2,000 updates,
// more than their socket buffers hold.
func startLoadedHub(t *testing.T, readerClubID uuid.UUID) (*realtime.Hub, []*apitest.Socket, func(roundCount int)) {
	t.Helper()
	hub, hubURL := startHubWithSmallSendBuffers(t)
	busyClubIDs := generateClubIDs(499)
	topics := []api.LiveTopic{api.LiveTopicClub, api.LiveTopicRatings, api.LiveTopicPhotos, api.LiveTopicEvents}
	for range 20 {
		openSocketThatNeverReads(t, hubURL, append(busyClubIDs, readerClubID)...)
	}
	readers := lo.Times(1980, func(int) *apitest.Socket { return apitest.OpenSocket(t, hubURL, readerClubID) })
	return hub, readers, func(roundCount int) {
		for _, clubID := range slices.Repeat(busyClubIDs, roundCount) {
			for _, topic := range topics {
				hub.Broadcast(api.LiveUpdate{Topic: topic, ClubID: clubID})
			}
		}
	}
}

// These tests are not parallel: each opens 4,000 files, and one measures the heap of the process.

func TestSocketsThatNeverReadDoNotDelayTheOthers(t *testing.T) {
	expected := newUpdate()
	hub, readers, broadcastToStalledSockets := startLoadedHub(t, expected.ClubID)
	broadcastToStalledSockets(2)

	hub.Broadcast(expected)

	for _, reader := range readers {
		require.Equal(t, expected, reader.WaitForUpdate())
	}
	assert.Equal(t, 2000, hub.CountClients(), "the update waited for the stalled sockets to time out")
}

func TestSocketsThatNeverReadUseBoundedMemory(t *testing.T) {
	_, _, broadcastToStalledSockets := startLoadedHub(t, uuid.New())
	initialHeapBytes := measureHeapBytes()

	broadcastToStalledSockets(50)

	// Keeping all 2,000,000 updates would take 64 MB.
	assert.Less(t, measureHeapBytes()-initialHeapBytes, 16_000_000)
}
