package weather

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/dev/sampleweather"
	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

func TestSamplesLieAtStartSummitFinishAndAtMost5KmApart(t *testing.T) {
	ride := buildRide(t, []track.Point{makePoint(0, 1000), makePoint(8, 1500), makePoint(11, 1300)})
	var kinds []SampleKind
	var distancesKm []float64

	for _, point := range ride.selectSamplePoints(ride.Track.LengthM()) {
		kinds, distancesKm = append(kinds, point.kind), append(distancesKm, roundToTenth(point.distanceM/1000))
	}

	assert.Equal(t, []SampleKind{SampleStart, SampleInterval, SampleSummit, SampleFinish}, kinds)
	assert.Equal(t, []float64{0, 4, 8, 11}, distancesKm)
}

func TestSamplesKeepHighestOfTooManySummits(t *testing.T) {
	var points []track.Point
	for index := range 150 {
		points = append(points, makePoint(float64(index*4), 100), makePoint(float64(index*4+2), 300+float64(index)*10))
	}
	ride := buildRide(t, points)

	summits := ride.selectSummits(ride.Track.LengthM())

	assert.Len(t, summits, 100)
	for _, summit := range summits {
		assert.Greater(t, summit.distanceM, 180_000.0)
	}
}

func TestWeatherOfOneContinentDoesNotStandForAnother(t *testing.T) {
	santiago := []track.Point{{Lat: -33.4, Lon: -70.6}, {Lat: -33.4 - 2/kmPerDegree, Lon: -70.6}}
	ride := buildRide(t, []track.Point{makePoint(0, 100), makePoint(1, 100)}, santiago, []track.Point{makePoint(1, 100), makePoint(2, 100)})

	report := buildMorningReport(ride, func(position query, hour *conditions) {
		if position.Lat < 0 {
			hour.WindKmh = 45
		}
	})

	assert.Len(t, report.Hazards, 1)
	assert.Equal(t, [2]float64{1, 3}, roundToKm(report.Hazards[0].Extent))
	assert.InDelta(t, -33.4, report.Hazards[0].Lat, 0.001)
}

func TestValuesEndWithWindow(t *testing.T) {
	plan := buildPlan(buildFlatRide(t, 5000), testNow, sampleweather.GetMildConditions)

	report := plan.buildReport(testNow)

	assert.Equal(t, hazard.StatusPartial, report.Status)
	assert.NotNil(t, findValues(report.Samples, 4_180_000))
	assert.Nil(t, findValues(report.Samples, 4_220_000))
}

func TestTemperatureIsCorrectedFromBandCentreToSampleElevation(t *testing.T) {
	ride := buildRide(t, []track.Point{makePoint(0, 1046), makePoint(3, 1046)})

	report := buildMorningReport(ride, func(_ query, hour *conditions) { hour.TempC = 10 })

	assert.Equal(t, 9.7, findValues(report.Samples, 0).TempC)
}
