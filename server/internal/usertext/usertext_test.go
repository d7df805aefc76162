package usertext

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTextWithoutAVisibleCharacterIsBlank(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", " \t\n", "\u00a0\u3000", "\u200b", "\u3164\u3164", "\ufe0f"} {
		assert.Error(t, CheckNotBlank("name", text), "%q", text)
	}
}

func TestOneVisibleCharacterIsNotBlank(t *testing.T) {
	t.Parallel()
	for _, text := range []string{" a ", "❤️", "夜", "?"} {
		assert.NoError(t, CheckNotBlank("name", text), text)
	}
}

func TestCleanLineLeavesSingleSpaces(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Sol Negro Ibiza", CleanLine(" Sol \u00a0Negro\r\nIbiza\t"))
}

func TestCleanLineRemovesInvisibleCharacters(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Mara K.", CleanLine("\ufeff\u202eMa\u00adra\x1bK.\u202c\u200b"))
}

func TestCleanLineKeepsJoinedEmoji(t *testing.T) {
	t.Parallel()
	const expected = "🏳\ufe0f\u200d🌈"
	assert.Equal(t, expected, CleanLine(expected))
}

func TestCleanParagraphsConvertsALoneCarriageReturn(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Great night.\nLong queue.", CleanParagraphs("Great night.\rLong queue."))
}

func TestCleanParagraphsKeepsInnerLineBreaks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Great night.\n\nLong queue.", CleanParagraphs("\n Great night.\r\n\r\nLong queue. "))
}

func TestCleanParagraphsReducesBlankLinesToOne(t *testing.T) {
	t.Parallel()
	for _, separator := range []string{"\n\n\n", "\n\n\n\n\n\n\n", "\r\n\r\n\r\n", "\n \n\t\n\u00a0\u200b\n"} {
		assert.Equal(t, "Great night.\n\nLong queue.", CleanParagraphs("Great night."+separator+"Long queue."), "%q", separator)
	}
}
