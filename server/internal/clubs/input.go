package clubs

import (
	"cmp"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/usertext"
)

// maxWebsiteLength is the limit of ClubInput.website, which a stored value must keep to be saved again.
const maxWebsiteLength = 200

var errInvalidWebsite = apperror.NewInvalidField("website", "Enter a web address, such as example.com.")

// cleanInput returns input as it is stored. Its slices are not nil.
func cleanInput(input api.ClubInput) (api.ClubInput, error) {
	if err := usertext.CheckNotBlank("name", input.Name); err != nil {
		return api.ClubInput{}, err
	}
	website, err := CleanWebsite(input.Website)
	if err != nil {
		return api.ClubInput{}, err
	}
	input.Name = usertext.CleanLine(input.Name)
	input.Address = usertext.CleanLine(input.Address)
	input.Website = website
	input.Genres = lo.CoalesceSliceOrEmpty(lo.Uniq(input.Genres))
	input.Hours = cleanHours(input.Hours)
	return input, nil
}

// CleanWebsite returns an http or https URL, or "" for no website. The default scheme is https.
func CleanWebsite(website string) (string, error) {
	website = usertext.CleanLine(website)
	if website == "" {
		return "", nil
	}
	if !strings.Contains(website, "://") {
		website = "https://" + website
	}
	parsedURL, err := url.Parse(website)
	if err != nil {
		return "", errInvalidWebsite
	}
	isHTTP := parsedURL.Scheme == "http" || parsedURL.Scheme == "https"
	hasDomain := strings.Contains(strings.Trim(parsedURL.Hostname(), "."), ".")
	// An e-mail address parses as a host with user information.
	if !isHTTP || !hasDomain || parsedURL.User != nil {
		return "", errInvalidWebsite
	}
	parsedURL.Host = strings.ToLower(parsedURL.Host)
	if utf8.RuneCountInString(parsedURL.String()) > maxWebsiteLength {
		return "", apperror.NewInvalidField("website", "That web address is too long.")
	}
	return parsedURL.String(), nil
}

// cleanHours sorts hours and removes repeated entries.
func cleanHours(hours []api.OpeningHours) []api.OpeningHours {
	compareEntries := func(a, b api.OpeningHours) int {
		return cmp.Or(
			cmp.Compare(a.Weekday, b.Weekday),
			cmp.Compare(a.Open, b.Open),
			cmp.Compare(lo.FromPtr(a.Close), lo.FromPtr(b.Close)),
		)
	}
	sorted := slices.SortedFunc(slices.Values(hours), compareEntries)
	unique := slices.CompactFunc(sorted, func(a, b api.OpeningHours) bool { return compareEntries(a, b) == 0 })
	return lo.CoalesceSliceOrEmpty(unique)
}
