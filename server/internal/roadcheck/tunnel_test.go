package roadcheck

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// buildTunnelGraph returns a street with a tunnel from 1,000 to 2,200 m east, and others.
func buildTunnelGraph(others ...roadgraph.Way) *roadgraph.Graph {
	return roadtest.BuildGraph(append([]roadgraph.Way{
		newWay(street, at(0, 0), at(900, 0), at(1000, 0)),
		newWay(tunnel, at(1000, 0), at(2200, 0)),
		newWay(street, at(2200, 0), at(2300, 0), at(3000, 0)),
	}, others...)...)
}

func TestTunnelSeverity(t *testing.T) {
	for name, testCase := range map[string]struct {
		tunnel   section
		expected hazard.Severity
	}{
		"up to 500 m is 1":       {section{tunnel, 490}, 1},
		"over 500 m is 2":        {section{tunnel, 510}, 2},
		"over 1,000 m is 3":      {section{tunnel, 1010}, 3},
		"unlit up to 100 m is 1": {section{tunnel + " lit=no", 90}, 1},
		"unlit over 100 m is 2":  {section{tunnel + " lit=no", 110}, 2},
		"a bicycle ban is 3":     {section{tunnel + " bicycle=no", 30}, 3},
		"a gallery counts":       {section{street + " tunnel=avalanche_protector", 600}, 2},
	} {
		t.Run(name, func(t *testing.T) {
			expected := []summary{{hazard.Tunnel, testCase.expected, 500, testCase.tunnel.lengthM}}
			assert.Equal(t, expected, summariseHazards(checkSections(testCase.tunnel)))
		})
	}
}

func TestBuildingPassageIsNoTunnel(t *testing.T) {
	assert.Empty(t, checkSections(section{street + " tunnel=building_passage", 80}).Hazards)
}

func TestTunnelsMergeOnlyAcrossGapsUnder300M(t *testing.T) {
	result := checkSections(section{tunnel, 100}, section{street, 290}, section{tunnel, 50}, section{street, 310}, section{tunnel, 100})

	assert.Equal(t, []summary{{hazard.Tunnel, 1, 500, 440}, {hazard.Tunnel, 1, 1250, 100}}, summariseHazards(result))
}

func TestTunnelStartsAtPortalAndNotAtNearestTrackPoint(t *testing.T) {
	result := checkSegments(buildTunnelGraph(), roadtest.ResamplePoints(370, at(0, 0), at(3000, 0)))

	require.Len(t, result.Hazards, 1)
	assert.Less(t, track.MeasureDistanceM(at(1000, 0), track.Point{Lat: result.Hazards[0].Lat, Lon: result.Hazards[0].Lon}), 0.1)
}

func TestStreetAboveTunnelIsNoTunnel(t *testing.T) {
	above := []track.Point{at(1100, -500), at(1100, 0), at(2100, 0), at(2100, 500)}
	graph := buildTunnelGraph(newWay(street, above...))
	for seed := range seedCount {
		assert.Empty(t, checkSegments(graph, recordLine(seed, 5, above...)).Hazards, "seed %d", seed)
	}
}

func TestRecordingWithFixesAlongBypassIsNoTunnel(t *testing.T) {
	bypass := []track.Point{at(900, 0), at(1000, 4), at(2200, 4), at(2300, 0)}
	graph := buildTunnelGraph(newWay(street, bypass...))
	for seed := range seedCount {
		fixes := recordLine(seed, 5, slices.Concat([]track.Point{at(0, 0)}, bypass, []track.Point{at(3000, 0)})...)

		assert.Empty(t, checkSegments(graph, fixes).Hazards, "seed %d", seed)
	}
}

func TestUnmappedPathAboveTunnelIsNoTunnel(t *testing.T) {
	result := checkSegments(buildTunnelGraph(), drawLine(at(1100, -500), at(1100, 0), at(2100, 0), at(2100, 500)))

	assert.Empty(t, result.Hazards)
}

func TestLeavingNetworkAtPortalIsNoTunnel(t *testing.T) {
	assert.Empty(t, checkSegments(buildTunnelGraph(), drawLine(at(0, 0), at(990, 0), at(1500, 180), at(1500, 900))).Hazards)
}

