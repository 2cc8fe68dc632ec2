package httpapi_test

import (
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/dev/sampleweather"
	"voral/server/internal/apitest"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func TestExtremeTracksWorkEverywhereWithFewForecastRequests(t *testing.T) {
	var requestCount atomic.Int32
	source := sampleweather.NewHandler(sampleweather.GetMildConditions)
	server := startForecastServer(t, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestCount.Add(1)
		source.ServeHTTP(w, r)
	}))
	client := server.SignInTrialUser(t)
	repeatPoints := func(points ...track.Point) track.Track { return track.New(slices.Repeat(points, 1000)) }
	for name, testCase := range map[string]struct {
		ride                  track.Track
		expectedDurationS     int
		expectedPublishStatus int
	}{
		"jumps between continents": {repeatPoints(roadtest.At(0, 0), track.Point{Lat: -33, Lon: 151}), 3_153_600_000, 200},
		"jumps between the poles":  {repeatPoints(track.Point{Lat: 90, Lon: 180}, track.Point{Lat: -90, Lon: -180}), 3_153_600_000, 200},
		"antimeridian":             {track.New([]track.Point{{Lat: 60, Lon: 179.9}, {Lat: 60, Lon: -179.9}}), 1601, 200},
		"identical points":         {repeatPoints(roadtest.At(0, 0)), 0, 422},
		"many segments":            {track.New(slices.Repeat([][]track.Point{{{Lat: 42.5, Lon: 1.5}, {Lat: 42.501, Lon: 1.5}}}, 1000)...), 16_012, 200},
	} {
		t.Run(name, func(t *testing.T) {
			requestCount.Store(0)

			route := client.AnalyseTrack(t, testCase.ride)

			path := apitest.GetRoutePath(route.ID)
			for _, suffix := range []string{"/weather?startAt=2027-05-13T08:00:00Z", "/weather/starts?timeZone=UTC", "/export", "/export?format=tcx"} {
				client.Get(t, path+suffix).RequireStatus(t, http.StatusOK)
			}
			client.Post(t, path+"/publish", api.PublicationRequest{HidesEnds: new(false)}).RequireStatus(t, testCase.expectedPublishStatus)
			assert.Equal(t, testCase.expectedDurationS, route.DurationS)
			assert.LessOrEqual(t, requestCount.Load(), int32(3))
		})
	}
}
