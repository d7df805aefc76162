package openinghours

import (
	"regexp"
	"strings"

	"github.com/samber/lo"
)

// The days that a rule can name besides the weekdays, whose numbers they continue.
const (
	publicHoliday = daysPerWeek + iota
	holidayEve
)

// holidayEveName replaces the matches of holidayEvePattern, whose hyphen would read as a range.
const holidayEveName = "ph.eve"

var (
	holidayEvePattern = regexp.MustCompile(`\bph-1 ?days?\b`)
	holidaysByName    = map[string]int{"ph": publicHoliday, holidayEveName: holidayEve}
)

func isHoliday(day int) bool {
	return day >= publicHoliday
}

// describeHolidays returns a sentence for each holiday in spansByDay.
func describeHolidays(spansByDay map[int][]MinuteRange) string {
	var sentences []string
	if spans, ok := spansByDay[holidayEve]; ok {
		sentences = append(sentences, "The day before a public holiday: "+describeSpans(spans))
	}
	if spans, ok := spansByDay[publicHoliday]; ok {
		sentences = append(sentences, "Public holidays: "+describeSpans(spans))
	}
	return strings.Join(sentences, ". ")
}

func describeSpans(spans []MinuteRange) string {
	if len(spans) == 0 {
		return "closed"
	}
	return strings.Join(lo.UniqMap(spans, func(span MinuteRange, _ int) string {
		// "00:00" would mean the start of the holiday, and not its end.
		start := lo.Ternary(span.Start == minutesPerDay, "24:00", formatClockTime(span.Start))
		switch {
		case span.IsOpenEnded:
			return start + " – late"
		case span == MinuteRange{End: minutesPerDay}:
			return "open 24 hours"
		default:
			return start + " – " + formatClockTime(span.End)
		}
	}), ", ")
}
