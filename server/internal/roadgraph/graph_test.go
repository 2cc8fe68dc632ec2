package roadgraph_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

const street = "highway=residential"

var (
	at     = roadtest.At
	newWay = roadtest.NewWay
)

func getRidingCost(arc roadgraph.Arc) float64 {
	if arc.IsRideable() {
		return 1
	}
	return math.Inf(1)
}

func locatePoint(t *testing.T, graph *roadgraph.Graph, point track.Point) roadgraph.Location {
	nearest, isFound := graph.FindNearest(point, 1, nil)
	require.True(t, isFound)
	return nearest.Location
}

// buildBlock returns a block of 4,000 by 300 m, across several tiles, whose south side is one-way eastwards.
func buildBlock() *roadgraph.Graph {
	return roadtest.BuildGraph(
		newWay(street+" oneway=yes", at(0, 0), at(4000, 0)),
		newWay(street, at(0, 0), at(0, 300), at(4000, 300), at(4000, 0)),
	)
}

func TestFindPathObeysForbiddenDirection(t *testing.T) {
	graph := buildBlock()
	west, east := locatePoint(t, graph, at(1000, 0)), locatePoint(t, graph, at(3000, 0))

	eastward, _ := graph.FindPath(west, east, getRidingCost, math.Inf(1))
	westward, _ := graph.FindPath(east, west, getRidingCost, math.Inf(1))

	assert.InDeltaSlice(t, []float64{2000, 6600}, []float64{eastward.LengthM(), westward.LengthM()}, 1)
}

func TestFindPathStopsAtMaxCost(t *testing.T) {
	graph := buildBlock()

	_, isFound := graph.FindPath(locatePoint(t, graph, at(3000, 0)), locatePoint(t, graph, at(1000, 0)), getRidingCost, 6500)

	assert.False(t, isFound)
}

func TestWaysThatCrossWithoutJunctionAreNotConnected(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(street, at(0, 0), at(200, 0)), newWay(street, at(100, -100), at(100, 100)))

	_, isFound := graph.FindPath(locatePoint(t, graph, at(0, 0)), locatePoint(t, graph, at(100, 100)), getRidingCost, math.Inf(1))

	assert.False(t, isFound)
}

func TestPathIsAsCheapAsWithoutHeuristic(t *testing.T) {
	graph, getCost := roadtest.LoadBundledGraph(t), func(roadgraph.Arc) float64 { return 1 }
	dijkstra := roadgraph.NewSearch(graph, getCost)
	for seed := range uint64(20) {
		ride := roadtest.GeneratePath(roadtest.NewRandom(seed), graph, roadtest.BundledBound, 10_000)
		from, to := ride[0].InterpolateLocation(0), ride[len(ride)-1].InterpolateLocation(1)
		dijkstra.Start(from, to.ToPoint(), math.Inf(1))
		expected, _ := dijkstra.AppendPath(nil, to, math.Inf(1))

		actual, isFound := graph.FindPath(from, to, getCost, math.Inf(1))

		require.True(t, isFound, "seed %d", seed)
		assert.InDelta(t, expected.LengthM(), actual.LengthM(), 1, "seed %d", seed)
	}
}

func TestPathPointsHaveLengthOfPath(t *testing.T) {
	for seed := range uint64(20) {
		path := roadtest.GeneratePath(roadtest.NewRandom(seed), roadtest.LoadBundledGraph(t), roadtest.BundledBound, 10_000)

		assert.InDelta(t, path.LengthM(), track.New(path.ListPoints()).LengthM(), 0.1, "seed %d", seed)
	}
}

func TestAppendNearbyReturnsBothLegsOfHairpin(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(street, at(0, 0), at(500, 0), at(500, 20), at(0, 20)))

	var offsetsM []float64
	for _, projection := range graph.AppendNearby(nil, at(400, 5), 30, nil) {
		offsetsM = append(offsetsM, math.Round(projection.OffsetM))
	}

	assert.ElementsMatch(t, []float64{400, 620}, offsetsM)
}

func TestFindNearestAgreesWithExhaustiveSearchInEachHemisphere(t *testing.T) {
	random := roadtest.NewRandom(1)
	for range 100 {
		points := []track.Point{{Lat: 140*random.Float64() - 70, Lon: 340*random.Float64() - 170}}
		for index := range 8 {
			points = append(points, roadtest.MovePoint(points[index], 150*random.NormFloat64(), 150*random.NormFloat64()))
		}
		query, expectedM := roadtest.MovePoint(points[4], 40*random.NormFloat64(), 40*random.NormFloat64()), math.Inf(1)
		for _, sample := range roadtest.ResamplePoints(0.5, points...) {
			expectedM = min(expectedM, track.MeasureDistanceM(query, sample))
		}

		actual, _ := roadtest.BuildGraph(newWay(street, points...)).FindNearest(query, expectedM+1, nil)

		assert.InDelta(t, expectedM, actual.DistanceM, 0.3)
	}
}

func TestTrackTilesCover300MAroundTrack(t *testing.T) {
	random := roadtest.NewRandom(1)
	ride := track.New(roadtest.GeneratePath(random, roadtest.LoadBundledGraph(t), roadtest.BundledBound, 30_000).ListPoints())

	ids := slices.Collect(roadgraph.IterateTrackTiles(ride))

	for _, point := range ride.Points {
		sine, cosine := math.Sincos(2 * math.Pi * random.Float64())
		beside := roadtest.MovePoint(point, 300*sine, 300*cosine).ToOrb()
		require.True(t, slices.ContainsFunc(ids, func(id roadgraph.TileID) bool { return id.Bound().Contains(beside) }))
	}
}

func TestTrackTilesSkipJumpsBetweenContinentsAndAcrossAntimeridian(t *testing.T) {
	ride := track.New([]track.Point{{Lat: 42.5, Lon: 1.5}, {Lat: -16.8, Lon: 179.999}, {Lat: -16.8, Lon: -179.999}, {Lat: 90}})

	assert.Less(t, len(slices.Collect(roadgraph.IterateTrackTiles(ride))), 40)
}
