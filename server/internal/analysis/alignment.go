package analysis

import (
	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

const (
	// samePointToleranceM absorbs the rounding of stored coordinates.
	samePointToleranceM = 0.1
	// sameHazardToleranceM absorbs a feed's or a map's small correction of a position.
	sameHazardToleranceM = 30
)

// trackAlignment describes two tracks that share a prefix and a suffix. For equal tracks, each is the whole track.
type trackAlignment struct {
	prefixEndM float64
	// suffixStartM is a distance along the current track, and suffixShiftM converts one from the previous track.
	suffixStartM float64
	suffixShiftM float64
}

func alignTracks(previous, current track.Track) trackAlignment {
	previousCount, currentCount := len(previous.Points), len(current.Points)
	isSamePoint := func(previousIndex, currentIndex int) bool {
		return track.MeasureDistanceM(previous.Points[previousIndex], current.Points[currentIndex]) <= samePointToleranceM
	}
	alignment := trackAlignment{suffixStartM: current.LengthM(), suffixShiftM: current.LengthM() - previous.LengthM()}
	pointCount := min(previousCount, currentCount)
	for index := 0; index < pointCount && isSamePoint(index, index); index++ {
		alignment.prefixEndM = current.DistancesM[index]
	}
	for offset := 1; offset <= pointCount && isSamePoint(previousCount-offset, currentCount-offset); offset++ {
		alignment.suffixStartM = current.DistancesM[currentCount-offset]
	}
	return alignment
}

// convertExtent returns the distances on the current track of an extent on the previous one. An end on the replaced
// section moves outwards, so that the result includes the whole replacement.
func (a trackAlignment) convertExtent(before hazard.Extent) hazard.Extent {
	converted := hazard.Extent{StartDistanceM: before.StartDistanceM + a.suffixShiftM, EndDistanceM: before.EndDistanceM}
	if converted.StartDistanceM < a.suffixStartM {
		converted.StartDistanceM = min(before.StartDistanceM, a.prefixEndM)
	}
	if converted.EndDistanceM > a.prefixEndM {
		converted.EndDistanceM = max(before.EndDistanceM+a.suffixShiftM, a.suffixStartM)
	}
	return converted
}

// isSamePosition compares distances on the shared parts, which keeps two passes through one place apart, and
// coordinates between them.
func (a trackAlignment) isSamePosition(before, after hazard.Extent) bool {
	beforeEndM := before.EndDistanceM + a.suffixShiftM
	isInPrefix := max(before.StartDistanceM, after.StartDistanceM) <= a.prefixEndM
	isInSuffix := min(beforeEndM, after.EndDistanceM) >= a.suffixStartM
	if isInPrefix || isInSuffix {
		return isInPrefix && hasOverlap(before, after, 0) || isInSuffix && hasOverlap(before, after, a.suffixShiftM)
	}
	from, to := track.Point{Lat: before.Lat, Lon: before.Lon}, track.Point{Lat: after.Lat, Lon: after.Lon}
	return track.MeasureDistanceM(from, to) <= sameHazardToleranceM
}

// hasOverlap is false for two stretches that only touch, such as the parts of one long run.
func hasOverlap(before, after hazard.Extent, shiftM float64) bool {
	overlapM := min(before.EndDistanceM+shiftM, after.EndDistanceM) - max(before.StartDistanceM+shiftM, after.StartDistanceM)
	shorterM := min(before.EndDistanceM-before.StartDistanceM, after.EndDistanceM-after.StartDistanceM)
	return overlapM >= min(shorterM-sameHazardToleranceM, sameHazardToleranceM)
}
