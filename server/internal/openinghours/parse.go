package openinghours

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/api"
)

// maxEntryCount is the API's limit, so that a manager can save imported hours.
const maxEntryCount = 28

var (
	dashReplacer       = strings.NewReplacer("–", "-", "—", "-", "−", "-", " to ", "-")
	punctuationPattern = regexp.MustCompile(` ?([-,;:+]) ?`)

	// rulePattern captures the first rule's weekdays, its spans and the separator after it.
	rulePattern = regexp.MustCompile(fmt.Sprintf(
		`^(?:([a-z.]+(?:[-,][a-z.]+)*)[ :]?)??(\boff|\bclosed|24/7|%[1]s(?:,%[1]s)*)([;,]|$)`, spanSyntax))
)

// Schedule is a parsed opening_hours value.
type Schedule struct {
	// Hours apply in a week without a public holiday.
	Hours []api.OpeningHours
	// HolidayNote tells the user what the value states about public holidays, if anything.
	HolidayNote string
}

// Parse converts a weekly value in OpenStreetMap's opening_hours syntax. country is the club's, and
// decides the language of the weekdays. It returns an error for any value whose weekly hours are
// uncertain or cannot be expressed: months, school holidays, comments, or a club that never opens.
//
// A rule after ";" replaces the spans that open on its weekdays, and a rule after "," adds to them.
// Unlike in the reference implementation, a rule never cuts the night before off at midnight.
func Parse(value, country string) (Schedule, error) {
	text := dashReplacer.Replace(strings.Join(strings.Fields(strings.ToLower(value)), " "))
	text = punctuationPattern.ReplaceAllString(text, "$1")
	text = holidayEvePattern.ReplaceAllString(text, holidayEveName)

	week := weeklySpans{spansByDay: map[int][]MinuteRange{}}
	for separator := ""; text != ""; {
		match := rulePattern.FindStringSubmatch(text)
		if match == nil {
			return Schedule{}, fmt.Errorf("unsupported rule %q", text)
		}
		if err := week.applyRule(separator, match[1], match[2], country); err != nil {
			return Schedule{}, err
		}
		text, separator = text[len(match[0]):], match[3]
	}

	hours := week.listHours()
	if len(hours) == 0 || len(hours) > maxEntryCount {
		return Schedule{}, fmt.Errorf("expected 1 to %d spans a week, found %d", maxEntryCount, len(hours))
	}
	if week.areHolidaysUncertain {
		return Schedule{Hours: hours, HolidayNote: value}, nil
	}
	return Schedule{Hours: hours, HolidayNote: describeHolidays(week.spansByDay)}, nil
}

// weeklySpans is the result of the rules so far.
type weeklySpans struct {
	// spansByDay has a key for each weekday or holiday that a rule names. Minutes count from its 00:00.
	spansByDay map[int][]MinuteRange
	// areHolidaysUncertain is true if a rule for weekdays follows one for holidays, and so may override it.
	areHolidaysUncertain bool
}

// applyRule applies the rule that follows separator, which is empty for the first rule.
func (w *weeklySpans) applyRule(separator, weekdaysText, spansText, country string) error {
	if weekdaysText == "" && separator != "" {
		return errors.New("a later rule without weekdays may continue the previous rule or replace it")
	}
	days, err := parseDays(weekdaysText, country)
	if err != nil {
		return err
	}
	spans, err := parseSpans(spansText)
	if err != nil {
		return err
	}
	if slices.ContainsFunc(lo.Keys(w.spansByDay), isHoliday) && !slices.ContainsFunc(days, isHoliday) {
		w.areHolidaysUncertain = true
	}
	for _, day := range days {
		if separator == ";" || len(spans) == 0 {
			w.spansByDay[day] = nil
		}
		w.spansByDay[day] = append(w.spansByDay[day], spans...)
	}
	return nil
}

func (w *weeklySpans) listHours() []api.OpeningHours {
	var hours []api.OpeningHours
	for weekday := range daysPerWeek {
		for _, span := range lo.Uniq(w.spansByDay[weekday]) {
			// A span from 24:00 opens on the next day.
			entry := api.OpeningHours{Weekday: (weekday + span.Start/minutesPerDay) % daysPerWeek, Open: formatClockTime(span.Start)}
			if !span.IsOpenEnded {
				entry.Close = new(formatClockTime(span.End))
			}
			hours = append(hours, entry)
		}
	}
	slices.SortStableFunc(hours, func(a, b api.OpeningHours) int {
		return cmp.Or(cmp.Compare(a.Weekday, b.Weekday), cmp.Compare(a.Open, b.Open))
	})
	return hours
}

func formatClockTime(minute int) string {
	return fmt.Sprintf("%02d:%02d", minute%minutesPerDay/minutesPerHour, minute%minutesPerHour)
}
