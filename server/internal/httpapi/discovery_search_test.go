package httpapi_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func searchClubNames(client *apitest.Client, text string) []string {
	return listFoundNames(client, "/clubs/search?"+berlinQuery+"&q="+url.QueryEscape(text))
}

// createClubsByDistance creates a club for each name, 1 km further from Berlin than the one before.
func createClubsByDistance(server *apitest.Server, names ...string) {
	for index, name := range names {
		server.CreateClub(dbtest.Club{Name: name, Position: moveNorthOfBerlin(float64(index))})
	}
}

// assertSearchFinds checks that each of texts finds a club with that name.
func assertSearchFinds(t *testing.T, name string, texts ...string) {
	t.Helper()
	server := apitest.NewServer(t)
	createClubsByDistance(server, "Unrelated", name)
	for _, text := range texts {
		assert.Equal(t, []string{name}, searchClubNames(server.NewGuest(), text), text)
	}
}

func TestClubSearchIgnoresApostrophes(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Ben's Club", "bens", "ben's", "ben’s")
}

func TestClubSearchIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Hï Ibiza", "hi ibiza", "HÏ", " hi-ibiza! ")
}

func TestClubSearchMatchesTheStartOfWordsInAnyOrder(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Club der Visionäre", "v", "der vis", "club visionare", "vis cl")
}

func TestClubSearchToleratesOneTypo(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Kater Blau", "cater", "katre", "kter", "katter", "ater", "katerblau", "kater bau", "blua")
}

func TestClubSearchToleratesATypoInGreek(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Παράδεισος", "παραδισος", "ΠΕΡΑΔΕΙΣΟΣ")
}

func TestClubSearchIgnoresGenericWordsThatTheNameLacks(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Tresor", "tresor club", "club tresor", "the tresor", "tresor cl", "club tres", "tresr club")
}

func TestClubSearchAcceptsTheCityBesideTheName(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, "Berghain",
		"berghain berlin", "berghain be", "Berlin Berghain", "berghain in berlin", "Berghain, Berlin, Germany", "berghain берлин",
		"bergain berlin", "berghain club berlin")
}

func TestClubSearchIsNarrowedToTheNamedCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Pacha"})
	expectedID := server.CreateClub(dbtest.Club{Name: "Pacha", Position: api.Coordinates{Lat: 40.76, Lng: -73.99}})

	assert.Equal(t, expectedID, requireOneClub(t, server.NewGuest(), "/clubs/search?q=pacha+new+york&"+berlinQuery).ID)
}

func TestRadiusAppliesToTheClubsOfANamedCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Berghain", Position: moveNorthOfBerlin(3)})

	assert.Empty(t, listFoundNames(server.NewGuest(), "/clubs/search?q=berghain+berlin&radius=2&"+berlinQuery))
}

func TestClubThatMatchesLiterallyDoesNotHideAnotherSpelling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createClubsByDistance(server, "Afterhour @KitKat Club Berlin", "Kit Kat Club", "Neuer Tresor Club", "Tresor", "Bar 36 Soho", "SO36")

	for text, expected := range map[string][]string{
		"kitkat":        {"Kit Kat Club", "Afterhour @KitKat Club Berlin"},
		"kitkat club":   {"Kit Kat Club", "Afterhour @KitKat Club Berlin"},
		"kitkatclub":    {"Afterhour @KitKat Club Berlin", "Kit Kat Club"},
		"kitkat berlin": {"Afterhour @KitKat Club Berlin", "Kit Kat Club"},
		"tresor club":   {"Neuer Tresor Club", "Tresor"},
		"so 36":         {"SO36", "Bar 36 Soho"},
	} {
		assert.Equal(t, expected, searchClubNames(server.NewGuest(), text), text)
	}
}

func TestClubSearchFindsANameThatNormalisationLengthens(t *testing.T) {
	t.Parallel()
	assertSearchFinds(t, strings.Repeat("ﷺ", 80), "ﷺ")
}

