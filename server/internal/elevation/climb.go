package elevation

import (
	"math"

	"voral/server/internal/hazard"
)

const (
	// gainThresholdM is the smallest rise or fall that is not sensor noise.
	gainThresholdM = 5
	// summitThresholdM is the smallest rise before a summit, and the smallest fall between two summits.
	summitThresholdM = 100

	steepGradient       = 0.10
	steepDescentLengthM = 300
	// steepDescentMergeGapM makes one notice of a descent that eases off briefly.
	steepDescentMergeGapM = 1000
)

type climb struct{ bottomIndex, topIndex int }

// findClimbs returns the rises of at least thresholdM. A fall of less than thresholdM does not end a climb.
func findClimbs(samples []sample, thresholdM float64) []climb {
	var climbs []climb
	var current climb
	bottomM, topM := math.Inf(1), math.Inf(-1)
	for index, next := range samples {
		if !next.HasElevation {
			continue
		}
		isFinished := topM-bottomM >= thresholdM && topM-next.ElevationM >= thresholdM
		if isFinished {
			climbs = append(climbs, current)
		}
		if isFinished || next.ElevationM <= bottomM {
			current, bottomM, topM = climb{index, index}, next.ElevationM, next.ElevationM
		} else if next.ElevationM > topM {
			current.topIndex, topM = index, next.ElevationM
		}
	}
	if topM-bottomM >= thresholdM {
		climbs = append(climbs, current)
	}
	return climbs
}

// accumulateGain sets the cumulative gain of a segment's samples, starting from gainM, and returns the last one.
func accumulateGain(samples []sample, gainM float64) float64 {
	risesM := make([]float64, len(samples))
	for _, current := range findClimbs(samples, gainThresholdM) {
		highestM := samples[current.bottomIndex].ElevationM
		for index := current.bottomIndex; index <= current.topIndex; index++ {
			if samples[index].HasElevation && samples[index].ElevationM > highestM {
				risesM[index], highestM = samples[index].ElevationM-highestM, samples[index].ElevationM
			}
		}
	}
	for index, riseM := range risesM {
		gainM += riseM
		samples[index].gainM = gainM
	}
	return gainM
}

func findSummitDistances(samples []sample) []float64 {
	var distancesM []float64
	for _, current := range findClimbs(samples, summitThresholdM) {
		distancesM = append(distancesM, roundToDecimetre(samples[current.topIndex].distanceM))
	}
	return distancesM
}

// findSteepDescents requires an elevation in every sample. A notice's gradient is that of its steepest 300 m, as a
// positive percentage.
func findSteepDescents(samples []sample) []hazard.Notice {
	var notices []hazard.Notice
	for _, top := range samples {
		bottomIndex := findSampleIndex(samples, top.distanceM+steepDescentLengthM)
		if bottomIndex == len(samples) {
			break
		}
		bottom := samples[bottomIndex]
		gradient := roundToDecimetre(top.ElevationM-bottom.ElevationM) / (bottom.distanceM - top.distanceM)
		if gradient <= steepGradient {
			continue
		}
		if len(notices) == 0 || top.distanceM > notices[len(notices)-1].EndDistanceM+steepDescentMergeGapM {
			extent := hazard.Extent{StartDistanceM: top.distanceM, Lat: top.Lat, Lon: top.Lon}
			notices = append(notices, hazard.Notice{Kind: hazard.NoticeSteepDescent, Extent: extent})
		}
		notice := &notices[len(notices)-1]
		notice.EndDistanceM, notice.LengthM = bottom.distanceM, bottom.distanceM-notice.StartDistanceM
		notice.Facts.GradientPercent = max(notice.Facts.GradientPercent, math.Round(gradient*100))
	}
	return notices
}
