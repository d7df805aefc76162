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

var lisbon = api.Coordinates{Lat: 38.71, Lng: -9.14}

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
		assert.Equal(t, expected, lo.FirstOrEmpty(formatAddresses(searchAddresses(server, query, &lisbon))), query)
	}
}

func TestAddressCopiedFromAMapAppIsPlacedInItsCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, example := range [][2]string{
		{"Av. 8 d'Agost, 07800 Eivissa, Illes Balears, Spain", "Av. 8 d'Agost|Ibiza ES"},
		{"Av. 8 d'Agost, 07800 Eivissa, Illes Balears", "Av. 8 d'Agost|Ibiza ES"},
		{"Av. 8 d'Agost 07800 Eivissa Illes Balears Spanien", "Av. 8 d'Agost|Ibiza ES"},
		{"Platja d'en Bossa, s/n, 07817 Sant Josep de sa Talaia, Illes Balears, Spain", "Platja d'en Bossa, s/n|Sant Josep de sa Talaia ES"},
		{"Carrer de Bonaire, 15, 08870 Sitges, Barcelona, Spain", "Carrer de Bonaire, 15|Sitges ES"},
		{"Torstraße 1\nBerlin\nGermany", "Torstraße 1|Berlin DE"},
		{"103 Gaunt Street London SE1 6DP England", "103 Gaunt Street|London GB"},
		{"Via Gargano, 15, 20139 Milano MI, Italy", "Via Gargano, 15|Milan IT"},
		{"Paradise Beach, Mikonos 846 00, Greece", "Paradise Beach|Mykonos GR"},
		{"2 Akaki Tsereteli Ave, T'bilisi 0112, Georgia", "2 Akaki Tsereteli Ave|Tbilisi GE"},
		{"794 Bathurst St, Toronto, ON M5R 3G1, Canada", "794 Bathurst St|Toronto CA"},
		{"Blvd. Kukulcan 9, 77500 Cancún, Q.R., Mexico", "Blvd. Kukulcan 9|Cancún MX"},
		{"R. Augusta, 765 - Consolação, São Paulo - SP, 01305-100", "R. Augusta, 765 - Consolação|São Paulo BR"},
		{"Niceto Vega 5510, C1414BFD Cdad. Autónoma de Buenos Aires, Argentina", "Niceto Vega 5510|Buenos Aires AR"},
		{"136 Long St, Cape Town, WC, 8001, South Africa", "136 Long St|Cape Town ZA"},
		{"Sheikh Zayed Rd - Dubai - United Arab Emirates", "Sheikh Zayed Rd|Dubai AE"},
		{
			"Carretera d'Eivissa a Sant Antoni, km 5, Urbanització Sant Rafel, 07820 Sant Antoni de Portmany, Illes Balears, Spain",
			"Carretera d'Eivissa a Sant Antoni, km 5, Urbanització Sant Rafel|Sant Antoni de Portmany ES",
		},
		{"Japan, 〒150-0044 Tokyo, Shibuya, Maruyamacho, 2−16", "Shibuya, Maruyamacho, 2−16|Tokyo JP"},
	} {
		query, expected := example[0], example[1]

		assert.Equal(t, expected, lo.FirstOrEmpty(formatAddresses(searchAddresses(server, query, &lisbon))), query)
	}
}

func TestVillageWithDistantNamesakesIsPlacedAtTheOrigin(t *testing.T) {
	t.Parallel()
	ibiza := api.Coordinates{Lat: 38.9089, Lng: 1.4329}

	actual := formatAddresses(searchAddresses(apitest.NewServer(t), "Carretera Ibiza a San Antonio, Km 5, 07816 San Rafael", &ibiza))

	assert.Equal(t, "Carretera Ibiza a San Antonio, Km 5, San Rafael|Ibiza ES", lo.FirstOrEmpty(actual))
}

func TestLargeDistantCityRanksAboveTheOrigin(t *testing.T) {
	t.Parallel()
	server, newYork := apitest.NewServer(t), api.Coordinates{Lat: 40.7143, Lng: -74.006}
	for city, country := range map[string]string{"Barcelona": "ES", "Vancouver": "CA", "Tokyo": "JP"} {
		actual := formatAddresses(searchAddresses(server, "Rua Nova 1, "+city, &newYork))

		assert.Equal(t, "Rua Nova 1|"+city+" "+country, lo.FirstOrEmpty(actual))
	}
}

func TestCityOrRegionMayHaveACountrysName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for query, expected := range map[string]string{
		"1 Main St, Port of Spain":        "1 Main St|Port of Spain TT",
		"1 Main St, Athens, Georgia":      "1 Main St|Athens US",
		"1 Main St, Santa Fe, New Mexico": "1 Main St|Santa Fe US",
		"1 Main St, Singapore 179022":     "1 Main St|Singapore SG",
	} {
		assert.Equal(t, expected, lo.FirstOrEmpty(formatAddresses(searchAddresses(server, query, &lisbon))), query)
	}
}

func TestNoCityOutsideTheStatedCountryIsSuggested(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, query := range []string{"Camí Vell 1, Spain", "Camí Vell 1, 07816 San Rafael, Illes Balears, Spain"} {
		assert.Empty(t, searchAddresses(server, query, nil), query)
	}
}

func TestStreetThatHoldsACitysNameIsKeptWhole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, street := range []string{"Unit 4, Oxford Road", "Avenida de Lisboa, 5", "Avenida de Portugal"} {
		assert.Equal(t, []string{street + "|Lisbon PT"}, formatAddresses(searchAddresses(server, street, &lisbon)))
	}
}

func TestCityAtTheGivenPositionIsAlwaysSuggested(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, query := range []string{"Rua Nova 1, Tokyo", "Rua Nova 1, Sant"} {
		addresses := formatAddresses(searchAddresses(server, query, &lisbon))

		assert.Equal(t, query+"|Lisbon PT", lo.LastOrEmpty(addresses))
		assert.LessOrEqual(t, len(addresses), 8)
	}
}

func TestDistantNamesakesOfANearbyCityAreNotSuggested(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hamburg := api.Coordinates{Lat: 53.55, Lng: 9.99}
	for origin, expected := range map[api.Coordinates][]string{
		dbtest.Berlin: {"Torstraße 1|Berlin DE"},
		hamburg:       {"Torstraße 1|Berlin DE", "Torstraße 1, Berlin|Hamburg DE"},
	} {
		assert.Equal(t, expected, formatAddresses(searchAddresses(server, "Torstraße 1, 10119 Berlin", &origin)))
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
