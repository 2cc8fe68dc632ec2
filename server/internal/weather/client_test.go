package weather

import (
	"context"
	"errors"
	"math"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/sampleweather"
)

var testCells = []cell{findCell(42.507, 1.521, new(1023.0)), findCell(42.54, -1.719, new(2408.0))}

func waitUntilCancelled(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

func TestClientRequestsAllCellsAtOnce(t *testing.T) {
	source := startMildSource(t)
	source.config.APIKey = "a&b"
	expected := []url.Values{{
		"latitude":  {"42.5,42.55"},
		"longitude": {"1.525,-1.725"},
		"elevation": {"1000,2400"},
		"hourly": {"temperature_2m,apparent_temperature,precipitation,precipitation_probability," +
			"wind_speed_10m,wind_gusts_10m,wind_direction_10m,weather_code"},
		"timezone":   {"GMT"},
		"start_hour": {"2027-05-14T22:00"},
		"end_hour":   {"2027-05-22T08:00"},
		"apikey":     {"a&b"},
	}}

	_, err := newClient(source.config, source.getTime).fetchForecasts(t.Context(), testCells)

	require.NoError(t, err)
	assert.Equal(t, expected, source.listRequests())
}

func TestClientOmitsUnknownElevation(t *testing.T) {
	source := startMildSource(t)

	_, err := newClient(source.config, source.getTime).fetchForecasts(t.Context(), []cell{findCell(42.5, 1.5, nil)})

	require.NoError(t, err)
	assert.NotContains(t, source.listRequests()[0], "elevation")
}

func TestClientKeepsConfiguredPath(t *testing.T) {
	source := startSource(t, http.StripPrefix("/proxy", sampleweather.NewHandler(sampleweather.GetMildConditions)))
	source.config.URL += "/proxy/v1/forecast"

	forecasts, err := newClient(source.config, source.getTime).fetchForecasts(t.Context(), testCells)

	require.NoError(t, err)
	assert.Len(t, forecasts, 2)
}

func TestClientNamesFailureOfSource(t *testing.T) {
	nullModel := modifyMildModel(func(_ query, hour *conditions) { hour.TempC = math.NaN() })
	for expected, handler := range map[string]http.Handler{
		"Latitude must be in range":    respondWith(http.StatusBadRequest, `{"error":true,"reason":"Latitude must be in range"}`),
		"status 429":                   respondWith(http.StatusTooManyRequests, `{"error":true}`),
		"status 503":                   respondWith(http.StatusServiceUnavailable, ""),
		"unexpected end of JSON input": respondWith(http.StatusOK, `[{"hourly":{"time":[`),
		"invalid character '<'":        respondWith(http.StatusOK, "<html>"),
		"reply exceeds 8388608 bytes":  respondWith(http.StatusOK, strings.Repeat(" ", maxReplyBytes+1)),
		"no values for any of 2 cells": sampleweather.NewHandler(nullModel),
	} {
		t.Run(expected, func(t *testing.T) {
			source := startSource(t, handler)

			_, err := newClient(source.config, source.getTime).fetchForecasts(t.Context(), testCells)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestClientTimesOutWithoutRevealingAPIKey(t *testing.T) {
	source := startSource(t, http.HandlerFunc(waitUntilCancelled))
	source.config.Timeout, source.config.APIKey = 20*time.Millisecond, "secret"

	_, err := newClient(source.config, source.getTime).fetchForecasts(t.Context(), testCells)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), "secret")
}

func TestClientSendsNothingUntilRetryAfter(t *testing.T) {
	source := startSource(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "60")
		writer.WriteHeader(http.StatusTooManyRequests)
	}))
	client := newClient(source.config, source.getTime)
	var requestCounts []int

	for _, elapsed := range []time.Duration{0, 59 * time.Second, 60 * time.Second} {
		source.now = testNow.Add(elapsed)
		_, err := client.fetchForecasts(t.Context(), testCells)
		require.Error(t, err)
		requestCounts = append(requestCounts, len(source.listRequests()))
	}

	assert.Equal(t, []int{1, 1, 2}, requestCounts)
}

func TestClientDoesNotWaitForHangingSourceAgainWithin30Seconds(t *testing.T) {
	source := startSource(t, http.HandlerFunc(waitUntilCancelled))
	source.config.Timeout = 20 * time.Millisecond
	client := newClient(source.config, source.getTime)
	isTimedOutAt := func(elapsed time.Duration) bool {
		source.now = testNow.Add(elapsed)
		_, err := client.fetchForecasts(t.Context(), testCells)
		return errors.Is(err, context.DeadlineExceeded)
	}

	assert.Equal(t, []bool{true, false, true}, []bool{isTimedOutAt(0), isTimedOutAt(29 * time.Second), isTimedOutAt(30 * time.Second)})
}

func TestConfigRejectsURLWithoutScheme(t *testing.T) {
	assert.EqualError(t, Config{URL: "forecast.example"}.Validate(), "FORECAST_URL must be an absolute http or https URL")
}

func TestConfigAcceptsUnsetSource(t *testing.T) {
	assert.NoError(t, Config{}.Validate())
}
