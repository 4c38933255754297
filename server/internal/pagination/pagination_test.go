package pagination_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/apperr"
	"foyer/internal/pagination"
)

func splitFirstPage(limit int, keys ...pagination.TimeKey) ([]pagination.TimeKey, *string) {
	page := lo.Must(pagination.Parse(nil, &limit, pagination.MaxTimeKey))
	return pagination.Split(page, keys, func(key pagination.TimeKey) pagination.TimeKey { return key })
}

func TestCursorResumesAfterLastRow(t *testing.T) {
	expected := pagination.TimeKey{Time: time.Date(2027, 1, 8, 9, 0, 0, 123456000, time.UTC), ID: uuid.New()}

	_, cursor := splitFirstPage(1, expected, pagination.TimeKey{})

	assert.Equal(t, expected, lo.Must(pagination.Parse(cursor, nil, pagination.MaxTimeKey)).After)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	_, cursor := splitFirstPage(1, pagination.TimeKey{})

	assert.Nil(t, cursor)
}

func FuzzParseRefusesInvalidCursorAsClientError(f *testing.F) {
	_, validCursor := splitFirstPage(1, pagination.MaxTimeKey, pagination.TimeKey{})
	for _, cursor := range []string{*validCursor, "", "!", "bnVsbA", "W10"} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := pagination.Parse(&cursor, nil, pagination.MaxTimeKey); err != nil {
			assert.Equal(t, http.StatusUnprocessableEntity, apperr.ToProblem(t.Context(), err).Status)
		}
	})
}
