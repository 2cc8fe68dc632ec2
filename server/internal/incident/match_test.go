package incident

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voral/server/internal/hazard"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func TestCauseDeterminesTypeAndSeverity(t *testing.T) {
	for cause, expected := range map[hazard.Cause]hazard.Hazard{
		hazard.CauseWorks:                {Type: hazard.Roadworks, Severity: 1},
		hazard.CauseLaneClosed:           {Type: hazard.Roadworks, Severity: 2},
		hazard.CauseAlternatingTraffic:   {Type: hazard.Roadworks, Severity: 2},
		hazard.CauseIntermittentClosures: {Type: hazard.Roadworks, Severity: 3},
		hazard.CauseRoadClosed:           {Type: hazard.Closure, Severity: 3},
	} {
		actual := findOnlyHazard(t, eastboundRide, buildIncident(cause, at(1000, 0)))

		assert.Equal(t, expected, hazard.Hazard{Type: actual.Type, Severity: actual.Severity}, cause)
	}
}

func TestPointCountsWithin30MetresOfLineBetweenTrackPoints(t *testing.T) {
	assertExtent(t, 1000, 1000, findOnlyHazard(t, eastboundRide, buildClosure(at(1000, 29))).Extent)
}

func TestPointBeyond30MetresDoesNotCount(t *testing.T) {
	assert.Empty(t, listCauses(eastboundRide, buildClosure(at(1000, 31))))
}

func TestExtentEndsWithIncident(t *testing.T) {
	assertExtent(t, 1000, 1500, findOnlyHazard(t, eastboundRide, buildClosure(at(1000, 0), at(1500, 0))).Extent)
}

func TestRideThatPassesNeitherEndMeetsIncident(t *testing.T) {
	ride := buildRide(
		sideRoad.withPoints(at(1000, -500), at(1000, 0)), mainRoad.withEastings(1400), sideRoad.withPoints(at(1400, 500)))

	assertExtent(t, 500, 900, findOnlyHazard(t, ride, buildClosure(at(0, 0), at(3000, 0))).Extent)
}

func TestChordOfCurvedIncidentIsNotAffected(t *testing.T) {
	closure := buildClosure(at(0, 0), at(0, 1000), at(3000, 1000), at(3000, 0))

	assert.Empty(t, listCauses(crossingRide, closure))
}

func TestClosureOfAnotherRoadHasSeverityOne(t *testing.T) {
	for name, ride := range map[string]Ride{
		"crossing":          crossingRide,
		"parallel":          buildRide(sideRoad.withPoints(at(0, 15), at(3000, 15))),
		"turning off ahead": buildRide(mainRoad.withEastings(0, 1000), sideRoad.withPoints(at(1000, 500))),
	} {
		t.Run(name, func(t *testing.T) {
			actual := findOnlyHazard(t, ride, buildClosure(at(1000, 0), at(1500, 0)))

			assert.Equal(t, hazard.CauseNearbyRoadClosed, actual.Cause)
			assert.Equal(t, hazard.SeverityLow, actual.Severity)
		})
	}
}

func TestLaneClosedOnCrossedRoadIsPlainRoadworks(t *testing.T) {
	actual := listCauses(crossingRide, buildIncident(hazard.CauseLaneClosed, at(1200, 0)))

	assert.Equal(t, []hazard.Cause{"works"}, actual)
}

func TestClosedSlipRoadDoesNotCloseMainRoad(t *testing.T) {
	closure := buildClosure(at(1000, 0))
	closure.IsOnSideRoad, closure.OSMWayIDs = true, []int64{sideRoad.wayID}

	assert.Equal(t, []hazard.Cause{"nearby_road_closed"}, listCauses(eastboundRide, closure))
}

