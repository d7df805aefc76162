package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/internal/usertext"
)

// field lists the OpenStreetMap tags and column names that hold one value, in order of preference.
type field []string

var (
	nameField        = field{"name", "name:en"}
	latField         = field{"lat", "latitude"}
	lngField         = field{"lng", "lon", "long", "longitude"}
	osmIDField       = field{"osm_id", "@id", "id"}
	osmTypeField     = field{"osm_type", "@type"}
	amenityField     = field{"amenity"}
	addressField     = field{"address", "addr:full", "address_full"}
	streetField      = field{"addr:street", "street", "addr:place"}
	houseNumberField = field{"addr:housenumber", "house_number"}
	cityField        = field{"addr:city", "city"}
	countryField     = field{"addr:country", "country"}
	websiteField     = field{"website", "contact:website", "url"}
	hoursField       = field{"opening_hours", "hours"}
	genresField      = field{"genres", "genre", "music_genre"}
	dressCodeField   = field{"dress_code"}
	priceLevelField  = field{"price_level"}

	allKeys = slices.Concat(
		nameField, latField, lngField, osmIDField, osmTypeField, amenityField, addressField, streetField,
		houseNumberField, cityField, countryField, websiteField, hoursField, genresField, dressCodeField, priceLevelField,
	)

	// osmOnlyKeys leaves out "id", which can also hold the operator's own ids.
	osmOnlyKeys = lo.Without(slices.Concat(osmTypeField, osmIDField), "id")

	// placeholders are what people and export tools write for an empty value.
	placeholders = []string{"", "-", "--", "–", "—", "?", "n/a", "#n/a", "na", "nan", "null", "unknown"}

	osmIDPattern = regexp.MustCompile(`(?:^|/)((?:node|way|relation)/\d{1,19})(?:\.0+)?$`)
)

// record is a row, feature or element in a form that all formats share.
type record struct {
	// label tells the operator where the record is, such as "row 12".
	label string
	// values is keyed by the elements of allKeys.
	values      map[string]string
	isNightclub bool
}

// getText returns the first value of keys that is not blank, as one line.
func (r record) getText(keys field) string {
	for _, key := range keys {
		if text := cleanText(r.values[key]); text != "" {
			return text
		}
	}
	return ""
}

// getOptionalText is getText, but returns "" for a placeholder.
func (r record) getOptionalText(keys field) string {
	text := r.getText(keys)
	if slices.Contains(placeholders, strings.ToLower(text)) {
		return ""
	}
	return text
}

// parseOSMID returns an id such as "node/123", or "" if the record states none. A number without its
// type is not unique, so it is an error.
func (r record) parseOSMID() (string, error) {
	text := strings.Trim(r.getOptionalText(osmTypeField)+"/"+r.getOptionalText(osmIDField), "/")
	if match := osmIDPattern.FindStringSubmatch(strings.ToLower(text)); match != nil {
		return match[1], nil
	}
	if r.getOptionalText(osmOnlyKeys) == "" {
		return "", nil
	}
	return "", fmt.Errorf("osm_id %q is not a type and a number, such as node/123", text)
}

func (r record) hasNightclubAmenity() bool {
	return slices.Contains(splitList(strings.ToLower(r.getText(amenityField))), "nightclub")
}

func cleanText(text string) string {
	return norm.NFC.String(usertext.CleanLine(text))
}

// splitList returns the trimmed items of text, without the empty ones.
func splitList(text string) []string {
	var items []string
	for item := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune(",;|/", character) }) {
		if trimmed := strings.TrimSpace(item); trimmed != "" {
			items = append(items, trimmed)
		}
	}
	return items
}
