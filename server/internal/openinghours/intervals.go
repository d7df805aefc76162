package openinghours

import (
	"time"

	"nightpin.app/server/api"
)

// ResolveIntervals returns the opening that covers localNow and those that start in the next
// 7 days. localNow is in the club's time zone, and so are the results.
func ResolveIntervals(hours []api.OpeningHours, localNow time.Time) []api.OpeningInterval {
	year, month, day := localNow.Date()
	sunday := day - int(localNow.Weekday())
	// time.Date carries surplus minutes over in wall-clock time, which keeps 23:00 at 23:00 across
	// a daylight saving change.
	convertToTime := func(minute int) time.Time {
		return time.Date(year, month, sunday, 0, minute, 0, 0, localNow.Location())
	}
	horizon := localNow.AddDate(0, 0, daysPerWeek)
	yesterdayStartMinute := (int(localNow.Weekday()) - 1) * minutesPerDay

	intervals := make([]api.OpeningInterval, 0, len(hours)+1)
	for _, opening := range expandWeeks(hours, -1, 2) {
		if opening.End < yesterdayStartMinute {
			continue // Spares past openings the time zone lookups.
		}
		opensAt, closesAt := convertToTime(opening.Start), convertToTime(opening.End)
		if !opensAt.Before(horizon) {
			break
		}
		if closesAt.After(localNow) {
			intervals = append(intervals, api.OpeningInterval{
				OpensAt: opensAt, ClosesAt: closesAt, IsOpenEnded: opening.IsOpenEnded,
			})
		}
	}
	return intervals
}
