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

func TestBlockedWordIsFoundWhateverItsCaseWidthOrPunctuation(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"What a SHITHOLE!", "great...fuck...no", "So eine Scheiße", "cabro\u0301n", "line one\nwanker", "ｗａｎｋｅｒ"} {
		assert.True(t, apperror.HasCode(CheckLanguage("text", text), api.ErrorCodeInvalid), text)
	}
}

func TestInvisibleMarkDoesNotHideABlockedWord(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"wan\u200bker", "wan\u00adker", "wan\u200dker", "wan\ufe0fker"} {
		assert.ErrorContains(t, CheckLanguage("text", text), "wanker", "%q", text)
	}
}

func TestSoftHyphenDoesNotSplitOffABlockedWord(t *testing.T) {
	t.Parallel()
	assert.NoError(t, CheckLanguage("text", "A DJ from Paki\u00adstan"))
}

func TestLanguageErrorNamesTheFieldAndTheWord(t *testing.T) {
	t.Parallel()
	var actual *apperror.Error

	require.ErrorAs(t, CheckLanguage("caption", "Total bullshit"), &actual)

	assert.Contains(t, actual.Fields["caption"], "bullshit")
}

func TestEveryListedWordIsInTheFormThatTheCheckCompares(t *testing.T) {
	t.Parallel()
	require.NotEmpty(t, blockedWords)
	for _, word := range blockedWords {
		assert.Error(t, CheckLanguage("text", word), word)
	}
}
