package weather

import (
	"context"
	"math"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/sampleweather"
	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

func TestCheckRideRecordsStatusAgeAndAttribution(t *testing.T) {
	t.Parallel()

	report := checkRide(t, startMildSource(t).openService(t), buildFlatRide(t, 20), addHours(8))

	assert.Equal(t, hazard.StatusChecked, report.Status)
	assert.Equal(t, &testNow, report.DataAt)
	assert.Equal(t, Attribution{Text: "Test weather"}, report.Attribution)
}

func TestCheckRideIsUncheckedWithoutSource(t *testing.T) {
	service := NewService(nil, Config{}, func() time.Time { return testNow })

	assert.Equal(t, hazard.StatusUnchecked, checkRide(t, service, buildFlatRide(t, 20), addHours(8)).Status)
}

func TestCheckRideIsUncheckedWhenSourceFails(t *testing.T) {
	t.Parallel()
	service := startSource(t, respondWith(http.StatusServiceUnavailable, "")).openService(t)

	report := checkRide(t, service, buildFlatRide(t, 20), addHours(8))

	assert.Equal(t, hazard.StatusUnchecked, report.Status)
	assert.Nil(t, report.Samples[0].Values)
	assert.Empty(t, report.Hazards)
}

func TestCheckRideIsPartialWhereSourceSendsNulls(t *testing.T) {
	t.Parallel()
	source := startSource(t, sampleweather.NewHandler(modifyMildModel(func(position query, hour *conditions) {
		if isNearKm(position, 10) && position.Time.Before(addHours(24)) {
			hour.TempC = math.NaN()
		}
	})))

	report := checkRide(t, source.openService(t), buildFlatRide(t, 20), addHours(8))

	assert.Equal(t, hazard.StatusPartial, report.Status)
	assert.Nil(t, findValues(report.Samples, 11_000))
	assert.Equal(t, 18.0, findValues(report.Samples, 13_000).TempC)
}

func TestCheckRideAppliesAltitudeOnce(t *testing.T) {
	t.Parallel()
	source := startSource(t, sampleweather.NewHandler(modifyMildModel(func(position query, hour *conditions) {
		hour.TempC = 6 - 0.0065*(position.ElevationM-1000)
	})))

	report := checkRide(t, source.openService(t), buildPassRide(t), addHours(8))

	assert.InDelta(t, -3.1, findValues(report.Samples, 20_000).TempC, 0.11)
	require.NotEmpty(t, report.Hazards)
	assert.Equal(t, hazard.CauseCold, report.Hazards[0].Cause)
}

func TestCheckRideSendsOneBoundedRequestFor4000Km(t *testing.T) {
	t.Parallel()
	source := startMildSource(t)

	report := checkRide(t, source.openService(t), buildFlatRide(t, 4000), testNow)

	assert.Equal(t, hazard.StatusChecked, report.Status)
	require.Len(t, source.listRequests(), 1)
	assert.LessOrEqual(t, len(strings.Split(source.listRequests()[0].Get("latitude"), ",")), 200)
}

func TestCheckRideRequestsOnlyPositionsInsideWindow(t *testing.T) {
	t.Parallel()
	source := startMildSource(t)

	report := checkRide(t, source.openService(t), buildFlatRide(t, 100), addHours(167.5))

	assert.Equal(t, hazard.StatusPartial, report.Status)
	assert.Equal(t, "42.5,42.55,42.6", source.listRequests()[0].Get("latitude"))
}

func TestCheckRideCoversTrackWithPartialElevation(t *testing.T) {
	t.Parallel()
	ride := buildRide(t, []track.Point{makePoint(0, 900), makePoint(4, 900)}, []track.Point{{Lat: 43, Lon: 2}, {Lat: 43.03, Lon: 2}})

	assert.Equal(t, hazard.StatusChecked, checkRide(t, startMildSource(t).openService(t), ride, addHours(8)).Status)
}

func TestCheckRideStopsWaitingWhenContextEnds(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	source := startSource(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		cancel()
		<-t.Context().Done()
	}))

	_, err := source.openService(t).CheckRide(ctx, buildFlatRide(t, 20), addHours(8))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestResolveStartReplacesPastTimeWithNow(t *testing.T) {
	actual, err := ResolveStart(addHours(-5), testNow)

	assert.Equal(t, testNow, actual)
	assert.NoError(t, err)
}

func TestResolveStartRejectsTimeAfterSevenDays(t *testing.T) {
	_, err := ResolveStart(addHours(168.25), testNow)

	assert.ErrorIs(t, err, ErrStartOutsideWindow)
}
