package mapmatch

import (
	"cmp"
	"math"
	"slices"

	"voral/server/internal/roadgraph"
)

const (
	// A state is dropped when it costs this much more than the cheapest one.
	beamWidth = 13.0
	// A line beside a tunnel may follow a road on the surface for a while, so a tunnel state is kept for longer.
	tunnelBeamWidth = 120.0

	// No real ride needs this much search, but points scattered over a city would need hours. The rest stays unmatched.
	maxSettledCount = 1_500_000

	// typicalStateCount is the number of states per observation that the buffers start with.
	typicalStateCount = 4
)

// decoder runs the Viterbi algorithm. It reuses its buffers from one segment to the next.
type decoder struct {
	graph        *roadgraph.Graph
	model        model
	search       *roadgraph.Search
	lengthSearch *roadgraph.LengthSearch
	// step is the step being decoded, from which search takes its costs.
	step step
	// states holds the surviving states of each observation in turn.
	states []state
	// spans holds the path of each state from its parent.
	spans []roadgraph.Span
	// candidates holds the states at the end of step, which lie within candidateRadiusM and cost at least leastCost.
	candidates       []state
	candidateRadiusM float64
	leastCost        float64
	isSearchStarted  bool
	projections      []roadgraph.Projection
	path             roadgraph.Path
}

func newDecoder(graph *roadgraph.Graph, model model) *decoder {
	decoder := &decoder{graph: graph, model: model, lengthSearch: roadgraph.NewLengthSearch(graph)}
	decoder.search = roadgraph.NewSearch(graph, decoder.step.getSearchCost)
	decoder.search.GetTurnCost = decoder.step.getSearchTurnCost
	return decoder
}

// decodePieces returns the pieces of the most likely sequence of states.
func (d *decoder) decodePieces(observations []observation) []Piece {
	d.states = slices.Grow(d.states[:0], len(observations)*typicalStateCount)
	d.spans = slices.Grow(d.spans[:0], len(observations)*typicalStateCount)
	d.step, d.leastCost = step{end: observations[0].point, distanceWeight: 1}, math.Inf(1)
	d.findCandidates(nil)
	for index := range d.candidates {
		d.setCost(&d.candidates[index], d.candidates[index].getEndCost()+d.candidates[index].emissionCost)
	}
	d.keepSurvivors()
	firstIndex := d.decodeSteps(0, observations, 0, len(observations)-1, samplingInterval{})
	sequence := make([]*state, len(observations))
	d.traceStates(sequence, d.findCheapestState(firstIndex, (*state).getEndCost))
	d.correctUnevenSteps(sequence, observations)
	return d.tracePieces(sequence, observations)
}

// decodeSteps advances from the states of observations[fromIndex], which are d.states[firstIndex:], to those of
// observations[toIndex], and returns the index at which these start.
func (d *decoder) decodeSteps(firstIndex int, observations []observation, fromIndex, toIndex int, interval samplingInterval) int {
	for index := fromIndex + 1; index <= toIndex; index++ {
		d.step, d.leastCost = d.model.describeStep(observations, index, interval), math.Inf(1)
		d.findCandidates(d.states[firstIndex:])
		d.relaxJumps(firstIndex)
		for sourceIndex := firstIndex; sourceIndex < len(d.states); sourceIndex++ {
			d.relaxPaths(sourceIndex)
		}
		firstIndex = len(d.states)
		d.keepSurvivors()
	}
	return firstIndex
}

func (d *decoder) setCost(candidate *state, cost float64) {
	candidate.cost, d.leastCost = cost, min(d.leastCost, cost)
}

// getBeamLimit returns the cost from which candidate is dropped, when a road leads to it.
func (d *decoder) getBeamLimit(candidate *state) float64 {
	if candidate.isInTunnel() {
		return d.leastCost + tunnelBeamWidth
	}
	return d.leastCost + beamWidth
}

// relaxJumps gives each candidate the cost of reaching it off the network.
func (d *decoder) relaxJumps(firstIndex int) {
	sourceIndex := d.findCheapestState(firstIndex, (*state).getNetworkChangeCost)
	source := &d.states[sourceIndex]
	cost := source.cost + source.getNetworkChangeCost() + d.step.lengthM*offNetworkCostPerM
	for index := range d.candidates {
		target := &d.candidates[index]
		target.parentIndex = int32(sourceIndex)
		d.setCost(target, cost+target.getNetworkChangeCost()+target.emissionCost)
	}
}

