package roadcheck

import (
	"sort"

	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// matchedRoute lays the pieces of a match on one axis, on which the rules measure lengths and gaps. A matched piece
// takes the length of its road, so that neither sampling nor noise affects them. The gap between two segments takes its
// width, so that runs do not merge across a wide one.
type matchedRoute struct {
	ride   track.Track
	pieces []routePiece
	// legs groups the consecutive pieces that follow one way in one direction.
	legs [][]routePiece
}

type routePiece struct {
	mapmatch.Piece
	// startM and endM lie on the axis.
	startM float64
	endM   float64
	// totalGapM is the width of all the segment gaps before the piece.
	totalGapM float64
}

func newMatchedRoute(ride track.Track, pieces []mapmatch.Piece) matchedRoute {
	route := matchedRoute{ride: ride, pieces: make([]routePiece, len(pieces))}
	var endM, totalGapM float64
	legStartIndex := 0
	for index, piece := range pieces {
		startM := endM + piece.GapBeforeM
		endM = startM + piece.LengthM()
		if !piece.IsMatched() {
			endM = startM + piece.EndDistanceM - piece.StartDistanceM
		}
		totalGapM += piece.GapBeforeM
		route.pieces[index] = routePiece{piece, startM, endM, totalGapM}
		if index == len(pieces)-1 || !continuesLeg(piece, pieces[index+1]) {
			route.legs = append(route.legs, route.pieces[legStartIndex:index+1])
			legStartIndex = index + 1
		}
	}
	return route
}

func continuesLeg(previous, next mapmatch.Piece) bool {
	return previous.IsMatched() && next.IsMatched() && next.GapBeforeM == 0 &&
		previous.Edge.Road.WayID == next.Edge.Road.WayID && previous.Arc().IsReversed == next.Arc().IsReversed
}

// listStretches returns, for each matched leg to which classify applies, its stretch on the axis.
func (r matchedRoute) listStretches(classify func(roadgraph.Arc) (hazard.Stretch, bool)) []hazard.Stretch {
	var stretches []hazard.Stretch
	for _, leg := range r.legs {
		if !leg[0].IsMatched() {
			continue
		}
		if stretch, applies := classify(leg[0].Arc()); applies {
			stretch.StartM, stretch.EndM = leg[0].startM, leg[len(leg)-1].endM
			stretch.Facts.RoadRef, stretch.Facts.RoadName = leg[0].Edge.Road.Ref, leg[0].Edge.Road.Name
			stretches = append(stretches, stretch)
		}
	}
	return stretches
}

// buildHazard places one part of a run on the track.
func (r matchedRoute) buildHazard(hazardType hazard.Type, part hazard.Stretch) hazard.Hazard {
	return hazard.Hazard{
		Type:     hazardType,
		Severity: part.Severity,
		Extent:   r.locateExtent(part.StartM, part.EndM),
		Cause:    part.Cause,
		Facts:    part.Facts,
	}
}

// findPiece returns the last piece that starts before axisM, or the first piece.
func (r matchedRoute) findPiece(axisM float64) routePiece {
	return r.pieces[sort.Search(len(r.pieces)-1, func(index int) bool { return r.pieces[index].endM >= axisM })]
}

// locateExtent converts an interval of the axis to a stretch of the track.
func (r matchedRoute) locateExtent(startM, endM float64) hazard.Extent {
	lastIndex := sort.Search(len(r.pieces)-1, func(index int) bool { return r.pieces[index].endM >= endM })
	firstIndex := sort.Search(lastIndex, func(index int) bool { return r.pieces[index].endM > startM })
	return r.buildExtent(r.pieces[firstIndex], r.pieces[lastIndex], startM, endM)
}

func (r matchedRoute) buildExtent(first, last routePiece, startM, endM float64) hazard.Extent {
	startM, endM = max(startM, first.startM), max(endM, last.startM)
	startFraction, endFraction := 0.0, 1.0
	if startM > first.startM {
		startFraction = first.measureFraction(startM)
	}
	if endM < last.endM {
		endFraction = last.measureFraction(endM)
	}
	extent := hazard.Extent{
		StartDistanceM: first.interpolateDistanceM(startFraction),
		EndDistanceM:   last.interpolateDistanceM(endFraction),
		LengthM:        endM - startM - (last.totalGapM - first.totalGapM),
	}
	var start track.Point
	if first.IsMatched() {
		start = first.InterpolateLocation(startFraction).ToPoint()
	} else {
		start = r.ride.InterpolatePoint(extent.StartDistanceM)
	}
	extent.Lat, extent.Lon = start.Lat, start.Lon
	return extent
}

func (p routePiece) measureFraction(axisM float64) float64 {
	return min((axisM-p.startM)/(p.endM-p.startM), 1)
}

func (p routePiece) interpolateDistanceM(fraction float64) float64 {
	return min(max(p.StartDistanceM*(1-fraction)+p.EndDistanceM*fraction, p.StartDistanceM), p.EndDistanceM)
}
