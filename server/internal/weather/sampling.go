package weather

import (
	"cmp"
	"math"
	"slices"
	"sort"
	"time"

	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/pace"
	"voral/server/internal/track"
)

const (
	maxSampleCount      = 200
	preferredSpacingM   = 5000.0
	spacingGrowthFactor = 1.05
	// maxSummitCount and maxJumpCount leave part of maxSampleCount to the samples in between.
	maxSummitCount = 100
	maxJumpCount   = 20
	// minSummitSeparationM lets the start or the finish stand for a summit beside it.
	minSummitSeparationM = 100
	// jumpMarginM separates the samples on the two sides of a gap, which has no length.
	jumpMarginM = 1
)

// Ride is a route with the rider's pace. Track must not be empty.
type Ride struct {
	Track    track.Track
	Profile  elevation.Profile
	Schedule pace.Schedule
}

// samplePoint is a distance at which the forecast is read.
type samplePoint struct {
	kind      SampleKind
	distanceM float64
}

// selectSamplePoints returns at most maxSampleCount points, ordered by distance. Past reachM it keeps only the finish
// and the first point, which ends the last section that has a forecast.
func (r Ride) selectSamplePoints(reachM float64) []samplePoint {
	required := slices.Concat(
		[]samplePoint{{SampleStart, 0}},
		r.selectSummits(reachM),
		r.selectJumpEnds(reachM),
		[]samplePoint{{SampleFinish, r.Track.LengthM()}},
	)
	slices.SortStableFunc(required, func(first, second samplePoint) int {
		return cmp.Compare(first.distanceM, second.distanceM)
	})
	for spacingM := max(preferredSpacingM, reachM/maxSampleCount); ; spacingM *= spacingGrowthFactor {
		if points := insertIntervalPoints(required, spacingM, reachM); len(points) <= maxSampleCount {
			return points
		}
	}
}

func insertIntervalPoints(required []samplePoint, spacingM, reachM float64) []samplePoint {
	points := []samplePoint{required[0]}
	for index, next := range required[1:] {
		fromM := required[index].distanceM
		intervalCount := math.Ceil((next.distanceM - fromM) / spacingM)
		for step := 1.0; step < intervalCount && points[len(points)-1].distanceM <= reachM; step++ {
			points = append(points, samplePoint{SampleInterval, fromM + (next.distanceM-fromM)*step/intervalCount})
		}
		points = append(points, next)
	}
	return points
}

// selectSummits returns the highest summits.
func (r Ride) selectSummits(reachM float64) []samplePoint {
	var summits []samplePoint
	for _, distanceM := range r.Profile.SummitDistancesM {
		if distanceM >= minSummitSeparationM && distanceM <= min(reachM, r.Track.LengthM()-minSummitSeparationM) {
			summits = append(summits, samplePoint{SampleSummit, distanceM})
		}
	}
	slices.SortStableFunc(summits, func(first, second samplePoint) int {
		firstM, _ := r.Profile.InterpolateElevationM(first.distanceM)
		secondM, _ := r.Profile.InterpolateElevationM(second.distanceM)
		return cmp.Compare(secondM, firstM)
	})
	return summits[:min(len(summits), maxSummitCount)]
}

// selectJumpEnds returns both sides of the widest gaps between segments, so that the weather on one side of a train
// or ferry transfer does not stand for the other.
func (r Ride) selectJumpEnds(reachM float64) []samplePoint {
	type jump struct{ distanceM, widthM float64 }
	var jumps []jump
	for _, index := range r.Track.SegmentStarts[1:] {
		distanceM := r.Track.DistancesM[index]
		widthM := track.MeasureDistanceM(r.Track.Points[index-1], r.Track.Points[index])
		if widthM > preferredSpacingM && distanceM > jumpMarginM && distanceM+jumpMarginM < reachM {
			jumps = append(jumps, jump{distanceM, widthM})
		}
	}
	slices.SortStableFunc(jumps, func(first, second jump) int { return cmp.Compare(second.widthM, first.widthM) })
	var ends []samplePoint
	for _, jump := range jumps[:min(len(jumps), maxJumpCount)] {
		// A segment of one point puts two gaps at the same distance.
		if before := (samplePoint{SampleInterval, jump.distanceM - jumpMarginM}); !slices.Contains(ends, before) {
			ends = append(ends, before, samplePoint{SampleInterval, jump.distanceM + jumpMarginM})
		}
	}
	return ends
}

// findReachM returns the distance that the rider covers in duration, at most the track's length.
func (r Ride) findReachM(duration time.Duration) float64 {
	return searchDistanceM(0, r.Track.LengthM(), func(distanceM float64) bool {
		return r.Schedule.EstimateElapsed(distanceM) > duration
	})
}

// searchDistanceM returns, within a metre, the distance from which isReached holds, or endM when there is none.
func searchDistanceM(startM, endM float64, isReached func(distanceM float64) bool) float64 {
	offsetM := sort.Search(int(math.Ceil(endM-startM)), func(offsetM int) bool {
		return isReached(startM + float64(offsetM))
	})
	return min(startM+float64(offsetM), endM)
}

func (r Ride) buildExtent(startM, endM float64) hazard.Extent {
	point := r.Track.InterpolatePoint(startM)
	return hazard.Extent{StartDistanceM: startM, EndDistanceM: endM, LengthM: endM - startM, Lat: point.Lat, Lon: point.Lon}
}
