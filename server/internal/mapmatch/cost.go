package mapmatch

import (
	"math"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	errorCorrelationM     = 60.0
	errorDegreesOfFreedom = 6.0
	detourScaleM          = 2.0
	detourScalePerStep    = 0.15
	networkChangeCost     = 12.0
	offNetworkCostPerM    = 0.05
	offNetworkPointCost   = 2.0
	tunnelWallCost        = 30.0
	besideTunnelCostPerM  = 0.06
	uTurnCost             = 6.0
	observedUTurnCost     = 2.0
	pathChangeCost        = 1.5
	classChangeCost       = 0.5
	outageCost            = 4.0
	wrongWayCostPerM      = 0.02
	pathCostPerM          = 0.002
	footwayCostPerM       = 0.006
	stepsCostPerM         = 0.04
	searchCostScale       = 10.0
	maxDetourRatio        = 3.0
)

const (
	// A longer step says too little about the road taken, unless it spans a tunnel or a road runs straight along it.
	maxBlindStepM        = 1_000.0
	maxStraightSinuosity = 1.01
)

// step holds what the transitions between two consecutive observations have in common.
type step struct {
	lengthM float64
	// movement leads from the first observation to the second.
	movement roadgraph.Vector
	// distanceWeight and driftWeight split the evidence of an error between its size and its change.
	distanceWeight float64
	driftWeight    float64
	detourScaleM   float64
	maxPathM       float64
	uTurnCost      float64
	isOutage       bool
}

// describeStep describes the step that ends at observations[index].
func (m model) describeStep(observations []observation, index int) step {
	current, previous := observations[index], observations[index-1]
	// The chord across a hairpin is much shorter than the road, so the neighbouring steps also set the scale.
	neighbourM := max(previous.stepM, observations[min(index+1, len(observations)-1)].stepM)
	scaleM := max(current.stepM, min(neighbourM, m.outageStepM, maxBlindStepM))
	correlation := math.Exp(-max(current.stepM, m.spacingM) / errorCorrelationM)
	described := step{
		lengthM:        current.stepM,
		movement:       roadgraph.MeasureDisplacement(previous.point, current.point),
		distanceWeight: (1 - correlation) / (1 + correlation),
		driftWeight:    correlation / (1 - correlation*correlation),
		detourScaleM:   detourScaleM + scaleM*detourScalePerStep,
		maxPathM:       scaleM*maxDetourRatio + m.radiusM,
		uTurnCost:      uTurnCost,
		isOutage:       current.stepM > m.outageStepM,
	}
	if isReversal(observations, index-1) || isReversal(observations, index) {
		described.uTurnCost = observedUTurnCost
	}
	return described
}

// isReversal reports whether the track turns back at observations[index].
func isReversal(observations []observation, index int) bool {
	if index == 0 || index == len(observations)-1 {
		return false
	}
	chordM := track.MeasureDistanceM(observations[index-1].point, observations[index+1].point)
	return chordM < max(observations[index].stepM, observations[index+1].stepM)
}

// calculateErrorCost follows Student's t distribution, whose heavy tails tolerate a stretch of poor reception.
func (m model) calculateErrorCost(squaredErrorM2 float64) float64 {
	return (errorDegreesOfFreedom + 1) / 2 * math.Log(1+squaredErrorM2/(errorDegreesOfFreedom*m.noiseM*m.noiseM))
}

// calculatePathCost returns the cost of riding path after arrival, where chordM is the length that the step explains.
func (s step) calculatePathCost(arrival roadgraph.Arc, path roadgraph.Path, chordM float64) float64 {
	lengthM, tunnelM := path.LengthM(), measureTunnelLengthM(path)
	spansTunnel := tunnelM > lengthM/2 && lengthM-tunnelM <= maxBlindStepM
	if s.lengthM > maxBlindStepM && !spansTunnel && lengthM > chordM*maxStraightSinuosity {
		return math.Inf(1)
	}
	cost := math.Abs(lengthM-chordM) / s.detourScaleM
	if s.isOutage && tunnelM == 0 {
		cost += outageCost
	}
	for _, span := range path {
		arc := span.Arc()
		cost += span.LengthM()*getRidingCostPerM(arc) + s.calculateTurnCost(arrival, arc)
		arrival = arc
	}
	return cost
}

func (s step) calculateTurnCost(from, to roadgraph.Arc) float64 {
	switch {
	case from.Edge == nil:
		return 0
	case isUTurn(from, to):
		return s.uTurnCost
	case from.Edge.Road.Class.IsPath() != to.Edge.Road.Class.IsPath():
		return pathChangeCost
	case from.Edge.Road.Class != to.Edge.Road.Class:
		return classChangeCost
	default:
		return 0
	}
}

func isUTurn(from, to roadgraph.Arc) bool {
	return from.Edge.ID == to.Edge.ID && from.IsReversed != to.IsReversed
}

// getRidingCostPerM decides between ways that the track cannot tell apart, in favour of the road.
func getRidingCostPerM(arc roadgraph.Arc) float64 {
	var costPerM float64
	switch arc.Edge.Road.Class {
	case roadgraph.ClassCycleway, roadgraph.ClassPath:
		costPerM = pathCostPerM
	case roadgraph.ClassFootway:
		costPerM = footwayCostPerM
	case roadgraph.ClassSteps:
		costPerM = stepsCostPerM
	}
	if arc.Lane().IsWrongWay {
		costPerM += wrongWayCostPerM
	}
	return costPerM
}

func getSearchCost(arc roadgraph.Arc) float64 {
	return 1 + getRidingCostPerM(arc)*searchCostScale
}
