package mapmatch

import (
	"math"

	"voral/server/internal/roadgraph"
)

const (
	// A track is evenly spaced when at least minEvenShare of minEvenStepCount or more steps have one length by road.
	minEvenStepCount = 10
	minEvenShare     = 0.6
	// The tolerance of that length follows from its median deviation, which rounding and a different map both raise.
	tolerancePerDeviation = 6.0
	minToleranceM         = 0.2
	maxToleranceShare     = 0.03
	// Over a longer step, too many roads have the interval's length by coincidence.
	maxIntervalM = 350.0

	// unevenStepCost is the cost of a step of another length. It is below uTurnCost, so that a step gains an
	// out-and-back only where the track shows a turn.
	unevenStepCost = 5.0
	// A point on the wrong road also makes a step uneven, so this many steps on either side are decoded again with it.
	unevenNeighbourCount = 2
	// The costly search for a road of the interval's length is limited to states this close to their observations.
	maxExactDistancePerNoise = 3.0
)

// samplingInterval is the distance by road between the points of a resampled track. The zero value is an unknown one.
type samplingInterval struct {
	lengthM    float64
	toleranceM float64
}

func (i samplingInterval) matchesLength(lengthM float64) bool {
	return math.Abs(lengthM-i.lengthM) <= i.toleranceM
}

// correctUnevenSteps decodes again, in place, each step of an evenly spaced track whose road has another length. A
// side road or a turn between two points shows in nothing else.
func (d *decoder) correctUnevenSteps(sequence []*state, observations []observation) {
	interval, isEven := d.estimateInterval(sequence, observations)
	if !isEven {
		return
	}
	for index := 1; index < len(sequence)-1; index++ {
		if !sequence[index].isConnected || interval.matchesLength(d.getPath(sequence[index]).LengthM()) {
			continue
		}
		fromIndex, toIndex := max(index-1-unevenNeighbourCount, 0), min(index+unevenNeighbourCount, len(sequence)-1)
		d.states = append(d.states, *sequence[fromIndex])
		firstEndIndex := d.decodeSteps(len(d.states)-1, observations, fromIndex, toIndex, interval)
		// The new states replace the old ones only if they join the rest of sequence.
		for endIndex := firstEndIndex; endIndex < len(d.states); endIndex++ {
			if end := &d.states[endIndex]; end.isConnected && end.Location == sequence[toIndex].Location {
				d.traceStates(sequence[fromIndex:toIndex+1], endIndex)
			}
		}
	}
}

// estimateInterval returns the interval of an evenly spaced track from its match, and false for any other track.
func (d *decoder) estimateInterval(sequence []*state, observations []observation) (interval samplingInterval, isEven bool) {
	if d.model.noiseM >= minRecordingNoiseM || len(sequence) <= minEvenStepCount {
		return samplingInterval{}, false
	}
	valuesM := make([]float64, len(sequence)-1)
	for index, target := range sequence[1:] {
		valuesM[index] = d.getPath(target).LengthM()
	}
	interval.lengthM = findQuantile(valuesM, 0.5)
	for index, lengthM := range valuesM {
		valuesM[index] = math.Abs(lengthM - interval.lengthM)
	}
	interval.toleranceM = max(findQuantile(valuesM, 0.5)*tolerancePerDeviation, minToleranceM)
	if interval.lengthM > maxIntervalM || interval.toleranceM > interval.lengthM*maxToleranceShare {
		return samplingInterval{}, false
	}
	unevenCount, cutBendCount := 0, 0
	for index := 1; index < len(sequence)-1; index++ {
		if observations[index].stepCount > 1 || !interval.matchesLength(d.getPath(sequence[index]).LengthM()) {
			unevenCount++
		} else if !interval.matchesLength(observations[index].movement.LengthM()) {
			cutBendCount++
		}
	}
	// A planner that keeps the map's nodes and adds evenly spaced points between them cuts no bend. Its short steps are
	// mere remainders.
	return interval, unevenCount <= cutBendCount && float64(unevenCount) <= float64(len(valuesM))*(1-minEvenShare)
}

// applyInterval returns the cost of d.step, given that its cheapest road d.path costs pathCost. When the step's length
// is known, it replaces d.path with a road of that length if there is a plausible one.
func (d *decoder) applyInterval(source, target *state, pathCost float64) float64 {
	interval := d.step.interval
	switch {
	case interval.lengthM == 0 || math.IsInf(pathCost, 1):
		return pathCost
	case interval.matchesLength(d.path.LengthM()):
		return d.step.calculateRidingCost(source.arrival, d.path)
	}
	leastCost := pathCost + unevenStepCost
	if max(source.DistanceM, target.DistanceM) <= d.model.noiseM*maxExactDistancePerNoise {
		d.lengthSearch.VisitPaths(source.Location, target.Location, interval.lengthM, interval.toleranceM, func(path roadgraph.Path) {
			if cost := d.step.calculateRidingCost(source.arrival, path); cost < leastCost {
				leastCost, d.path = cost, path
			}
		})
	}
	return leastCost
}
