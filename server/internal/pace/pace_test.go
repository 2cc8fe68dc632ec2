package pace_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/pace"
)

var (
	roadPace   = pace.Pace{RoadSpeedKmh: 25, GravelSpeedKmh: 15}
	gravelPace = pace.Pace{RoadSpeedKmh: 25, GravelSpeedKmh: 15, IsGravelBike: true}

	mixedRoads = []hazard.RoadSegment{
		{OSMWayID: 1, Extent: hazard.Extent{EndDistanceM: 25_000}},
		{OSMWayID: 2, Extent: hazard.Extent{StartDistanceM: 25_000, EndDistanceM: 40_000}, IsUnpaved: true},
		{Extent: hazard.Extent{StartDistanceM: 40_000, EndDistanceM: 45_000}},
	}
)

func TestEstimateDuration(t *testing.T) {
	for name, testCase := range map[string]struct {
		pace     pace.Pace
		lengths  pace.Lengths
		gainM    float64
		expected time.Duration
	}{
		"paved takes the road speed on any bike":            {gravelPace, pace.Lengths{PavedM: 25_000}, 0, time.Hour},
		"unpaved takes the gravel speed on any bike":        {roadPace, pace.Lengths{UnpavedM: 15_000}, 0, time.Hour},
		"unchecked takes the road speed on a road bike":     {roadPace, pace.Lengths{UncheckedM: 25_000}, 0, time.Hour},
		"unchecked takes the gravel speed on a gravel bike": {gravelPace, pace.Lengths{UncheckedM: 15_000}, 0, time.Hour},
		"100 m of gain adds a minute":                       {roadPace, pace.Lengths{PavedM: 25_000}, 1000, 70 * time.Minute},
		"is at most 100 years":                              {roadPace, pace.Lengths{UncheckedM: 2e11}, 0, 876_000 * time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.pace.EstimateDuration(testCase.lengths, testCase.gainM))
		})
	}
}

func TestScheduleDividesRouteBySurface(t *testing.T) {
	assert.Equal(t, 132*time.Minute, pace.NewSchedule(roadPace, elevation.Profile{}, mixedRoads).EstimateElapsed(45_000))
}

func TestScheduleFollowsSurfaceAndGain(t *testing.T) {
	profile := elevation.Profile{DistancesM: []float64{0, 12_500, 32_500, 45_000}, GainsM: []float64{0, 500, 500, 600}}

	actual := pace.NewSchedule(roadPace, profile, mixedRoads).ListProfileElapsedS()

	assert.Equal(t, []int{0, 2100, 5700, 8280}, actual)
}

func TestScheduleNeedsNeitherRoadsNorProfile(t *testing.T) {
	assert.Equal(t, 20*time.Minute, pace.NewSchedule(gravelPace, elevation.Profile{}, nil).EstimateElapsed(5000))
}
