package roadstore

import (
	"context"
	"errors"
	"fmt"
	"iter"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"

	"voral/server/internal/database"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// Errors of ReplaceRegion and RemoveRegion.
var (
	ErrNoRoads        = errors.New("the extract contains no roads")
	ErrRegionNotFound = errors.New("no region has this name")
)

// Region is an imported extract.
type Region struct {
	ID   int64
	Name string
	// DataAt is the date of the OSM data, or nil when it is unknown.
	DataAt     *time.Time
	ImportedAt time.Time
	WayCount   int64
	Bounds     orb.Bound
}

const regionColumns = `id, name, data_at, imported_at, way_count, ST_AsBinary(bounds)`

// ListRegions returns the regions, ordered by name.
func (s *Store) ListRegions(ctx context.Context) ([]Region, error) {
	return queryRegions(ctx, s.pool)
}

// FindDataDate returns the oldest data date of the regions that ride enters. It returns nil when ride enters none, or
// one whose date is unknown.
func FindDataDate(regions []Region, ride track.Track) *time.Time {
	var oldest *time.Time
	for _, region := range regions {
		if !slices.ContainsFunc(ride.Points, func(point track.Point) bool { return region.Bounds.Contains(point.ToOrb()) }) {
			continue
		}
		if region.DataAt == nil {
			return nil
		}
		if oldest == nil || region.DataAt.Before(*oldest) {
			oldest = region.DataAt
		}
	}
	return oldest
}

// ReplaceRegion stores ways as the region called name, in place of any region of that name in any letter case. It is
// atomic: readers see the old roads until it returns, and an error changes nothing.
func (s *Store) ReplaceRegion(ctx context.Context, name string, dataAt *time.Time, ways iter.Seq2[roadgraph.Way, error]) (Region, error) {
	region, err := database.RunInTransaction(ctx, s.pool, func(tx pgx.Tx) (Region, error) {
		if err := deleteRegion(ctx, tx, name); err != nil && !errors.Is(err, ErrRegionNotFound) {
			return Region{}, err
		}
		return insertRegion(ctx, tx, name, dataAt, ways)
	})
	if err != nil {
		return Region{}, fmt.Errorf("store region %q: %w", name, err)
	}
	return region, nil
}

// RemoveRegion deletes the region called name and its roads.
func (s *Store) RemoveRegion(ctx context.Context, name string) error {
	if err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return deleteRegion(ctx, tx, name) }); err != nil {
		return fmt.Errorf("remove region %q: %w", name, err)
	}
	return nil
}

func deleteRegion(ctx context.Context, tx pgx.Tx, name string) error {
	// This lock mode admits readers and makes a second writer wait.
	if _, err := tx.Exec(ctx, `LOCK TABLE road_regions IN SHARE ROW EXCLUSIVE MODE`); err != nil {
		return err
	}
	var id int64
	err := tx.QueryRow(ctx, `DELETE FROM road_regions WHERE lower(name) = lower($1) RETURNING id`, name).Scan(&id)
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrRegionNotFound
	}
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `DELETE FROM road_ways WHERE region_id = $1`, id)
	return err
}

func insertRegion(ctx context.Context, tx pgx.Tx, name string, dataAt *time.Time, ways iter.Seq2[roadgraph.Way, error]) (Region, error) {
	var id int64
	if err := tx.QueryRow(ctx, `SELECT nextval('road_region_ids')`).Scan(&id); err != nil {
		return Region{}, err
	}
	wayCount, err := copyWays(ctx, tx, id, ways)
	if err != nil {
		return Region{}, err
	}
	if wayCount == 0 {
		return Region{}, ErrNoRoads
	}
	// Without statistics, the first tile queries after a large import would ignore the spatial index.
	if _, err := tx.Exec(ctx, `ANALYZE road_ways (region_id, geom)`); err != nil {
		return Region{}, err
	}
	return database.QueryOne(ctx, tx, scanRegion, `
		INSERT INTO road_regions (id, name, data_at, way_count, bounds)
		SELECT $1, $2, $3, $4, ST_SetSRID(ST_Extent(geom), 4326) FROM road_ways WHERE region_id = $1
		RETURNING `+regionColumns, id, name, dataAt, wayCount)
}

func queryRegions(ctx context.Context, querier database.Querier) ([]Region, error) {
	regions, err := database.QueryAll(ctx, querier, scanRegion, `SELECT `+regionColumns+` FROM road_regions ORDER BY name`)
	if err != nil {
		return nil, fmt.Errorf("query road regions: %w", err)
	}
	return regions, nil
}

func scanRegion(row pgx.CollectableRow) (Region, error) {
	var region Region
	err := row.Scan(&region.ID, &region.Name, &region.DataAt, &region.ImportedAt, &region.WayCount, wkb.Scanner(&region.Bounds))
	return region, err
}
