// Package page implements keyset pagination. A cursor is the opaque form of the sort key of a page's last item.
package page

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"voral/server/internal/apperror"
)

// Request selects a page. Cursor is nil for the first.
type Request struct {
	Cursor *string
	Limit  int
}

// Page is a part of a list. NextCursor is nil on the last.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// QueryLimit returns the SQL LIMIT: one more than the page holds, which shows whether another page follows.
func (r Request) QueryLimit() int {
	return r.Limit + 1
}

// DecodeCursor returns the sort key after which the page starts, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	var key Key
	content, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err == nil {
		err = json.Unmarshal(content, &key)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: decode cursor: %w", apperror.ErrInvalidRequest, err)
	}
	return &key, nil
}

// Build returns the page of items, which a query with request.QueryLimit returned. Key must encode to JSON.
func Build[Item, Key any](request Request, items []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(items) <= request.Limit {
		return Page[Item]{Items: items}, nil
	}
	content, err := json.Marshal(getKey(items[request.Limit-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: items[:request.Limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(content))}, nil
}
