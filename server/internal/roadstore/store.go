// Package roadstore keeps the road network in PostGIS and serves it as graphs, through a bounded cache of tiles.
package roadstore

import (
	"context"
	"fmt"
	"iter"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/paulmach/orb"

	"voral/server/internal/database"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	cacheCapacityBytes = 160 << 20
	// A graph stops growing at either limit, so that no track can load a whole country. It has no roads beyond.
	maxGraphSizeBytes = 128 << 20
	maxGraphTileCount = 20_000
	// One query loads the tiles of about 200 km of track.
	tilesPerQuery = 256
)

// Store is the road network of one database. It is safe for concurrent use.
type Store struct {
	pool  *pgxpool.Pool
	cache *tileCache
}

// New returns a store with an empty cache. A process needs only one.
func New(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool, cache: newTileCache(cacheCapacityBytes)}
}

// LoadAlongTrack returns a graph with the roads along ride, to at least 300 m on either side.
func (s *Store) LoadAlongTrack(ctx context.Context, ride track.Track) (*roadgraph.Graph, error) {
	return s.loadGraph(ctx, roadgraph.IterateTrackTiles(ride))
}

// LoadArea returns a graph with the roads in bound.
func (s *Store) LoadArea(ctx context.Context, bound orb.Bound) (*roadgraph.Graph, error) {
	return s.loadGraph(ctx, roadgraph.IterateAreaTiles(bound))
}

func (s *Store) loadGraph(ctx context.Context, ids iter.Seq[roadgraph.TileID]) (*roadgraph.Graph, error) {
	tileByID := map[roadgraph.TileID]*roadgraph.Tile{}
	// One snapshot keeps the regions and the ways consistent while another process imports.
	err := database.RunInSnapshot(ctx, s.pool, func(tx pgx.Tx) error {
		regions, err := queryRegions(ctx, tx)
		if err != nil {
			return err
		}
		sizeBytes := 0
		for keys := range slices.Chunk(listTileKeys(ids, regions), tilesPerQuery) {
			entries, err := s.loadEntries(ctx, tx, keys)
			if err != nil {
				return err
			}
			for index, entry := range entries {
				if sizeBytes += entry.sizeBytes; sizeBytes > maxGraphSizeBytes {
					return nil
				}
				tileByID[keys[index].id] = entry.tile
			}
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("load road graph: %w", err)
	}
	return roadgraph.NewGraph(tileByID), nil
}

// listTileKeys returns the distinct tiles that lie in a region, in the order of ids.
func listTileKeys(ids iter.Seq[roadgraph.TileID], regions []Region) []tileKey {
	var keys []tileKey
	isListed := map[roadgraph.TileID]bool{}
	for id := range ids {
		if isListed[id] {
			continue
		}
		key := tileKey{id: id}
		for _, region := range regions {
			if region.Bounds.Intersects(id.Bound()) {
				key.regionCount++
				key.newestRegionID = max(key.newestRegionID, region.ID)
			}
		}
		if key.regionCount == 0 {
			continue
		}
		isListed[id] = true
		if keys = append(keys, key); len(keys) == maxGraphTileCount {
			break
		}
	}
	return keys
}

// loadEntries returns one entry per key, and queries only those that the cache lacks.
func (s *Store) loadEntries(ctx context.Context, tx pgx.Tx, keys []tileKey) ([]cacheEntry, error) {
	entries := make([]cacheEntry, len(keys))
	var missingIndexes []int
	var missingIDs []roadgraph.TileID
	for index, key := range keys {
		var isCached bool
		if entries[index], isCached = s.cache.getEntry(key); !isCached {
			missingIndexes, missingIDs = append(missingIndexes, index), append(missingIDs, key.id)
		}
	}
	if len(missingIDs) == 0 {
		return entries, nil
	}
	tileByID, err := queryTiles(ctx, tx, missingIDs)
	if err != nil {
		return nil, fmt.Errorf("query %d road tiles: %w", len(missingIDs), err)
	}
	for _, index := range missingIndexes {
		entries[index] = s.cache.addTile(keys[index], tileByID[keys[index].id])
	}
	return entries, nil
}
