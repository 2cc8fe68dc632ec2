package incident

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"

	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func buildLocation(roadRef string, points ...track.Point) Location {
	return Location{RoadRef: roadRef, Points: orb.MultiPoint(track.ToLineString(points))}
}

func TestPathFollowsNumberedRoadAndNotShortcut(t *testing.T) {
	graph := roadtest.BuildGraph(
		roadtest.NewWay("highway=secondary ref=N-1", at(0, 0), at(0, 500), at(1000, 500), at(1000, 0)),
		roadtest.NewWay("highway=residential", at(0, 0), at(1000, 0)),
	)

	actual := resolveOnGraph(graph, buildLocation("N-1", at(0, 0), at(1000, 0)))

	assert.Equal(t, []int64{1}, actual.OSMWayIDs)
	assert.InDelta(t, 2000, geo.Length(actual.Path), 10)
}

func TestPathCrossesUnnumberedStreet(t *testing.T) {
	graph := roadtest.BuildGraph(
		roadtest.NewWay("highway=secondary ref=N-1", at(0, 0), at(400, 0)),
		roadtest.NewWay("highway=secondary", at(400, 0), at(600, 0)),
		roadtest.NewWay("highway=secondary ref=N-1", at(600, 0), at(1000, 0)),
	)

	actual := resolveOnGraph(graph, buildLocation("N-1", at(100, 60), at(900, 0)))

	assert.Equal(t, []int64{1, 2, 3}, actual.OSMWayIDs)
}

func TestPathStaysOnOneCarriageway(t *testing.T) {
	graph := roadtest.BuildGraph(
		roadtest.NewWay("highway=trunk ref=N-1 oneway=yes", at(0, 0), at(2000, 0)),
		roadtest.NewWay("highway=trunk ref=N-1 oneway=yes", at(2000, 0), at(2000, 20), at(0, 20)),
	)

	actual := resolveOnGraph(graph, buildLocation("N-1", at(100, 8), at(1100, 12)))

	assert.InDelta(t, 1000, geo.Length(actual.Path), 10)
}

func TestPathFollowsNearestRoadWhenNumbersDiffer(t *testing.T) {
	graph := roadtest.BuildGraph(roadtest.NewWay("highway=secondary ref=N-1", at(0, 0), at(1000, 0)))

	actual := resolveOnGraph(graph, buildLocation("N-1a", at(100, 5), at(900, 5)))

	assert.InDelta(t, 800, geo.Length(actual.Path), 10)
}

func TestSideRoadIncidentAffectsSlipRoadOnly(t *testing.T) {
	graph := roadtest.BuildGraph(
		roadtest.NewWay("highway=trunk ref=N-1 oneway=yes", at(0, 0), at(500, 0), at(1000, 0)),
		roadtest.NewWay("highway=trunk_link oneway=yes", at(500, 0), at(700, -100)),
	)
	location := buildLocation("N-1", at(500, 0))
	location.IsOnSideRoad = true

	assert.Equal(t, []int64{2}, resolveOnGraph(graph, location).OSMWayIDs)
}
