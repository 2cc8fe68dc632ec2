package incident

import (
	"cmp"
	"math"
	"slices"
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/hazard"
)

const (
	// A track may leave the match radius for this long within one pass: by noise at a point, and by a cut corner or
	// a roundabout along a path.
	maxPointPassGapM = 50.0
	maxPathPassGapM  = 300.0
	// minRiddenLengthM tells riding a path from touching it at a junction.
	minRiddenLengthM = 20.0
	// A pass that is this much farther from an incident than another on the same way is on another leg of a hairpin.
	hairpinSeparationM = 15.0
	// A compass direction describes the road as a whole, so it is also compared over courseReachM on each side.
	courseReachM        = 500.0
	minOppositeAngleDeg = 120.0
)

// pass is one passage of a ride by an incident.
type pass struct {
	span
	// isRidden is true on the affected road in an affected direction.
	isRidden bool
	// nearest is the sample closest to the incident, and offsets is the interval of its line that is passed.
	nearest sample
	offsets span
}

// matcher finds the passes of one ride.
type matcher struct {
	Ride
	spans []span
}

// findPasses returns the passes by location, ordered by distance.
func (m matcher) findPasses(location Location) []pass {
	if len(location.Points) == 0 {
		return nil
	}
	if len(location.Path) == 0 && len(location.Points) == 2 {
		location.Path = m.tracePath(location)
	}
	var passes []pass
	if geo.Length(location.Path) >= minRiddenLengthM {
		passes = m.findPathPasses(location)
	} else if passes = m.findPointPasses(location, location.Points[0]); len(passes) == 0 && len(location.Points) == 2 {
		passes = m.findPointPasses(location, location.Points[1])
	}
	passes = m.addTunnelPasses(m.dropHairpinLegs(passes), location)
	slices.SortFunc(passes, func(a, b pass) int { return cmp.Compare(a.startM, b.startM) })
	return passes
}

func (m matcher) groupNearSamples(line planarLine, maxGapM float64) [][]sample {
	return splitRuns(line.listNearSamples(m.Track, m.spans), func(previous, next sample) bool {
		return next.distanceM-previous.distanceM > maxGapM
	})
}

func (m matcher) findPointPasses(location Location, point orb.Point) []pass {
	var passes []pass
	for _, samples := range m.groupNearSamples(newPlanarLine(point), maxPointPassGapM) {
		nearest := findNearestSample(samples)
		isOnRoad := slices.ContainsFunc(samples, func(current sample) bool {
			return current.separationM <= nearest.separationM+sampleSpacingM && m.isOnRoad(location, current)
		})
		passes = append(passes, newPass([]sample{nearest}, isOnRoad && !m.isHeadingOpposite(location, nearest.distanceM)))
	}
	return passes
}

func (m matcher) findPathPasses(location Location) []pass {
	line := newPlanarLine(location.Path...)
	var passes []pass
	for _, samples := range m.groupNearSamples(line, maxPathPassGapM) {
		riddenRuns := m.findRiddenRuns(location, samples, min(minRiddenLengthM, line.lengthM()/2))
		if len(riddenRuns) == 0 {
			passes = append(passes, newPass(samples, false))
		}
		isTurn := func(previous, next []sample) bool { return isForward(previous) != isForward(next) }
		for _, runs := range splitRuns(riddenRuns, isTurn) {
			passes = append(passes, newPass(slices.Concat(runs...), true))
		}
	}
	return passes
}

// findRiddenRuns returns the unbroken runs of samples that follow the affected road for at least minLengthM in an
// affected direction.
func (m matcher) findRiddenRuns(location Location, samples []sample, minLengthM float64) [][]sample {
	onRoad := slices.DeleteFunc(slices.Clone(samples), func(current sample) bool { return !m.isOnRoad(location, current) })
	// The offset stands still before and after the line, so the second condition cuts those samples off.
	runs := splitRuns(onRoad, func(previous, next sample) bool {
		return next.distanceM-previous.distanceM > 2*sampleSpacingM || next.offsetM == previous.offsetM
	})
	return slices.DeleteFunc(runs, func(run []sample) bool {
		forwardM, backwardM := measureProgress(run)
		return forwardM < minLengthM && (backwardM < minLengthM || location.IsOneWay)
	})
}

