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

// buildCurvedTunnelGraph returns a street with a 2,000 m tunnel that lies up to 600 m north of its chord, and others.
func buildCurvedTunnelGraph(others ...roadgraph.Way) *roadgraph.Graph {
	return roadtest.BuildGraph(append([]roadgraph.Way{
		newWay(street, at(0, -1000), at(0, 0)),
		newWay(tunnel, at(0, 0), at(800, 600), at(1600, 0)),
		newWay(street, at(1600, 0), at(1600, -1000)),
	}, others...)...)
}

// buildSideTunnelGraph returns a 3,000 m street with a tunnel 4 m beside it, from 500 m to endM east.
func buildSideTunnelGraph(endM float64) *roadgraph.Graph {
	return roadtest.BuildGraph(
		newWay(street, at(0, 0), at(500, 0), at(endM, 0), at(3000, 0)),
		newWay(tunnel, at(500, 0), at((500+endM)/2, 4), at(endM, 0)),
	)
}

// recordSouthOfStreet returns a fix every intervalM from startM to endM east, each with an error of 3 m south.
func recordSouthOfStreet(intervalM, startM, endM float64) []track.Point {
	return roadtest.ResamplePoints(intervalM, at(startM, -3), at(endM, -3))
}

func TestPointsInterpolatedBetweenPortalsMatchCurvedTunnel(t *testing.T) {
	result := checkSegments(buildCurvedTunnelGraph(), drawLine(at(0, -1000), at(0, 0), at(1600, 0), at(1600, -1000)))

	assert.Equal(t, []summary{{hazard.Tunnel, 3, 1000, 2000}}, summariseHazards(result))
}

func TestFixesInterpolatedBetweenPortalsMatchCurvedTunnel(t *testing.T) {
	graph := buildCurvedTunnelGraph(newWay(trunk, at(800, -500), at(800, 500)))
	for seed := range seedCount {
		before, after := recordLine(seed, 5, at(0, -1000), at(0, 0)), recordLine(seed, 5, at(1600, -60), at(1600, -1000))

		result := checkSegments(graph, slices.Concat(before, roadtest.ResamplePoints(7, before[len(before)-1], after[0]), after))

		assert.Equal(t, []int64{1, 2, 3}, listWayIDs(result), "seed %d", seed)
	}
}

func TestInterpolatedLineThatEndsNearerToAnotherTunnelMatchesCurvedTunnel(t *testing.T) {
	graph := buildCurvedTunnelGraph(newWay(tunnel, at(1620, -60), at(1900, -60)))

	result := checkSegments(graph, drawLine(at(0, -1000), at(0, 0), at(1600, -60), at(1600, -1000)))

	assert.Equal(t, []int64{1, 2, 3}, listWayIDs(result))
}

func TestStraightStreetBetweenPortalsIsNoTunnel(t *testing.T) {
	graph := buildCurvedTunnelGraph(newWay(street, at(0, 0), at(1600, 0)))

	result := checkSegments(graph, drawLine(at(0, -1000), at(0, 0), at(1600, 0), at(1600, -1000)))

	assert.Equal(t, []int64{1, 4, 3}, listWayIDs(result))
}

func TestRecordingOnUnmappedPathBetweenPortalsIsUnmatched(t *testing.T) {
	for seed := range seedCount {
		result := checkSegments(buildCurvedTunnelGraph(), recordLine(seed, 4, at(0, -1000), at(0, 0), at(1600, 0), at(1600, -1000)))

		assert.Equal(t, []int64{1, 0, 3}, listWayIDs(result), "seed %d", seed)
	}
}

func TestUTurnAtPortalIsNoTunnel(t *testing.T) {
	for seed := range seedCount {
		assert.Empty(t, checkSegments(buildTunnelGraph(), recordLine(seed, 5, at(0, 0), at(1000, 0), at(0, 0))).Hazards, "seed %d", seed)
	}
}

func TestSparseOutAndBackWithFarthestPointInTunnelGivesTwoHazards(t *testing.T) {
	result := checkSegments(buildTunnelGraph(), roadtest.ResamplePoints(310, at(0, 0), at(2300, 0), at(0, 0)))

	assert.Equal(t, []hazard.Type{hazard.Tunnel, hazard.Tunnel}, listHazardTypes(result))
}

func TestSimplifiedOutAndBackWithOnePointBeyondTunnelGivesTwoHazards(t *testing.T) {
	points := slices.Concat(recordSouthOfStreet(60, 0, 960), []track.Point{at(2300, -3)}, recordSouthOfStreet(60, 950, 0))

	assert.Equal(t, []hazard.Type{hazard.Tunnel, hazard.Tunnel}, listHazardTypes(checkSegments(buildTunnelGraph(), points)))
}

