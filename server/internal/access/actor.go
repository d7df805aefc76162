// Package access describes who makes a request.
package access

import "github.com/google/uuid"

// Actor is the caller of a service method. The zero value is a guest, whose UserID matches no row.
type Actor struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	IsModerator bool
}

// IsGuest reports whether the caller is not signed in.
func (a Actor) IsGuest() bool {
	return a.UserID == uuid.Nil
}
