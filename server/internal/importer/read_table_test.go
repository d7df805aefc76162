package importer

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geocoder"
)

const cleanTable = "name,lat,lng,dress_code\nKühlhaus,52.51,13.42,casual\n"

var tableVariants = map[string]string{
	"semicolons, decimal commas": "name;lat;lng;dress_code\nKühlhaus;52,51;13,42;casual\n",
	"quoted decimal commas":      "name,lat,lng,dress_code\nKühlhaus,\"52,51\",\"13,42\",casual\n",
	"tabs, an empty cell":        "name\tnote\t@lat\t@lon\tdress_code\nKühlhaus\t\t52.51\t13.42\tcasual\n",
	"header case and order":      "Dress Code,LONGITUDE,Latitude,Name\nCasual,13.42,52.51,Kühlhaus",
	"byte order mark":            "\ufeff" + cleanTable,
	"UTF-16":                     lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanTable)),
	"Windows line breaks":        strings.ReplaceAll(cleanTable, "\n", "\r\n"),
	"classic Mac line breaks":    strings.ReplaceAll(cleanTable, "\n", "\r"),
	"empty rows":                 strings.ReplaceAll(cleanTable, "\n", "\n\n,,,\n"),
	"title":                      "Our \"best\" clubs; 2027\n\n" + cleanTable,
	"spaces":                     "name , lat, lng, dress_code\n\u00a0Kühlhaus , \"52.51\", 13.42 , casual\n",
	"trailing delimiter":         "name,lat,lng,dress_code\nKühlhaus,52.51,13.42,casual,\n",
	"decomposed accent":          strings.ReplaceAll(cleanTable, "ü", "u\u0308"),
	"full-width digits":          strings.ReplaceAll(cleanTable, "52.51", "５２．５１"),
	"placeholder":                "name,lat,lng,dress_code,website\nKühlhaus,52.51,13.42,casual,N/A\n",
}

var malformedTables = map[string]struct{ content, expected string }{
	"empty file":      {"\n", "the file is empty"},
	"no lng column":   {"name,lat\nA,52.5\n", "no header row"},
	"Latin-1":         {"name,lat,lng\nK\xfchlhaus,52.5,13.4\n", "line 2 is not valid UTF-8"},
	"unclosed quote":  {"name,lat,lng\n\"A,52.5,13.4\nB,52.6,13.4\n", "record on line 2"},
	"unquoted comma":  {"name,lat,lng\nA,52,5,13,4\n", "row 2 has 5 cells but the header has 3"},
	"repeated column": {"name,lat,lng,Lat\nA,52.5,13.4,48.1\n", "column lat more than once"},
}

func convertTestRecords(t testing.TB, records []record) ([]*entry, Report) {
	t.Helper()
	cities, err := geocoder.Load()
	require.NoError(t, err)
	report := Report{Skipped: map[SkipReason][]string{}}
	return convertRecords(records, cities, &report), report
}

func readEntries(t *testing.T, content string) ([]*entry, Report) {
	t.Helper()
	records, err := readRecords([]byte(content))
	require.NoError(t, err, content)
	return convertTestRecords(t, records)
}

// readOnlyEntry clears the label, which differs between equivalent files.
func readOnlyEntry(t *testing.T, content string) *entry {
	t.Helper()
	entries, _ := readEntries(t, content)
	require.Len(t, entries, 1, content)
	entries[0].label = ""
	return entries[0]
}

func TestTableVariantsGiveTheResultOfACleanTable(t *testing.T) {
	t.Parallel()
	expected := &entry{
		name: "Kühlhaus", position: api.Coordinates{Lat: 52.51, Lng: 13.42}, dressCode: new(api.DressCodeCasual),
		location: geocoder.Location{City: "Berlin", Country: "DE", TimeZone: "Europe/Berlin"},
	}
	for name, content := range tableVariants {
		assert.Equal(t, expected, readOnlyEntry(t, content), name)
	}
}

func TestMalformedTableGetsAnErrorThatNamesTheCause(t *testing.T) {
	t.Parallel()
	for name, example := range malformedTables {
		_, err := readRecords([]byte(example.content))

		assert.ErrorContains(t, err, example.expected, name)
	}
}

func TestIncompleteRowIsSkippedWithItsNumberAndCause(t *testing.T) {
	t.Parallel()
	longName := strings.Repeat("é", 81)
	for row, expected := range map[string]map[SkipReason][]string{
		",52.5,13.4":            {SkipNoName: {"row 2"}},
		"A,,13.4":               {SkipNoCoordinates: {`row 2 "A"`}},
		"A":                     {SkipNoCoordinates: {`row 2 "A"`}},
		"A,0,0":                 {SkipNoCoordinates: {`row 2 "A"`}},
		"A,139.7,35.6":          {SkipInvalidCoordinates: {`row 2 "A": lat "139.7" is not a decimal number from -90 to 90`}},
		"A,52.5,13.419.500":     {SkipInvalidCoordinates: {`row 2 "A": lng "13.419.500" is not a decimal number from -180 to 180`}},
		longName + ",52.5,13.4": {SkipLongName: {`row 2 "` + longName[2:] + `": name has 81 characters, and the limit is 80`}},
	} {
		_, report := readEntries(t, "name,lat,lng\n"+row)

		assert.Equal(t, expected, report.Skipped)
	}
}

func TestRowsAreNumberedAsInASpreadsheet(t *testing.T) {
	t.Parallel()
	_, report := readEntries(t, "Title\nname,lat,lng\n\"Two\nlines\",52.5,13.4\n\n,52.5,13.4\n")

	assert.Equal(t, []string{"row 5"}, report.Skipped[SkipNoName])
}

func TestAmenityColumnSelectsTheNightclubs(t *testing.T) {
	t.Parallel()
	content := "name,lat,lng,amenity\nCafe,52.5,13.4,cafe\nShop,52.5,13.4,\nClub,52.5,13.4,bar;nightclub\n"

	assert.Equal(t, "Club", readOnlyEntry(t, content).name)
}
