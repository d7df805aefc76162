// Package live is how feature services publish changes. Package realtime delivers them.
package live

import "nightpin.app/server/api"

// Publisher sends an update to every connected client that subscribed to the club.
type Publisher interface {
	// Publish does not block, and drops update if it cannot be delivered. Call it after the commit,
	// and never for a pending or rejected club: subscribers are anonymous.
	Publish(update api.LiveUpdate)
}

// Discard is the Publisher of a program that has no clients. Open screens see its changes when they
// next load.
var Discard Publisher = discardPublisher{}

type discardPublisher struct{}

func (discardPublisher) Publish(api.LiveUpdate) {}
