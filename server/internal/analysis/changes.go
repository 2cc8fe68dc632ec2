package analysis

import (
	"cmp"
	"slices"

	"voral/server/internal/hazard"
	"voral/server/internal/track"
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
	// NotRecheckedSources were checked by only one of the two analyses, so Items omits their hazards.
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
			if currentStatus != hazard.StatusUnchecked {
				changes.NotRecheckedSources = append(changes.NotRecheckedSources, source)
			}
			continue
		}
		// Segments locate what partial roads lack, whereas a feed or a forecast can fail anywhere.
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
		source := getSource(before.Type)
		// The analysis of a gravel bike does not look for unpaved stretches.
		isIgnored := before.Type == hazard.Unpaved && current.Result.BikeType == BikeGravel
		if !isCompared[source] || hasSuccessor[previousIndex] || isIgnored {
			continue
		}
		if source != SourceRoads || current.Result.isMatchedThroughout(alignment.convertExtent(before.Extent)) {
			changes.Items = append(changes.Items, Change{Kind: ChangeGone, Hazard: before})
		} else if !slices.Contains(changes.NotRecheckedSources, source) {
			changes.NotRecheckedSources = slices.Insert(changes.NotRecheckedSources, 0, source)
		}
	}
	slices.SortStableFunc(changes.Items, func(a, b Change) int {
		return cmp.Compare(a.Hazard.StartDistanceM, b.Hazard.StartDistanceM)
	})
	return changes
}

func (r Result) isMatchedThroughout(extent hazard.Extent) bool {
	return !slices.ContainsFunc(r.Segments, func(segment hazard.RoadSegment) bool {
		return !segment.IsMatched() && hasOverlap(extent, segment.Extent, 0)
	})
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
