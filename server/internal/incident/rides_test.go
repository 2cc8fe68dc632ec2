package incident

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

var at = roadtest.At

// testRoad is the part of a way that a ride follows. Without a wayID it is unmatched.
type testRoad struct {
	wayID  int64
	tags   string
	points []track.Point
}

var (
	mainRoad = testRoad{wayID: 1, tags: "highway=secondary ref=N-1;E-9"}
	sideRoad = testRoad{wayID: 2, tags: "highway=residential"}
)

func (r testRoad) withPoints(points ...track.Point) testRoad {
	r.points = points
	return r
}

// withEastings places the ride on the line northM=0.
func (r testRoad) withEastings(eastingsM ...float64) testRoad {
	for _, eastM := range eastingsM {
		r.points = append(r.points, at(eastM, 0))
	}
	return r
}

// buildRide returns a ride at 5 m/s from testNow.
func buildRide(roads ...testRoad) Ride {
	ride := Ride{GetPassTime: func(distanceM float64) time.Time { return testNow.Add(time.Duration(distanceM/5) * time.Second) }}
	for _, road := range roads {
		piece := mapmatch.Piece{StartDistanceM: ride.Track.LengthM()}
		firstIndex := max(len(ride.Track.Points)-1, 0)
		ride.Track = track.New(append(ride.Track.Points, road.points...))
		piece.EndDistanceM = ride.Track.LengthM()
		if road.wayID != 0 {
			way := roadtest.NewWay(road.tags, ride.Track.Points[firstIndex:]...)
			way.ID = road.wayID
			piece.Span = roadtest.BuildGraph(way).ListArcs(way.Vertices[0])[0].ToSpan()
		}
		ride.Pieces = append(ride.Pieces, piece)
	}
	return ride
}

func matchRide(graph *roadgraph.Graph, route track.Track) Ride {
	ride := buildRide()
	ride.Track, ride.Pieces = route, mapmatch.MatchTrack(graph, route)
	return ride
}

// buildIncident returns an incident on mainRoad, at one point or along a path.
func buildIncident(cause hazard.Cause, points ...track.Point) Incident {
	line := track.ToLineString(points)
	location := Location{RoadRef: "N 1", Points: orb.MultiPoint(line)}
	if len(line) > 0 {
		location.OSMWayIDs = []int64{mainRoad.wayID}
	}
	if len(line) > 1 {
		location.Points, location.Path = orb.MultiPoint{line[0], line[len(line)-1]}, line
	}
	return Incident{Cause: cause, Location: location}
}

func buildClosure(points ...track.Point) Incident {
	return buildIncident(hazard.CauseRoadClosed, points...)
}

func listCauses(ride Ride, incidents ...Incident) []hazard.Cause {
	var causes []hazard.Cause
	for _, found := range MatchIncidents(ride, incidents).Hazards {
		causes = append(causes, found.Cause)
	}
	return causes
}

func findOnlyHazard(t *testing.T, ride Ride, incidents ...Incident) hazard.Hazard {
	t.Helper()
	hazards := MatchIncidents(ride, incidents).Hazards
	require.Len(t, hazards, 1)
	return hazards[0]
}

func assertExtent(t *testing.T, expectedStartM, expectedEndM float64, actual hazard.Extent) {
	t.Helper()
	assert.InDeltaSlice(t, []float64{expectedStartM, expectedEndM}, []float64{actual.StartDistanceM, actual.EndDistanceM}, 10)
}

var (
	eastboundRide = buildRide(mainRoad.withEastings(0, 3000))
	westboundRide = buildRide(mainRoad.withEastings(3000, 0))
	crossingRide  = buildRide(sideRoad.withPoints(at(1200, -500), at(1200, 500)))
)
