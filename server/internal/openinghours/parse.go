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

// Parse converts a weekly value in OpenStreetMap's opening_hours syntax to hours. country is the
// club's, and decides the language of the weekdays. It returns an error for any value whose meaning
// is uncertain or that hours cannot express: holidays, months, comments, or a club that never opens.
//
// A rule after ";" replaces the spans that open on its weekdays, and a rule after "," adds to them.
// Unlike in the reference implementation, a rule never cuts the night before off at midnight.
func Parse(value, country string) ([]api.OpeningHours, error) {
	text := dashReplacer.Replace(strings.Join(strings.Fields(strings.ToLower(value)), " "))
	text = punctuationPattern.ReplaceAllString(text, "$1")

	var week weeklySpans
	for separator := ""; text != ""; {
		match := rulePattern.FindStringSubmatch(text)
		if match == nil {
			return nil, fmt.Errorf("unsupported rule %q", text)
		}
		if err := week.applyRule(separator, match[1], match[2], country); err != nil {
			return nil, err
		}
		text, separator = text[len(match[0]):], match[3]
	}

	hours := week.listHours()
	if len(hours) == 0 || len(hours) > maxEntryCount {
		return nil, fmt.Errorf("expected 1 to %d spans a week, found %d", maxEntryCount, len(hours))
	}
	return hours, nil
}

// weeklySpans holds each weekday's spans, in minutes since that day's 00:00.
type weeklySpans [daysPerWeek][]MinuteRange

// applyRule applies the rule that follows separator, which is empty for the first rule.
func (w *weeklySpans) applyRule(separator, weekdaysText, spansText, country string) error {
	if weekdaysText == "" && separator != "" {
		return errors.New("a later rule without weekdays may continue the previous rule or replace it")
	}
	weekdays, err := parseWeekdays(weekdaysText, country)
	if err != nil {
		return err
	}
	spans, err := parseSpans(spansText)
	if err != nil {
		return err
	}
	for _, weekday := range weekdays {
		if separator == ";" || len(spans) == 0 {
			w[weekday] = nil
		}
		w[weekday] = append(w[weekday], spans...)
	}
	return nil
}

func (w *weeklySpans) listHours() []api.OpeningHours {
	var hours []api.OpeningHours
	for weekday, spans := range w {
		for _, span := range lo.Uniq(spans) {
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
