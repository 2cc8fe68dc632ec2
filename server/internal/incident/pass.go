package incident

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/track"
)

const (
	// A ride may leave the match radius of a path for maxPathPassGapM within one pass, as on the far side of a
	// roundabout.
	maxPathPassGapM  = 300.0
	maxPointPassGapM = 50.0
	// minRiddenLengthM tells riding a path from touching it at a junction.
	minRiddenLengthM = 20.0
	// A part of the affected two-way road that is this much farther from an incident than the road itself is another
	// leg of a hairpin.
	minLegSeparationM = 8.0
)

// pass is one passage of a ride by an incident.
type pass struct {
	span
	// isRidden is true on the affected road in an affected direction.
	isRidden bool
}

// findPasses returns the passes by location, in order.
func (c course) findPasses(location Location) []pass {
	if len(location.Path) == 0 && len(location.Points) == 2 {
		location.Path = c.tracePath(location)
	}
	if geo.Length(location.Path) >= minRiddenLengthM {
		return c.findPathPasses(location)
	}
	for _, point := range location.Points {
		if passes := c.findPointPasses(location, point); len(passes) > 0 {
			return passes
		}
	}
	return nil
}

func (c course) findPointPasses(location Location, point orb.Point) []pass {
	var passes []pass
	for _, samples := range c.groupNearSamples(location, newPlanarLine(point), maxPointPassGapM) {
		nearest := slices.MinFunc(samples, func(a, b sample) int { return cmp.Compare(a.separationM, b.separationM) })
		isOnRoad := slices.ContainsFunc(samples, func(current sample) bool {
			return current.separationM <= nearest.separationM+sampleSpacingM && c.isOnRoad(location, current.positionM)
		})
		passes = append(passes, newPass([]sample{nearest}, isOnRoad && !c.isHeadingOpposite(location, nearest.positionM)))
	}
	return passes
}

func (c course) findPathPasses(location Location) []pass {
	line := newPlanarLine(location.Path...)
	var passes []pass
	for _, samples := range c.groupNearSamples(location, line, maxPathPassGapM) {
		riddenRuns := c.findRiddenRuns(location, samples, min(minRiddenLengthM, line.lengthM()/2))
		if len(riddenRuns) == 0 {
			passes = append(passes, newPass(samples, false))
		}
		for _, runs := range splitRuns(riddenRuns, line.isReentry) {
			passes = append(passes, newPass(slices.Concat(runs...), true))
		}
	}
	return passes
}

// groupNearSamples returns the samples of each approach to line, without those on other legs of a hairpin.
func (c course) groupNearSamples(location Location, line planarLine, maxGapM float64) [][]sample {
	samples := line.listNearSamples(c.line, c.spans)
	roadSeparationM := math.Inf(1)
	for _, current := range samples {
		if c.isOnRoad(location, current.positionM) {
			roadSeparationM = min(roadSeparationM, current.separationM)
		}
	}
	samples = slices.DeleteFunc(samples, func(current sample) bool {
		road := c.findRoad(current.positionM)
		return current.separationM > roadSeparationM+minLegSeparationM &&
			road != nil && !isOneWayRoad(road) && c.isOnRoad(location, current.positionM)
	})
	return splitRuns(samples, func(previous, next sample) bool { return next.positionM-previous.positionM > maxGapM })
}

// findRiddenRuns returns the unbroken runs of samples that follow the affected road for at least minLengthM in an
// affected direction.
func (c course) findRiddenRuns(location Location, samples []sample, minLengthM float64) [][]sample {
	onRoad := slices.DeleteFunc(slices.Clone(samples), func(current sample) bool { return !c.isOnRoad(location, current.positionM) })
	// The offset is constant before and after the line, so the second condition cuts those samples off.
	runs := splitRuns(onRoad, func(previous, next sample) bool {
		return next.positionM-previous.positionM > 2*sampleSpacingM || next.offsetM == previous.offsetM
	})
	return slices.DeleteFunc(runs, func(run []sample) bool {
		forwardM, backwardM := measureProgress(run)
		return forwardM < minLengthM && (backwardM < minLengthM || location.IsOneWay)
	})
}

// tracePath stands in for a path that the road graph lacks: it returns the ride's own line between the two ends of
// location, or nil when the ride does not pass both.
func (c course) tracePath(location Location) orb.LineString {
	var path orb.LineString
	shortestM := location.estimateMaxPathLengthM()
	toPasses := c.findPointPasses(location, location.Points[1])
	for _, from := range c.findPointPasses(location, location.Points[0]) {
		for _, to := range toPasses {
			if math.Abs(to.startM-from.startM) >= shortestM {
				continue
			}
			shortestM = math.Abs(to.startM - from.startM)
			path = track.ToLineString(c.line.Slice(min(from.startM, to.startM), max(from.startM, to.startM)).Points)
			if to.startM < from.startM {
				slices.Reverse(path)
			}
		}
	}
	return path
}

func newPass(samples []sample, isRidden bool) pass {
	return pass{span{samples[0].positionM, samples[len(samples)-1].positionM}, isRidden}
}

// isReentry reports whether a ride leaves the line at an end after one run, and comes back at an end for the next.
func (l planarLine) isReentry(previous, next []sample) bool {
	exit, entry := previous[len(previous)-1], next[0]
	isAtEnd := func(at sample) bool { return min(at.offsetM, l.lengthM()-at.offsetM) <= sampleSpacingM }
	return isAtEnd(exit) && isAtEnd(entry) && entry.positionM-exit.positionM > maxPointPassGapM
}

// measureProgress returns the longest advance of a run along the line, in each direction.
func measureProgress(run []sample) (forwardM, backwardM float64) {
	lowestM, highestM := run[0].offsetM, run[0].offsetM
	for _, current := range run {
		lowestM, highestM = min(lowestM, current.offsetM), max(highestM, current.offsetM)
		forwardM, backwardM = max(forwardM, current.offsetM-lowestM), max(backwardM, highestM-current.offsetM)
	}
	return forwardM, backwardM
}
