package events

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
)

var errNotFound = apperror.New(api.ErrorCodeNotFound, "We couldn’t find that event.")

// CreateEvents creates an event, or one for each of input.WeekCount weeks. Only the managers of an
// approved club may call it.
func (s *Service) CreateEvents(ctx context.Context, actor access.Actor, clubID uuid.UUID, input api.NewEventsInput) (api.ClubEventList, error) {
	created, err := s.saveEvents(ctx, actor, clubID, input.EventInput, func(queries *db.Queries, event parsedEvent) ([]db.Event, error) {
		startTimes, endTimes := event.repeatWeekly(lo.FromPtrOr(input.WeekCount, 1))
		var seriesID *uuid.UUID
		if len(startTimes) > 1 {
			seriesID = new(uuid.New())
		}
		return queries.InsertEvents(ctx, db.InsertEventsParams{
			ClubID: clubID, Kind: event.kind, Title: event.title, Description: event.description,
			CreatedBy: actor.UserID, SeriesID: seriesID, StartTimes: startTimes, EndTimes: endTimes,
		})
	})
	if err != nil {
		return api.ClubEventList{}, fmt.Errorf("create events of club %s: %w", clubID, err)
	}
	return api.ClubEventList{Items: created}, nil
}

// UpdateEvent replaces an event. With includeLaterWeeks, the values that changed also reach the later
// events of its series. Only the managers of its approved club may call it.
func (s *Service) UpdateEvent(
	ctx context.Context, actor access.Actor, eventID uuid.UUID, input api.EventInput, includeLaterWeeks bool,
) (api.ClubEvent, error) {
	stored, err := s.getEvent(ctx, eventID)
	if err != nil {
		return api.ClubEvent{}, err
	}
	updated, err := s.saveEvents(ctx, actor, stored.ClubID, input, func(queries *db.Queries, event parsedEvent) ([]db.Event, error) {
		rows, err := queries.UpdateEvents(ctx, buildUpdate(stored, event, includeLaterWeeks))
		if err != nil {
			return nil, err
		}
		row, exists := lo.Find(rows, func(row db.Event) bool { return row.ID == eventID })
		if !exists {
			return nil, errNotFound
		}
		return []db.Event{row}, nil
	})
	if err != nil {
		return api.ClubEvent{}, fmt.Errorf("update event %s: %w", eventID, err)
	}
	return updated[0], nil
}

// buildUpdate leaves unchanged values out, so that later weeks keep what was edited in them singly.
func buildUpdate(stored db.Event, event parsedEvent, includeLaterWeeks bool) db.UpdateEventsParams {
	params := db.UpdateEventsParams{
		ID:          stored.ID,
		ClubID:      stored.ClubID,
		SeriesID:    lo.Ternary(includeLaterWeeks, stored.SeriesID, nil),
		WeekIndex:   stored.WeekIndex,
		Kind:        lo.Ternary(event.kind != stored.Kind, new(string(event.kind)), nil),
		Title:       lo.Ternary(event.title != stored.Title, &event.title, nil),
		Description: lo.Ternary(event.description != stored.Description, &event.description, nil),
	}
	if !event.startsAt.Equal(stored.StartsAt) || !event.endsAt.Equal(stored.EndsAt) {
		params.StartTimes, params.EndTimes = event.repeatWeekly(maxWeekCount)
	}
	return params
}

// DeleteEvent deletes an event, and with includeLaterWeeks also the later events of its series. Only
// the managers of its club may call it, also after it has closed.
func (s *Service) DeleteEvent(ctx context.Context, actor access.Actor, eventID uuid.UUID, includeLaterWeeks bool) error {
	stored, err := s.getEvent(ctx, eventID)
	if err != nil {
		return err
	}
	if err := clubs.CheckManager(ctx, s.store.Queries, actor, stored.ClubID); err != nil {
		return err
	}
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		// Two statements on several events of a series could otherwise deadlock.
		if err := clubs.LockForRemoval(ctx, queries, actor, stored.ClubID); err != nil {
			return err
		}
		return queries.DeleteEvents(ctx, db.DeleteEventsParams{
			ID: eventID, ClubID: stored.ClubID, SeriesID: lo.Ternary(includeLaterWeeks, stored.SeriesID, nil), WeekIndex: stored.WeekIndex,
		})
	})
	if err != nil {
		return fmt.Errorf("delete event %s: %w", eventID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicEvents, ClubID: stored.ClubID})
	return nil
}

type eventWriter func(queries *db.Queries, event parsedEvent) ([]db.Event, error)

// saveEvents checks the actor and input, runs write in a transaction, and publishes the change.
func (s *Service) saveEvents(ctx context.Context, actor access.Actor, clubID uuid.UUID, input api.EventInput, write eventWriter) ([]api.ClubEvent, error) {
	var saved []api.ClubEvent
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		location, err := lockManagedClub(ctx, queries, actor, clubID)
		if err != nil {
			return err
		}
		event, err := parseInput(input, location)
		if err != nil {
			return err
		}
		rows, err := write(queries, event)
		saved = newClubEvents(rows, location)
		return err
	})
	if err != nil {
		return nil, err
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicEvents, ClubID: clubID})
	return saved, nil
}

// lockManagedClub locks an approved club that the actor manages, and returns its time zone.
func lockManagedClub(ctx context.Context, queries *db.Queries, actor access.Actor, clubID uuid.UUID) (*time.Location, error) {
	club, err := clubs.LockForContribution(ctx, queries, actor, clubID)
	if err != nil {
		return nil, err
	}
	if err := clubs.CheckManager(ctx, queries, actor, clubID); err != nil {
		return nil, err
	}
	return geo.LoadTimeZone(club.TimeZone)
}

func (s *Service) getEvent(ctx context.Context, eventID uuid.UUID) (db.Event, error) {
	event, err := s.store.GetEvent(ctx, eventID)
	if db.IsNotFound(err) {
		return db.Event{}, errNotFound
	}
	if err != nil {
		return db.Event{}, fmt.Errorf("load event %s: %w", eventID, err)
	}
	return event, nil
}
