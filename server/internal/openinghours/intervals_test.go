package openinghours_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/openinghours"
)

const (
	fridayEvening   = "2027-01-08 20:00"
	saturdayAt0130  = "2027-01-09 01:30"
	saturdayAt0600  = "2027-01-09 06:00"
	localTimeLayout = "2006-01-02 15:04"
)

func parseHours(t *testing.T, value string) []api.OpeningHours {
	t.Helper()
	schedule, err := openinghours.Parse(value, "DE")
	require.NoError(t, err)
	return schedule.Hours
}

func resolveInBerlin(t *testing.T, value, localTime string) []api.OpeningInterval {
	t.Helper()
	berlin, err := geo.LoadTimeZone("Europe/Berlin")
	require.NoError(t, err)
	localNow, err := time.ParseInLocation(localTimeLayout, localTime, berlin)
	require.NoError(t, err)
	return openinghours.ResolveIntervals(parseHours(t, value), localNow)
}

func formatInterval(interval api.OpeningInterval) string {
	const layout = "Mon 01-02 15:04-07"
	return interval.OpensAt.Format(layout) + " to " + interval.ClosesAt.Format(layout)
}

func TestFridaysOpeningIsCurrentAfterMidnight(t *testing.T) {
	t.Parallel()
	intervals := resolveInBerlin(t, "Fr 23:00-06:00", saturdayAt0130)

	assert.Equal(t, "Fri 01-08 23:00+01 to Sat 01-09 06:00+01", formatInterval(intervals[0]))
}

func TestSaturdaysOpeningIsCurrentInTheNextWeek(t *testing.T) {
	t.Parallel()
	intervals := resolveInBerlin(t, "Sa 23:00-06:00", "2027-01-10 02:00")

	assert.Equal(t, "Sat 01-09 23:00+01 to Sun 01-10 06:00+01", formatInterval(intervals[0]))
}

func TestNextWeeksOpeningIsFirstFromClosingTime(t *testing.T) {
	t.Parallel()
	intervals := resolveInBerlin(t, "Fr 23:00-06:00", saturdayAt0600)

	require.Len(t, intervals, 1)
	assert.Equal(t, "Fri 01-15 23:00+01 to Sat 01-16 06:00+01", formatInterval(intervals[0]))
}

func TestOpeningAtMidnightFollowsTheEveningBefore(t *testing.T) {
	t.Parallel()
	intervals := resolveInBerlin(t, "Sa 00:00-08:00", fridayEvening)

	assert.Equal(t, "Sat 01-09 00:00+01 to Sat 01-09 08:00+01", formatInterval(intervals[0]))
}

func TestWeekendLongOpeningIsOneInterval(t *testing.T) {
	t.Parallel()
	intervals := resolveInBerlin(t, "Fr 23:00-24:00; Sa,Su 00:00-24:00; Mo 00:00-08:00", fridayEvening)

	require.Len(t, intervals, 1)
	assert.Equal(t, "Fri 01-08 23:00+01 to Mon 01-11 08:00+01", formatInterval(intervals[0]))
}

func TestOpenEndCountsUntilSix(t *testing.T) {
	t.Parallel()
	intervals := resolveInBerlin(t, "Fr 23:00+", fridayEvening)

	assert.Equal(t, "Fri 01-08 23:00+01 to Sat 01-09 06:00+01", formatInterval(intervals[0]))
	assert.True(t, intervals[0].IsOpenEnded)
}

func TestClockTimesHoldAcrossDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	for localTime, expected := range map[string]string{
		"2027-03-27 12:00": "Sat 03-27 23:00+01 to Sun 03-28 06:00+02",
		"2027-03-28 12:00": "Sat 04-03 23:00+02 to Sun 04-04 06:00+02",
		"2027-10-30 12:00": "Sat 10-30 23:00+02 to Sun 10-31 06:00+01",
	} {
		assert.Equal(t, expected, formatInterval(resolveInBerlin(t, "Sa 23:00-06:00", localTime)[0]))
	}
}

func TestClubThatNeverClosesHasOneIntervalBeyondTheComingWeek(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.January, 9, 23, 59, 0, 0, time.UTC)

	intervals := openinghours.ResolveIntervals(parseHours(t, "24/7"), now)

	require.Len(t, intervals, 1)
	assert.Less(t, intervals[0].OpensAt, now)
	assert.Greater(t, intervals[0].ClosesAt, now.AddDate(0, 0, 7))
}

func TestUnknownHoursResolveToAnEmptyList(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []api.OpeningInterval{}, openinghours.ResolveIntervals(nil, time.Time{}))
}
