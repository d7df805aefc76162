package httpapi_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

func listDuplicateNames(client *apitest.Client, name string, position api.Coordinates) []string {
	return listFoundNames(client, fmt.Sprintf("/clubs/duplicates?name=%s&lat=%f&lng=%f", url.QueryEscape(name), position.Lat, position.Lng))
}

func TestSimilarName30MetresAwayIsADuplicate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Tresor"})
	server.CreateClub(dbtest.Club{Name: "Ohm Club"})
	member := server.SignInAsMember()

	for _, name := range []string{"TRESOR", "Tresor Club"} {
		assert.Equal(t, []string{"Tresor"}, listDuplicateNames(member, name, moveNorthOfBerlin(0.03)), name)
	}
}

func TestSameNameInAnotherStreetIsNoDuplicate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Tresor"})

	assert.Empty(t, listDuplicateNames(server.SignInAsMember(), "Tresor", moveNorthOfBerlin(0.3)))
}

func TestDuplicatesAreTheNearestThree(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, metres := range []int{120, 30, 200, 60} {
		server.CreateClub(dbtest.Club{Name: fmt.Sprint("Tresor ", metres), Position: moveNorthOfBerlin(float64(metres) / 1000)})
	}

	actual := listDuplicateNames(server.SignInAsMember(), "Tresor", dbtest.Berlin)

	assert.Equal(t, []string{"Tresor 30", "Tresor 60", "Tresor 120"}, actual)
}

func TestDuplicateIsFoundAcrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Name: "Dateline", Position: api.Coordinates{Lat: -16.8, Lng: -179.9995}})

	actual := listDuplicateNames(server.SignInAsMember(), "Dateline", api.Coordinates{Lat: -16.8, Lng: 179.9995})

	assert.Equal(t, []string{"Dateline"}, actual)
}

func TestPendingClubIsADuplicateOnlyForItsCreator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInAsMember()
	submitClub(creator, newClubInput("Lichthof"))

	assert.Equal(t, []string{"Lichthof"}, listDuplicateNames(creator, "Lichthof", dbtest.Berlin))
	assert.Empty(t, listDuplicateNames(server.SignInAsMember(), "Lichthof", dbtest.Berlin))
}
