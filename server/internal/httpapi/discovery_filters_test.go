package httpapi_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

const berlinQuery = "lat=52.52&lng=13.405"

// listFoundNames returns the names in the list, pins or recommendations at path.
func listFoundNames(client *apitest.Client, path string) []string {
	return lo.Map(apitest.Decode[api.ClubPinList](client.Get(path)).Items, func(pin api.ClubPin, _ int) string { return pin.Name })
}

// assertFilterPasses checks filters on every route that takes them. Club names start with "Club".
func assertFilterPasses(t *testing.T, client *apitest.Client, filters string, expectedNames ...string) {
	t.Helper()
	for _, route := range []string{"/clubs?", "/clubs/pins?", "/clubs/search?q=club&"} {
		assert.ElementsMatch(t, expectedNames, listFoundNames(client, route+berlinQuery+"&"+filters), route+filters)
	}
}

func TestGenreFilterMatchesAnyOfTheGenres(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club Techno", Genres: []api.Genre{api.GenreTechno, api.GenreTrance}})
	server.CreateClub(dbtest.Club{Name: "Club House", Genres: []api.Genre{api.GenreHouse}})
	server.CreateClub(dbtest.Club{Name: "Club Pop", Genres: []api.Genre{api.GenrePop}})
	server.CreateClub(dbtest.Club{Name: "Club Unknown"})

	assertFilterPasses(t, server.NewGuest(), "genres=techno&genres=house", "Club Techno", "Club House")
}

func TestDressCodeNoneDoesNotMatchAnUnknownDressCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club None", DressCode: api.DressCodeNone})
	server.CreateClub(dbtest.Club{Name: "Club Casual", DressCode: api.DressCodeCasual})
	server.CreateClub(dbtest.Club{Name: "Club Elegant", DressCode: api.DressCodeElegant})
	server.CreateClub(dbtest.Club{Name: "Club Unknown"})

	assertFilterPasses(t, server.NewGuest(), "dressCodes=none&dressCodes=casual", "Club None", "Club Casual")
}

func TestFiltersUseTheValuesThatMembersReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club Reported"})
	dbtest.Execute(t, server.Store, `UPDATE clubs SET member_genres = '{disco}', member_dress_code = 'themed'`)

	assertFilterPasses(t, server.NewGuest(), "genres=disco&dressCodes=themed", "Club Reported")
}

func TestMinRatingComparesTheRoundedAverage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club 4.35", RatingSum: 87, RatingCount: 20})
	server.CreateClub(dbtest.Club{Name: "Club 4.34", RatingSum: 217, RatingCount: 50})

	assertFilterPasses(t, server.NewGuest(), "minRating=4.4", "Club 4.35")
}

func TestMinRatingExcludesUnratedClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club Rated", RatingSum: 1, RatingCount: 1})
	server.CreateClub(dbtest.Club{Name: "Club Unrated"})

	assertFilterPasses(t, server.NewGuest(), "minRating=1", "Club Rated")
}

func TestClubMustPassEveryFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club Both", Genres: []api.Genre{api.GenreTechno}, RatingSum: 4, RatingCount: 1})
	server.CreateClub(dbtest.Club{Name: "Club Genre", Genres: []api.Genre{api.GenreTechno}, RatingSum: 3, RatingCount: 1})
	server.CreateClub(dbtest.Club{Name: "Club Rating", Genres: []api.Genre{api.GenreHouse}, RatingSum: 5, RatingCount: 1})

	assertFilterPasses(t, server.NewGuest(), "genres=techno&minRating=4", "Club Both")
}

func TestFiltersSetToFalsePassEveryClub(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Club"})

	assertFilterPasses(t, server.NewGuest(), "openNow=false&openTonight=false&hasPromotion=false&favouritesOnly=false", "Club")
}

func TestPromotionFilterMatchesOnlyActivePromotions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	now := server.Clock.Now()
	for name, event := range map[string]dbtest.Event{
		"Club Active": {Kind: api.EventKindPromotion, StartsAt: now},
		"Club Ended":  {Kind: api.EventKindPromotion, StartsAt: now.Add(-time.Hour), EndsAt: now},
		"Club Future": {Kind: api.EventKindPromotion, StartsAt: now.Add(time.Minute)},
		"Club Party":  {Kind: api.EventKindParty, StartsAt: now},
	} {
		dbtest.CreateEvent(t, server.Store, server.CreateClub(dbtest.Club{Name: name}), event)
	}

	assertFilterPasses(t, server.NewGuest(), "hasPromotion=true", "Club Active")
}