func TestOneWayClosureClosesOnlyItsDirection(t *testing.T) {
	for _, closure := range []Incident{buildClosure(at(1000, 0)), buildClosure(at(1000, 0), at(1500, 0))} {
		closure.IsOneWay, closure.BearingDeg = true, new(90.0)

		assert.Equal(t, []hazard.Cause{"road_closed"}, listCauses(eastboundRide, closure))
		assert.Equal(t, []hazard.Cause{"nearby_road_closed"}, listCauses(westboundRide, closure))
	}
}

func TestAlternatingTrafficAffectsBothDirections(t *testing.T) {
	works := buildIncident(hazard.CauseAlternatingTraffic, at(1000, 0), at(1500, 0))
	works.IsOneWay = true

	assert.Equal(t, []hazard.Cause{"alternating_traffic"}, listCauses(westboundRide, works))
}

func TestIncidentPassedTwiceGivesTwoHazards(t *testing.T) {
	ride := buildRide(mainRoad.withEastings(0, 1600, 0))

	for _, closure := range []Incident{buildClosure(at(1500, 0)), buildClosure(at(1000, 0), at(1500, 0))} {
		assert.Equal(t, []hazard.Cause{"road_closed", "road_closed"}, listCauses(ride, closure))
	}
}

func TestOtherLegOfHairpinGivesNoSecondHazard(t *testing.T) {
	ride := buildRide(mainRoad.withPoints(at(0, 0), at(500, 0), at(500, 20), at(0, 20)))

	for _, closure := range []Incident{buildClosure(at(200, 0)), buildClosure(at(100, 0), at(300, 0))} {
		assert.Equal(t, []hazard.Cause{"road_closed"}, listCauses(ride, closure))
	}
}

func TestPointOnBendCountsWhenSparseTrackCutsIt(t *testing.T) {
	graph := roadtest.BuildGraph(roadtest.NewWay(mainRoad.tags, at(0, 0), at(100, 0), at(150, 45), at(200, 0), at(300, 0)))
	ride := matchRide(graph, track.New(mainRoad.withEastings(0, 100, 200, 300).points))

	assert.Equal(t, []hazard.Cause{"road_closed"}, listCauses(ride, buildClosure(at(150, 45))))
}

func TestGapBetweenTrackSegmentsHoldsNoHazard(t *testing.T) {
	graph := roadtest.BuildGraph(roadtest.NewWay(mainRoad.tags, at(0, 0), at(3000, 0)))
	ride := matchRide(graph, track.New([]track.Point{at(0, 0), at(500, 0)}, []track.Point{at(2000, 0), at(2500, 0)}))

	actual := findOnlyHazard(t, ride, buildClosure(at(1500, 0)), buildClosure(at(2100, 0)))

	assertExtent(t, 600, 600, actual.Extent)
}

func TestClosureInCurvedTunnelCountsWhenTrackHasNoFixesThere(t *testing.T) {
	graph := roadtest.BuildGraph(
		roadtest.NewWay(mainRoad.tags+" tunnel=yes", at(200, 0), at(700, 130), at(1200, 0)),
		roadtest.NewWay(mainRoad.tags, at(0, 0), at(200, 0)),
		roadtest.NewWay(mainRoad.tags, at(1200, 0), at(1400, 0)),
	)
	ride := matchRide(graph, track.New(mainRoad.withEastings(0, 100, 195, 1205, 1300, 1400).points))

	assert.Equal(t, []hazard.Cause{"road_closed"}, listCauses(ride, buildClosure(at(700, 130))))
}

func TestClosureOfBothDirectionsClosesOtherCarriageway(t *testing.T) {
	ride := buildRide(testRoad{wayID: 3, tags: mainRoad.tags + " oneway=yes"}.withPoints(at(3000, 20), at(0, 20)))

	assert.Equal(t, []hazard.Cause{"road_closed"}, listCauses(ride, buildClosure(at(1000, 0), at(1500, 0))))
}