func TestUTurnBeforeTunnelIsNoTunnel(t *testing.T) {
	for seed := range seedCount {
		result := checkSegments(buildTunnelGraph(), recordLine(seed, 4, at(0, 0), at(900, 0), at(0, 0)))

		assert.Empty(t, result.Hazards, "seed %d", seed)
		assert.InDelta(t, 1800, result.Coverage.CheckedDistanceM, 40, "seed %d", seed)
	}
}

func TestOutAndBackThroughTunnelGivesTwoHazards(t *testing.T) {
	result := checkSegments(buildTunnelGraph(), drawLine(at(0, 0), at(2300, 0), at(0, 0)))

	assert.Equal(t, []summary{{hazard.Tunnel, 3, 1000, 1200}, {hazard.Tunnel, 3, 2400, 1200}}, summariseHazards(result))
}

func TestLostFixesChooseTunnelOverBypass(t *testing.T) {
	graph := buildTunnelGraph(newWay(street, at(1000, 0), at(1600, 40), at(2200, 0)))
	for seed := range seedCount {
		result := checkSegments(graph, slices.Concat(recordLine(seed, 6, at(0, 0), at(990, 0)), recordLine(seed, 6, at(2300, 0), at(3000, 0))))

		assert.Equal(t, []int64{1, 2, 3}, listWayIDs(result), "seed %d", seed)
	}
}

func TestLostFixesSpanHorseshoeTunnel(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay(street, at(0, 0), at(1000, 0)),
		newWay(tunnel, at(1000, 0), at(1150, 0), at(1150, 70), at(1000, 70)),
		newWay(street, at(1000, 70), at(0, 70)),
	)
	for seed := range seedCount {
		result := checkSegments(graph, slices.Concat(recordLine(seed, 5, at(0, 0), at(1000, 0)), recordLine(seed, 5, at(1000, 70), at(0, 70))))

		assert.Equal(t, []int64{1, 2, 3}, listWayIDs(result), "seed %d", seed)
	}
}

func TestLineDrawnBesideTunnelRidesIt(t *testing.T) {
	graph := buildTunnelGraph(newWay(dirt, at(1400, 400), at(1400, 130), at(1700, 130), at(1700, 400)))

	result := checkSegments(graph, drawLine(at(0, 0), at(1000, 0), at(1300, 130), at(1900, 130), at(2200, 0), at(3000, 0)))

	assert.Equal(t, []int64{1, 2, 3}, listWayIDs(result))
}

func TestSegmentGapBetweenPortalsHoldsTunnel(t *testing.T) {
	result := checkSegments(buildTunnelGraph(), drawLine(at(0, 0), at(990, 0)), drawLine(at(2260, 0), at(3000, 0)))

	assert.Equal(t, []summary{{hazard.Tunnel, 3, 990, 1200}}, summariseHazards(result))
}

func TestSegmentGapThatEndsFarFromPortalHoldsNoTunnel(t *testing.T) {
	result := checkSegments(buildTunnelGraph(), drawLine(at(0, 0), at(990, 0)), drawLine(at(2600, 0), at(3000, 0)))

	assert.Empty(t, result.Hazards)
}

func TestRecordingThatEndsAtPortalIsNoTunnel(t *testing.T) {
	for seed := range seedCount {
		assert.Empty(t, checkSegments(buildTunnelGraph(), recordLine(seed, 5, at(0, 0), at(1000, 0))).Hazards, "seed %d", seed)
	}
}

func TestFewLostFixesRevealShortTunnelBesideStreet(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay(street, at(0, 0), at(500, 0), at(540, 0), at(1000, 0)),
		newWay(tunnel, at(500, 0), at(520, 4), at(540, 0)),
	)
	for seed := range seedCount {
		fixes := slices.Delete(recordLine(seed, 4, at(0, 0), at(1000, 0)), 71, 79)

		assert.Equal(t, []hazard.Type{hazard.Tunnel}, listHazardTypes(checkSegments(graph, fixes)), "seed %d", seed)
	}
}
