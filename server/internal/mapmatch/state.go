package mapmatch

import (
	"math"

	"voral/server/internal/roadgraph"
)

const (
	// networkChangeCost is the cost of leaving or joining the network.
	networkChangeCost = 12.0
	// Inside a tunnel, that would mean riding through its wall. A track seldom starts or ends there either.
	tunnelWallCost = 40.0
	tunnelEndCost  = 5.0
	// A receiver seldom has a fix in a tunnel, so a track that fits the street above just as well is on the street.
	tunnelFixCost = 0.3

	// Riding off the network costs as much as a road at the radius whose error changes by offNetworkDriftShare of the
	// radius at each step, plus a cost per metre above that of any way. A poor track on a real road costs less.
	offNetworkDriftShare = 0.4
	offNetworkCostPerM   = 0.1

	// Aerial images do not show a tunnel, so a planner's line may run this far beside it.
	besideTunnelRadiusM = 200.0
)

// state is a hypothesis about where the rider was at one observation, with the cheapest way to have got there.
type state struct {
	// Projection has no edge in the off-network state.
	roadgraph.Projection
	// arrival is the last arc ridden.
	arrival roadgraph.Arc
	// cost is the total so far. It includes emissionCost, the cost of the distance to this observation.
	cost         float64
	emissionCost float64
	// parentIndex is the index of the previous observation's state in decoder.states.
	parentIndex int32
	// The path from the parent is decoder.spans[pathStartIndex:pathEndIndex].
	pathStartIndex int32
	pathEndIndex   int32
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
		return m.calculateDistanceCost(m.radiusM, step) + m.calculateDriftCost(m.radiusM*offNetworkDriftShare, step)
	case candidate.isInTunnel():
		return m.calculateDistanceCost(min(candidate.DistanceM, m.radiusM), step) + tunnelFixCost
	default:
		return m.calculateDistanceCost(candidate.DistanceM, step)
	}
}
