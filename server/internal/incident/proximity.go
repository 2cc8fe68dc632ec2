package incident

import (
	"math"
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	matchRadiusM   = 30.0
	sampleSpacingM = 5.0
	// advanceShare of the distance to a line is skipped at once. The rest allows for the projection's error.
	advanceShare    = 0.5
	metresPerDegree = orb.EarthRadius * math.Pi / 180
)

// span is a continuous interval of a track, in distances along it.
type span struct{ startM, endM float64 }

// boundedSpan is a span with the bounding box of its points.
type boundedSpan struct {
	span
	bound orb.Bound
}

// sample is a position on a track, with its relation to an incident's line.
type sample struct {
	// positionM is measured along the track, offsetM along the line, and separationM between the two.
	positionM, offsetM, separationM float64
}

// planarLine is an incident's geometry in metres on a local plane. A single position is a line without length.
type planarLine struct {
	lonScale float64
	points   []orb.Point
	offsetsM []float64
	// searchBound, in degrees, contains every position within matchRadiusM.
	searchBound orb.Bound
}

func newPlanarLine(points ...orb.Point) planarLine {
	line := planarLine{lonScale: math.Cos(points[0].Lat() * math.Pi / 180)}
	line.searchBound = orb.MultiPoint(points).Bound().Pad(matchRadiusM / (line.lonScale * metresPerDegree))
	line.points, line.offsetsM = []orb.Point{line.projectPoint(points[0])}, []float64{0}
	for index, point := range points {
		line.points = append(line.points, line.projectPoint(point))
		line.offsetsM = append(line.offsetsM, line.lengthM()+planar.Distance(line.points[index], line.points[index+1]))
	}
	return line
}

func (l planarLine) lengthM() float64 {
	return l.offsetsM[len(l.offsetsM)-1]
}

func (l planarLine) projectPoint(point orb.Point) orb.Point {
	return orb.Point{point.Lon() * l.lonScale * metresPerDegree, point.Lat() * metresPerDegree}
}

// takeSample relates the track at positionM to the nearest position of the line. maxSeparationM is an upper bound of
// the result, by which the search skips the distant parts of the line.
func (l planarLine) takeSample(route track.Track, positionM, maxSeparationM float64) sample {
	point := l.projectPoint(route.InterpolatePoint(positionM).ToOrb())
	nearestIndex, nearestM := 0, math.Inf(1)
	for index := 0; index < len(l.points)-1; index++ {
		separationM := planar.DistanceFromSegment(l.points[index], l.points[index+1], point)
		if separationM < nearestM {
			nearestIndex, nearestM = index, separationM
		}
		skippedM := separationM - min(nearestM, maxSeparationM)
		index = max(index, sort.SearchFloat64s(l.offsetsM, l.offsetsM[index+1]+skippedM)-2)
	}
	start, end := l.points[nearestIndex], l.points[nearestIndex+1]
	alongM := math.Sqrt(max(planar.DistanceSquared(start, point)-planar.DistanceFromSegmentSquared(start, end, point), 0))
	offsetM := min(l.offsetsM[nearestIndex]+alongM, l.offsetsM[nearestIndex+1])
	return sample{positionM: positionM, offsetM: offsetM, separationM: nearestM}
}

// listNearSamples returns a sample every sampleSpacingM wherever spans of route are within matchRadiusM of the line.
func (l planarLine) listNearSamples(route track.Track, spans []boundedSpan) []sample {
	var samples []sample
	for _, span := range spans {
		if !span.bound.Intersects(l.searchBound) {
			continue
		}
		maxSeparationM := math.Inf(1)
		for positionM := span.startM; positionM < span.endM; {
			current := l.takeSample(route, positionM, maxSeparationM)
			if current.separationM <= matchRadiusM {
				samples = append(samples, current)
			}
			advanceM := max((current.separationM-matchRadiusM)*advanceShare, sampleSpacingM)
			positionM += advanceM
			maxSeparationM = current.separationM + advanceM/advanceShare
		}
	}
	return samples
}

// listSpans cuts a track at its gaps and at steps too long to follow a road.
func listSpans(route track.Track) []boundedSpan {
	var spans []boundedSpan
	for _, firstIndex := range route.SegmentStarts {
		_, lastIndex := route.FindSegmentRange(firstIndex)
		isJump := func(fromM, toM float64) bool { return toM-fromM > roadgraph.MaxStepM }
		for _, distancesM := range splitRuns(route.DistancesM[firstIndex:lastIndex+1], isJump) {
			part := track.Track{Points: route.Points[firstIndex : firstIndex+len(distancesM)]}
			spans = append(spans, boundedSpan{span{distancesM[0], distancesM[len(distancesM)-1]}, part.CalculateBound()})
			firstIndex += len(distancesM)
		}
	}
	return spans
}

// splitRuns cuts items between each two neighbours for which isBoundary holds.
func splitRuns[Item any](items []Item, isBoundary func(previous, next Item) bool) [][]Item {
	var runs [][]Item
	startIndex := 0
	for endIndex := 1; endIndex <= len(items); endIndex++ {
		if endIndex == len(items) || isBoundary(items[endIndex-1], items[endIndex]) {
			runs = append(runs, items[startIndex:endIndex])
			startIndex = endIndex
		}
	}
	return runs
}

func (s span) overlaps(other span, toleranceM float64) bool {
	return s.startM-toleranceM <= other.endM && other.startM <= s.endM+toleranceM
}

func (s span) contains(other span, toleranceM float64) bool {
	return s.startM-toleranceM <= other.startM && other.endM <= s.endM+toleranceM
}
