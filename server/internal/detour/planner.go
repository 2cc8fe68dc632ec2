// Package detour routes around a hazard on the road graph and judges the result. It uses no SQL or HTTP.
package detour

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// sectionMarginsM are the steps in which the replaced section grows on each side of the hazard.
var sectionMarginsM = []float64{100, 400, 1000, 2500, 6000}

const (
	// windowMarginM exceeds the widest section, whose ends move outwards to the next junction.
	windowMarginM = 8000.0
	// A detour is sought within areaMarginShare of a section's length around it, up to maxAreaMarginM.
	areaMarginShare = 0.4
	maxAreaMarginM  = 3000.0
	// junctionToleranceM lets a track that starts or ends beside a junction count as passing it.
	junctionToleranceM = 10.0
)

// Problem is an analysed route and the hazard to avoid, which is one of Result.Hazards.
type Problem struct {
	analysis.Version
	Target hazard.Hazard
}

// anchor is a junction that the track passes, at which a detour can leave or rejoin it.
type anchor struct {
	location  roadgraph.Location
	distanceM float64
}

// section is a part of the track that contains the hazard.
type section struct{ start, end anchor }

// planner proposes detours one by one, and learns from each which edges to avoid.
type planner struct {
	Problem
	costs costModel
	// anchorByJunction holds the pass of each junction that is nearest to the hazard.
	anchorByJunction map[roadgraph.Vertex]anchor
	// anchorsBefore and anchorsAfter are ordered away from the hazard.
	anchorsBefore, anchorsAfter []anchor
}

// cutWindow returns the continuous part of the track around the hazard, and the distance at which it starts.
func (p Problem) cutWindow() (window track.Track, startM float64) {
	firstIndex, _ := p.Track.FindSegmentRange(p.Track.FindIndex(p.Target.StartDistanceM))
	_, lastIndex := p.Track.FindSegmentRange(p.Track.FindEndIndex(p.Target.EndDistanceM))
	startM = max(p.Target.StartDistanceM-windowMarginM, p.Track.DistancesM[firstIndex])
	return p.Track.Slice(startM, min(p.Target.EndDistanceM+windowMarginM, p.Track.DistancesM[lastIndex])), startM
}

// newPlanner takes the match of the window that starts at windowStartM.
func newPlanner(problem Problem, pieces []mapmatch.Piece, windowStartM float64) *planner {
	p := &planner{Problem: problem, costs: newCostModel(problem), anchorByJunction: map[roadgraph.Vertex]anchor{}}
	for _, piece := range pieces {
		if !piece.IsMatched() {
			continue
		}
		startM, endM := piece.StartDistanceM+windowStartM, piece.EndDistanceM+windowStartM
		p.addAnchor(piece.Arc(), piece.FromM, startM)
		p.addAnchor(piece.Arc().Reverse(), piece.ToM, endM)
		p.costs.raiseFactor(piece.Edge, trackFactor)
		for _, found := range problem.Result.Hazards {
			if overlapsInterval(found.Extent, startM, endM) && (found.Cause == hazard.CauseRoadClosed || isSameHazard(found, p.Target)) {
				p.costs.avoidHazard(piece.Arc(), found)
			}
		}
	}
	slices.Reverse(p.anchorsBefore)
	return p
}

// addAnchor records the junction that arc leaves, if the track is at it when it is at offsetM on the edge.
func (p *planner) addAnchor(arc roadgraph.Arc, offsetM, distanceM float64) {
	added := anchor{arc.ToSpan().InterpolateLocation(0), distanceM}
	if math.Abs(offsetM-added.location.OffsetM) > junctionToleranceM || p.measureMarginM(added) < -overlapToleranceM {
		return
	}
	if p.isBeforeHazard(added) {
		p.anchorsBefore = append(p.anchorsBefore, added)
	} else {
		p.anchorsAfter = append(p.anchorsAfter, added)
	}
	if existing, exists := p.anchorByJunction[arc.StartVertex()]; !exists || p.measureMarginM(added) < p.measureMarginM(existing) {
		p.anchorByJunction[arc.StartVertex()] = added
	}
}

// measureMarginM returns the distance between an anchor and the hazard, which is negative within the hazard.
func (p Problem) measureMarginM(at anchor) float64 {
	return max(p.Target.StartDistanceM-at.distanceM, at.distanceM-p.Target.EndDistanceM)
}

func (p Problem) isBeforeHazard(at anchor) bool {
	return at.distanceM < (p.Target.StartDistanceM+p.Target.EndDistanceM)/2
}

// listSections returns the distinct sections, from the narrowest to the widest.
func (p *planner) listSections() []section {
	if len(p.anchorsBefore) == 0 || len(p.anchorsAfter) == 0 {
		return nil
	}
	sections := make([]section, len(sectionMarginsM))
	for index, marginM := range sectionMarginsM {
		sections[index] = section{p.selectAnchor(p.anchorsBefore, marginM), p.selectAnchor(p.anchorsAfter, marginM)}
	}
	return slices.Compact(sections)
}

// selectAnchor returns the first of anchors that is at least marginM from the hazard, or else the last.
func (p *planner) selectAnchor(anchors []anchor, marginM float64) anchor {
	for _, current := range anchors {
		if p.measureMarginM(current) >= marginM {
			return current
		}
	}
	return anchors[len(anchors)-1]
}

func (p *planner) calculateSearchBound(searched section) orb.Bound {
	bound := p.Track.Slice(searched.start.distanceM, searched.end.distanceM).CalculateBound()
	return geo.BoundPad(bound, min(searched.lengthM()*areaMarginShare, maxAreaMarginM))
}

// proposeDetour returns the cheapest detour for a section, and makes its edges dearer so that the next one differs.
func (p *planner) proposeDetour(graph *roadgraph.Graph, searched section) (Detour, bool) {
	path, isFound := graph.FindPath(searched.start.location, searched.end.location, p.costs.getCost, searched.lengthM()*maxMeanCost)
	if !isFound {
		return Detour{}, false
	}
	proposed, isFound := p.trimPath(path)
	for _, span := range proposed.Path {
		p.costs.multiplyFactor(span.Edge, reuseFactor)
	}
	return proposed, isFound
}

// trimPath returns the part of path from where it last touches the track before the hazard to where it first touches
// it after. This also removes any stretch on which the path doubles back along the track.
func (p *planner) trimPath(path roadgraph.Path) (Detour, bool) {
	var start anchor
	startIndex := -1
	for index, span := range path {
		if touched, isTouched := p.anchorByJunction[span.Arc().StartVertex()]; isTouched && p.isBeforeHazard(touched) {
			start, startIndex = touched, index
		}
		if touched, isTouched := p.anchorByJunction[span.Arc().EndVertex()]; isTouched && !p.isBeforeHazard(touched) && startIndex >= 0 {
			return Detour{Path: path[startIndex : index+1], StartDistanceM: start.distanceM, EndDistanceM: touched.distanceM}, true
		}
	}
	return Detour{}, false
}

// avoidHazards steers later searches away from hazards that were found on a detour that starts at startM.
func (p *planner) avoidHazards(path roadgraph.Path, startM float64, hazards []hazard.Hazard) {
	for _, span := range path {
		endM := startM + span.LengthM()
		for _, found := range hazards {
			if overlapsInterval(found.Extent, startM, endM) {
				p.costs.avoidHazard(span.Arc(), found)
			}
		}
		startM = endM
	}
}

func (s section) lengthM() float64 {
	return s.end.distanceM - s.start.distanceM
}

func isSameHazard(a, b hazard.Hazard) bool {
	return a.Type == b.Type && a.Extent == b.Extent
}
