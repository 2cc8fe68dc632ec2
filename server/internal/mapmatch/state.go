package mapmatch

import (
	"math"
	"slices"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	// networkChangeCost is the cost of leaving or joining the network.
	networkChangeCost = 12.0
	// Inside a tunnel, that would mean riding through its wall. A track seldom starts or ends there either.
	tunnelWallCost = 40.0
	tunnelEndCost  = 5.0

	// Riding off the network costs as much as a road at the radius whose error changes by offNetworkDriftShare of the
	// radius at each step, plus a cost per metre above that of any way. A poor track on a real road costs less.
	offNetworkDriftShare = 0.4
	offNetworkCostPerM   = 0.1

	// Aerial images do not show a tunnel, so a planner's line may run this far beside it.
	besideTunnelRadiusM  = 200.0
	besideTunnelCostPerM = 0.08
)

// state is a hypothesis about where the rider was at one observation, with the cheapest way to have got there.
type state struct {
	// Projection has no edge in the off-network state.
	roadgraph.Projection
	// arrival is the last arc ridden.
	arrival roadgraph.Arc
	cost    float64
	// parentIndex is the index of the previous observation's state in decoder.states.
	parentIndex int32
	// isConnected is true when a road leads here from the parent.
	isConnected bool
	// isBesideTunnel is true on a tunnel beyond the model's radius.
	isBesideTunnel bool
}

func (s *state) isOffNetwork() bool {
	return s.Edge == nil
}

func (s *state) isInTunnel() bool {
	return !s.isOffNetwork() && s.Edge.Road.IsTunnel
}

// getNetworkChangeCost returns the cost of joining or leaving the network at the state.
func (s *state) getNetworkChangeCost() float64 {
	switch {
	case s.isOffNetwork():
		return 0
	case s.isBesideTunnel:
		return math.Inf(1)
	case s.isInTunnel():
		return tunnelWallCost
	default:
		return networkChangeCost
	}
}

// getEndCost returns the cost of starting or finishing a segment at the state.
func (s *state) getEndCost() float64 {
	switch {
	case s.isBesideTunnel:
		return math.Inf(1)
	case s.isInTunnel():
		return tunnelEndCost
	default:
		return 0
	}
}

// calculateEmissionCost returns the cost of the distance between a state and its observation.
func (m model) calculateEmissionCost(candidate *state, step *step) float64 {
	switch {
	case candidate.isOffNetwork():
		driftM := m.radiusM * offNetworkDriftShare
		return m.calculateErrorCost(driftM*driftM*step.driftWeight) + step.distanceWeight*m.calculateErrorCost(m.radiusM*m.radiusM)
	case candidate.isBesideTunnel:
		return 0
	default:
		return step.distanceWeight * m.calculateErrorCost(candidate.DistanceM*candidate.DistanceM)
	}
}

// findCandidates fills d.candidates with the states of point. The off-network state is the first.
func (d *decoder) findCandidates(point track.Point, sources []state) {
	d.projections = d.graph.AppendNearby(d.projections[:0], point, d.model.radiusM, nil)
	nearCount := len(d.projections)
	if nearCount == 0 || slices.ContainsFunc(sources, func(source state) bool { return source.isInTunnel() }) {
		d.projections = d.graph.AppendNearby(d.projections, point, besideTunnelRadiusM, isTunnelRoad)
	}
	d.candidates = append(d.candidates[:0], state{})
	for index, projection := range d.projections {
		isBesideTunnel := index >= nearCount
		if isBesideTunnel && (projection.DistanceM <= d.model.radiusM || d.isPortal(projection.Location)) {
			continue
		}
		if !d.hasCandidateAtJunction(projection) {
			d.candidates = append(d.candidates, state{Projection: projection, isBesideTunnel: isBesideTunnel})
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

// hasCandidateAtJunction reports whether projection lies on a junction that another edge already contributed.
func (d *decoder) hasCandidateAtJunction(projection roadgraph.Projection) bool {
	return projection.IsAtJunction() && slices.ContainsFunc(d.candidates[1:], func(candidate state) bool {
		return candidate.Displacement == projection.Displacement && candidate.IsAtJunction()
	})
}
