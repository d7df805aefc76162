package events

import (
	"cmp"
	"strings"
	"time"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/usertext"
)

const (
	// A year outside this range is a typing error.
	minYear, maxYear = 2000, 2100
	daysPerWeek      = 7
	// maxWeekCount is the maximum of api.NewEventsInput.WeekCount.
	maxWeekCount = 26
)

// timeLayouts are the accepted forms of api.EventTime. Those without an offset are wall-clock times.
var timeLayouts = []string{"2006-01-02T15:04", "2006-01-02T15:04:05", "2006-01-02T15:04Z07:00", time.RFC3339}

// parsedEvent is a cleaned and checked api.EventInput.
type parsedEvent struct {
	kind               api.EventKind
	title, description string
	startsAt, endsAt   time.Time
}

// parseInput interprets the times of input in location, the club's time zone.
func parseInput(input api.EventInput, location *time.Location) (parsedEvent, error) {
	title, description := usertext.CleanLine(input.Title), usertext.CleanParagraphs(input.Description)
	startsAt, startErr := parseTime("startsAt", input.StartsAt, location)
	endsAt, endErr := parseTime("endsAt", input.EndsAt, location)
	err := cmp.Or(
		usertext.CheckNotBlank("title", title),
		usertext.CheckLanguage("title", title),
		usertext.CheckLanguage("description", description),
		startErr,
		endErr,
	)
	if err != nil {
		return parsedEvent{}, err
	}
	if !endsAt.After(startsAt) {
		return parsedEvent{}, apperror.NewInvalidField("endsAt", "The end must be after the start.")
	}
	return parsedEvent{
		kind:        input.Kind,
		title:       title,
		description: description,
		startsAt:    startsAt,
		endsAt:      endsAt,
	}, nil
}

func parseTime(field, text string, location *time.Location) (time.Time, error) {
	for _, layout := range timeLayouts {
		parsed, err := time.ParseInLocation(layout, strings.TrimSpace(text), location)
		if err == nil && parsed.Year() >= minYear && parsed.Year() <= maxYear {
			// PostgreSQL would store two times that differ only in nanoseconds as equal.
			return parsed.In(location).Truncate(time.Second), nil
		}
	}
	return time.Time{}, apperror.NewInvalidField(field, "Choose a valid date and time.")
}

// repeatWeekly returns the times of weekCount events, beginning with those of e. They keep the
// wall-clock time across a daylight saving change.
func (e parsedEvent) repeatWeekly(weekCount int) (startTimes, endTimes []time.Time) {
	startTimes, endTimes = []time.Time{e.startsAt}, []time.Time{e.endsAt}
	for week := 1; week < weekCount; week++ {
		startsAt, endsAt := e.startsAt.AddDate(0, 0, week*daysPerWeek), e.endsAt.AddDate(0, 0, week*daysPerWeek)
		// A time in the hour that the clocks skip is shifted, which can make a short event empty.
		if !endsAt.After(startsAt) {
			endsAt = startsAt.Add(e.endsAt.Sub(e.startsAt))
		}
		startTimes, endTimes = append(startTimes, startsAt), append(endTimes, endsAt)
	}
	return startTimes, endTimes
}
