package track

import (
	"math"
	"slices"
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// headingReachM is long enough that GPS noise does not turn the heading.
const headingReachM = 25

// ToOrb returns the point as longitude and latitude.
func (p Point) ToOrb() orb.Point {
	return orb.Point{p.Lon, p.Lat}
}

// FromOrb is the inverse of ToOrb. The point has no elevation.
func FromOrb(point orb.Point) Point {
	return Point{Lat: point.Lat(), Lon: point.Lon()}
}

// ToLineString applies ToOrb to each of points. It returns nil when there are none.
func ToLineString(points []Point) orb.LineString {
	line := slices.Grow(orb.LineString(nil), len(points))
	for _, point := range points {
		line = append(line, point.ToOrb())
	}
	return line
}

// FindIndex returns the index of the last point at or before distanceM. At a gap, that is the first point of the
// later segment.
func (t Track) FindIndex(distanceM float64) int {
	nextIndex := sort.Search(len(t.DistancesM), func(index int) bool { return t.DistancesM[index] > distanceM })
	return max(nextIndex-1, 0)
}

// FindEndIndex returns the index of the first point at or after distanceM. At a gap, that is the last point of the
// earlier segment.
func (t Track) FindEndIndex(distanceM float64) int {
	return min(sort.SearchFloat64s(t.DistancesM, distanceM), len(t.DistancesM)-1)
}

// FindSegmentRange returns the indexes of the first and last points of the segment that contains pointIndex.
func (t Track) FindSegmentRange(pointIndex int) (firstIndex, lastIndex int) {
	nextSegmentIndex := sort.SearchInts(t.SegmentStarts, pointIndex+1)
	if nextSegmentIndex == len(t.SegmentStarts) {
		return t.SegmentStarts[nextSegmentIndex-1], len(t.Points) - 1
	}
	return t.SegmentStarts[nextSegmentIndex-1], t.SegmentStarts[nextSegmentIndex] - 1
}

// InterpolatePoint returns the position at distanceM, clamped to the track. The track must not be empty.
func (t Track) InterpolatePoint(distanceM float64) Point {
	index := t.FindIndex(distanceM)
	if index == len(t.Points)-1 || distanceM <= t.DistancesM[index] {
		return t.Points[index]
	}
	from, to := t.Points[index], t.Points[index+1]
	fraction := (distanceM - t.DistancesM[index]) / (t.DistancesM[index+1] - t.DistancesM[index])
	point := Point{
		Lat: from.Lat + fraction*(to.Lat-from.Lat),
		// The remainders take the short way across the antimeridian.
		Lon: math.Remainder(from.Lon+fraction*math.Remainder(to.Lon-from.Lon, 360), 360),
	}
	if from.HasElevation && to.HasElevation {
		point.ElevationM = from.ElevationM + fraction*(to.ElevationM-from.ElevationM)
		point.HasElevation = true
	}
	return point
}

// MeasureHeadingDeg returns the direction of travel at distanceM, clockwise from north in [0, 360).
func (t Track) MeasureHeadingDeg(distanceM float64) float64 {
	firstIndex, lastIndex := t.FindSegmentRange(t.FindIndex(distanceM))
	from, to := t.Points[firstIndex], t.Points[lastIndex]
	if distanceM-headingReachM > t.DistancesM[firstIndex] {
		from = t.InterpolatePoint(distanceM - headingReachM)
	}
	if distanceM+headingReachM < t.DistancesM[lastIndex] {
		to = t.InterpolatePoint(distanceM + headingReachM)
	}
	return math.Mod(geo.Bearing(from.ToOrb(), to.ToOrb())+360, 360)
}

// Slice returns the part between two distances, with interpolated ends and its gaps. Its distances start at 0. It is
// empty when the range has no length on the track.
func (t Track) Slice(startDistanceM, endDistanceM float64) Track {
	var parts [][]Point
	for index := t.FindIndex(startDistanceM); index < len(t.Points) && t.DistancesM[index] < endDistanceM; {
		firstIndex, lastIndex := t.FindSegmentRange(index)
		fromM, toM := max(startDistanceM, t.DistancesM[firstIndex]), min(endDistanceM, t.DistancesM[lastIndex])
		if fromM < toM {
			lastPoint := t.Points[lastIndex]
			if toM < t.DistancesM[lastIndex] {
				lastPoint = t.InterpolatePoint(toM)
			}
			part := append([]Point{t.InterpolatePoint(fromM)}, t.Points[t.FindIndex(fromM)+1:t.FindEndIndex(toM)]...)
			parts = append(parts, append(part, lastPoint))
		}
		index = lastIndex + 1
	}
	return New(parts...)
}

// CalculateBound returns the bounding box. The track must not be empty.
func (t Track) CalculateBound() orb.Bound {
	bound := t.Points[0].ToOrb().Bound()
	for _, point := range t.Points {
		bound = bound.Extend(point.ToOrb())
	}
	return bound
}
