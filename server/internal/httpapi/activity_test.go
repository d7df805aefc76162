package httpapi_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func getActivity(client *apitest.Client) api.Activity {
	return apitest.Decode[api.Activity](client.Get("/me/activity"))
}

func getBadges(client *apitest.Client) map[api.BadgeID]api.Badge {
	return lo.KeyBy(getActivity(client).Badges, func(badge api.Badge) api.BadgeID { return badge.ID })
}

func listStartedBadges(client *apitest.Client) []api.Badge {
	return lo.Filter(getActivity(client).Badges, func(badge api.Badge, _ int) bool { return badge.Progress > 0 })
}

func TestEachBadgeHasItsTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := map[api.BadgeID]int{
		"first_verdict": 1, "critic": 10, "authority": 50, "storyteller": 5, "snapshot": 1, "paparazzo": 15,
		"city_hopper": 3, "globetrotter": 5, "open_ears": 8, "collector": 10, "promoter": 5, "scout": 1,
	}

	actual := lo.MapValues(getBadges(server.SignInAsMember()), func(badge api.Badge, _ api.BadgeID) int { return badge.Target })

	assert.Equal(t, expected, actual)
}

func TestOtherMembersActivityStartsNoBadge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	signInAsContributor(server, server.CreateClub(dbtest.Club{}))

	assert.Empty(t, listStartedBadges(server.SignInAsMember()))
}

func TestBadgeProgressStopsAtItsTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	rateClub(member, server.CreateClub(dbtest.Club{}), 4)
	rateClub(member, server.CreateClub(dbtest.Club{}), 4)

	badges := getBadges(member)
	assert.Equal(t, api.Badge{ID: api.BadgeIDFirstVerdict, Progress: 1, Target: 1, IsEarned: true}, badges[api.BadgeIDFirstVerdict])
	assert.Equal(t, api.Badge{ID: api.BadgeIDCritic, Progress: 2, Target: 10}, badges[api.BadgeIDCritic])
}

func TestStorytellerCountsRatingsOfAtLeast100Characters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	for _, length := range []int{99, 100} {
		saveRating(member, server.CreateClub(dbtest.Club{}), api.RatingInput{Stars: 4, Text: strings.Repeat("ü", length)}).RequireSuccess()
	}

	assert.Equal(t, 1, getBadges(member)[api.BadgeIDStoryteller].Progress)
}

func TestEachCityCountryAndGenreOfRatedClubsCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	rateClub(member, server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno, api.GenreHouse}}), 4)
	rateClub(member, server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno, api.GenreDisco}}), 4)
	rateClub(member, server.CreateClub(dbtest.Club{City: "Leipzig"}), 4)

	badges := getBadges(member)
	assert.Equal(t, 2, badges[api.BadgeIDCityHopper].Progress)
	assert.Equal(t, 1, badges[api.BadgeIDGlobetrotter].Progress)
	assert.Equal(t, 3, badges[api.BadgeIDOpenEars].Progress)
}

func TestPhotosCountTowardsTheirBadges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addPhoto(member, clubID)
	addPhoto(member, clubID)

	assert.Equal(t, []api.Badge{
		{ID: api.BadgeIDSnapshot, Progress: 1, Target: 1, IsEarned: true},
		{ID: api.BadgeIDPaparazzo, Progress: 2, Target: 15},
	}, listStartedBadges(member))
}

func TestFavouritesCountTowardsTheirBadge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	addFavourite(member, server.CreateClub(dbtest.Club{})).RequireSuccess()

	assert.Equal(t, []api.Badge{{ID: api.BadgeIDCollector, Progress: 1, Target: 10}}, listStartedBadges(member))
}

func TestPromoterCountsOnlyRecommendationsThatEarnedPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	recommendClub(member, clubID).RequireSuccess()
	recommendClub(member, clubID).RequireSuccess()

	assert.Equal(t, 1, getBadges(member)[api.BadgeIDPromoter].Progress)
}

func TestScoutIsEarnedWhenAnAddedClubIsApproved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	club := submitClub(member, newClubInput("Lichthof"))
	require.False(t, getBadges(member)[api.BadgeIDScout].IsEarned)

	postDecision(server.SignInAsModerator(), "clubs", club.ID, "approve").RequireSuccess()

	assert.True(t, getBadges(member)[api.BadgeIDScout].IsEarned)
}

func TestHiddenContentCountsTowardsNoBadge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	addHiddenContent(server, member, server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno}}))

	assert.Empty(t, listStartedBadges(member))
}

func TestRemovedContentCountsTowardsNoBadge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	addUpheldReport(server, api.ReportTargetTypeRating, rateClub(member, clubID, 1).ID)
	addUpheldReport(server, api.ReportTargetTypePhoto, addPhoto(member, clubID).ID)

	assert.Empty(t, listStartedBadges(member))
}

func TestNightMapShowsEachRatedOrFavouriteClubOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, ratedID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, ratedID, 5)
	addFavourite(member, ratedID).RequireSuccess()
	addFavourite(member, server.CreateClub(dbtest.Club{})).RequireSuccess()
	addFollow(member, server.CreateClub(dbtest.Club{})).RequireSuccess()

	ownStars := lo.Map(getActivity(member).Clubs, func(club api.NightMapClub, _ int) *int { return club.OwnStars })

	assert.ElementsMatch(t, []*int{new(5), nil}, ownStars)
}

func TestCityCountSeparatesNamesakesInDifferentCountries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	for _, country := range []string{"GB", "GB", "CA"} {
		addFavourite(member, server.CreateClub(dbtest.Club{City: "London", Country: country})).RequireSuccess()
	}

	assert.Equal(t, 2, getActivity(member).CityCount)
}

func TestGenreMixListsTheMostFrequentGenreFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()

	rateClub(member, server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreHouse, api.GenreTechno}}), 4)
	addFavourite(member, server.CreateClub(dbtest.Club{Genres: []api.Genre{api.GenreTechno}})).RequireSuccess()

	assert.Equal(t, []api.GenreCount{{Genre: api.GenreTechno, ClubCount: 2}, {Genre: api.GenreHouse, ClubCount: 1}}, getActivity(member).GenreMix)
}