// relaxPaths lowers the cost of each candidate that is cheaper to reach by road from the state at sourceIndex.
func (d *decoder) relaxPaths(sourceIndex int) {
	source := &d.states[sourceIndex]
	if source.isOffNetwork() || !d.canSearch(d.step.lengthM) {
		return
	}
	d.isSearchStarted = false
	for index := 1; index < len(d.candidates); index++ {
		target := &d.candidates[index]
		maxCost := min(target.cost, d.getBeamLimit(target))
		if source.cost+target.emissionCost >= maxCost {
			continue
		}
		if cost := d.calculateCostVia(source, target, maxCost); cost < maxCost {
			d.setCost(target, cost)
			d.connectStates(sourceIndex, target)
		}
	}
}

func (d *decoder) canSearch(stepM float64) bool {
	return stepM <= roadgraph.MaxStepM && d.search.SettledCount <= maxSettledCount
}

// connectStates records that d.path leads from the state at sourceIndex to target.
func (d *decoder) connectStates(sourceIndex int, target *state) {
	target.parentIndex, target.isConnected, target.arrival = int32(sourceIndex), true, d.states[sourceIndex].arrival
	target.pathStartIndex, target.pathEndIndex = int32(len(d.spans)), int32(len(d.spans)+len(d.path))
	if d.spans = append(d.spans, d.path...); len(d.path) > 0 {
		target.arrival = d.path[len(d.path)-1].Arc()
	}
}

// getPath returns the road that leads to target from its parent.
func (d *decoder) getPath(target *state) roadgraph.Path {
	return d.spans[target.pathStartIndex:target.pathEndIndex]
}

// calculateCostVia returns the cost of target when reached from source, and leaves the road in d.path. It gives up as
// soon as the cost reaches maxCost.
func (d *decoder) calculateCostVia(source, target *state, maxCost float64) float64 {
	cost, chordM := source.cost+target.emissionCost, d.step.lengthM
	if !source.isBesideTunnel && !target.isBesideTunnel {
		drift := target.Displacement.Subtract(source.Displacement)
		cost += d.model.calculateDriftCost(drift.LengthM(), &d.step)
		chordM = d.step.movement.Add(drift).LengthM()
	}
	if cost >= maxCost || !d.findPath(source, target, chordM+(maxCost-cost)*d.step.detourM) {
		return math.Inf(1)
	}
	return cost + d.applyInterval(source, target, d.step.calculatePathCost(source.arrival, d.path, chordM))
}

// findPath sets d.path to the road from source to target. Reset d.isSearchStarted for each new source.
func (d *decoder) findPath(source, target *state, maxSearchCost float64) (isFound bool) {
	d.path = d.path[:0]
	// Most steps stay on one edge, and need no search.
	direct := roadgraph.Span{Edge: target.Edge, FromM: source.OffsetM, ToM: target.OffsetM}
	if source.Edge.ID == target.Edge.ID && direct.LengthM() <= d.step.lengthM+d.step.detourM {
		if direct.LengthM() > 0 {
			d.path = append(d.path, direct)
		}
		return true
	}
	if !d.isSearchStarted {
		// In a tunnel, the shorter path back must not hide the path ahead. Elsewhere, a point often marks a turn.
		d.search.OriginArrival = roadgraph.Arc{}
		if source.isInTunnel() {
			d.search.OriginArrival = source.arrival
		}
		d.search.Start(source.Location, d.step.end, d.candidateRadiusM)
		d.isSearchStarted = true
	}
	d.path, isFound = d.search.AppendPath(d.path, target.Location, min(maxSearchCost, d.step.maxSearchCost))
	return isFound
}

// keepSurvivors appends to d.states the candidates within the beam, and the off-network state.
func (d *decoder) keepSurvivors() {
	firstIndex := len(d.states)
	for index := 1; index < len(d.candidates); index++ {
		candidate := &d.candidates[index]
		if candidate.cost < d.leastCost+beamWidth || candidate.isConnected && candidate.cost < d.getBeamLimit(candidate) {
			d.states = append(d.states, *candidate)
		}
	}
	// Relaxing from the cheapest source first lets most other transitions be skipped.
	slices.SortFunc(d.states[firstIndex:], func(a, b state) int { return cmp.Compare(a.cost, b.cost) })
	d.states = append(d.states, d.candidates[0])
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