func TestSparseTrackWithPointJustInsideTunnelPassesThroughIt(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay(street, at(0, 0), at(460, 0), at(500, 0), at(1000, 0)),
		newWay(street, at(460, 0), at(460, 35)),
		newWay(tunnel, at(460, 35), at(500, 35)),
		newWay(street, at(500, 35), at(500, 0)),
	)

	result := checkSegments(graph, roadtest.ResamplePoints(100, at(0, 0), at(460, 0), at(460, 35), at(500, 35), at(500, 0), at(0, 0)))

	assert.Equal(t, []int64{1, 2, 3, 4, 1}, listWayIDs(result))
}

func TestLostFixesOnClimbRevealTunnelInFastRecording(t *testing.T) {
	fixes := slices.Concat(recordSouthOfStreet(4, 400, 500), recordSouthOfStreet(4, 530, 630), recordSouthOfStreet(12, 642, 3000))

	assert.Equal(t, []int64{1, 2, 1}, listWayIDs(checkSegments(buildSideTunnelGraph(530), fixes)))
}

func TestLongStepsOnDescentAreNoLostFixes(t *testing.T) {
	fixes := slices.Concat(recordSouthOfStreet(40, 15, 975), recordSouthOfStreet(5, 1000, 3000))

	assert.Empty(t, checkSegments(buildSideTunnelGraph(530), fixes).Hazards)
}

func TestOutageAlongBothTunnelAndStreetReportsTunnel(t *testing.T) {
	fixes := slices.Concat(recordSouthOfStreet(7, 0, 400), recordSouthOfStreet(7, 700, 3000))

	assert.Equal(t, []int64{1, 2, 1}, listWayIDs(checkSegments(buildSideTunnelGraph(530), fixes)))
}

func TestShortTunnelOnServiceRoadDoesNotExplainLongOutage(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay(street, at(0, 0), at(200, 0), at(900, 0), at(3000, 0)),
		newWay("highway=service", at(200, 0), at(400, -4), at(540, -40)),
		newWay("highway=service tunnel=yes", at(540, -40), at(560, -40)),
		newWay("highway=service", at(560, -40), at(700, -4), at(900, 0)),
	)
	fixes := slices.Concat(recordSouthOfStreet(7, 0, 400), recordSouthOfStreet(7, 700, 3000))

	assert.Equal(t, []int64{1}, listWayIDs(checkSegments(graph, fixes)))
}

func TestStraightStepAlongCyclewayAvoidsLongerServiceRoadWithTunnel(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay("highway=service", at(0, 0), at(100, 0), at(115, -18)),
		newWay("highway=service tunnel=yes", at(115, -18), at(135, -18)),
		newWay("highway=service", at(135, -18), at(150, 0)),
		newWay("highway=cycleway", at(100, 0), at(150, 0), at(300, 0)),
	)

	result := checkSegments(graph, []track.Point{at(0, 0), at(95, 0), at(200, 0), at(300, 0)})

	assert.Equal(t, []int64{1, 4}, listWayIDs(result))
}

func TestRecordedOutAndBackWithOneFixBeyondTunnelGivesTwoHazards(t *testing.T) {
	fixes := slices.Concat(recordSouthOfStreet(7, 0, 995), []track.Point{at(2205, -3)}, recordSouthOfStreet(7, 990, 0))

	assert.Equal(t, []hazard.Type{hazard.Tunnel, hazard.Tunnel}, listHazardTypes(checkSegments(buildTunnelGraph(), fixes)))
}

func TestOneMissingFixAmongSteadyFixesRevealsShortTunnel(t *testing.T) {
	fixes := slices.Concat(recordSouthOfStreet(8, 3, 499), recordSouthOfStreet(8, 515, 3000))

	assert.Equal(t, []int64{1, 2, 1}, listWayIDs(checkSegments(buildSideTunnelGraph(514), fixes)))
}

func TestDoubleStepAmongIrregularFixesIsNoTunnel(t *testing.T) {
	var fixes []track.Point
	for eastM := 3.0; eastM < 2900; eastM += 40 {
		fixes = append(fixes, at(eastM, -3), at(eastM+8, -3), at(eastM+16, -3), at(eastM+32, -3))
	}

	assert.Empty(t, checkSegments(buildSideTunnelGraph(514), fixes).Hazards)
}
