package searchtext

import (
	"slices"
	"strings"

	"github.com/samber/lo"
)

// CollectiveWords ask for all the clubs of a place, as in "ibiza clubs".
var CollectiveWords = []string{"clubs", "nightclubs", "nightlife"}

// genericWords name a kind of club, and do not distinguish one from another.
var genericWords = slices.Concat(CollectiveWords, []string{
	"the", "club", "klub", "nightclub", "nachtclub", "disco", "discotheque", "discoteca", "diskothek", "bar", "lounge",
})

// RemoveGenericWords returns the normalized words without those such as "the" and "club".
func RemoveGenericWords(words []string) []string {
	return lo.Without(words, genericWords...)
}

// StartsGenericWord reports whether the normalized prefix is a generic word or the start of one.
func StartsGenericWord(prefix string) bool {
	return slices.ContainsFunc(genericWords, func(word string) bool { return strings.HasPrefix(word, prefix) })
}
