package weather

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/track"
)

func setNorthWind(_ query, hour *conditions) {
	hour.WindFromDeg = 0
}

func TestRidingNorthAndBackInNorthWindGivesHeadwindThenTailwind(t *testing.T) {
	ride := buildRide(t, []track.Point{makePoint(0, 100), makePoint(20, 100), makePoint(0, 100)})

	report := buildMorningReport(ride, setNorthWind)

	require.Len(t, report.WindSections, 2)
	assert.Equal(t, Headwind, report.WindSections[0].Relation)
	assert.Equal(t, Tailwind, report.WindSections[1].Relation)
	assert.InDelta(t, 20_000, report.WindSections[1].StartDistanceM, 1)
}

func TestWindSharesFollowTurnsBetweenSamples(t *testing.T) {
	square := []track.Point{{Lat: 0, Lon: 0}, {Lat: 0.009, Lon: 0}, {Lat: 0.009, Lon: 0.009}, {Lat: 0, Lon: 0.009}, {Lat: 0, Lon: 0}}

	report := buildMorningReport(buildRide(t, square), setNorthWind)

	require.Len(t, report.Samples, 2)
	actual := map[WindRelation]float64{}
	for _, share := range report.WindShares {
		actual[share.Relation] = share.Percent
	}
	assert.InDeltaMapValues(t, map[WindRelation]float64{Headwind: 25, Crosswind: 50, Tailwind: 25}, actual, 1)
}

func TestWindWithoutDirectionHasNoSectionsOrShares(t *testing.T) {
	report := buildMorningReport(buildFlatRide(t, 20), func(_ query, hour *conditions) { hour.WindFromDeg = math.NaN() })

	assert.Empty(t, report.WindSections)
	assert.Empty(t, report.WindShares)
}

func TestClassifyWindWrapsAroundNorth(t *testing.T) {
	for headingDeg, expected := range map[float64]WindRelation{20: Headwind, 50: Crosswind, 110: Crosswind, 111: Tailwind, 260: Crosswind} {
		assert.Equal(t, expected, classifyWind(&Values{WindFromDeg: new(350.0)}, headingDeg), "headingDeg=%v", headingDeg)
	}
}
