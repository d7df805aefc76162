package paging_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/paging"
)

func createKeys(rowCount int) []paging.Key {
	return lo.Times(rowCount, func(index int) paging.Key {
		return paging.Key{Rank: 1, Time: time.UnixMicro(1_800_000_000_000_001 + int64(index)).UTC(), ID: uuid.New()}
	})
}

func cutKeys(keys []paging.Key) (page []paging.Key, nextCursor string) {
	return paging.CutPage(keys, func(key paging.Key) paging.Key { return key })
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	t.Parallel()
	page, nextCursor := cutKeys(createKeys(paging.PageSize))

	assert.Len(t, page, paging.PageSize)
	assert.Empty(t, nextCursor)
}

func TestCursorDecodesToTheLastRowOfThePage(t *testing.T) {
	t.Parallel()
	page, nextCursor := cutKeys(createKeys(paging.RowLimit))

	actual, err := paging.DecodeCursor(&nextCursor, paging.AscendingStart)

	require.NoError(t, err)
	require.Len(t, page, paging.PageSize)
	assert.Equal(t, page[paging.PageSize-1], actual)
}

func TestMissingCursorDecodesToTheStart(t *testing.T) {
	t.Parallel()
	actual, err := paging.DecodeCursor(nil, paging.DescendingStart)

	require.NoError(t, err)
	assert.Equal(t, paging.DescendingStart, actual)
}

func TestMalformedCursorIsInvalidInput(t *testing.T) {
	t.Parallel()
	_, validCursor := cutKeys(createKeys(paging.RowLimit))

	for _, cursor := range []string{"", "not base64!", "bm90IEpTT04", validCursor[:40]} {
		_, err := paging.DecodeCursor(&cursor, paging.AscendingStart)
		assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalid), cursor)
	}
}

// A cursor is either invalid input, or holds a time that PostgreSQL accepts.
func FuzzDecodeCursor(f *testing.F) {
	f.Add(`{"r":1,"t":"2027-01-08T19:00:00.000001Z","i":"7c9e6679-7425-40de-944b-e07fc1f90ae7"}`)
	f.Add(`{"t":"0000-01-01T00:00:00+23:59"}`)
	f.Add(`{"t":"9999-12-31T23:59:59-23:59"}`)
	f.Add(`{"r":2147483648}`)
	f.Add(`null`)
	f.Fuzz(func(t *testing.T, text string) {
		for _, cursor := range []string{text, base64.RawURLEncoding.EncodeToString([]byte(text))} {
			key, err := paging.DecodeCursor(&cursor, paging.AscendingStart)
			if err != nil {
				require.True(t, apperror.HasCode(err, api.ErrorCodeInvalid))
				continue
			}
			require.Greater(t, key.Time.Year(), -4713)
			require.Less(t, key.Time.Year(), 294276)
		}
	})
}
