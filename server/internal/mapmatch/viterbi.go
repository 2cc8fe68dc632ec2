package mapmatch

import (
	"cmp"
	"math"
	"slices"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	beamWidth           = 16.0
	tunnelBeamWidth     = 60.0
	besideTunnelRadiusM = 200.0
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
	// isBesideTunnel is true on a tunnel beyond the model's radius. Nobody surveys a tunnel by satellite, so a line
	// may be drawn well beside it.
	isBesideTunnel bool
}

// getNetworkChangeCost returns the cost of joining or leaving the network at the state.
func (s *state) getNetworkChangeCost() float64 {
	switch {
	case s.Edge == nil:
		return 0
	case s.isBesideTunnel:
		return math.Inf(1)
	case s.Edge.Road.IsTunnel:
		return tunnelWallCost
	default:
		return networkChangeCost
	}
}

// decoder runs the Viterbi algorithm. It reuses its buffers from one segment to the next.
type decoder struct {
	graph  *roadgraph.Graph
	model  model
	search *roadgraph.Search
	// states holds the surviving states of each observation in turn, each group ordered by cost.
	states      []state
	candidates  []state
	projections []roadgraph.Projection
	path        roadgraph.Path
}

func newDecoder(graph *roadgraph.Graph, model model) *decoder {
	return &decoder{graph: graph, model: model, search: roadgraph.NewSearch(graph, getSearchCost)}
}

// decodePieces returns the pieces of the most likely sequence of states.
func (d *decoder) decodePieces(observations []observation) []Piece {
	d.states = d.states[:0]
	d.findCandidates(observations[0].point, nil)
	for index := range d.candidates {
		d.candidates[index].cost = getEndCost(&d.candidates[index])
	}
	d.keepSurvivors(1)
	firstIndex := 0
	for index := 1; index < len(observations); index++ {
		step := d.model.describeStep(observations, index)
		d.findCandidates(observations[index].point, d.states[firstIndex:])
		d.relaxJumps(firstIndex, step)
		for sourceIndex := firstIndex; sourceIndex < len(d.states); sourceIndex++ {
			d.relaxPaths(sourceIndex, observations[index].point, step)
		}
		firstIndex = len(d.states)
		d.keepSurvivors(step.distanceWeight)
	}
	return d.tracePieces(observations, d.findCheapestState(firstIndex, getEndCost))
}

// getEndCost returns the cost of starting or finishing a segment at a state.
func getEndCost(end *state) float64 {
	return max(end.getNetworkChangeCost()-networkChangeCost, 0) / 4
}

// findCandidates fills d.candidates with the states of point, at infinite cost. The off-network state is the first.
func (d *decoder) findCandidates(point track.Point, sources []state) {
	d.projections = d.graph.AppendNearby(d.projections[:0], point, d.model.radiusM, nil)
	nearCount := len(d.projections)
	if nearCount == 0 || slices.ContainsFunc(sources, func(source state) bool { return source.Edge != nil && source.Edge.Road.IsTunnel }) {
		d.projections = d.graph.AppendNearby(d.projections, point, besideTunnelRadiusM, isTunnelRoad)
	}
	d.candidates = append(d.candidates[:0], state{cost: math.Inf(1)})
	for index, projection := range d.projections {
		isBesideTunnel := index >= nearCount
		if isBesideTunnel && projection.DistanceM <= d.model.radiusM || d.hasCandidateAtJunction(projection) {
			continue
		}
		d.candidates = append(d.candidates, state{Projection: projection, cost: math.Inf(1), isBesideTunnel: isBesideTunnel})
	}
}

// hasCandidateAtJunction reports whether projection lies on a junction that another edge already contributed.
func (d *decoder) hasCandidateAtJunction(projection roadgraph.Projection) bool {
	return projection.IsAtJunction() && slices.ContainsFunc(d.candidates[1:], func(candidate state) bool {
		return candidate.Displacement == projection.Displacement && candidate.IsAtJunction()
	})
}

