package mapmatch

const (
	// Next to a stretch off the network, the track is still on its way to or from the road while it moves sideways by
	// approachSlope of its length, or lies beyond approachRadiusShare of the radius.
	approachSlope       = 0.2
	approachRadiusShare = 0.5
)

// traceStates fills sequence with the state at lastIndex and, before it, its parents.
func (d *decoder) traceStates(sequence []*state, lastIndex int) {
	for index := len(sequence) - 1; index >= 0; index-- {
		sequence[index] = &d.states[lastIndex]
		lastIndex = int(sequence[index].parentIndex)
	}
}

// tracePieces lays the paths between the states of sequence on the track.
func (d *decoder) tracePieces(sequence []*state, observations []observation) []Piece {
	d.model.disconnectApproaches(sequence, observations)
	spanCount := 0
	for _, current := range sequence {
		spanCount += len(d.getPath(current))
	}
	pieces := make([]Piece, 0, spanCount)
	startDistanceM := observations[0].distanceM
	for index := 1; index < len(sequence); index++ {
		current, endDistanceM := sequence[index], observations[index].distanceM
		switch path := d.getPath(current); {
		case len(path) > 0:
			pieces = appendPieces(pieces, path, startDistanceM, endDistanceM)
		case len(pieces) > 0 && (current.isConnected || !pieces[len(pieces)-1].IsMatched()):
			// The rider stood still, or is still off the network.
			pieces[len(pieces)-1].EndDistanceM = endDistanceM
		case endDistanceM > startDistanceM:
			pieces = append(pieces, Piece{StartDistanceM: startDistanceM, EndDistanceM: endDistanceM})
		}
		startDistanceM = endDistanceM
	}
	return pieces
}

// disconnectApproaches unmatches the steps that lead to a road from off the network, and away from it. A track that
// only crosses a road consists of nothing else.
func (m model) disconnectApproaches(sequence []*state, observations []observation) {
	// visitStep reports whether the step that ends at index belongs to a stretch off the network or adjoins one.
	visitStep := func(index int, adjoinsOffNetwork bool) bool {
		from, to := sequence[index-1], sequence[index]
		if adjoinsOffNetwork && to.isConnected && m.isApproach(from, to, observations[index].movement.LengthM()) {
			to.isConnected, to.pathEndIndex = false, to.pathStartIndex
		}
		return from.isOffNetwork() || to.isOffNetwork() || adjoinsOffNetwork && !to.isConnected
	}
	for index, adjoins := 1, false; index < len(sequence); index++ {
		adjoins = visitStep(index, adjoins)
	}
	for index, adjoins := len(sequence)-1, false; index > 0; index-- {
		adjoins = visitStep(index, adjoins)
	}
}

func (m model) isApproach(from, to *state, stepM float64) bool {
	if from.isInTunnel() || to.isInTunnel() {
		return false
	}
	return to.Displacement.Subtract(from.Displacement).LengthM() > stepM*approachSlope ||
		min(from.DistanceM, to.DistanceM) > m.radiusM*approachRadiusShare
}
