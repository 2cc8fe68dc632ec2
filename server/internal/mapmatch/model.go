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
	// Errors follow Student's t distribution, whose heavy tails tolerate a stretch of poor reception.
	errorDegreesOfFreedom = 4.0

	// Even an exact track needs a radius, because it may have been planned on another map.
	baseRadiusM     = 24.0
	radiusPerNoise  = 3.0
	minSpacingM     = 15.0
	spacingPerNoise = 3.0
	retracePerNoise = 4.0

	// Relative to the median step, a step this long is a leap to a stray fix, or a loss of signal.
	spikeStepRatio  = 4.0
	outageStepRatio = 8.0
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
	spikeStepM  float64
	outageStepM float64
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
	// Some planners write every point twice.
	medianStepM := findQuantile(slices.DeleteFunc(stepsM, func(stepM float64) bool { return stepM == 0 }), 0.5)
	return model{
		noiseM:      noiseM,
		radiusM:     baseRadiusM + noiseM*radiusPerNoise,
		spacingM:    max(noiseM*spacingPerNoise, minSpacingM),
		maxRetraceM: noiseM * retracePerNoise,
		spikeStepM:  max(medianStepM*spikeStepRatio, baseRadiusM),
		outageStepM: max(medianStepM, minSpacingM) * outageStepRatio,
	}
}

// calculateErrorCost returns the cost of a position error, given its square.
func (m model) calculateErrorCost(squaredErrorM2 float64) float64 {
	return (errorDegreesOfFreedom + 1) / 2 * math.Log(1+squaredErrorM2/(errorDegreesOfFreedom*m.noiseM*m.noiseM))
}

// findQuantile sorts values, and returns 0 when there are none.
func findQuantile(values []float64, quantile float64) float64 {
	if len(values) == 0 {
		return 0
	}
	slices.Sort(values)
	return values[int(float64(len(values))*quantile)]
}
