package importer

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
)

// readRow reads a club in Berlin with further columns.
func readRow(t *testing.T, columns, cells string) *entry {
	t.Helper()
	return readOnlyEntry(t, "name,lat,lng,"+columns+"\nA,52.51,13.42,"+cells)
}

func TestGenresAreReadAsPeopleSpellThem(t *testing.T) {
	t.Parallel()
	club := readRow(t, "genres", `"Techno, Hip-Hop; R&B | Drum & Bass / techno"`)

	assert.Equal(t, []api.Genre{"techno", "hip_hop", "rnb", "drum_and_bass"}, club.genres)
}

func TestKnownGenresAreKeptBesideAnUnknownOne(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []api.Genre{"house"}, readRow(t, "genres", "polka;house").genres)
}

func TestPriceLevelIsANumberOrCurrencySymbols(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"2", "2.0", "€€", "$$"} {
		assert.Equal(t, new(2), readRow(t, "price_level", cell).priceLevel, cell)
	}
}

func TestInvalidOptionalValueIsNamed(t *testing.T) {
	t.Parallel()
	for column, cell := range map[string]string{
		"genres": "polka", "dress_code": "fancy", "price_level": "5", "country": "Atlantis", "website": "ftp://example.com",
	} {
		assert.ErrorContains(t, errors.Join(readRow(t, column, cell).ignoredValues...), `"`+cell+`"`)
	}
}

func TestOnlyHTTPWebsitesAreKept(t *testing.T) {
	t.Parallel()
	for cell, expected := range map[string]string{
		"http://example.com":                      "http://example.com",
		"www.example.com":                         "https://www.example.com",
		"https://example.com;https://example.org": "https://example.com",
		"javascript:alert(1)":                     "",
		"mailto:door@example.com":                 "",
	} {
		assert.Equal(t, expected, readRow(t, "website", cell).website, cell)
	}
}

func TestOpenStreetMapIDNeedsItsType(t *testing.T) {
	t.Parallel()
	for cells, expected := range map[string]string{
		"Node,12": "node/12", ",way/12": "way/12", ",https://www.openstreetmap.org/way/12": "way/12", ",12": "",
	} {
		assert.Equal(t, expected, readRow(t, "osm_type,osm_id", cells).osmID, cells)
	}
}

func TestUnreadableOpenStreetMapIDIsNamed(t *testing.T) {
	t.Parallel()
	for cells, expected := range map[string]string{"node,1.21798E+10": `"node/1.21798E+10"`, "point,12": `"point/12"`, ",12": `"12"`} {
		assert.ErrorContains(t, errors.Join(readRow(t, "osm_type,osm_id", cells).ignoredValues...), expected)
	}
}

func TestOperatorsOwnIDIsNotAnInvalidValue(t *testing.T) {
	t.Parallel()
	assert.Empty(t, readRow(t, "id", "club-7").ignoredValues)
}

func TestHouseNumberPrecedesTheStreetInNewYork(t *testing.T) {
	t.Parallel()
	club := readOnlyEntry(t, "name,lat,lng,addr:street,addr:housenumber\nA,40.72,-73.96,Wythe Avenue,74")

	assert.Equal(t, "74 Wythe Avenue", club.address)
}

func TestEnglishNameIsUsedWhereTheNameIsEmpty(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Studio", readOnlyEntry(t, "name,name_en,lat,lng\n,Studio,13.73,100.57").name)
}

func TestUncertainHoursAreKeptAsWritten(t *testing.T) {
	t.Parallel()
	club := readRow(t, "opening_hours", "Sa[1] 23:00-06:00")

	assert.Empty(t, club.hours)
	assert.Equal(t, "Sa[1] 23:00-06:00", club.hoursNote)
}

func TestWeeklyHoursAreKeptBesideTheirHolidayNote(t *testing.T) {
	t.Parallel()
	club := readRow(t, "opening_hours", "Fr 23:00-06:00; PH off")

	assert.Equal(t, []api.OpeningHours{{Weekday: 5, Open: "23:00", Close: new("06:00")}}, club.hours)
	assert.Equal(t, "Public holidays: closed", club.hoursNote)
}

func TestStatedCityTakesTheNameOfTheCityTable(t *testing.T) {
	t.Parallel()
	for cells, expected := range map[string]string{
		"40.64,22.94,Θεσσαλονίκη":        "Thessaloníki",
		"52.08,4.31,'s-Gravenhage":       "The Hague",
		"50.85,4.35,Bruxelles - Brussel": "Brussels",
		"52.51,13.42,BERLIN":             "Berlin",
		"52.51,13.42,Berlin-Mitte":       "Berlin",
		"52.50,13.41,Kreuzberg":          "Berlin",
		"40.71,-73.92,Brooklyn":          "New York",
	} {
		assert.Equal(t, expected, readOnlyEntry(t, "name,lat,lng,addr:city\nA,"+cells).city, cells)
	}
}

func TestStatedCityThatNamesNoNearbyCityIsKeptAsWritten(t *testing.T) {
	t.Parallel()
	for _, expected := range []string{"Klein-Musterdorf", "München"} {
		assert.Equal(t, expected, readRow(t, "city", expected).city)
	}
}
