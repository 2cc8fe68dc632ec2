// Package track holds the geometry of a ride. A position on a ride is a distance in metres along its Track.
package track

import "math"

const earthRadiusM = 6_371_008.8

// MetresPerDegree is the length of one degree of latitude.
const MetresPerDegree = earthRadiusM * math.Pi / 180

// Point is a WGS84 position. ElevationM is meaningful only when HasElevation is true.
type Point struct {
	Lat          float64
	Lon          float64
	ElevationM   float64
	HasElevation bool
}

// Track is a sequence of points in one or more segments. The gap between two segments has no length.
type Track struct {
	Points []Point
	// SegmentStarts holds the index in Points of each segment's first point.
	SegmentStarts []int
	// DistancesM holds the distance from the start to each point.
	DistancesM []float64
}

// New joins segments into a Track and skips the empty ones.
func New(segments ...[]Point) Track {
	var track Track
	var distanceM float64
	for _, segment := range segments {
		for index, point := range segment {
			if index == 0 {
				track.SegmentStarts = append(track.SegmentStarts, len(track.Points))
			} else {
				distanceM += MeasureDistanceM(segment[index-1], point)
			}
			track.DistancesM = append(track.DistancesM, distanceM)
		}
		track.Points = append(track.Points, segment...)
	}
	return track
}

// LengthM returns the length without the gaps between segments.
func (t Track) LengthM() float64 {
	if len(t.DistancesM) == 0 {
		return 0
	}
	return t.DistancesM[len(t.DistancesM)-1]
}

// Segments returns the points of each segment. The slices share memory with Points.
func (t Track) Segments() [][]Point {
	segments := make([][]Point, len(t.SegmentStarts))
	endIndex := len(t.Points)
	for index := len(segments) - 1; index >= 0; index-- {
		segments[index] = t.Points[t.SegmentStarts[index]:endIndex:endIndex]
		endIndex = t.SegmentStarts[index]
	}
	return segments
}

// MeasureDistanceM returns the haversine distance between two points, ignoring elevation.
func MeasureDistanceM(from, to Point) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lonSine := math.Sin((to.Lon - from.Lon) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lonSine*lonSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
