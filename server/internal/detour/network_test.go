package detour_test

import (
	"context"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"voral/server/internal/analysis"
	"voral/server/internal/detour"
	"voral/server/internal/hazard"
	"voral/server/internal/incident"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

const (
	quietRoad  = "highway=tertiary"
	tunnelRoad = "highway=tertiary tunnel=yes"
)

var at = roadtest.At

// network analyses tracks in memory.
type network struct {
	graph     *roadgraph.Graph
	bikeType  analysis.BikeType
	incidents []incident.Incident
	// editCandidate, when set, changes the analysis of each candidate.
	editCandidate func(*analysis.Result)
}

// buildNetwork returns a road from eastM=0 to 5,000, with middleTags from 2,000 to 3,000, and further ways.
func buildNetwork(middleTags string, ways ...roadgraph.Way) *network {
	return &network{bikeType: analysis.BikeRoad, graph: roadtest.BuildGraph(append(ways,
		roadtest.NewWay(quietRoad, at(0, 0), at(500, 0), at(1500, 0), at(2000, 0)),
		roadtest.NewWay(middleTags, at(2000, 0), at(3000, 0)),
		roadtest.NewWay(quietRoad, at(3000, 0), at(3500, 0), at(4500, 0), at(5000, 0)),
	)...)}
}

// buildBypass returns three sides of a rectangle on the road of buildNetwork. It adds twice northM.
func buildBypass(tags string, startEastM, endEastM, northM float64) roadgraph.Way {
	return roadtest.NewWay(tags, at(startEastM, 0), at(startEastM, northM), at(endEastM, northM), at(endEastM, 0))
}

// listPointsThrough returns a point every 25 m along a line.
func listPointsThrough(corners ...track.Point) []track.Point {
	line := track.New(corners)
	var points []track.Point
	for distanceM := 0.0; distanceM < line.LengthM(); distanceM += 25 {
		points = append(points, line.InterpolatePoint(distanceM))
	}
	return append(points, corners[len(corners)-1])
}

func listEastboundPoints(startEastM, endEastM float64) []track.Point {
	return listPointsThrough(at(startEastM, 0), at(endEastM, 0))
}

func (n *network) addIncident(cause hazard.Cause, points ...track.Point) {
	var location incident.Location
	for _, point := range points {
		location.Points = append(location.Points, point.ToOrb())
	}
	if len(points) == 2 {
		location.Path = orb.LineString(location.Points)
	}
	line := track.New(points)
	nearest, _ := n.graph.FindNearest(line.InterpolatePoint(line.LengthM()/2), 10, nil)
	location.OSMWayIDs = []int64{nearest.Edge.Road.WayID}
	n.incidents = append(n.incidents, incident.Incident{Cause: cause, Location: location})
}

func (n *network) analyseTrack(route track.Track) analysis.Version {
	roads := roadcheck.CheckTrack(n.graph, route, n.bikeType == analysis.BikeRoad)
	ride := incident.Ride{Track: route, Pieces: roads.Pieces, GetPassTime: func(float64) time.Time { return time.Time{} }}
	result := analysis.Result{
		BikeType: n.bikeType,
		Segments: roads.Segments,
		Hazards:  slices.Concat(roads.Hazards, incident.MatchIncidents(ride, n.incidents).Hazards),
		Checks:   map[analysis.Source]analysis.SourceCheck{},
	}
	for _, source := range analysis.Sources {
		result.Checks[source] = analysis.SourceCheck{Status: hazard.StatusChecked}
	}
	if score, isScored := hazard.CalculateScore(result.Hazards, roads.Coverage); isScored {
		result.Score = &score
	}
	return analysis.Version{Track: route, Result: result}
}

func (n *network) findCandidates(t require.TestingT, current analysis.Version, hazardIndex int) []detour.Candidate {
	finder := detour.Finder{
		LoadAlongTrack: func(context.Context, track.Track) (*roadgraph.Graph, error) { return n.graph, nil },
		LoadArea:       func(context.Context, orb.Bound) (*roadgraph.Graph, error) { return n.graph, nil },
		AnalyseTrack: func(_ context.Context, route track.Track) (analysis.Result, error) {
			result := n.analyseTrack(route).Result
			if n.editCandidate != nil {
				n.editCandidate(&result)
			}
			return result, nil
		},
	}
	candidates, err := finder.FindCandidates(context.Background(), detour.Problem{Version: current, Target: current.Result.Hazards[hazardIndex]})
	require.NoError(t, err)
	return candidates
}

// avoidFirstHazard returns the candidates for a ride along the whole road of buildNetwork.
func (n *network) avoidFirstHazard(t require.TestingT) []detour.Candidate {
	return n.findCandidates(t, n.analyseTrack(track.New(listEastboundPoints(0, 5000))), 0)
}
