package sampleweather

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

var positions = map[string]Query{
	"Seville":         {Lat: 37.39, Lon: -5.99},
	"Port d'Envalira": {Lat: 42.54, Lon: 1.72, ElevationM: 2400},
	"Tromsø":          {Lat: 69.65, Lon: 18.96},
	"Singapore":       {Lat: 1.35, Lon: 103.82},
	"Santiago":        {Lat: -33.45, Lon: -70.67, ElevationM: 600},
}

// runOnDay passes the 24 hours of one day of the week, for each position in each season.
func runOnDay(t *testing.T, dayIndex int, checkHours func(t *testing.T, hours []Conditions)) {
	for name, query := range positions {
		for _, month := range []time.Month{time.January, time.April, time.July, time.October} {
			solarMidnight := time.Date(2027, month, 15, 0, 1, 0, 0, time.FixedZone("", int(query.Lon*240)))
			model := NewWeekModel(func() time.Time { return solarMidnight })
			hours := make([]Conditions, 24)
			for index := range hours {
				query.Time = solarMidnight.Add(time.Duration(24*dayIndex+index) * time.Hour)
				hours[index] = model(query)
			}
			t.Run(fmt.Sprint(name, " in ", month), func(t *testing.T) { checkHours(t, hours) })
		}
	}
}

func isAdverse(hour Conditions) bool {
	return hour.WindKmh >= 40 || hour.PrecipMm >= 2 || hour.TempC >= 35 || hour.TempC <= 0
}

func TestTodayHasNoAdverseWeather(t *testing.T) {
	runOnDay(t, 0, func(t *testing.T, hours []Conditions) {
		assert.False(t, slices.ContainsFunc(hours, isAdverse))
	})
}

func TestTomorrowIsAdverseInAfternoonButNotAtNoon(t *testing.T) {
	runOnDay(t, 1, func(t *testing.T, hours []Conditions) {
		assert.False(t, isAdverse(hours[12]))
		assert.True(t, isAdverse(hours[17]))
	})
}

func TestThirdDayIsWet(t *testing.T) {
	runOnDay(t, 2, func(t *testing.T, hours []Conditions) {
		assert.GreaterOrEqual(t, hours[12].PrecipMm, 2.0)
	})
}

func TestFourthDayIsWindy(t *testing.T) {
	runOnDay(t, 3, func(t *testing.T, hours []Conditions) {
		assert.GreaterOrEqual(t, hours[14].WindKmh, 40.0)
	})
}

func TestPassIsColderAndWindierThanValley(t *testing.T) {
	now := time.Date(2027, time.July, 15, 12, 0, 0, 0, time.UTC)
	model := NewWeekModel(func() time.Time { return now })

	valley := model(Query{Lat: 42.5, Lon: 1.5, ElevationM: 1000, Time: now})
	pass := model(Query{Lat: 42.5, Lon: 1.5, ElevationM: 2000, Time: now})

	assert.InDelta(t, -6.5, pass.TempC-valley.TempC, 0.01)
	assert.Greater(t, pass.WindKmh, valley.WindKmh)
}
