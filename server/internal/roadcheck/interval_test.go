package roadcheck

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// listWindingPoints returns a line of 2,000 m that ends at the origin, with a corner at 50 m and then every 100 m.
func listWindingPoints() []track.Point {
	points := []track.Point{at(-1000, -1000)}
	for offsetM := -1000.0; offsetM < 0; offsetM += 100 {
		points = append(points, at(offsetM+50, offsetM), at(offsetM+50, offsetM+100))
	}
	return append(points, at(0, 0))
}

// buildWindingGraph returns the winding line as way 1, and others.
func buildWindingGraph(others ...roadgraph.Way) *roadgraph.Graph {
	return roadtest.BuildGraph(append([]roadgraph.Way{newWay(street, listWindingPoints()...)}, others...)...)
}

// buildSideRoadGraph adds a 1,000 m street, and a 70 m tunnel that leaves it at 10 m and rejoins it at 50 m.
func buildSideRoadGraph() *roadgraph.Graph {
	return buildWindingGraph(
		newWay(street, at(0, 0), at(10, 0), at(50, 0), at(1000, 0)),
		newWay("highway=service tunnel=yes", at(10, 0), at(10, 15), at(50, 15), at(50, 0)),
	)
}

// resampleWindingRide returns a point every 100 m along the winding line and then through points.
func resampleWindingRide(points ...track.Point) []track.Point {
	return roadtest.ResamplePoints(100, append(listWindingPoints(), points...)...)
}

func TestEvenSpacingRevealsSideRoadBetweenTwoPoints(t *testing.T) {
	points := resampleWindingRide(at(10, 0), at(10, 15), at(50, 15), at(50, 0), at(1000, 0))

	assert.Equal(t, []int64{1, 2, 3, 2}, listWayIDs(checkSegments(buildSideRoadGraph(), points)))
}

func TestEvenlySpacedTrackPastSideRoadStaysOnStreet(t *testing.T) {
	assert.Equal(t, []int64{1, 2}, listWayIDs(checkSegments(buildSideRoadGraph(), resampleWindingRide(at(1000, 0)))))
}

func TestShortLastStepRevealsNoSideRoad(t *testing.T) {
	assert.Equal(t, []int64{1, 2}, listWayIDs(checkSegments(buildSideRoadGraph(), resampleWindingRide(at(70, 0)))))
}

func TestShortStepOfTrackThatCutsNoBendRevealsNoSideRoad(t *testing.T) {
	points := append(listWindingPoints(), roadtest.ResamplePoints(100, at(70, 0), at(1000, 0))...)

	assert.Equal(t, []int64{1, 2}, listWayIDs(checkSegments(buildSideRoadGraph(), points)))
}

func TestEvenSpacingLocatesTurnBetweenTwoPoints(t *testing.T) {
	graph := buildWindingGraph(newWay(street, at(0, 0), at(105, 0)), newWay(trunk, at(105, 0), at(1000, 0)))

	result := checkSegments(graph, resampleWindingRide(at(135, 0), at(-50, 0), at(-50, -100)))

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 1520, 60}}, summariseHazards(result))
}

func TestShortStepAtTurnBeforePortalIsNoTunnel(t *testing.T) {
	graph := buildWindingGraph(newWay(street, at(0, 0), at(140, 0)), newWay(tunnel, at(140, 0), at(1000, 0)))
	outward, back := resampleWindingRide(at(130, 0)), roadtest.ResamplePoints(100, at(130, 0), at(-50, 0), at(-50, -100))

	assert.Empty(t, checkSegments(graph, slices.Concat(outward, back[1:])).Hazards)
}

func TestShortStepWithoutTurnAddsNoOutAndBack(t *testing.T) {
	graph := buildWindingGraph(newWay(street, at(0, 0), at(10, 0), at(1000, 0)), newWay(street, at(10, 0), at(10, 500)))
	points := append(resampleWindingRide(at(30, 0)), roadtest.ResamplePoints(100, at(130, 0), at(1000, 0))...)

	assert.Equal(t, []int64{1, 2}, listWayIDs(checkSegments(graph, points)))
}
