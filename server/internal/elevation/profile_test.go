package elevation_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

// elevationFunc gives the elevation at a distance north of the origin, or NaN. It is also a Terrain.
type elevationFunc func(northM float64) float64

func (elevationFunc) Attribution() string { return "Test terrain" }

func (f elevationFunc) AddElevations(line []track.Point) error {
	for index, point := range line {
		if elevationM := f(math.Round(track.MeasureDistanceM(roadtest.At(0, 0), point))); !math.IsNaN(elevationM) {
			line[index].ElevationM, line[index].HasElevation = elevationM, true
		}
	}
	return nil
}

// replaceRange returns f with valueM strictly between startM and endM.
func (f elevationFunc) replaceRange(startM, endM, valueM float64) elevationFunc {
	return func(northM float64) float64 {
		if northM > startM && northM < endM {
			return valueM
		}
		return f(northM)
	}
}

var (
	flat    elevationFunc = func(float64) float64 { return 1000 }
	unknown elevationFunc = func(float64) float64 { return math.NaN() }
	ramp    elevationFunc = func(northM float64) float64 { return 1000 + 0.05*northM }
)

func recordLine(t *testing.T, lengthM, spacingM float64, elevations elevationFunc) []track.Point {
	t.Helper()
	points := tracktest.BuildLine(0, lengthM, spacingM)
	require.NoError(t, elevations.AddElevations(points))
	return points
}

func buildProfile(t *testing.T, points []track.Point, terrain elevation.Terrain, roads ...hazard.RoadSegment) elevation.Profile {
	t.Helper()
	profile, err := elevation.BuildProfile(track.New(points), terrain, roads)
	require.NoError(t, err)
	return profile
}

func TestGainIgnoresAlternatingNoise(t *testing.T) {
	points := recordLine(t, 10_000, 10, func(northM float64) float64 { return 1000 + 2*math.Cos(northM/10*math.Pi) })

	assert.Less(t, *buildProfile(t, points, nil).GainM(), 20.0)
}

func TestGainOfNoisyClimbIsItsRise(t *testing.T) {
	for seed := range uint64(20) {
		random := rand.New(rand.NewPCG(seed, 0))
		points := recordLine(t, 10_000, 25, func(northM float64) float64 { return ramp(northM) + 5*random.NormFloat64() })

		assert.InDelta(t, 500, *buildProfile(t, points, nil).GainM(), 25, "seed=%d", seed)
	}
}

func TestGainOfFiveHillsIsIndependentOfSampling(t *testing.T) {
	hills := func(northM float64) float64 { return 1025 - 25*math.Cos(northM/1000*math.Pi) }
	for _, spacingM := range []float64{10, 200} {
		assert.InDelta(t, 250, *buildProfile(t, recordLine(t, 10_000, spacingM, hills), nil).GainM(), 10, "spacingM=%v", spacingM)
	}
}

func TestGainIgnoresSpike(t *testing.T) {
	assert.Equal(t, new(0.0), buildProfile(t, recordLine(t, 2000, 10, flat.replaceRange(990, 1010, 1400)), nil).GainM())
}

func TestGainIsZeroAcrossAbsentElevation(t *testing.T) {
	assert.Equal(t, new(0.0), buildProfile(t, recordLine(t, 2000, 1000, flat.replaceRange(0, 2000, math.NaN())), nil).GainM())
}

func TestGainOmitsRiseAcrossGap(t *testing.T) {
	points := recordLine(t, 2000, 100, flat.replaceRange(950, 3000, 1500))

	profile, err := elevation.BuildProfile(track.New(points[:10], points[10:]), nil, nil)

	require.NoError(t, err)
	assert.Equal(t, new(0.0), profile.GainM())
}

func TestGainIsUnknownWithoutElevation(t *testing.T) {
	profile := buildProfile(t, recordLine(t, 40, 20, unknown), nil)

	assert.Nil(t, profile.GainM())
	assert.Equal(t, []*float64{nil, nil, nil}, profile.ElevationsM)
}

