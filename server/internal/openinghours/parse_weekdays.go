package openinghours

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"
)

var (
	englishWeekdays = [daysPerWeek]string{"sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"}
	germanWeekdays  = [daysPerWeek]string{"sonntag", "montag", "dienstag", "mittwoch", "donnerstag", "freitag", "samstag"}

	// Elsewhere "Do" and "Di" can be Sunday (domingo, dimanche), and "So" Saturday (sobota).
	germanSpeakingCountries = []string{"DE", "AT", "LI"}
)

// parseDays parses a list of weekdays and holidays, such as "mo,fr-su,ph". Empty text means every weekday.
func parseDays(text, country string) ([]int, error) {
	if text == "" || text == "daily" {
		return lo.Range(daysPerWeek), nil
	}
	var days []int
	for item := range strings.SplitSeq(text, ",") {
		if holiday, ok := holidaysByName[item]; ok {
			days = append(days, holiday)
			continue
		}
		firstName, lastName, isRange := strings.Cut(item, "-")
		if !isRange {
			lastName = firstName
		}
		first, firstErr := parseWeekday(firstName, country)
		last, lastErr := parseWeekday(lastName, country)
		if err := errors.Join(firstErr, lastErr); err != nil {
			return nil, err
		}
		if isRange && first == last {
			return nil, fmt.Errorf("range %q may mean one day or the whole week", item)
		}
		for weekday := first; weekday != last; weekday = (weekday + 1) % daysPerWeek {
			days = append(days, weekday)
		}
		days = append(days, last)
	}
	return lo.Uniq(days), nil
}

// parseWeekday accepts a name, or an abbreviation of at least two letters.
func parseWeekday(text, country string) (int, error) {
	prefix := strings.TrimSuffix(text, ".")
	acceptsGerman := slices.Contains(germanSpeakingCountries, country)
	for weekday := range daysPerWeek {
		isEnglish := strings.HasPrefix(englishWeekdays[weekday], prefix)
		isGerman := acceptsGerman && strings.HasPrefix(germanWeekdays[weekday], prefix)
		if len(prefix) >= 2 && (isEnglish || isGerman) {
			return weekday, nil
		}
	}
	return 0, fmt.Errorf("unsupported weekday %q", text)
}
