package analysis

import (
	"cmp"
	"slices"

	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

const (
	// samePointToleranceM absorbs the rounding of stored coordinates.
	samePointToleranceM = 0.1
	// sameHazardToleranceM absorbs a feed's or a map's small correction of a position.
	sameHazardToleranceM = 30
)

// ChangeKind is the way in which a hazard differs from the previous analysis.
type ChangeKind string

// Change kinds.
const (
	ChangeNew   ChangeKind = "new"
	ChangeGone  ChangeKind = "gone"
	ChangeWorse ChangeKind = "worse"
)

// Change is one hazard that differs. It is stored as JSON, so field names are a storage format.
type Change struct {
	Kind   ChangeKind    `json:"kind"`
	Hazard hazard.Hazard `json:"hazard"`
	// HazardIndex is the index in the current result. It is nil for ChangeGone.
	HazardIndex *int `json:"hazardIndex,omitempty"`
}

// Changes holds the differences between two analyses. It is stored as JSON, so field names are a storage format.
type Changes struct {
	// Items is ordered by distance.
	Items []Change `json:"items"`
	// NotRecheckedSources were checked before but not now, so their hazards may still be there.
	NotRecheckedSources []Source `json:"notRecheckedSources"`
}

// Version is a result with the track that it refers to.
type Version struct {
	Track  track.Track
	Result Result
}

// FindChanges compares two analyses of a route on the sources that both checked. Their tracks may differ by a detour.
func FindChanges(previous, current Version) Changes {
	var changes Changes
	isCompared := map[Source]bool{}
	for _, source := range Sources {
		previousStatus, currentStatus := previous.Result.Checks[source].Status, current.Result.Checks[source].Status
		if previousStatus == hazard.StatusUnchecked {
			continue
		}
		// Partial roads lack the same stretches each time, whereas a feed or a forecast can fail anywhere.
		isCompared[source] = currentStatus == hazard.StatusChecked || source == SourceRoads && currentStatus == previousStatus
		if !isCompared[source] {
			changes.NotRecheckedSources = append(changes.NotRecheckedSources, source)
		}
	}

	alignment := alignTracks(previous.Track, current.Track)
	hasSuccessor := make([]bool, len(previous.Result.Hazards))
	for currentIndex, after := range current.Result.Hazards {
		var previousSeverity hazard.Severity
		for previousIndex, before := range previous.Result.Hazards {
			if isSameKind(before, after) && alignment.isSamePosition(before.Extent, after.Extent) {
				hasSuccessor[previousIndex] = true
				previousSeverity = max(previousSeverity, before.Severity)
			}
		}
		if isCompared[getSource(after.Type)] && after.Severity > previousSeverity {
			kind := ChangeWorse
			if previousSeverity == 0 {
				kind = ChangeNew
			}
			changes.Items = append(changes.Items, Change{Kind: kind, Hazard: after, HazardIndex: &currentIndex})
		}
	}
	for previousIndex, before := range previous.Result.Hazards {
		if isCompared[getSource(before.Type)] && !hasSuccessor[previousIndex] {
			changes.Items = append(changes.Items, Change{Kind: ChangeGone, Hazard: before})
		}
	}
	slices.SortStableFunc(changes.Items, func(a, b Change) int {
		return cmp.Compare(a.Hazard.StartDistanceM, b.Hazard.StartDistanceM)
	})
	return changes
}

func getSource(hazardType hazard.Type) Source {
	switch hazardType {
	case hazard.Roadworks, hazard.Closure:
		return SourceIncidents
	case hazard.Weather:
		return SourceWeather
	default:
		return SourceRoads
	}
}

// isSameKind tells wind from rain, so that one replacing the other is reported.
func isSameKind(before, after hazard.Hazard) bool {
	return before.Type == after.Type && (before.Type != hazard.Weather || before.Cause == after.Cause)
}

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