func TestGainIsUnknownWhenHalfOfTrackLacksElevation(t *testing.T) {
	assert.Nil(t, buildProfile(t, recordLine(t, 10_000, 100, ramp.replaceRange(2000, 7000, math.NaN())), nil).GainM())
}

func TestElevationIsInterpolatedThroughTunnel(t *testing.T) {
	points := recordLine(t, 4000, 20, flat.replaceRange(1000, 3000, 1400))

	profile := buildProfile(t, points, nil,
		hazard.RoadSegment{IsTunnel: true, Extent: hazard.Extent{StartDistanceM: 1000, EndDistanceM: 2000}},
		hazard.RoadSegment{IsTunnel: true, Extent: hazard.Extent{StartDistanceM: 2000, EndDistanceM: 3000}})

	assert.Equal(t, new(0.0), profile.GainM())
}

func TestTerrainSuppliesMissingElevations(t *testing.T) {
	profile := buildProfile(t, recordLine(t, 2000, 500, unknown), ramp)

	assert.Equal(t, new(100.0), profile.GainM())
	assert.Equal(t, "Test terrain", profile.Attribution)
}

func TestTerrainDoesNotReplaceRecordedElevations(t *testing.T) {
	profile := buildProfile(t, recordLine(t, 2000, 500, flat), ramp)

	assert.Equal(t, new(0.0), profile.GainM())
	assert.Empty(t, profile.Attribution)
}

func TestTerrainOffsetAddsNoGain(t *testing.T) {
	points := recordLine(t, 5000, 100, flat.replaceRange(1000, 4000, math.NaN()))

	assert.Equal(t, new(0.0), buildProfile(t, points, flat.replaceRange(-1, 9000, 1060)).GainM())
}

func TestProfileHasAtMost2000Samples(t *testing.T) {
	profile := buildProfile(t, recordLine(t, 100_000, 10, flat), nil)

	require.Len(t, profile.DistancesM, 2000)
	assert.InDelta(t, 100_000, profile.DistancesM[1999], 0.1)
}

func TestInterpolateElevationMLiesBetweenSamples(t *testing.T) {
	actual, isKnown := buildProfile(t, recordLine(t, 2000, 500, ramp), nil).InterpolateElevationM(1010)

	assert.True(t, isKnown)
	assert.InDelta(t, 1050.5, actual, 0.01)
}

func TestSummitsOmitSmallHills(t *testing.T) {
	pass := elevationFunc(func(northM float64) float64 { return max(1000, 1300-0.06*math.Abs(northM-6000)) })

	profile := buildProfile(t, recordLine(t, 15_000, 20, pass.replaceRange(13_000, 14_000, 1050)), nil)

	require.Len(t, profile.SummitDistancesM, 1)
	assert.InDelta(t, 6000, profile.SummitDistancesM[0], 40)
}

func TestSteepDescents(t *testing.T) {
	for name, testCase := range map[string]struct {
		gradient, lengthM float64
		expectedPercents  []float64
	}{
		"12% for 1 km is one notice": {-0.12, 1000, []float64{12}},
		"10% is none":                {-0.10, 1000, nil},
		"14% for 200 m is none":      {-0.14, 200, nil},
		"a climb is none":            {0.12, 1000, nil},
	} {
		t.Run(name, func(t *testing.T) {
			points := recordLine(t, 3000, 10, func(northM float64) float64 {
				return 1000 + testCase.gradient*min(max(northM-1000, 0), testCase.lengthM)
			})

			var actualPercents []float64
			for _, notice := range buildProfile(t, points, nil).SteepDescents {
				actualPercents = append(actualPercents, notice.Facts.GradientPercent)
			}

			assert.Equal(t, testCase.expectedPercents, actualPercents)
		})
	}
}

func TestDistancesAndGainsNeverDecrease(t *testing.T) {
	for seed := range uint64(50) {
		profile, err := elevation.BuildProfile(tracktest.GenerateTrack(seed), nil, nil)

		require.NoError(t, err)
		assert.IsNonDecreasing(t, profile.DistancesM, "seed=%d", seed)
		assert.IsNonDecreasing(t, profile.GainsM, "seed=%d", seed)
	}
}
