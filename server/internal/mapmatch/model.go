package mapmatch

import (
	"math"
	"slices"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	noiseSampleCount = 200
	// Points farther than this from every road are off the network, and say nothing about noise.
	noiseSampleRadiusM = 30.0
	// 68% of normal errors lie within one standard deviation.
	noiseQuantile = 0.68
	// Coordinates with five decimals have this much error.
	minNoiseM = 0.5
	maxNoiseM = 15.0
	// A track with less noise comes from a planner, whose steps vary in length for no physical reason.
	minRecordingNoiseM = 1.5
	// An error and its change follow Student's t distributions, whose heavy tails tolerate a stretch of poor reception.
	distanceDegreesOfFreedom = 10.0
	driftDegreesOfFreedom    = 3.0

	// Even an exact track needs a radius, because it may have been planned on another map.
	baseRadiusM     = 24.0
	radiusPerNoise  = 3.0
	minSpacingM     = 16.0
	spacingPerNoise = 3.0
	retracePerNoise = 9.0

	// Relative to the median step, a step this long is a leap, possibly to a stray fix.
	leapStepRatio = 4.0
	// A track with a longer median step is simplified, and one point may be all that remains of an out-and-back.
	maxDenseStepM = 30.0
)

// model holds the parameters that are estimated from each track.
type model struct {
	// noiseM is the standard deviation of the distance between the track and the road that it follows.
	noiseM float64
	// radiusM is the distance beyond which a road is no candidate.
	radiusM float64
	// spacingM is the least distance between observations. Closer points show noise rather than movement.
	spacingM float64
	// maxRetraceM is the longest out-and-back that noise explains.
	maxRetraceM float64
	// leapStepM is the length from which a step of a recording is abnormal. It is infinite for a planned or
	// simplified track.
	leapStepM float64
}

func estimateModel(graph *roadgraph.Graph, ride track.Track) model {
	var roadDistancesM, stepsM []float64
	for index := 1; index < len(ride.Points); index += len(ride.Points)/noiseSampleCount + 1 {
		stepsM = append(stepsM, ride.DistancesM[index]-ride.DistancesM[index-1])
		if nearest, isFound := graph.FindNearest(ride.Points[index], noiseSampleRadiusM, nil); isFound {
			roadDistancesM = append(roadDistancesM, nearest.DistanceM)
		}
	}
	noiseM := min(max(findQuantile(roadDistancesM, noiseQuantile), minNoiseM), maxNoiseM)
	leapStepM := math.Inf(1)
	if medianStepM := findQuantile(stepsM, 0.5); noiseM >= minRecordingNoiseM && medianStepM <= maxDenseStepM {
		leapStepM = max(medianStepM*leapStepRatio, baseRadiusM)
	}
	radiusM := baseRadiusM + noiseM*radiusPerNoise
	return model{
		noiseM:      noiseM,
		radiusM:     radiusM,
		spacingM:    max(noiseM*spacingPerNoise, minSpacingM),
		maxRetraceM: min(noiseM*retracePerNoise, radiusM),
		leapStepM:   leapStepM,
	}
}

// calculateDistanceCost returns the cost of an observation at distanceM from its road.
func (m model) calculateDistanceCost(distanceM float64, step *step) float64 {
	return step.distanceWeight * m.calculateErrorCost(distanceM*distanceM, distanceDegreesOfFreedom)
}

// calculateDriftCost returns the cost of a change of the error by driftM over step.
func (m model) calculateDriftCost(driftM float64, step *step) float64 {
	return m.calculateErrorCost(driftM*driftM*step.driftWeight, driftDegreesOfFreedom)
}

func (m model) calculateErrorCost(squaredErrorM2, degreesOfFreedom float64) float64 {
	return (degreesOfFreedom + 1) / 2 * math.Log(1+squaredErrorM2/(degreesOfFreedom*m.noiseM*m.noiseM))
}

// findQuantile sorts values, and returns 0 when there are none.
func findQuantile(values []float64, quantile float64) float64 {
	if len(values) == 0 {
		return 0
	}
	slices.Sort(values)
	return values[int(float64(len(values))*quantile)]
}
