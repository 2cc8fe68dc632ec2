package weather

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
)

func TestClassifyValuesAppliesThresholds(t *testing.T) {
	for _, test := range []struct {
		values           Values
		expectedSeverity hazard.Severity
		expectedCause    hazard.Cause
	}{
		{Values{TempC: 34.9, WindKmh: 39.9, PrecipMm: 1.9}, 0, ""},
		{Values{TempC: 0.1, PrecipMm: 1}, 0, ""},
		{Values{TempC: 15, WindKmh: 40}, 1, "wind"},
		{Values{TempC: 15, WindKmh: 50}, 2, "wind"},
		{Values{TempC: 15, WindKmh: 60}, 3, "wind"},
		{Values{TempC: 15, PrecipMm: 2}, 1, "rain"},
		{Values{TempC: 15, PrecipMm: 4}, 2, "rain"},
		{Values{TempC: 15, PrecipMm: 8}, 3, "rain"},
		{Values{TempC: 35}, 1, "heat"},
		{Values{TempC: 38}, 2, "heat"},
		{Values{TempC: 40}, 3, "heat"},
		{Values{TempC: 0}, 1, "cold"},
		{Values{TempC: -3}, 2, "cold"},
		{Values{TempC: -25}, 2, "cold"},
		{Values{TempC: 0, PrecipMm: 0.1}, 3, "ice"},
		{Values{TempC: 15, WindKmh: 45, PrecipMm: 5}, 2, "rain"},
	} {
		severity, cause := classifyValues(&test.values)

		assert.Equal(t, test.expectedSeverity, severity, "%+v", test.values)
		assert.Equal(t, test.expectedCause, cause, "%+v", test.values)
	}
}

// addShowerAtKm90 rains from 11:00 to 12:00, which the source reports in its 12:00 entry.
func addShowerAtKm90(position query, hour *conditions) {
	if isNearKm(position, 90) && position.Time.Equal(addHours(12)) {
		hour.PrecipMm = 3
	}
}

func TestShowerAtPassTimeIsOneHazard(t *testing.T) {
	report := buildMorningReport(buildFlatRide(t, 100), addShowerAtKm90)

	require.Len(t, report.Hazards, 1)
	assert.Equal(t, hazard.CauseRain, report.Hazards[0].Cause)
	assert.Equal(t, [2]float64{87.5, 92.5}, roundToKm(report.Hazards[0].Extent))
}

func TestShowerBeforeOrAfterPassTimeIsNoHazard(t *testing.T) {
	plan := buildPlan(buildFlatRide(t, 100), testNow, modifyMildModel(addShowerAtKm90))

	assert.Empty(t, plan.buildReport(addHours(7.25)).Hazards)
	assert.Empty(t, plan.buildReport(addHours(8.5)).Hazards)
}

func TestAdverseWeatherOver25KmIsThreeEqualHazards(t *testing.T) {
	report := buildMorningReport(buildFlatRide(t, 25), func(_ query, hour *conditions) { hour.WindKmh = 45 })

	require.Len(t, report.Hazards, 3)
	assert.Equal(t, [2]float64{8.3, 16.7}, roundToKm(report.Hazards[1].Extent))
}

func TestHazardReportsItsPeakValue(t *testing.T) {
	report := buildMorningReport(buildFlatRide(t, 10), func(position query, hour *conditions) {
		hour.WindKmh = 41
		if isNearKm(position, 10) {
			hour.WindKmh = 48
		}
	})

	require.Len(t, report.Hazards, 1)
	assert.Equal(t, 48.0, report.Hazards[0].Facts.WindKmh)
}
