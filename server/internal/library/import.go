package library

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/elevation"
	"voral/server/internal/gpx"
	"voral/server/internal/locale"
	"voral/server/internal/track"
)

const maxRouteCount = 5000

// ErrLibraryFull reports that a rider has the maximum number of routes.
var ErrLibraryFull = apperror.New(apperror.Conflict, "library_full").WithValues(locale.Values{"Limit": maxRouteCount})

// NewRoute is a route to import.
type NewRoute struct {
	OwnerID  uuid.UUID
	Name     string
	BikeType analysis.BikeType
	Source   Source
	ListID   *uuid.UUID
	// IdempotencyKey makes a repeated import return the route of the first.
	IdempotencyKey *string
	// Track must not be empty.
	Track track.Track
}

// CreateRoute stores a pending route. If its list is gone, as after an offline import, the route gets no list.
func (s *Store) CreateRoute(ctx context.Context, newRoute NewRoute) (RouteDetail, error) {
	profile, err := elevation.BuildProfile(newRoute.Track, s.terrain, nil)
	if err != nil {
		return RouteDetail{}, err
	}
	var route Route
	var isRepeated bool
	err = RunLocked(ctx, s.pool, newRoute.OwnerID, func(tx pgx.Tx) error {
		routeID, err := findRepeatedImport(ctx, tx, newRoute)
		isRepeated = err == nil
		if errors.Is(err, pgx.ErrNoRows) {
			routeID, err = s.insertRoute(ctx, tx, newRoute, profile.GainM())
		}
		if err != nil {
			return fmt.Errorf("create route of user id=%s: %w", newRoute.OwnerID, err)
		}
		route, err = GetOwnRoute(ctx, tx, newRoute.OwnerID, routeID)
		return err
	})
	if err != nil {
		return RouteDetail{}, err
	}
	if isRepeated {
		return s.LoadDetail(ctx, route)
	}
	return RouteDetail{Route: route, Track: newRoute.Track, Profile: profile}, nil
}

// findRepeatedImport returns the route that has newRoute's IdempotencyKey, or pgx.ErrNoRows.
func findRepeatedImport(ctx context.Context, tx pgx.Tx, newRoute NewRoute) (uuid.UUID, error) {
	return database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `SELECT id FROM routes WHERE owner_id = $1 AND idempotency_key = $2`,
		newRoute.OwnerID, newRoute.IdempotencyKey)
}

func (s *Store) insertRoute(ctx context.Context, tx pgx.Tx, newRoute NewRoute, gainM *float64) (uuid.UUID, error) {
	name, err := cleanName(newRoute.Name, gpx.MaxNameLength)
	if err != nil {
		return uuid.Nil, err
	}
	routeID, trackID, start := database.CreateID(), database.CreateID(), newRoute.Track.Points[0]
	result, err := tx.Exec(ctx, `
		INSERT INTO routes (id, owner_id, name, folded_name, bike_type, source, list_id, idempotency_key, track_id,
			distance_m, gain_m, start_lat, start_lon, created_at)
		SELECT $1, $2, $3, fold_name($3), $4, $5, (SELECT id FROM route_lists WHERE id = $6 AND owner_id = $2), $7, $8,
			$9, $10, $11, $12, $13
		WHERE (SELECT count(*) FROM routes WHERE owner_id = $2 AND NOT is_public) < $14`,
		routeID, newRoute.OwnerID, name, newRoute.BikeType, newRoute.Source, newRoute.ListID, newRoute.IdempotencyKey, trackID,
		newRoute.Track.LengthM(), gainM, start.Lat, start.Lon, s.now(), maxRouteCount)
	if err != nil {
		return uuid.Nil, err
	}
	if result.RowsAffected() == 0 {
		return uuid.Nil, ErrLibraryFull
	}
	return routeID, insertTrack(ctx, tx, trackID, routeID, nil, newRoute.Track)
}

// FindDuplicate returns the newest route whose current track has the positions of candidate, or nil.
func (s *Store) FindDuplicate(ctx context.Context, ownerID uuid.UUID, candidate track.Track) (*RouteReference, error) {
	duplicate, err := database.QueryOne(ctx, s.pool, pgx.RowToAddrOfStructByName[RouteReference], `
		SELECT r.id, r.name FROM routes r JOIN route_tracks t ON t.id = r.track_id
		WHERE r.owner_id = $1 AND NOT r.is_public AND t.fingerprint = $2
		ORDER BY r.created_at DESC, r.id DESC LIMIT 1`, ownerID, candidate.CalculateFingerprint())
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("find duplicate route of user id=%s: %w", ownerID, err)
	}
	return duplicate, nil
}
