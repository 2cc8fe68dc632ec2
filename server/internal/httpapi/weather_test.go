package httpapi_test

import (
	"encoding/json"
	"io"
	"math"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/sampleweather"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/track"
)

const (
	windyPreviewPath = "/weather?startAt=2027-05-13T10:15:00%2B02:00"
	madridStartsPath = "/weather/starts?timeZone=Europe/Madrid"
)

var windyStartAt = time.Date(2027, time.May, 13, 8, 15, 0, 0, time.UTC)

// getWindyMorningConditions is mild, except above 1,900 m on the morning of 13 May.
func getWindyMorningConditions(query sampleweather.Query) sampleweather.Conditions {
	conditions := sampleweather.GetMildConditions(query)
	if query.Time.Day() == 13 && query.Time.Hour() < 12 && query.ElevationM > 1900 {
		conditions.WindKmh, conditions.GustKmh = 42, 65
	}
	return conditions
}

func startForecastServer(t testing.TB, source http.Handler) *apitest.Server {
	sourceServer := httptest.NewServer(source)
	t.Cleanup(sourceServer.Close)
	return apitest.Start(t, func(options *app.Options) {
		options.Config.Forecast.URL, options.Config.Forecast.Attribution = sourceServer.URL, sampleweather.Attribution
	})
}

// buildMountainTrack heads north with a point every 20 m. It crosses a pass of 2,000 m at km 15 and every 30 km after.
func buildMountainTrack(lengthKm int) track.Track {
	points := make([]track.Point, lengthKm*50+1)
	for index := range points {
		distanceKm := float64(index) / 50
		elevationM := 2000 - 60*math.Abs(math.Remainder(distanceKm-15, 30))
		points[index] = track.Point{Lat: 42 + distanceKm/111.2, Lon: 1.5, ElevationM: elevationM, HasElevation: true}
	}
	return track.New(points)
}

func TestRouteWeather(t *testing.T) {
	t.Parallel()
	server := startForecastServer(t, sampleweather.NewHandler(getWindyMorningConditions))
	client := server.SignInTrialUser(t)
	routeID := client.ImportTrack(t, buildMountainTrack(30), nil).ID
	routePath := apitest.GetRoutePath(routeID)
	preview := apitest.Decode[api.WeatherPreview](t, client.Get(t, routePath+windyPreviewPath), http.StatusOK)
	days := apitest.Decode[api.StartComparison](t, client.Get(t, routePath+madridStartsPath), http.StatusOK).Days

	t.Run("preview describes the hazard on the pass", func(t *testing.T) {
		require.Len(t, preview.Hazards, 1)
		assert.Regexp(t, `^Wind of 42.km/h$`, preview.Hazards[0].Detail)
	})
	t.Run("preview describes the gusts", func(t *testing.T) {
		require.Len(t, preview.Notices, 1)
		assert.Regexp(t, `65.km/h`, preview.Notices[0].Detail)
	})
	t.Run("preview credits the source", func(t *testing.T) {
		assert.Equal(t, new("Sample weather"), preview.Weather.Attribution)
	})
	t.Run("browsing creates no analysis", func(t *testing.T) {
		assert.Nil(t, client.GetRoute(t, routeID).Analysis)
	})
	t.Run("analysis at the previewed start has the same weather", func(t *testing.T) {
		route := client.AnalyseRoute(t, client.ImportTrack(t, buildMountainTrack(30), nil).ID, api.AnalysisRequest{StartAt: &windyStartAt})

		assert.Equal(t, &preview.Weather, route.Analysis.Weather)
	})
	t.Run("past start means now", func(t *testing.T) {
		response := client.Get(t, routePath+"/weather?startAt=2020-01-01T00:00:00Z")

		assert.Equal(t, apitest.StartTime, apitest.Decode[api.WeatherPreview](t, response, http.StatusOK).Weather.StartAt)
	})
	t.Run("start after seven days is rejected", func(t *testing.T) {
		client.Get(t, routePath+"/weather?startAt=2027-05-19T08:15:00Z").RequireError(t, http.StatusBadRequest, "start_outside_forecast")
	})
	t.Run("day begins at midnight of the requested zone", func(t *testing.T) {
		assert.Equal(t, "2027-05-13", days[1].Date.String())
		assert.Equal(t, time.Date(2027, time.May, 12, 22, 0, 0, 0, time.UTC), days[1].Starts[0].StartAt)
	})
	t.Run("best start avoids the windy morning", func(t *testing.T) {
		assert.Equal(t, &api.BestStart{StartAt: time.Date(2027, time.May, 13, 12, 0, 0, 0, time.UTC), Reason: "no_hazards"}, days[1].Best)
	})
	t.Run("unknown time zone is rejected", func(t *testing.T) {
		for _, name := range []string{"Europe/Atlantis", "Europe", "Local"} {
			client.Get(t, routePath+"/weather/starts?timeZone="+name).RequireError(t, http.StatusBadRequest, "invalid_request")
		}
	})
	for name, path := range map[string]string{"preview": routePath + windyPreviewPath, "comparison": routePath + madridStartsPath} {
		t.Run(name+" of another user's route is not found", func(t *testing.T) {
			server.SignInTrialUser(t).Get(t, path).RequireStatus(t, http.StatusNotFound)
		})
	}
}

