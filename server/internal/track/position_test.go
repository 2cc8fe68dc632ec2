package track_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

// gappedTrack rides 1 km north, skips 4 km and rides 1 km more.
var gappedTrack = track.New(tracktest.BuildLine(0, 1000, 500), tracktest.BuildLine(5000, 6000, 500))

func TestFindIndexSelectsLaterSegmentAtGap(t *testing.T) {
	assert.Equal(t, 3, gappedTrack.FindIndex(gappedTrack.DistancesM[2]))
}

func TestFindEndIndexSelectsEarlierSegmentAtGap(t *testing.T) {
	assert.Equal(t, 2, gappedTrack.FindEndIndex(gappedTrack.DistancesM[2]))
}

func TestInterpolatePoint(t *testing.T) {
	for name, testCase := range map[string]struct{ distanceM, expectedNorthM float64 }{
		"lies between two points": {250, 250},
		"skips a gap":             {1250, 5250},
		"clamps to the start":     {-10, 0},
		"clamps to the finish":    {9000, 6000},
	} {
		t.Run(name, func(t *testing.T) {
			actual := gappedTrack.InterpolatePoint(testCase.distanceM)

			assert.InDelta(t, testCase.expectedNorthM, track.MeasureDistanceM(gappedTrack.Points[0], actual), 0.01)
		})
	}
}

func TestInterpolatePointCrossesAntimeridian(t *testing.T) {
	route := track.New([]track.Point{{Lon: 179.9}, {Lon: -179.7}})

	assert.InDelta(t, -179.9, route.InterpolatePoint(route.LengthM()/2).Lon, 1e-6)
}

func TestMeasureHeadingDegIs270Westwards(t *testing.T) {
	route := track.New([]track.Point{roadtest.At(0, 0), roadtest.At(-1000, 0)})

	assert.InDelta(t, 270, route.MeasureHeadingDeg(route.LengthM()), 0.1)
}

func TestMeasureHeadingDegIgnoresGap(t *testing.T) {
	route := track.New([]track.Point{roadtest.At(0, 0), roadtest.At(1000, 0)}, tracktest.BuildLine(5000, 6000, 500))

	assert.InDelta(t, 90, route.MeasureHeadingDeg(995), 0.1)
}

func TestSliceKeepsGap(t *testing.T) {
	actual := gappedTrack.Slice(250, 1250)

	assert.Equal(t, []int{0, 3}, actual.SegmentStarts)
	assert.InDeltaSlice(t, []float64{0, 250, 750, 750, 1000}, actual.DistancesM, 0.01)
}

func TestSliceEndingAtGapOmitsLaterSegment(t *testing.T) {
	assert.Len(t, gappedTrack.Slice(0, gappedTrack.DistancesM[2]).Points, 3)
}

func TestSliceIsEmptyWithoutLength(t *testing.T) {
	assert.Empty(t, gappedTrack.Slice(700, 700).Points)
}

func TestSliceHasRequestedLength(t *testing.T) {
	for seed := range uint64(100) {
		route := tracktest.GenerateTrack(seed)

		actual := route.Slice(0.2*route.LengthM(), 0.7*route.LengthM())

		assert.InDelta(t, 0.5, actual.LengthM()/route.LengthM(), 1e-4, "seed=%d", seed)
	}
}

func TestCalculateBoundCoversAllSegments(t *testing.T) {
	route := track.New([]track.Point{{Lat: 42, Lon: 2}}, []track.Point{{Lat: 43, Lon: 1}})

	assert.Equal(t, orb.Bound{Min: orb.Point{1, 42}, Max: orb.Point{2, 43}}, route.CalculateBound())
}
