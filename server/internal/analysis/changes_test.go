package analysis

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

var (
	straightTrack = track.New(tracktest.BuildLine(0, 20_000, 100))
	// detourTrack leaves straightTrack from km 2 to km 3, and is 1 km longer.
	detourTrack = track.New(slices.Concat(
		tracktest.BuildLine(0, 2000, 100),
		[]track.Point{roadtest.At(500, 2000), roadtest.At(500, 3000)},
		tracktest.BuildLine(3000, 20_000, 100)))
)

func newHazard(hazardType hazard.Type, severity hazard.Severity, startM, endM float64) hazard.Hazard {
	return hazard.Hazard{Type: hazardType, Severity: severity, Extent: hazard.Extent{StartDistanceM: startM, EndDistanceM: endM}}
}

func newVersion(ride track.Track, hazards ...hazard.Hazard) Version {
	result := Result{Checks: map[Source]SourceCheck{}}
	for _, source := range Sources {
		result.Checks[source] = SourceCheck{Status: hazard.StatusChecked}
	}
	for _, found := range hazards {
		start := ride.InterpolatePoint(found.StartDistanceM)
		found.Lat, found.Lon = start.Lat, start.Lon
		result.Hazards = append(result.Hazards, found)
	}
	return Version{Track: ride, Result: result}
}

func describeChanges(previous, current Version) (descriptions []string) {
	changes := FindChanges(previous, current)
	for _, change := range changes.Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %s at %.0f", change.Kind, change.Hazard.Type, change.Hazard.StartDistanceM))
	}
	for _, source := range changes.NotRecheckedSources {
		descriptions = append(descriptions, fmt.Sprintf("%s not rechecked", source))
	}
	return descriptions
}

func TestFindChanges(t *testing.T) {
	works := newHazard(hazard.Roadworks, 1, 5000, 5600)
	wind, rain := newHazard(hazard.Weather, 1, 0, 3000), newHazard(hazard.Weather, 1, 0, 3000)
	wind.Cause, rain.Cause = hazard.CauseWind, hazard.CauseRain
	outAndBackTrack := track.New([]track.Point{roadtest.At(0, 0), roadtest.At(0, 5000), roadtest.At(0, 0)})
	for _, testCase := range []struct {
		name              string
		previous, current Version
		expected          []string
	}{
		{
			"orders new and gone hazards by distance",
			newVersion(straightTrack, works), newVersion(straightTrack, newHazard(hazard.Roadworks, 1, 9000, 9100)),
			[]string{"gone roadworks at 5000", "new roadworks at 9000"},
		}, {
			"reports a higher severity",
			newVersion(straightTrack, works), newVersion(straightTrack, newHazard(hazard.Roadworks, 2, 5200, 5900)),
			[]string{"worse roadworks at 5200"},
		}, {
			"ignores a lower severity",
			newVersion(straightTrack, newHazard(hazard.Roadworks, 3, 5000, 5600)), newVersion(straightTrack, works), nil,
		}, {
			"ignores a point that moved by 20 m",
			newVersion(straightTrack, newHazard(hazard.Closure, 3, 700, 700)), newVersion(straightTrack, newHazard(hazard.Closure, 3, 720, 720)), nil,
		}, {
			"reports a stretch that only touches a known one",
			newVersion(straightTrack, works), newVersion(straightTrack, works, newHazard(hazard.Roadworks, 1, 5600, 7000)),
			[]string{"new roadworks at 5600"},
		}, {
			"reports rain in place of wind",
			newVersion(straightTrack, wind), newVersion(straightTrack, rain), []string{"new weather at 0", "gone weather at 0"},
		}, {
			"keeps two passes through one place apart",
			newVersion(outAndBackTrack, newHazard(hazard.Closure, 3, 1000, 1000)), newVersion(outAndBackTrack, newHazard(hazard.Closure, 3, 9000, 9000)),
			[]string{"gone closure at 1000", "new closure at 9000"},
		}, {
			"follows the hazards that a detour shifts",
			newVersion(straightTrack, newHazard(hazard.Tunnel, 1, 500, 700), newHazard(hazard.Tunnel, 1, 2400, 2600), works),
			newVersion(detourTrack, newHazard(hazard.Tunnel, 1, 500, 700), newHazard(hazard.Roadworks, 1, 6000, 6600)),
			[]string{"gone tunnel at 2400"},
		}, {
			"does not confuse a detour's hazard with the replaced one",
			newVersion(straightTrack, newHazard(hazard.Tunnel, 1, 2400, 2600)), newVersion(detourTrack, newHazard(hazard.Tunnel, 1, 2450, 2600)),
			[]string{"gone tunnel at 2400", "new tunnel at 2450"},
		}, {
			"ignores the two halves of a road that a detour interrupts",
			newVersion(straightTrack, newHazard(hazard.DangerousRoad, 1, 0, 8000)),
			newVersion(detourTrack, newHazard(hazard.DangerousRoad, 1, 0, 2000), newHazard(hazard.DangerousRoad, 1, 4000, 9000)), nil,
		},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, describeChanges(testCase.previous, testCase.current))
		})
	}
}

