// Package paging implements keyset pagination over a timestamp and an id.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/internal/apperror"
)

const (
	// PageSize is the number of items on a full page.
	PageSize = 20
	// RowLimit is the LIMIT of a paged query. The extra row shows that another page exists.
	RowLimit = PageSize + 1
)

// Key is the position of a row in a list.
type Key struct {
	// Rank orders groups of rows before Time does. Most lists leave it 0.
	Rank int32     `json:"r,omitempty"`
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

var (
	// AscendingStart precedes every row of a list that is ordered oldest first.
	AscendingStart = Key{}
	// DescendingStart precedes every row of a list that is ordered newest first.
	DescendingStart = Key{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

	errInvalidCursor = apperror.NewInvalidField("cursor", "This list is out of date. Refresh it.")
)

// DecodeCursor returns the key after which the page begins, which is start if cursor is nil.
func DecodeCursor(cursor *string, start Key) (Key, error) {
	if cursor == nil {
		return start, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil {
		return Key{}, errInvalidCursor
	}
	var key Key
	if err := json.Unmarshal(encodedKey, &key); err != nil {
		return Key{}, errInvalidCursor
	}
	return key, nil
}

// CutPage takes up to RowLimit rows and returns one page. nextCursor is empty on the last page.
func CutPage[Row any](rows []Row, getKey func(Row) Key) (page []Row, nextCursor string) {
	if len(rows) <= PageSize {
		return rows, ""
	}
	page = rows[:PageSize]
	encodedKey, _ := json.Marshal(getKey(page[PageSize-1])) // Fails only after the year 9999.
	return page, base64.RawURLEncoding.EncodeToString(encodedKey)
}
