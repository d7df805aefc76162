package geocoder

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/searchtext"
)

// Area holds the values that many cities share.
type Area struct {
	Region string
	// regionCode is GeoNames' code, which in the United States is the postal one, such as NV.
	regionCode        string
	Country, TimeZone string
}

func parseArea(columns string) *Area {
	fields := strings.Split(columns, "\t")
	return &Area{Region: fields[0], regionCode: fields[1], Country: fields[2], TimeZone: fields[3]}
}

// matchesWords reports whether each normalized word starts a name or code of the region or country.
func (a *Area) matchesWords(words []string) bool {
	names := slices.Concat(listCountryNames(a.Country), listCountryCodes(a.Country), []string{a.Region, a.regionCode})
	text := " " + searchtext.Normalize(strings.Join(names, " "))
	return lo.EveryBy(words, func(word string) bool { return strings.Contains(text, " "+word) })
}
