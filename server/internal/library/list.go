package library

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/locale"
)

const maxListCount = 100

const selectLists = `
	SELECT l.id, l.owner_id, l.name, l.sort_order, (SELECT count(*) FROM routes WHERE list_id = l.id) AS route_count
	FROM route_lists l WHERE l.owner_id = $1`

// Errors about lists.
var (
	ErrTooManyLists  = apperror.New(apperror.Conflict, "too_many_lists").WithValues(locale.Values{"Limit": maxListCount})
	ErrListNameInUse = apperror.New(apperror.Conflict, "list_name_in_use")
)

// List is a named group of routes.
type List struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	Name       string
	SortOrder  int
	RouteCount int
}

// GetLists returns every list, in the rider's order.
func (s *Store) GetLists(ctx context.Context, ownerID uuid.UUID) ([]List, error) {
	return getLists(ctx, s.pool, ownerID)
}

// CreateList adds a list after the others.
func (s *Store) CreateList(ctx context.Context, ownerID uuid.UUID, name string) (List, error) {
	list := List{ID: database.CreateID(), OwnerID: ownerID}
	err := s.editLists(ctx, ownerID, func(tx pgx.Tx, lists []List) (err error) {
		if len(lists) >= maxListCount {
			return ErrTooManyLists
		}
		if list.Name, err = validateListName(name, list.ID, lists); err != nil {
			return err
		}
		if len(lists) > 0 {
			list.SortOrder = lists[len(lists)-1].SortOrder + 1
		}
		_, err = tx.Exec(ctx, `INSERT INTO route_lists (id, owner_id, name, sort_order) VALUES ($1, $2, $3, $4)`,
			list.ID, ownerID, list.Name, list.SortOrder)
		return err
	})
	return list, err
}

// RenameList changes a list's name.
func (s *Store) RenameList(ctx context.Context, ownerID, listID uuid.UUID, name string) (List, error) {
	var list List
	err := s.editLists(ctx, ownerID, func(tx pgx.Tx, lists []List) (err error) {
		if list, err = getList(ctx, tx, ownerID, listID); err != nil {
			return err
		}
		if list.Name, err = validateListName(name, listID, lists); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE route_lists SET name = $2 WHERE id = $1`, listID, list.Name)
		return err
	})
	return list, err
}

// ReorderLists puts listIDs first, in that order. Any other lists follow in their present order.
func (s *Store) ReorderLists(ctx context.Context, ownerID uuid.UUID, listIDs []uuid.UUID) error {
	return s.editLists(ctx, ownerID, func(tx pgx.Tx, lists []List) error {
		for _, listID := range listIDs {
			if !slices.ContainsFunc(lists, func(list List) bool { return list.ID == listID }) {
				return apperror.ErrNotFound
			}
		}
		_, err := tx.Exec(ctx, `
			UPDATE route_lists l SET sort_order = ordered.sort_order
			FROM (
				SELECT id, row_number() OVER (ORDER BY array_position($2::uuid[], id), sort_order) - 1 AS sort_order
				FROM route_lists WHERE owner_id = $1
			) ordered
			WHERE l.id = ordered.id`, ownerID, listIDs)
		return err
	})
}

// DeleteList deletes a list and keeps its routes.
func (s *Store) DeleteList(ctx context.Context, ownerID, listID uuid.UUID) error {
	return RunLocked(ctx, s.pool, ownerID, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM route_lists WHERE owner_id = $1 AND id = $2`, ownerID, listID)
		if err != nil {
			return fmt.Errorf("delete list id=%s: %w", listID, err)
		}
		if result.RowsAffected() == 0 {
			return apperror.ErrNotFound
		}
		return nil
	})
}

func (s *Store) editLists(ctx context.Context, ownerID uuid.UUID, edit func(pgx.Tx, []List) error) error {
	return RunLocked(ctx, s.pool, ownerID, func(tx pgx.Tx) error {
		lists, err := getLists(ctx, tx, ownerID)
		if err != nil {
			return err
		}
		if err := edit(tx, lists); err != nil {
			return fmt.Errorf("edit lists of user id=%s: %w", ownerID, err)
		}
		return nil
	})
}

// validateListName returns the cleaned name for the list listID among lists.
func validateListName(name string, listID uuid.UUID, lists []List) (string, error) {
	name, err := cleanName(name, maxListNameLength)
	if err != nil {
		return "", err
	}
	if slices.ContainsFunc(lists, func(list List) bool { return list.ID != listID && strings.EqualFold(list.Name, name) }) {
		return "", ErrListNameInUse
	}
	return name, nil
}

func getLists(ctx context.Context, querier database.Querier, ownerID uuid.UUID) ([]List, error) {
	lists, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[List], selectLists+` ORDER BY l.sort_order`, ownerID)
	if err != nil {
		return nil, fmt.Errorf("get lists of user id=%s: %w", ownerID, err)
	}
	return lists, nil
}

func getList(ctx context.Context, querier database.Querier, ownerID, listID uuid.UUID) (List, error) {
	list, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[List], selectLists+` AND l.id = $2`, ownerID, listID)
	if err != nil {
		return List{}, fmt.Errorf("get list id=%s: %w", listID, database.MapNoRows(err))
	}
	return list, nil
}
