package importer

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/searchtext"
)

// The limits of ClubInput, which a stored club must keep so that its manager can save it again.
const (
	maxNameLength    = 80
	maxAddressLength = 200
	maxGenreCount    = 5
)

const (
	// maxTagLength is OpenStreetMap's limit.
	maxTagLength = 255
	// coordinateScale rounds to OpenStreetMap's 7 decimals, so that float noise is not a change.
	coordinateScale = 1e7
)

var (
	numberReplacer = strings.NewReplacer(",", ".", "−", "-", "°", "")

	priceNumberPattern  = regexp.MustCompile(`^[1-4]([.,]0+)?$`)
	priceSymbolsPattern = regexp.MustCompile(`^\p{Sc}{1,4}$`)

	// citySuffixPattern matches a second name, a district or a region: "Bruxelles - Brussel", "Berlin-Mitte".
	citySuffixPattern = regexp.MustCompile(`[-–/,;(].*`)

	genresByAlias = map[string]api.Genre{
		"hiphop": "hip_hop", "rb": "rnb", "randb": "rnb", "afrobeat": "afrobeats",
		"dnb": "drum_and_bass", "drumbass": "drum_and_bass", "drumnbass": "drum_and_bass",
		"funk": "funk_and_soul", "soul": "funk_and_soul", "funksoul": "funk_and_soul",
	}

	numberFirstCountries = strings.Fields("AE AU CA FR GB GE HK IE IN LU MC MY NZ PH SG TH US VN ZA")
)

func parsePosition(latText, lngText string) (api.Coordinates, error) {
	lat, err := parseCoordinate("lat", latText, 90)
	if err != nil {
		return api.Coordinates{}, err
	}
	lng, err := parseCoordinate("lng", lngText, 180)
	return api.Coordinates{Lat: lat, Lng: lng}, err
}

func parseCoordinate(name, text string, limit float64) (float64, error) {
	value, err := strconv.ParseFloat(numberReplacer.Replace(norm.NFKC.String(text)), 64)
	if err != nil || math.IsNaN(value) || math.Abs(value) > limit {
		return 0, fmt.Errorf("%s %q is not a decimal number from -%g to %g", name, text, limit, limit)
	}
	return math.Round(value*coordinateScale) / coordinateScale, nil
}

// parseCountry accepts an ISO 3166 code, or the English name of nearestCountry.
func parseCountry(text, nearestCountry string) (string, error) {
	if strings.EqualFold(text, geocoder.GetCountryName(nearestCountry)) {
		return nearestCountry, nil
	}
	region, err := language.ParseRegion(text)
	if err != nil || !region.IsCountry() {
		return "", fmt.Errorf("country %q is not an ISO 3166 code such as %s", text, nearestCountry)
	}
	return region.Canonicalize().String(), nil
}

// resolveCity returns the city table's name for a city near position, so that all its clubs share one
// name. Any other text stays as written.
func resolveCity(text string, position api.Coordinates, cities *geocoder.Table) string {
	if text == "" {
		return ""
	}
	for _, name := range []string{text, citySuffixPattern.ReplaceAllString(text, "")} {
		if resolved := cities.ResolveCityName(name, position); resolved != "" {
			return resolved
		}
	}
	return text
}

// parseWebsite reads the first address of text. OpenStreetMap separates several with ";".
func parseWebsite(text string) (string, error) {
	firstAddress, _, _ := strings.Cut(text, ";")
	website, err := clubs.CleanWebsite(firstAddress)
	if err != nil {
		return "", fmt.Errorf("website %q is not an http or https address of at most 200 characters", text)
	}
	return website, nil
}

// parseGenres returns the genres that it knows, also along with an error for the others.
func parseGenres(text string) ([]api.Genre, error) {
	var genres []api.Genre
	var problems []string
	for _, item := range splitList(text) {
		genre := lo.ValueOr(genresByAlias, compactName(item), api.Genre(convertToSnakeCase(item)))
		switch {
		case slices.Contains(genres, genre):
		case !genre.Valid():
			problems = append(problems, fmt.Sprintf("genre %q is unknown", item))
		case len(genres) == maxGenreCount:
			problems = append(problems, fmt.Sprintf("genre %q exceeds the limit of %d", item, maxGenreCount))
		default:
			genres = append(genres, genre)
		}
	}
	if len(problems) > 0 {
		return genres, errors.New(strings.Join(problems, ", "))
	}
	return genres, nil
}

func parseDressCode(text string) (*api.DressCode, error) {
	dressCode := api.DressCode(convertToSnakeCase(text))
	if !dressCode.Valid() {
		return nil, fmt.Errorf("dress_code %q is not casual, smart_casual, elegant, themed or none", text)
	}
	return &dressCode, nil
}

func parsePriceLevel(text string) (*int, error) {
	text = norm.NFKC.String(text)
	switch {
	case priceNumberPattern.MatchString(text):
		level, err := strconv.Atoi(text[:1])
		return &level, err
	case priceSymbolsPattern.MatchString(text):
		return new(utf8.RuneCountInString(text)), nil
	default:
		return nil, fmt.Errorf("price_level %q is not a number from 1 to 4, or as many currency symbols", text)
	}
}

func formatAddress(street, houseNumber, country string) string {
	switch {
	case street == "" || houseNumber == "":
		return street
	case slices.Contains(numberFirstCountries, country):
		return houseNumber + " " + street
	default:
		return street + " " + houseNumber
	}
}

func checkLength(name, text string, maxLength int) error {
	if length := utf8.RuneCountInString(text); length > maxLength {
		return fmt.Errorf("%s has %d characters, and the limit is %d", name, length, maxLength)
	}
	return nil
}

func convertToSnakeCase(text string) string {
	return strings.ReplaceAll(searchtext.Normalize(text), " ", "_")
}
