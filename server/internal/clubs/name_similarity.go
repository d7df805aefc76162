package clubs

import (
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"nightpin.app/server/internal/searchtext"
)

// minSubstringLength keeps a short name, such as "Ava", from matching inside "Havanna".
const minSubstringLength = 4

// areNamesSimilar reports whether two names probably mean the same club. Apart from generic words,
// one has all the words of the other, or contains it when spaces are ignored.
func areNamesSimilar(firstName, secondName string) bool {
	firstWords, secondWords := listDistinctiveWords(firstName), listDistinctiveWords(secondName)
	return containsName(firstWords, secondWords) || containsName(secondWords, firstWords)
}

func containsName(outerWords, innerWords []string) bool {
	if len(innerWords) == 0 {
		return false
	}
	inner := strings.Join(innerWords, "")
	isSubstring := utf8.RuneCountInString(inner) >= minSubstringLength && strings.Contains(strings.Join(outerWords, ""), inner)
	return isSubstring || lo.Every(outerWords, innerWords)
}

// listDistinctiveWords returns all the words of a name that has only generic ones, such as "The Club".
func listDistinctiveWords(name string) []string {
	words := strings.Fields(searchtext.Normalize(name))
	return lo.CoalesceSliceOrEmpty(searchtext.RemoveGenericWords(words), words)
}
