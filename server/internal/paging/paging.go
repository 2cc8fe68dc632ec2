// Package paging implements the opaque cursors of keyset pagination.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"voral/server/internal/apperror"
)

const defaultLimit = 30

// Request selects a page. Its nil fields mean the first page and the default size.
type Request struct {
	Cursor *string
	Limit  *int
}

// Page is one page of a list. NextCursor is nil on the last.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// GetQueryLimit returns the LIMIT of the query: one row more than the page holds, to tell whether another follows.
func (r Request) GetQueryLimit() int {
	if r.Limit == nil {
		return defaultLimit + 1
	}
	return *r.Limit + 1
}

// DecodeKey returns the sort key after which the page starts. It is the zero value on the first page.
func DecodeKey[Key any](request Request) (Key, error) {
	var key Key
	if request.Cursor == nil {
		return key, nil
	}
	data, err := base64.RawURLEncoding.DecodeString(*request.Cursor)
	if err == nil {
		err = json.Unmarshal(data, &key)
	}
	if err != nil {
		return key, fmt.Errorf("%w: decode cursor: %w", apperror.ErrInvalidRequest, err)
	}
	return key, nil
}

// NewPage returns the page of rows, which were queried with request.GetQueryLimit.
func NewPage[Item, Key any](request Request, rows []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) < request.GetQueryLimit() {
		return Page[Item]{Items: rows}, nil
	}
	items := rows[:len(rows)-1]
	data, err := json.Marshal(getKey(items[len(items)-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: items, NextCursor: new(base64.RawURLEncoding.EncodeToString(data))}, nil
}
