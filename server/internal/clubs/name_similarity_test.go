package clubs

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSpellingsOfOneClubAreSimilar(t *testing.T) {
	t.Parallel()
	for _, names := range [][2]string{
		{"Tresor", "TRESOR"}, {"Tresor", "Tresor Club"}, {"Club Trésor", "Tresor Berlin"}, {"Kesselraum", "Kessel-Raum"},
		{"Ben's Bar", "Bens Club"}, {"Hï", "Hi Ibiza"}, {"The Club", "the club"},
	} {
		assert.True(t, areNamesSimilar(names[0], names[1]), names)
		assert.True(t, areNamesSimilar(names[1], names[0]), names)
	}
}

func TestNamesOfDifferentClubsAreNotSimilar(t *testing.T) {
	t.Parallel()
	for _, names := range [][2]string{
		{"Tresor Club", "Ohm Club"}, {"Ava", "Havanna"}, {"The Club", "Tresor Club"}, {"Oberdeck", "Unterdeck"}, {"%", "Tresor"},
	} {
		assert.False(t, areNamesSimilar(names[0], names[1]), names)
	}
}
