package realtime_test

import (
	"log/slog"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apitest/redistest"
	"nightpin.app/server/internal/realtime"
)

// startRelay returns a running relay, and a client of its hub that has subscribed to clubIDs.
func startRelay(t *testing.T, redisServer redistest.Server, clubIDs ...uuid.UUID) (*realtime.Relay, *apitest.Socket) {
	t.Helper()
	hub, hubURL := startHub(t)
	relay := realtime.NewRelay(hub, redisServer.Client, redisServer.Namespace, slog.New(slog.DiscardHandler))
	var goroutines sync.WaitGroup
	goroutines.Go(func() { relay.Run(t.Context()) })
	t.Cleanup(goroutines.Wait)
	return relay, apitest.OpenSocket(t, hubURL, clubIDs...)
}

func TestLocalClientDoesNotGetAnUpdateAgainThroughRedis(t *testing.T) {
	t.Parallel()
	redisServer, firstUpdate, secondUpdate := redistest.NewServer(t), newUpdate(), newUpdate()
	relay, socket := startRelay(t, redisServer, firstUpdate.ClubID, secondUpdate.ClubID)
	peerRelay, peerSocket := startRelay(t, redisServer, firstUpdate.ClubID)
	channelName := redisServer.Namespace + ":live"
	require.Eventually(t, func() bool {
		return redisServer.Client.PubSubNumSub(t.Context(), channelName).Val()[channelName] == 2
	}, apitest.WaitTimeout, apitest.PollInterval)

	relay.Publish(firstUpdate)
	socket.WaitForUpdate()
	peerSocket.WaitForUpdate()
	peerRelay.Publish(secondUpdate)

	assert.Equal(t, secondUpdate, socket.WaitForUpdate())
}
