package hazard

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func newHazard(hazardType Type, severity Severity, lengthM float64) Hazard {
	return Hazard{Type: hazardType, Severity: severity, Extent: Extent{LengthM: lengthM}}
}

func TestScoreShowsEachStep(t *testing.T) {
	hazards := []Hazard{newHazard(Tunnel, 1, 0), newHazard(DangerousRoad, 2, 0), newHazard(Tunnel, 3, 0)}

	actual, _ := CalculateScore(hazards, Coverage{CheckedDistanceM: 50_000})

	terms := []ScoreTerm{{DangerousRoad, 1, 2, 2, 4}, {Tunnel, 2, 4, 1.5, 6}}
	assert.Equal(t, Score{Value: 3, Terms: terms, WeightedSum: 10, Penalty: 2}, actual)
}

func TestWeightOfEachType(t *testing.T) {
	for hazardType, expected := range map[Type]float64{Closure: 3, DangerousRoad: 2, Roadworks: 1.5, Tunnel: 1.5, Weather: 1, Unpaved: 1} {
		assert.Equal(t, expected, SumWeights([]Hazard{newHazard(hazardType, 1, 0)}), hazardType)
	}
}

func TestScoreRoundsHalvesUpAndStopsAt1(t *testing.T) {
	for checkedDistanceM, expected := range map[float64]int{60_000: 5, 59_999: 4, 20_000: 4, 19_999: 3, 500: 1} {
		actual, _ := CalculateScore([]Hazard{newHazard(Closure, 1, 0)}, Coverage{CheckedDistanceM: checkedDistanceM})

		assert.Equal(t, expected, actual.Value, "%v m checked", checkedDistanceM)
	}
}

func TestScoreNeedsHalfOfLongEnoughTrackChecked(t *testing.T) {
	for coverage, expected := range map[Coverage]bool{
		{CheckedDistanceM: 5000, UncheckedDistanceM: 5000}: true,
		{CheckedDistanceM: 4999, UncheckedDistanceM: 5001}: false,
		{CheckedDistanceM: 5000, IsTooShort: true}:         false,
		{}: false,
	} {
		_, hasScore := CalculateScore(nil, coverage)

		assert.Equal(t, expected, hasScore, "%+v", coverage)
	}
}

func TestCoverageUnder90PercentIsPartial(t *testing.T) {
	assert.True(t, Coverage{CheckedDistanceM: 8999, UncheckedDistanceM: 1001}.IsPartial())
	assert.False(t, Coverage{CheckedDistanceM: 9000, UncheckedDistanceM: 1000}.IsPartial())
}

func TestWorstFindingIsLongestHazardOfMostUrgentType(t *testing.T) {
	hazards := []Hazard{newHazard(DangerousRoad, 3, 9000), newHazard(Tunnel, 3, 1100), newHazard(Tunnel, 3, 2900), newHazard(Closure, 1, 0)}

	actual, _ := FindWorst(hazards, []Notice{{Kind: NoticeBicycleBan}})

	assert.Equal(t, Finding{Hazard: &hazards[2]}, actual)
}

func TestWorstFindingIsNoticeWithoutSevereHazard(t *testing.T) {
	actual, _ := FindWorst([]Hazard{newHazard(Tunnel, 2, 600)}, []Notice{{Kind: NoticeFord}, {Kind: NoticeBicycleBan}})

	assert.Equal(t, Finding{Notice: &Notice{Kind: NoticeBicycleBan}}, actual)
}

func TestMildRouteHasNoWorstFinding(t *testing.T) {
	_, isFound := FindWorst([]Hazard{newHazard(Tunnel, 2, 600)}, []Notice{{Kind: NoticeFord}})

	assert.False(t, isFound)
}
