package detour_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/analysis"
	"voral/server/internal/detour"
	"voral/server/internal/hazard"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// outline is a candidate's section and added distance, rounded to 10 m.
type outline struct{ startM, endM, addedM int }

func listOutlines(candidates []detour.Candidate) []outline {
	roundToTen := func(valueM float64) int { return int(math.Round(valueM/10)) * 10 }
	var outlines []outline
	for _, candidate := range candidates {
		outlines = append(outlines,
			outline{roundToTen(candidate.StartDistanceM), roundToTen(candidate.EndDistanceM), roundToTen(candidate.AddedDistanceM)})
	}
	return outlines
}

func TestDetourRemovesEachRoadHazard(t *testing.T) {
	for _, tags := range []string{tunnelRoad, "highway=primary", "highway=track"} {
		t.Run(tags, func(t *testing.T) {
			actual := buildNetwork(tags, buildBypass(quietRoad, 2000, 3000, 100)).avoidFirstHazard(t)

			require.Equal(t, []outline{{2000, 3000, 200}}, listOutlines(actual))
			assert.Empty(t, actual[0].Result.Hazards)
		})
	}
}

func TestUnsuitableRoadGivesNoDetour(t *testing.T) {
	for _, tags := range []string{
		"highway=construction",
		"highway=tertiary oneway=-1",
		"highway=tertiary bicycle=no",
		"highway=tertiary access=private",
		"highway=tertiary ford=yes",
		"highway=tertiary seasonal=summer",
		"highway=motorway",
		"highway=footway",
		"highway=steps",
		"highway=track",
		tunnelRoad,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Empty(t, listOutlines(buildNetwork(tunnelRoad, buildBypass(tags, 2000, 3000, 100)).avoidFirstHazard(t)))
		})
	}
}

func TestContraflowForBicyclesIsUsed(t *testing.T) {
	roads := buildNetwork(tunnelRoad, buildBypass("highway=residential oneway=-1 oneway:bicycle=no", 2000, 3000, 100))

	assert.Len(t, roads.avoidFirstHazard(t), 1)
}

func TestGravelBikeTakesTrackButNoHikingTrail(t *testing.T) {
	roads := buildNetwork(tunnelRoad, buildBypass("highway=track", 2000, 3000, 100), buildBypass("highway=path", 2000, 3000, -50))
	roads.bikeType = analysis.BikeGravel

	assert.Equal(t, []outline{{2000, 3000, 200}}, listOutlines(roads.avoidFirstHazard(t)))
}

func TestDetourIsAtMost30PercentLongerThanSectionThatItReplaces(t *testing.T) {
	for northM, expectedCount := range map[float64]int{145: 1, 155: 0} {
		assert.Len(t, buildNetwork(tunnelRoad, buildBypass(quietRoad, 2000, 3000, northM)).avoidFirstHazard(t), expectedCount)
	}
}

func TestSectionWidensWhenNearDetourIsTooLong(t *testing.T) {
	roads := buildNetwork(tunnelRoad, buildBypass(quietRoad, 2000, 3000, 200), buildBypass(quietRoad, 500, 4500, -500))

	assert.Equal(t, []outline{{500, 4500, 1000}}, listOutlines(roads.avoidFirstHazard(t)))
}

func TestSectionWidensOnOneSideWhenThatSuffices(t *testing.T) {
	roads := &network{graph: roadtest.BuildGraph(
		roadtest.NewWay(quietRoad, at(0, 0), at(1000, 0), at(2950, 0), at(2980, 0)),
		roadtest.NewWay(tunnelRoad, at(2980, 0), at(3020, 0)),
		roadtest.NewWay(quietRoad, at(3020, 0), at(3050, 0), at(5500, 0), at(6000, 0)),
		buildBypass(quietRoad, 2950, 3050, 150),
		roadtest.NewWay(quietRoad, at(1000, 0), at(1000, 150), at(2950, 150)),
		roadtest.NewWay(quietRoad, at(3050, 150), at(5500, 150), at(5500, 0)))}
	current := roads.analyseTrack(track.New(listEastboundPoints(0, 6000)))

	assert.Equal(t, outline{1000, 3050, 300}, listOutlines(roads.findCandidates(t, current, 0))[0])
}

