package weather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
)

func TestWeatherCodesBecomeNotices(t *testing.T) {
	for code, expected := range map[float64][]hazard.NoticeKind{
		3: nil, 42: nil, 45: {"fog"}, 48: {"fog"}, 71: {"snow"}, 86: {"snow"}, 95: {"thunderstorm"}, 97: {"thunderstorm"},
	} {
		report := buildMorningReport(buildFlatRide(t, 30), func(_ query, hour *conditions) { hour.Code = code })

		assert.Equal(t, expected, listNoticeKinds(report), "code %v", code)
	}
}

func TestGustsFrom60KmhAreOneNoticeWithTheirPeak(t *testing.T) {
	report := buildMorningReport(buildFlatRide(t, 30), func(position query, hour *conditions) {
		for northKm, gustKmh := range map[float64]float64{5: 59, 10: 60, 15: 72} {
			if isNearKm(position, northKm) {
				hour.GustKmh = gustKmh
			}
		}
	})

	require.Equal(t, []hazard.NoticeKind{"gusts"}, listNoticeKinds(report))
	assert.Equal(t, [2]float64{7.5, 17.5}, roundToKm(report.Notices[0].Extent))
	assert.Equal(t, 72.0, report.Notices[0].Facts.WindKmh)
}

// buildRainyPassReport reaches the summit at 09:02, or at 09:44 for a slow climber, when delayHours is 0.
func buildRainyPassReport(t *testing.T, delayHours float64) Report {
	model := modifyMildModel(func(position query, hour *conditions) {
		if position.ElevationM == 2400 && position.Time.Equal(addHours(11)) {
			hour.PrecipMm = 5
		}
	})
	return buildPlan(buildPassRide(t), testNow, model).buildReport(addHours(8 + delayHours))
}

func TestRainThatOnlySlowClimberMeetsIsNotice(t *testing.T) {
	report := buildRainyPassReport(t, 0.5)

	assert.Empty(t, report.Hazards)
	require.Equal(t, []hazard.NoticeKind{"weather_if_slower"}, listNoticeKinds(report))
	assert.Equal(t, hazard.CauseRain, report.Notices[0].Cause)
}

func TestRainAfterSlowClimberHasPassedIsNoNotice(t *testing.T) {
	assert.Empty(t, buildRainyPassReport(t, 0.25).Notices)
}

func TestHazardIsNotRepeatedAsSlowClimberNotice(t *testing.T) {
	report := buildRainyPassReport(t, 1)

	assert.Len(t, report.Hazards, 1)
	assert.Empty(t, report.Notices)
}

func TestDarknessStartsWhereSunSetsEvenWithoutForecast(t *testing.T) {
	report := newSamplingPlan(buildFlatRide(t, 50), testNow, testNow.Add(forecastWindow)).buildReport(addHours(18))

	require.Equal(t, []hazard.NoticeKind{"darkness"}, listNoticeKinds(report))
	assert.InDelta(t, 28_600, report.Notices[0].StartDistanceM, 500)
	assert.InDelta(t, 50_000, report.Notices[0].EndDistanceM, 1)
}

func TestDarknessEndsWhereSunRises(t *testing.T) {
	report := newSamplingPlan(buildFlatRide(t, 50), testNow, testNow.Add(forecastWindow)).buildReport(addHours(4))

	require.Equal(t, []hazard.NoticeKind{"darkness"}, listNoticeKinds(report))
	assert.InDelta(t, 13_500, report.Notices[0].EndDistanceM, 500)
}

func TestDaylightPeriodIsThatOfLocalDay(t *testing.T) {
	sydney := time.FixedZone("AEST", 10*60*60)

	sunriseAt, sunsetAt := findDaylightPeriod(-33.87, 151.21, time.Date(2027, time.June, 21, 8, 0, 0, 0, sydney))

	assert.WithinDuration(t, time.Date(2027, time.June, 21, 7, 0, 0, 0, sydney), *sunriseAt, 2*time.Minute)
	assert.WithinDuration(t, time.Date(2027, time.June, 21, 16, 54, 0, 0, sydney), *sunsetAt, 2*time.Minute)
}

func TestDaylightPeriodAfterSunsetIsNextOne(t *testing.T) {
	sunriseAt, _ := findDaylightPeriod(startLat, startLon, addHours(22.5))

	assert.Equal(t, 16, sunriseAt.Day())
}

func TestPolarDayHasDaylightWithoutSunrise(t *testing.T) {
	sunriseAt, _ := findDaylightPeriod(78.2, 15.6, testNow)

	assert.Nil(t, sunriseAt)
	assert.True(t, isDaylight(78.2, 15.6, testNow))
}
