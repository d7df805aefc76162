package openinghours_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/openinghours"
)

const everyDayFrom22To4 = "Su 22:00-04:00, Mo 22:00-04:00, Tu 22:00-04:00, We 22:00-04:00, Th 22:00-04:00, Fr 22:00-04:00, Sa 22:00-04:00"

var certainValues = map[string]struct{ value, expected string }{
	"list of weekdays":       {"Fr,Sa 23:00-06:00", "Fr 23:00-06:00, Sa 23:00-06:00"},
	"range across Sunday":    {"Sa-Mo 22:00-04:00", "Su 22:00-04:00, Mo 22:00-04:00, Sa 22:00-04:00"},
	"no weekdays":            {"22:00-04:00", everyDayFrom22To4},
	"daily":                  {"Daily 22-04", everyDayFrom22To4},
	"two spans":              {"Sa 18:00-22:00, 23:00-06:00", "Sa 18:00-22:00, Sa 23:00-06:00"},
	"consecutive nights":     {"Fr 23:00-06:00; Sa 23:00-08:00", "Fr 23:00-06:00, Sa 23:00-08:00"},
	"semicolon replaces":     {"Fr-Sa 18:00-20:00; Sa 23:00-06:00", "Fr 18:00-20:00, Sa 23:00-06:00"},
	"comma adds":             {"Fr-Sa 18:00-20:00, Sa 23:00-06:00", "Fr 18:00-20:00, Sa 18:00-20:00, Sa 23:00-06:00"},
	"day off":                {"Fr-Su 23:00-06:00; Su off", "Fr 23:00-06:00, Sa 23:00-06:00"},
	"day off before a comma": {"Mo closed, Fr 23:00-06:00", "Fr 23:00-06:00"},
	"open end":               {"Sa 23:00+", "Sa 23:00-late"},
	"until late":             {"Sa 23:00 - late", "Sa 23:00-late"},
	"until midnight":         {"Sa 18:00-24:00", "Sa 18:00-00:00"},
	"from midnight":          {"Sa 24:00-06:00", "Su 00:00-06:00"},
	"hours beyond 24":        {"Sa 22:00-30:00", "Sa 22:00-06:00"},
	"24/7 with an exception": {"24/7; Mo-Fr off", "Su 00:00-00:00, Sa 00:00-00:00"},
	"loose spelling":         {" FRI. – Saturday: 23.00 – 5:00 ; ", "Fr 23:00-05:00, Sa 23:00-05:00"},
	"no space before a time": {"Sa23:00-05:00", "Sa 23:00-05:00"},
	"12-hour clock":          {"Fri 10:30pm to 4 am", "Fr 22:30-04:00"},
	"12-hour noon, midnight": {"Sun 12pm-12am", "Su 12:00-00:00"},
	"public holidays too":    {"Fr,Sa,PH 20:00-05:00", "Fr 20:00-05:00, Sa 20:00-05:00"},
	"public holidays off":    {"Sa 23:00-06:00; PH off", "Sa 23:00-06:00"},
	"eve of a holiday":       {"Fr-Sa, PH-1 day 23:00-05:00;Su-Th off", "Fr 23:00-05:00, Sa 23:00-05:00"},
}

