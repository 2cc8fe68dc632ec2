package mapmatch

import (
	"cmp"
	"slices"

	"voral/server/internal/roadgraph"
)

// Every junction within the radius is the nearest location of some edge. It is a candidate only when it is at most this
// share of the radius farther than the nearest road.
const junctionMarginShare = 0.3

// findCandidates fills d.candidates with the states at the end of d.step: the off-network state, then the nearest first.
func (d *decoder) findCandidates(sources []state) {
	d.candidates, d.candidateRadiusM = d.candidates[:0], 0
	d.addCandidate(state{})
	d.projections = d.graph.AppendNearby(d.projections[:0], d.step.end, d.model.radiusM, nil)
	slices.SortFunc(d.projections, compareProjections)
	for index, projection := range d.projections {
		if !d.isRedundantJunction(index) {
			d.addCandidate(state{Projection: projection})
		}
	}
	if len(d.projections) == 0 || slices.ContainsFunc(sources, func(source state) bool { return source.isInTunnel() }) {
		d.addTunnelCandidates()
	}
}

// compareProjections orders by distance, so that the edges of a junction are adjacent, and then the main road first.
func compareProjections(a, b roadgraph.Projection) int {
	if a.DistanceM != b.DistanceM {
		return cmp.Compare(a.DistanceM, b.DistanceM)
	}
	return cmp.Compare(a.Edge.Road.Class, b.Edge.Road.Class)
}

func (d *decoder) addCandidate(candidate state) {
	candidate.emissionCost = d.model.calculateEmissionCost(&candidate, &d.step)
	d.candidates, d.candidateRadiusM = append(d.candidates, candidate), max(d.candidateRadiusM, candidate.DistanceM)
}

// isRedundantJunction reports whether d.projections[index] is a junction that is too far, or already a candidate.
func (d *decoder) isRedundantJunction(index int) bool {
	projection := &d.projections[index]
	if index == 0 || !projection.IsAtJunction() {
		return false
	}
	previous := &d.projections[index-1]
	return previous.Displacement == projection.Displacement && previous.IsAtJunction() ||
		projection.DistanceM > d.projections[0].DistanceM+d.model.radiusM*junctionMarginShare
}

func (d *decoder) addTunnelCandidates() {
	d.projections = d.graph.AppendNearby(d.projections[:0], d.step.end, besideTunnelRadiusM, isTunnelRoad)
	for _, projection := range d.projections {
		if projection.DistanceM > d.model.radiusM && !d.isPortal(projection.Location) {
			d.addCandidate(state{Projection: projection, isBesideTunnel: true})
		}
	}
}

// isPortal reports whether location is an end of a tunnel edge at which no other tunnel edge continues.
func (d *decoder) isPortal(location roadgraph.Location) bool {
	end := roadgraph.Arc{Edge: location.Edge, IsReversed: location.OffsetM == 0}.EndVertex()
	return location.IsAtJunction() && !slices.ContainsFunc(d.graph.ListArcs(end), func(arc roadgraph.Arc) bool {
		return arc.Edge.Road.IsTunnel && arc.Edge.ID != location.Edge.ID
	})
}
