package weather

import (
	"encoding/json"
	"math"
	"math/rand/v2"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/sampleweather"
	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

// runOnRandomPlans generates rides anywhere, from no length to thousands of kilometres, with gaps and with nulls in
// their forecasts. Each subtest is named after its seed.
func runOnRandomPlans(t *testing.T, checkProperty func(t *testing.T, plan samplingPlan, now time.Time)) {
	for seed := range uint64(25) {
		t.Run(strconv.FormatUint(seed, 10), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			now := testNow.Add(time.Duration(random.Int64N(int64(365 * 24 * time.Hour))))
			weekModel := sampleweather.NewWeekModel(func() time.Time { return testNow })
			plan := buildPlan(generateRide(t, random, []float64{0, 0.001, 0.1, 0.3, 5}[seed%5]), now, func(position query) conditions {
				hour := weekModel(position)
				if random.IntN(300) == 0 {
					hour.WindKmh = math.NaN()
				}
				return hour
			})
			checkProperty(t, plan, now)
		})
	}
}

func generateRide(t *testing.T, random *rand.Rand, maxStepDeg float64) Ride {
	segments := make([][]track.Point, 1+random.IntN(3))
	for index := range segments {
		point := track.Point{Lat: 140*random.Float64() - 70, Lon: 360*random.Float64() - 180, HasElevation: true}
		for range 2 + random.IntN(5) {
			point.Lat += maxStepDeg * (2*random.Float64() - 1)
			point.Lon = math.Remainder(point.Lon+maxStepDeg*(2*random.Float64()-1), 360)
			point.ElevationM = 2500 * random.Float64()
			segments[index] = append(segments[index], point)
		}
	}
	return buildRide(t, segments...)
}

func TestPropertyAtMost200SectionsCoverTrack(t *testing.T) {
	runOnRandomPlans(t, func(t *testing.T, plan samplingPlan, _ time.Time) {
		require.LessOrEqual(t, len(plan.positions), 200)
		coveredM := 0.0
		for _, position := range plan.positions {
			require.Equal(t, coveredM, position.sectionStartM)
			require.GreaterOrEqual(t, position.sectionEndM, position.sectionStartM)
			coveredM = position.sectionEndM
		}
		assert.Equal(t, plan.ride.Track.LengthM(), coveredM)
	})
}

func TestPropertyHazardsCoverExactlyAdverseSections(t *testing.T) {
	runOnRandomPlans(t, func(t *testing.T, plan samplingPlan, now time.Time) {
		for dayIndex := range 7 {
			samples := plan.readSamples(now.AddDate(0, 0, dayIndex))
			var expectedM, actualM float64
			for index, sample := range samples {
				if values := sample.Values; values != nil &&
					(values.WindKmh >= 40 || values.PrecipMm >= 2 || values.TempC >= 35 || values.TempC <= 0) {
					expectedM += plan.positions[index].sectionEndM - plan.positions[index].sectionStartM
				}
			}
			for _, found := range plan.findHazards(samples) {
				require.LessOrEqual(t, found.LengthM, 10_000.001)
				actualM += found.LengthM
			}
			assert.InDelta(t, expectedM, actualM, 0.01)
		}
	})
}

func TestPropertyReportSurvivesStorage(t *testing.T) {
	runOnRandomPlans(t, func(t *testing.T, plan samplingPlan, now time.Time) {
		expected := plan.buildReport(now)
		encoded, err := json.Marshal(expected)
		require.NoError(t, err)
		var actual Report
		require.NoError(t, json.Unmarshal(encoded, &actual))
		assert.Equal(t, expected, actual)
	})
}

func TestPropertyOnlyFullyForecastHazardFreeStartsAreRatedGood(t *testing.T) {
	runOnRandomPlans(t, func(t *testing.T, plan samplingPlan, now time.Time) {
		startCount := 0
		for _, day := range plan.compareStarts(now, time.UTC) {
			startCount += len(day.Starts)
			for _, start := range day.Starts {
				if start.Rating == RatingGood || start.Rating == RatingBest {
					samples := plan.readSamples(start.StartAt)
					require.Equal(t, hazard.StatusChecked, calculateStatus(samples))
					require.Empty(t, plan.findHazards(samples))
				}
			}
		}
		assert.Equal(t, 168, startCount)
	})
}
