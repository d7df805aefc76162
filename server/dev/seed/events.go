package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
)

const (
	// A series has an event in the current week, and in this many weeks before and after it.
	pastWeekCount, futureWeekCount = 2, 3

	wallClockLayout = "2006-01-02T15:04"
)

// eventSeries is a weekly party or promotion.
type eventSeries struct {
	Kind               api.EventKind
	Title, Description string
	Weekly             struct {
		Day      weekday
		Start    string
		Duration time.Duration
	}
}

// managedClub is the stored state that a series continues from.
type managedClub struct {
	id       uuid.UUID
	timeZone string
	manager  access.Actor
	// latestStart is the wall-clock start of the series' last event, or nil if it has none.
	latestStart *time.Time
}

func (l *loader) createMissingEvents(ctx context.Context) error {
	for _, club := range l.data.clubs {
		for _, series := range club.Events {
			if err := l.extendSeries(ctx, club.Name, series); err != nil {
				return fmt.Errorf("create events %q of club %q: %w", series.Title, club.Name, err)
			}
		}
	}
	return nil
}

// extendSeries creates the events that follow the series' last one. It skips a club that has since
// been renamed or closed, or has lost its manager.
func (l *loader) extendSeries(ctx context.Context, clubName string, series eventSeries) error {
	club, err := l.findManagedClub(ctx, clubName, series.Title)
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return err
	}
	location, err := geo.LoadTimeZone(club.timeZone)
	if err != nil {
		return err
	}
	starts, err := series.listStarts(l.dependencies.Now().In(location))
	if err != nil {
		return err
	}
	for _, start := range starts {
		if club.latestStart != nil && !start.After(*club.latestStart) {
			continue
		}
		input := api.EventInput{
			Kind: series.Kind, Title: series.Title, Description: series.Description,
			StartsAt: start.Format(wallClockLayout), EndsAt: start.Add(series.Weekly.Duration).Format(wallClockLayout),
		}
		if _, err := l.services.Events.CreateEvents(ctx, club.manager, club.id, api.NewEventsInput{EventInput: input}); err != nil {
			return err
		}
	}
	return nil
}

func (l *loader) findManagedClub(ctx context.Context, clubName, eventTitle string) (managedClub, error) {
	var club managedClub
	err := l.dependencies.Store.Pool.QueryRow(ctx, `
		SELECT clubs.id, clubs.time_zone, club_managers.user_id,
		       (SELECT max(starts_at) FROM events WHERE club_id = clubs.id AND title = $2) AT TIME ZONE clubs.time_zone
		FROM clubs
		JOIN club_managers ON club_managers.club_id = clubs.id
		WHERE clubs.name = $1 AND clubs.status = 'approved'
		ORDER BY club_managers.created_at
		LIMIT 1`,
		clubName, eventTitle,
	).Scan(&club.id, &club.timeZone, &club.manager.UserID, &club.latestStart)
	return club, err
}

// listStarts returns the series' wall-clock start times around localNow. They are labelled UTC,
// where adding a duration is not affected by daylight saving time.
func (s eventSeries) listStarts(localNow time.Time) ([]time.Time, error) {
	clockTime, err := time.Parse("15:04", s.Weekly.Start)
	if err != nil {
		return nil, fmt.Errorf("parse weekly.start: %w", err)
	}
	year, month, today := localNow.Date()
	dayInCurrentWeek := today - int(localNow.Weekday()) + int(s.Weekly.Day)

	var starts []time.Time
	for week := -pastWeekCount; week <= futureWeekCount; week++ {
		starts = append(starts, time.Date(year, month, dayInCurrentWeek+7*week, clockTime.Hour(), clockTime.Minute(), 0, 0, time.UTC))
	}
	return starts, nil
}
