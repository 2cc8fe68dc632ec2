package detour

import (
	"cmp"
	"slices"

	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/track"
	"voral/server/internal/weather"
)

const (
	// overlapToleranceM keeps a hazard that ends at a junction from counting beyond it.
	overlapToleranceM = 1.0
	// closureReachM is how far from a closure's end a detour can be and still be reported as passing near it.
	closureReachM = 100.0
	// uncheckedToleranceM allows for the sampling error of a source's unchecked distance.
	uncheckedToleranceM = 250.0
)

var rankByStatus = map[hazard.SourceStatus]int{hazard.StatusPartial: 1, hazard.StatusChecked: 2}

// Candidate is a detour with the whole new route and its analysis.
type Candidate struct {
	Detour
	analysis.Version
	AddedDistanceM float64
}

// overlapsDetour reports whether an extent of the new route lies on the detour.
func (c Candidate) overlapsDetour(extent hazard.Extent) bool {
	return overlapsInterval(extent, c.StartDistanceM, c.EndDistanceM+c.AddedDistanceM)
}

func overlapsInterval(extent hazard.Extent, startM, endM float64) bool {
	toleranceM := min(overlapToleranceM, (extent.EndDistanceM-extent.StartDistanceM)/2)
	return extent.StartDistanceM+toleranceM <= endM && extent.EndDistanceM-toleranceM >= startM
}

// listDisqualifyingHazards returns the hazards on the detour of candidate that rule it out.
func (p Problem) listDisqualifyingHazards(candidate Candidate) []hazard.Hazard {
	return slices.DeleteFunc(slices.Clone(candidate.Result.Hazards), func(found hazard.Hazard) bool {
		return !candidate.overlapsDetour(found.Extent) || p.isTolerable(found)
	})
}

// isTolerable reports whether a detour may have found on it.
func (p Problem) isTolerable(found hazard.Hazard) bool {
	switch found.Type {
	case hazard.Unpaved:
		return false
	case hazard.Closure:
		// A road that is closed from junction to junction cannot be bypassed without passing its ends.
		return found.Severity < p.Target.Severity && p.isAtTargetEnd(found)
	default:
		return found.Type != p.Target.Type || found.Severity < p.Target.Severity
	}
}

func (p Problem) isAtTargetEnd(found hazard.Hazard) bool {
	position := track.Point{Lat: found.Lat, Lon: found.Lon}
	start, end := p.Track.InterpolatePoint(p.Target.StartDistanceM), p.Track.InterpolatePoint(p.Target.EndDistanceM)
	return min(track.MeasureDistanceM(position, start), track.MeasureDistanceM(position, end)) <= closureReachM
}

// isNoWorse reports whether candidate keeps the score and the weighted sum without leaving more unchecked.
func (p Problem) isNoWorse(candidate Candidate) bool {
	current, next := p.Result, candidate.Result
	isLessChecked := func(source analysis.Source) bool {
		before, after := current.Checks[source], next.Checks[source]
		return rankByStatus[after.Status] < rankByStatus[before.Status] ||
			before.Status == hazard.StatusPartial && after.UncheckedDistanceM > before.UncheckedDistanceM+uncheckedToleranceM
	}
	isUnmatchedOnDetour := func(segment hazard.RoadSegment) bool {
		return !segment.IsMatched() && candidate.overlapsDetour(segment.Extent)
	}
	return next.Score != nil && next.Score.Value >= current.Score.Value && next.Score.WeightedSum <= current.Score.WeightedSum &&
		!slices.ContainsFunc(analysis.Sources, isLessChecked) && !slices.ContainsFunc(next.Segments, isUnmatchedOnDetour) &&
		countMissingForecasts(next.Weather) <= countMissingForecasts(current.Weather)
}

func countMissingForecasts(report *weather.Report) int {
	if report == nil || report.Status != hazard.StatusPartial {
		return 0
	}
	missingCount := 0
	for _, sample := range report.Samples {
		if sample.Values == nil {
			missingCount++
		}
	}
	return missingCount
}

// compareCandidates puts the safest candidate first, and then the one that changes the ride least.
func compareCandidates(a, b Candidate) int {
	return cmp.Or(
		cmp.Compare(b.Result.Score.Value, a.Result.Score.Value),
		cmp.Compare(a.Result.Score.WeightedSum, b.Result.Score.WeightedSum),
		compareChanges(a.Detour, b.Detour),
	)
}
