package roadcheck

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func TestSegmentHasAttributesInDirectionOfTravel(t *testing.T) {
	graph, end := buildRoad(section{"highway=tertiary surface=sett ref=CS-210 bridge=yes maxspeed=60 maxspeed:backward=40", 600})

	segments := checkSegments(graph, drawLine(end, at(0, 0))).Segments

	require.Len(t, segments, 1)
	segments[0].Extent = hazard.Extent{}
	expected := hazard.RoadSegment{OSMWayID: 1, RoadType: "secondary", Surface: "cobbles", IsBridge: true, MaxSpeedKmh: 40, RoadRef: "CS-210"}
	assert.Equal(t, expected, segments[0])
}

func TestCheckedDistanceIsLengthOfRoadAndNotOfSparseTrack(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(street, at(0, 0), at(300, 0), at(300, 400)))

	assert.InDelta(t, 700, checkSegments(graph, []track.Point{at(0, 0), at(300, 400)}).Coverage.CheckedDistanceM, 1)
}

func TestTrackBeyondLastRoadIsUnchecked(t *testing.T) {
	graph, _ := buildRoad(section{street, 3020})

	assert.Equal(t, 75, checkSegments(graph, drawLine(at(0, 0), at(4000, 0))).Coverage.CheckedPercent())
}

func TestTrackThatStaysWithin100MIsTooShort(t *testing.T) {
	graph, _ := buildRoad(section{street, 1000})

	assert.True(t, checkSegments(graph, drawLine(at(0, 0), at(90, 0), at(0, 0), at(90, 0))).Coverage.IsTooShort)
}

func TestWideSegmentGapHoldsNoHazard(t *testing.T) {
	graph, end := buildRoad(section{trunk, 30_000})

	result := checkSegments(graph, drawLine(at(0, 0), at(5000, 0)), drawLine(at(25_000, 0), end))

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 0, 5000}, {hazard.DangerousRoad, 1, 5000, 5000}}, summariseHazards(result))
}

func TestPauseInRecordingNeitherSplitsNorLengthensHazard(t *testing.T) {
	graph, end := buildRoad(section{trunk, 2000})

	result := checkSegments(graph, drawLine(at(0, 0), at(1000, 0)), drawLine(at(1060, 0), end))

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 0, 1940}}, summariseHazards(result))
}
