package clubs

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCleanWebsiteAcceptsAddressesAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	for typed, expected := range map[string]string{
		"  ":                            "",
		"club.example":                  "https://club.example",
		" Www.Club.example/Events?a=1 ": "https://www.club.example/Events?a=1",
		"HTTP://club.example":           "http://club.example",
		"\u200eclub.example\u200b":      "https://club.example",
		"club.example:8443":             "https://club.example:8443",
		"social.example/@club":          "https://social.example/@club",
	} {
		actual, err := CleanWebsite(typed)
		require.NoError(t, err, typed)
		assert.Equal(t, expected, actual)
	}
}

func TestCleanWebsiteKeepsANonASCIIHostReadable(t *testing.T) {
	t.Parallel()
	for typed, expected := range map[string]string{
		"MÜLLER.example":              "https://müller.example",
		"https://m%C3%BCller.example": "https://müller.example",
		"клуб.example:8443/a b?c=1#d": "https://клуб.example:8443/a%20b?c=1#d",
	} {
		actual, err := CleanWebsite(typed)
		require.NoError(t, err, typed)
		assert.Equal(t, expected, actual)
	}
}

func TestCleanWebsiteRefusesWhatIsNotAWebAddress(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{
		"javascript:alert(1)", "javascript://club.example/%0Aalert(1)", "ftp://club.example", "tel:+49301234",
		"mailto:info@club.example", "info@club.example", "our website", "club", "https://", "club%FF.example", "club%E2%80%AE.example",
	} {
		_, err := CleanWebsite(typed)
		assert.ErrorIs(t, err, errInvalidWebsite, typed)
	}
}

func TestCleanWebsiteCountsTheAddedSchemeTowardsTheLimit(t *testing.T) {
	t.Parallel()
	typed := "club.example/" + strings.Repeat("a", maxWebsiteLength-len("club.example/"))

	_, err := CleanWebsite(typed)

	assert.ErrorContains(t, err, "too long")
}
