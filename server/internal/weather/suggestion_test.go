package weather

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/sampleweather"
)

func TestBestStartNamesWhatSetsItApart(t *testing.T) {
	for expected, worsen := range map[Reason]func(*conditions){
		ReasonNoHazards: func(hour *conditions) { hour.WindKmh = 45 },
		ReasonDriest:    func(hour *conditions) { hour.PrecipMm = 1 },
		ReasonLeastWind: func(hour *conditions) { hour.WindKmh = 25 },
		ReasonMildest:   func(hour *conditions) { hour.TempC = 6 },
	} {
		day := compareFirstDay(t, func(position query, hour *conditions) {
			if position.Time.Hour() < 17 {
				worsen(hour)
			}
		})

		assert.Equal(t, expected, day.Best.Reason)
	}
}

func TestBestStartOfWindyDayHasFewestHazards(t *testing.T) {
	day := compareFirstDay(t, func(position query, hour *conditions) {
		if position.Time.Hour() < 12 || isNearKm(position, 10) {
			hour.WindKmh = 40
		}
	})

	assert.Equal(t, &Suggestion{StartAt: addHours(12), Reason: ReasonFewestHazards, HazardCount: 1}, day.Best)
}

func TestBestStartPrefersTwoSlightHazardsToOneSevere(t *testing.T) {
	day := compareFirstDay(t, func(position query, hour *conditions) {
		if position.Time.Hour() > 12 {
			hour.PrecipMm = 2
		} else if isNearKm(position, 10) {
			hour.PrecipMm = 9
		}
	})

	assert.Equal(t, &Suggestion{StartAt: addHours(12), Reason: ReasonMildest, HazardCount: 2}, day.Best)
}

func TestBestStartIsInDaylightEvenWhenNightIsCalmer(t *testing.T) {
	day := compareFirstDay(t, func(position query, hour *conditions) {
		if position.Time.Hour() >= 4 {
			hour.WindKmh = 45
		}
	})

	assert.Equal(t, addHours(5), day.Best.StartAt)
}

func TestDayOfThunderstormsHasNoBestStart(t *testing.T) {
	assert.Nil(t, compareFirstDay(t, func(_ query, hour *conditions) { hour.Code = 95 }).Best)
}

// findBetterStart avoids the first hazard of a ride that starts on the second day at 10:00.
func findBetterStart(t *testing.T, modify func(query, *conditions)) *Suggestion {
	t.Parallel()
	service, ride := startSource(t, sampleweather.NewHandler(modifyMildModel(modify))).openService(t), buildFlatRide(t, 20)
	report := checkRide(t, service, ride, addHours(34))
	require.NotEmpty(t, report.Hazards)
	suggestion, err := service.FindBetterStart(t.Context(), ride, report.StartAt, report.Hazards[0].Extent)
	require.NoError(t, err)
	return suggestion
}

func TestBetterStartIsNearestWithoutHazards(t *testing.T) {
	actual := findBetterStart(t, func(position query, hour *conditions) {
		if position.Time.After(addHours(31)) && position.Time.Before(addHours(38)) {
			hour.PrecipMm = 3
		}
	})

	assert.Equal(t, &Suggestion{StartAt: addHours(37), Reason: ReasonNoHazards}, actual)
}

func TestNoBetterStartExistsWhenHazardLastsAllWeek(t *testing.T) {
	assert.Nil(t, findBetterStart(t, func(_ query, hour *conditions) { hour.TempC = -1 }))
}
