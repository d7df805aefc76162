package events

import (
	"time"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
)

// NewClubEvent returns event with its times in location, the club's time zone.
func NewClubEvent(event db.Event, location *time.Location) api.ClubEvent {
	return api.ClubEvent{
		ID:          event.ID,
		ClubID:      event.ClubID,
		Kind:        event.Kind,
		Title:       event.Title,
		Description: event.Description,
		StartsAt:    event.StartsAt.In(location),
		EndsAt:      event.EndsAt.In(location),
		SeriesID:    event.SeriesID,
	}
}

func newClubEvents(events []db.Event, location *time.Location) []api.ClubEvent {
	return lo.Map(events, func(event db.Event, _ int) api.ClubEvent { return NewClubEvent(event, location) })
}
