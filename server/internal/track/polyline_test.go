package track_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

func buildOutline(t *testing.T, route track.Track, maxVertexCount int) track.Track {
	t.Helper()
	outline, err := track.DecodePolylines(route.EncodeOutlines(maxVertexCount)...)
	require.NoError(t, err)
	return outline
}

func TestEncodePolylinesGivesOnePerSegment(t *testing.T) {
	route := track.New([]track.Point{{}, {Lat: 0.00001}}, []track.Point{{Lon: 0.00002}, {Lon: 0.00003}})

	assert.Equal(t, []string{"??A?", "?C?A"}, route.EncodePolylines())
}

func TestMeasureStepLengthsDmDoesNotAccumulateRounding(t *testing.T) {
	route := track.New(tracktest.BuildLine(0, 0.6, 0.14))

	assert.Equal(t, []int{0, 1, 2, 1, 2}, route.MeasureStepLengthsDm())
}

func TestEncodeOutlinesStaysWithinVertexBudget(t *testing.T) {
	for seed := range uint64(100) {
		assert.LessOrEqual(t, len(buildOutline(t, tracktest.GenerateTrack(seed), 6).Points), 6, "seed=%d", seed)
	}
}

func TestEncodeOutlinesKeepsTurnOfOutAndBack(t *testing.T) {
	back := tracktest.BuildLine(0, 5000, 10)
	slices.Reverse(back)
	route := track.New(append(tracktest.BuildLine(0, 5000, 10), back...))

	assert.InDelta(t, 10_000, buildOutline(t, route, 10).LengthM(), 5)
}

func TestEncodeOutlinesKeepsGap(t *testing.T) {
	assert.Equal(t, []int{0, 2}, buildOutline(t, gappedTrack, 4).SegmentStarts)
}
