package roadcheck

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

const rideLengthM = 12_000

// measureWayAccuracy returns the lesser of recall and precision by length.
func measureWayAccuracy(path roadgraph.Path, result Result) float64 {
	isRidden, matchedWayIDs := map[int64]bool{}, listWayIDs(result)
	var recalledM, correctM, totalM float64
	for _, span := range path {
		isRidden[span.Edge.Road.WayID] = true
		if slices.Contains(matchedWayIDs, span.Edge.Road.WayID) {
			recalledM += span.LengthM()
		}
	}
	for _, segment := range result.Segments {
		if totalM += segment.LengthM; isRidden[segment.OSMWayID] {
			correctM += segment.LengthM
		}
	}
	return min(recalledM/path.LengthM(), correctM/totalM)
}

func TestMeanWayAccuracyOnGeneratedRides(t *testing.T) {
	graph, random := roadtest.LoadBundledGraph(t), roadtest.NewRandom(1)
	receiver := roadtest.Receiver{IntervalM: 7, NoiseM: 6, CorrelationM: 100}
	var clean, noisy, sparse float64
	for range seedCount {
		path := roadtest.GeneratePath(random, graph, roadtest.BundledBound, rideLengthM)
		clean += measureWayAccuracy(path, checkSegments(graph, path.ListPoints()))
		noisy += measureWayAccuracy(path, checkSegments(graph, receiver.RecordPath(random, path)))
		sparse += measureWayAccuracy(path, checkSegments(graph, roadtest.ResamplePoints(100, path.ListPoints()...)))
	}

	assert.GreaterOrEqual(t, clean/float64(seedCount), 0.999, "clean")
	assert.GreaterOrEqual(t, noisy/float64(seedCount), 0.99, "noisy")
	assert.GreaterOrEqual(t, sparse/float64(seedCount), 0.997, "sparse")
}

func countTunnels(result Result) int {
	return len(slices.DeleteFunc(listHazardTypes(result), func(found hazard.Type) bool { return found != hazard.Tunnel }))
}

func TestSparseAndNoisyTracksOfGeneratedRideHaveItsTunnels(t *testing.T) {
	graph, receiver := roadtest.LoadBundledGraph(t), roadtest.Receiver{IntervalM: 7, NoiseM: 6, CorrelationM: 100}
	totalCount := 0
	for seed := range seedCount {
		random := roadtest.NewRandom(seed)
		path := roadtest.GeneratePath(random, graph, roadtest.BundledBound, 2*rideLengthM)
		expected := countTunnels(checkSegments(graph, path.ListPoints()))
		totalCount += expected

		assert.Equal(t, expected, countTunnels(checkSegments(graph, roadtest.ResamplePoints(100, path.ListPoints()...))), "sparse, seed %d", seed)
		assert.Equal(t, expected, countTunnels(checkSegments(graph, receiver.RecordPath(random, path))), "noisy, seed %d", seed)
	}
	require.Positive(t, totalCount)
}

func TestTrackWithDenseAndSparsePartsIsFullyChecked(t *testing.T) {
	graph := roadtest.LoadBundledGraph(t)
	for seed := range seedCount {
		points := roadtest.GeneratePath(roadtest.NewRandom(seed), graph, roadtest.BundledBound, rideLengthM).ListPoints()
		dense, sparse := points[:len(points)/2], roadtest.ResamplePoints(150, points[len(points)/2:]...)

		assert.NotContains(t, listWayIDs(checkSegments(graph, slices.Concat(dense, sparse))), int64(0), "seed %d", seed)
	}
}

// cutAtFirstRevisit ends path before it turns back: no track shows which side road a ride visited between two samples.
func cutAtFirstRevisit(path roadgraph.Path) roadgraph.Path {
	isVisited := map[roadgraph.Vertex]bool{}
	for index, span := range path {
		if isVisited[span.Arc().EndVertex()] {
			return path[:index]
		}
		isVisited[span.Arc().EndVertex()] = true
	}
	return path
}

func TestResamplingChangesNoHazard(t *testing.T) {
	graph := roadtest.LoadBundledGraph(t)
	for seed := range seedCount {
		random := roadtest.NewRandom(seed)
		points := cutAtFirstRevisit(roadtest.GeneratePath(random, graph, roadtest.BundledBound, rideLengthM)).ListPoints()
		expected := checkSegments(graph, points).Hazards
		for _, intervalM := range []float64{2 + 8*random.Float64(), 10 + 40*random.Float64(), 50 + 50*random.Float64()} {
			actual := checkSegments(graph, roadtest.ResamplePoints(intervalM, points...)).Hazards

			require.Len(t, actual, len(expected), "seed %d, interval %.0f m", seed, intervalM)
			for index, found := range actual {
				assert.Equal(t, expected[index].Type, found.Type, "seed %d", seed)
				assert.Equal(t, expected[index].Severity, found.Severity, "seed %d", seed)
				assert.InDelta(t, expected[index].LengthM, found.LengthM, max(intervalM/2, 5), "seed %d, interval %.0f m", seed, intervalM)
				assert.InDeltaSlice(t, []float64{expected[index].Lat, expected[index].Lon}, []float64{found.Lat, found.Lon}, 0.0003, "seed %d", seed)
			}
		}
	}
}

// damagePoints cuts points into segments, and drops, repeats and displaces some of them.
func damagePoints(seed uint64, points []track.Point) [][]track.Point {
	random, segments := roadtest.NewRandom(seed), [][]track.Point{nil}
	for index := 0; index < len(points); index++ {
		segment := &segments[len(segments)-1]
		*segment = append(*segment, points[index])
		switch random.IntN(10 + int(seed)) {
		case 0:
			segments = append(segments, nil)
		case 1:
			index += random.IntN(60)
		case 2:
			index--
		case 3:
			*segment = append(*segment, roadtest.MovePoint(points[index], 60*random.NormFloat64(), 60*random.NormFloat64()))
		case 4:
			*segment = append(*segment, track.Point{Lat: 180*random.Float64() - 90, Lon: 360*random.Float64() - 180})
		}
	}
	return segments
}

func TestSegmentsCoverDamagedTrackInOrder(t *testing.T) {
	graph := roadtest.LoadBundledGraph(t)
	for seed := range seedCount {
		path := roadtest.GeneratePath(roadtest.NewRandom(seed), graph, roadtest.BundledBound, rideLengthM)
		ride := track.New(damagePoints(seed, path.ListPoints())...)

		result := CheckTrack(graph, ride, true)

		var endDistanceM float64
		for _, segment := range result.Segments {
			require.Equal(t, endDistanceM, segment.StartDistanceM, "seed %d", seed)
			require.GreaterOrEqual(t, segment.EndDistanceM, segment.StartDistanceM, "seed %d", seed)
			endDistanceM = segment.EndDistanceM
		}
		require.Equal(t, ride.LengthM(), endDistanceM, "seed %d", seed)
		_, err := json.Marshal([]any{result.Segments, result.Hazards, result.Notices, result.Coverage})
		require.NoError(t, err, "seed %d gives a number that is not finite", seed)
	}
}
