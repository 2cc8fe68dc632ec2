package detour

import (
	"cmp"
	"math"
	"slices"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	// A detour may be maxAddedShare longer than the section that it replaces.
	maxAddedShare = 0.3
	// A detour may shorten a route by maxShortcutM or by maxShortcutShare of its length, whichever is more.
	maxShortcutM     = 2000.0
	maxShortcutShare = 0.1
	// Two detours differ when they have at most this share of the shorter one in common.
	maxSharedShare = 0.6
	// maxPointSpacingM keeps a long straight road from looking like a loss of signal in the new track.
	maxPointSpacingM = 50.0
)

// Detour is a path that replaces the track between two distances.
type Detour struct {
	Path           roadgraph.Path
	StartDistanceM float64
	EndDistanceM   float64
}

func (d Detour) estimateAddedDistanceM() float64 {
	return d.Path.LengthM() - (d.EndDistanceM - d.StartDistanceM)
}

// compareChanges orders detours by the length that they replace plus the length that they add or save.
func compareChanges(a, b Detour) int {
	measureChangeM := func(d Detour) float64 {
		return d.EndDistanceM - d.StartDistanceM + math.Abs(d.estimateAddedDistanceM())
	}
	return cmp.Compare(measureChangeM(a), measureChangeM(b))
}

func (d Detour) isTooLong(addedDistanceM float64) bool {
	return addedDistanceM > (d.EndDistanceM-d.StartDistanceM)*maxAddedShare
}

func (p Problem) isTooShort(addedDistanceM float64) bool {
	return -addedDistanceM > max(maxShortcutM, p.Track.LengthM()*maxShortcutShare)
}

func (d Detour) isSimilarTo(other Detour) bool {
	isInOther := make(map[roadgraph.EdgeID]bool, len(other.Path))
	for _, span := range other.Path {
		isInOther[span.Edge.ID] = true
	}
	var sharedM float64
	for _, span := range d.Path {
		if isInOther[span.Edge.ID] {
			sharedM += span.LengthM()
		}
	}
	return sharedM > min(d.Path.LengthM(), other.Path.LengthM())*maxSharedShare
}

func (d Detour) hasSamePath(other Detour) bool {
	return slices.EqualFunc(d.Path, other.Path, func(a, b roadgraph.Span) bool { return a.Edge.ID == b.Edge.ID })
}

// spliceInto returns route with the detour. The new points have no elevation, so the profile takes it from the terrain.
func (d Detour) spliceInto(route track.Track) track.Track {
	headCount, tailIndex := route.FindEndIndex(d.StartDistanceM), route.FindIndex(d.EndDistanceM)+1
	inserted := d.listTrackPoints()
	copyElevation(&inserted[0], route.InterpolatePoint(d.StartDistanceM))
	copyElevation(&inserted[len(inserted)-1], route.InterpolatePoint(d.EndDistanceM))

	var segments [][]track.Point
	for index, points := range route.Segments() {
		firstIndex := route.SegmentStarts[index]
		endIndex := firstIndex + len(points)
		if route.DistancesM[endIndex-1] <= d.StartDistanceM || route.DistancesM[firstIndex] >= d.EndDistanceM {
			segments = append(segments, points)
			continue
		}
		if route.DistancesM[firstIndex] <= d.StartDistanceM {
			segments = append(segments, slices.Concat(route.Points[firstIndex:max(headCount, firstIndex)], inserted))
		}
		segments[len(segments)-1] = append(segments[len(segments)-1], route.Points[min(tailIndex, endIndex):endIndex]...)
	}
	return track.New(segments...)
}

// listTrackPoints returns the points of the path at storage precision, so that the stored track is the analysed one.
func (d Detour) listTrackPoints() []track.Point {
	line := track.New(d.Path.ListPoints())
	points := []track.Point{line.Points[0].Round()}
	for index, endM := range line.DistancesM[1:] {
		startM := line.DistancesM[index]
		stepCount := math.Ceil((endM - startM) / maxPointSpacingM)
		for step := 1.0; step <= stepCount; step++ {
			points = append(points, line.InterpolatePoint(startM+(endM-startM)*step/stepCount).Round())
		}
	}
	return points
}

func copyElevation(target *track.Point, source track.Point) {
	target.ElevationM, target.HasElevation = source.Round().ElevationM, source.HasElevation
}
