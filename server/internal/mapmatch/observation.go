package mapmatch

import (
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	// A track that runs this many times its net displacement is drifting around a stop.
	stopSinuosity = 3.0
	// A corner is kept when cutting it would shorten the track by this many times the noise.
	cornerPerNoise = 1.5
	// This many fixes on either side of a leap show the direction of travel.
	turnNeighbourCount = 12

	// A step lacks fixes when it is this many times the median of the lostFixNeighbourCount steps on either side.
	lostFixStepRatio      = 3.0
	lostFixNeighbourCount = 6
	// Among steady fixes, one missing fix shows: a lower ratio suffices when the step exceeds the others by this margin.
	steadyLostFixStepRatio = 1.8
	steadyLostFixMargin    = 1.4
	// At walking pace, noise alone gives a shorter step that ratio.
	minLostFixStepM = 12.0
)

// observation is a track point that takes part in the model.
type observation struct {
	point     track.Point
	distanceM float64
	// movement leads here from the previous observation, over stepCount steps of the track.
	movement  roadgraph.Vector
	stepCount int32
	// followsLostFixes is true when a recording lacks fixes just before the point.
	followsLostFixes bool
}

// selectObservations thins the points of one segment to the model's spacing. It keeps both ends and sharp corners.
func (m model) selectObservations(points []track.Point, distancesM []float64) []observation {
	capacity := min(len(points), int((distancesM[len(points)-1]-distancesM[0])/m.spacingM)+2)
	observations := append(make([]observation, 0, capacity), observation{point: points[0], distanceM: distancesM[0]})
	keptIndex := 0
	keepPoint := func(index int) {
		observations = append(observations, observation{
			point:            points[index],
			distanceM:        distancesM[index],
			movement:         roadgraph.MeasureDisplacement(points[keptIndex], points[index]),
			stepCount:        int32(index - keptIndex),
			followsLostFixes: m.followsLostFixes(distancesM[:len(points)], index),
		})
		keptIndex = index
	}
	for index := 1; index < len(points); index++ {
		if index < len(points)-1 && (!m.hasMoved(points, distancesM, keptIndex, index) || m.isSpike(points, distancesM, index)) {
			continue
		}
		if cornerIndex, isCorner := m.findCorner(points, distancesM, keptIndex, index); isCorner {
			keepPoint(cornerIndex)
		}
		keepPoint(index)
	}
	return observations
}

// followsLostFixes reports whether a recording lacks fixes just before index. The reference is the neighbouring steps,
// because a descent has several times the step of a climb.
func (m model) followsLostFixes(distancesM []float64, index int) bool {
	stepM := distancesM[index] - distancesM[index-1]
	if m.noiseM < minRecordingNoiseM || stepM < minLostFixStepM {
		return false
	}
	windowM := distancesM[max(index-1-lostFixNeighbourCount, 0):min(index+1+lostFixNeighbourCount, len(distancesM))]
	stepsM := make([]float64, 0, 2*lostFixNeighbourCount+1)
	for startIndex, endM := range windowM[1:] {
		stepsM = append(stepsM, endM-windowM[startIndex])
	}
	medianM := findQuantile(stepsM, 0.5)
	return stepM > medianM*lostFixStepRatio || stepM > medianM*steadyLostFixStepRatio && stepM > findQuantile(stepsM, 0.9)*steadyLostFixMargin
}

func (m model) hasMoved(points []track.Point, distancesM []float64, fromIndex, toIndex int) bool {
	alongTrackM := distancesM[toIndex] - distancesM[fromIndex]
	if alongTrackM < m.spacingM {
		return false
	}
	chordM := measureChordM(points[fromIndex], points[toIndex])
	return chordM >= m.radiusM || chordM >= m.spacingM && alongTrackM <= chordM*stopSinuosity
}

// findCorner returns the point between two indexes whose omission would shorten the track most. A stop has none.
func (m model) findCorner(points []track.Point, distancesM []float64, fromIndex, toIndex int) (int, bool) {
	alongTrackM, chordM := distancesM[toIndex]-distancesM[fromIndex], measureChordM(points[fromIndex], points[toIndex])
	cornerIndex, longestM := 0, max(chordM+m.noiseM*cornerPerNoise, alongTrackM/stopSinuosity)
	for index := fromIndex + 1; index < toIndex && alongTrackM > longestM; index++ {
		viaM := measureChordM(points[fromIndex], points[index]) + measureChordM(points[index], points[toIndex])
		if viaM > longestM && !m.isSpike(points, distancesM, index) {
			cornerIndex, longestM = index, viaM
		}
	}
	return cornerIndex, cornerIndex > 0
}

// isSpike reports whether the inner point at index is one stray fix: the track leaps to it and straight back.
func (m model) isSpike(points []track.Point, distancesM []float64, index int) bool {
	leapM := min(distancesM[index]-distancesM[index-1], distancesM[index+1]-distancesM[index])
	// A planner's U-turn returns to the very same point, which a receiver never does.
	return leapM > m.leapStepM && points[index-1] != points[index+1] && measureChordM(points[index-1], points[index+1]) < m.radiusM &&
		!m.isTurningPoint(points, index)
}

// isTurningPoint reports whether the track approaches the inner point at index before it, and recedes after it. The
// point may then be the only fix beyond a tunnel.
func (m model) isTurningPoint(points []track.Point, index int) bool {
	isReceding := func(nearIndex, farIndex int) bool {
		return measureChordM(points[index], points[farIndex])-measureChordM(points[index], points[nearIndex]) > m.spacingM
	}
	return isReceding(index-1, max(index-turnNeighbourCount, 0)) && isReceding(index+1, min(index+turnNeighbourCount, len(points)-1))
}

func measureChordM(from, to track.Point) float64 {
	return roadgraph.MeasureDisplacement(from, to).LengthM()
}
