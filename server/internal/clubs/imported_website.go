package clubs

import "strings"

// CleanImportedWebsite applies the rules of a typed website to the first address of an
// OpenStreetMap value, which separates several with ";".
func CleanImportedWebsite(value string) (string, error) {
	first, _, _ := strings.Cut(value, ";")
	return cleanWebsite(first)
}
