package apitest

import (
	"slices"
	"sync"

	"nightpin.app/server/api"
)

// UpdateRecorder is a live.Publisher that keeps what it is given.
type UpdateRecorder struct {
	mutex   sync.Mutex
	updates []api.LiveUpdate
}

// Publish records update.
func (r *UpdateRecorder) Publish(update api.LiveUpdate) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.updates = append(r.updates, update)
}

// List returns the updates so far, in order.
func (r *UpdateRecorder) List() []api.LiveUpdate {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.updates)
}
