package track_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

func TestDecodeReversesEncode(t *testing.T) {
	for seed := range uint64(100) {
		expected := tracktest.GenerateTrack(seed)

		actual, err := track.Decode(expected.Encode())

		require.NoError(t, err)
		require.Equal(t, expected, actual, "seed=%d", seed)
	}
}

func TestDecodeReadsVersion1(t *testing.T) {
	actual, err := track.Decode([]byte{1, 4, 20, 40, 102, 2, 1, 0})

	require.NoError(t, err)
	assert.Equal(t, []track.Point{{Lat: 1e-6, Lon: 2e-6, ElevationM: 0.25, HasElevation: true}, {Lat: 1.1e-6, Lon: 1.9e-6}}, actual.Points)
}

func TestDecodeRejectsUnknownVersion(t *testing.T) {
	_, err := track.Decode([]byte{9})

	assert.EqualError(t, err, "decode track: unknown version=9")
}

func TestDecodeRejectsTruncatedData(t *testing.T) {
	_, err := track.Decode([]byte{1, 4, 20, 40, 102})

	assert.EqualError(t, err, "decode track: data is truncated")
}

func TestCalculateFingerprintIgnoresElevation(t *testing.T) {
	changed := track.New(gappedTrack.Segments()...)
	changed.Points[0].ElevationM, changed.Points[0].HasElevation = 1000, true

	assert.Equal(t, gappedTrack.CalculateFingerprint(), changed.CalculateFingerprint())
}

func TestCalculateFingerprintDependsOnDirection(t *testing.T) {
	reversed := slices.Clone(gappedTrack.Points)
	slices.Reverse(reversed)

	assert.NotEqual(t, gappedTrack.CalculateFingerprint(), track.New(reversed).CalculateFingerprint())
}
