package library

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/database"
	"voral/server/internal/gpx"
)

// RenameRoute changes a route's name.
func (s *Store) RenameRoute(ctx context.Context, ownerID, routeID uuid.UUID, name string) error {
	return s.editRoute(ctx, ownerID, routeID, func(tx pgx.Tx) error {
		name, err := cleanName(name, gpx.MaxNameLength)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE routes SET name = $2, folded_name = fold_name($2) WHERE id = $1`, routeID, name)
		return err
	})
}

// MoveRoute puts a route in the list listID, or in none when that is nil.
func (s *Store) MoveRoute(ctx context.Context, ownerID, routeID uuid.UUID, listID *uuid.UUID) error {
	return s.editRoute(ctx, ownerID, routeID, func(tx pgx.Tx) error {
		if listID != nil {
			if _, err := getList(ctx, tx, ownerID, *listID); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, `UPDATE routes SET list_id = $2 WHERE id = $1`, routeID, listID)
		return err
	})
}

// SetPlannedStart stores the start that later analyses of a route keep. Nil removes it.
func SetPlannedStart(ctx context.Context, querier database.Querier, routeID uuid.UUID, startAt *time.Time) error {
	if _, err := querier.Exec(ctx, `UPDATE routes SET planned_start_at = $2 WHERE id = $1`, routeID, startAt); err != nil {
		return fmt.Errorf("set planned start of route id=%s: %w", routeID, err)
	}
	return nil
}

// DeleteRoute deletes a route with its tracks, analyses and public copy.
func (s *Store) DeleteRoute(ctx context.Context, ownerID, routeID uuid.UUID) error {
	return s.editRoute(ctx, ownerID, routeID, func(tx pgx.Tx) error {
		return deleteRoutes(ctx, tx, ownerID, []uuid.UUID{routeID})
	})
}

// CountRoutesBySource returns the number of routes that came from source.
func (s *Store) CountRoutesBySource(ctx context.Context, ownerID uuid.UUID, source Source) (int, error) {
	routeIDs, err := listRouteIDs(ctx, s.pool, ownerID, source)
	return len(routeIDs), err
}

// DeleteRoutesBySource deletes every route that came from source.
func (s *Store) DeleteRoutesBySource(ctx context.Context, ownerID uuid.UUID, source Source) error {
	return RunLocked(ctx, s.pool, ownerID, func(tx pgx.Tx) error {
		routeIDs, err := listRouteIDs(ctx, tx, ownerID, source)
		if err != nil {
			return err
		}
		return deleteRoutes(ctx, tx, ownerID, routeIDs)
	})
}

func (s *Store) editRoute(ctx context.Context, ownerID, routeID uuid.UUID, edit func(pgx.Tx) error) error {
	return RunLocked(ctx, s.pool, ownerID, func(tx pgx.Tx) error {
		if _, err := GetOwnRoute(ctx, tx, ownerID, routeID); err != nil {
			return err
		}
		if err := edit(tx); err != nil {
			return fmt.Errorf("edit route id=%s: %w", routeID, err)
		}
		return nil
	})
}

func listRouteIDs(ctx context.Context, querier database.Querier, ownerID uuid.UUID, source Source) ([]uuid.UUID, error) {
	routeIDs, err := database.QueryAll(ctx, querier, pgx.RowTo[uuid.UUID],
		`SELECT id FROM routes WHERE owner_id = $1 AND NOT is_public AND source = $2`, ownerID, source)
	if err != nil {
		return nil, fmt.Errorf("list routes of user id=%s with source=%s: %w", ownerID, source, err)
	}
	return routeIDs, nil
}

// deleteRoutes also refunds the analyses that were queued or running.
func deleteRoutes(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID, routeIDs []uuid.UUID) error {
	monthKeys, err := database.QueryAll(ctx, tx, pgx.RowTo[string], `
		WITH deleted AS (DELETE FROM routes WHERE id = ANY($1) RETURNING id)
		SELECT j.quota_month_key FROM analysis_jobs j JOIN deleted ON deleted.id = j.route_id`, routeIDs)
	if err != nil {
		return fmt.Errorf("delete %d routes of user id=%s: %w", len(routeIDs), ownerID, err)
	}
	for _, monthKey := range monthKeys {
		if err := account.RefundAnalysis(ctx, tx, ownerID, monthKey); err != nil {
			return err
		}
	}
	return nil
}
