package mapmatch

import (
	"slices"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	minNoiseM       = 1.0
	maxNoiseM       = 15.0
	baseRadiusM     = 22.0
	radiusPerNoise  = 3.0
	minSpacingM     = 12.0
	spacingPerNoise = 3.5
	retracePerNoise = 6.0
)

const (
	noiseSampleCount = 200
	// Points farther than this from every road are off the network, and say nothing about noise.
	noiseSampleRadiusM = 30.0
	// 68% of normal errors lie within one standard deviation.
	noiseQuantile = 0.68
	// A step this many times as long as the median one means that the receiver lost its signal.
	outageStepRatio = 8
)

// model holds the parameters that are estimated from each track.
type model struct {
	// noiseM is the standard deviation of the distance between the track and the road that it follows.
	noiseM float64
	// radiusM is the distance beyond which a road is no candidate.
	radiusM float64
	// spacingM is the least distance between observations. Closer points show noise rather than movement.
	spacingM    float64
	maxRetraceM float64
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
	spacingM := max(noiseM*spacingPerNoise, minSpacingM)
	return model{
		noiseM:      noiseM,
		radiusM:     baseRadiusM + noiseM*radiusPerNoise,
		spacingM:    spacingM,
		maxRetraceM: noiseM * retracePerNoise,
		outageStepM: max(findQuantile(stepsM, 0.5), minSpacingM) * outageStepRatio,
	}
}

// findQuantile sorts values, and returns 0 when there are none.
func findQuantile(values []float64, quantile float64) float64 {
	if len(values) == 0 {
		return 0
	}
	slices.Sort(values)
	return values[int(float64(len(values))*quantile)]
}