func TestFavouritesFilterMatchesOnlyTheCallersFavourites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInAsMember()
	addFavourite(member, server.CreateClub(dbtest.Club{Name: "Club Own"})).RequireSuccess()
	addFavourite(server.SignInAsMember(), server.CreateClub(dbtest.Club{Name: "Club Other"})).RequireSuccess()

	assertFilterPasses(t, member, "favouritesOnly=true", "Club Own")
	assertFilterPasses(t, server.NewGuest(), "favouritesOnly=true")
}

func TestOpenFiltersUseTheClubsLocalTime(t *testing.T) {
	t.Parallel()
	newHours := func(weekday time.Weekday, openTime, closeTime string) []api.OpeningHours {
		return []api.OpeningHours{{Weekday: int(weekday), Open: openTime, Close: lo.EmptyableToPtr(closeTime)}}
	}
	fridayNight := newHours(time.Friday, "23:00", "06:00")
	// 2027-01-08 is a Friday.
	for name, example := range map[string]struct {
		hours                    []api.OpeningHours
		timeZone, now            string
		isOpenNow, isOpenTonight bool
	}{
		"Friday night at Saturday 01:30":       {hours: fridayNight, now: "2027-01-09T01:30:00+01:00", isOpenNow: true, isOpenTonight: true},
		"Friday night at Saturday noon":        {hours: fridayNight, now: "2027-01-09T12:00:00+01:00"},
		"a second before opening":              {hours: fridayNight, now: "2027-01-08T22:59:59+01:00", isOpenTonight: true},
		"at opening time":                      {hours: fridayNight, now: "2027-01-08T23:00:00+01:00", isOpenNow: true, isOpenTonight: true},
		"a minute before the day changes":      {hours: fridayNight, now: "2027-01-09T03:59:00+01:00", isOpenNow: true, isOpenTonight: true},
		"when the day changes at 04:00":        {hours: fridayNight, now: "2027-01-09T04:00:00+01:00", isOpenNow: true},
		"at closing time":                      {hours: fridayNight, now: "2027-01-09T06:00:00+01:00"},
		"in summer time":                       {hours: fridayNight, now: "2027-07-09T23:30:00+02:00", isOpenNow: true, isOpenTonight: true},
		"in New York at 01:30 Berlin time":     {hours: fridayNight, timeZone: "America/New_York", now: "2027-01-09T00:30:00Z", isOpenTonight: true},
		"Saturday from 00:00 at Friday 20:00":  {hours: newHours(time.Saturday, "00:00", "08:00"), now: "2027-01-08T20:00:00+01:00", isOpenTonight: true},
		"Friday until 22:00 at Friday 19:00":   {hours: newHours(time.Friday, "18:00", "22:00"), now: "2027-01-08T19:00:00+01:00", isOpenNow: true},
		"Saturday from 04:00 at Friday 20:00":  {hours: newHours(time.Saturday, "04:00", "12:00"), now: "2027-01-08T20:00:00+01:00"},
		"Sunday from 01:00 at Saturday 20:00":  {hours: newHours(time.Sunday, "01:00", "08:00"), now: "2027-01-09T20:00:00+01:00", isOpenTonight: true},
		"Saturday night at Sunday 02:00":       {hours: newHours(time.Saturday, "23:00", "06:00"), now: "2027-01-10T02:00:00+01:00", isOpenNow: true, isOpenTonight: true},
		"Friday with an open end before 06:00": {hours: newHours(time.Friday, "23:00", ""), now: "2027-01-09T05:59:00+01:00", isOpenNow: true},
		"unknown hours":                        {now: "2027-01-09T01:30:00+01:00"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.CreateClub(dbtest.Club{Hours: example.hours, TimeZone: example.timeZone})
			server.Clock.Set(lo.Must(time.Parse(time.RFC3339, example.now)))

			for _, route := range []string{"/clubs?", "/clubs/pins?", "/clubs/search?q=club&"} {
				isFound := func(filter string) bool { return len(listFoundNames(server.NewGuest(), route+berlinQuery+filter)) == 1 }
				assert.Equal(t, example.isOpenNow, isFound("&openNow=true"), route+"openNow")
				assert.Equal(t, example.isOpenTonight, isFound("&openTonight=true"), route+"openTonight")
			}
		})
	}
}

func TestGuestsFindOnlyApprovedClubs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, status := range []api.ClubStatus{api.ClubStatusApproved, api.ClubStatusPending, api.ClubStatusRejected, api.ClubStatusClosed} {
		server.CreateClub(dbtest.Club{Name: "Club " + string(status), Status: status})
	}

	assertFilterPasses(t, server.NewGuest(), "", "Club approved")
	assert.Equal(t, []string{"Club approved"}, listFoundNames(server.NewGuest(), "/recommended?"+berlinQuery))
}
