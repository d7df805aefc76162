package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
)

// Socket is a client of the WebSocket at /live.
type Socket struct {
	Connection *websocket.Conn

	updates   chan api.LiveUpdate
	pongs     chan struct{}
	readError chan error
	t         testing.TB
}

const socketUpdateCapacity = 256

// DialSocket connects to the server at baseURL. The caller closes the connection.
func DialSocket(baseURL string, header http.Header) (*websocket.Conn, error) {
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(baseURL, "http", "ws", 1)+"/live", header)
	if response != nil {
		_ = response.Body.Close()
	}
	return connection, err
}

// OpenSocket connects to the server at baseURL, subscribes to clubIDs, and reads until the test ends.
func OpenSocket(t testing.TB, baseURL string, clubIDs ...uuid.UUID) *Socket {
	t.Helper()
	connection, err := DialSocket(baseURL, nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{
		Connection: connection, t: t,
		updates: make(chan api.LiveUpdate, socketUpdateCapacity), pongs: make(chan struct{}, 1), readError: make(chan error, 1),
	}
	connection.SetPongHandler(func(string) error {
		socket.pongs <- struct{}{}
		return nil
	})
	go socket.readUpdates()
	socket.Subscribe(clubIDs...)
	return socket
}

// Subscribe replaces the subscription, and returns once the server has applied it.
func (s *Socket) Subscribe(clubIDs ...uuid.UUID) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(api.LiveSubscription{ClubIDs: clubIDs}))
	// The server handles frames in order, so its pong acknowledges the subscription.
	require.NoError(s.t, s.Connection.WriteMessage(websocket.PingMessage, nil))
	ReceiveValue(s.t, s.pongs)
}

// HasUpdate reports whether an update is waiting.
func (s *Socket) HasUpdate() bool {
	return len(s.updates) > 0
}

// WaitForUpdate returns the next update.
func (s *Socket) WaitForUpdate() api.LiveUpdate {
	s.t.Helper()
	return ReceiveValue(s.t, s.updates)
}

// WaitForCloseCode returns the code with which the server closes the connection.
func (s *Socket) WaitForCloseCode() int {
	s.t.Helper()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, ReceiveValue(s.t, s.readError), &closeError)
	return closeError.Code
}

func (s *Socket) readUpdates() {
	for {
		var update api.LiveUpdate
		if err := s.Connection.ReadJSON(&update); err != nil {
			s.readError <- err
			return
		}
		s.updates <- update
	}
}
