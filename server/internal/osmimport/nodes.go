package osmimport

import (
	"slices"

	"github.com/paulmach/osm"

	"voral/server/internal/roadgraph"
)

// nodeTable holds the nodes of roads in slices sorted by ID, which take a third of the memory of a map.
type nodeTable struct {
	ids   []osm.NodeID
	nodes []roadNode
}

type roadNode struct {
	vertex      roadgraph.Vertex
	hasPosition bool
	isJunction  bool
	isFord      bool
}

// newNodeTable takes over references, which lists a node once for each time that a road passes it.
func newNodeTable(references []osm.NodeID) nodeTable {
	slices.Sort(references)
	nodes := make([]roadNode, 0, len(references))
	for index, id := range references {
		if index > 0 && id == references[index-1] {
			nodes[len(nodes)-1].isJunction = true
		} else {
			nodes = append(nodes, roadNode{})
		}
	}
	return nodeTable{ids: slices.Compact(references), nodes: nodes}
}

func (t nodeTable) recordNode(source *osm.Node) {
	if index, isOnRoad := slices.BinarySearch(t.ids, source.ID); isOnRoad {
		node := &t.nodes[index]
		node.vertex, node.hasPosition = roadgraph.NewVertex(source.Lat, source.Lon), true
		node.isFord = roadgraph.IsAffirmative(source.Tags.Find("ford"))
	}
}

func (t nodeTable) resolveWay(source *osm.Way) roadgraph.Way {
	way := roadgraph.Way{ID: int64(source.ID), Tags: roadgraph.Tags{}}
	for _, tag := range source.Tags {
		if roadgraph.IsRelevantKey(tag.Key) {
			way.Tags[tag.Key] = tag.Value
		}
	}
	nodes := t.findLongestRun(source.Nodes)
	way.Vertices = make([]roadgraph.Vertex, len(nodes))
	for index, node := range nodes {
		way.Vertices[index] = node.vertex
		if node.isJunction {
			way.JunctionIndexes = append(way.JunctionIndexes, int32(index))
		}
		if node.isFord {
			way.FordIndexes = append(way.FordIndexes, int32(index))
		}
	}
	return way
}

// findLongestRun returns the longest run of consecutive nodes that have a position. An extract that is clipped at its
// border lacks the others, and joining the rest would invent a road.
func (t nodeTable) findLongestRun(references osm.WayNodes) []roadNode {
	var longest []roadNode
	run := make([]roadNode, 0, len(references))
	for _, reference := range references {
		index, isKnown := slices.BinarySearch(t.ids, reference.ID)
		if !isKnown || !t.nodes[index].hasPosition {
			run = run[len(run):]
		} else if run = append(run, t.nodes[index]); len(run) > len(longest) {
			longest = run
		}
	}
	return longest
}
