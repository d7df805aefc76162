package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func TestGuestIsOfferedThePointsOfANewMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := getClub(server.NewGuest(), server.CreateClub(dbtest.Club{})).AvailablePoints

	assert.Equal(t, &api.AvailablePoints{Rate: 10, Photo: 5}, actual)
}

func TestEachPhotoEarnsThePointsThatWereAvailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	for index, expected := range []int{5, 5, 5, 0} {
		assert.Equal(t, expected, getClub(member, clubID).AvailablePoints.Photo, "photo %d", index)
		assert.Equal(t, expected, addPhoto(member, clubID).PointsAwarded, "photo %d", index)
	}
}

func TestPhotoLimitLeavesOtherClubsAndMembersTheirPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	for range 3 {
		addPhoto(member, clubID)
	}

	assert.Equal(t, 5, getClub(member, server.CreateClub(dbtest.Club{})).AvailablePoints.Photo)
	assert.Equal(t, 5, getClub(server.SignInAsMember(), clubID).AvailablePoints.Photo)
}

func TestPhotoPointsAreAvailableAgainAtTheClubsMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// 23:59 in Tokyo.
	server.Clock.Set(time.Date(2027, time.January, 9, 14, 59, 0, 0, time.UTC))
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{TimeZone: "Asia/Tokyo"})
	for range 3 {
		addPhoto(member, clubID)
	}
	require.Zero(t, getClub(member, clubID).AvailablePoints.Photo)

	server.Clock.Advance(time.Minute)

	assert.Equal(t, 5, getClub(member, clubID).AvailablePoints.Photo)
}

func TestRatingPointsAreAvailableOnlyWithoutARating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 4)
	require.Zero(t, getClub(member, clubID).AvailablePoints.Rate)

	deleteRating(member, clubID).RequireSuccess()

	assert.Equal(t, 10, getClub(member, clubID).AvailablePoints.Rate)
}

func TestDeletingARemovedRatingMakesNoPointsAvailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID)

	deleteRating(author, clubID).RequireSuccess()

	club := getClub(author, clubID)
	assert.Zero(t, club.AvailablePoints.Rate)
	assert.True(t, club.IsOwnRatingRemoved)
}