func TestRouteWeatherOfFreeUser(t *testing.T) {
	t.Parallel()
	server := startForecastServer(t, sampleweather.NewHandler(getWindyMorningConditions))
	server.Clock.Set(windyStartAt)
	client := server.SignInFreeUser(t)
	route := client.AnalyseTrack(t, buildMountainTrack(30))

	t.Run("analysis has only the start's values", func(t *testing.T) {
		assert.Equal(t, 18.0, route.Analysis.Weather.Start.Values.TempC)
		assert.Nil(t, route.Analysis.Weather.Details)
	})
	t.Run("hazards use pass times", func(t *testing.T) {
		assert.Len(t, route.Analysis.Hazards, 1)
	})
	t.Run("hazard has no value", func(t *testing.T) {
		assert.Equal(t, "Strong wind", route.Analysis.Hazards[0].Detail)
	})
	t.Run("notice has no value", func(t *testing.T) {
		assert.Equal(t, "Strong gusts", route.Analysis.Notices[0].Detail)
	})
	t.Run("data export has the hazard without its value", func(t *testing.T) {
		actual := string(apitest.Decode[map[string]json.RawMessage](t, client.Get(t, "/me/export"), http.StatusOK)["analyses"])

		assert.Contains(t, actual, `"cause":"wind"`)
		assert.NotContains(t, actual, "windKmh")
	})
	for name, path := range map[string]string{"preview": windyPreviewPath, "comparison": madridStartsPath} {
		t.Run(name+" requires premium", func(t *testing.T) {
			client.Get(t, apitest.GetRoutePath(route.ID)+path).RequireError(t, http.StatusPaymentRequired, "premium_required")
		})
	}
}

func TestRouteWeatherWithFailingSource(t *testing.T) {
	t.Parallel()
	client := startForecastServer(t, http.NotFoundHandler()).SignInTrialUser(t)
	routePath := apitest.GetRoutePath(client.ImportTrack(t, buildMountainTrack(5), nil).ID)

	t.Run("preview is unchecked and has no values", func(t *testing.T) {
		actual := apitest.Decode[api.WeatherPreview](t, client.Get(t, routePath+windyPreviewPath), http.StatusOK).Weather

		assert.Equal(t, api.SourceStatus("unchecked"), actual.Status)
		assert.Nil(t, actual.Start.Values)
		assert.Nil(t, actual.Details)
	})
	t.Run("every start is unavailable", func(t *testing.T) {
		countByRating := map[api.StartRating]int{}
		for _, day := range apitest.Decode[api.StartComparison](t, client.Get(t, routePath+madridStartsPath), http.StatusOK).Days {
			for _, start := range day.Starts {
				countByRating[start.Rating]++
			}
		}

		assert.Equal(t, map[api.StartRating]int{"unavailable": 168}, countByRating)
	})
}

func TestRefreshForecastsJobRenewsStoredForecasts(t *testing.T) {
	t.Parallel()
	server := startForecastServer(t, sampleweather.NewHandler(sampleweather.GetMildConditions))
	client := server.SignInTrialUser(t)
	routeID := client.AnalyseTrack(t, buildMountainTrack(5)).ID
	server.Clock.Advance(90 * time.Minute)

	require.NoError(t, server.RunJob(t, "refresh-forecasts"))

	actual := client.AnalyseRoute(t, routeID, api.AnalysisRequest{}).Analysis.Sources.Weather.DataAt
	assert.Equal(t, new(time.Date(2027, time.May, 12, 9, 30, 0, 0, time.UTC)), actual)
}

func BenchmarkCompareStartTimes(b *testing.B) {
	benchmarkWeatherRequest(b, madridStartsPath)
}

func BenchmarkPreviewRouteWeather(b *testing.B) {
	benchmarkWeatherRequest(b, windyPreviewPath)
}

// benchmarkWeatherRequest requests path for a 100 km route with stored forecasts. It does not use apitest's client,
// whose schema validation would be measured too.
func benchmarkWeatherRequest(b *testing.B, path string) {
	model := sampleweather.NewWeekModel(func() time.Time { return apitest.StartTime })
	server := startForecastServer(b, sampleweather.NewHandler(model))
	client := server.SignInTrialUser(b)
	routePath := apitest.GetRoutePath(client.AnalyseTrack(b, buildMountainTrack(100)).ID)
	request, err := http.NewRequestWithContext(b.Context(), http.MethodGet, server.URL+routePath+path, nil)
	require.NoError(b, err)
	request.Header.Set("Authorization", "Bearer "+client.Token)

	for b.Loop() {
		response, err := http.DefaultClient.Do(request)
		require.NoError(b, err)
		_, err = io.Copy(io.Discard, response.Body)
		require.NoError(b, err)
		require.NoError(b, response.Body.Close())
		require.Equal(b, http.StatusOK, response.StatusCode)
	}
}
