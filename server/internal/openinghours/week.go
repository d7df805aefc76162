// Package openinghours interprets a club's weekly hours.
package openinghours

import (
	"cmp"
	"slices"
	"strconv"

	"nightpin.app/server/api"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
	daysPerWeek    = 7
	minutesPerWeek = daysPerWeek * minutesPerDay

	// openEndClockTime is the time until which an open end counts.
	openEndClockTime = "06:00"
)

// MinuteRange is an opening in minutes since Sunday 00:00. End is exclusive.
type MinuteRange struct {
	Start, End  int
	IsOpenEnded bool
}

// ListMinuteRanges returns the merged ranges that hours cover, in order and within one week. An
// opening that passes Saturday 24:00 continues at minute 0.
func ListMinuteRanges(hours []api.OpeningHours) []MinuteRange {
	var ranges []MinuteRange
	for _, opening := range expandWeeks(hours, -1, 0) {
		opening.Start, opening.End = max(opening.Start, 0), min(opening.End, minutesPerWeek)
		if opening.Start < opening.End {
			ranges = append(ranges, opening)
		}
	}
	return ranges
}

// expandWeeks repeats hours from firstWeek to lastWeek, where week 0 starts at minute 0, and merges
// the openings that overlap or touch.
func expandWeeks(hours []api.OpeningHours, firstWeek, lastWeek int) []MinuteRange {
	ranges := make([]MinuteRange, 0, len(hours)*(lastWeek-firstWeek+1))
	for week := firstWeek; week <= lastWeek; week++ {
		for _, entry := range hours {
			ranges = append(ranges, newMinuteRange(entry, week))
		}
	}
	slices.SortFunc(ranges, func(a, b MinuteRange) int { return cmp.Compare(a.Start, b.Start) })

	merged := ranges[:0]
	for _, next := range ranges {
		if len(merged) == 0 || next.Start > merged[len(merged)-1].End {
			merged = append(merged, next)
		} else if last := &merged[len(merged)-1]; next.End > last.End {
			last.End, last.IsOpenEnded = next.End, next.IsOpenEnded
		}
	}
	return merged
}

func newMinuteRange(entry api.OpeningHours, week int) MinuteRange {
	closeClockTime := openEndClockTime
	if entry.Close != nil {
		closeClockTime = *entry.Close
	}
	dayStart := week*minutesPerWeek + entry.Weekday*minutesPerDay
	start, end := dayStart+convertToMinutes(entry.Open), dayStart+convertToMinutes(closeClockTime)
	if end <= start {
		end += minutesPerDay
	}
	return MinuteRange{Start: start, End: end, IsOpenEnded: entry.Close == nil}
}

// convertToMinutes returns the minutes since midnight of a valid "HH:MM".
func convertToMinutes(clockTime string) int {
	hour, _ := strconv.Atoi(clockTime[:2])
	minute, _ := strconv.Atoi(clockTime[3:])
	return hour*minutesPerHour + minute
}
