package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
)

func TestTypedAddressesNormalizeToTheSameAddress(t *testing.T) {
	t.Parallel()
	for _, typedEmail := range []string{
		"mia@example.com", " Mia@Example.COM ", "mia@example.com\n", "\u00a0mia@example.com\u200b",
		"Mia Keller <mia@example.com>", "ｍｉａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
	} {
		actual, err := NormalizeEmail(typedEmail)

		require.NoError(t, err, "%q", typedEmail)
		assert.Equal(t, "mia@example.com", actual)
	}
}

func TestUnusualAddressesAreKept(t *testing.T) {
	t.Parallel()
	for _, expected := range []string{"mia+clubs@example.co.uk", "o'brien@example.com", "jörg@münchen.example"} {
		actual, err := NormalizeEmail(expected)

		require.NoError(t, err, "%q", expected)
		assert.Equal(t, expected, actual)
	}
}

func TestMalformedAddressesAreRejected(t *testing.T) {
	t.Parallel()
	for _, typedEmail := range []string{
		"", "mia", "mia@", "mia@example", "mia@example,com", "mia keller@example.com", `"mia keller"@example.com`,
		"mia@[127.0.0.1]", "mia@example.com, ben@example.com", "mia@example.com\r\nBcc: ben@example.com",
	} {
		_, err := NormalizeEmail(typedEmail)

		assert.Equal(t, errInvalidEmail, err, "%q", typedEmail)
	}
}

func TestTypedCodesNormalizeToTheirDigits(t *testing.T) {
	t.Parallel()
	for _, typedCode := range []string{"012345", " 012 345 ", "012-345", "012345.", "012\u00a0345\u200e", "０１２３４５"} {
		actual, err := normalizeCode(typedCode)

		require.NoError(t, err, "%q", typedCode)
		assert.Equal(t, "012345", actual)
	}
}

func TestCodesWithoutSixDigitsAreRejected(t *testing.T) {
	t.Parallel()
	for _, typedCode := range []string{"", "12345", "1234567", "12345a"} {
		_, err := normalizeCode(typedCode)

		assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalid), "%q", typedCode)
	}
}

func TestGeneratedCodesKeepLeadingZeros(t *testing.T) {
	t.Parallel()
	for range 200 {
		code, err := generateCode()

		require.NoError(t, err)
		assert.Regexp(t, `^\d{6}$`, code)
	}
}

func TestPasswordMatchesInEitherEncodingOfAnAccent(t *testing.T) {
	t.Parallel()
	hash, err := HashPassword("caf\u00e9 del mar", bcrypt.MinCost)
	require.NoError(t, err)

	assert.True(t, matchPassword(&hash, "cafe\u0301 del mar", bcrypt.MinCost))
}

func TestPasswordWithExtraBytesBeyondTheBcryptLimitDoesNotMatch(t *testing.T) {
	t.Parallel()
	password := strings.Repeat("a", maxPasswordBytes)
	hash, err := HashPassword(password, bcrypt.MinCost)
	require.NoError(t, err)

	assert.False(t, matchPassword(&hash, password+"b", bcrypt.MinCost))
}
