package elevation

import (
	"math"
	"slices"
)

// Radii and lags count samples.
const (
	spikeRadius        = 2
	minSmoothingRadius = 1
	maxSmoothingRadius = 12
	// smoothingRadiusPerM converts roughness to a smoothing radius.
	smoothingRadiusPerM = 1.0
	roughnessLag        = 3
	// Two passes of a moving mean weight the window triangularly.
	smoothingPassCount = 2
)

// smoothElevations requires an elevation in every sample. It smooths in proportion to the noise: an altimeter's trace
// keeps its short ramps, while raw terrain data, which mixes a mountain road with the slopes beside it, is averaged
// over several hundred metres.
func smoothElevations(samples []sample) {
	elevationsM := make([]float64, len(samples))
	for index, current := range samples {
		elevationsM[index] = current.ElevationM
	}
	radius := min(max(int(measureRoughnessM(elevationsM)*smoothingRadiusPerM), minSmoothingRadius), maxSmoothingRadius)
	elevationsM = filterValues(elevationsM, spikeRadius, calculateMedian)
	for range smoothingPassCount {
		elevationsM = filterValues(elevationsM, radius, calculateMean)
	}
	for index, elevationM := range elevationsM {
		samples[index].ElevationM = elevationM
	}
}

// measureRoughnessM returns the median fourth difference, which is near 0 on real slopes and hills of any steepness.
func measureRoughnessM(elevationsM []float64) float64 {
	differencesM := []float64{0}
	for index := range max(len(elevationsM)-4*roughnessLag, 0) {
		var differenceM float64
		for step, weight := range [...]float64{1, -4, 6, -4, 1} {
			differenceM += weight * elevationsM[index+step*roughnessLag]
		}
		differencesM = append(differencesM, math.Abs(differenceM))
	}
	return calculateMedian(differencesM)
}

// filterValues applies reduce to a window around each value. The window shrinks at the ends so that it stays centred.
func filterValues(values []float64, maxRadius int, reduce func([]float64) float64) []float64 {
	filtered := make([]float64, len(values))
	for index := range values {
		radius := min(maxRadius, index, len(values)-1-index)
		filtered[index] = reduce(values[index-radius : index+radius+1])
	}
	return filtered
}

func calculateMedian(values []float64) float64 {
	sorted := slices.Clone(values)
	slices.Sort(sorted)
	return sorted[len(sorted)/2]
}

func calculateMean(values []float64) float64 {
	var sum float64
	for _, value := range values {
		sum += value
	}
	return sum / float64(len(values))
}
