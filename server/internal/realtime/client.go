package realtime

import (
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"nightpin.app/server/api"
)

const (
	// maxClubCount is the maxItems of LiveSubscription, and maxMessageBytes fits that many ids.
	maxClubCount    = 500
	maxMessageBytes = 32_000

	subscriptionsPerSecond = 10
	subscriptionBurstCount = 100

	// pingInterval is below the 60 s after which common reverse proxies close an idle connection.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second
)

// client is one connection, with one goroutine that reads and one that writes.
type client struct {
	connection *websocket.Conn
	hasUpdates chan struct{}
	readerDone chan struct{}

	mutex sync.Mutex
	// pendingUpdates is a set. An update only names what changed, so sending it once is
	// enough, and a slow client holds at most one for each topic of each of its clubs.
	pendingUpdates map[api.LiveUpdate]struct{}
}

func newClient(connection *websocket.Conn) *client {
	return &client{
		connection:     connection,
		hasUpdates:     make(chan struct{}, 1),
		readerDone:     make(chan struct{}),
		pendingUpdates: map[api.LiveUpdate]struct{}{},
	}
}

func (c *client) enqueueUpdate(update api.LiveUpdate) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.pendingUpdates[update] = struct{}{}
	select {
	case c.hasUpdates <- struct{}{}:
	default: // The writer has already been signalled.
	}
}

// readSubscriptions calls subscribe for each message, until the connection ends.
func (c *client) readSubscriptions(subscribe func(clubIDs []uuid.UUID)) {
	defer close(c.readerDone)
	defer c.connection.Close()

	extendDeadline := func(string) error { return c.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	_ = extendDeadline("") // If it fails, so does the read.
	c.connection.SetPongHandler(extendDeadline)
	c.connection.SetReadLimit(maxMessageBytes)
	limiter := rate.NewLimiter(subscriptionsPerSecond, subscriptionBurstCount)
	for {
		_, message, err := c.connection.ReadMessage()
		if err != nil {
			return
		}
		var subscription api.LiveSubscription
		if !limiter.Allow() || json.Unmarshal(message, &subscription) != nil || len(subscription.ClubIDs) > maxClubCount {
			c.disconnect(websocket.ClosePolicyViolation)
			return
		}
		subscribe(subscription.ClubIDs)
	}
}

// writeUpdates sends updates and pings, until the connection ends.
func (c *client) writeUpdates() {
	defer c.connection.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case <-c.hasUpdates:
			err = c.flushUpdates()
		case <-pingTicker.C:
			err = c.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-c.readerDone:
			return
		}
	}
}

func (c *client) flushUpdates() error {
	c.mutex.Lock()
	updates := c.pendingUpdates
	c.pendingUpdates = map[api.LiveUpdate]struct{}{}
	c.mutex.Unlock()

	if err := c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for update := range updates {
		if err := c.connection.WriteJSON(update); err != nil {
			return err
		}
	}
	return nil
}

// disconnect sends closeCode if the peer still reads, and closes the connection in any case.
func (c *client) disconnect(closeCode int) {
	_ = c.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(closeTimeout))
	_ = c.connection.Close()
}
