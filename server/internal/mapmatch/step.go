package mapmatch

import (
	"cmp"
	"math"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	// A receiver's error drifts: its autocorrelation falls to 1/e over this distance.
	errorCorrelationM = 125.0

	// The length by which a path typically exceeds its chord grows with the noise and with the step. A step under
	// bendLengthM holds only part of a bend, so its share shrinks with it.
	baseDetourM    = 1.0
	detourPerNoise = 1.2
	detourPerStep  = 0.32
	bendLengthM    = 50.0
	// The search for a path ends at this many times the step. Its work grows with the square of that, so for a long step
	// it ends at the step plus maxSearchExcessShare of it plus maxSearchExcessM.
	maxSearchCostPerStep = 4.0
	maxSearchExcessShare = 0.4
	maxSearchExcessM     = 2_000.0
	// In the search, a cost of 1 is worth at most this length, so that a long step still finds its direct path.
	maxPreferenceM = 20.0

	// A longer step says too little about the road taken, unless it spans a tunnel or a road runs straight along it.
	maxBlindStepM     = 1_000.0
	maxBlindSinuosity = 1.01
	// A step spans a tunnel when at least this share of its path lies in one.
	minTunnelShare = 0.25

	// An outage is a step this many times as long as is typical of the neighbourCount steps on either side.
	outageStepRatio = 6.0
	neighbourCount  = 3
	// Outside a tunnel, it may be a straight line that the rider drew across open country. That is less likely when
	// both its ends lie on the same road.
	maxOutageSinuosity   = 1.25
	maxSameRoadSinuosity = 2.0
	// lostSignalCost is the cost of an outage, or of lost fixes, that no tunnel explains.
	lostSignalCost = 7.0
	// The search then prefers a tunnel that is longer than the open road by up to this share.
	lostSignalSearchCost = 0.25

	uTurnCost         = 6.0
	observedUTurnCost = 2.0
	// A rider turns back at a portal rather than inside the tunnel, where noise may put the last fix.
	tunnelUTurnCost = 10.0
)

// step holds what the transitions between two consecutive observations have in common.
type step struct {
	end     track.Point
	lengthM float64
	// movement leads from the first observation to the second.
	movement roadgraph.Vector
	// distanceWeight and driftWeight divide the evidence between an error's size and its change, as a first-order
	// autoregressive error implies. Ten close fixes on one side of a road thus count for little more than one.
	distanceWeight float64
	driftWeight    float64
	// detourM is the excess length that costs 1.
	detourM       float64
	maxSearchCost float64
	uTurnCost     float64
	// openAirCost is the cost of a path with less than minTunnelShare of the step in a tunnel.
	openAirCost float64
	isOutage    bool
	// interval is the step's length by road.
	interval samplingInterval
}

// describeStep describes the step that ends at observations[index].
func (m model) describeStep(observations []observation, index int, interval samplingInterval) step {
	previous, current, next := observations[index-1], observations[index], observations[min(index+1, len(observations)-1)]
	lengthM := current.movement.LengthM()
	// The chord across a hairpin is much shorter than the road, so the neighbouring steps also set the scale.
	typicalStepM := findTypicalStepM(observations, index)
	scaleM := max(lengthM, min(typicalStepM, maxBlindStepM))
	correlation := math.Exp(-max(lengthM, m.spacingM) / errorCorrelationM)
	costPerStep := maxSearchCostPerStep
	if current.followsLostFixes {
		costPerStep = maxTunnelSinuosity
	}
	described := step{
		end:            current.point,
		lengthM:        lengthM,
		movement:       current.movement,
		distanceWeight: (1 - correlation) / (1 + correlation),
		driftWeight:    correlation / (1 - correlation*correlation),
		detourM:        baseDetourM + m.noiseM*detourPerNoise + scaleM*detourPerStep*min(scaleM/bendLengthM, 1),
		maxSearchCost:  min(scaleM*costPerStep+m.radiusM, scaleM*(1+maxSearchExcessShare)+maxSearchExcessM),
		uTurnCost:      uTurnCost,
		isOutage:       lengthM > max(typicalStepM, m.spacingM)*outageStepRatio,
	}
	if current.movement.Dot(previous.movement) < 0 || current.movement.Dot(next.movement) < 0 {
		described.uTurnCost = observedUTurnCost
	}
	if described.isOutage || current.followsLostFixes {
		described.openAirCost = lostSignalCost
	}
	// The last step of a resampled track is the remainder.
	if index < len(observations)-1 {
		described.interval = samplingInterval{interval.lengthM * float64(current.stepCount), interval.toleranceM}
	}
	return described
}