func TestSectionWidensAlongOtherHazardsOfTrack(t *testing.T) {
	const fastTunnel = "highway=trunk maxspeed=100 tunnel=yes"
	roads := &network{graph: roadtest.BuildGraph(
		roadtest.NewWay(fastTunnel, at(0, 0), at(1990, 0)),
		roadtest.NewWay(quietRoad, at(1990, 0), at(2000, 0), at(2100, 0), at(3000, 0), at(5000, 0)),
		buildBypass(quietRoad, 2000, 2100, 100), buildBypass(quietRoad, 1990, 3000, -100))}
	roads.addIncident(hazard.CauseRoadClosed, at(2050, 0))
	current := roads.analyseTrack(track.New(listEastboundPoints(0, 5000)))

	assert.Equal(t, []outline{{1990, 3000, 200}}, listOutlines(roads.findCandidates(t, current, 2)))
}

func TestAtMostThreeCandidatesAreOfferedWithSmallestChangeFirst(t *testing.T) {
	roads := buildNetwork(tunnelRoad,
		buildBypass(quietRoad, 2000, 3000, 120), buildBypass(quietRoad, 2000, 3000, -100),
		buildBypass(quietRoad, 1500, 3500, 250), buildBypass(quietRoad, 500, 4500, -500))

	assert.Equal(t, []outline{{2000, 3000, 200}, {2000, 3000, 240}, {1500, 3500, 500}}, listOutlines(roads.avoidFirstHazard(t)))
}

func TestSmallVariationIsNotSecondCandidate(t *testing.T) {
	roads := buildNetwork(tunnelRoad,
		roadtest.NewWay(quietRoad, at(2000, 0), at(2400, 100), at(2600, 100), at(3000, 0)),
		roadtest.NewWay(quietRoad, at(2400, 100), at(2500, 160), at(2600, 100)))

	assert.Len(t, roads.avoidFirstHazard(t), 1)
}

func TestDetourMustNotRaiseWeightedSum(t *testing.T) {
	roads := buildNetwork(quietRoad, buildBypass("highway=primary", 2000, 3000, 100))
	roads.addIncident(hazard.CauseWorks, at(2500, 0))

	assert.Empty(t, listOutlines(roads.avoidFirstHazard(t)))
}

func TestDetourAvoidsClosureOnShorterBypass(t *testing.T) {
	roads := buildNetwork(quietRoad, buildBypass(quietRoad, 2000, 3000, 60), buildBypass(quietRoad, 2000, 3000, -140))
	roads.addIncident(hazard.CauseRoadClosed, at(2500, 0))
	roads.addIncident(hazard.CauseRoadClosed, at(2500, 60))

	assert.Equal(t, []outline{{2000, 3000, 280}}, listOutlines(roads.avoidFirstHazard(t)))
}

func TestClosureFromJunctionToJunctionHasDetour(t *testing.T) {
	roads := buildNetwork(quietRoad, buildBypass(quietRoad, 2000, 3000, 100))
	roads.addIncident(hazard.CauseRoadClosed, at(2000, 0), at(3000, 0))

	assert.Equal(t, []outline{{2000, 3000, 200}}, listOutlines(roads.avoidFirstHazard(t)))
}

func TestDetourMustNotCutRideShort(t *testing.T) {
	for northM, expectedCount := range map[float64]int{900: 1, 1100: 0} {
		roads := buildNetwork(quietRoad, buildBypass("highway=primary", 2000, 3000, northM))
		points := listPointsThrough(at(0, 0), at(2000, 0), at(2000, northM), at(3000, northM), at(3000, 0), at(5000, 0))
		current := roads.analyseTrack(track.New(points))

		assert.Len(t, roads.findCandidates(t, current, 0), expectedCount)
	}
}

