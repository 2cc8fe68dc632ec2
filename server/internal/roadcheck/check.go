// Package roadcheck is the road step of an analysis: it matches a track to roads and applies the rules for road
// hazards and notices.
package roadcheck

import (
	"cmp"
	"slices"

	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// A track that stays within this distance of its start gets no score.
const minTrackReachM = 100.0

// Result is what the roads say about a track. Each list is ordered by distance.
type Result struct {
	Segments []hazard.RoadSegment
	Hazards  []hazard.Hazard
	Notices  []hazard.Notice
	Coverage hazard.Coverage
	// Pieces is the match that the other fields derive from.
	Pieces []mapmatch.Piece
}

// CheckTrack matches ride to the roads of graph and finds its tunnels, dangerous roads and, for a road bike, unpaved
// stretches.
func CheckTrack(graph *roadgraph.Graph, ride track.Track, isRoadBike bool) Result {
	pieces := mapmatch.MatchTrack(graph, ride)
	route := newMatchedRoute(ride, pieces)
	result := Result{
		Segments: route.listSegments(),
		Hazards:  slices.Concat(findDangerousRoads(graph, route), findTunnels(route)),
		Notices:  findNotices(route),
		Pieces:   pieces,
	}
	if isRoadBike {
		result.Hazards = append(result.Hazards, findUnpavedStretches(route)...)
	}
	slices.SortStableFunc(result.Hazards, func(a, b hazard.Hazard) int { return cmp.Compare(a.StartDistanceM, b.StartDistanceM) })
	slices.SortStableFunc(result.Notices, func(a, b hazard.Notice) int { return cmp.Compare(a.StartDistanceM, b.StartDistanceM) })
	result.Coverage = measureCoverage(ride, result.Segments)
	return result
}

func measureCoverage(ride track.Track, segments []hazard.RoadSegment) hazard.Coverage {
	isFarFromStart := func(point track.Point) bool { return track.MeasureDistanceM(ride.Points[0], point) > minTrackReachM }
	coverage := hazard.Coverage{IsTooShort: !slices.ContainsFunc(ride.Points, isFarFromStart)}
	for _, segment := range segments {
		if segment.IsMatched() {
			coverage.CheckedDistanceM += segment.LengthM
		} else {
			coverage.UncheckedDistanceM += segment.LengthM
		}
	}
	return coverage
}
