package osmimport

import (
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"

	"voral/server/internal/roadgraph"
)

func TestClippedWayKeepsLongestRunWithItsJunctionsAndFords(t *testing.T) {
	table := newNodeTable([]osm.NodeID{1, 2, 3, 4, 5, 4})
	for _, node := range []*osm.Node{{ID: 1, Lat: 1}, {ID: 3, Lat: 3}, {ID: 4, Lat: 4}, {ID: 5, Lat: 5, Tags: osm.Tags{{Key: "ford", Value: "yes"}}}} {
		table.recordNode(node)
	}

	actual := table.resolveWay(&osm.Way{
		ID:    7,
		Nodes: osm.WayNodes{{ID: 1}, {ID: 2}, {ID: 3}, {ID: 4}, {ID: 5}},
		Tags:  osm.Tags{{Key: "highway", Value: "track"}, {Key: "note", Value: "unused"}},
	})

	assert.Equal(t, roadgraph.Way{
		ID:              7,
		Tags:            roadgraph.Tags{"highway": "track"},
		Vertices:        []roadgraph.Vertex{{LatE7: 3e7}, {LatE7: 4e7}, {LatE7: 5e7}},
		JunctionIndexes: []int32{1},
		FordIndexes:     []int32{2},
	}, actual)
}
