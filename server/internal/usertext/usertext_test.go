package usertext

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
)

func TestOrdinaryNightlifeTalkPasses(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"DJ Hell played", "Oh my God what a night", "Sex-positive queer party", "最高の夜でした", "🔥🪩🔥", "",
		"plays hits all night", "455 people", "We came from Scunthorpe", "Spicy cocktails",
	} {
		assert.NoError(t, CheckLanguage("text", text), text)
	}
}

func TestBlockedWordIsFoundWhateverItsCaseOrPunctuation(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"What a SHITHOLE!", "great...fuck...no", "So eine Scheiße", "cabro\u0301n", "line one\nwanker"} {
		assert.True(t, apperror.HasCode(CheckLanguage("text", text), api.ErrorCodeInvalid), text)
	}
}

func TestLanguageErrorNamesTheFieldAndTheWord(t *testing.T) {
	t.Parallel()
	var actual *apperror.Error

	require.ErrorAs(t, CheckLanguage("caption", "Total bullshit"), &actual)

	assert.Contains(t, actual.Fields["caption"], "bullshit")
}

func TestEveryListedWordIsInTheFormThatTheCheckCompares(t *testing.T) {
	t.Parallel()
	require.NotEmpty(t, loadBlockedWords())
	for _, word := range loadBlockedWords() {
		assert.Error(t, CheckLanguage("text", word), word)
	}
}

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

func TestCleanParagraphsKeepsInnerLineBreaks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Great night.\n\nLong queue.", CleanParagraphs("\n Great night.\r\n\r\nLong queue. "))
}
