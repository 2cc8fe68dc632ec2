package mapmatch

import (
	"cmp"
	"math"
	"slices"

	"voral/server/internal/roadgraph"
)

const (
	// A state is dropped when it costs this much more than the cheapest one.
	beamWidth = 16.0
	// A line beside a tunnel may follow a road on the surface for a while, so a tunnel state is kept for longer.
	tunnelBeamWidth = 80.0
)

// decoder runs the Viterbi algorithm. It reuses its buffers from one segment to the next.
type decoder struct {
	graph  *roadgraph.Graph
	model  model
	search *roadgraph.Search
	// step is the step being decoded, from which search takes its costs.
	step step
	// states holds the surviving states of each observation in turn, each group ordered by cost.
	states      []state
	candidates  []state
	projections []roadgraph.Projection
	path        roadgraph.Path
}

func newDecoder(graph *roadgraph.Graph, model model) *decoder {
	decoder := &decoder{graph: graph, model: model}
	decoder.search = roadgraph.NewSearch(graph, decoder.step.getSearchCost)
	decoder.search.GetTurnCost = decoder.step.getSearchTurnCost
	return decoder
}

// decodePieces returns the pieces of the most likely sequence of states.
func (d *decoder) decodePieces(observations []observation) []Piece {
	d.states, d.step = d.states[:0], step{distanceWeight: 1}
	d.findCandidates(observations[0].point, nil)
	for index := range d.candidates {
		d.candidates[index].cost = d.candidates[index].getEndCost()
	}
	d.keepSurvivors()
	firstIndex := 0
	for index := 1; index < len(observations); index++ {
		d.step = d.model.describeStep(observations, index)
		d.findCandidates(d.step.end, d.states[firstIndex:])
		d.relaxJumps(firstIndex)
		for sourceIndex := firstIndex; sourceIndex < len(d.states); sourceIndex++ {
			d.relaxPaths(sourceIndex)
		}
		firstIndex = len(d.states)
		d.keepSurvivors()
	}
	return d.tracePieces(observations, d.findCheapestState(firstIndex, (*state).getEndCost))
}

// relaxJumps gives each candidate the cost of reaching it off the network.
func (d *decoder) relaxJumps(firstIndex int) {
	sourceIndex := d.findCheapestState(firstIndex, (*state).getNetworkChangeCost)
	source := &d.states[sourceIndex]
	cost := source.cost + source.getNetworkChangeCost() + d.step.lengthM*offNetworkCostPerM
	for index := range d.candidates {
		target := &d.candidates[index]
		target.cost, target.parentIndex = cost+target.getNetworkChangeCost(), int32(sourceIndex)
	}
}

// relaxPaths lowers the cost of each candidate that is cheaper to reach by road from the state at sourceIndex.
func (d *decoder) relaxPaths(sourceIndex int) {
	source := &d.states[sourceIndex]
	if source.isOffNetwork() || d.step.lengthM > roadgraph.MaxStepM {
		return
	}
	d.search.Start(source.Location, d.step.end, d.model.radiusM)
	for index := 1; index < len(d.candidates); index++ {
		if target := &d.candidates[index]; source.cost < target.cost && d.relaxPath(source, target) {
			target.parentIndex, target.isConnected = int32(sourceIndex), true
		}
	}
}

// relaxPath sets the cost and arrival of target to those via source, if that is cheaper, and reports whether it is.
func (d *decoder) relaxPath(source, target *state) bool {
	cost, chordM := source.cost, d.step.lengthM
	if source.isBesideTunnel || target.isBesideTunnel {
		cost += chordM * besideTunnelCostPerM
	} else {
		drift := target.Displacement.Subtract(source.Displacement)
		cost += d.model.calculateErrorCost(drift.Dot(drift) * d.step.driftWeight)
		chordM = d.step.movement.Add(drift).LengthM()
	}
	if cost >= target.cost {
		return false
	}
	breakEvenM := chordM + (target.cost-cost)*d.step.detourM
	var isFound bool
	if d.path, isFound = d.search.AppendPath(d.path[:0], target.Location, min(breakEvenM, d.step.maxSearchCost)); !isFound {
		return false
	}
	if cost += d.step.calculatePathCost(source.arrival, d.path, chordM); cost >= target.cost {
		return false
	}
	target.cost, target.arrival = cost, source.arrival
	if len(d.path) > 0 {
		target.arrival = d.path[len(d.path)-1].Arc()
	}
	return true
}

// keepSurvivors adds the emission cost to each candidate, and appends those within the beam to d.states.
func (d *decoder) keepSurvivors() {
	leastCost := math.Inf(1)
	for index := range d.candidates {
		candidate := &d.candidates[index]
		candidate.cost += d.model.calculateEmissionCost(candidate, &d.step)
		leastCost = min(leastCost, candidate.cost)
	}
	firstIndex := len(d.states)
	for _, candidate := range d.candidates {
		excess := candidate.cost - leastCost
		if candidate.isOffNetwork() || excess < beamWidth || candidate.isInTunnel() && candidate.isConnected && excess < tunnelBeamWidth {
			d.states = append(d.states, candidate)
		}
	}
	slices.SortFunc(d.states[firstIndex:], func(a, b state) int { return cmp.Compare(a.cost, b.cost) })
}

// findCheapestState returns the index, from firstIndex on, of the state whose cost plus getExtraCost is least.
func (d *decoder) findCheapestState(firstIndex int, getExtraCost func(*state) float64) int {
	cheapestIndex, leastCost := firstIndex, math.Inf(1)
	for index := firstIndex; index < len(d.states); index++ {
		if cost := d.states[index].cost + getExtraCost(&d.states[index]); cost < leastCost {
			cheapestIndex, leastCost = index, cost
		}
	}
	return cheapestIndex
}

// tracePieces follows the parents of the state at lastIndex, and finds the paths between them again.
func (d *decoder) tracePieces(observations []observation, lastIndex int) []Piece {
	sequence := make([]*state, len(observations))
	for index := len(sequence) - 1; index >= 0; index-- {
		sequence[index] = &d.states[lastIndex]
		lastIndex = int(sequence[index].parentIndex)
	}
	pieces := make([]Piece, 0, len(observations))
	startDistanceM := observations[0].distanceM
	for index := 1; index < len(sequence); index++ {
		endDistanceM, isConnected := observations[index].distanceM, sequence[index].isConnected
		d.path = d.path[:0]
		if isConnected {
			d.step = d.model.describeStep(observations, index)
			d.search.Start(sequence[index-1].Location, d.step.end, d.model.radiusM)
			d.path, isConnected = d.search.AppendPath(d.path, sequence[index].Location, d.step.maxSearchCost)
		}
		switch {
		case len(d.path) > 0:
			pieces = appendPieces(pieces, d.path, startDistanceM, endDistanceM)
		case len(pieces) > 0 && (isConnected || !pieces[len(pieces)-1].IsMatched()):
			// The rider stood still, or is still off the network.
			pieces[len(pieces)-1].EndDistanceM = endDistanceM
		case endDistanceM > startDistanceM:
			pieces = append(pieces, Piece{StartDistanceM: startDistanceM, EndDistanceM: endDistanceM})
		}
		startDistanceM = endDistanceM
	}
	return pieces
}
