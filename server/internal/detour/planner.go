// Package detour routes around a hazard on the road graph and judges the result. It uses no SQL or HTTP.
package detour

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
)

const (
	// A detour is sought within areaMarginShare of a section's length around it, up to maxAreaMarginM.
	areaMarginShare = 0.4
	maxAreaMarginM  = 3000.0
	// The way out and the way back of a spur may differ in length by spurToleranceM, as they do through a lay-by.
	spurToleranceM = 200.0
	maxSpurLengthM = 100.0
)

// Problem is an analysed route and the hazard to avoid, which is one of Result.Hazards.
type Problem struct {
	analysis.Version
	Target hazard.Hazard
}

// planner proposes detours one by one, and learns from each which edges to avoid.
type planner struct {
	Problem
	costs   costModel
	anchors []anchor
}

// newPlanner takes the match of the whole track.
func newPlanner(problem Problem, pieces []mapmatch.Piece) *planner {
	p := &planner{Problem: problem, costs: newCostModel(problem), anchors: problem.listAnchors(pieces)}
	avoided := slices.DeleteFunc(slices.Clone(problem.Result.Hazards), func(found hazard.Hazard) bool {
		return found.Cause != hazard.CauseRoadClosed
	})
	avoided = append(avoided, problem.Target)
	for _, piece := range pieces {
		if piece.IsMatched() {
			p.costs.passesByEdge[piece.Edge.ID] = append(p.costs.passesByEdge[piece.Edge.ID], (piece.StartDistanceM+piece.EndDistanceM)/2)
			p.costs.avoidHazards(piece, avoided)
		}
	}
	return p
}

func (p *planner) calculateSearchBound(searched section) orb.Bound {
	startM, endM := p.anchors[searched.startIndex].distanceM, p.anchors[searched.endIndex].distanceM
	return geo.BoundPad(p.Track.Slice(startM, endM).CalculateBound(), min((endM-startM)*areaMarginShare, maxAreaMarginM))
}

// proposeDetour returns the cheapest path through a section, from where it last touches the section before the hazard
// to where it first touches it after.
func (p *planner) proposeDetour(graph *roadgraph.Graph, searched section) (Detour, bool) {
	start, end := p.anchors[searched.startIndex], p.anchors[searched.endIndex]
	path, _ := graph.FindPath(start.location, end.location, p.costs.getCost, (end.distanceM-start.distanceM)*maxMeanCost)
	anchorIndexByJunction := p.indexJunctions(searched)
	startIndex, firstSpanIndex := anchorIndexByJunction[start.junction], 0
	if p.isAfterHazard(p.anchors[startIndex]) {
		return Detour{}, false
	}
	for spanIndex, span := range path {
		anchorIndex, isTouched := anchorIndexByJunction[span.Arc().EndVertex()]
		if isTouched && p.isAfterHazard(p.anchors[anchorIndex]) {
			return p.removeUTurns(path[firstSpanIndex:spanIndex+1], section{startIndex, anchorIndex})
		}
		if isTouched {
			startIndex, firstSpanIndex = anchorIndex, spanIndex+1
		}
	}
	return Detour{}, false
}

// indexJunctions returns, for each junction of a section, the index of its anchor that is nearest to the hazard.
func (p *planner) indexJunctions(searched section) map[roadgraph.Vertex]int {
	indexByJunction := map[roadgraph.Vertex]int{}
	for index := searched.startIndex; index <= searched.endIndex; index++ {
		current := p.anchors[index]
		if otherIndex, exists := indexByJunction[current.junction]; !exists || p.measureMarginM(current) < p.measureMarginM(p.anchors[otherIndex]) {
			indexByJunction[current.junction] = index
		}
	}
	return indexByJunction
}

// removeUTurns widens the replaced section over the spans on which path doubles back along the track.
func (p *planner) removeUTurns(path roadgraph.Path, replaced section) (Detour, bool) {
	for len(path) > 0 && replaced.startIndex >= 0 && path[0].Edge.ID == p.anchors[replaced.startIndex].arrivalEdgeID {
		path, replaced.startIndex = path[1:], replaced.startIndex-1
	}
	for len(path) > 0 && replaced.endIndex < len(p.anchors) && path[len(path)-1].Edge.ID == p.anchors[replaced.endIndex].departureEdgeID {
		path, replaced.endIndex = path[:len(path)-1], replaced.endIndex+1
	}
	if len(path) == 0 || replaced.startIndex < 0 || replaced.endIndex == len(p.anchors) {
		return Detour{}, false
	}
	start, end := p.anchors[replaced.startIndex], p.anchors[replaced.endIndex]
	isJoined := start.junction == path[0].Arc().StartVertex() && end.junction == path[len(path)-1].Arc().EndVertex()
	return Detour{Path: path, StartDistanceM: start.distanceM, EndDistanceM: end.distanceM}, isJoined
}

// formsSpur reports whether the ride would go out and straight back along one road where it meets the detour.
func (p *planner) formsSpur(proposed Detour) bool {
	var travelledM, spurM float64
	lengthM := proposed.Path.LengthM()
	for _, span := range proposed.Path {
		middleM := travelledM + span.LengthM()/2
		isMirrored := func(passM float64) bool {
			beforeM, afterM := proposed.StartDistanceM-passM, passM-proposed.EndDistanceM
			return beforeM > 0 && beforeM < middleM+spurToleranceM || afterM > 0 && afterM < lengthM-middleM+spurToleranceM
		}
		if slices.ContainsFunc(p.costs.passesByEdge[span.Edge.ID], isMirrored) {
			spurM += span.LengthM()
		}
		travelledM += span.LengthM()
	}
	return spurM > maxSpurLengthM
}

// avoidHazards steers later searches away from hazards that were found on a detour that starts at startM.
func (p *planner) avoidHazards(path roadgraph.Path, startM float64, hazards []hazard.Hazard) {
	for _, span := range path {
		p.costs.avoidHazards(mapmatch.Piece{Span: span, StartDistanceM: startM, EndDistanceM: startM + span.LengthM()}, hazards)
		startM += span.LengthM()
	}
}
