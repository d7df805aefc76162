package importer

import (
	"regexp"
	"slices"
	"strings"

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

// getOSMID returns an id such as "node/123". A number without its type is not unique, and gives "".
func (r record) getOSMID() string {
	match := osmIDPattern.FindStringSubmatch(strings.ToLower(r.getText(osmTypeField) + "/" + r.getText(osmIDField)))
	if match == nil {
		return ""
	}
	return match[1]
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