// relaxJumps gives each candidate the cost of reaching it off the network.
func (d *decoder) relaxJumps(firstIndex int, step step) {
	sourceIndex := d.findCheapestState(firstIndex, (*state).getNetworkChangeCost)
	source := &d.states[sourceIndex]
	cost := source.cost + source.getNetworkChangeCost() + step.lengthM*offNetworkCostPerM
	for index := range d.candidates {
		target := &d.candidates[index]
		target.cost, target.parentIndex = cost+target.getNetworkChangeCost(), int32(sourceIndex)
	}
}

// relaxPaths lowers the cost of each candidate that is cheaper to reach by road from the state at sourceIndex.
func (d *decoder) relaxPaths(sourceIndex int, point track.Point, step step) {
	source := &d.states[sourceIndex]
	if source.Edge == nil || step.lengthM > roadgraph.MaxStepM {
		return
	}
	isSearching := false
	for index := 1; index < len(d.candidates); index++ {
		target := &d.candidates[index]
		if source.cost >= target.cost {
			continue
		}
		drift := target.Displacement.Subtract(source.Displacement)
		cost, chordM := source.cost, step.lengthM
		if source.isBesideTunnel || target.isBesideTunnel {
			cost += step.lengthM * besideTunnelCostPerM
		} else {
			cost += d.model.calculateErrorCost(drift.Dot(drift) * step.driftWeight)
			chordM = step.movement.Add(drift).LengthM()
		}
		if cost >= target.cost {
			continue
		}
		if !isSearching {
			d.search.Start(source.Location, point, d.model.radiusM)
			isSearching = true
		}
		var isFound bool
		if d.path, isFound = d.search.AppendPath(d.path[:0], target.Location, step.maxPathM); !isFound {
			continue
		}
		if cost += step.calculatePathCost(source.arrival, d.path, chordM); cost < target.cost {
			target.cost, target.parentIndex, target.isConnected, target.arrival = cost, int32(sourceIndex), true, source.arrival
			if len(d.path) > 0 {
				target.arrival = d.path[len(d.path)-1].Arc()
			}
		}
	}
}

// keepSurvivors adds the cost of each candidate's distance from the track, and keeps those within the beam.
func (d *decoder) keepSurvivors(distanceWeight float64) {
	leastCost := math.Inf(1)
	for index := range d.candidates {
		candidate := &d.candidates[index]
		switch {
		case candidate.Edge == nil:
			candidate.cost += offNetworkPointCost + distanceWeight*d.model.calculateErrorCost(d.model.radiusM*d.model.radiusM)
		case !candidate.isBesideTunnel:
			candidate.cost += distanceWeight * d.model.calculateErrorCost(candidate.DistanceM*candidate.DistanceM)
		}
		leastCost = min(leastCost, candidate.cost)
	}
	firstIndex := len(d.states)
	for _, candidate := range d.candidates {
		excess := candidate.cost - leastCost
		if candidate.Edge == nil || excess < beamWidth || candidate.isConnected && candidate.Edge.Road.IsTunnel && excess < tunnelBeamWidth {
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
			d.search.Start(sequence[index-1].Location, observations[index].point, d.model.radiusM)
			d.path, _ = d.search.AppendPath(d.path, sequence[index].Location, math.Inf(1))
		}
		switch {
		case len(d.path) > 0:
			pieces = appendPieces(pieces, d.path, startDistanceM, endDistanceM)
		case len(pieces) > 0 && (isConnected || !pieces[len(pieces)-1].IsMatched()):
			pieces[len(pieces)-1].EndDistanceM = endDistanceM
		case endDistanceM > startDistanceM:
			pieces = append(pieces, Piece{StartDistanceM: startDistanceM, EndDistanceM: endDistanceM})
		}
		startDistanceM = endDistanceM
	}
	return pieces
}
