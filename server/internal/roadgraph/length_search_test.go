package roadgraph_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// listGridPaths returns the paths of lengthM from 105 m to 115 m east on one street of a grid with 20 m blocks.
func listGridPaths(t *testing.T, lengthM float64) []roadgraph.Path {
	t.Helper()
	var ways []roadgraph.Way
	for lineM := 0.0; lineM <= 200; lineM += 20 {
		var eastward, northward []track.Point
		for offsetM := 0.0; offsetM <= 200; offsetM += 20 {
			eastward, northward = append(eastward, at(offsetM, lineM)), append(northward, at(lineM, offsetM))
		}
		ways = append(ways, newWay(street, eastward...), newWay(street, northward...))
	}
	graph := roadtest.BuildGraph(ways...)
	from, to := locatePoint(t, graph, at(105, 100)), locatePoint(t, graph, at(115, 100))
	var paths []roadgraph.Path
	roadgraph.NewLengthSearch(graph).VisitPaths(from, to, lengthM, 0.5, func(path roadgraph.Path) {
		paths = append(paths, path)
	})
	return paths
}

func TestLengthSearchFindsNoPathShorterThanTheDirectOne(t *testing.T) {
	assert.Empty(t, listGridPaths(t, 8))
}

func TestLengthSearchTurnsBackBeyondEitherEnd(t *testing.T) {
	var turnsEastM []float64
	for _, path := range listGridPaths(t, 16) {
		for index, span := range path[1:] {
			if span.Arc() == path[index].Arc().Reverse() {
				turnsEastM = append(turnsEastM, roadgraph.MeasureDisplacement(at(0, 100), span.InterpolateLocation(0).ToPoint()).EastM)
			}
		}
	}

	assert.InDeltaSlice(t, []float64{118, 102}, turnsEastM, 0.1)
}

func TestLengthSearchReturnsConnectedPathsOfTheLength(t *testing.T) {
	random := roadtest.NewRandom(1)
	for range 10 {
		lengthM := 11 + 150*random.Float64()
		paths := listGridPaths(t, lengthM)

		require.NotEmpty(t, paths)
		for _, path := range paths {
			line := track.New(append(append([]track.Point{at(105, 100)}, path.ListPoints()...), at(115, 100)))
			require.InDelta(t, lengthM, line.LengthM(), 0.6)
		}
	}
}

func TestLengthSearchStopsAtItsLimitInGrid(t *testing.T) {
	assert.LessOrEqual(t, len(listGridPaths(t, 1000)), 4000)
}
