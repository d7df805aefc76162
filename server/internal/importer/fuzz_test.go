package importer

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzTableGivesStorableClubs(f *testing.F) {
	f.Add("name,lat,lng,address,country,website,hours,genres,price_level,osm_id\nA,1,2,B 1,UK,a.b,Fr 23:00+,R&B,$$,node/1")
	fuzzFiles(f, tableVariants)
}

func FuzzJSONGivesStorableClubs(f *testing.F) {
	fuzzFiles(f, osmExports)
}

func fuzzFiles(f *testing.F, seeds map[string]string) {
	for _, content := range seeds {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content string) {
		records, err := readRecords([]byte(content))
		if err != nil {
			return
		}
		entries, _ := convertTestRecords(t, records)
		for _, club := range entries {
			row := buildRow(mergeEntry(storedClub{}, club))

			text := row.Name + row.Address + row.City + row.Website + row.HoursNote
			assert.True(t, utf8.ValidString(text), "%q", text)
			assert.NotContains(t, text, "\x00")
			assert.Regexp(t, `^.{1,80}$`, row.Name)
			assert.Regexp(t, `^[A-Z]{2}$`, row.Country)
			assert.Regexp(t, `^(https?://|$)`, row.Website)
			assert.InDelta(t, 0, row.Lat, 90)
			assert.InDelta(t, 0, row.Lng, 180)
		}
	})
}
