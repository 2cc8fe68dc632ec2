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

// seedCount is the number of recordings in a test with noise.
const seedCount uint64 = 30

func buildTrunkWithCycleway(separationM float64) *roadgraph.Graph {
	return roadtest.BuildGraph(
		newWay(trunk, at(0, 0), at(1000, 0), at(2000, 0)),
		newWay("highway=cycleway", at(0, separationM), at(1000, separationM), at(2000, separationM)),
		newWay(street, at(1000, 0), at(1000, separationM), at(1000, 300)),
	)
}

func TestRecordingOnCyclewayBesideTrunkRoadHasNoHazard(t *testing.T) {
	graph := buildTrunkWithCycleway(12)
	for seed := range seedCount {
		assert.Empty(t, checkSegments(graph, recordLine(seed, 4, at(0, 12), at(2000, 12))).Hazards, "seed %d", seed)
	}
}

func TestRecordingOnTrunkRoadBesideCyclewayHasOneHazard(t *testing.T) {
	graph := buildTrunkWithCycleway(12)
	for seed := range seedCount {
		result := checkSegments(graph, recordLine(seed, 4, at(0, 0), at(2000, 0)))

		assert.Equal(t, []hazard.Type{hazard.DangerousRoad}, listHazardTypes(result), "seed %d", seed)
	}
}

func TestUncorrelatedNoiseOnCyclewayBesideTrunkRoadHasNoHazard(t *testing.T) {
	graph, receiver := buildTrunkWithCycleway(12), roadtest.Receiver{IntervalM: 5, NoiseM: 4, CorrelationM: 0.1}
	for seed := range seedCount {
		result := checkSegments(graph, receiver.RecordLine(roadtest.NewRandom(seed), at(0, 12), at(2000, 12)))

		assert.Equal(t, []int64{2}, listWayIDs(result), "seed %d", seed)
	}
}

func TestTrackMidwayBetweenRoadAndPathReportsRoad(t *testing.T) {
	result := checkSegments(buildTrunkWithCycleway(6), drawLine(at(0, 3), at(2000, 3)))

	assert.Equal(t, []int64{1}, listWayIDs(result))
}

func TestSparseTrackFollowsHairpinsAndNotTheDirtShortcut(t *testing.T) {
	bends := []track.Point{at(0, 0), at(230, 0), at(230, 20), at(0, 20), at(0, 40), at(230, 40)}
	graph := roadtest.BuildGraph(
		newWay(street, bends[0], at(200, 0), bends[1]),
		newWay(street, bends[1], bends[2], at(200, 20), bends[3]),
		newWay(street, bends[3], bends[4], at(200, 40), bends[5]),
		newWay(dirt, at(200, 0), at(200, 20), at(200, 40)),
	)
	for seed := range seedCount {
		bends[0] = at(float64(seed), 0)
		fixes := roadtest.Receiver{IntervalM: 50, NoiseM: 2, CorrelationM: 70}.RecordLine(roadtest.NewRandom(seed), bends...)

		assert.Equal(t, []int64{1, 2, 3}, listWayIDs(checkSegments(graph, fixes)), "seed %d", seed)
	}
}

func TestSparseTrackStaysOnRoadAroundUnsampledHairpin(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay(street, at(0, 0), at(200, 0), at(215, 0), at(215, 20), at(200, 20), at(0, 20)),
		newWay(dirt, at(200, 0), at(200, 20)),
	)

	result := checkSegments(graph, roadtest.ResamplePoints(50, at(0, 0), at(215, 0), at(215, 20), at(0, 20)))

	assert.Equal(t, []int64{1}, listWayIDs(result))
}

func TestBridgeOverMotorwayIsNoDangerousRoad(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay("highway=residential bridge=yes", at(0, 0), at(1000, 0)),
		newWay("highway=motorway", at(0, -100), at(1000, 100)),
	)
	for seed := range seedCount {
		assert.Empty(t, checkSegments(graph, recordLine(seed, 6, at(0, 0), at(1000, 0))).Hazards, "seed %d", seed)
	}
}

func TestRideAgainstOneWayStaysOnItsRoad(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay("highway=primary oneway=yes", at(1000, 0), at(0, 0)),
		newWay(street, at(0, 0), at(0, 30), at(1000, 30), at(1000, 0)),
	)
	for seed := range seedCount {
		assert.Equal(t, []int64{1}, listWayIDs(checkSegments(graph, recordLine(seed, 4, at(50, 0), at(950, 0)))), "seed %d", seed)
	}
}