func TestOutAndBackDetourReplacesOnlyItsOwnPass(t *testing.T) {
	roads := buildNetwork(tunnelRoad, buildBypass(quietRoad, 2000, 3000, 100))
	current := roads.analyseTrack(track.New(listPointsThrough(at(0, 0), at(5000, 0), at(0, 0))))

	assert.Equal(t, []outline{{7000, 8000, 200}}, listOutlines(roads.findCandidates(t, current, 1)))
}

func TestWayBackCanTakeDetourOfWayOut(t *testing.T) {
	roads := buildNetwork(tunnelRoad,
		roadtest.NewWay(quietRoad, at(2000, 0), at(2000, 100), at(2500, 100)),
		roadtest.NewWay(quietRoad, at(2500, 100), at(3000, 100), at(3000, 0)))
	current := roads.analyseTrack(track.New(listPointsThrough(at(0, 0), at(3500, 0), at(0, 0))))

	actual := roads.findCandidates(t, roads.findCandidates(t, current, 0)[0].Version, 0)

	assert.Equal(t, []outline{{4200, 5200, 200}}, listOutlines(actual))
}

func TestDetourDoesNotRideLoopBackwardsAndTurn(t *testing.T) {
	loop := []track.Point{at(3000, 0), at(3000, -5000), at(2500, -5000), at(2500, -4000), at(2000, -4000), at(2000, 0)}
	tunnel := buildBypass(tunnelRoad, 2000, 3000, 4000)
	roads := &network{graph: roadtest.BuildGraph(tunnel, roadtest.NewWay(quietRoad, loop...))}
	corners := append([]track.Point{at(2000, 0), at(2000, 4000), at(3000, 4000)}, loop...)

	assert.Empty(t, listOutlines(roads.findCandidates(t, roads.analyseTrack(track.New(listPointsThrough(corners...))), 0)))
}

func TestDetourKeepsGapsOfTrack(t *testing.T) {
	roads := buildNetwork(tunnelRoad, buildBypass(quietRoad, 2000, 3000, 100))
	current := roads.analyseTrack(track.New(listEastboundPoints(0, 500), listEastboundPoints(1500, 3500), listEastboundPoints(4500, 5000)))

	actual := roads.findCandidates(t, current, 0)

	require.Equal(t, []outline{{1000, 2000, 200}}, listOutlines(actual))
	assert.Len(t, actual[0].Track.SegmentStarts, 3)
}

func TestHazardOverWholeRouteHasDetour(t *testing.T) {
	roads := buildNetwork("highway=primary", buildBypass(quietRoad, 2000, 3000, 100))
	current := roads.analyseTrack(track.New(listEastboundPoints(2000, 3000)))

	assert.Equal(t, []outline{{0, 1000, 200}}, listOutlines(roads.findCandidates(t, current, 0)))
}

func TestCandidateThatIsLessCheckedIsNotOffered(t *testing.T) {
	for name, edit := range map[string]func(*analysis.Result){
		"weather": func(result *analysis.Result) {
			result.Checks[analysis.SourceWeather] = analysis.SourceCheck{Status: hazard.StatusUnchecked}
		},
		"incidents": func(result *analysis.Result) {
			result.Checks[analysis.SourceIncidents] = analysis.SourceCheck{Status: hazard.StatusPartial}
		},
		"roads": func(result *analysis.Result) { result.Segments[1].OSMWayID = 0 },
	} {
		roads := buildNetwork(tunnelRoad, buildBypass(quietRoad, 2000, 3000, 100))
		roads.editCandidate = edit

		assert.Empty(t, listOutlines(roads.avoidFirstHazard(t)), name)
	}
}

func TestViaNamesRoadOfDetour(t *testing.T) {
	actual := buildNetwork(tunnelRoad, buildBypass("highway=secondary ref=CS-101", 2000, 3000, 100)).avoidFirstHazard(t)

	assert.Equal(t, detour.Via{RoadType: "secondary", RoadLabel: "CS-101"}, actual[0].FindVia())
}
