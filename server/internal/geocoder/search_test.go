package geocoder

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/searchtext"
)

func searchCityLabels(t *testing.T, query string) []string {
	t.Helper()
	return lo.Map(loadTable(t).SearchCities(query, nil, 8), func(match Match, _ int) string {
		return match.Name + ", " + match.Region
	})
}

func TestSearchMatchesTheStartOfALaterWord(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Las Vegas, Nevada", searchCityLabels(t, "vega")[0])
}

func TestSearchMatchesTheStartOfAnAlternateName(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Munich, Bavaria", searchCityLabels(t, "münch")[0])
}

func TestOneLetterMatchesTheLargestCity(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Shanghai, Shanghai", searchCityLabels(t, "s")[0])
}

func TestShortQueryMatchesAWholeAlternateName(t *testing.T) {
	t.Parallel()
	assert.Contains(t, searchCityLabels(t, "LA"), "Los Angeles, California")
}

func TestRegionOrCountryNarrowsTheSearch(t *testing.T) {
	t.Parallel()
	for query, expected := range map[string]string{
		"Paris, Texas":    "Paris, Texas",
		"paris tx usa":    "Paris, Texas",
		"London, Can":     "London, Ontario",
		"London UK":       "London, England",
		"Córdoba, España": "Córdoba, Andalusia",
	} {
		assert.Equal(t, expected, lo.FirstOrEmpty(searchCityLabels(t, query)), query)
	}
}

func TestOwnNameRanksAboveALargerCitysAlternateName(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"Manchester", "Brooklyn", "San Antonio"} {
		for _, label := range searchCityLabels(t, name)[:6] {
			assert.Contains(t, label, name)
		}
	}
}

func TestLocalNameOfALargeCityRanksAboveASmallNamesake(t *testing.T) {
	t.Parallel()
	for query, expected := range map[string]string{"Roma": "Rome, Lazio", "Genova": "Genoa, Liguria"} {
		assert.Equal(t, expected, searchCityLabels(t, query)[0])
	}
}

func TestSearchListsACityOnceThoughSeveralNamesMatch(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 1, lo.Count(searchCityLabels(t, "lond"), "London, England"))
}

func TestDistrictIsNotACity(t *testing.T) {
	t.Parallel()
	assert.Empty(t, searchCityLabels(t, "Kreuzberg"))
}

// A failure means that searchtext.Normalize has changed, and the table must be rebuilt.
func TestIndexedNamesAreNormalized(t *testing.T) {
	t.Parallel()
	var staleNames []string
	for entry := range loadTable(t).names.findByPrefix("") {
		if searchtext.Normalize(entry.name) != entry.name {
			staleNames = append(staleNames, entry.name)
		}
	}
	assert.Empty(t, staleNames)
}

func TestEveryCityHasAValidTimeZone(t *testing.T) {
	t.Parallel()
	for _, timeZone := range lo.UniqMap(loadTable(t).cities, func(city City, _ int) string { return city.TimeZone }) {
		_, err := geo.LoadTimeZone(timeZone)

		require.NoError(t, err)
		assert.NotEmpty(t, timeZone)
	}
}

func BenchmarkSearchCitiesByOneLetter(b *testing.B) {
	table := loadTable(b)
	for b.Loop() {
		table.SearchCities("s", nil, 8)
	}
}

func TestSearchMatchesANameWithAnAbbreviation(t *testing.T) {
	t.Parallel()
	assert.Contains(t, searchCityLabels(t, "Bad Homburg v.d. Höhe"), "Bad Homburg vor der Höhe, Hesse")
}
