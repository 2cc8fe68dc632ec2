package library

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/database"
	"voral/server/internal/elevation"
)

// The columns and joins that make a Route of the row r of routes.
const (
	RouteColumns = `r.id, r.owner_id, r.name, r.bike_type, r.source, r.list_id, r.status, r.is_public, r.distance_m,
		r.gain_m, r.score, r.start_lat, r.start_lon, r.geohash, r.planned_start_at, r.created_at, r.updated_at,
		t.id AS track_id, t.previous_track_id, t.outlines, a.summary AS analysis_summary,
		(SELECT json_build_object('id', route_id, 'description', description, 'hidesEnds', hides_ends, 'isHidden', is_hidden)
			FROM routes public_copy JOIN publications ON route_id = public_copy.id WHERE public_copy.source_route_id = r.id) AS public_copy`
	RouteJoins = `JOIN route_tracks t ON t.id = r.track_id LEFT JOIN analyses a ON a.id = r.analysis_id`
)

// Store holds the operations of riders on their own libraries. For each, another rider's item or a public copy gives
// apperror.ErrNotFound.
type Store struct {
	pool    *pgxpool.Pool
	terrain elevation.Terrain
	now     func() time.Time
}

// NewStore returns a Store. terrain may be nil.
func NewStore(pool *pgxpool.Pool, terrain elevation.Terrain, now func() time.Time) *Store {
	return &Store{pool: pool, terrain: terrain, now: now}
}

// RunLocked runs operation in a transaction that holds the lock of ownerID's library. Every write takes it first, so
// that limits, idempotency keys and the quota cannot race, and no write deadlocks with the account's deletion.
func RunLocked(ctx context.Context, querier database.Querier, ownerID uuid.UUID, operation func(pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, querier, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, ownerID); err != nil {
			return fmt.Errorf("lock library of user id=%s: %w", ownerID, err)
		}
		return operation(tx)
	})
}

// GetOwnRoute returns a route of ownerID's library.
func GetOwnRoute(ctx context.Context, querier database.Querier, ownerID, routeID uuid.UUID) (Route, error) {
	route, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[Route],
		`SELECT `+RouteColumns+` FROM routes r `+RouteJoins+` WHERE r.id = $1 AND r.owner_id = $2 AND NOT r.is_public`,
		routeID, ownerID)
	if err != nil {
		return Route{}, fmt.Errorf("get route id=%s: %w", routeID, database.MapNoRows(err))
	}
	return route, nil
}

// GetRoute returns a route with its track and current analysis.
func (s *Store) GetRoute(ctx context.Context, ownerID, routeID uuid.UUID) (RouteDetail, error) {
	route, err := GetOwnRoute(ctx, s.pool, ownerID, routeID)
	if err != nil {
		return RouteDetail{}, err
	}
	return s.LoadDetail(ctx, route)
}

// LoadDetail adds the track and the analysis that route refers to.
func (s *Store) LoadDetail(ctx context.Context, route Route) (RouteDetail, error) {
	return s.LoadDetailFrom(ctx, s.pool, route)
}

// LoadDetailFrom is LoadDetail within a transaction.
func (s *Store) LoadDetailFrom(ctx context.Context, querier database.Querier, route Route) (RouteDetail, error) {
	routeTrack, err := LoadTrack(ctx, querier, route.TrackID)
	if err != nil {
		return RouteDetail{}, err
	}
	if route.AnalysisSummary == nil {
		profile, err := elevation.BuildProfile(routeTrack, s.terrain, nil)
		return RouteDetail{Route: route, Track: routeTrack, Profile: profile}, err
	}
	stored, err := loadAnalysis(ctx, querier, route.AnalysisSummary.ID)
	return RouteDetail{Route: route, Track: routeTrack, Profile: stored.Result.Profile, Analysis: &stored}, err
}
