package httpapi_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

var clubOnKoepenickerStrasse = dbtest.Club{Address: "Köpenicker Straße 70", Position: api.Coordinates{Lat: 52.5109, Lng: 13.4195}}

func searchAddresses(server *apitest.Server, query string, origin *api.Coordinates) []api.Address {
	path := "/geo/address?q=" + url.QueryEscape(query)
	if origin != nil {
		path += fmt.Sprintf("&lat=%f&lng=%f", origin.Lat, origin.Lng)
	}
	return apitest.Decode[api.AddressList](server.NewGuest().Get(path)).Items
}

func formatAddresses(addresses []api.Address) []string {
	return lo.Map(addresses, func(address api.Address, _ int) string {
		return address.Address + "|" + address.City + " " + address.Country
	})
}

func TestTypedAddressIsDividedIntoStreetAndCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	lisbon := &api.Coordinates{Lat: 38.71, Lng: -9.14}
	for query, expected := range map[string]string{
		"Köpenicker Str. 70, Berlin":                 "Köpenicker Str. 70|Berlin DE",
		"Köpenicker Str. 70 10179 Berlin":            "Köpenicker Str. 70|Berlin DE",
		"Köpenicker Str. 70 Berlin":                  "Köpenicker Str. 70|Berlin DE",
		" Köpenicker  Str. 70 ,berl":                 "Köpenicker Str. 70|Berlin DE",
		"Berlin":                                     "|Berlin DE",
		"Berlin, Germany":                            "|Berlin DE",
		"Praterstraße 18, 1020 Wien, Österreich":     "Praterstraße 18|Vienna AT",
		"Weteringschans 6-8, 1017 SG Amsterdam":      "Weteringschans 6-8|Amsterdam NL",
		"77a Charterhouse St, London EC1M 6HJ, UK":   "77a Charterhouse St|London GB",
		"3799 S Las Vegas Blvd, Las Vegas, NV 89109": "3799 S Las Vegas Blvd|Las Vegas US",
		"Rua Augusta, 1500, São Paulo":               "Rua Augusta, 1500|São Paulo BR",
	} {
		assert.Equal(t, expected, lo.FirstOrEmpty(formatAddresses(searchAddresses(server, query, lisbon))), query)
	}
}

func TestStreetAloneIsSuggestedAtTheGivenPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, street := range []string{"Köpenicker Str. 70", "Köpenicker Str", "Oxford Street", "Rue de Paris", "Broadway"} {
		expected := api.Address{
			Address: street, City: "Berlin", Country: "DE", CountryName: "Germany",
			Lat: dbtest.Berlin.Lat, Lng: dbtest.Berlin.Lng, IsApproximate: true,
		}

		assert.Equal(t, expected, lo.FirstOrEmpty(searchAddresses(server, street, &dbtest.Berlin)))
	}
}

func TestCityWithoutACommaOrNumberBeforeItIsSuggested(t *testing.T) {
	t.Parallel()

	addresses := searchAddresses(apitest.NewServer(t), "Oxford Street London", &dbtest.Berlin)

	assert.Contains(t, formatAddresses(addresses), "Oxford Street|London GB")
}

func TestCityMayPrecedeTheStreet(t *testing.T) {
	t.Parallel()

	addresses := searchAddresses(apitest.NewServer(t), "Berlin, Torstraße 1", &dbtest.Berlin)

	assert.Equal(t, "Torstraße 1|Berlin DE", formatAddresses(addresses)[0])
}

func TestNearbyCityRanksAboveItsLargerNamesake(t *testing.T) {
	t.Parallel()
	ontario := &api.Coordinates{Lat: 42.98, Lng: -81.25}

	addresses := searchAddresses(apitest.NewServer(t), "1 King St, London", ontario)

	assert.Equal(t, "1 King St|London CA", formatAddresses(addresses)[0])
}

func TestApprovedClubsAddressIsSuggestedWithItsCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(clubOnKoepenickerStrasse)
	expected := api.Address{
		Address: "Köpenicker Straße 70", City: "Berlin", Country: "DE", CountryName: "Germany", Lat: 52.5109, Lng: 13.4195,
	}

	for _, query := range []string{"Köpenicker Str. 70, Berlin", "Köpenicker Str. 70, Mitte, Berlin", "70 kopenicker strasse", "köp"} {
		assert.Equal(t, expected, lo.FirstOrEmpty(searchAddresses(server, query, nil)), query)
	}
}

func TestClubsAddressIsFoundWithOrWithoutItsStreetType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	paris := api.Coordinates{Lat: 48.8594, Lng: 2.3456}
	server.CreateClub(dbtest.Club{Address: "59 Rue de Rivoli", City: "Paris", Country: "FR", Position: paris})

	for _, query := range []string{"Rivoli", "rue riv", "Rue de Rivoli 59", "Rivoli, Paris"} {
		assert.Equal(t, "59 Rue de Rivoli|Paris FR", lo.FirstOrEmpty(formatAddresses(searchAddresses(server, query, &paris))), query)
	}
}

func TestNumberedStreetIsFoundByItsType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Address: "Calle 85 #12-51"})

	assert.Equal(t, "Calle 85 #12-51", searchAddresses(server, "Calle 85", &dbtest.Berlin)[0].Address)
}

func TestClubsAddressInAnotherCityIsNotSuggested(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(clubOnKoepenickerStrasse)

	addresses := searchAddresses(server, "Köpenicker Str. 70, Leipzig", nil)

	assert.Equal(t, []string{"Köpenicker Str. 70|Leipzig DE"}, formatAddresses(addresses))
}

func TestPendingClubsAddressIsNotSuggested(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{Address: "Köpenicker Straße 70", Status: api.ClubStatusPending})

	assert.Empty(t, searchAddresses(server, "Köpenicker Str", nil))
}

func TestAddressOfTwoClubsIsSuggestedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(clubOnKoepenickerStrasse)
	server.CreateClub(clubOnKoepenickerStrasse)

	assert.Len(t, searchAddresses(server, "Köpenicker Str", nil), 1)
}

func TestSymbolsMatchNoAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(clubOnKoepenickerStrasse)
	for _, query := range []string{"%", "_", `\`, "🪩", ", ,"} {
		assert.Empty(t, searchAddresses(server, query, &dbtest.Berlin), query)
	}
}
