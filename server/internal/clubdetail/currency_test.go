package clubdetail

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCurrencySymbolFollowsTheCountry(t *testing.T) {
	t.Parallel()
	for country, expected := range map[string]string{"DE": "€", "GB": "£", "US": "$", "JP": "¥", "TH": "฿", "BR": "R$", "HR": "€", "BG": "€"} {
		assert.Equal(t, expected, getCurrencySymbol(country), country)
	}
}

func TestCountryWithoutACurrencyUsesTheDollarSign(t *testing.T) {
	t.Parallel()
	for _, country := range []string{"", "AQ", "ZZ"} {
		assert.Equal(t, "$", getCurrencySymbol(country), country)
	}
}
