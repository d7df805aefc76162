package searchtext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/searchtext"
)

func TestNormalizeReducesTextToComparableWords(t *testing.T) {
	t.Parallel()
	for name, example := range map[string]struct{ text, expected string }{
		"case":                   {"TRESOR", "tresor"},
		"accent":                 {"Hï Ibiza", "hi ibiza"},
		"decomposed accent":      {"Hi\u0308 Ibiza", "hi ibiza"},
		"apostrophes":            {"Ben's Ben’s Ben´s", "bens bens bens"},
		"punctuation and spaces": {" ://about\u00a0 blank! ", "about blank"},
		"undecomposable letters": {"Łódź Straße Ørsted", "lodz strasse orsted"},
		"abbreviation":           {"M.I.A. St.Pauli", "mia st pauli"},
		"Turkish i":              {"İstanbul Kadıköy", "istanbul kadikoy"},
		"Greek final sigma":      {"Μύκονος ΜΥΚΟΝΟΣ", "μυκονοσ μυκονοσ"},
		"full-width letters":     {"ＷＯＭＢ", "womb"},
		"Japanese voicing marks": {"クラブ", "クラブ"},
		"Thai vowel marks":       {"คลับ", "คลับ"},
		"Hangul":                 {"서울", "서울"},
		"SQL wildcards":          {`%_\`, ""},
		"emoji":                  {"❤️🪩", ""},
	} {
		assert.Equal(t, example.expected, searchtext.Normalize(example.text), name)
	}
}
