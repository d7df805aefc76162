// Package realtime delivers live updates over WebSockets. A Hub serves the clients of one server,
// and a Relay connects the hubs of all servers through Redis.
package realtime

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"nightpin.app/server/api"
)

const (
	maxClientCount = 10_000
	bufferBytes    = 512
)

// Hub accepts WebSocket connections and tracks the clubs that each one has subscribed to.
type Hub struct {
	upgrader   websocket.Upgrader
	goroutines sync.WaitGroup

	mutex           sync.RWMutex
	clubIDsByClient map[*client][]uuid.UUID
	clientsByClubID map[uuid.UUID]map[*client]struct{}
	isClosed        bool
}

// NewHub returns a hub that accepts phones, and browsers on allowedOrigins.
func NewHub(allowedOrigins []string) *Hub {
	return &Hub{
		upgrader: websocket.Upgrader{
			HandshakeTimeout: writeTimeout,
			ReadBufferSize:   bufferBytes,
			WriteBufferSize:  bufferBytes,
			CheckOrigin:      func(r *http.Request) bool { return isOriginAllowed(r, allowedOrigins) },
		},
		clubIDsByClient: map[*client][]uuid.UUID{},
		clientsByClubID: map[uuid.UUID]map[*client]struct{}{},
	}
}

// isOriginAllowed also accepts the server's own host, which React Native sends as the origin.
func isOriginAllowed(r *http.Request, allowedOrigins []string) bool {
	origin := r.Header.Get("Origin")
	if origin == "" || slices.Contains(allowedOrigins, origin) {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && strings.EqualFold(originURL.Host, r.Host)
}

// ServeHTTP upgrades the request, and returns while the connection continues.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	connection, err := h.upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	client := newClient(connection)
	if !h.startClient(client) {
		client.disconnect(websocket.CloseTryAgainLater)
	}
}

// Broadcast queues update for the subscribers of its club. It never waits for a client.
func (h *Hub) Broadcast(update api.LiveUpdate) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for client := range h.clientsByClubID[update.ClubID] {
		client.enqueueUpdate(update)
	}
}

// CountClients returns the number of open connections.
func (h *Hub) CountClients() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.clubIDsByClient)
}

// Close disconnects every client and refuses new ones. http.Server.Shutdown ignores WebSockets.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for client := range h.clubIDsByClient {
		h.goroutines.Go(func() { client.disconnect(websocket.CloseGoingAway) })
	}
	h.mutex.Unlock()
	h.goroutines.Wait()
}

// startClient returns false if the hub is closed or full.
func (h *Hub) startClient(client *client) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.clubIDsByClient) >= maxClientCount {
		return false
	}
	h.clubIDsByClient[client] = nil
	h.goroutines.Go(client.writeUpdates)
	h.goroutines.Go(func() {
		client.readSubscriptions(func(clubIDs []uuid.UUID) { h.replaceSubscription(client, clubIDs) })
		h.removeClient(client)
	})
	return true
}

func (h *Hub) removeClient(client *client) {
	h.replaceSubscription(client, nil)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clubIDsByClient, client)
}

func (h *Hub) replaceSubscription(subscriber *client, clubIDs []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, clubID := range h.clubIDsByClient[subscriber] {
		delete(h.clientsByClubID[clubID], subscriber)
		if len(h.clientsByClubID[clubID]) == 0 {
			delete(h.clientsByClubID, clubID)
		}
	}
	h.clubIDsByClient[subscriber] = clubIDs
	for _, clubID := range clubIDs {
		if h.clientsByClubID[clubID] == nil {
			h.clientsByClubID[clubID] = map[*client]struct{}{}
		}
		h.clientsByClubID[clubID][subscriber] = struct{}{}
	}
}