func TestSparseTrackAgainstOneWayStaysOnItsCarriageway(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay("highway=primary oneway=yes", at(3000, 0), at(0, 0)),
		newWay("highway=primary oneway=yes", at(0, 15), at(3000, 15)),
	)

	result := checkSegments(graph, roadtest.ResamplePoints(300, at(0, 0), at(3000, 0)))

	assert.Equal(t, []int64{1}, listWayIDs(result))
}

func TestStopAtJunctionAddsNoRoadLength(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(street, at(0, 0), at(500, 0), at(1000, 0)), newWay(trunk, at(500, -500), at(500, 0), at(500, 500)))
	for seed := range seedCount {
		random, stop := roadtest.NewRandom(seed), make([]track.Point, 300)
		for index := range stop {
			stop[index] = at(495+6*random.NormFloat64(), 6*random.NormFloat64())
		}

		result := checkSegments(graph, slices.Concat(recordLine(seed, 5, at(0, 0), at(495, 0)), stop, recordLine(seed, 5, at(495, 0), at(1000, 0))))

		assert.Equal(t, []int64{1}, listWayIDs(result), "seed %d", seed)
	}
}

func TestStrayFixLeavesNoUncheckedStretch(t *testing.T) {
	graph, end := buildRoad(section{street, 1000})
	fixes := recordLine(1, 4, at(0, 0), end)
	fixes[70] = at(500, 300)

	assert.Equal(t, []int64{1}, listWayIDs(checkSegments(graph, fixes)))
}

func TestShortOutAndBackOfPlannedTrackIsKept(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(street, at(0, 0), at(500, 0), at(1000, 0)), newWay(trunk, at(500, 0), at(500, 500)))

	result := checkSegments(graph, roadtest.ResamplePoints(5, at(0, 0), at(500, 0), at(500, 30), at(500, 0), at(1000, 0)))

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 500, 60}}, summariseHazards(result))
}

func TestExcursionOffTheNetworkIsUnmatched(t *testing.T) {
	graph, end := buildRoad(section{street, 1000}, section{trunk, 800}, section{street, 1200})
	for seed := range seedCount {
		result := checkSegments(graph, recordLine(seed, 4, at(0, 0), at(900, 0), at(900, 80), at(1900, 80), at(1900, 0), end))

		assert.Equal(t, []int64{1, 0, 3}, listWayIDs(result), "seed %d", seed)
	}
}

func TestCrossingRoadWhileOffTheNetworkIsNoHazard(t *testing.T) {
	graph, _ := buildRoad(section{trunk, 2000})

	assert.Empty(t, checkSegments(graph, drawLine(at(200, -400), at(1800, 400))).Hazards)
}

func TestStraightLineAcrossOpenCountryIsNotForcedOntoRoads(t *testing.T) {
	graph := roadtest.BuildGraph(
		newWay(street, at(0, 0), at(1000, 0)),
		newWay(trunk, at(1000, 0), at(1250, 300), at(1500, 0)),
		newWay(street, at(1500, 0), at(2500, 0)),
	)

	result := checkSegments(graph, slices.Concat(drawLine(at(0, 0), at(1000, 0)), drawLine(at(1500, 0), at(2500, 0))))

	assert.Equal(t, []int64{1, 0, 3}, listWayIDs(result))
}

func TestStepOver1KmAlongStraightRoadIsChecked(t *testing.T) {
	graph, end := buildRoad(section{trunk, 3000})

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 0, 3000}}, summariseHazards(checkSegments(graph, []track.Point{at(0, 0), end})))
}

func TestStepOver1KmAcrossBendIsUnchecked(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(trunk, at(0, 0), at(600, 200), at(1200, 0)))

	assert.Equal(t, []int64{0}, listWayIDs(checkSegments(graph, []track.Point{at(0, 0), at(1200, 0)})))
}

func TestStepUnder1KmAcrossBendIsChecked(t *testing.T) {
	graph := roadtest.BuildGraph(newWay(trunk, at(0, 0), at(450, 200), at(900, 0)))

	assert.Equal(t, []int64{1}, listWayIDs(checkSegments(graph, []track.Point{at(0, 0), at(900, 0)})))
}

func TestTrackAcrossAntimeridianIsMatchedOnBothSides(t *testing.T) {
	west, east := []track.Point{{Lat: -16.8, Lon: 179.995}, {Lat: -16.8, Lon: 179.9999}}, []track.Point{{Lat: -16.8, Lon: -179.9999}, {Lat: -16.8, Lon: -179.995}}
	graph := roadtest.BuildGraph(newWay(street, west...), newWay(street, east...))

	assert.Equal(t, []int64{1, 0, 2}, listWayIDs(checkSegments(graph, slices.Concat(west, east))))
}
