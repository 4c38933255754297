// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/apperr"
)

const defaultLimit = 20

// TimeKey is the sort key of a list that is ordered by a time and then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// TextKey is the sort key of a list that is ordered by a text and then by id. Its zero value
// precedes every row in ascending order.
type TextKey struct {
	Text string
	ID   uuid.UUID
}

// MaxTimeKey precedes every row in descending order.
var MaxTimeKey = TimeKey{Time: time.Date(9999, 12, 31, 23, 59, 59, 0, time.UTC), ID: uuid.Max}

// Page selects the rows that follow the key After.
type Page[Key any] struct {
	After Key
	// RowLimit is the query's LIMIT: one more than the page size, which reveals a next page.
	RowLimit int
}

// Parse reads the cursor and limit parameters. Without a cursor the page starts after initialKey.
func Parse[Key any](cursor *string, limit *int, initialKey Key) (Page[Key], error) {
	page := Page[Key]{After: initialKey, RowLimit: lo.FromPtrOr(limit, defaultLimit) + 1}
	if lo.FromPtr(cursor) == "" {
		return page, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &page.After) != nil {
		return page, apperr.NewInvalidField("cursor", "invalid")
	}
	return page, nil
}

// Split returns the rows of the page and the cursor of the next one, which is nil on the last page.
func Split[Row, Key any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) < page.RowLimit {
		return rows, nil
	}
	rows = rows[:page.RowLimit-1]
	encodedKey := lo.Must(json.Marshal(getKey(rows[len(rows)-1])))
	return rows, new(base64.RawURLEncoding.EncodeToString(encodedKey))
}
