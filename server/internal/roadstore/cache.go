package roadstore

import (
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"

	"voral/server/internal/roadgraph"
)

// entryOverheadBytes is the size of an entry without its tile.
const entryOverheadBytes = 200

// tileKey names one state of a tile. Region IDs only grow, so importing, replacing or removing a region over the tile
// changes the key, and the stale entry ages out.
type tileKey struct {
	id             roadgraph.TileID
	newestRegionID int64
	regionCount    int
}

type cacheEntry struct {
	// tile is nil where there are no roads.
	tile      *roadgraph.Tile
	sizeBytes int
}

// tileCache evicts the least recently used tiles beyond capacityBytes.
type tileCache struct {
	mutex         sync.Mutex
	entries       *simplelru.LRU[tileKey, cacheEntry]
	sizeBytes     int
	capacityBytes int
}

func newTileCache(capacityBytes int) *tileCache {
	cache := &tileCache{capacityBytes: capacityBytes}
	entries, err := simplelru.NewLRU(capacityBytes, func(_ tileKey, entry cacheEntry) { cache.sizeBytes -= entry.sizeBytes })
	if err != nil {
		panic("tile cache capacityBytes must be positive")
	}
	cache.entries = entries
	return cache
}

func (c *tileCache) getEntry(key tileKey) (cacheEntry, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.entries.Get(key)
}

func (c *tileCache) addTile(key tileKey, tile *roadgraph.Tile) cacheEntry {
	entry := cacheEntry{tile: tile, sizeBytes: entryOverheadBytes}
	if tile != nil {
		entry.sizeBytes += tile.EstimateSizeBytes()
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries.Remove(key)
	c.entries.Add(key, entry)
	c.sizeBytes += entry.sizeBytes
	for c.sizeBytes > c.capacityBytes {
		c.entries.RemoveOldest()
	}
	return entry
}
