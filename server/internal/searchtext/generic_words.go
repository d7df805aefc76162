package searchtext

import (
	"slices"
	"strings"

	"github.com/samber/lo"
)

// genericWords name a kind of club, and do not distinguish one from another.
var genericWords = []string{
	"the", "club", "klub", "nightclub", "nachtclub", "disco", "discotheque", "discoteca", "diskothek", "bar", "lounge",
	"clubs", "nightclubs", "nightlife",
}

// RemoveGenericWords returns the normalized words without those such as "the" and "club".
func RemoveGenericWords(words []string) []string {
	return lo.Without(words, genericWords...)
}

// StartsGenericWord reports whether the normalized prefix is a generic word or the start of one.
func StartsGenericWord(prefix string) bool {
	return slices.ContainsFunc(genericWords, func(word string) bool { return strings.HasPrefix(word, prefix) })
}
