package mapmatch

import "voral/server/internal/track"

// A track that runs this many times its net displacement is drifting around a stop.
const stopSinuosity = 3.0

// observation is a track point that takes part in the model.
type observation struct {
	point     track.Point
	distanceM float64
	// stepM is the straight distance from the previous observation.
	stepM float64
}

// selectObservations thins the points of one segment to the model's spacing, and keeps both ends.
func selectObservations(points []track.Point, distancesM []float64, model model) []observation {
	observations := []observation{{point: points[0], distanceM: distancesM[0]}}
	for index := 1; index < len(points); index++ {
		previous := observations[len(observations)-1]
		alongTrackM, isLast := distancesM[index]-previous.distanceM, index == len(points)-1
		if alongTrackM < model.spacingM && !isLast {
			continue
		}
		stepM := track.MeasureDistanceM(previous.point, points[index])
		isStopped := stepM < model.radiusM && alongTrackM > stepM*stopSinuosity
		if isLast || stepM >= model.spacingM && !isStopped && !isSpike(points, distancesM, index, model) {
			observations = append(observations, observation{points[index], distancesM[index], stepM})
		}
	}
	return observations
}

// isSpike reports whether the inner point at index is one stray fix: the track leaps to it and straight back.
func isSpike(points []track.Point, distancesM []float64, index int, model model) bool {
	leapM := min(distancesM[index]-distancesM[index-1], distancesM[index+1]-distancesM[index])
	if leapM < model.radiusM || model.noiseM == minNoiseM {
		return false
	}
	return leapM > model.outageStepM/2 && track.MeasureDistanceM(points[index-1], points[index+1]) < model.radiusM
}