func TestClubSearchFindsNothingForOtherText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Berghain"})

	for text, reason := range map[string]string{
		"hain": "the middle of a word", "barghein": "two typos", "bar": "a typo in three letters", "berghain kantine": "another word",
		"berghain london": "another city", "the club": "only generic words", "club berlin": "a generic word and the city",
		"%": "a wildcard", "b%n": "a wildcard", "_": "a wildcard", `\`: "an escape", "^": "an anchor", "🪩": "an emoji",
	} {
		assert.Empty(t, searchClubNames(server.NewGuest(), text), "%s: %s", reason, text)
	}
}

func TestClubSearchRejectsANULByte(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewGuest().Get("/clubs/search?q=a%00").RequireInvalidField("q")
}

func TestClubSearchRanksByMatchQualityThenDistance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createClubsByDistance(server, "The Pacha", "Le Pacha", "Pacha Munich", "Pacha Ibiza", "Pacha")

	actual := searchClubNames(server.NewGuest(), "pacha")

	assert.Equal(t, []string{"Pacha", "Pacha Munich", "Pacha Ibiza", "The Pacha", "Le Pacha"}, actual)
}

func TestClubSearchAssumesNoTypoWhenTheTextMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createClubsByDistance(server, "Berlin Beats", "Berghain")

	assert.Equal(t, []string{"Berghain"}, searchClubNames(server.NewGuest(), "berg"))
}

func TestClubSearchListsTheNearest20MatchesOnceEach(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var names []string
	for number := range 25 {
		names = append(names, fmt.Sprintf("The Bora Bora %d", number))
	}
	createClubsByDistance(server, names...)

	assert.Equal(t, names[:20], searchClubNames(server.NewGuest(), "bora"))
}

func TestClubSearchWithoutARadiusCoversTheWorld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Womb", Position: api.Coordinates{Lat: 35.6584, Lng: 139.695}})

	club := requireOneClub(t, server.NewGuest(), "/clubs/search?q=womb&"+berlinQuery)

	assert.InDelta(t, 8918, *club.DistanceKm, 5)
}

func TestClubSearchWithoutAPositionRanksByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createClubsByDistance(server, "Club B", "Club A")

	items := apitest.Decode[api.ClubList](server.NewGuest().Get("/clubs/search?q=club&radius=5")).Items

	require.Len(t, items, 2)
	assert.Equal(t, "Club A", items[0].Name)
	assert.Nil(t, items[0].DistanceKm)
}

func TestOnlyItsCreatorFindsAPendingClubByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInAsMember()
	server.CreateClub(dbtest.Club{Name: "Club Pending", Status: api.ClubStatusPending, CreatedBy: creator.UserID})
	server.CreateClub(dbtest.Club{Name: "Club Rejected", Status: api.ClubStatusRejected, CreatedBy: creator.UserID})

	assert.Equal(t, []string{"Club Pending"}, searchClubNames(creator, "club"))
	assert.Empty(t, searchClubNames(server.SignInAsMember(), "club"))
}

func TestClubSearchFollowsARename(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Ostgut"})

	dbtest.Execute(t, server.Store, `UPDATE clubs SET name = 'Berghain', search_name = 'berghain'`)

	assert.Equal(t, []string{"Berghain"}, searchClubNames(server.NewGuest(), "berghain"))
	assert.Empty(t, searchClubNames(server.NewGuest(), "ostgut"))
}

func TestClubSearchFollowsAMove(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createClubsByDistance(server, "Club Moved", "Club Fixed")

	dbtest.Execute(t, server.Store, `UPDATE clubs SET lat = lat + 1 WHERE name = 'Club Moved'`)

	assert.Equal(t, []string{"Club Fixed", "Club Moved"}, searchClubNames(server.NewGuest(), "club"))
}

func TestDeletingAClubDeletesOnlyItsSearchKeys(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deletedID, keptID := server.CreateClub(dbtest.Club{}), server.CreateClub(dbtest.Club{})

	dbtest.Execute(t, server.Store, `DELETE FROM clubs WHERE id = $1`, deletedID)

	actual := dbtest.QueryValue[[]string](t, server.Store, `SELECT array_agg(DISTINCT club_id::text) FROM club_search_keys`)
	assert.Equal(t, []string{keptID.String()}, actual)
}
