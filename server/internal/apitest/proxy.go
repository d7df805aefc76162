package apitest

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can make a shared service unavailable to itself.
type Proxy struct {
	Address string

	mutex          sync.Mutex
	connections    []net.Conn
	isDisconnected bool
}

// NewProxy listens on loopback and forwards to targetAddress until the test ends.
func NewProxy(t testing.TB, targetNetwork, targetAddress string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Disconnect()
	})
	go func() {
		for {
			source, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(source, targetNetwork, targetAddress)
		}
	}()
	return proxy
}

// Disconnect closes every connection, and each new one until Reconnect is called.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections, p.isDisconnected = nil, true
}

// Reconnect makes the proxy forward new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

func (p *Proxy) forwardConnection(source net.Conn, targetNetwork, targetAddress string) {
	defer source.Close()
	if !p.trackConnection(source) {
		return
	}
	target, err := net.Dial(targetNetwork, targetAddress)
	if err != nil {
		return
	}
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, source)
	}()
	_, _ = io.Copy(source, target)
}

// trackConnection returns false while the proxy is disconnected.
func (p *Proxy) trackConnection(connection net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isDisconnected {
		p.connections = append(p.connections, connection)
	}
	return !p.isDisconnected
}
