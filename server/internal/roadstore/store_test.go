package roadstore_test

import (
	"errors"
	"math"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database/databasetest"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadstore"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

var (
	at        = roadtest.At
	ride      = track.New([]track.Point{at(0, 0), at(2000, 0), at(4000, 0)})
	olderDate = time.Date(2025, 1, 1, 0, 0, 0, 0, time.UTC)
	newerDate = time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)
)

func newMainRoad(ref string) roadgraph.Way {
	return roadtest.NewWay("highway=primary ref="+ref, ride.Points...)
}

func importRegion(t *testing.T, store *roadstore.Store, name string, dataAt time.Time, ways ...roadgraph.Way) {
	_, err := store.ReplaceRegion(t.Context(), name, &dataAt, roadtest.IterateWays(ways...))
	require.NoError(t, err)
}

// loadRefs returns the ref of each edge at one point of the ride.
func loadRefs(t *testing.T, store *roadstore.Store) []string {
	graph, err := store.LoadAlongTrack(t.Context(), ride)
	require.NoError(t, err)
	var refs []string
	for _, projection := range graph.AppendNearby(nil, at(1000, 0), 10, nil) {
		refs = append(refs, projection.Edge.Road.Ref)
	}
	return refs
}

func TestStoreFollowsImportsOfAnotherProcess(t *testing.T) {
	pool := databasetest.Open(t)
	server, importer := roadstore.New(pool), roadstore.New(pool)

	before := loadRefs(t, server)
	importRegion(t, importer, "Anoia", olderDate, newMainRoad("C-15"))
	added := loadRefs(t, server)
	importRegion(t, importer, "anoia", olderDate, newMainRoad("C-37"))
	replaced := loadRefs(t, server)
	require.NoError(t, importer.RemoveRegion(t.Context(), "Anoia"))

	assert.Equal(t, [][]string{nil, {"C-15"}, {"C-37"}, nil}, [][]string{before, added, replaced, loadRefs(t, server)})
}

func TestWarmLoadReadsNoWays(t *testing.T) {
	pool := databasetest.Open(t)
	store := roadstore.New(pool)
	importRegion(t, store, "Anoia", olderDate, newMainRoad("C-15"))
	loadRefs(t, store)
	_, err := pool.Exec(t.Context(), "DROP TABLE road_ways")
	require.NoError(t, err)

	assert.Equal(t, []string{"C-15"}, loadRefs(t, store))
}

func TestReadersSeeOldRoadsDuringImport(t *testing.T) {
	store := roadstore.New(databasetest.Open(t))
	importRegion(t, store, "Anoia", olderDate, newMainRoad("C-15"))

	var refsDuringImport []string
	_, err := store.ReplaceRegion(t.Context(), "Anoia", nil, func(yield func(roadgraph.Way, error) bool) {
		yield(newMainRoad("C-37"), nil)
		refsDuringImport = loadRefs(t, store)
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"C-15"}, refsDuringImport)
}

func TestFailedImportChangesNothing(t *testing.T) {
	store := roadstore.New(databasetest.Open(t))
	importRegion(t, store, "Anoia", olderDate, newMainRoad("C-15"))

	_, err := store.ReplaceRegion(t.Context(), "Anoia", nil, func(yield func(roadgraph.Way, error) bool) {
		yield(newMainRoad("C-37"), nil)
		yield(roadgraph.Way{}, errors.New("read error"))
	})

	assert.ErrorContains(t, err, "read error")
	assert.Equal(t, []string{"C-15"}, loadRefs(t, store))
}

func TestExtractWithoutRoadsIsRefused(t *testing.T) {
	_, err := roadstore.New(databasetest.Open(t)).ReplaceRegion(t.Context(), "Anoia", nil, roadtest.IterateWays())

	assert.ErrorIs(t, err, roadstore.ErrNoRoads)
}

func TestOverlappingRegions(t *testing.T) {
	store := roadstore.New(databasetest.Open(t))
	importRegion(t, store, "Anoia", newerDate, newMainRoad("C-37"))
	importRegion(t, store, "Bages", olderDate, newMainRoad("C-15"), roadtest.NewWay("highway=track", at(2000, 0), at(2000, 100)))

	t.Run("give one edge, from the newer data", func(t *testing.T) {
		assert.Equal(t, []string{"C-37"}, loadRefs(t, store))
	})
	t.Run("keep the junctions of both", func(t *testing.T) {
		graph, err := store.LoadArea(t.Context(), orb.MultiPoint{at(0, 0).ToOrb(), at(2000, 100).ToOrb()}.Bound())
		require.NoError(t, err)
		from, _ := graph.FindNearest(at(0, 0), 1, nil)
		to, _ := graph.FindNearest(at(2000, 100), 1, nil)

		path, _ := graph.FindPath(from.Location, to.Location, func(roadgraph.Arc) float64 { return 1 }, math.Inf(1))

		assert.InDelta(t, 2100, path.LengthM(), 1)
	})
	t.Run("leave the other whole when one is removed", func(t *testing.T) {
		require.NoError(t, store.RemoveRegion(t.Context(), "Anoia"))

		assert.Equal(t, []string{"C-15"}, loadRefs(t, store))
	})
}

func TestDataDateIsOldestOfRegionsThatRideEnters(t *testing.T) {
	regions := []roadstore.Region{
		{DataAt: &newerDate, Bounds: at(0, 0).ToOrb().Bound()},
		{DataAt: &olderDate, Bounds: at(4000, 0).ToOrb().Bound()},
		{Bounds: at(0, 9000).ToOrb().Bound()},
	}

	assert.Equal(t, &olderDate, roadstore.FindDataDate(regions, ride))
}
