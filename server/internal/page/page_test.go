package page

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/apperror"
)

// readAllPages follows the cursors through items, in which each item is its own index.
func readAllPages(t *testing.T, items []int, limit int) [][]int {
	var pages [][]int
	for request := (Request{Limit: limit}); ; {
		lastIndex, err := DecodeCursor[int](request.Cursor)
		require.NoError(t, err)
		remaining := items
		if lastIndex != nil {
			remaining = items[*lastIndex+1:]
		}
		result, err := Build(request, remaining[:min(request.QueryLimit(), len(remaining))], func(item int) int { return item })
		require.NoError(t, err)
		pages = append(pages, result.Items)
		if result.NextCursor == nil {
			return pages
		}
		request.Cursor = result.NextCursor
	}
}

func TestCursorsVisitEveryItemOnce(t *testing.T) {
	assert.Equal(t, [][]int{{0, 1}, {2, 3}, {4}}, readAllPages(t, []int{0, 1, 2, 3, 4}, 2))
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	assert.Equal(t, [][]int{{0, 1}, {2, 3}}, readAllPages(t, []int{0, 1, 2, 3}, 2))
}

func TestDecodeCursorRejectsMalformedCursor(t *testing.T) {
	for _, cursor := range []string{"not base64", "bm90IEpTT04", "InRleHQi"} {
		_, err := DecodeCursor[int](&cursor)

		assert.ErrorIs(t, err, apperror.ErrInvalidRequest, cursor)
	}
}
