package openinghours

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

const (
	timeSyntax = `\d\d?(?:[:.]\d\d)?(?: ?[ap]m)?`
	spanSyntax = timeSyntax + `(?:\+|-late|-` + timeSyntax + `)`

	hoursPerHalfDay = 12
)

var timePattern = regexp.MustCompile(`^(\d+)(?:[:.](\d+))? ?([ap]m)?$`)

// parsedTime is a time of day and the way in which it was written.
type parsedTime struct {
	// minute counts from 00:00, and exceeds a day for a time such as 26:00.
	minute                  int
	hasMinutes, hasMeridiem bool
}

// parseSpans parses the spans of one rule, which rulePattern has matched.
func parseSpans(text string) ([]MinuteRange, error) {
	switch text {
	case "off", "closed":
		return nil, nil
	case "24/7":
		return []MinuteRange{{End: minutesPerDay}}, nil
	}
	var spans []MinuteRange
	for item := range strings.SplitSeq(strings.ReplaceAll(text, "-late", "+"), ",") {
		span, err := parseSpan(item)
		if err != nil {
			return nil, fmt.Errorf("parse span %q: %w", item, err)
		}
		if len(spans) > 0 && span.Start < spans[len(spans)-1].Start {
			return nil, fmt.Errorf("span %q follows a later one, so it may belong to the next day", item)
		}
		spans = append(spans, span)
	}
	return spans, nil
}

func parseSpan(text string) (MinuteRange, error) {
	startText, endText, hasEnd := strings.Cut(strings.TrimSuffix(text, "+"), "-")
	if !hasEnd {
		endText = startText
	}
	start, startErr := parseTime(startText)
	end, endErr := parseTime(endText)
	if err := errors.Join(startErr, endErr); err != nil {
		return MinuteRange{}, err
	}
	if start.hasMeridiem != end.hasMeridiem || (start.isBareHalfDayHour() && end.isBareHalfDayHour()) {
		return MinuteRange{}, errors.New("an hour may be am or pm")
	}
	if end.minute <= start.minute {
		end.minute += minutesPerDay
	}
	if duration := end.minute - start.minute; start.minute > minutesPerDay || duration <= 0 || duration > minutesPerDay {
		return MinuteRange{}, errors.New("expected a start until 24:00 and a duration of at most 24 hours")
	}
	return MinuteRange{Start: start.minute, End: end.minute, IsOpenEnded: !hasEnd}, nil
}

// parseTime parses text that matches timeSyntax.
func parseTime(text string) (parsedTime, error) {
	match := timePattern.FindStringSubmatch(text)
	hour, _ := strconv.Atoi(match[1])
	minute, _ := strconv.Atoi(match[2]) // 0 if absent.
	meridiem := match[3]
	if minute >= minutesPerHour || (meridiem != "" && hour > hoursPerHalfDay) {
		return parsedTime{}, fmt.Errorf("time %q is out of range", text)
	}
	switch meridiem {
	case "am":
		hour %= hoursPerHalfDay
	case "pm":
		hour = hour%hoursPerHalfDay + hoursPerHalfDay
	}
	return parsedTime{minute: hour*minutesPerHour + minute, hasMinutes: match[2] != "", hasMeridiem: meridiem != ""}, nil
}

// isBareHalfDayHour is true for both times of "10-4".
func (t parsedTime) isBareHalfDayHour() bool {
	return !t.hasMinutes && !t.hasMeridiem && t.minute <= hoursPerHalfDay*minutesPerHour
}
