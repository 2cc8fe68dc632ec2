package weather

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/sampleweather"
)

func compareMildStarts(t *testing.T, now time.Time, zoneName string) []StartDay {
	zone, err := time.LoadLocation(zoneName)
	require.NoError(t, err)
	return buildPlan(buildFlatRide(t, 50), now, sampleweather.GetMildConditions).compareStarts(now, zone)
}

// compareFirstDay rates a ride of 48 minutes. The index of a start is its hour in UTC.
func compareFirstDay(t *testing.T, modify func(query, *conditions)) StartDay {
	return buildPlan(buildFlatRide(t, 20), testNow, modifyMildModel(modify)).compareStarts(testNow, time.UTC)[0]
}

func TestStartsFollowChangeToSummerTimeInMadrid(t *testing.T) {
	days := compareMildStarts(t, time.Date(2027, time.March, 26, 23, 0, 0, 0, time.UTC), "Europe/Madrid")
	var actual []string

	for _, day := range days[:2] {
		for _, start := range day.Starts {
			if start.StartAt.In(day.Date.Location()).Hour() == 8 {
				actual = append(actual, start.StartAt.Format(time.RFC3339))
			}
		}
	}

	assert.Equal(t, []string{"2027-03-27T07:00:00Z", "2027-03-28T06:00:00Z"}, actual)
	assert.Len(t, days[1].Starts, 23)
}

func TestDayOfChangeToWinterTimeHas25Starts(t *testing.T) {
	days := compareMildStarts(t, time.Date(2027, time.October, 30, 12, 0, 0, 0, time.UTC), "Europe/Madrid")

	assert.Len(t, days[1].Starts, 25)
}

func TestFirstStartIsNextFullHourOfZone(t *testing.T) {
	days := compareMildStarts(t, addHours(2.75), "Asia/Kolkata")

	assert.Equal(t, addHours(3.5), days[0].Starts[0].StartAt)
}

func TestStartThatEndsPastWindowIsUnavailable(t *testing.T) {
	lastDay := compareMildStarts(t, addHours(12.5), "UTC")[7]

	assert.Equal(t, RatingBest, lastDay.Starts[10].Rating)
	assert.Equal(t, StartOption{StartAt: addHours(179), Rating: RatingUnavailable, IsDaylight: true}, lastDay.Starts[11])
}

func TestDayWithoutForecastHasNoBestStartOrCode(t *testing.T) {
	day := compareFirstDay(t, func(_ query, hour *conditions) { hour.WindKmh = math.NaN() })

	assert.Nil(t, day.Best)
	assert.Nil(t, day.Code)
}

func TestRatingReflectsWeatherOfRide(t *testing.T) {
	for name, test := range map[string]struct {
		modify   func(*conditions)
		expected Rating
	}{
		"mild":         {func(*conditions) {}, RatingBest},
		"breeze":       {func(hour *conditions) { hour.WindKmh = 20 }, RatingGood},
		"light rain":   {func(hour *conditions) { hour.PrecipMm = 0.5 }, RatingFair},
		"fog":          {func(hour *conditions) { hour.Code = 45 }, RatingFair},
		"heavy rain":   {func(hour *conditions) { hour.PrecipMm = 2 }, RatingPoor},
		"thunderstorm": {func(hour *conditions) { hour.Code = 95 }, RatingPoor},
	} {
		t.Run(name, func(t *testing.T) {
			day := compareFirstDay(t, func(position query, hour *conditions) {
				if position.Time.Hour() >= 14 {
					test.modify(hour)
				}
			})

			assert.Equal(t, test.expected, day.Starts[15].Rating)
		})
	}
}

func TestStartThatEndsAfterSunsetIsFair(t *testing.T) {
	start := compareMildStarts(t, testNow, "UTC")[0].Starts[18]

	assert.False(t, start.IsDaylight)
	assert.Equal(t, RatingFair, start.Rating)
}

func TestDayCodeIgnoresNight(t *testing.T) {
	day := compareFirstDay(t, func(position query, hour *conditions) {
		if position.Time.Hour() < 5 || position.Time.Hour() > 20 {
			hour.Code = 95
		}
	})

	assert.Equal(t, new(1), day.Code)
}

func TestDayCodeShowsShortThunderstorm(t *testing.T) {
	day := compareFirstDay(t, func(position query, hour *conditions) {
		if position.Time.Hour() == 16 && isNearKm(position, 10) {
			hour.Code = 95
		}
	})

	assert.Equal(t, new(95), day.Code)
}
