package apitest

import (
	"testing"
	"time"
)

const (
	// WaitTimeout bounds a wait for background work. Only a failing test waits that long.
	WaitTimeout = 30 * time.Second
	// PollInterval is the time between two checks during such a wait.
	PollInterval = 20 * time.Millisecond
)

// ReceiveValue returns the next value of channel, and stops the test if none comes.
func ReceiveValue[Value any](t testing.TB, channel <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(WaitTimeout):
		t.Fatalf("%T delivered no value within %s", channel, WaitTimeout)
	}
	return value
}