// tracePath stands in for a path that the road graph lacks: it returns the ride's own line between the two ends of
// location, or nil when the ride does not pass both.
func (m matcher) tracePath(location Location) orb.LineString {
	var path orb.LineString
	shortestM := location.estimateMaxPathLengthM()
	toPasses := m.findPointPasses(location, location.Points[1])
	for _, from := range m.findPointPasses(location, location.Points[0]) {
		for _, to := range toPasses {
			if math.Abs(to.startM-from.startM) >= shortestM {
				continue
			}
			shortestM = math.Abs(to.startM - from.startM)
			path = convertToLineString(m.Track.Slice(min(from.startM, to.startM), max(from.startM, to.startM)).Points)
			if to.startM < from.startM {
				path.Reverse()
			}
		}
	}
	return path
}

func (m matcher) dropHairpinLegs(passes []pass) []pass {
	return slices.DeleteFunc(slices.Clone(passes), func(current pass) bool {
		wayID := m.findSegment(current.nearest.distanceM).OSMWayID
		return wayID != 0 && slices.ContainsFunc(passes, func(other pass) bool {
			return other.nearest.separationM < current.nearest.separationM-hairpinSeparationM &&
				other.isRidden && other.offsets.contains(current.offsets, matchRadiusM) &&
				m.findSegment(other.nearest.distanceM).OSMWayID == wayID
		})
	})
}

// addTunnelPasses covers affected tunnels in which the track, for lack of fixes, strays from the road.
func (m matcher) addTunnelPasses(passes []pass, location Location) []pass {
	for _, segment := range m.Segments {
		if !segment.IsTunnel || !slices.Contains(location.OSMWayIDs, segment.OSMWayID) {
			continue
		}
		tunnel := pass{span: span{segment.StartDistanceM, segment.EndDistanceM}}
		tunnel.isRidden = !m.isHeadingOpposite(location, (tunnel.startM+tunnel.endM)/2)
		var others []pass
		for _, current := range passes {
			if current.overlaps(tunnel.span, matchRadiusM) {
				tunnel.span = span{min(tunnel.startM, current.startM), max(tunnel.endM, current.endM)}
				tunnel.isRidden = tunnel.isRidden || current.isRidden
			} else {
				others = append(others, current)
			}
		}
		passes = append(others, tunnel)
	}
	return passes
}

// isOnRoad reports whether the ride is on the road of location at a sample. In doubt it is.
func (m matcher) isOnRoad(location Location, at sample) bool {
	segment := m.findSegment(at.distanceM)
	switch {
	case !segment.IsMatched() || slices.Contains(location.OSMWayIDs, segment.OSMWayID):
		return true
	case location.IsOnSideRoad:
		return false
	case location.RoadRef == "" || segment.RoadRef == "":
		return len(location.OSMWayIDs) == 0
	default:
		return hasRoadRef(segment.RoadRef, location.RoadRef)
	}
}

func (m matcher) isHeadingOpposite(location Location, distanceM float64) bool {
	if location.BearingDeg == nil {
		return false
	}
	isOpposite := func(headingDeg float64) bool {
		return math.Abs(math.Remainder(headingDeg-*location.BearingDeg, 360)) >= minOppositeAngleDeg
	}
	from, to := m.Track.InterpolatePoint(distanceM-courseReachM), m.Track.InterpolatePoint(distanceM+courseReachM)
	return isOpposite(m.Track.MeasureHeadingDeg(distanceM)) && isOpposite(geo.Bearing(from.ToOrb(), to.ToOrb()))
}

// findSegment returns the road segment at distanceM, which is unmatched when the ride has none there.
func (r Ride) findSegment(distanceM float64) hazard.RoadSegment {
	index := sort.Search(len(r.Segments), func(index int) bool { return r.Segments[index].EndDistanceM >= distanceM })
	if index == len(r.Segments) {
		return hazard.RoadSegment{}
	}
	return r.Segments[index]
}

func newPass(samples []sample, isRidden bool) pass {
	compareOffsets := func(a, b sample) int { return cmp.Compare(a.offsetM, b.offsetM) }
	return pass{
		span:     span{samples[0].distanceM, samples[len(samples)-1].distanceM},
		isRidden: isRidden,
		nearest:  findNearestSample(samples),
		offsets:  span{slices.MinFunc(samples, compareOffsets).offsetM, slices.MaxFunc(samples, compareOffsets).offsetM},
	}
}

func findNearestSample(samples []sample) sample {
	return slices.MinFunc(samples, func(a, b sample) int { return cmp.Compare(a.separationM, b.separationM) })
}

func isForward(run []sample) bool {
	return run[len(run)-1].offsetM >= run[0].offsetM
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
