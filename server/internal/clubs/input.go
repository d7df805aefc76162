package clubs

import (
	"cmp"
	"net/url"
	"regexp"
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

// domainPattern matches two or more labels, in any script.
var domainPattern = regexp.MustCompile(`^[\pL\pM\pN_-]+(\.[\pL\pM\pN_-]+)+\.?$`)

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
	// An e-mail address parses as a host with user information.
	if !isHTTP || !domainPattern.MatchString(parsedURL.Hostname()) || parsedURL.User != nil {
		return "", errInvalidWebsite
	}
	website = formatWebsite(*parsedURL)
	if utf8.RuneCountInString(website) > maxWebsiteLength {
		return "", apperror.NewInvalidField("website", "That web address is too long.")
	}
	return website, nil
}

// formatWebsite writes the host in lower case and unescaped. URL.String would percent-encode müller.de.
func formatWebsite(website url.URL) string {
	origin := website.Scheme + "://" + strings.ToLower(website.Host)
	path := website.EscapedPath()
	queryAndFragment := url.URL{RawQuery: website.RawQuery, Fragment: website.Fragment, RawFragment: website.RawFragment}
	return origin + path + queryAndFragment.String()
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
