package openinghours_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/openinghours"
)

const (
	hour = 60
	day  = 24 * hour
)

func TestSaturdayNightContinuesAtTheStartOfTheWeek(t *testing.T) {
	t.Parallel()
	expected := []openinghours.MinuteRange{{Start: 0, End: 6 * hour}, {Start: 6*day + 23*hour, End: 7 * day}}

	assert.Equal(t, expected, openinghours.ListMinuteRanges(parseHours(t, "Sa 23:00-06:00")))
}

func TestOverlappingHoursMerge(t *testing.T) {
	t.Parallel()
	expected := []openinghours.MinuteRange{{Start: 18 * hour, End: day + 2*hour}}

	assert.Equal(t, expected, openinghours.ListMinuteRanges(parseHours(t, "Su 18:00-23:00,19:00-20:00,22:00-02:00")))
}

func TestEqualOpenAndCloseLastADay(t *testing.T) {
	t.Parallel()
	expected := []openinghours.MinuteRange{{Start: 22 * hour, End: day + 22*hour}}

	assert.Equal(t, expected, openinghours.ListMinuteRanges(parseHours(t, "Su 22:00-22:00")))
}

func TestClubThatNeverClosesCoversTheWeek(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []openinghours.MinuteRange{{End: 7 * day}}, openinghours.ListMinuteRanges(parseHours(t, "24/7")))
}
