package geocoder

import (
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"nightpin.app/server/internal/searchtext"
)

// informalCountryNames holds the names that neither ISO 3166 nor CLDR lists.
var informalCountryNames = map[string]string{"AE": "UAE", "GB": "UK Great Britain", "NL": "The Netherlands Holland"}

// Area holds the values that many cities share.
type Area struct {
	Region string
	// regionCode is GeoNames' code, which in the United States is the postal one, such as NV.
	regionCode        string
	Country, TimeZone string
}

// GetCountryName returns the English name for an ISO 3166 code, or the code itself if it is unknown.
func GetCountryName(country string) string {
	region, err := language.ParseRegion(country)
	if err != nil {
		return country
	}
	return display.English.Regions().Name(region)
}

func parseArea(columns string) *Area {
	fields := strings.Split(columns, "\t")
	return &Area{Region: fields[0], regionCode: fields[1], Country: fields[2], TimeZone: fields[3]}
}

// matchesWords reports whether each normalized word starts a name or code of the region or country.
func (a *Area) matchesWords(words []string) bool {
	names := append(listCountryNames(a.Country), a.Region, a.regionCode)
	text := " " + searchtext.Normalize(strings.Join(names, " "))
	return lo.EveryBy(words, func(word string) bool { return strings.Contains(text, " "+word) })
}

// listCountryNames returns the country's codes, and its names in English and in its main language.
func listCountryNames(country string) []string {
	names := []string{country, GetCountryName(country), informalCountryNames[country]}
	locale := language.Make("und-" + country)
	region, _ := locale.Region()
	mainLanguage, _ := locale.Base()
	if namer := display.Regions(language.Make(mainLanguage.String())); namer != nil {
		names = append(names, namer.Name(region))
	}
	return append(names, region.ISO3())
}
