package track

import (
	"fmt"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"
	"github.com/twpayne/go-polyline"
)

// OutlineVertexCount is the vertex budget of an outline on a card or in a preview.
const OutlineVertexCount = 150

const (
	// maxSimplifiedPointCount bounds the quadratic worst case of Douglas-Peucker.
	maxSimplifiedPointCount = 1500
	initialToleranceDeg     = 1e-5
	toleranceGrowthFactor   = 1.4
)

// EncodePolylines returns one encoded polyline per segment, with precision 5.
func (t Track) EncodePolylines() []string {
	return encodeLines(t.convertToLines())
}

// MeasureStepLengthsDm returns each point's distance from the previous one in decimetres. Rounding errors do not
// accumulate in the running sum.
func (t Track) MeasureStepLengthsDm() []int {
	stepLengthsDm := make([]int, len(t.DistancesM))
	previousDm := 0
	for index, distanceM := range t.DistancesM {
		distanceDm := int(math.Round(distanceM * 10))
		stepLengthsDm[index], previousDm = distanceDm-previousDm, distanceDm
	}
	return stepLengthsDm
}

// EncodeOutlines returns simplified encoded polylines with at most maxVertexCount vertices in total (at least 2).
// Segments are joined only across gaps below the simplification tolerance.
func (t Track) EncodeOutlines(maxVertexCount int) []string {
	lines := t.convertToLines()
	toleranceDeg := initialToleranceDeg
	for countVertices(lines) > max(maxVertexCount, 2) {
		lines = simplify.DouglasPeucker(toleranceDeg).MultiLineString(thinLines(joinLines(lines, toleranceDeg)))
		toleranceDeg *= toleranceGrowthFactor
	}
	return encodeLines(lines)
}

// DecodePolylines is the inverse of EncodePolylines. The points have no elevation.
func DecodePolylines(polylines ...string) (Track, error) {
	segments := make([][]Point, len(polylines))
	for index, encoded := range polylines {
		coordinates, _, err := polyline.DecodeCoords([]byte(encoded))
		if err != nil {
			return Track{}, fmt.Errorf("decode polyline index=%d: %w", index, err)
		}
		for _, coordinate := range coordinates {
			segments[index] = append(segments[index], Point{Lat: coordinate[0], Lon: coordinate[1]})
		}
	}
	return New(segments...), nil
}

func (t Track) convertToLines() orb.MultiLineString {
	lines := make(orb.MultiLineString, len(t.SegmentStarts))
	for segmentIndex, segment := range t.Segments() {
		lines[segmentIndex] = ToLineString(segment)
	}
	return lines
}

// thinLines keeps, in place, the ends of each line and at most maxSimplifiedPointCount other points in total.
func thinLines(lines orb.MultiLineString) orb.MultiLineString {
	stride := countVertices(lines)/maxSimplifiedPointCount + 1
	for lineIndex, line := range lines {
		thinned := line[:0]
		for index := 0; index < len(line)-1; index += stride {
			thinned = append(thinned, line[index])
		}
		lines[lineIndex] = append(thinned, line[len(line)-1])
	}
	return lines
}

func joinLines(lines orb.MultiLineString, maxGapDeg float64) orb.MultiLineString {
	joined := orb.MultiLineString{lines[0]}
	for _, line := range lines[1:] {
		previous := joined[len(joined)-1]
		if planar.Distance(previous[len(previous)-1], line[0]) <= maxGapDeg {
			joined[len(joined)-1] = append(previous, line...)
		} else {
			joined = append(joined, line)
		}
	}
	return joined
}

func countVertices(lines orb.MultiLineString) int {
	vertexCount := 0
	for _, line := range lines {
		vertexCount += len(line)
	}
	return vertexCount
}

func encodeLines(lines orb.MultiLineString) []string {
	polylines := make([]string, len(lines))
	for lineIndex, line := range lines {
		coordinates := make([][]float64, len(line))
		for index, point := range line {
			coordinates[index] = []float64{point.Lat(), point.Lon()}
		}
		polylines[lineIndex] = string(polyline.EncodeCoords(coordinates))
	}
	return polylines
}
