package clubdetail

import (
	"fmt"
	"slices"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"
)

// recentEuroCountries adopted the euro after the CLDR release that x/text embeds.
var recentEuroCountries = []string{"BG", "HR"}

// getCurrencySymbol returns the symbol of an ISO 3166 country's currency, or "$" if it has none.
func getCurrencySymbol(country string) string {
	return fmt.Sprint(currency.NarrowSymbol(getCurrency(country)))
}

func getCurrency(country string) currency.Unit {
	if slices.Contains(recentEuroCountries, country) {
		return currency.EUR
	}
	if region, err := language.ParseRegion(country); err == nil {
		if unit, exists := currency.FromRegion(region); exists {
			return unit
		}
	}
	return currency.USD
}