var uncertainValues = map[string]string{
	"empty":                       "",
	"comment":                     `"during events"`,
	"comment after a rule":        `Fr 23:00-06:00 "summer only"`,
	"only public holidays":        "PH 20:00-05:00",
	"holidays that are Saturdays": "PH Sa 20:00-05:00",
	"range to a holiday":          "Fr-PH 20:00-05:00",
	"school holidays":             "Fr 20:00-05:00; SH off",
	"months":                      "May-Oct Fr 23:00-06:00",
	"months without weekdays":     "Mar-Dec 23:00-06:00",
	"first Saturday":              "Sa[1] 23:00-06:00",
	"sun event":                   "Fr 22:00-dawn",
	"end and open end":            "Fr 22:00-05:00+",
	"never open":                  "closed",
	"no times":                    "Fr-Sa",
	"missing separator":           "Fr 23:00-06:00 Sa 23:00-08:00",
	"span of the next day":        "Fr 22:00-24:00,00:00-05:00",
	"later rule without weekdays": "Fr 18:00-20:00; 23:00-05:00",
	"range from a day to itself":  "Su-Su 22:00-04:00",
	"am or pm":                    "Fr 10-4",
	"one am or pm":                "Fr 10-4am",
	"minute out of range":         "Fr 22:60-04:00",
	"start out of range":          "Fr 25:00-28:00",
	"longer than a day":           "Fr 22:00-48:00",
	"too many spans":              "01:00-02:00,03:00-04:00,05:00-06:00,07:00-08:00,09:00-10:00",
}

func formatHours(hours []api.OpeningHours) string {
	return strings.Join(lo.Map(hours, func(entry api.OpeningHours, _ int) string {
		return time.Weekday(entry.Weekday).String()[:2] + " " + entry.Open + "-" + lo.FromPtrOr(entry.Close, "late")
	}), ", ")
}

func TestParseConvertsWeeklyValues(t *testing.T) {
	t.Parallel()
	for name, example := range certainValues {
		schedule, err := openinghours.Parse(example.value, "GB")

		require.NoError(t, err, name)
		assert.Equal(t, example.expected, formatHours(schedule.Hours), name)
	}
}

func TestParseRejectsUncertainValues(t *testing.T) {
	t.Parallel()
	for name, value := range uncertainValues {
		_, err := openinghours.Parse(value, "GB")

		assert.Error(t, err, name)
	}
}

func TestHolidayRulesAreDescribedInWords(t *testing.T) {
	t.Parallel()
	for value, expected := range map[string]string{
		"Fr,Sa 20:00-05:00":           "",
		"Fr,Sa,PH 20:00-05:00":        "Public holidays: 20:00 – 05:00",
		"Sa,PH 24:00-05:00":           "Public holidays: 24:00 – 05:00",
		"Mo-Su,PH 00:00-00:00":        "Public holidays: open 24 hours",
		"Sa,PH -1 day 23:00+; PH off": "The day before a public holiday: 23:00 – late. Public holidays: closed",
	} {
		schedule, err := openinghours.Parse(value, "GB")

		require.NoError(t, err, value)
		assert.Equal(t, expected, schedule.HolidayNote, value)
	}
}

func TestHolidayRuleThatALaterRuleMayOverrideIsKeptAsWritten(t *testing.T) {
	t.Parallel()
	const value = "PH off; Fr 23:00-05:00"

	schedule, err := openinghours.Parse(value, "GB")

	require.NoError(t, err)
	assert.Equal(t, value, schedule.HolidayNote)
}

func TestGermanWeekdaysAreParsedInGermany(t *testing.T) {
	t.Parallel()
	schedule, err := openinghours.Parse("Do,So 22:00-04:00", "DE")

	require.NoError(t, err)
	assert.Equal(t, "Su 22:00-04:00, Th 22:00-04:00", formatHours(schedule.Hours))
}

func TestSpanishSundayIsNotReadAsGermanThursday(t *testing.T) {
	t.Parallel()
	_, err := openinghours.Parse("Sa-Do 23:00-06:00", "ES")

	assert.ErrorContains(t, err, `weekday "do"`)
}

func FuzzParsedHoursSurviveARoundTrip(f *testing.F) {
	for _, example := range certainValues {
		f.Add(example.value)
	}
	for _, value := range uncertainValues {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		expected, err := openinghours.Parse(value, "DE")
		if err != nil {
			return
		}

		actual, err := openinghours.Parse(formatHours(expected.Hours), "DE")

		require.NoError(t, err)
		assert.Equal(t, openinghours.ListMinuteRanges(expected.Hours), openinghours.ListMinuteRanges(actual.Hours))
	})
}