func TestIncidentOutsideRoadGraphFollowsRideBetweenItsEnds(t *testing.T) {
	ride := buildRide(testRoad{}.withPoints(at(0, 0), at(1000, 0), at(1000, 1000)))
	closure := buildClosure(at(1000, 500), at(500, 0))
	closure.Path, closure.OSMWayIDs = nil, nil

	assertExtent(t, 500, 1500, findOnlyHazard(t, ride, closure).Extent)
}

func TestIncidentCountsOnlyWhileValidAtPassTime(t *testing.T) {
	beforePass, afterPass := new(testNow.Add(4*time.Minute)), new(testNow.Add(6*time.Minute))
	for name, testCase := range map[string]struct {
		startsAt, endsAt *time.Time
		expectedCount    int
	}{
		"ends before the pass":   {nil, beforePass, 0},
		"starts after the pass":  {afterPass, nil, 0},
		"starts during the ride": {beforePass, afterPass, 1},
	} {
		closure := buildClosure(at(1500, 0))
		closure.StartsAt, closure.EndsAt = testCase.startsAt, testCase.endsAt

		assert.Len(t, listCauses(eastboundRide, closure), testCase.expectedCount, name)
	}
}

func TestSharedReferenceGivesOneHazardWithWorstCauseAndFullExtent(t *testing.T) {
	status, extent := buildClosure(at(1100, 0)), buildIncident(hazard.CauseWorks, at(1000, 0), at(2000, 0))
	status.FeedName, status.SharedReference = "gml", "7001"
	extent.FeedName, extent.SharedReference = "datex", "7001"

	actual := findOnlyHazard(t, eastboundRide, status, extent)

	assert.Equal(t, hazard.CauseRoadClosed, actual.Cause)
	assertExtent(t, 1000, 2000, actual.Extent)
}

func TestOverlappingRoadworksAreOneHazardWithWorstCause(t *testing.T) {
	works, lane := buildIncident(hazard.CauseWorks, at(1000, 0), at(2000, 0)), buildIncident(hazard.CauseLaneClosed, at(1050, 0))

	assert.Equal(t, []hazard.Cause{"lane_closed"}, listCauses(eastboundRide, works, lane))
}

func TestMergedHazardLastsUntilLaterEnd(t *testing.T) {
	first, second := buildClosure(at(1000, 0)), buildClosure(at(1040, 0))
	first.EndsAt, second.EndsAt = new(testNow.AddDate(0, 0, 1)), new(testNow.AddDate(0, 0, 2))

	actual := findOnlyHazard(t, eastboundRide, first, second)

	assert.Equal(t, time.Date(2027, 5, 10, 8, 0, 0, 0, time.UTC), *actual.ValidUntil)
}

func TestClosureAbsorbsItsRoadworksAndItsOtherDirection(t *testing.T) {
	eastbound, westbound := buildClosure(at(1000, 0), at(1500, 0)), buildClosure(at(1500, 0), at(1000, 0))
	eastbound.IsOneWay, westbound.IsOneWay = true, true

	actual := listCauses(eastboundRide, eastbound, westbound, buildIncident(hazard.CauseWorks, at(1000, 0), at(1500, 0)))

	assert.Equal(t, []hazard.Cause{"road_closed"}, actual)
}

func TestShortClosureWithinLongRoadworksStaysSeparate(t *testing.T) {
	actual := listCauses(eastboundRide, buildClosure(at(1500, 0)), buildIncident(hazard.CauseWorks, at(500, 0), at(2500, 0)))

	assert.Equal(t, []hazard.Cause{"works", "road_closed"}, actual)
}

func TestExtentDoesNotDependOnPointSpacing(t *testing.T) {
	for _, spacingM := range []float64{1, 7, 50, 250, 1000} {
		road := mainRoad
		for eastM := 0.0; eastM <= 3000; eastM += spacingM {
			road = road.withEastings(eastM)
		}

		assertExtent(t, 1234, 1789, findOnlyHazard(t, buildRide(road), buildClosure(at(1234, 0), at(1789, 0))).Extent)
	}
}
