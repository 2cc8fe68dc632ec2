package terrain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/terrain"
	"voral/server/internal/elevation"
	"voral/server/internal/track"
)

var (
	canillo  = track.Point{Lat: 42.567, Lon: 1.599}
	soldeu   = track.Point{Lat: 42.577, Lon: 1.668}
	envalira = track.Point{Lat: 42.540, Lon: 1.720}
)

func buildProfile(t *testing.T, points ...track.Point) elevation.Profile {
	t.Helper()
	profile, err := elevation.BuildProfile(track.New(points), terrain.Sample{}, nil)
	require.NoError(t, err)
	return profile
}

func TestSampleClimbsFromTownToPass(t *testing.T) {
	assert.InDelta(t, 882, *buildProfile(t, canillo, soldeu, envalira).GainM(), 1)
}

func TestSampleHasNoSteepDescent(t *testing.T) {
	assert.Empty(t, buildProfile(t, envalira, soldeu, canillo).SteepDescents)
}

func TestSampleHasNoDataOutsideAndorra(t *testing.T) {
	assert.Nil(t, buildProfile(t, track.Point{Lat: 41.4, Lon: 2.1}, track.Point{Lat: 41.5, Lon: 2.1}).GainM())
}
