package roadstore

import (
	"context"
	"fmt"
	"iter"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/ewkb"
	"github.com/paulmach/orb/encoding/wkb"

	"voral/server/internal/roadgraph"
)

const wgs84SRID = 4326

// Where regions overlap, the rows of one way are adjacent, with the newest data first.
const selectWaysSQL = `
	SELECT DISTINCT ON (way.osm_way_id, region.data_at, region.id)
	       way.osm_way_id, way.tags, ST_AsBinary(way.geom), way.junction_indexes, way.ford_indexes
	FROM unnest($1::float8[], $2::float8[], $3::float8[], $4::float8[]) AS tile (west, south, east, north)
	JOIN road_ways way ON way.geom && ST_MakeEnvelope(west, south, east, north, 4326)
	JOIN road_regions region ON region.id = way.region_id
	ORDER BY way.osm_way_id, region.data_at DESC NULLS LAST, region.id DESC`

// queryTiles builds tiles from the ways that touch ids. Only the tiles of ids are complete.
func queryTiles(ctx context.Context, tx pgx.Tx, ids []roadgraph.TileID) (map[roadgraph.TileID]*roadgraph.Tile, error) {
	var wests, souths, easts, norths []float64
	for _, id := range ids {
		bound := id.Bound()
		wests, souths = append(wests, bound.Left()), append(souths, bound.Bottom())
		easts, norths = append(easts, bound.Right()), append(norths, bound.Top())
	}
	rows, err := tx.Query(ctx, selectWaysSQL, wests, souths, easts, norths)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var builder roadgraph.Builder
	var pending roadgraph.Way
	for rows.Next() {
		way, err := scanWay(rows)
		if err != nil {
			return nil, err
		}
		if way.ID == pending.ID {
			addJunctions(&pending, way)
			continue
		}
		builder.AddWay(pending)
		pending = way
	}
	builder.AddWay(pending)
	return builder.BuildTiles(), rows.Err()
}

func scanWay(row pgx.Row) (roadgraph.Way, error) {
	var way roadgraph.Way
	var line orb.LineString
	if err := row.Scan(&way.ID, &way.Tags, wkb.Scanner(&line), &way.JunctionIndexes, &way.FordIndexes); err != nil {
		return way, fmt.Errorf("scan way: %w", err)
	}
	way.Vertices = make([]roadgraph.Vertex, len(line))
	for index, point := range line {
		way.Vertices[index] = roadgraph.NewVertex(point.Lat(), point.Lon())
	}
	return way, nil
}

// addJunctions gives way the junctions of its duplicate: each extract knows only the side roads within its own border.
func addJunctions(way *roadgraph.Way, duplicate roadgraph.Way) {
	for _, duplicateIndex := range duplicate.JunctionIndexes {
		if index := slices.Index(way.Vertices, duplicate.Vertices[duplicateIndex]); index >= 0 {
			way.JunctionIndexes = append(way.JunctionIndexes, int32(index))
		}
	}
}

// copyWays streams ways into road_ways and returns their count.
func copyWays(ctx context.Context, tx pgx.Tx, regionID int64, ways iter.Seq2[roadgraph.Way, error]) (int64, error) {
	readWay, stopReading := iter.Pull2(ways)
	defer stopReading()
	columns := []string{"region_id", "osm_way_id", "tags", "geom", "junction_indexes", "ford_indexes"}
	return tx.CopyFrom(ctx, pgx.Identifier{"road_ways"}, columns, pgx.CopyFromFunc(func() ([]any, error) {
		way, err, hasWay := readWay()
		if err != nil || !hasWay {
			return nil, err
		}
		line := make(orb.LineString, len(way.Vertices))
		for index, vertex := range way.Vertices {
			line[index] = vertex.ToPoint().ToOrb()
		}
		geometry, err := ewkb.Marshal(line, wgs84SRID)
		if err != nil {
			return nil, fmt.Errorf("encode way %d: %w", way.ID, err)
		}
		return []any{regionID, way.ID, way.Tags, geometry, way.JunctionIndexes, way.FordIndexes}, nil
	}))
}
