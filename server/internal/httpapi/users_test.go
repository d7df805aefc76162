package httpapi_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func getProfile(client *apitest.Client) api.User {
	return apitest.Decode[api.User](client.Get("/me"))
}

func updateProfile(client *apitest.Client, input api.UserInput) api.User {
	return apitest.Decode[api.User](client.Patch("/me", input))
}

func TestUserNeedsADisplayNameUntilTheyChooseOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	dbtest.Execute(t, server.Store, `UPDATE users SET display_name = NULL`)
	require.True(t, getProfile(member).NeedsDisplayName)

	actual := updateProfile(member, api.UserInput{DisplayName: new("Mara")})

	assert.False(t, actual.NeedsDisplayName)
}

func TestDisplayNameLosesSurplusSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := updateProfile(server.SignInAsMember(), api.UserInput{DisplayName: new("  Mara \u00a0K.\n")})

	assert.Equal(t, "Mara K.", actual.DisplayName)
}

func TestDisplayNameLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := strings.Repeat("🪩", 30)

	actual := updateProfile(server.SignInAsMember(), api.UserInput{DisplayName: &expected})

	assert.Equal(t, expected, actual.DisplayName)
}

func TestUnusableDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	for _, displayName := range []string{"   ", " M ", "\u200b\u200b", "M\u200b", "Big Wanker", "Wan\u200bker"} {
		member.Patch("/me", api.UserInput{DisplayName: &displayName}).RequireInvalidField("displayName")
	}

	assert.Equal(t, "Test Member", getProfile(member).DisplayName)
}

func TestLastLocationIsRoundedToTwoDecimals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := api.UserInput{BgLocation: new(true), LastLocation: &api.Coordinates{Lat: 52.51678, Lng: -13.41234}}

	actual := updateProfile(server.SignInAsMember(), input)

	assert.Equal(t, &api.Coordinates{Lat: 52.52, Lng: -13.41}, actual.LastLocation)
}

func TestLastLocationIsNotStoredByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := updateProfile(server.SignInAsMember(), api.UserInput{LastLocation: &dbtest.Berlin})

	assert.Nil(t, actual.LastLocation)
}

func TestTurningBackgroundLocationOffErasesTheLastLocation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	updateProfile(member, api.UserInput{BgLocation: new(true), LastLocation: &dbtest.Berlin})

	actual := updateProfile(member, api.UserInput{BgLocation: new(false)})

	assert.Nil(t, actual.LastLocation)
}

func TestUpdatingTheProfileKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	expected := updateProfile(member, api.UserInput{DisplayName: new("Mara"), BgLocation: new(true), LastLocation: &dbtest.Berlin})

	assert.Equal(t, expected, updateProfile(member, api.UserInput{}))
}

func TestProfileListsFavouriteAndFollowedClubsSeparately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, favouriteID, followedID := server.SignInAsMember(), server.CreateClub(dbtest.Club{}), server.CreateClub(dbtest.Club{})
	addFavourite(member, favouriteID).RequireSuccess()
	addFollow(member, followedID).RequireSuccess()

	actual := getProfile(member)

	assert.Equal(t, []uuid.UUID{favouriteID}, actual.FavouriteClubIDs)
	assert.Equal(t, []uuid.UUID{followedID}, actual.FollowedClubIDs)
}
