// Package roadtest builds road networks and tracks for tests.
package roadtest

import (
	"context"
	"iter"
	"math"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"voral/server/internal/osmimport"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// The origin of At lies outside the bundled extract.
const (
	originLat = 41.5
	originLon = 1.5
)

// At returns the point eastM and northM from a fixed origin.
func At(eastM, northM float64) track.Point {
	return MovePoint(track.Point{Lat: originLat, Lon: originLon}, eastM, northM)
}

// MovePoint returns point displaced by eastM and northM.
func MovePoint(point track.Point, eastM, northM float64) track.Point {
	point.Lon += eastM / track.MetresPerDegree / math.Cos(point.Lat*math.Pi/180)
	point.Lat += northM / track.MetresPerDegree
	return point
}

// ParseTags reads space-separated pairs, such as "highway=primary tunnel=yes".
func ParseTags(pairs string) roadgraph.Tags {
	tags := roadgraph.Tags{}
	for pair := range strings.FieldsSeq(pairs) {
		key, value, _ := strings.Cut(pair, "=")
		tags[key] = value
	}
	return tags
}

// NewWay returns a way through points, with tags in the format of ParseTags.
func NewWay(tags string, points ...track.Point) roadgraph.Way {
	way := roadgraph.Way{Tags: ParseTags(tags)}
	for _, point := range points {
		way.Vertices = append(way.Vertices, roadgraph.NewVertex(point.Lat, point.Lon))
	}
	return way
}

// ConnectWays makes a junction of every point that ways share. A way without an ID gets its position in ways, from 1.
func ConnectWays(ways ...roadgraph.Way) []roadgraph.Way {
	useCountByVertex := map[roadgraph.Vertex]int{}
	for _, way := range ways {
		for _, vertex := range way.Vertices {
			useCountByVertex[vertex]++
		}
	}
	var connected []roadgraph.Way
	for wayIndex, way := range ways {
		if way.ID == 0 {
			way.ID = int64(wayIndex + 1)
		}
		for index, vertex := range way.Vertices {
			if useCountByVertex[vertex] > 1 {
				way.JunctionIndexes = append(way.JunctionIndexes, int32(index))
			}
		}
		connected = append(connected, way)
	}
	return connected
}

// BuildGraph returns the network of ways, joined by ConnectWays.
func BuildGraph(ways ...roadgraph.Way) *roadgraph.Graph {
	var builder roadgraph.Builder
	for _, way := range ConnectWays(ways...) {
		builder.AddWay(way)
	}
	return roadgraph.NewGraph(builder.BuildTiles())
}

// IterateWays yields ways, joined by ConnectWays, in the form that roadstore's ReplaceRegion takes.
func IterateWays(ways ...roadgraph.Way) iter.Seq2[roadgraph.Way, error] {
	return func(yield func(roadgraph.Way, error) bool) {
		for _, way := range ConnectWays(ways...) {
			if !yield(way, nil) {
				return
			}
		}
	}
}

// GetBundledExtractPath returns the absolute path of the bundled extract of Andorra.
func GetBundledExtractPath() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "data", "andorra.osm.pbf")
}

var readBundledGraph = sync.OnceValues(func() (*roadgraph.Graph, error) {
	return osmimport.ReadGraph(context.Background(), GetBundledExtractPath())
})

// LoadBundledGraph returns the roads of the bundled extract, which it reads once per process.
func LoadBundledGraph(t testing.TB) *roadgraph.Graph {
	t.Helper()
	graph, err := readBundledGraph()
	require.NoError(t, err)
	return graph
}
