package geosearch

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	// postcodePattern matches 10179, 01305-000, 1200-109, 〒150-0043, 1017 SG, C1414BFD, M5V 1M5 and EC1M 6HJ.
	postcodePattern = regexp.MustCompile(`[ ,]+(\d{5,6}(-\d{3,4})?|\d{4}-\d{3}|〒?\d{3}-\d{4}|\d{4} ?[A-Z]{2}|` +
		`[A-Z]\d{4}([A-Z]{3})?|[A-Z]\d[A-Z] ?\d[A-Z]\d|(?i:[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}))([ ,]+|$)`)
	// Four digits are a postcode only after a house number.
	shortPostcodePattern = regexp.MustCompile(`(\d[a-zA-Z]?)[ ,]+\d{4}([ ,]+|$)`)
	regionCodePattern    = regexp.MustCompile(`^[A-Z]{2,3},?$`)
	commaPattern         = regexp.MustCompile(` *,[ ,]*`)

	// pastedTextReplacer joins the lines of an address, and expands Google's "Cdad. Autónoma de Buenos Aires".
	pastedTextReplacer = strings.NewReplacer("\n", ",", "Cdad.", "Ciudad")
)

// splitAddressWords replaces a postcode with a comma. Each comma stays on the word before it, and ends
// a segment.
func splitAddressWords(query string) []string {
	text := strings.Join(strings.Fields(pastedTextReplacer.Replace(query)), " ")
	text = postcodePattern.ReplaceAllString(text, ",")
	text = shortPostcodePattern.ReplaceAllString(text, "$1,")
	return strings.Fields(strings.Trim(commaPattern.ReplaceAllString(text, ", "), ", "))
}

// joinWords leaves out a separator at the end.
func joinWords(words []string) string {
	return strings.TrimRight(strings.Join(words, " "), ", -")
}

func endsSegment(word string) bool {
	return strings.HasSuffix(word, ",")
}

// cutSegment returns the words of the first segment, and the remaining ones.
func cutSegment(words []string) (segment, rest []string) {
	for index, word := range words {
		if endsSegment(word) {
			return words[:index+1], words[index+1:]
		}
	}
	return words, nil
}

// isStreetWord is false for house numbers, such as 70 and 12a, and for punctuation.
func isStreetWord(word string) bool {
	return strings.ContainsFunc(word, unicode.IsLetter) && strings.IndexFunc(word, unicode.IsDigit) != 0
}

// isCode is true for what follows the city in "Milano MI", "São Paulo - SP" and "Mikonos 846 00".
func isCode(word string) bool {
	return !isStreetWord(word) || regionCodePattern.MatchString(word)
}
