package elevation

import (
	"fmt"
	"math"
	"sort"

	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

const (
	sampleSpacingM = 20.0
	// maxSampleCount widens the spacing on tracks over 2,000 km.
	maxSampleCount = 100_000
	// A dropout of recorded elevation within either limit is interpolated; a longer one is unknown.
	maxDropoutLengthM    = 500
	maxDropoutPointCount = 2
	// portalMarginM moves the ends of a tunnel's interpolation away from the slope above its portals.
	portalMarginM = 30
)

// sample is a position on a track. The samples of a segment are evenly spaced, so that no result depends on how
// densely the track was recorded.
type sample struct {
	track.Point
	distanceM float64
	gainM     float64
}

// indexRange is the half-open range [start, end).
type indexRange struct{ start, end int }

func hasElevation(s sample) bool   { return s.HasElevation }
func lacksElevation(s sample) bool { return !s.HasElevation }

// findRuns returns the maximal ranges of consecutive items that satisfy isMember.
func findRuns[Item any](items []Item, isMember func(Item) bool) []indexRange {
	var runs []indexRange
	for index, item := range items {
		if !isMember(item) {
			continue
		}
		if len(runs) > 0 && runs[len(runs)-1].end == index {
			runs[len(runs)-1].end++
		} else {
			runs = append(runs, indexRange{index, index + 1})
		}
	}
	return runs
}

// sampleSegments returns at least two samples for each segment, the first and last at its ends.
func sampleSegments(route track.Track) [][]sample {
	spacingM := max(sampleSpacingM, route.LengthM()/maxSampleCount)
	samplesBySegment := make([][]sample, len(route.SegmentStarts))
	for segmentIndex, points := range route.Segments() {
		segment := track.New(points)
		fillDropouts(segment)
		startM := route.DistancesM[route.SegmentStarts[segmentIndex]]
		stepCount := max(math.Round(segment.LengthM()/spacingM), 1)
		samples := make([]sample, int(stepCount)+1)
		for index := range samples {
			offsetM := segment.LengthM() * (float64(index) / stepCount)
			samples[index] = sample{Point: segment.InterpolatePoint(offsetM), distanceM: startM + offsetM}
		}
		samplesBySegment[segmentIndex] = samples
	}
	return samplesBySegment
}

func fillDropouts(segment track.Track) {
	points, distancesM := segment.Points, segment.DistancesM
	for _, run := range findRuns(points, func(point track.Point) bool { return !point.HasElevation }) {
		beforeIndex, afterIndex := max(run.start-1, 0), min(run.end, len(points)-1)
		lengthM := distancesM[afterIndex] - distancesM[beforeIndex]
		if lengthM > maxDropoutLengthM && run.end-run.start > maxDropoutPointCount {
			continue
		}
		before, after := points[beforeIndex], points[afterIndex]
		if !before.HasElevation {
			before = after
		}
		if !after.HasElevation {
			after = before
		}
		for index := run.start; index < run.end; index++ {
			fraction := (distancesM[index] - distancesM[beforeIndex]) / max(lengthM, 1)
			points[index].ElevationM = interpolateValue(before.ElevationM, after.ElevationM, fraction)
			points[index].HasElevation = before.HasElevation
		}
	}
}

// fillFromTerrain reports whether terrain supplied any elevation. Its values are shifted to meet the recorded ones on
// both sides, because an altimeter's offset would otherwise count as a climb.
func fillFromTerrain(samples []sample, terrain Terrain) (bool, error) {
	runs := findRuns(samples, lacksElevation)
	if len(runs) == 0 {
		return false, nil
	}
	ground := make([]track.Point, len(samples))
	for index, current := range samples {
		ground[index] = track.Point{Lat: current.Lat, Lon: current.Lon}
	}
	if err := terrain.AddElevations(ground); err != nil {
		return false, fmt.Errorf("read terrain: %w", err)
	}
	isFilled := false
	for _, run := range runs {
		var offsetsM []float64
		for _, index := range []int{run.start - 1, run.end} {
			if index >= 0 && index < len(samples) && ground[index].HasElevation {
				offsetsM = append(offsetsM, samples[index].ElevationM-ground[index].ElevationM)
			}
		}
		if len(offsetsM) == 0 {
			offsetsM = []float64{0}
		}
		for index := run.start; index < run.end; index++ {
			if ground[index].HasElevation {
				fraction := float64(index-run.start+1) / float64(run.end-run.start+1)
				samples[index].Point = ground[index]
				samples[index].ElevationM += interpolateValue(offsetsM[0], offsetsM[len(offsetsM)-1], fraction)
				isFilled = true
			}
		}
	}
	return isFilled, nil
}

// findStructures returns the stretches in tunnels and on bridges, where planners and terrain data give the elevation
// of the ground instead of the road's.
func findStructures(roadSegments []hazard.RoadSegment) []hazard.Extent {
	var structures []hazard.Extent
	for _, road := range roadSegments {
		if !road.IsTunnel && !road.IsBridge {
			continue
		}
		startM, endM := road.StartDistanceM-portalMarginM, road.EndDistanceM+portalMarginM
		if len(structures) > 0 && startM <= structures[len(structures)-1].EndDistanceM {
			structures[len(structures)-1].EndDistanceM = endM
		} else {
			structures = append(structures, hazard.Extent{StartDistanceM: startM, EndDistanceM: endM})
		}
	}
	return structures
}

func interpolateStructures(samples []sample, structures []hazard.Extent) {
	for _, structure := range structures {
		fromIndex := max(findSampleIndex(samples, structure.StartDistanceM)-1, 0)
		toIndex := min(findSampleIndex(samples, structure.EndDistanceM), len(samples)-1)
		from, to := samples[fromIndex], samples[toIndex]
		if !from.HasElevation || !to.HasElevation {
			continue
		}
		for index := fromIndex + 1; index < toIndex; index++ {
			fraction := float64(index-fromIndex) / float64(toIndex-fromIndex)
			samples[index].ElevationM = interpolateValue(from.ElevationM, to.ElevationM, fraction)
			samples[index].HasElevation = true
		}
	}
}

// findSampleIndex returns the index of the first sample at or after distanceM, or len(samples).
func findSampleIndex(samples []sample, distanceM float64) int {
	return sort.Search(len(samples), func(index int) bool { return samples[index].distanceM >= distanceM })
}