// findTypicalStepM returns the median of the steps around index. A track that joins several sources has no single one.
func findTypicalStepM(observations []observation, index int) float64 {
	stepsM := make([]float64, 0, 2*neighbourCount+1)
	for _, neighbour := range observations[max(index-neighbourCount, 1):min(index+neighbourCount+1, len(observations))] {
		stepsM = append(stepsM, neighbour.movement.LengthM())
	}
	return findQuantile(stepsM, 0.5)
}

// calculatePathCost returns the cost of riding path after arrival, where chordM is the length that the step explains.
func (s *step) calculatePathCost(arrival roadgraph.Arc, path roadgraph.Path, chordM float64) float64 {
	lengthM, tunnelM := path.LengthM(), measureTunnelLengthM(path)
	if !s.admitsPath(arrival, path, lengthM, tunnelM, chordM) {
		return math.Inf(1)
	}
	cost := math.Abs(lengthM-chordM) / s.detourM
	if tunnelM <= s.lengthM*minTunnelShare {
		cost += s.openAirCost
	}
	return cost + s.calculateRidingCost(arrival, path)
}

// calculateRidingCost returns the cost of the roads and turns of path after arrival.
func (s *step) calculateRidingCost(arrival roadgraph.Arc, path roadgraph.Path) float64 {
	var cost float64
	for _, span := range path {
		arc := span.Arc()
		cost += span.LengthM()*getRidingCostPerM(arc) + s.calculateTurnCost(arrival, arc)
		arrival = arc
	}
	return cost
}

func (s *step) admitsPath(arrival roadgraph.Arc, path roadgraph.Path, lengthM, tunnelM, chordM float64) bool {
	switch {
	case tunnelM > lengthM*minTunnelShare && lengthM-tunnelM <= maxBlindStepM:
		return true
	case s.lengthM > maxBlindStepM:
		return lengthM <= chordM*maxBlindSinuosity
	case !s.isOutage || lengthM <= chordM*maxOutageSinuosity:
		return true
	default:
		return lengthM <= chordM*maxSameRoadSinuosity && isSameRoad(cmp.Or(arrival.Edge, path[0].Edge).Road, path[len(path)-1].Edge.Road)
	}
}

func isSameRoad(a, b *roadgraph.Road) bool {
	return a.WayID == b.WayID || a.Ref != "" && a.Ref == b.Ref || a.Name != "" && a.Name == b.Name
}

func (s *step) calculateTurnCost(from, to roadgraph.Arc) float64 {
	switch {
	case from.Edge == nil || from.Edge.Road == to.Edge.Road && from.IsReversed == to.IsReversed:
		return 0
	case isUTurn(from, to) && to.Edge.Road.IsTunnel:
		return s.uTurnCost + tunnelUTurnCost + getWrongWayEntryCost(from, to)
	case isUTurn(from, to):
		return s.uTurnCost + getWrongWayEntryCost(from, to)
	default:
		return getRoadChangeCost(from.Edge.Road, to.Edge.Road) + getWrongWayEntryCost(from, to)
	}
}

// getSearchCost expresses the riding costs as length, so that the search finds the path that calculatePathCost prefers.
func (s *step) getSearchCost(arc roadgraph.Arc) float64 {
	cost := 1 + getRidingCostPerM(arc)*min(s.detourM, maxPreferenceM)
	if s.openAirCost > 0 && !arc.Edge.Road.IsTunnel {
		cost += lostSignalSearchCost
	}
	return cost
}

func (s *step) getSearchTurnCost(from, to roadgraph.Arc) float64 {
	return s.calculateTurnCost(from, to) * min(s.detourM, maxPreferenceM)
}
