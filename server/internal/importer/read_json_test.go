package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geocoder"
)

const clubTags = `{"amenity": "nightclub", "name": "Kühlhaus", "addr:street": "Uferweg", "addr:housenumber": 7}`

var osmExports = map[string]string{
	"GeoJSON point": `{"features": [{"id": "way/7", "properties": ` + clubTags + `,
		"geometry": {"type": "Point", "coordinates": [13.42, 52.51]}}]}`,
	"GeoJSON polygon": `{"features": [{"id": "way/7", "properties": ` + clubTags + `,
		"geometry": {"type": "Polygon", "coordinates": [[[13.41, 52.5], [13.43, 52.5], [13.43, 52.52], [13.41, 52.5]]]}}]}`,
	"Overpass centre": `{"elements": [{"type": "way", "id": 7, "tags": ` + clubTags + `, "center": {"lat": 52.51, "lon": 13.42}}]}`,
	"Overpass bounds": `{"elements": [{"type": "way", "id": 7, "tags": ` + clubTags + `,
		"bounds": {"minlat": 52.5, "minlon": 13.41, "maxlat": 52.52, "maxlon": 13.43}}]}`,
	"Overpass way and nodes": `{"elements": [{"type": "way", "id": 7, "tags": ` + clubTags + `, "nodes": [1, 2]},
		{"type": "node", "id": 1, "lat": 52.5, "lon": 13.41}, {"type": "node", "id": 2, "lat": 52.52, "lon": 13.43}]}`,
}

func TestExportFormatsGiveTheSameClub(t *testing.T) {
	t.Parallel()
	expected := &entry{
		osmID: "way/7", name: "Kühlhaus", address: "Uferweg 7", position: api.Coordinates{Lat: 52.51, Lng: 13.42},
		location: geocoder.Location{City: "Berlin", Country: "DE", TimeZone: "Europe/Berlin"},
	}
	for name, content := range osmExports {
		assert.Equal(t, expected, readOnlyEntry(t, content), name)
	}
}

func TestUnusableElementsAreSkippedWithTheirIDs(t *testing.T) {
	t.Parallel()
	_, report := readEntries(t, `{"elements": [
		{"type": "node", "id": 1, "lat": 52.5, "lon": 13.4, "tags": {"amenity": "cafe", "name": "A"}},
		{"type": "node", "id": 2, "lat": 52.5, "lon": 13.4, "tags": {"amenity": "nightclub"}},
		{"type": "way", "id": 3, "tags": {"amenity": "nightclub", "name": "B"}}]}`)

	assert.Equal(t, map[SkipReason][]string{
		SkipOtherAmenity: {`node/1 "A"`}, SkipNoName: {"node/2"}, SkipNoCoordinates: {`way/3 "B"`},
	}, report.Skipped)
}

func TestFeatureWithoutAPositionIsSkipped(t *testing.T) {
	t.Parallel()
	for _, geometry := range []string{
		`null`,
		`{"type": "Point", "coordinates": [null, 52.5]}`,
		`{"type": "Polygon", "coordinates": []}`,
		`{"type": "MultiPolygon", "coordinates": [[], [[]]]}`,
		`{"type": "GeometryCollection", "geometries": [null]}`,
		`{"type": "Polygon", "coordinates": [[[null, 52.5], [13.43, 52.5], [13.43, 52.52]]]}`,
	} {
		_, report := readEntries(t, `{"features": [{"properties": `+clubTags+`, "geometry": `+geometry+`}]}`)

		assert.Equal(t, []string{`feature 1 "Kühlhaus"`}, report.Skipped[SkipNoCoordinates], geometry)
	}
}

func TestMalformedJSONGetsAnErrorThatNamesTheCause(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"{\n\"features\": [":                                           "line 2: unexpected end",
		"{\"elements\": [\n{\"lat\": \"n/a\"}]}":                       "line 2: json: cannot unmarshal string",
		`{"clubs": []}`:                                                `neither "features"`,
		`{"features": [{"geometry": {"type": "Dot"}}]}`:                "parse feature 1",
		`{"elements": [], "remark": "runtime error: Query timed out"}`: "incomplete: runtime error: Query timed out",
	} {
		_, err := readRecords([]byte(content))

		assert.ErrorContains(t, err, expected)
	}
}
