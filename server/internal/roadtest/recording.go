package roadtest

import (
	"math"
	"math/rand/v2"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// ResamplePoints returns a point every intervalM along the line through points, and its last point.
func ResamplePoints(intervalM float64, points ...track.Point) []track.Point {
	line := track.New(points)
	var samples []track.Point
	for distanceM := 0.0; distanceM < line.LengthM(); distanceM += intervalM {
		samples = append(samples, line.InterpolatePoint(distanceM))
	}
	return append(samples, points[len(points)-1])
}

// Receiver simulates a satellite receiver.
type Receiver struct {
	// IntervalM is the distance between fixes.
	IntervalM float64
	// NoiseM is the standard deviation of the error on each axis.
	NoiseM float64
	// CorrelationM is the distance over which the error's autocorrelation falls to 1/e.
	CorrelationM float64
}

// RecordLine returns the fixes of a ride along the line through points.
func (r Receiver) RecordLine(random *rand.Rand, points ...track.Point) []track.Point {
	drawError := func() roadgraph.Vector {
		return roadgraph.Vector{EastM: random.NormFloat64(), NorthM: random.NormFloat64()}.Scale(r.NoiseM)
	}
	correlation := math.Exp(-r.IntervalM / r.CorrelationM)
	fixes, offset := ResamplePoints(r.IntervalM, points...), drawError()
	for index, fix := range fixes {
		offset = offset.Scale(correlation).Add(drawError().Scale(math.Sqrt(1 - correlation*correlation)))
		fixes[index] = MovePoint(fix, offset.EastM, offset.NorthM)
	}
	return fixes
}

// RecordPath returns the fixes of a ride along path. There are none inside tunnels.
func (r Receiver) RecordPath(random *rand.Rand, path roadgraph.Path) []track.Point {
	var fixes []track.Point
	spanEndM := path[0].LengthM()
	for index, fix := range r.RecordLine(random, path.ListPoints()...) {
		for len(path) > 1 && spanEndM < float64(index)*r.IntervalM {
			path = path[1:]
			spanEndM += path[0].LengthM()
		}
		if !path[0].Edge.Road.IsTunnel {
			fixes = append(fixes, fix)
		}
	}
	return fixes
}
