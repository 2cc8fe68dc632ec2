package roadstore

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCacheEvictsLeastRecentlyUsedTileBeyondCapacity(t *testing.T) {
	cache := newTileCache(2 * entryOverheadBytes)
	first, second, third := tileKey{newestRegionID: 1}, tileKey{newestRegionID: 2}, tileKey{newestRegionID: 3}
	cache.addTile(first, nil)
	cache.addTile(second, nil)
	cache.addTile(second, nil)
	cache.getEntry(first)

	cache.addTile(third, nil)

	assert.Equal(t, []tileKey{first, third}, cache.entries.Keys())
}
