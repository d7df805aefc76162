package geocoder

import (
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"nightpin.app/server/internal/searchtext"
)

// informalCountryNames holds the names that CLDR does not list.
var informalCountryNames = map[string][]string{
	"AE": {"UAE"},
	"CZ": {"Czech Republic"},
	"GB": {"UK", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"},
	"KR": {"Republic of Korea"},
	"NL": {"The Netherlands", "Holland"},
	"US": {"USA", "United States of America"},
}

// foreignLanguages are those in which a map app may name another country.
var foreignLanguages = []language.Tag{
	language.Dutch, language.French, language.German, language.Italian, language.Portuguese, language.Spanish,
}

// GetCountryName returns the English name for an ISO 3166 code, or the code itself if it is unknown.
func GetCountryName(country string) string {
	region, err := language.ParseRegion(country)
	if err != nil {
		return country
	}
	return display.English.Regions().Name(region)
}

// FindCountry returns the ISO 3166 code of the country with that whole name, or "". A code is not a
// name, because CA is also California.
func (t *Table) FindCountry(name string) string {
	return t.countriesByName[searchtext.Normalize(name)]
}

func indexCountries(cities []City) map[string]string {
	countriesByName := map[string]string{}
	for country := range lo.CountValuesBy(cities, func(city City) string { return city.Country }) {
		for _, name := range listCountryNames(country, foreignLanguages...) {
			countriesByName[searchtext.Normalize(name)] = country
		}
	}
	return countriesByName
}

// listCountryNames returns the country's names in English, in its main language and in otherLanguages.
func listCountryNames(country string, otherLanguages ...language.Tag) []string {
	locale := language.Make("und-" + country)
	region, _ := locale.Region()
	mainLanguage, _ := locale.Base()

	englishName := GetCountryName(country)
	names := append([]string{englishName, strings.ReplaceAll(englishName, "&", "and")}, informalCountryNames[country]...)
	for _, tag := range append([]language.Tag{language.Make(mainLanguage.String())}, otherLanguages...) {
		if namer := display.Regions(tag); namer != nil {
			names = append(names, namer.Name(region))
		}
	}
	return lo.Compact(names)
}

// listCountryCodes returns the country's ISO 3166 codes of two and three letters.
func listCountryCodes(country string) []string {
	region, _ := language.Make("und-" + country).Region()
	return []string{country, region.ISO3()}
}