func TestFindChangesCallsNothingGoneThatWasNotRechecked(t *testing.T) {
	for _, status := range []hazard.SourceStatus{hazard.StatusUnchecked, hazard.StatusPartial} {
		current := newVersion(straightTrack)
		current.Result.Checks[SourceIncidents] = SourceCheck{Status: status}

		actual := describeChanges(newVersion(straightTrack, newHazard(hazard.Closure, 3, 700, 900)), current)

		assert.Equal(t, []string{"incidents not rechecked"}, actual, status)
	}
}

func TestFindChangesWithUnmatchedStretch(t *testing.T) {
	current := newVersion(straightTrack)
	current.Result.Segments = []hazard.RoadSegment{
		{OSMWayID: 1, Extent: hazard.Extent{EndDistanceM: 19_000}},
		{Extent: hazard.Extent{StartDistanceM: 19_000, EndDistanceM: 20_000}},
	}

	t.Run("does not call a hazard on it gone", func(t *testing.T) {
		previous := newVersion(straightTrack, newHazard(hazard.Tunnel, 2, 19_200, 19_800))

		assert.Equal(t, []string{"roads not rechecked"}, describeChanges(previous, current))
	})
	t.Run("does not call a hazard on it gone after undoing a detour", func(t *testing.T) {
		previous := newVersion(detourTrack, newHazard(hazard.Tunnel, 2, 20_200, 20_800))

		assert.Equal(t, []string{"roads not rechecked"}, describeChanges(previous, current))
	})
	t.Run("calls a hazard elsewhere gone", func(t *testing.T) {
		previous := newVersion(straightTrack, newHazard(hazard.Unpaved, 2, 3000, 4000))

		assert.Equal(t, []string{"gone unpaved at 3000"}, describeChanges(previous, current))
	})
}

func TestFindChangesDoesNotCallUnpavedStretchGoneForGravelBike(t *testing.T) {
	current := newVersion(straightTrack)
	current.Result.BikeType = BikeGravel

	assert.Empty(t, describeChanges(newVersion(straightTrack, newHazard(hazard.Unpaved, 3, 700, 1900)), current))
}

func TestFindChangesMarksASourceThatWasUncheckedBefore(t *testing.T) {
	previous := newVersion(straightTrack)
	previous.Result.Checks[SourceIncidents] = SourceCheck{Status: hazard.StatusUnchecked}

	actual := describeChanges(previous, newVersion(straightTrack, newHazard(hazard.Closure, 3, 700, 900)))

	assert.Equal(t, []string{"incidents not rechecked"}, actual)
}

func TestFindChangesSkipsASourceThatNeitherAnalysisChecked(t *testing.T) {
	version := newVersion(straightTrack)
	version.Result.Checks[SourceIncidents] = SourceCheck{Status: hazard.StatusUnchecked}

	assert.Empty(t, describeChanges(version, version))
}

func TestAnalysisDoesNotDifferFromItself(t *testing.T) {
	for seed := range uint64(200) {
		random, ride := rand.New(rand.NewPCG(seed, 0)), tracktest.GenerateTrack(seed)
		hazards := make([]hazard.Hazard, 10)
		for index := range hazards {
			startM := random.Float64() * ride.LengthM()
			endM := min(startM+float64(random.IntN(3))*random.Float64()*500, ride.LengthM())
			hazards[index] = newHazard(hazard.Types[random.IntN(len(hazard.Types))], hazard.Severity(1+random.IntN(3)), startM, endM)
		}
		version := newVersion(ride, hazards...)

		require.Empty(t, describeChanges(version, version), "seed=%d", seed)
	}
}
